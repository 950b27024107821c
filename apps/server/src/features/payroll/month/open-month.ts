import { periodOfMonth, type CalendarMonth } from "@hr/rules/calendar/dates";
import { payCodesOf } from "@hr/rules/payroll/pay-codes";
import type { MonthHeader, Payee } from "@hr/rules/payroll/payroll-month";
import { sql, type RawBuilder } from "kysely";
import type { OrganisationContext } from "../../../context/context.ts";
import { everyName } from "../../../context/reader-language.ts";
import type { Db } from "../../../database/database.ts";
import { loadAttendanceFacts } from "../../attendance/attendance-days.ts";
import { employedIn } from "../../people/employments.ts";
import { loadPayItems } from "../../schedules/contracts/pay-items.ts";
import { loadCompanyCode } from "../settings.ts";
import type { MonthFacts } from "./count-month.ts";
import { loadMonthPayees } from "./month-payees.ts";

/** Those employed in the month, and anyone else with punches or leave in it, so that no time goes unpaid. */
export function selectPayees(db: Db, month: CalendarMonth) {
  const { start, end } = periodOfMonth(month);
  // A subquery with a limit is looked up for the few who need it. With `exists`, the planner may read every punch.
  const punched = sql<boolean>`(
    select true from punches
    where member_id = members.id and work_date between ${start} and ${end} and state = 'recorded' limit 1
  )`;
  const wasOnLeave = sql<boolean>`(
    select true from leave_requests as request join leave_days as day on day.request_id = request.id
    where member_id = members.id and status = 'approved' and day.date between ${start} and ${end} limit 1
  )`;

  return db
    .selectFrom("members")
    .select(["id", "legalName as name", "payrollNumber"])
    .where((eb) => eb.or([employedIn({ start, end }), punched, wasOnLeave]))
    .orderBy("name")
    .orderBy("id");
}

/** A condition on `members`: terms at that site were in force on some day of the month. */
export function workedAt(siteId: string, month: CalendarMonth): RawBuilder<boolean> {
  const { start, end } = periodOfMonth(month);
  return sql`exists (
    select from terms_in_force
    where member_id = members.id and site_id = ${siteId} and days && daterange(${start}, ${end}, '[]')
  )`;
}

export async function loadOpenHeader(
  { db, organisation }: OrganisationContext,
  month: CalendarMonth,
): Promise<MonthHeader> {
  const sites = await db.selectFrom("sites").select(["id", "name"]).orderBy("name").execute();
  const categories = await db
    .selectFrom("absenceCategories")
    .select(["id", everyName("absenceCategories").as("name"), "payCode"])
    .orderBy("position")
    .execute();

  return {
    month,
    version: null,
    closedOn: null,
    organisationName: organisation.name,
    companyCode: await loadCompanyCode(db),
    sites,
    codes: payCodesOf(await loadPayItems(db), categories),
  };
}

export async function loadFactsOf(
  context: OrganisationContext,
  month: CalendarMonth,
  payees: Payee[],
): Promise<MonthFacts> {
  const memberIds = payees.map(({ id }) => id);
  const attendance = await loadAttendanceFacts(context, memberIds, periodOfMonth(month));
  return {
    header: await loadOpenHeader(context, month),
    payees: await loadMonthPayees(context, payees, attendance),
    attendance,
  };
}

/** Everyone's month as the records stand now, whether or not it has been closed. */
export async function loadMonthFacts(context: OrganisationContext, month: CalendarMonth): Promise<MonthFacts> {
  return loadFactsOf(context, month, await selectPayees(context.db, month).execute());
}
