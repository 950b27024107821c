import { randomUUID } from "node:crypto";
import type { MemberContext } from "../../../context/context.ts";
import { requireHr } from "../../../context/permissions.ts";
import { markReplaced, prepareUpload, storeReceipt } from "../../receipts/store-receipt.ts";
import { applyAmendment, lockForAmendment } from "./amendment.ts";

interface ReceiptAmendment {
  expenseId: string;
  uploadId: string;
  /** The receipt to replace. With none, the new one is added. */
  oldReceiptId?: string | null;
  reason: string;
}

export async function amendReceipt(
  context: MemberContext,
  { expenseId, uploadId, oldReceiptId, reason }: ReceiptAmendment,
): Promise<string> {
  requireHr(context.member);
  const file = await prepareUpload(context, uploadId);
  const amendable = await lockForAmendment(context, expenseId);

  const id = randomUUID();
  if (oldReceiptId) await markReplaced(context, oldReceiptId, expenseId);
  await storeReceipt(context, { id, expenseId }, file);
  await applyAmendment(context, amendable, { reason, oldReceiptId, newReceiptId: id });
  return id;
}
