import type { MemberContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";
import { deleteDrafts } from "../expenses/delete-expense.ts";
import type { ChargeDetail } from "./charge-queries.ts";
import { lockChargeFor } from "./lock-charge.ts";
import { reconcile } from "./reconcile.ts";
import { recordChargeAction } from "./record-charge-action.ts";

/** The charge needs no expense, so its draft goes. */
async function resolve(
  context: MemberContext,
  charge: ChargeDetail,
  resolution: "private" | "setAside",
  reason = "",
): Promise<void> {
  if (charge.expense) await deleteDrafts(context, [charge.expense.id]);
  await context.db.updateTable("cardCharges").set({ resolution, reason }).where("id", "=", charge.id).execute();
  await reconcile(context, [charge.memberId]);
}

/** Its holder owes it back. */
export async function markChargePrivate(context: MemberContext, id: string): Promise<string> {
  const charge = await lockChargeFor(context, id, "markPrivate");
  await resolve(context, charge, "private");
  await recordChargeAction(context, charge, "markPrivate");
  return id;
}

/** For a line that is nobody's expense, such as the card's yearly fee or the payment of its balance. */
export async function setChargeAside(context: MemberContext, id: string, reason: string): Promise<string> {
  requirePermission(context.member, "payments.manage");
  const charge = await lockChargeFor(context, id, "setAside");
  await resolve(context, charge, "setAside", reason);
  await recordChargeAction(context, charge, "setAside", reason);
  return id;
}

/** Takes either back, so that the charge needs an expense again. */
export async function reopenCharge(context: MemberContext, id: string): Promise<string> {
  const charge = await lockChargeFor(context, id, "reopen");
  await context.db.updateTable("cardCharges").set({ resolution: null, reason: "" }).where("id", "=", id).execute();
  await reconcile(context, [charge.memberId]);
  await recordChargeAction(context, charge, "reopen");
  return id;
}
