import type { FlaggedDay } from "@hr/rules/attendance/grid/problems";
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
import type { MemberContext, Task } from "../../../context/context.ts";
import { loadFlaggedDays } from "../counted-months/read-months.ts";
import { listDays } from "./day-queries.ts";
import { loadTeam, type Worker } from "./deciders.ts";

interface InboxWeek {
  weekStart: CalendarDate;
  undecidedMinutes: number;
  undecidedDays: number;
  findings: number;
}

/** The weeks in which extra time waits for the member. */
export async function countWaitingWeeks(task: Task): Promise<number> {
  return byWeek((await loadWaiting(task)).undecided).size;
}

/** Those weeks, oldest first. Nobody settles a finding, so only this week and the last are also listed for theirs. */
export async function listInboxWeeks(task: Task): Promise<InboxWeek[]> {
  const { period, team, undecided } = await loadWaiting(task);
  const lastTwoWeeks = { start: addDays(period.end, -13), end: period.end };
  const recent = byWeek(await task.inTransaction((context) => listDays(context, team, lastTwoWeeks)));
  const waiting = byWeek(undecided);

  return [...new Set([...waiting.keys(), ...recent.keys()])].toSorted().map((weekStart) => ({
    weekStart,
    undecidedMinutes: sumOf(waiting.get(weekStart) ?? [], (day) => day.undecidedMinutes),
    undecidedDays: waiting.get(weekStart)?.length ?? 0,
    findings: sumOf(recent.get(weekStart) ?? [], ({ findings }) => findings.length),
  }));
}

/** The inbox looks back only to last month. Month close lists what is older. */
function inboxPeriod({ now, organisation }: MemberContext): Period {
  const today = dateInZone(now, organisation.timeZone);
  return wholeWeeksOf({ start: periodOfMonth(addMonths(monthOf(today), -1)).start, end: today });
}

async function loadWaiting(task: Task): Promise<{ period: Period; team: Worker[]; undecided: FlaggedDay[] }> {
  const { period, team } = await task.inTransaction(async (context) => {
    const weeks = inboxPeriod(context);
    return { period: weeks, team: await loadTeam(context, weeks) };
  });
  const flagged = await loadFlaggedDays(
    task,
    team.map(({ id }) => id),
    period,
  );
  return { period, team, undecided: [...flagged.values()].flat().filter((day) => day.undecidedMinutes > 0) };
}

function byWeek<Day extends { date: CalendarDate }>(days: Day[]): Map<CalendarDate, Day[]> {
  return Map.groupBy(days, ({ date }) => weekOf(date).start);
}
