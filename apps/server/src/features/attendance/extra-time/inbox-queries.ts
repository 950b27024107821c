import type { AttendanceDay } from "@hr/rules/attendance/attendance-day";
import { wholeWeeksOf } from "@hr/rules/attendance/limit-findings";
import {
  addDays,
  addMonths,
  monthOf,
  periodOfMonth,
  weekOf,
  type CalendarDate,
  type Period,
} from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { sumOf } from "@hr/rules/sum";
import type { MemberContext } from "../../../context/context.ts";
import { countInBatches } from "./count-in-batches.ts";
import { isUndecided, listDays } from "./day-queries.ts";
import { loadTeam, type Worker } from "./deciders.ts";

interface InboxWeek {
  weekStart: CalendarDate;
  undecidedMinutes: number;
  undecidedDays: number;
  findings: number;
}

type Day = Pick<AttendanceDay, "date" | "extraTime" | "findings">;

/** The weeks in which extra time waits for the member. */
export async function countWaitingWeeks(context: MemberContext): Promise<number> {
  const period = inboxPeriod(context);
  return byWeek(await loadUndecidedDays(context, await loadTeam(context, period), period)).size;
}

/** Those weeks, oldest first. Nobody settles a finding, so only this week and the last are also listed for theirs. */
export async function listInboxWeeks(context: MemberContext): Promise<InboxWeek[]> {
  const { start, end } = inboxPeriod(context);
  const team = await loadTeam(context, { start, end });
  const lastMonday = addDays(weekOf(end).start, -7);
  const earlier = await loadUndecidedDays(context, team, { start, end: addDays(lastMonday, -1) });
  const recent = await listDays(context, team, { start: lastMonday, end });

  const weeks = [...byWeek([...earlier, ...recent])].map(([weekStart, days]) => ({
    weekStart,
    undecidedMinutes: sumOf(days, ({ extraTime }) => extraTime.undecidedMinutes),
    undecidedDays: days.filter(isUndecided).length,
    findings: weekStart < lastMonday ? 0 : sumOf(days, ({ findings }) => findings.length),
  }));
  return weeks.toSorted((one, other) => one.weekStart.localeCompare(other.weekStart));
}

/** Days are counted on reading, so the inbox looks back only to last month. Month close lists what is older. */
function inboxPeriod({ now, organisation }: MemberContext): Period {
  const today = dateInZone(now, organisation.timeZone);
  return wholeWeeksOf({ start: periodOfMonth(addMonths(monthOf(today), -1)).start, end: today });
}

async function loadUndecidedDays(context: MemberContext, team: Worker[], period: Period): Promise<Day[]> {
  const memberIds = team.map(({ id }) => id);
  const undecided: Day[] = [];
  for await (const { days } of countInBatches(context, memberIds, period)) undecided.push(...days.filter(isUndecided));
  return undecided;
}

function byWeek(days: Day[]): Map<CalendarDate, Day[]> {
  return Map.groupBy(days, ({ date }) => weekOf(date).start);
}
