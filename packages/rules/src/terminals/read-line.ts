import type { PunchKind } from "../attendance/punch.ts";
import type { CalendarDate } from "../calendar/dates.ts";
import { MINUTE_MS, MINUTES_IN_A_DAY } from "../calendar/instants.ts";
import { contentOf } from "../imports/cells.ts";
import { DATE_ORDERS, parseDateCell } from "../imports/date-cells.ts";
import { memoize } from "../memoize.ts";
import { badgeKey } from "../people/badge-number.ts";
import { Refusal } from "../refusals/refusal.ts";
import { MAX_CODE_LENGTH, type FilePunch, type WallClock } from "./file-punch.ts";
import type { Place, PunchLayout } from "./punch-layout.ts";

/** A line's columns, or its text if it has no separator. */
export type SplitLine = string | readonly string[];

interface ReadLine {
  code: string;
  punches: FilePunch[];
}

const DATE_AND_TIME = /^(?<date>.{6,}?)[ T]+(?<time>\d{1,2}[:.]\d\d.*)$/;
const DATE_AND_TIME_IN_DIGITS = /^(?<date>\d{8})[ T]?(?<time>\d{6})$/;
const TIME = /^(\d{1,2})[:.](\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)? ?(am|pm)?$/;
const TIME_IN_DIGITS = /^(\d\d)(\d\d)(\d\d)?$/;
const YEAR_FIRST = /^(\d{4}|\d\d)[-/.]?(\d\d)[-/.]?(\d\d)$/;
const YEAR_LAST_IN_DIGITS = /^(\d\d)(\d\d)(\d{4}|\d\d)$/;

/** False for headings and empty lines. Every time of day has two digits in a row. */
export function mayHoldPunch(line: string): boolean {
  return /\d\d/.test(line);
}

function textAt(line: SplitLine, { from, to }: Place): string {
  const part = line.slice(from - 1, to);
  return (typeof part === "string" ? part : part.join(" ")).trim();
}

/** Gives the function that reads one line. It refuses a line that does not fit the layout. */
export function lineReader(layout: PunchLayout): (line: SplitLine) => ReadLine {
  const midnightOf = memoize((text: string) => Date.parse(readDate(text, layout)));

  return (line) => {
    const code = readCode(line, layout);
    const midnight = midnightOf(partOf(textAt(line, layout.date), "date"));
    const times = layout.times.map((place) => partOf(textAt(line, place), "time"));
    if (times.length > 1) return { code, punches: readInsAndOuts(times, midnight) };
    return { code, punches: [{ shownAt: midnight + readTime(times[0] ?? ""), pressed: readDirection(line, layout) }] };
  };
}

function readCode(line: SplitLine, { code: place, codeKind }: PunchLayout): string {
  const code = contentOf(textAt(line, place));
  if (code === "" || code.length > MAX_CODE_LENGTH) throw new Refusal("LINE_WITHOUT_PERSON");
  if (code.includes("\uFFFD")) throw new Refusal("FILE_NOT_UTF8");
  return codeKind === "badge" ? badgeKey(code) : code;
}

/** One column may hold both the date and the time. */
function partOf(text: string, part: "date" | "time"): string {
  return (DATE_AND_TIME.exec(text) ?? DATE_AND_TIME_IN_DIGITS.exec(text))?.groups?.[part] ?? text;
}

function readDate(text: string, { dateOrder }: PunchLayout): CalendarDate {
  const date = parseDate(text, dateOrder);
  if (date) return date;
  const isSwapped = dateOrder !== "yearFirst" && DATE_ORDERS.some((order) => parseDate(text, order));
  throw new Refusal(isSwapped ? "OTHER_DATE_ORDER" : "LINE_WITHOUT_DATE", { values: { text } });
}

function parseDate(text: string, order: PunchLayout["dateOrder"]): CalendarDate | null {
  if (order === "yearFirst") {
    return YEAR_FIRST.test(text) ? parseDateCell(text.replace(YEAR_FIRST, "$3/$2/$1"), "dayFirst") : null;
  }
  const spelled = text.replace(YEAR_LAST_IN_DIGITS, "$1/$2/$3");
  // A date that has lost its first zero must not pass for Excel's number of a day.
  return /^\d+$/.test(spelled) ? null : parseDateCell(spelled, order);
}

/** In milliseconds after midnight. */
function readTime(text: string): number {
  const [, hour, minute, second = "0", half] = TIME.exec(text.toLowerCase()) ?? TIME_IN_DIGITS.exec(text) ?? [];
  const hours = half ? (Number(hour) % 12) + (half === "pm" ? 12 : 0) : Number(hour);
  const minutes = hours * 60 + Number(minute);
  // Some programs write midnight as 24:00.
  const isOnTheClock = minutes <= MINUTES_IN_A_DAY && Number(minute) < 60 && Number(second) < 60;
  if (!isOnTheClock) throw new Refusal("LINE_WITHOUT_TIME", { values: { text } });
  return minutes * MINUTE_MS + Number(second) * 1000;
}

function readDirection(line: SplitLine, { direction }: PunchLayout): PunchKind | null {
  if (!direction) return null;
  const text = textAt(line, direction);
  const isAmong = (values: string[]): boolean => values.some((value) => value.toUpperCase() === text.toUpperCase());
  if (isAmong(direction.inValues)) return "in";
  if (isAmong(direction.outValues)) return "out";
  throw new Refusal("LINE_WITHOUT_DIRECTION", { values: { text } });
}

/** A time that is earlier than the line's first is on the next day. */
function readInsAndOuts(times: string[], midnight: WallClock): FilePunch[] {
  const punches: FilePunch[] = [];
  for (const [index, time] of times.entries()) {
    if (contentOf(time) === "") continue;
    const sameDay = midnight + readTime(time);
    const isNextDay = sameDay < (punches[0]?.shownAt ?? sameDay);
    punches.push({
      shownAt: isNextDay ? sameDay + MINUTES_IN_A_DAY * MINUTE_MS : sameDay,
      pressed: index % 2 === 0 ? "in" : "out",
    });
  }
  return punches;
}
