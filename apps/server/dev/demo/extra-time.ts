import type { AttendanceDay } from "@hr/rules/attendance/attendance-day";
import { withRestAs, type ExtraTimeOutcome } from "@hr/rules/attendance/extra-time-decision";
import { addDays, monthOf, periodOfMonth, weekOf } from "@hr/rules/calendar/dates";
import { loadAttendanceDays } from "../../src/features/attendance/attendance-days.ts";
import { isUndecided } from "../../src/features/attendance/extra-time/day-queries.ts";
import { decideExtraTime } from "../../src/features/attendance/extra-time/decide-extra-time.ts";
import { loadWorkers, type Worker } from "../../src/features/attendance/extra-time/deciders.ts";
import { explainExtraTime } from "../../src/features/attendance/extra-time/explain-extra-time.ts";
import { FOUNDER } from "./cast.ts";
import { act, localTime, personNamed, roll, type Demo } from "./demo.ts";

const REASONS = ["A customer's order had to leave today.", "I covered for a colleague.", "The meeting ran late."];

/** Managers have decided last month and the older weeks. The latest days still wait. */
export async function seedExtraTime(demo: Demo): Promise<void> {
  const memberIds = demo.people.map(({ id }) => id);
  const { workers, days } = await act(demo, personNamed(demo, FOUNDER.name), demo.runtime.clock(), async (context) => {
    const employed = await loadWorkers(context, memberIds);
    const employedIds = employed.map(({ id }) => id);
    return { workers: employed, days: await loadAttendanceDays(context, employedIds, demo.period) };
  });

  for (const worker of workers) {
    const undecided = days.get(worker.id)?.filter(isUndecided) ?? [];
    await giveReasons(demo, worker, undecided);
    await decideOlderWeeks(demo, worker, undecided);
  }
}

function giveReasons(demo: Demo, { name }: Worker, days: AttendanceDay[]): Promise<void> {
  return act(demo, personNamed(demo, name), demo.runtime.clock(), async (context) => {
    for (const { date } of days) {
      const reason = REASONS[roll(2 * REASONS.length, name, date, "reason")];
      if (reason) await explainExtraTime(context, { date, reason });
    }
  });
}

async function decideOlderWeeks(demo: Demo, { id, name, deciders }: Worker, days: AttendanceDay[]): Promise<void> {
  const lastMonday = addDays(weekOf(demo.period.end).start, -7);
  const firstOfMonth = periodOfMonth(monthOf(demo.period.end)).start;
  const decidedOn = lastMonday > firstOfMonth ? lastMonday : firstOfMonth;
  const decisions = days
    .filter(({ date }) => date < decidedOn)
    .map((day) => ({
      ...withRestAs(outcomeOf(name, day), day.extraTime),
      memberId: id,
      date: day.date,
      replacesId: null,
    }));
  const [decider] = deciders;
  if (!decider || decisions.length === 0) return;

  const at = localTime(decidedOn, "09:30");
  await act(demo, personNamed(demo, decider.name), at, (context) => decideExtraTime(context, decisions));
}

function outcomeOf(name: string, { date }: AttendanceDay): ExtraTimeOutcome {
  if (roll(10, name, date, "not asked for") === 0) return "refused";
  return roll(3, name, "prefers time off") === 0 ? "banked" : "paid";
}
