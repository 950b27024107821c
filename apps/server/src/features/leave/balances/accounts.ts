import type { CalendarDate } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import type { LeaveAccount } from "@hr/rules/leave/account";
import type { AbsenceCategory } from "@hr/rules/leave/category";
import { BOOKED_STATUSES } from "@hr/rules/leave/lifecycle";
import type { OpeningBalance } from "@hr/rules/leave/opening-balance";
import { usualWeeksOf } from "@hr/rules/leave/usual-week";
import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import type { OrganisationContext } from "../../../context/context.ts";
import { lockMember } from "../../../context/lock-member.ts";
import { notAllowed } from "../../../context/permissions.ts";
import { anyOf } from "../../../database/sql.ts";
import { EMPLOYMENTS } from "../../people/employments.ts";
import { loadCalendarsWithoutHolidays } from "../../schedules/work-calendars.ts";
import { loadCategory } from "../categories/category-queries.ts";
import { withBankedTime } from "./hours-bank.ts";

export interface MemberAccount extends LeaveAccount {
  memberId: string;
  memberName: string;
  managerId: string | null;
}

/** The calendar days of a person's approved unpaid leave, less those that other leave has taken over. */
const UNPAID_DATES = sql<CalendarDate[]>`to_json(array(
  select day::date
  from leave_requests as unpaid,
    generate_series((start_date + half_start::int)::timestamp, end_date - half_end::int, '1 day') as day
  where member_id = members.id and status = 'approved' and start_time is null
    and category_id = any(array(select id from absence_categories where kind = 'unpaid'))
    and not exists (
      select from leave_requests as other join leave_days on request_id = other.id
      where other.member_id = members.id and other.id <> unpaid.id and other.status = 'approved' and date = day::date
    )
))`;

const OPENING = sql<OpeningBalance | null>`(
  select json_build_object('date', date, 'amount', amount, 'taken', taken, 'earnsFrom', earns_from)
  from opening_balances where member_id = members.id and category_id = category.id
)`;

/** Each person's account in each category, in two queries. Only those who are employed have any. */
export async function loadAccounts(
  context: OrganisationContext,
  memberIds: string[],
  categories: AbsenceCategory[],
): Promise<MemberAccount[]> {
  const { db } = context;
  const rows = await db
    .selectFrom(["members", "absenceCategories as category"])
    .select(["members.id as memberId", "members.name as memberName", "managerId", "category.id as categoryId"])
    .select(["addedOn", "isHoursBank", EMPLOYMENTS.as("employments")])
    .select([UNPAID_DATES.as("unpaidDates"), OPENING.as("opening")])
    .select((eb) => [
      jsonArrayFrom(
        eb
          .selectFrom("personalAllowances")
          .select(["year", "allowance"])
          .whereRef("memberId", "=", "members.id")
          .whereRef("categoryId", "=", "category.id")
          .orderBy("year"),
      ).as("allowances"),
      jsonArrayFrom(
        eb
          .selectFrom("leaveAdjustments")
          .select([sql.lit("adjustment" as const).as("kind"), "date", "amount", "reason"])
          .whereRef("memberId", "=", "members.id")
          .whereRef("categoryId", "=", "category.id")
          .orderBy("leaveAdjustments.id"),
      ).as("adjustments"),
      jsonArrayFrom(
        eb
          .selectFrom("leaveRequests")
          .innerJoin("leaveDays", "leaveDays.requestId", "leaveRequests.id")
          .select([
            "requestId as request",
            "date",
            "amount",
            sql<boolean>`leave_requests.status = 'submitted'`.as("pending"),
          ])
          .whereRef("memberId", "=", "members.id")
          .whereRef("categoryId", "=", "category.id")
          .where("leaveRequests.status", "in", BOOKED_STATUSES),
      ).as("booked"),
    ])
    .where("members.id", "=", anyOf(memberIds))
    .where("employed", "=", true)
    .where("category.id", "=", anyOf(categories.map(({ id }) => id)))
    .execute();
  const weeks = await loadUsualWeeks(context, memberIds);

  const accounts = categories.flatMap((category) =>
    rows
      .filter(({ categoryId }) => categoryId === category.id)
      .map((row) => ({ ...row, category, weeks: weeks.get(row.memberId) ?? [] })),
  );
  return withBankedTime(context, accounts);
}

async function loadUsualWeeks(
  { db, now, organisation }: OrganisationContext,
  memberIds: string[],
): Promise<Map<string, LeaveAccount["weeks"]>> {
  const today = dateInZone(now, organisation.timeZone);
  const calendars = await loadCalendarsWithoutHolidays(db, memberIds, { start: today, end: today });
  return new Map(calendars.entries().map(([id, calendar]) => [id, usualWeeksOf(calendar)]));
}

export async function loadAccount(
  context: OrganisationContext,
  memberId: string,
  category: AbsenceCategory,
): Promise<MemberAccount> {
  const [account] = await loadAccounts(context, [memberId], [category]);
  if (!account) throw notAllowed();
  return account;
}

/** Locks the person, and reads their account as it stands once the lock is held. */
export async function lockAccount(
  context: OrganisationContext,
  { memberId, categoryId }: { memberId: string; categoryId: string },
): Promise<MemberAccount> {
  await lockMember(context.db, memberId);
  return loadAccount(context, memberId, await loadCategory(context.db, categoryId));
}
