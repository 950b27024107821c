import type { Translated } from "@hr/rules/language";
import type { TripsRefusal } from "@hr/rules/trips/refusals";

export const tripsRefusals: Record<TripsRefusal, Translated> = {
  TRIP_NOT_OPEN: {
    en: "This trip is not approved yet, or has been closed. Choose another, or none.",
    it: "Questa trasferta non è ancora approvata, oppure è chiusa. Scegline un'altra, o nessuna.",
  },
  TRIP_HAS_MOVED_ON: {
    en: "The trip's status no longer allows this. Check where it stands now.",
    it: "Lo stato della trasferta non lo consente più. Controlla a che punto è.",
  },
  TRIP_TOO_LONG: {
    en: "A trip lasts at most {{limit}} days. Split it into several requests.",
    it: "Una trasferta dura al massimo {{limit}} giorni. Dividila in più richieste.",
  },
  TRIP_NOT_LONGER: {
    en: "The trip already runs until {{day, date}}. Choose a later day.",
    it: "La trasferta dura già fino al giorno {{day, date}}. Scegli una data successiva.",
  },
  TRIP_CHANGE_WAITING: {
    en: "A change to this trip is waiting for approval. It has to be decided or withdrawn first.",
    it: "Una modifica di questa trasferta è in attesa di approvazione. Prima va decisa o ritirata.",
  },
  TRIP_DAYS_REMOVED: {
    en: "Keep all the approved days. To end the trip early, close it on its last day.",
    it: "Mantieni tutti i giorni approvati. Per finire prima, chiudi la trasferta il giorno del rientro.",
  },
  TRIP_UNCHANGED: { en: "Add days, or increase the budget.", it: "Aggiungi dei giorni o aumenta il budget." },
  BUDGET_LOWERED: { en: "Enter at least the approved budget.", it: "Inserisci almeno il budget già approvato." },
  TRIP_NOT_STARTED: {
    en: "This trip has not started. If it will not take place, cancel it.",
    it: "La trasferta non è ancora iniziata. Se non si farà, annullala.",
  },
  TRIP_ALREADY_STARTED: {
    en: "This trip has started. Close it, or ask your manager to cancel it.",
    it: "La trasferta è già iniziata. Chiudila, o chiedi al tuo responsabile di annullarla.",
  },
  NOT_A_PAST_TRIP_DAY: {
    en: "Choose one of the trip's days, no later than today.",
    it: "Scegli un giorno della trasferta, non oltre oggi.",
  },
  BUDGET_TOO_SMALL: {
    en: "The budget includes the prepaid items. Increase it to cover them.",
    it: "Il budget comprende le voci prepagate. Aumentalo in modo da coprirle.",
  },
  ADVANCE_OVER_BUDGET: {
    en: "The advance is above the budget. Lower it, or increase the budget.",
    it: "L'anticipo supera il budget. Riducilo, oppure aumenta il budget.",
  },
  ADVANCE_NOT_DUE: {
    en: "This trip has no advance waiting to be paid.",
    it: "Questa trasferta non ha un anticipo da pagare.",
  },
  NO_ALLOWANCE_THAT_DAY: {
    en: "No allowance can be claimed for {{day, date}}. Leave that day out.",
    it: "Per il giorno {{day, date}} non si può richiedere la diaria. Escludilo.",
  },
  ALLOWANCE_ON_ANOTHER_TRIP: {
    en: "{{day, date}} already has an allowance on another trip. Leave that day out.",
    it: "Il giorno {{day, date}} ha già la diaria in un'altra trasferta. Escludilo.",
  },
  ALLOWANCE_SUBMITTED: {
    en: "The allowance for {{day, date}} has been submitted. Its expense report must be withdrawn or rejected first. Once it is approved, HR can void the allowance.",
    it: "La diaria del giorno {{day, date}} è già stata inviata. Prima va ritirata o rifiutata la sua nota spese. Se è già approvata, le Risorse umane possono stornare la diaria.",
  },
  ADVANCE_NOT_PAID: {
    en: "This trip's advance is not marked as paid.",
    it: "L'anticipo di questa trasferta non risulta pagato.",
  },
};
