import { inForceOn } from "@hr/rules/calendar/dated";
import type { WorkCalendar } from "@hr/rules/schedules/work-calendar";
import type { MemberContext } from "../../context/context.ts";
import { lockMember } from "../../context/lock-member.ts";
import { requirePermissionFor } from "../../context/permissions.ts";
import { loadWorkCalendar } from "../schedules/work-calendars.ts";
import type { MemberDay } from "./punches.ts";
import { loadVisiblePerson } from "./visible-people.ts";

/** Checks that the member may change this day, locks its owner, and gives their calendar and zone for it. */
export async function lockDayToChange(
  context: MemberContext,
  { memberId, date }: MemberDay,
): Promise<{ name: string; timeZone: string; calendar: WorkCalendar }> {
  const { db } = context;
  await requirePermissionFor(context, "attendance.correct", memberId);
  const { name } = await loadVisiblePerson(context, memberId);
  await lockMember(db, memberId);

  const calendar = await loadWorkCalendar(db, memberId, { start: date, end: date });
  return { name, calendar, timeZone: inForceOn(calendar.terms, date).timeZone };
}
