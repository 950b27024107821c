import { dateInZone } from "@hr/rules/calendar/zones";
import { advanceToDeduct } from "@hr/rules/reimbursements/advance";
import { bookAmendment, bookExpense, type Booking } from "@hr/rules/reimbursements/payment";
import type { Treatment } from "@hr/rules/reimbursements/payroll-parts";
import type { PaymentRoute } from "@hr/rules/reimbursements/run";
import type { Share } from "@hr/rules/reimbursements/shares";
import { sql, type Expression, type SelectQueryBuilder } from "kysely";
import type { OrganisationContext } from "../../context/context.ts";
import type { Db } from "../../database/database.ts";
import { anyOf } from "../../database/sql.ts";
import type { DB } from "../../database/tables.generated.ts";
import { HELD_REPORT_IDS } from "../cards/held-reports.ts";
import { lineOf, selectExpensesToBook, type PaymentLine } from "./expense-lines.ts";
import { loadTreatments } from "./payroll-route/treatments.ts";
import { loadPrivateChargeLines } from "./private-charges.ts";

export type UnsettledAmount = Pick<PaymentLine, "memberId" | "kind" | "amount">;

/** A query for members' ids. */
export type People = SelectQueryBuilder<DB, "members", { id: string }>;

type PaidLine = Booking & Treatment & { route: PaymentRoute };

const NOT_AN_EXPENSE = { revision: null, categoryId: null, shares: [] };

const IS_HELD = sql<boolean>`expenses.report_id in ${HELD_REPORT_IDS}`;
/** Its report is still only approved while that run is unpaid. */
const IS_IN_A_RUN = sql<boolean>`exists (select from payment_lines where source_id = expenses.id)`;
const IS_TO_PAY = sql<boolean>`
  report.status = 'approved' and paid_by = 'employee' and not voided and not ${IS_HELD} and not ${IS_IN_A_RUN}
`;
const IS_AMENDED_SINCE_PAID = sql<boolean>`
  amended_by is not null and (report.status = 'reimbursed' or ${IS_IN_A_RUN}) and not exists (
    select from payment_lines as line where (source_id, line.revision) = (expenses.id, expenses.revision)
  )
`;

/** The array makes PostgreSQL find the people once, and not once for each expense. */
function isReportOf(people: People): Expression<boolean> {
  return sql<boolean>`report.member_id = any(array${people})`;
}

async function loadLastPaid(db: Db, expenseIds: string[]): Promise<Map<string, PaidLine>> {
  const lines = await db
    .selectFrom("paymentLines as line")
    .innerJoin("paymentRuns as run", "run.id", "line.runId")
    .distinctOn("sourceId")
    .select(["sourceId", "kind", "amount", sql<Share[]>`shares`.as("shares"), "claimKind", "taxFreeLimit", "route"])
    .where("sourceId", "=", anyOf(expenseIds))
    .where("kind", "!=", "reversal")
    .orderBy("sourceId")
    .orderBy("line.id", "desc")
    .execute();
  return new Map(lines.map(({ sourceId, ...booking }) => [sourceId, booking]));
}

function loadExpensesToBook(db: Db, people: People, wanted: Expression<boolean>) {
  return selectExpensesToBook(db).where(isReportOf(people)).where(wanted).execute();
}

async function loadExpenseLines({ db, organisation }: OrganisationContext, people: People): Promise<PaymentLine[]> {
  const expenses = await loadExpensesToBook(db, people, IS_TO_PAY);
  return expenses.map((expense) => lineOf(expense, bookExpense(expense, organisation)));
}

/** A bank run tells payroll nothing, so it leaves no tax to correct. */
function hasNewTreatment(paid: PaidLine | undefined, current: Treatment | undefined): boolean {
  if (paid?.route !== "payroll" || paid.amount === 0 || !current) return false;
  return paid.claimKind !== current.claimKind || paid.taxFreeLimit !== current.taxFreeLimit;
}

