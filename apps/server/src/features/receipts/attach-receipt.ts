import type { MemberContext } from "../../context/context.ts";
import { requireEmployee } from "../../context/permissions.ts";
import { lockOwnDraft } from "./own-draft.ts";
import { prepareUpload, storeReceipt } from "./store-receipt.ts";

export async function attachReceipt(
  context: MemberContext,
  { id, expenseId, uploadId }: { id: string; expenseId: string; uploadId: string },
): Promise<void> {
  requireEmployee(context.member);
  const file = await prepareUpload(context, uploadId);
  await lockOwnDraft(context, expenseId);
  await storeReceipt(context, { id, expenseId }, file);
}
