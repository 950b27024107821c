import type { CalendarDate, Period } from "@hr/rules/calendar/dates";
import type { Certificate, MonthPayee, Payee } from "@hr/rules/payroll/payroll-month";
import { leavingDatesIn, staffChangesOf } from "@hr/rules/payroll/staff-changes";
import type { WorkCalendar } from "@hr/rules/schedules/work-calendar";
import { sql, type RawBuilder } from "kysely";
import type { OrganisationContext } from "../../../context/context.ts";
import type { Db } from "../../../database/database.ts";
import { anyOf } from "../../../database/sql.ts";
import { TRACKED_FROM } from "../../attendance/tracked-from.ts";
import { loadAccounts, type MemberAccount } from "../../leave/balances/accounts.ts";
import { loadBalanceCategories } from "../../leave/categories/category-queries.ts";

/** For a row of `members`: the first day that is tracked, if they were employed in the period before it. */
export function trackedFromIn({ start }: Period): RawBuilder<CalendarDate | null> {
  return sql`(
    select first_day from ${TRACKED_FROM} as first_day
    where first_day > ${start} and first_day > (select min(hire_date) from employments where member_id = members.id)
  )`;
}

function certificatesIn({ start, end }: Period): RawBuilder<Certificate[]> {
  return sql`to_json(array(
    select json_build_object('key', category_id, 'number', certificate, 'start', start_date, 'end', end_date)
    from leave_requests
    where member_id = members.id and status = 'approved' and certificate <> ''
      and end_date >= ${start} and start_date <= ${end}
    order by start_date
  ))`;
}

/** In order of name. */
export function loadParticulars(db: Db, payees: Payee[], period: Period): Promise<Omit<MonthPayee, "staffChanges">[]> {
  return db
    .selectFrom("members")
    .select(["id", "legalName as name", "payrollNumber", "codiceFiscale"])
    .select([trackedFromIn(period).as("trackedFrom"), certificatesIn(period).as("certificates")])
    .where("id", "=", anyOf(payees.map(({ id }) => id)))
    .orderBy("name")
    .orderBy("id")
    .execute();
}

/** In the order of `payees`, which a table has chosen. */
export async function loadMonthPayees(
  context: OrganisationContext,
  payees: Payee[],
  calendars: Map<string, WorkCalendar>,
  period: Period,
): Promise<MonthPayee[]> {
  const accounts = Map.groupBy(await loadLeaversAccounts(context, calendars, period), ({ memberId }) => memberId);
  const changes = new Map(
    calendars.entries().map(([id, calendar]) => [id, staffChangesOf(calendar, accounts.get(id) ?? [], period)]),
  );
  const particulars = Map.groupBy(await loadParticulars(context.db, payees, period), ({ id }) => id);
  return payees
    .flatMap(({ id }) => particulars.get(id) ?? [])
    .map((payee) => ({ ...payee, staffChanges: changes.get(payee.id) ?? [] }));
}

async function loadLeaversAccounts(
  context: OrganisationContext,
  calendars: Map<string, WorkCalendar>,
  period: Period,
): Promise<MemberAccount[]> {
  const leaverIds = [...calendars].flatMap(([id, calendar]) => (leavingDatesIn(period, calendar).length > 0 ? id : []));
  return leaverIds.length === 0 ? [] : loadAccounts(context, leaverIds, await loadBalanceCategories(context.db));
}
