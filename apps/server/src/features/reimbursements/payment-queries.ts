import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { PaymentRoute, RunStatus } from "@hr/rules/reimbursements/run";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed, requirePermission, requirePermissionFor } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { loadPage, type Page, type PageRequest } from "../../graphql/paging.ts";
import type { PeopleTableRequest } from "../people/people-filter.ts";
import type { Payee } from "./due-payments.ts";
import type { PaymentLine } from "./expense-lines.ts";
import { payeeTableOf, type PayeeTable } from "./payee-table.ts";
import { loadRun } from "./run-queries.ts";

/** One person's part of a run. */
interface Payment extends Payee {
  id: string;
  route: PaymentRoute;
  status: RunStatus;
  date: CalendarDate;
}

function selectPayments(db: Db) {
  return db
    .selectFrom("payments")
    .innerJoin("paymentRuns as run", "run.id", "payments.runId")
    .selectAll("payments")
    .select(["run.route", "run.status", "run.date"]);
}

export function selectPaymentsOfRun(db: Db, runId: string) {
  return selectPayments(db).where("runId", "=", runId).orderBy("name").orderBy("memberId");
}

export async function listPaymentsOfRun(
  context: MemberContext,
  runId: string,
  request: PeopleTableRequest,
): Promise<PayeeTable<Payment>> {
  const run = await loadRun(context, runId);
  return payeeTableOf(context, await selectPaymentsOfRun(context.db, run.id).execute(), request);
}

/** What the member has been paid, the latest first. With a report, only the payments that settled its lines. */
export function listOwnPayments(
  { db, member }: MemberContext,
  { reportId, page }: { reportId?: string | null; page: PageRequest },
): Promise<Page<Payment>> {
  requirePermission(member, "payments.view");
  const paid = selectPayments(db)
    .where("memberId", "=", member.id)
    .where("run.status", "=", "paid")
    .orderBy("run.number", "desc");
  if (!reportId) return loadPage(paid, page);

  const runsOfReport = db
    .selectFrom("expenses")
    .innerJoin("paymentLines", "paymentLines.sourceId", "expenses.id")
    .select("paymentLines.runId")
    .where("reportId", "=", reportId)
    .where("expenses.memberId", "=", member.id);
  return loadPage(paid.where("run.id", "in", runsOfReport), page);
}

export async function loadPayment(context: MemberContext, id: string): Promise<Payment> {
  const payment = await selectPayments(context.db).where("payments.id", "=", id).executeTakeFirstOrThrow(notAllowed);
  await requirePermissionFor(context, "payments.view", payment.memberId);
  return payment;
}

export async function listPaymentLines(
  context: MemberContext,
  paymentId: string,
  page: PageRequest,
): Promise<Page<Omit<PaymentLine, "shares"> & { id: number }>> {
  const { id, memberId } = await loadPayment(context, paymentId);
  const lines = context.db
    .selectFrom("paymentLines")
    .selectAll()
    .where("runId", "=", context.db.selectFrom("payments").select("runId").where("id", "=", id))
    .where("memberId", "=", memberId)
    .orderBy("id");
  return loadPage(lines, page);
}
