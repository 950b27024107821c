import type { Translated } from "@hr/rules/language";
import type { TimesheetsRefusal } from "@hr/rules/timesheets/refusals";

export const timesheetsRefusals: Record<TimesheetsRefusal, Translated> = {
  DAY_OVER_24_HOURS: { en: "A day holds at most 24 hours.", it: "Un giorno può contenere al massimo 24 ore." },
  NOT_QUARTER_HOURS: {
    en: "Use quarters of an hour, as in 7.25 or 7:15.",
    it: "Usa i quarti d'ora, come 7,25 o 7:15.",
  },
  BILLABLE_NEEDS_PROJECT: { en: "Billable hours need a project.", it: "Le ore fatturabili richiedono un progetto." },
  HOURS_ON_ARCHIVED_PROJECT: {
    en: "This project has been archived. Choose another.",
    it: "Questo progetto è stato archiviato. Scegline un altro.",
  },
  HOURS_ON_ARCHIVED_TASK: {
    en: "This task is not in use on the project. Choose another, or none.",
    it: "Questa attività non è in uso nel progetto. Scegline un'altra, oppure nessuna.",
  },
  NOT_A_PROJECT_MEMBER: {
    en: "Only this project's members can add hours to it. Choose another, or ask HR to add you.",
    it: "Solo i membri di questo progetto possono aggiungervi ore. Scegline un altro, o chiedi alle Risorse umane di aggiungerti.",
  },
  TIMER_LEFT_RUNNING: {
    en: "The timer ran past midnight, or for over 12 hours. Say how long you worked.",
    it: "Il timer è rimasto acceso oltre la mezzanotte, o per più di 12 ore. Indica quanto hai lavorato.",
  },
  WEEK_HAS_RUNNING_TIMER: {
    en: "A timer of this week is not booked yet. Stop it or discard it first.",
    it: "Un timer di questa settimana non è ancora stato imputato. Prima fermalo o scartalo.",
  },
  TRIP_TAKES_NO_HOURS: {
    en: "This trip is closed or not approved. Save the hours without it, or ask your manager.",
    it: "La trasferta è chiusa o non approvata. Salva le ore senza trasferta, oppure chiedi al tuo responsabile.",
  },
  ENTRY_IMPORTED: {
    en: "Imported hours cannot be edited. Correct them at their source and import again.",
    it: "Le ore importate non si possono modificare. Correggile all'origine e importa di nuovo.",
  },
  WEEK_LOCKED: {
    en: "This week is locked: it has been submitted. Withdraw it, or ask HR to return it if it is approved.",
    it: "La settimana è bloccata: è già stata inviata. Ritirala o, se è approvata, chiedi alle Risorse umane di riaprirla.",
  },
  WEEK_EMPTY: { en: "Enter some hours first.", it: "Inserisci prima qualche ora." },
  WEEK_MOVED_ON: {
    en: "This week's status has changed in the meantime. Look at it again.",
    it: "Nel frattempo lo stato della settimana è cambiato. Ricontrollala.",
  },
  WEEK_HAS_REFUSED_HOURS: {
    en: "Some hours of this week were refused. Correct or remove them first.",
    it: "Alcune ore di questa settimana non sono state accettate. Prima correggile o rimuovile.",
  },
  NOTHING_TO_COPY: {
    en: "There is nothing to copy into the days that are still empty.",
    it: "Non c'è nulla da copiare nei giorni ancora vuoti.",
  },
  NOTHING_TO_FILL: {
    en: "All the time clocked this week is already allocated.",
    it: "Tutte le ore timbrate questa settimana sono già imputate.",
  },
  ROW_WITHOUT_HOURS: {
    en: "Give the hours, or a start and an end time.",
    it: "Indica le ore, oppure l'ora di inizio e di fine.",
  },
  ROW_WITHOUT_PERSON: {
    en: "This row does not say whose hours these are.",
    it: "Questa riga non indica di chi sono le ore.",
  },
  NO_HOURS_OF_YOURS: {
    en: "No row has your work e-mail or your name. If the hours are yours, remove the columns that name a person.",
    it: "Nessuna riga ha la tua e-mail aziendale o il tuo nome. Se le ore sono tue, togli le colonne che indicano la persona.",
  },
  HOURS_FILE_TOO_LONG: {
    en: "The file runs from {{start, date}} to {{end, date}}. Check its dates, or import a year at a time.",
    it: "Il file va dal {{start, date}} al {{end, date}}. Controlla le date, oppure importa un anno alla volta.",
  },
  TRACKED_PERSON_UNKNOWN: {
    en: "Unknown person: {{name}}. HR can match them under Settings, Time tracker.",
    it: "Persona sconosciuta: {{name}}. Le Risorse umane possono abbinarla in Impostazioni, Time tracker.",
  },
  TRACKED_PROJECT_UNKNOWN: {
    en: "Unknown project: {{name}}. HR can match it under Settings, Time tracker.",
    it: "Progetto sconosciuto: {{name}}. Le Risorse umane possono abbinarlo in Impostazioni, Time tracker.",
  },
  IMPORTED_PROJECT_ARCHIVED: {
    en: "The project {{name}} is archived, so it cannot take the hours of {{date, date}}.",
    it: "Il progetto {{name}} è archiviato e non può ricevere le ore del giorno {{date, date}}.",
  },
  IMPORTED_PROJECT_FOR_OTHERS: {
    en: "The hours of {{date, date}} belong to someone who is not a member of the project {{name}}. HR can add them to it.",
    it: "Le ore del giorno {{date, date}} sono di una persona che non è tra i membri del progetto {{name}}. Le Risorse umane possono aggiungerla.",
  },
  IMPORTED_WEEK_LOCKED: {
    en: "The week of {{weekStart, date}} has been submitted, and this would change it. Leave it out, or have it reopened.",
    it: "La settimana del {{weekStart, date}} è già stata inviata e verrebbe modificata. Escludila, oppure falla riaprire.",
  },
  IMPORTED_DAY_OVER_24_HOURS: {
    en: "{{date, date}} would have over 24 hours. Look for a timer that was left running.",
    it: "Il giorno {{date, date}} supererebbe le 24 ore. Controlla se un timer è rimasto acceso.",
  },
  IMPORTED_HOURS_NEGATIVE: {
    en: "A project's hours on {{date, date}} add up to less than zero. Correct them at their source.",
    it: "Le ore di un progetto del {{date, date}} danno un totale negativo. Correggile all'origine.",
  },
  TRACKER_ADDRESS_INVALID: {
    en: "Enter an address like https://time.company.com.",
    it: "Inserisci un indirizzo come https://ore.azienda.it.",
  },
  TRACKER_ADDRESS_PRIVATE: {
    en: "This address is on a private network. Use a public one, or ask whoever runs this server to allow it.",
    it: "L'indirizzo è su una rete privata. Usane uno pubblico, o chiedi a chi gestisce il server di consentirlo.",
  },
  TRACKER_REDIRECTS: {
    en: "This address leads on to another one. Enter the final address in the tracker's settings.",
    it: "L'indirizzo rimanda a un altro. Inserisci quello finale nelle impostazioni del time tracker.",
  },
  TRACKER_TOKEN_REFUSED: {
    en: "The time tracker refused the token. HR should check it, its permissions and the workspace.",
    it: "Il time tracker ha rifiutato il token. Le Risorse umane devono controllare token, permessi e area di lavoro.",
  },
  TRACKER_TOKEN_LOST: {
    en: "The stored token can no longer be read. HR needs to enter it again.",
    it: "Il token salvato non è più leggibile. Le Risorse umane devono inserirlo di nuovo.",
  },
  TRACKER_REQUEST_REFUSED: {
    en: "The time tracker refused the request (error {{status}}). HR should check the address and the workspace.",
    it: "Il time tracker ha rifiutato la richiesta (errore {{status}}). Le Risorse umane devono controllare indirizzo e area di lavoro.",
  },
  TRACKER_UNREACHABLE: {
    en: "The time tracker can't be reached. Try again later, or have its address checked.",
    it: "Il time tracker non è raggiungibile. Riprova più tardi, o fai controllare l'indirizzo.",
  },
  TRACKER_DOWN: {
    en: "The time tracker is not working (error {{status}}). Try again later.",
    it: "Il time tracker non funziona (errore {{status}}). Riprova più tardi.",
  },
  TRACKER_BUSY: {
    en: "Other weeks are being read from the time tracker. Try again in a moment.",
    it: "È in corso la lettura di altre settimane dal time tracker. Riprova tra poco.",
  },
  TRACKER_SLOW: {
    en: "The time tracker took too long to answer. Try again later.",
    it: "Il time tracker ha impiegato troppo a rispondere. Riprova più tardi.",
  },
  TRACKER_QUOTA_SPENT: {
    en: "The time tracker's quota of requests is used up. Try again in {{minutes}} min.",
    it: "La quota di richieste del time tracker è esaurita. Riprova tra {{minutes}} min.",
  },
  TRACKER_PLAN_LIMIT: {
    en: "The time tracker's plan allows no more requests for now. Try again in an hour.",
    it: "Il piano del time tracker per ora non consente altre richieste. Riprova tra un'ora.",
  },
  TRACKER_NONSENSE: {
    en: "The time tracker's answer could not be understood. HR should check the service and its address.",
    it: "La risposta del time tracker non è comprensibile. Le Risorse umane devono controllare servizio e indirizzo.",
  },
  TRACKER_NOT_READ: {
    en: "This preview is out of date. Look at the new one, then import.",
    it: "Questa anteprima non è più aggiornata. Controlla quella nuova, poi importa.",
  },
};
