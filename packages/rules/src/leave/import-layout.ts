import { foldWord } from "../imports/cells.ts";
import { EMAIL_HEADINGS, FULL_NAME_HEADINGS, PAYROLL_NUMBER_HEADINGS } from "../imports/headings.ts";
import { defineLayout } from "../imports/layout.ts";

const OPENING_BALANCE = { en: "Opening balance", it: "Saldo iniziale" };

const FROM_EARLIER_YEARS = [
  "Carried over",
  "Carry-over",
  "Brought forward",
  "Residuo anno precedente",
  "Residuo anni precedenti",
  "Residuo anno prec.",
  "Residuo AP",
  "Residue AP",
  "Res. AP",
  "Saldo AP",
  "Anno precedente",
  "AP",
];

export const OPENING_BALANCES_LAYOUT = defineLayout({
  name: { en: "opening-balances", it: "saldi-iniziali" },
  columns: [
    {
      key: "person",
      heading: { en: "E-mail or payroll number", it: "E-mail o matricola" },
      aliases: [...EMAIL_HEADINGS, ...PAYROLL_NUMBER_HEADINGS, ...FULL_NAME_HEADINGS, "Name", "Nome"],
      required: true,
      hint: { en: "The full name will do too", it: "Vanno bene anche nome e cognome" },
    },
    {
      key: "category",
      heading: { en: "Category", it: "Causale" },
      aliases: ["Absence category", "Leave type", "Time off type", "Pay code", "Giustificativo", "Tipo"],
      required: true,
      hint: { en: "Its name or its pay code", it: "Il nome o il codice paghe" },
    },
    {
      key: "balance",
      heading: OPENING_BALANCE,
      aliases: [...FROM_EARLIER_YEARS, "Balance", "Remaining", "Saldo", "Residuo", "Residue", "Residui"],
      required: true,
      kind: "number",
      hint: {
        en: "Days or hours left from earlier years, or the balance on a date",
        it: "Giorni o ore residui degli anni precedenti, oppure il saldo a una data",
      },
    },
    {
      key: "earned",
      heading: { en: "Already earned", it: "Già maturato" },
      aliases: ["Earned", "Accrued", "Maturato", "Maturate", "Maturati", "Maturato AC"],
      kind: "number",
      hint: { en: "In the year, up to the date of the balances", it: "Nell'anno, fino alla data dei saldi" },
    },
    {
      key: "taken",
      heading: { en: "Already taken", it: "Già goduto" },
      aliases: ["Taken", "Used", "Goduto", "Godute", "Goduti", "Goduto AC", "Fruito", "Fruite"],
      kind: "number",
      hint: { en: "This year, and not entered in the app", it: "Quest'anno, e non inserito nell'app" },
    },
  ],
});

/** A heading such as "Balance" does not say whether this year's allowance is part of the figure. */
export function meansEarlierYears(heading: string): boolean {
  return [OPENING_BALANCE.en, OPENING_BALANCE.it, ...FROM_EARLIER_YEARS].map(foldWord).includes(foldWord(heading));
}
