import { datesOf, periodOfMonth, type CalendarDate } from "@hr/rules/calendar/dates";
import { formatDate } from "@hr/rules/calendar/format-dates";
import { DEFAULT_LOCALES, type Language } from "@hr/rules/language";
import { isCountedInDays } from "@hr/rules/payroll/pay-codes";
import { payCodeOf, payTotalsOf, type PayLine, type PayTotal } from "@hr/rules/payroll/pay-lines";
import {
  certificateNumberOf,
  siteNameOf,
  type MonthHeader,
  type PayrollMonth,
  type PayrollPerson,
} from "@hr/rules/payroll/payroll-month";
import { PAYROLL_WORDS } from "@hr/rules/payroll/words";
import { BUILT_IN_NAMES } from "@hr/rules/schedules/pay-items";
import type { Cell, LongTable } from "../../../exports/table.ts";
import type { Sheet } from "../../../exports/workbook.ts";
import { amountCells, countCell, headingsOf, hoursCell, personCells, versionMark } from "./cells.ts";

const PERSON = ["payrollNumber", "name", "site"] as const;
const CODE = ["payCode", "description"] as const;
const DETAIL = [...PERSON, "date", ...CODE, "hours", "minutes", "days"] as const;
const TOTALS = ["totalHours", "totalMinutes", "totalDays"] as const;
/** These come last, so that the other columns keep the places by which programs read them. */
const PARTICULARS = ["codiceFiscale", "certificate"] as const;
const NO_AMOUNTS = [null, null, null];

/** Each person's days, then their totals. Totals have columns of their own, so that no sum counts a day twice. */
export function csvTable({ header, people }: PayrollMonth, language: Language): LongTable {
  const version = versionMark(header, language);
  const rows = people
    .values()
    .flatMap((person) => [
      ...person.lines.map((line) =>
        detailCells(person, line, header, language).concat(NO_AMOUNTS, version, particularCells(person, line)),
      ),
      ...totalsOf(person, header).map(({ code, name, item, minutes, days }) => [
        ...personCells(person, header),
        null,
        code,
        name[language],
        ...NO_AMOUNTS,
        ...amountCells(item, minutes, days),
        version,
        person.codiceFiscale,
        null,
      ]),
    ]);
  return { headings: headingsOf([...DETAIL, ...TOTALS, "version", ...PARTICULARS], language), rows };
}

export function workbookSheets(month: PayrollMonth, language: Language): Sheet[] {
  return [daysSheet(month, language), detailSheet(month, language), totalsSheet(month, language)];
}

/** Only those who earned a voucher. */
export function voucherOrder({ header, people }: PayrollMonth, language: Language): Sheet {
  const name = BUILT_IN_NAMES.voucher[language];
  const rows = people.flatMap((person) => {
    const count = person.lines.filter(({ key }) => key === "voucher").length;
    return count > 0 ? [[...personCells(person, header), countCell(count), versionMark(header, language)]] : [];
  });
  return { name, headings: [...headingsOf(PERSON, language), name, PAYROLL_WORDS.version[language]], rows };
}

function daysSheet({ header, people }: PayrollMonth, language: Language): Sheet {
  const dates = datesOf(periodOfMonth(header.month));
  const dayHeadings = dates.map(
    (date, index) => `${formatDate(date, DEFAULT_LOCALES[language], "weekday")} ${index + 1}`,
  );
  const rows = people.flatMap((person) =>
    totalsOf(person, header).map((total) => [
      ...personCells(person, header),
      total.code,
      total.name[language],
      ...dates.map((date) => dayCell(total, date)),
      ...amountCells(total.item, total.minutes, total.days),
      person.codiceFiscale,
    ]),
  );
  return {
    name: `${header.month} ${versionMark(header, language)}`,
    headings: [
      ...headingsOf([...PERSON, ...CODE], language),
      ...dayHeadings,
      ...headingsOf([...TOTALS, "codiceFiscale"], language),
    ],
    rows,
  };
}

function dayCell({ item, lines }: PayTotal, date: CalendarDate): Cell {
  const line = lines.find((candidate) => candidate.date === date);
  if (!line) return null;
  return isCountedInDays(item) ? countCell(1) : hoursCell(line.minutes);
}

function detailSheet({ header, people }: PayrollMonth, language: Language): Sheet {
  const rows = people.flatMap((person) =>
    person.lines.map((line) => detailCells(person, line, header, language).concat(particularCells(person, line))),
  );
  return { name: PAYROLL_WORDS.detail[language], headings: headingsOf([...DETAIL, ...PARTICULARS], language), rows };
}

function totalsSheet({ header, people }: PayrollMonth, language: Language): Sheet {
  const rows = people.flatMap((person) =>
    totalsOf(person, header).map(({ code, name, item, minutes, days }) => [
      ...personCells(person, header),
      code,
      name[language],
      ...amountCells(item, minutes, days),
      person.codiceFiscale,
    ]),
  );
  return {
    name: PAYROLL_WORDS.totals[language],
    headings: headingsOf([...PERSON, ...CODE, ...TOTALS, "codiceFiscale"], language),
    rows,
  };
}

function detailCells(person: PayrollPerson, line: PayLine, header: MonthHeader, language: Language): Cell[] {
  const { code, name, item } = payCodeOf(line, header.codes);
  return [
    person.payrollNumber,
    person.name,
    siteNameOf(header, line.siteId),
    { date: line.date },
    code,
    name[language],
    ...amountCells(item, line.minutes, 1),
  ];
}

function particularCells(person: PayrollPerson, line: PayLine): Cell[] {
  return [person.codiceFiscale, certificateNumberOf(person, [line]) || null];
}

/** Someone with nothing in the month is listed with no ordinary hours, so that nobody seems forgotten. */
function totalsOf({ lines }: PayrollPerson, { codes }: MonthHeader): PayTotal[] {
  if (lines.length > 0) return payTotalsOf(lines, codes);
  return codes.filter(({ item }) => item === "ordinary").map((code) => ({ ...code, minutes: 0, days: 0, lines }));
}
