import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { MinorUnits } from "@hr/rules/money/currency";
import type { PaymentRoute, RunStatus } from "@hr/rules/reimbursements/run";
import type { SortKeys } from "@hr/rules/tables/sort-keys";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed, requirePermission } from "../../context/permissions.ts";
import {
  loadTable,
  sortedBy,
  type Orders,
  type Sums,
  type TablePage,
  type TableRequest,
} from "../../graphql/tables.ts";

export interface Run {
  id: string;
  number: number;
  route: PaymentRoute;
  status: RunStatus;
  date: CalendarDate;
  startedAt: Date;
  startedOn: CalendarDate;
  reopenedBy: string | null;
  total: MinorUnits;
  people: number;
  companyPaidExpenses: number;
}

const COMPANY_PAID_EXPENSES = sql<number>`(select count(distinct source_id) from company_paid_lines where run_id = run.id)`;

function selectRuns({ db, member, organisation }: MemberContext) {
  requirePermission(member, "payments.manage");
  return db
    .selectFrom("paymentRuns as run")
    .select(["id", "number", "route", "status", "date", "startedAt", "reopenedBy"])
    .select(sql<CalendarDate>`(started_at at time zone ${organisation.timeZone})::date`.as("startedOn"))
    .select(sql<number>`(select coalesce(sum(amount), 0)::bigint from payments where run_id = run.id)`.as("total"))
    .select(sql<number>`(select count(*) from payments where run_id = run.id)`.as("people"))
    .select(COMPANY_PAID_EXPENSES.as("companyPaidExpenses"));
}

export function loadRun(context: MemberContext, id: string): Promise<Run> {
  return selectRuns(context).where("id", "=", id).executeTakeFirstOrThrow(notAllowed);
}

const ORDERS: Orders<SortKeys["paymentRuns"]> = {
  number: sql.ref("number"),
  date: sql.ref("date"),
  route: sql.ref("route"),
  status: sql.ref("status"),
  people: sql.ref("people"),
  total: sql.ref("total"),
};

export function listRuns(context: MemberContext, request: TableRequest): Promise<TablePage<Run, Sums>> {
  const runs = selectRuns(context).$call(sortedBy(request, ORDERS)).orderBy("number", "desc");
  return loadTable(context.db, runs, request);
}
