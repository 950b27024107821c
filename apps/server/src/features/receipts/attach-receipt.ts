import type { MemberContext } from "../../context/context.ts";
import { lockOwnDraft } from "./own-draft.ts";
import { requestReading } from "./read-receipt.ts";
import { insertReceipt, type StoredFile } from "./store-receipt.ts";

export async function attachReceipt(
  context: MemberContext,
  receipt: { id: string; expenseId: string },
  file: StoredFile,
): Promise<void> {
  const { untouched } = await lockOwnDraft(context, receipt.expenseId);
  await insertReceipt(context.db, receipt, file);
  if (untouched.length > 0) await requestReading(context, receipt.id);
}
