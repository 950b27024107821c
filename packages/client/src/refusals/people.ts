import type { Translated } from "@hr/rules/language";
import type { PeopleRefusal } from "@hr/rules/people/refusals";

export const peopleRefusals: Record<PeopleRefusal, Translated> = {
  EMAIL_TAKEN: { en: "Someone here already has this address.", it: "Un'altra persona ha già questo indirizzo." },
  EMAIL_OR_NUMBER_NEEDED: {
    en: "Enter their address. Someone who has none needs a payroll number or a codice fiscale.",
    it: "Inserisci l'indirizzo. Per chi non ne ha uno serve la matricola o il codice fiscale.",
  },
  ADDRESS_OPENS_PAYSLIPS: {
    en: "This address opens the person's payslips, so only HR for the whole company can change it.",
    it: "Questo indirizzo dà accesso ai cedolini della persona: può cambiarlo solo chi gestisce le Risorse umane di tutta l'azienda.",
  },
  EMAIL_IN_USE: {
    en: "They sign in with this address. It can be changed, but not removed.",
    it: "La persona accede con questo indirizzo: si può cambiare, ma non rimuovere.",
  },
  ROLE_NEEDS_EMAIL: {
    en: "Someone with this role must sign in, and so needs an e-mail address.",
    it: "Chi ha questo ruolo deve accedere all'app, quindi serve un indirizzo e-mail.",
  },
  MANAGER_NEEDS_EMAIL: {
    en: "This manager has no e-mail address, and could not approve. Give them one, or name someone else.",
    it: "Questo responsabile non ha un indirizzo e-mail e non potrebbe approvare. Aggiungilo, oppure indica un'altra persona.",
  },
  BADGE_NUMBER_TAKEN: {
    en: "Someone else has this badge. Search for the number under People, also among those who are deactivated.",
    it: "Un'altra persona ha già questo badge. Cerca il numero in Persone, anche tra i disattivati.",
  },
  NUMBER_HAS_OTHER_NAME: {
    en: "This number belongs to {{name}}. Correct the number, or first change the name on their page.",
    it: "Questa matricola è di {{name}}. Correggila, oppure cambia prima il nome nella sua scheda.",
  },
  MAY_BE_SAME_PERSON: {
    en: "Someone here has this name, and nothing shows whether it is the same person. Enter a payroll number both on their page and in this row.",
    it: "C'è già una persona con questo nome e non si capisce se è la stessa. Inserisci la matricola sia nella sua scheda sia in questa riga.",
  },
  INVALID_CODICE_FISCALE: {
    en: "This is not a valid codice fiscale. Check its 16 characters.",
    it: "Il codice fiscale non è valido. Controlla i 16 caratteri.",
  },
  CODICE_FISCALE_TAKEN: {
    en: "Someone here already has this codice fiscale. If they are returning, reactivate them.",
    it: "Un'altra persona ha già questo codice fiscale. Se si tratta di un rientro, riattivala.",
  },
  PAYROLL_NUMBER_TAKEN: {
    en: "Someone else has this payroll number. Search for it under People, and change theirs first.",
    it: "Un'altra persona ha già questa matricola. Cercala in Persone e cambia prima la sua.",
  },
  NOT_A_MANAGER: {
    en: "Choose another active manager or HR member.",
    it: "Scegli un altro responsabile attivo, o qualcuno delle Risorse umane.",
  },
  MANAGER_CYCLE: {
    en: "This person would end up reporting to themselves. Choose another manager.",
    it: "Questa persona finirebbe per riportare a se stessa. Scegli un altro responsabile.",
  },
  LAST_HR_MEMBER: {
    en: "This is the last HR member. First give the role to someone else who has signed in.",
    it: "È l'ultima persona delle Risorse umane. Prima assegna il ruolo a qualcun altro che abbia già effettuato l'accesso.",
  },
  LEAVING_BEFORE_HIRE: {
    en: "The leaving date is before the hire date.",
    it: "La data di cessazione precede quella di assunzione.",
  },
  LEAVING_DATE_NEEDED: {
    en: "This person is deactivated, and needs a leaving date. If they still work here, reactivate them.",
    it: "Questa persona è disattivata e deve avere una data di cessazione. Se lavora ancora qui, riattivala.",
  },
  HAS_WORKED: {
    en: "They clocked in on {{date, date}}. Give them a leaving date instead.",
    it: "Ha timbrato il giorno {{date, date}}. Indica invece una data di cessazione.",
  },
  EMPLOYMENTS_OVERLAP: {
    en: "Their previous employment lasted until {{date, date}}. Choose a later day.",
    it: "Il rapporto precedente è durato fino al {{date, date}}. Scegli un giorno successivo.",
  },
  ONLY_EMPLOYMENT: {
    en: "This is their only employment. Change its dates, or deactivate them.",
    it: "È il suo unico rapporto di lavoro. Modifica le date, oppure disattiva la persona.",
  },
  ROLE_NEEDS_SITES: { en: "Choose at least one site.", it: "Scegli almeno una sede." },
  ROLE_NOT_IMPORTED: {
    en: "This role needs a choice of sites. Import the person as an employee, then change the role on their page.",
    it: "Questo ruolo richiede di scegliere le sedi. Importa la persona come dipendente, poi cambia il ruolo dalla sua scheda.",
  },
  SITE_NOT_MANAGED: {
    en: "This concerns a site that is not one of yours. Ask the company's HR.",
    it: "Riguarda una sede che non è di tua competenza. Rivolgiti alle Risorse umane dell'azienda.",
  },
  TEAM_AT_OTHER_SITES: {
    en: "Their team has people at other sites. Ask the company's HR to make this change.",
    it: "Nel suo team ci sono persone di altre sedi. Chiedi la modifica alle Risorse umane dell'azienda.",
  },
  FIRST_TERMS_STAY: {
    en: "The first site and hours can be changed, but not removed.",
    it: "La sede e l'orario iniziali si possono modificare, ma non rimuovere.",
  },
  UNKNOWN_SITE: {
    en: "No site has this name. Correct it, or first add the site in Settings.",
    it: "Nessuna sede ha questo nome. Correggilo, oppure aggiungi prima la sede nelle Impostazioni.",
  },
  UNKNOWN_SCHEDULE: {
    en: "No schedule has this name. Correct it, add the schedule in Settings, or leave the column out under Columns.",
    it: "Nessun orario ha questo nome. Correggilo, aggiungi l'orario nelle Impostazioni o escludi la colonna in Colonne.",
  },
  UNKNOWN_CONTRACT: {
    en: "No contract has this name. Correct it, add the contract in Settings, or leave the column out under Columns.",
    it: "Nessun contratto ha questo nome. Correggilo, aggiungi il contratto nelle Impostazioni o escludi la colonna in Colonne.",
  },
  CYCLE_DAY_NEEDED: {
    en: "This schedule rotates. Say on which of its days the person starts, from 1 to {{days}}.",
    it: "Questo orario è a rotazione. Indica da quale giorno inizia la persona, da 1 a {{days}}.",
  },
  UNKNOWN_MANAGER: {
    en: "No active employee has this name or address, here or in the file.",
    it: "Nessun dipendente attivo ha questo nome o indirizzo, né qui né nel file.",
  },
  MANAGER_AMBIGUOUS: {
    en: "Two people have this name, or someone has renamed themselves to it. Write the manager's e-mail instead.",
    it: "Due persone hanno questo nome, oppure qualcuno lo ha scelto da sé. Scrivi l'e-mail del responsabile.",
  },
  PERSON_ERASED: {
    en: "This person's data has been erased, so their records can no longer be changed.",
    it: "I dati di questa persona sono stati cancellati, quindi le sue registrazioni non si possono più modificare.",
  },
  NOT_INVITABLE: {
    en: "This person has already joined, is deactivated, or has no e-mail address.",
    it: "Questa persona ha già effettuato l'accesso, è disattivata oppure non ha un indirizzo e-mail.",
  },
};
