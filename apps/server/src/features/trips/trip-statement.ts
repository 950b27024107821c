import { sumOf } from "@hr/rules/sum";
import { tripAccount, type TripAccount } from "@hr/rules/trips/statement";
import type { MemberContext } from "../../context/context.ts";
import { anyOf } from "../../database/sql.ts";
import { loadPage, type Page, type PageRequest } from "../../graphql/paging.ts";
import { selectExpenses, type Expense } from "../expenses/select-expenses.ts";
import { loadAllowanceDays } from "./allowance-days.ts";
import { loadVisibleTrip } from "./load-trip.ts";

interface TripStatement extends TripAccount {
  /** A paid run has deducted the advance, so whatever is left of it is in the traveller's payments. */
  advanceDeducted: boolean;
  expenseCount: number;
  workMinutes: number;
  travelMinutes: number;
  allowanceDays: number;
  claimedAllowanceDays: number;
}

export async function loadTripStatement(context: MemberContext, id: string): Promise<TripStatement> {
  const { db } = context;
  const trip = await loadVisibleTrip(context, id);
  const expenses = await db
    .selectFrom("expenses")
    .select(["id", "amountBase", "paidBy", "status"])
    .where("tripId", "=", id)
    .execute();
  const entries = await db.selectFrom("timeEntries").select(["kind", "minutes"]).where("tripId", "=", id).execute();
  const days = await loadAllowanceDays(db, trip);
  const settled = await db
    .selectFrom("paymentLines")
    .innerJoin("paymentRuns", "paymentRuns.id", "paymentLines.runId")
    .select(["kind", "amount"])
    .where("sourceId", "=", anyOf([id, ...expenses.map((expense) => expense.id)]))
    .where("memberId", "=", trip.memberId)
    .where("status", "=", "paid")
    .execute();

  return {
    ...tripAccount(
      expenses,
      trip.advanceStatus === "paid" ? trip.advance : 0,
      sumOf(settled, ({ amount }) => amount),
    ),
    advanceDeducted: sumOf(settled, ({ kind, amount }) => (kind === "advance" ? amount : 0)) < 0,
    expenseCount: expenses.length,
    workMinutes: sumOf(entries, ({ kind, minutes }) => (kind === "work" ? minutes : 0)),
    travelMinutes: sumOf(entries, ({ kind, minutes }) => (kind === "travel" ? minutes : 0)),
    allowanceDays: days.length,
    claimedAllowanceDays: days.filter(({ claim }) => claim).length,
  };
}

export async function listTripExpenses(context: MemberContext, id: string, page: PageRequest): Promise<Page<Expense>> {
  await loadVisibleTrip(context, id);
  const query = selectExpenses(context.db)
    .where("tripId", "=", id)
    .orderBy("date")
    .orderBy("expenses.createdAt")
    .orderBy("expenses.id");
  return loadPage(query, page);
}
