import { datesOf, periodOfMonth, type CalendarDate } from "@hr/rules/calendar/dates";
import { formatDate } from "@hr/rules/calendar/format-dates";
import { DEFAULT_LOCALES, type Language } from "@hr/rules/language";
import { isCountedInDays } from "@hr/rules/payroll/pay-codes";
import { payCodeOf, payTotalsOf, type PayTotal } from "@hr/rules/payroll/pay-lines";
import { siteNameOf, type MonthHeader, type PayrollMonth, type PayrollPerson } from "@hr/rules/payroll/payroll-month";
import { PAYROLL_WORDS } from "@hr/rules/payroll/words";
import { BUILT_IN_NAMES } from "@hr/rules/schedules/pay-items";
import type { Cell, LongTable } from "../../../exports/table.ts";
import type { Sheet } from "../../../exports/workbook.ts";
import { amountCells, countCell, headingsOf, hoursCell, personCells, versionMark } from "./cells.ts";

const PERSON = ["payrollNumber", "name", "site"] as const;
const CODE = ["payCode", "description"] as const;
const DETAIL = [...PERSON, "date", ...CODE, "hours", "minutes", "days"] as const;
const TOTALS = ["totalHours", "totalMinutes", "totalDays"] as const;
const NO_AMOUNTS = [null, null, null];

/** Each person's days, then their totals. Totals have columns of their own, so that no sum counts a day twice. */
export function csvTable({ header, people }: PayrollMonth, language: Language): LongTable {
  const version = versionMark(header, language);
  const rows = people
    .values()
    .flatMap((person) => [
      ...detailRows(person, header, language).map((row) => row.concat(NO_AMOUNTS, version)),
      ...totalsOf(person, header).map(({ code, name, item, minutes, days }) => [
        ...personCells(person, header),
        null,
        code,
        name[language],
        ...NO_AMOUNTS,
        ...amountCells(item, minutes, days),
        version,
      ]),
    ]);
  return { headings: headingsOf([...DETAIL, ...TOTALS, "version"], language), rows };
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
    ]),
  );
  return {
    name: `${header.month} ${versionMark(header, language)}`,
    headings: [...headingsOf([...PERSON, ...CODE], language), ...dayHeadings, ...headingsOf(TOTALS, language)],
    rows,
  };
}

function dayCell({ item, lines }: PayTotal, date: CalendarDate): Cell {
  const line = lines.find((candidate) => candidate.date === date);
  if (!line) return null;
  return isCountedInDays(item) ? countCell(1) : hoursCell(line.minutes);
}

function detailSheet({ header, people }: PayrollMonth, language: Language): Sheet {
  const headings = headingsOf(DETAIL, language);
  const rowsOf = (person: PayrollPerson): Cell[][] => detailRows(person, header, language);
  return {
    name: PAYROLL_WORDS.detail[language],
    headings,

    rows: people.flatMap(rowsOf),
  };
}

function totalsSheet({ header, people }: PayrollMonth, language: Language): Sheet {
  const rows = people.flatMap((person) =>
    totalsOf(person, header).map(({ code, name, item, minutes, days }) => [
      ...personCells(person, header),
      code,
      name[language],
      ...amountCells(item, minutes, days),
    ]),
  );
  return {
    name: PAYROLL_WORDS.totals[language],
    headings: headingsOf([...PERSON, ...CODE, ...TOTALS], language),
    rows,
  };
}

function detailRows(person: PayrollPerson, header: MonthHeader, language: Language): Cell[][] {
  return person.lines.map((line) => {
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
  });
}

/** Someone with nothing in the month is listed with no ordinary hours, so that nobody seems forgotten. */
function totalsOf({ lines }: PayrollPerson, { codes }: MonthHeader): PayTotal[] {
  if (lines.length > 0) return payTotalsOf(lines, codes);
  return codes.filter(({ item }) => item === "ordinary").map((code) => ({ ...code, minutes: 0, days: 0, lines }));
}
