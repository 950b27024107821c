import { daysBetween } from "../calendar/dates.ts";
import { foldWord } from "../imports/cells.ts";
import type { TableRow } from "../imports/table-row.ts";
import { Refusal } from "../refusals/refusal.ts";
import type { HoursColumn } from "./hours-layout.ts";
import type { TrackedTime } from "./tracked-time.ts";

const HOUR = 3600;
const DAY = 24 * HOUR;

const NOT_WORK = new Set(["break", "holiday", "timeoff", "pausa"]);

// A spreadsheet program may write a duration as a time of day, with AM or PM.
const CLOCK = /^(-?)(\d{1,4}) ?[:h] ?([0-5]\d)(?::([0-5]\d))?\s?(am|pm|h)?$/i;
// Toggl writes 18 minutes and 25 seconds as `18:25 min`.
const MINUTES_AND_SECONDS = /^(\d{1,4})(?::([0-5]\d))? ?min$/i;
const HOURS_WITH_UNIT = /^\d{1,2}([.,]\d{1,2})? ?h$/i;
const SECONDS = /^(\d{1,2}) ?sec$/i;
// Kimai puts this before a description that a spreadsheet might run.
const KIMAI_GUARD = /^' /;

/** Null for a row that is not work. */
export function readHoursRow(row: TableRow<HoursColumn>): TrackedTime | null {
  // Toggl writes a dash in an empty cell.
  const text = (key: HoursColumn): string => (row.text(key) === "-" ? "" : row.text(key));
  if (NOT_WORK.has(foldWord(text("type")))) return null;

  return {
    date: row.date("date"),
    seconds: text("hours") ? durationOf(row) : timeBetweenStartAndEnd(row),
    personName: `${text("personName")} ${text("lastName")}`.trim(),
    email: text("email"),
    projectName: text("projectName"),
    projectCode: text("projectCode"),
    customerName: text("customerName"),
    billable: text("billable") !== "" && row.yesNo("billable"),
    note: text("note").replace(KIMAI_GUARD, ""),
  };
}

function durationOf(row: TableRow<HoursColumn>): number {
  const text = row.text("hours");
  const [, minutes, seconds = 0] = MINUTES_AND_SECONDS.exec(text) ?? [];
  if (minutes) return Number(minutes) * 60 + Number(seconds);
  if (SECONDS.test(text)) return Number.parseInt(text, 10);
  if (HOURS_WITH_UNIT.test(text)) return Math.round(Number.parseFloat(text.replace(",", ".")) * HOUR);
  return clockSeconds(text) ?? Math.round(row.number("hours") * HOUR);
}

function timeBetweenStartAndEnd(row: TableRow<HoursColumn>): number {
  const [start, end] = [clockSeconds(row.text("startTime")), clockSeconds(row.text("endTime"))];
  if (start === null || end === null) throw new Refusal("ROW_WITHOUT_HOURS", { field: "hours" });

  const overMidnight = end < start ? 1 : 0;
  const days = row.has("endDate") ? daysBetween(row.date("date"), row.date("endDate")) : overMidnight;
  const seconds = days * DAY + end - start;
  if (seconds < 0) throw new Refusal("END_BEFORE_START", { field: "endTime" });
  return seconds;
}

function clockSeconds(text: string): number | null {
  const [, minus, hours, minutes, seconds = 0, suffix] = CLOCK.exec(text.toLowerCase()) ?? [];
  if (!hours) return null;
  const halfDay = suffix === "pm" ? 12 : 0;
  const wholeHours = suffix === "am" || suffix === "pm" ? (Number(hours) % 12) + halfDay : Number(hours);
  return (minus ? -1 : 1) * (wholeHours * HOUR + Number(minutes) * 60 + Number(seconds));
}
