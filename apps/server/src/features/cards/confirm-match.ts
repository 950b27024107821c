import { mayHolderConfirm } from "@hr/rules/cards/charge-actions";
import { waitingIncreaseOf } from "@hr/rules/expenses/amendments";
import { isEditable } from "@hr/rules/expenses/lifecycle";
import type { Translated } from "@hr/rules/language";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../context/context.ts";
import { linkCharges } from "../expenses/charges/link-charges.ts";
import { lockCharge } from "./lock-charge.ts";
import { reconcile } from "./reconcile.ts";
import { recordChargeAction } from "./record-charge-action.ts";
import { recordNewPayer } from "./record-new-payer.ts";

const REASON: Translated = { en: "Paid with the company card", it: "Pagata con la carta aziendale" };

export async function confirmMatch(context: MemberContext, id: string, expenseId: string): Promise<string> {
  const charge = await lockCharge(context, id);
  const expense = charge.offers.find((offer) => offer.id === expenseId);
  if (!expense || !charge.isOpen) throw new Refusal("CHARGE_HAS_CHANGED");
  if (charge.isOwn && !mayHolderConfirm(charge, expense)) throw new Refusal("OWN_CHARGE");
  if (waitingIncreaseOf(expense)) throw new Refusal("RAISE_WAITING");

  await linkCharges(context, [{ charge, expense }]);
  if (expense.paidBy === "employee" && !isEditable(expense)) await recordNewPayer(context, expense, REASON);
  await reconcile(context, [charge.memberId]);
  await recordChargeAction(context, charge, "confirmMatch");
  return id;
}
