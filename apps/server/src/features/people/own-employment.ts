import { usualWeekMinutes } from "@hr/rules/schedules/work-calendar";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import { loadToday } from "../../context/time-zone.ts";
import { selectPeople, type Person } from "./queries.ts";

/** What HR holds about the member's own work. */
export async function loadOwnEmployment(context: MemberContext): Promise<Person & { weeklyMinutes: number }> {
  const { db, member, runtime } = context;
  const today = await loadToday(context, member.id);
  const calendars = await runtime.effects.loadWorkCalendars(db, [member.id], { start: today, end: today });
  const calendar = calendars.get(member.id);
  if (!member.employed || !calendar) throw notAllowed();

  const person = await selectPeople(context).where("members.id", "=", member.id).executeTakeFirstOrThrow();
  return { ...person, weeklyMinutes: usualWeekMinutes(calendar, today) };
}
