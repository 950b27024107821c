import { foldWord } from "../imports/cells.ts";
import { EMAIL_HEADINGS, FULL_NAME_HEADINGS, PAYROLL_NUMBER_HEADINGS } from "../imports/headings.ts";
import { STATUS_COLUMN } from "../imports/inactive-rows.ts";
import { defineLayout, type ImportColumn } from "../imports/layout.ts";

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

const PERSON_COLUMN: ImportColumn<"person"> = {
  key: "person",
  heading: { en: "E-mail or payroll number", it: "E-mail o matricola" },
  aliases: [...EMAIL_HEADINGS, ...PAYROLL_NUMBER_HEADINGS, ...FULL_NAME_HEADINGS, "Name", "Nome"],
  required: true,
  hint: { en: "The full name will do too", it: "Vanno bene anche nome e cognome" },
};

const CATEGORY_COLUMN = {
  key: "category",
  heading: { en: "Category", it: "Causale" },
  aliases: ["Absence category", "Leave type", "Time off type", "Pay code", "Giustificativo", "Tipo"],
  required: true,
  hint: { en: "Its name or its pay code", it: "Il nome o il codice paghe" },
} satisfies ImportColumn<"category">;

/** A payroll program's list has one row for each person, and one of these columns for each balance. */
export const CATEGORY_BALANCE_COLUMNS = ["annualLeave", "hoursOff", "hoursBank"] as const;
export type CategoryBalanceColumn = (typeof CATEGORY_BALANCE_COLUMNS)[number];

/** Such as `Ferie residue (gg)`. A heading with another unit does not match, since its figures would be misread. */
function balanceHeadings(names: string[], units: string[]): string[] {
  return names
    .flatMap((name) => [
      `${name} residue`,
      `${name} residui`,
      `Residuo ${name}`,
      `Saldo ${name}`,
      `${name} balance`,
      `${name} left`,
      name,
    ])
    .flatMap((heading) => [heading, ...units.map((unit) => `${heading} ${unit}`)]);
}

const DAYS = ["gg", "giorni", "days"];
const HOURS = ["ore", "h", "hh", "hours"];

export const OPENING_BALANCES_LAYOUT = defineLayout({
  name: { en: "opening-balances", it: "saldi-iniziali" },
  columns: [
    PERSON_COLUMN,
    { ...CATEGORY_COLUMN, alternatives: CATEGORY_BALANCE_COLUMNS },
    {
      key: "balance",
      heading: OPENING_BALANCE,
      aliases: [...FROM_EARLIER_YEARS, "Balance", "Remaining", "Saldo", "Residuo", "Residue", "Residui"],
      required: true,
      alternatives: CATEGORY_BALANCE_COLUMNS,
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
    {
      key: "annualLeave",
      heading: { en: "Annual leave, in days", it: "Ferie, in giorni" },
      aliases: balanceHeadings(["Ferie", "Annual leave"], DAYS),
      kind: "number",
      unlisted: true,
    },
    {
      key: "hoursOff",
      heading: { en: "ROL or PAR, in hours", it: "ROL o PAR, in ore" },
      aliases: balanceHeadings(["ROL", "PAR", "Permessi"], HOURS),
      kind: "number",
      unlisted: true,
    },
    {
      key: "hoursBank",
      heading: { en: "Hours bank", it: "Banca ore" },
      aliases: balanceHeadings(["Banca ore", "Hours bank"], HOURS),
      kind: "number",
      unlisted: true,
    },
  ],
});

export const BOOKED_LEAVE_LAYOUT = defineLayout({
  name: { en: "booked-leave", it: "assenze-approvate" },
  columns: [
    PERSON_COLUMN,
    CATEGORY_COLUMN,
    {
      key: "start",
      heading: { en: "First day", it: "Dal" },
      aliases: ["From", "Start date", "Start", "Data inizio", "Inizio", "Dal giorno", "Date", "Data"],
      required: true,
      kind: "date",
    },
    {
      key: "end",
      heading: { en: "Last day", it: "Al" },
      aliases: ["To", "End date", "End", "Data fine", "Fine", "Al giorno", "Fino al", "Until"],
      kind: "date",
      hint: { en: "If it lasts more than one day", it: "Se dura più di un giorno" },
    },
    {
      key: "startTime",
      heading: { en: "Start time", it: "Dalle" },
      aliases: ["Ora inizio", "Dalle ore"],
      hint: { en: "For leave by the hour", it: "Per i permessi a ore" },
    },
    { key: "endTime", heading: { en: "End time", it: "Alle" }, aliases: ["Ora fine", "Alle ore"] },
    {
      key: "certificate",
      heading: { en: "Certificate number", it: "Numero del certificato" },
      aliases: ["Certificate", "Certificato", "Protocollo", "N. protocollo", "PUC"],
      hint: { en: "If the category needs one", it: "Se la causale lo richiede" },
    },
    STATUS_COLUMN,
    {
      key: "days",
      heading: { en: "Days", it: "Giorni" },
      aliases: ["Number of days", "Duration (days)", "N. giorni", "GG"],
      kind: "number",
      unlisted: true,
    },
    {
      key: "hours",
      heading: { en: "Hours", it: "Ore" },
      aliases: ["Number of hours", "Duration (hours)", "N. ore"],
      kind: "number",
      unlisted: true,
    },
  ],
});

/** A heading such as "Balance" does not say whether this year's allowance is part of the figure. */
export function meansEarlierYears(heading: string): boolean {
  return [OPENING_BALANCE.en, OPENING_BALANCE.it, ...FROM_EARLIER_YEARS].map(foldWord).includes(foldWord(heading));
}
