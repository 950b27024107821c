import { refusalToDelete } from "@hr/rules/expenses/deletion";
import { checkEditable } from "@hr/rules/expenses/lifecycle";
import type { MemberContext } from "../../context/context.ts";
import { anyOf } from "../../database/sql.ts";
import { lockOwnDraft } from "../receipts/own-draft.ts";
import { removeReceiptsOf } from "../receipts/remove-receipt.ts";
import { findExpense } from "./select-expenses.ts";
import { reportTripSpend } from "./trip-spend.ts";

/** Refuses if one of them has been submitted. The caller has checked permission and locked their owner. */
export async function deleteDrafts(context: MemberContext, ids: string[]): Promise<void> {
  await removeReceiptsOf(context, ids);
  const deleted = await context.db
    .deleteFrom("expenses")
    .where("id", "=", anyOf(ids))
    .returning(["status", "tripId"])
    .execute();
  deleted.forEach(checkEditable);
  await reportTripSpend(
    context,
    deleted.map(({ tripId }) => tripId),
  );
}

export async function deleteExpense(context: MemberContext, id: string): Promise<void> {
  await lockOwnDraft(context, id);
  const expense = await findExpense(context.db, id);
  const refusal = expense && refusalToDelete(expense);
  if (refusal) throw refusal;
  await deleteDrafts(context, [id]);
  await context.runtime.effects.expensesChanged(context, context.member.id);
}
