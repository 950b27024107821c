import type { CalendarDate } from "../calendar/dates.ts";
import { isLapsedIn, type PunchPlan, workDateOf } from "./punch.ts";
import type { StoredPunch } from "./stored-punch.ts";

/** The work days that recorded punches have under these planned days. Takes whole days of punches, in order of time. */
export function reassignPunches(punches: StoredPunch[], days: PunchPlan["days"]): StoredPunch[] {
  const positions = new Map(days.map(({ date }, position) => [date, position]));
  const reassigned: StoredPunch[] = [];
  for (const [index, punch] of punches.entries()) {
    const position = positions.get(punch.workDate) ?? 0;
    // Which Out closes which In is settled, so the clock-ins a day no longer matter.
    const plan = { clocksPerDay: 2, days: days.slice(Math.max(0, position - 1), position + 2) };
    const workDate = newWorkDate(punch, punches.slice(Math.max(0, index - 2), index), reassigned.at(-1) ?? null, plan);
    reassigned.push({ ...punch, workDate });
  }
  return reassigned;
}

/** Takes the two punches before this one as they are stored, and the last of them with its new date. */
function newWorkDate(
  punch: StoredPunch,
  before: StoredPunch[],
  last: StoredPunch | null,
  plan: PunchPlan,
): CalendarDate {
  const wasSameDay = before.at(-1)?.workDate === punch.workDate;
  if (punch.kind === "out") return last?.kind === "in" && wasSameDay ? last.workDate : punch.workDate;
  if (last?.kind !== "out") return workDateOf(null, punch, plan);

  // Days that a correction or a late Out has kept apart stay apart, however short the pause between them.
  const neededApproval =
    [last, punch].some(({ source }) => source === "correction") || isLapsedIn(before.at(-2) ?? null, last.at);
  return workDateOf(wasSameDay || !neededApproval ? last : null, punch, plan);
}
