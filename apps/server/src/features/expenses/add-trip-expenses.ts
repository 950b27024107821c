import { randomUUID } from "node:crypto";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { MinorUnits } from "@hr/rules/money/currency";
import type { OrganisationContext } from "../../context/context.ts";
import { reportTripSpend } from "./trip-spend.ts";

interface TripCost {
  date: CalendarDate;
  /** In the accounting currency. */
  amount: MinorUnits;
  /** A category of the kind `purchase` makes it a prepaid item. With none it is a daily allowance. */
  categoryId: string | null;
  /** Shown as the expense's title. */
  description: string;
}

/** Adds drafts for the traveller that need no receipt, and whose amount they cannot change. Gives their ids, in order. */
export async function addTripExpenses(
  context: OrganisationContext,
  tripId: string,
  costs: TripCost[],
): Promise<string[]> {
  const { db, now, organisation } = context;
  if (costs.length === 0) return [];

  const trip = await db
    .selectFrom("trips")
    .leftJoin("projects", "projects.id", "trips.projectId")
    .select(["memberId", "projectId"])
    .select(({ fn }) => fn.coalesce("projects.customerId", "trips.customerId").as("customerId"))
    .where("trips.id", "=", tripId)
    .executeTakeFirstOrThrow();
  const allowanceCategory = db.selectFrom("expenseCategories").select("id").where("kind", "=", "allowance");

  const expenses = costs.map(({ date, amount, categoryId, description }) => ({
    ...trip,
    id: randomUUID(),
    revision: randomUUID(),
    createdAt: now,
    tripId,
    setByTrip: true,
    date,
    categoryId: categoryId ?? allowanceCategory,
    paidBy: categoryId ? ("prepaid" as const) : ("employee" as const),
    merchant: description,
    amount,
    amountBase: amount,
    currency: organisation.currency,
  }));
  await db.insertInto("expenses").values(expenses).execute();
  await reportTripSpend(context, [tripId]);
  return expenses.map(({ id }) => id);
}

/** The expense stays in its report, so that a rejected one can be submitted again. The caller knows that it is editable. */
export async function correctTripExpense(
  context: OrganisationContext,
  id: string,
  { amount, description }: Pick<TripCost, "amount" | "description">,
): Promise<void> {
  const { tripId } = await context.db
    .updateTable("expenses")
    .set({ amount, amountBase: amount, merchant: description, revision: randomUUID() })
    .where("id", "=", id)
    .returning("tripId")
    .executeTakeFirstOrThrow();
  await reportTripSpend(context, [tripId]);
}
