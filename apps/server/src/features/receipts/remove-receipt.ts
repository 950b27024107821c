import type { MemberContext } from "../../context/context.ts";
import { anyOf } from "../../database/sql.ts";
import { removeFilesJob } from "../../files/remove-files-job.ts";
import { lockOwnDraft } from "./own-draft.ts";

async function removeFiles(
  context: MemberContext,
  receipts: { storageKey: string; thumbnailKey: string | null }[],
): Promise<void> {
  const keys = receipts
    .flatMap(({ storageKey, thumbnailKey }) => [storageKey, thumbnailKey])
    .filter((key) => key !== null);
  if (keys.length > 0) await removeFilesJob.enqueue(context, keys);
}

/** A receipt that is gone already is no fault: two devices may remove the same one. */
export async function removeReceipt(
  context: MemberContext,
  { id, expenseId }: { id: string; expenseId: string },
): Promise<void> {
  await lockOwnDraft(context, expenseId);
  const removed = await context.db
    .deleteFrom("receipts")
    .where("id", "=", id)
    .where("expenseId", "=", expenseId)
    .where("replaced", "=", false)
    .returningAll()
    .execute();
  await removeFiles(context, removed);
}

export async function removeReceiptsOf(context: MemberContext, expenseIds: string[]): Promise<void> {
  const removed = await context.db
    .deleteFrom("receipts")
    .where("expenseId", "=", anyOf(expenseIds))
    .returningAll()
    .execute();
  await removeFiles(context, removed);
}
