import { datesOf, periodOfMonth, type CalendarDate, type CalendarMonth, type Period } from "@hr/rules/calendar/dates";
import { sql, type RawBuilder } from "kysely";
import type { Member, MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { loadPage, type Page, type PageRequest } from "../../../graphql/paging.ts";
import { isAbsenceOf, selectAbsentPeople, selectVisibleAbsences, type AbsentPerson } from "./absences.ts";

export interface AwayCount {
  date: CalendarDate;
  count: number;
}

export interface CalendarFilter {
  month: CalendarMonth;
  /** The whole organisation, and not only the member's team. */
  everyone: boolean;
}

/** A member's team: themselves, their manager, and all who report to either. */
export function inTeamOf({ id, managerId }: Member): RawBuilder<boolean> {
  const heads = managerId ? [id, managerId] : [id];
  return sql`(members.id = any(${heads}) or members.manager_id = any(${heads}))`;
}

/** Who is away in a month, or on one date. */
export function listAbsentPeople(
  context: MemberContext,
  { month, date, everyone, page }: CalendarFilter & { date?: CalendarDate | null; page: PageRequest },
): Promise<Page<AbsentPerson>> {
  const { member } = context;
  requirePermission(member, "calendar.view");
  const period = date ? { start: date, end: date } : periodOfMonth(month);
  const query = selectAbsentPeople(context, period).$if(!everyone, (team) => team.where(isAbsenceOf(inTeamOf(member))));
  return loadPage(query, page);
}

/** How many are away on each date of a month on which anyone is. */
export function countAbsentPeople(context: MemberContext, { month, everyone }: CalendarFilter): Promise<AwayCount[]> {
  const { member } = context;
  requirePermission(member, "calendar.view");
  return countAwayByDate(context, periodOfMonth(month), everyone ? null : inTeamOf(member));
}

/** Among those who meet a condition on `members`, or among everyone. */
export function countAwayByDate(
  context: MemberContext,
  period: Period,
  people: RawBuilder<boolean> | null,
): Promise<AwayCount[]> {
  const { db } = context;
  const days = db.selectNoFrom(sql<CalendarDate>`unnest(${datesOf(period)}::date[])`.as("date")).as("day");
  return selectVisibleAbsences(context, period)
    .where(people ? isAbsenceOf(people) : sql.lit(true))
    .innerJoin(days, (join) => join.onRef("day.date", ">=", "startDate").onRef("day.date", "<=", "endDate"))
    .select((eb) => ["day.date", eb.fn.count<number>("members.id").distinct().as("count")])
    .groupBy("day.date")
    .orderBy("day.date")
    .execute();
}
