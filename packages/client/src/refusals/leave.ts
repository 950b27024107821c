import type { Translated } from "@hr/rules/language";
import type { LeaveRefusal } from "@hr/rules/leave/refusals";

export const leaveRefusals: Record<LeaveRefusal, Translated> = {
  LEAVE_OVERLAPS: {
    en: "This overlaps leave already booked for {{date, date}}. Choose other dates, or cancel that first.",
    it: "Si sovrappone a un'altra assenza in data {{date, date}}. Scegli altre date, oppure annulla prima quella.",
  },
  LEAVE_COUNTS_NOTHING: {
    en: "No work is expected then, so there is nothing to take off. Choose a working day.",
    it: "In quel periodo non è previsto lavoro. Scegli un giorno lavorativo.",
  },
  LEAVE_DAYS_OVERDRAWN: {
    en: "Not enough days are left: {{shortfall, number}} short. Ask for fewer, or choose another category.",
    it: "I giorni non bastano: superi il saldo di {{shortfall, number}}. Chiedine meno, o scegli un'altra causale.",
  },
  LEAVE_HOURS_OVERDRAWN: {
    en: "Not enough hours are left: {{shortfall, number}} short. Ask for fewer, or choose another category.",
    it: "Le ore non bastano: superi il saldo di {{shortfall, number}}. Chiedine meno, o scegli un'altra causale.",
  },
  LEAVE_BEFORE_HIRE: {
    en: "Employment starts on {{date, date}}. Choose dates from then on.",
    it: "Il rapporto di lavoro inizia in data {{date, date}}. Scegli date successive.",
  },
  LEAVE_AFTER_LEAVING: {
    en: "Employment ends on {{date, date}}. Choose dates up to then.",
    it: "Il rapporto di lavoro termina in data {{date, date}}. Scegli date precedenti.",
  },
  LEAVE_TOO_LONG: {
    en: "At most {{limit}} days can be booked at once. Split the period.",
    it: "Si possono inserire al massimo {{limit}} giorni alla volta. Dividi il periodo.",
  },
  LEAVE_TOO_FAR_AHEAD: {
    en: "Leave can be booked until the end of {{year}}.",
    it: "Le assenze si possono inserire fino alla fine del {{year}}.",
  },
  LEAVE_NOT_BY_THE_HOUR: {
    en: "This category is taken in whole or half days.",
    it: "Questa causale si usa a giornate intere o a mezze giornate.",
  },
  LEAVE_HOURS_NEED_ONE_DAY: {
    en: "A range of hours is for a single day.",
    it: "Una fascia oraria vale per un solo giorno.",
  },
  LEAVE_HAS_BEGUN: {
    en: "This leave has begun. Ask HR to change it.",
    it: "L'assenza è già iniziata. Chiedi alle Risorse umane di modificarla.",
  },
  LEAVE_IS_SHUTDOWN: {
    en: "This leave is part of a shutdown. Ask HR to change it.",
    it: "L'assenza fa parte di una chiusura aziendale. Chiedi alle Risorse umane di modificarla.",
  },
  LEAVE_STATUS_CHANGED: {
    en: "The status of this leave does not allow that. Open it again to see where it stands.",
    it: "Lo stato dell'assenza non lo consente. Riaprila per vedere a che punto è.",
  },
  LEAVE_NOT_SHORTER: {
    en: "Choose a shorter period within the booked one.",
    it: "Scegli un periodo più breve, compreso in quello attuale.",
  },
  SICKNESS_TOO_FAR_AHEAD: {
    en: "Sickness cannot be entered so far ahead. Check the year.",
    it: "La malattia non si può inserire con tanto anticipo. Controlla l'anno.",
  },
  SICKNESS_CATEGORY_IN_USE: {
    en: "Sickness has been entered in this category. Archive it and add a new one.",
    it: "In questa causale ci sono già delle malattie. Archiviala e creane una nuova.",
  },
  BALANCE_DATE_IN_FUTURE: {
    en: "The date of the balances cannot be after today.",
    it: "La data dei saldi non può essere successiva a oggi.",
  },
  BEFORE_OPENING_BALANCE: {
    en: "This ledger starts with the opening balance of {{date, date}}. Choose a later date.",
    it: "I movimenti partono dal saldo iniziale in data {{date, date}}. Scegli una data successiva.",
  },
  SHUTDOWN_BOOKS_NOTHING: {
    en: "Nobody at this site is still due to work on these dates.",
    it: "In queste date nessuno è più atteso al lavoro in questa sede.",
  },
  ABSENCE_CATEGORY_ARCHIVED: {
    en: "This category is no longer in use. Choose another.",
    it: "Questa causale non è più in uso. Scegline un'altra.",
  },
  HOURS_BANK_KEEPS_HOURS: {
    en: "The hours bank must count in hours and deduct from a balance.",
    it: "La banca ore deve contare in ore e scalare da un saldo.",
  },
  ABSENCE_CATEGORY_IN_USE: {
    en: "Leave or balances are already counted in this unit. Archive the category and add a new one.",
    it: "Ci sono già assenze o saldi in questa unità. Archivia la causale e creane una nuova.",
  },
  OPENING_BALANCE_PERSON_UNKNOWN: {
    en: "No employee has this e-mail address, payroll number or name.",
    it: "Nessun dipendente ha questa e-mail, questa matricola o questo nome.",
  },
  OPENING_BALANCE_PERSON_AMBIGUOUS: {
    en: "This fits several people. Write their e-mail address instead.",
    it: "Corrisponde a più persone. Scrivi invece l'indirizzo e-mail.",
  },
  BOOKED_LEAVE_LENGTH_DIFFERS: {
    en: "The dates give a different length. For part of a day, add the start and end time, or enter the leave by hand. To go by the dates, leave this column out under Columns.",
    it: "Le date danno una durata diversa. Per una parte della giornata aggiungi Dalle e Alle, oppure inserisci l'assenza a mano. Per seguire le date, escludi questa colonna in Colonne.",
  },
  OPENING_BALANCE_CATEGORY_UNKNOWN: {
    en: "No absence category fits this column. Leave it out under Columns.",
    it: "Nessuna causale corrisponde a questa colonna. Escludila in Colonne.",
  },
  BEFORE_LEDGER_START: {
    en: "This ledger starts in {{year}}. Earlier years belong in the opening balance.",
    it: "I movimenti di questo saldo partono dal {{year}}. Gli anni precedenti vanno nel saldo iniziale.",
  },
};
