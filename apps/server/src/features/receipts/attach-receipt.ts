import type { MemberContext } from "../../context/context.ts";
import { lockOwnDraft } from "./own-draft.ts";
import type { PreparedFile } from "./prepare-file.ts";
import { requestReading } from "./read-receipt.ts";
import { storeReceipt } from "./store-receipt.ts";

export async function attachReceipt(
  context: MemberContext,
  receipt: { id: string; expenseId: string },
  file: PreparedFile,
): Promise<void> {
  const { untouched } = await lockOwnDraft(context, receipt.expenseId);
  await storeReceipt(context, receipt, file);
  if (file.mediaType === "image/jpeg" && untouched.length > 0) await requestReading(context, receipt.id);
}
