import type { Period } from "@hr/rules/calendar/dates";
import type { WorkCalendar } from "@hr/rules/schedules/work-calendar";
import { notAllowed } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { anyOf } from "../../database/sql.ts";
import { loadSiteHolidays } from "../holidays/site-holidays.ts";
import { EMPLOYMENTS } from "../people/employments.ts";
import { loadTerms } from "../people/terms.ts";

/** Each person's calendar, with the holidays of the period. */
export async function loadWorkCalendars(
  db: Db,
  memberIds: string[],
  period: Period,
): Promise<Map<string, WorkCalendar>> {
  const members = await db
    .selectFrom("members")
    .select(["id", EMPLOYMENTS.as("employments")])
    .where("id", "=", anyOf(memberIds))
    .execute();
  const terms = await loadTerms(db, memberIds);
  const siteIds = new Set([...terms.values()].flat().map(({ siteId }) => siteId));
  const holidays = await loadHolidayNames(db, [...siteIds], period);
  return new Map(members.map(({ id, employments }) => [id, { employments, terms: terms.get(id) ?? [], holidays }]));
}

export async function loadWorkCalendar(db: Db, memberId: string, period: Period): Promise<WorkCalendar> {
  const calendar = (await loadWorkCalendars(db, [memberId], period)).get(memberId);
  if (!calendar) throw notAllowed();
  return calendar;
}

async function loadHolidayNames(db: Db, siteIds: string[], period: Period): Promise<WorkCalendar["holidays"]> {
  const bySite = await loadSiteHolidays(db, siteIds, period);
  return new Map(
    [...bySite].map(([siteId, holidays]) => [
      siteId,
      new Map(holidays.filter(({ removed }) => !removed).map(({ date, name }) => [date, name])),
    ]),
  );
}
