import { termsOn } from "@hr/rules/people/terms";
import { Refusal } from "@hr/rules/refusals/refusal";
import { calendarDay } from "@hr/rules/schedules/work-calendar";
import type { MemberContext } from "../../context/context.ts";
import { lockMember } from "../../context/lock-member.ts";
import { requirePermissionFor } from "../../context/permissions.ts";
import { loadWorkCalendar } from "../schedules/work-calendars.ts";
import type { MemberDay } from "./punches.ts";
import { loadVisiblePerson } from "./visible-people.ts";

/** Checks that the member may change this day, locks its owner, and gives the zone of their site on it. */
export async function lockDayToChange(
  context: MemberContext,
  { memberId, date }: MemberDay,
): Promise<{ name: string; timeZone: string }> {
  const { db } = context;
  await requirePermissionFor(context, "attendance.correct", memberId);
  const { name } = await loadVisiblePerson(context, memberId);
  await lockMember(db, memberId);

  const calendar = await loadWorkCalendar(db, memberId, { start: date, end: date });
  if (!calendarDay(calendar, date).employed) throw new Refusal("DAY_OUTSIDE_EMPLOYMENT");
  return { name, timeZone: termsOn(calendar.terms, date).timeZone };
}
