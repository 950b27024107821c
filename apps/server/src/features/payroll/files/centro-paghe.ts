import type { CalendarDate } from "@hr/rules/calendar/dates";
import { dayTotalsByCode, monthTotalsByCode } from "@hr/rules/payroll/code-totals";
import { padded } from "@hr/rules/payroll/fixed-width";
import { HOURS_WRITERS } from "@hr/rules/payroll/layout-rows";
import { isCountedInDays, isOrdinary } from "@hr/rules/payroll/pay-codes";
import type { MonthWithDays, PayDay, PersonWithDays, PunchPair } from "@hr/rules/payroll/pay-days";
import { payCodeOf, type PayLine } from "@hr/rules/payroll/pay-lines";
import { CENTRO_PAGHE_ROOMS as ROOMS } from "@hr/rules/payroll/payroll-file";
import type { Certificate, MonthHeader } from "@hr/rules/payroll/payroll-month";
import { PAYROLL_WORDS } from "@hr/rules/payroll/words";
import type { PayItem } from "@hr/rules/schedules/pay-items";
import { sumOf } from "@hr/rules/sum";
import { fileNameOf } from "../../../exports/file-name.ts";

/** A record's values, by the position at which each starts. The rest is blank. */
type Fields = Record<number, string>;

interface Reason {
  code: string;
  minutes: number;
}

const RECORD_LENGTH = 200;
const PAIRS_IN_A_RECORD = 4;
const REASONS_IN_A_RECORD = 6;
const DESCRIPTION = { width: 30, padding: "spacesAfter" } as const;
const DAY_KINDS: Record<PayDay["kind"], string> = { work: "GL", free: "SA", rest: "DO" };

/** As in `ORARIO_DITTA01_032027.TXT`. Only a file that is not a whole, closed month has more in its name. */
export function centroPagheName({ companyCode, month, version }: MonthHeader, site: string): string {
  const mark = version === null ? PAYROLL_WORDS.provisional.it : "";
  const name = fileNameOf(["orario", companyCode, month.slice(5) + month.slice(0, 4), site, mark], "txt");
  return name.replaceAll("-", "_").toUpperCase();
}

/** Centro Paghe's ORARIO layout: each person's days, then their totals, then their certificates. */
export function writeCentroPaghe({ header, people }: MonthWithDays): Uint8Array {
  const records = people.flatMap((person) => {
    const common = {
      1: padded(header.companyCode, ROOMS.companyCode),
      11: padded(person.payrollNumber ?? "", ROOMS.payrollNumber),
      15: padded(person.codiceFiscale ?? "", ROOMS.codiceFiscale),
      32: digitsOf(header.month),
    };
    return recordsOf(person, header).map((fields) => writeRecord({ ...common, ...fields }));
  });
  return Buffer.from(records.join(""), "latin1");
}

function writeRecord(fields: Fields): string {
  let record = "";
  for (const [position, value] of Object.entries(fields)) record = record.padEnd(Number(position) - 1) + value;
  return `${record.padEnd(RECORD_LENGTH)}\r\n`;
}

function recordsOf({ lines, days, certificates }: PersonWithDays, { codes }: MonthHeader): Fields[] {
  const timed = lines.filter((line) => isCodedTime(payCodeOf(line, codes)));
  if (timed.length === 0) return [];

  const ordinary = timed.filter((line) => isOrdinary(payCodeOf(line, codes).item));
  const others = timed.filter((line) => !ordinary.includes(line));
  const ordinaryOn = Map.groupBy(ordinary, ({ date }) => date);
  const reasonsOn = Map.groupBy(dayTotalsByCode(others, codes), ({ date }) => date);
  const totals = [
    { code: "OL", minutes: minutesOf(ordinary), description: "Ore lavorate" },
    ...monthTotalsByCode(others, codes).map(({ code, minutes, name }) => ({ code, minutes, description: name.it })),
    { code: "OT", minutes: sumOf(days, ({ plannedMinutes }) => plannedMinutes), description: "Ore teoriche" },
  ];

  return [
    ...days.flatMap((day) => dayRecords(day, minutesOf(ordinaryOn.get(day.date) ?? []), reasonsOn.get(day.date) ?? [])),
    ...totals.map(totalRecord),
    ...certificates.map(certificateRecord),
  ];
}

/** A total record has a field for a count of days, but its number of decimals is not known, so none is written. */
function isCodedTime({ item, code }: PayItem): boolean {
  return code !== "" && !isCountedInDays(item);
}

/** What one record has no room for goes into another of the same date, which repeats none of its hours. */
function dayRecords(day: PayDay, ordinaryMinutes: number, reasons: Reason[]): Fields[] {
  const record = {
    31: "1",
    38: digitsOf(day.date),
    46: Array.from({ length: PAIRS_IN_A_RECORD }, (_, index) => writePair(day.pairs[index])).join(""),
    78: writeHours(day.plannedMinutes),
    83: writeHours(ordinaryMinutes),
    88: Array.from({ length: REASONS_IN_A_RECORD }, (_, index) => writeReason(reasons[index])).join(""),
    148: DAY_KINDS[day.kind],
    166: writeHours(day.plannedMinutes),
    // The part-time percentage.
    171: "00000",
  };

  const pairs = day.pairs.slice(PAIRS_IN_A_RECORD);
  const moreReasons = reasons.slice(REASONS_IN_A_RECORD);
  if (pairs.length === 0 && moreReasons.length === 0) return [record];
  return [record, ...dayRecords({ ...day, pairs, plannedMinutes: 0 }, 0, moreReasons)];
}

function totalRecord(total: Reason & { description: string }, index: number): Fields {
  return {
    31: "2",
    38: writeSequence(index),
    46: writeReason(total),
    55: padded(total.description.toUpperCase().slice(0, DESCRIPTION.width), DESCRIPTION),
    // A pay item's quantity, unit value and amount.
    99: "0".repeat(37),
  };
}

function certificateRecord({ number, start, end }: Certificate, index: number): Fields {
  return {
    31: "3",
    38: writeSequence(index),
    46: "PR",
    48: padded(number, ROOMS.certificate),
    68: digitsOf(start),
    76: digitsOf(end),
  };
}

function minutesOf(lines: PayLine[]): number {
  return sumOf(lines, ({ minutes }) => minutes);
}

function digitsOf(date: CalendarDate): string {
  return date.replaceAll("-", "");
}

function writeSequence(index: number): string {
  return String(index + 1).padStart(8, "0");
}

function writeHours(minutes: number): string {
  return HOURS_WRITERS.clockDigits(minutes).padStart(5, "0");
}

function writeReason({ code, minutes }: Reason = { code: "", minutes: 0 }): string {
  return padded(code, ROOMS.payCode) + writeHours(minutes);
}

function writePair({ start, end }: PunchPair = { start: "", end: "" }): string {
  return [start, end].map((time) => time.replace(":", "").padStart(4, "0")).join("");
}
