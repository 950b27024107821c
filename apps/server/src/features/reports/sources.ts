import { monthOf, periodOfMonth } from "@hr/rules/calendar/dates";
import { BOOKED_STATUSES } from "@hr/rules/leave/lifecycle";
import type { ReportQuery } from "@hr/rules/reports/query";
import { sql, type Expression, type RawBuilder } from "kysely";
import type { Task } from "../../context/context.ts";
import { shownName } from "../../context/reader-language.ts";
import type { Db } from "../../database/database.ts";
import { anyOf } from "../../database/sql.ts";
import { earningsByDay } from "../recharge/priced-hours.ts";
import { rechargeableExpenses } from "../recharge/rechargeable-expenses.ts";
import { attendanceSource } from "./attendance-source.ts";
import { utilisationSource } from "./utilisation-source.ts";
import { leaveDaysLessWork } from "./worked-sick-days.ts";

// Few weeks are not approved, so it is quicker to look among those.
const IN_APPROVED_WEEK = sql`not exists (select from timesheet_weeks where id = week_id and status <> 'approved')`;

/**
 * The records of a report type. Each has `id`, `subject_id` (what it opens), `member_id`, `date` and `description`,
 * the ids of the things that it names, and a column for each of the type's measures.
 *
 * Names come through left joins, which PostgreSQL drops when it is only asked for totals.
 */
export async function sourceOf(task: Task, query: ReportQuery): Promise<RawBuilder<unknown>> {
  // It only builds subqueries here. They run in the report's transaction.
  const db = task.runtime.database.tenant;
  switch (query.type) {
    case "hours":
      return hoursSource(query);
    case "utilisation":
      return utilisationSource(task, query);
    case "revenue":
      return revenueSource(query);
    case "expenses":
      return expenseSource(claimedExpenses(db, query));
    case "recharge":
      return expenseSource(rechargeableExpenses(db).selectAll("expenses"));
    case "attendance":
      return attendanceSource(task, query);
    case "leave":
      return leaveSource(task, query);
  }
}

function hoursSource({ approvedOnly, billableOnly }: ReportQuery): RawBuilder<unknown> {
  return sql`
    select entry.id, week_id as subject_id, member_id, date,
      concat_ws(' · ', projects.name, nullif(note, '')) as description,
      project_id, projects.customer_id, trip_id,
      minutes as logged, case when billable then minutes else 0 end as billable
    from time_entries as entry
    left join projects on projects.id = project_id
    where ${approvedOnly ? IN_APPROVED_WEEK : sql`true`}
      and ${billableOnly ? sql`billable` : sql`true`}`;
}

/** Its readers need not see timesheets, so a record has no note, and opens its project. */
function revenueSource({ start, end, approvedOnly }: ReportQuery): RawBuilder<unknown> {
  const inWholeMonths = sql<boolean>`date between ${periodOfMonth(monthOf(start)).start} and ${periodOfMonth(monthOf(end)).end}`;
  return sql`
    select concat_ws('/', project_id, member_id, date, day.customer_id) as id, project_id as subject_id,
      projects.name as description, day.*
    from (
      select member_id, date, project_id, customer_id, coalesce(sum(amount), 0)::bigint as revenue,
        sum(minutes) as billable, coalesce(sum(minutes) filter (where amount is null), 0) as unpriced
      from ${earningsByDay(inWholeMonths)} as earning
      where ${approvedOnly ? sql`stage <> 'unapproved'` : sql`true`}
      group by member_id, date, project_id, customer_id
      having sum(minutes) <> 0 or sum(amount) <> 0
    ) as day
    left join projects on projects.id = project_id`;
}

function claimedExpenses(db: Db, { approvedOnly }: ReportQuery): Expression<unknown> {
  return db
    .selectFrom("expenseParts")
    .selectAll()
    .where("voided", "=", false)
    .where("status", "in", approvedOnly ? ["approved", "reimbursed"] : ["submitted", "approved", "reimbursed"]);
}

function expenseSource(expenses: Expression<unknown>): RawBuilder<unknown> {
  return sql`
    select concat_ws('/', expense.id, nullif(expense.position, 0)) as id, expense.id as subject_id, member_id, date,
      concat_ws(' · ', ${shownName("category")}, nullif(merchant, ''), journey->>'to') as description,
      project_id, customer_id, category_id, trip_id,
      amount_base as amount, case when paid_by = 'prepaid' then amount_base else 0 end as prepaid
    from ${expenses} as expense
    left join expense_categories as category on category.id = category_id`;
}

/** Categories count in days or in hours, so only the working time that they cover adds up across all of them. */
async function leaveSource(task: Task, { start, end, approvedOnly }: ReportQuery): Promise<RawBuilder<unknown>> {
  return sql`
    select concat(request.id, '/', date) as id, request.id as subject_id, member_id, date,
      ${shownName("category")} as description, category_id,
      minutes as away, case when unit = 'days' then amount::numeric else 0 end as days
    from ${await leaveDaysLessWork(task, { start, end })} as day
    join leave_requests as request on request.id = request_id
    left join absence_categories as category on category.id = category_id
    where status = ${anyOf(approvedOnly ? ["approved"] : BOOKED_STATUSES)}`;
}
