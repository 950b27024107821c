import { daysBetween } from "../calendar/dates.ts";
import type { TableRow } from "../imports/table-row.ts";
import { Refusal } from "../refusals/refusal.ts";
import { foldText } from "../search.ts";
import type { HoursColumn } from "./hours-layout.ts";
import type { TrackedTime } from "./tracked-time.ts";

const HOUR = 3600;
const DAY = 24 * HOUR;

const ABSENCE =
  /\b(time.?off|leave|vacation|pto|rol|ferie|sciopero)\b|\b(absen[ct]|sick|illness|assen[zt]|malatti|permess|conged|infortuni|aspettativ|[mp]aternit|cassa integrazione)/;
const REST = /\b(break|lunch|holidays?|day.?off|pausa|festivita|riposo)\b/;
const WORK = /\b(work|overtime|fix|lavor|straordinari)/;

// A spreadsheet program may write a duration as a time of day, with AM or PM.
const CLOCK = /^(-?)(\d{1,4}) ?[:h] ?([0-5]\d)(?::([0-5]\d))?\s?(am|pm|h)?$/i;
// Toggl writes 18 minutes and 25 seconds as `18:25 min`.
const MINUTES_AND_SECONDS = /^(\d{1,4})(?::([0-5]\d))? ?min$/i;
const SECONDS = /^(\d{1,2}) ?sec$/i;
// Kimai puts this before a description that a spreadsheet might run.
const KIMAI_GUARD = /^' /;

/** Null for a row that is not work. */
export function readHoursRow(row: TableRow<HoursColumn>): TrackedTime | null {
  const { text } = row;
  if (!isWork(text("type"))) return null;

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
    payrollNumber: text("payrollNumber"),
    type: text("type"),
  };
}

/** "Holiday" is not, and "Holiday work" is. */
function isWork(type: string): boolean {
  const words = foldText(type).replaceAll("_", " ");
  return !ABSENCE.test(words) && (!REST.test(words) || WORK.test(words));
}

function durationOf(row: TableRow<HoursColumn>): number {
  const text = row.text("hours");
  const [, minutes, seconds = 0] = MINUTES_AND_SECONDS.exec(text) ?? [];
  if (minutes) return Number(minutes) * 60 + Number(seconds);
  if (SECONDS.test(text)) return Number.parseInt(text, 10);
  return clockSeconds(text) ?? Math.round(row.hours("hours") * HOUR);
}

function timeBetweenStartAndEnd(row: TableRow<HoursColumn>): number {
  const [start, end] = [timeOfDay(row.text("startTime")), timeOfDay(row.text("endTime"))];
  if (start === null || end === null) throw new Refusal("ROW_WITHOUT_HOURS", { field: "hours" });

  const overMidnight = end < start ? 1 : 0;
  const days = row.has("endDate") ? daysBetween(row.date("date"), row.date("endDate")) : overMidnight;
  const seconds = days * DAY + end - start;
  if (seconds < 0) throw new Refusal("END_BEFORE_START", { field: "endTime" });
  return seconds;
}

/** Italians also write half past nine as `9.30`. */
function timeOfDay(text: string): number | null {
  return clockSeconds(text.replace(/^(\d\d?)\.(\d\d)$/, "$1:$2"));
}

function clockSeconds(text: string): number | null {
  const [, minus, hours, minutes, seconds = 0, suffix] = CLOCK.exec(text.toLowerCase()) ?? [];
  if (!hours) return null;
  const halfDay = suffix === "pm" ? 12 : 0;
  const wholeHours = suffix === "am" || suffix === "pm" ? (Number(hours) % 12) + halfDay : Number(hours);
  return (minus ? -1 : 1) * (wholeHours * HOUR + Number(minutes) * 60 + Number(seconds));
}
