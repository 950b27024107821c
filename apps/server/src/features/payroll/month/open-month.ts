import { periodOfMonth, type CalendarMonth } from "@hr/rules/calendar/dates";
import { payCodesOf } from "@hr/rules/payroll/pay-codes";
import type { MonthHeader, Payee } from "@hr/rules/payroll/payroll-month";
import { sql, type RawBuilder } from "kysely";
import type { OrganisationContext, Task } from "../../../context/context.ts";
import { everyName } from "../../../context/reader-language.ts";
import type { Db } from "../../../database/database.ts";
import { loadFlags } from "../../accounts/flags.ts";
import { loadAttendanceFacts } from "../../attendance/attendance-days.ts";
import { countedMonths } from "../../attendance/counted-months/read-months.ts";
import { employedIn } from "../../people/employments.ts";
import { loadPayItems } from "../../schedules/contracts/pay-items.ts";
import { loadCalendarsWithoutHolidays } from "../../schedules/work-calendars.ts";
import { loadCompanyCode } from "../settings.ts";
import type { MonthFacts, StoredMonth } from "./count-month.ts";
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
  const { areas } = await loadFlags(db);

  return {
    month,
    version: null,
    closedOn: null,
    organisationName: organisation.name,
    companyCode: await loadCompanyCode(db),
    sites,
    codes: payCodesOf(await loadPayItems(db), categories, { clocks: areas.includes("clocking") }),
  };
}

export async function loadFactsOf(
  context: OrganisationContext,
  month: CalendarMonth,
  payees: Payee[],
): Promise<MonthFacts> {
  const memberIds = payees.map(({ id }) => id);
  const attendance = await loadAttendanceFacts(context, memberIds, periodOfMonth(month));
  const calendars = new Map(attendance.people.entries().map(([id, { calendar }]) => [id, calendar]));
  return {
    header: await loadOpenHeader(context, month),
    payees: await loadMonthPayees(context, payees, calendars, attendance.period),
    attendance,
  };
}

/** Everyone's month as the records stand now, whether or not it has been closed. */
export async function loadMonthFacts(context: OrganisationContext, month: CalendarMonth): Promise<MonthFacts> {
  return loadFactsOf(context, month, await selectPayees(context.db, month).execute());
}

/** These people's lines as the records stand now, from the cache. */
export async function loadOpenMonth(task: Task, month: CalendarMonth, payees: Payee[]): Promise<StoredMonth> {
  const period = periodOfMonth(month);
  const memberIds = payees.map(({ id }) => id);
  const months = await countedMonths(task, memberIds, period);

  return task.inTransaction(async (context) => {
    const { db } = context;
    const calendars = await loadCalendarsWithoutHolidays(db, memberIds, period);
    const counted = await db
      .selectFrom(months.as("counted"))
      .select(["memberId", "outline", sql<string>`lines::text`.as("linesJson")])
      .execute();
    const people = withCounted(await loadMonthPayees(context, payees, calendars, period), counted);
    return {
      header: await loadOpenHeader(context, month),
      people: people.map(([payee, { outline, linesJson }]) => ({ ...payee, siteIds: outline.siteIds, linesJson })),
    };
  });
}

/** Pairs each person with their row of the cache. */
export function withCounted<Person extends Payee, Row extends { memberId: string }>(
  people: Person[],
  rows: Row[],
): [Person, Row][] {
  const byId = new Map(rows.map((row) => [row.memberId, row]));
  return people.map((person) => {
    const row = byId.get(person.id);
    if (!row) throw new Error("The month was counted for other people.");
    return [person, row];
  });
}
