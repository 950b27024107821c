import type { CalendarDate } from "../calendar/dates.ts";
import { dateField } from "../input/fields.ts";
import { plainCapitals, withZerosCorrected, type Transcript, type TranscriptLine } from "./transcript.ts";
import { countVotes, type Winner } from "./votes.ts";

// How each month starts in English, Italian and German.
const MONTHS = "JAN|GEN FEB MAR|MRZ APR MAY|MAG|MAI JUN|GIU JUL|LUG AUG|AGO SEP|SET OCT|OTT|OKT NOV DEC|DIC|DEZ".split(
  " ",
);
const MONTH = `(?<month>${MONTHS.join("|")})[A-Z]{0,6}`;
const YEAR = String.raw`(?<year>20\d\d|\d\d(?![\d:]))`;

const IN_FIGURES = new RegExp(
  String.raw`(?<![\d/-])(?<day>\d\d?) ?([/.-]) ?(?<month>\d\d?) ?\2 ?${YEAR}(?![/-]\d)`,
  "g",
);
const FORMATS = [
  IN_FIGURES,
  /(?<!\d)(?<year>20\d\d)[/.-](?<month>\d\d)[/.-](?<day>\d\d)/g,
  // With a full year, marks that were misread or lost do no harm.
  /(?<!\d)(?<day>\d\d)[ /.,-]{1,2}(?<month>\d\d)[ /.,-]{1,2}(?<year>20\d\d)(?!\d)/g,
  new RegExp(String.raw`(?<!\d)(?<day>\d\d?)[ /.-]{0,2}${MONTH}[ /.,-]{0,2}${YEAR}`, "g"),
  new RegExp(String.raw`\b${MONTH}\.? ?(?<day>\d\d?)(?:ST|ND|RD|TH)?[ ,.]{1,2}(?<year>20\d\d)`, "g"),
];

const MISREAD_CENTURY = /(?<=\d[/.-] ?\d\d[/.-] ?)2[689U](?=\d\d\b)/;
const SAYS_WHEN = /\b(DATE|DATUM|DATA)\b|\d:\s?\d\d/;
const ANOTHER_DAY = /VALID|EXPIR|UNTIL|\bDUE\b|GULTIG|\bBIS\b|SCADENZA|\bENTRO\b|\bFINO\b|ARRIV|ANREISE|CHECK.?IN/;
const ISSUED =
  /EMISSIONE|EMESS[AO]|DATA (DEL\w* |DI )?(FATTURA|DOCUMENTO|ACQUISTO)|FATTURA.* DEL\b|INVOICE DATE|ISSUE|RECHNUNGSDATUM/;
const CLEARLY_READ = 88;

function datesIn(words: string, isMonthFirst: boolean): string[] {
  return FORMATS.flatMap((format) => [...words.matchAll(format)]).map(({ 0: printed, groups = {} }) => {
    const { day = "", month = "", year = "" } = groups;
    const named = MONTHS.findIndex((names) => names.split("|").includes(month)) + 1;
    const canSwap = /^\d\d?\W+\d/.test(printed) && Number(day) <= 12;
    const swaps = canSwap && (isMonthFirst || (Number(month) > 12 && printed.includes("/")));
    const monthAndDay = swaps ? [day, month] : [String(named || month), day];
    return [year.padStart(4, "20"), ...monthAndDay.map((part) => part.padStart(2, "0"))].join("-");
  });
}

/** Whether the line looks as if it had the date, even if that was not made out. */
export function mayHoldDate(text: string): boolean {
  const words = plainCapitals(text);
  return (
    SAYS_WHEN.test(words) || /\d([/.-]) ?\w\w\1 ?\d|[/. -]20\d\d\b/.test(words) || datesIn(words, false).length > 0
  );
}

export function namesDateOfIssue({ text }: TranscriptLine): boolean {
  return ISSUED.test(plainCapitals(text));
}

/** The day of the purchase. Figures are read day first, unless `isMonthFirst` or only the other order is a date. */
export function findDate(
  transcripts: Transcript[],
  { today, isMonthFirst }: { today: CalendarDate; isMonthFirst: boolean },
): Winner<CalendarDate> | null {
  const votes = transcripts.flat().flatMap(({ text, confidence }) => {
    const words = plainCapitals(withZerosCorrected(text)).replace(MISREAD_CENTURY, "20");
    if (ANOTHER_DAY.test(words)) return [];
    const weight = (SAYS_WHEN.test(words) ? 4 : 1.5) * (confidence / CLEARLY_READ);
    return [...new Set(datesIn(words, isMonthFirst))]
      .filter((date) => dateField.safeParse(date).success && date <= today)
      .map((value) => ({ value, weight }));
  });
  return countVotes(votes);
}
