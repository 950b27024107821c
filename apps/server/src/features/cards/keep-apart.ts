import { mayHolderDismiss } from "@hr/rules/cards/charge-actions";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../context/context.ts";
import { findExpense, type Expense } from "../expenses/select-expenses.ts";
import type { Charge } from "./charge-queries.ts";
import { lockCharge, lockChargeFor } from "./lock-charge.ts";
import { reconcile } from "./reconcile.ts";
import { recordChargeAction } from "./record-charge-action.ts";
import { unmatch } from "./unmatch.ts";

async function keepApart(context: MemberContext, { id, memberId }: Charge, expense: Expense): Promise<void> {
  const dismissal = { dismissedAs: expense.paidBy };
  await context.db
    .insertInto("matchOffers")
    .values({ memberId, chargeId: id, expenseId: expense.id, ...dismissal })
    .onConflict((conflict) => conflict.columns(["chargeId", "expenseId"]).doUpdateSet(dismissal))
    .execute();
}

export async function dismissOffer(context: MemberContext, id: string, expenseId: string): Promise<string> {
  const charge = await lockCharge(context, id);
  const expense = charge.offers.find((offer) => offer.id === expenseId);
  if (!expense) throw new Refusal("CHARGE_HAS_CHANGED");
  if (charge.isOwn && !mayHolderDismiss(expense)) throw new Refusal("OWN_CHARGE");

  await keepApart(context, charge, expense);
  await reconcile(context, [charge.memberId]);
  await recordChargeAction(context, charge, "dismissOffer");
  return id;
}

export async function undoMatch(context: MemberContext, id: string): Promise<string> {
  const charge = await lockChargeFor(context, id, "undoMatch");
  if (!charge.expense) throw new Refusal("CHARGE_HAS_CHANGED");

  await unmatch(context, [id]);
  const expense = await findExpense(context.db, charge.expense.id);
  // A holder cannot release their own claim, so that is offered again.
  if (expense && (!charge.isOwn || mayHolderDismiss(expense))) await keepApart(context, charge, expense);
  await reconcile(context, [charge.memberId]);
  await recordChargeAction(context, charge, "undoMatch");
  return id;
}
