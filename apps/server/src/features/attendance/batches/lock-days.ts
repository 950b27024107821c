import type { AttendanceDay } from "@hr/rules/attendance/attendance-day";
import { attendanceDays } from "@hr/rules/attendance/attendance-days";
import { allowedBatchKinds, type BatchKind, type SeenDay } from "@hr/rules/attendance/grid/batches";
import { gridDayOf, type GridDay } from "@hr/rules/attendance/grid/grid-day";
import { periodOfDays } from "@hr/rules/calendar/dates";
import { namingDay } from "@hr/rules/refusals/naming-day";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { WorkCalendar } from "@hr/rules/schedules/work-calendar";
import type { MemberContext } from "../../../context/context.ts";
import { lockMembers } from "../../../context/lock-member.ts";
import { notAllowed } from "../../../context/permissions.ts";
import { selectPlacements } from "../../../context/scopes.ts";
import { anyOf } from "../../../database/sql.ts";
import { personFacts } from "../attendance-facts.ts";
import { loadGridFacts } from "../grid/grid-facts.ts";
import { memberIdsOf } from "../punches.ts";

export interface LockedDay extends SeenDay, Pick<GridDay, "name" | "problems"> {
  counted: AttendanceDay;
  calendar: WorkCalendar;
}

/** Checks that the member may make this batch, locks its people, and refuses a day that is no longer as it was seen. */
export async function lockDays<Day extends SeenDay>(
  context: MemberContext,
  kind: BatchKind,
  days: Day[],
): Promise<(Day & LockedDay)[]> {
  const memberIds = memberIdsOf(days);
  const found = await selectPlacements(context)
    .where("employed", "=", true)
    .where("id", "=", anyOf(memberIds))
    .orderBy("name")
    .execute();
  const allowed = found.filter((person) => allowedBatchKinds(context.member, person).includes(kind));
  if (allowed.length < memberIds.length) throw notAllowed();
  await lockMembers(context.db, memberIds);

  const { attendance, people } = await loadGridFacts(context, allowed, periodOfDays(days));
  const byPerson = Map.groupBy(days, ({ memberId }) => memberId);
  return people.flatMap((person) => {
    const facts = { ...person, ...personFacts(attendance, person.id) };
    return attendanceDays(attendance, facts).flatMap((counted) => {
      const seen = byPerson.get(person.id)?.find(({ date }) => date === counted.date);
      if (!seen) return [];

      const now = gridDayOf(counted, facts, attendance);
      namingDay(seen, () => checkDay(seen, now, kind));
      return [{ ...seen, name: now.name, problems: now.problems, counted, calendar: facts.calendar }];
    });
  });
}

function checkDay(seen: SeenDay, now: GridDay, kind: BatchKind): void {
  if (now.revision !== seen.revision) throw new Refusal("DAY_CHANGED");
  // Punches can be typed for any day, so they need no suggestion.
  if (kind !== "punches" && !now.actions.includes(kind)) throw new Refusal("DAY_DOES_NOT_SUIT");
}
