import type { Translated } from "@hr/rules/language";
import type { TripsRefusal } from "@hr/rules/trips/refusals";

export const tripsRefusals: Record<TripsRefusal, Translated> = {
  TRIP_NOT_OPEN: {
    en: "This trip is not approved yet, or has been closed. Choose another, or none.",
    it: "Questa trasferta non è ancora approvata, oppure è chiusa. Scegline un'altra, o nessuna.",
  },
  TRIP_HAS_MOVED_ON: {
    en: "The trip's status no longer allows this. Open it again to see where it stands.",
    it: "Lo stato della trasferta non lo consente più. Riaprila per vedere a che punto è.",
  },
  TRIP_TOO_LONG: {
    en: "A trip lasts at most {{limit}} days. Split it into several requests.",
    it: "Una trasferta dura al massimo {{limit}} giorni. Dividila in più richieste.",
  },
  TRIP_NOT_STARTED: {
    en: "This trip has not started. If it will not take place, cancel it.",
    it: "La trasferta non è ancora iniziata. Se non si farà, annullala.",
  },
  TRIP_ALREADY_STARTED: {
    en: "This trip has started. Close it, or ask your manager to cancel it.",
    it: "La trasferta è già iniziata. Chiudila, o chiedi al tuo responsabile di annullarla.",
  },
  DATE_NOT_IN_TRIP: {
    en: "Choose one of the trip's days, no later than today.",
    it: "Scegli un giorno della trasferta, non oltre oggi.",
  },
  BUDGET_TOO_SMALL: {
    en: "The budget includes the prepaid items. Raise it to cover them.",
    it: "Il budget comprende le voci prepagate. Aumentalo in modo da coprirle.",
  },
  ADVANCE_NOT_DUE: {
    en: "This trip has no advance waiting to be paid.",
    it: "Questa trasferta non ha un anticipo da pagare.",
  },
  ALLOWANCE_RATE_MISSING: {
    en: "No daily allowance is set for one of these days. Ask HR to add a rate.",
    it: "Per uno di questi giorni non è prevista la diaria. Chiedi alle Risorse umane di aggiungere l'importo.",
  },
  ALLOWANCE_ALREADY_CLAIMED: {
    en: "One of these days already has an allowance, on another trip or in a report. Leave it out.",
    it: "Uno di questi giorni ha già una diaria, in un'altra trasferta o in una nota spese. Escludilo.",
  },
  ALLOWANCE_RATE_DATE_TAKEN: {
    en: "Other rates already start on this date. Edit those instead.",
    it: "Altri importi decorrono già da questa data. Modifica quelli.",
  },
};
