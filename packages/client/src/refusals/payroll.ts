import type { Translated } from "@hr/rules/language";
import type { PayrollRefusal } from "@hr/rules/payroll/refusals";

export const payrollRefusals: Record<PayrollRefusal, Translated> = {
  MONTH_NOT_BEGUN: {
    en: "This month has not begun. Choose an earlier one.",
    it: "Questo mese non è ancora iniziato. Scegline uno precedente.",
  },
  MONTH_HAS_NOBODY: {
    en: "Nobody was employed in this month, so there is nothing to close. Check the year.",
    it: "In questo mese non c'era nessun dipendente, quindi non c'è nulla da chiudere. Controlla l'anno.",
  },
  MONTH_UNCHANGED: {
    en: "This month is already closed, and nothing has changed since.",
    it: "Questo mese è già chiuso e da allora non è cambiato nulla.",
  },
  MONTH_REMINDED_LATELY: {
    en: "Everyone was reminded less than an hour ago. Try again later.",
    it: "L'ultimo sollecito è di meno di un'ora fa. Riprova più tardi.",
  },
  PAYROLL_DETAILS_MISSING: {
    en: "This file needs numbers or codes that are missing. Other files lists them.",
    it: "Per questo file mancano matricole o codici. Li trovi elencati in Altri file.",
  },
  PAYROLL_NUMBER_SHARED: {
    en: "Only one of these people can have the number {{number}}: {{names}}.",
    it: "Solo una di queste persone può avere la matricola {{number}}: {{names}}.",
  },
  NOT_IN_MONTH: {
    en: "This person is not in that month's payroll. Choose another month.",
    it: "Questa persona non è nelle paghe di quel mese. Scegline un altro.",
  },
  TOO_MANY_SHEETS: {
    en: "One PDF holds at most {{limit}} people. Choose a site or a person.",
    it: "Un PDF contiene al massimo {{limit}} persone. Scegli una sede o una persona.",
  },
  LAYOUT_INCOMPLETE: {
    en: "Add a column each for the person, the pay code and the quantity.",
    it: "Servono una colonna per la persona, una per il codice paghe e una per la quantità.",
  },
  LAYOUT_NEEDS_DATE: {
    en: "A row for each day needs a column for the date.",
    it: "Con una riga per giorno serve una colonna per la data.",
  },
  LAYOUT_NEEDS_DAILY_ROWS: {
    en: "The certificate number needs a row for each day.",
    it: "Per il numero del certificato serve una riga per giorno.",
  },
  LAYOUT_COLUMN_TOO_NARROW: {
    en: "Column {{column}} needs a width of at least {{width}}.",
    it: "La colonna {{column}} deve essere larga almeno {{width}}.",
  },
  DOCUMENT_EMPTY: { en: "This file is empty. Choose another.", it: "Questo file è vuoto. Scegline un altro." },
};