async function loadCorrectionLines(context: OrganisationContext, people: People): Promise<PaymentLine[]> {
  const { db, organisation } = context;
  const expenses = await loadExpensesToBook(db, people, IS_AMENDED_SINCE_PAID);
  const ids = expenses.map(({ id }) => id);
  const lastPaid = await loadLastPaid(db, ids);
  const treatments = await loadTreatments(context, ids);
  return expenses.flatMap((expense) => {
    const paid = lastPaid.get(expense.id);
    const isTaxedDifferently = hasNewTreatment(paid, treatments.get(expense.id));
    const bookings = bookAmendment(bookExpense(expense, organisation), paid, { isTaxedDifferently });
    return bookings.map((booking) => lineOf(expense, booking));
  });
}

function loadExpenseTotals(db: Db, people: People): Promise<UnsettledAmount[]> {
  return db
    .selectFrom("expenses")
    .innerJoin("expenseReports as report", "report.id", "expenses.reportId")
    .select(["report.memberId", sql.lit("expense" as const).as("kind")])
    .select(sql<number>`sum(amount_base)::bigint`.as("amount"))
    .where(isReportOf(people))
    .where(IS_TO_PAY)
    .groupBy("report.memberId")
    .execute();
}

async function loadAdvanceLines(
  { db, now, organisation }: OrganisationContext,
  people: People,
): Promise<PaymentLine[]> {
  const today = dateInZone(now, organisation.timeZone);
  const paid = sql<number>`case when advance_status = 'paid' then advance else 0 end`;
  const deducted = sql<number>`(
    select coalesce(-sum(amount), 0)::bigint from payment_lines where source_id = trips.id and kind = 'advance'
  )`;
  const approved = sql<number>`(
    select coalesce(sum(amount_base), 0)::bigint from expenses
    where trip_id = trips.id and paid_by = 'employee' and expenses.status in ('approved', 'reimbursed') and not ${IS_HELD}
  )`;
  const claimWaits = sql<boolean>`exists (
    select from expenses where trip_id = trips.id and paid_by = 'employee' and (expenses.status = 'submitted' or ${IS_HELD})
  )`;

  const trips = await db
    .selectFrom("trips")
    .select(["id", "memberId", "destination", "advancePaidOn"])
    .select([paid.as("paid"), deducted.as("deducted"), approved.as("approved"), claimWaits.as("claimWaits")])
    .select(sql<boolean>`status in ('closed', 'cancelled') or end_date < ${today}`.as("tripIsOver"))
    .where("memberId", "in", people)
    .where("advanceStatus", "!=", "none")
    .where(paid, "!=", deducted)
    .orderBy("advancePaidOn")
    .orderBy("id")
    .execute();

  const lines = trips.map((trip): PaymentLine => ({
    ...NOT_AN_EXPENSE,
    kind: "advance",
    sourceId: trip.id,
    memberId: trip.memberId,
    description: trip.destination,
    date: trip.advancePaidOn ?? today,
    amount: -advanceToDeduct(trip),
  }));
  return lines.filter(({ amount }) => amount !== 0);
}

async function loadRepaymentLines(db: Db, people: People): Promise<PaymentLine[]> {
  const repayments = await db
    .selectFrom("repayments")
    .select(["id as sourceId", "memberId", "date", "amount"])
    .where("memberId", "in", people)
    .where(sql<boolean>`not exists (select from payment_lines where source_id = repayments.id)`)
    .orderBy("date")
    .execute();
  return repayments.map((repayment) => ({ ...repayment, ...NOT_AN_EXPENSE, kind: "repayment", description: "" }));
}

async function loadOtherLines(context: OrganisationContext, people: People): Promise<PaymentLine[]> {
  return [
    ...(await loadCorrectionLines(context, people)),
    ...(await loadAdvanceLines(context, people)),
    ...(await loadPrivateChargeLines(context.db, people)),
    ...(await loadRepaymentLines(context.db, people)),
  ];
}

/** All that no run has settled yet for these people. */
export async function loadUnsettledLines(context: OrganisationContext, people: People): Promise<PaymentLine[]> {
  return [...(await loadExpenseLines(context, people)), ...(await loadOtherLines(context, people))];
}

/** The same with each person's expenses added up, since a company may have thousands waiting. */
export async function loadUnsettledAmounts(context: OrganisationContext, people: People): Promise<UnsettledAmount[]> {
  return [...(await loadExpenseTotals(context.db, people)), ...(await loadOtherLines(context, people))];
}
