import { parseInput } from "@hr/rules/input/parse-input";
import type { Device, KeptFile } from "../../device/device.ts";
import type { Queue } from "../../sync/create-queue.ts";
import { attachReceiptCommand } from "../receipts/commands.ts";
import { saveExpenseCommand, storedDraft, type Draft } from "./commands.ts";

type Phone = Pick<Device, "photos" | "storage">;

const keyOf = (memberId: string): string => `draft-at-camera/${memberId}`;

/** Android may stop the app while the camera is open, so the draft waits on disk meanwhile. */
export async function photographFor(
  draft: Draft,
  { photos, storage }: Phone,
  memberId: string,
): Promise<KeptFile[] | "denied"> {
  await storage.set(keyOf(memberId), JSON.stringify(parseInput(saveExpenseCommand.payload, draft)));
  try {
    return await photos.take();
  } finally {
    await storage.remove(keyOf(memberId));
  }
}

/** Queues the draft, and its photo, that an app stopped at the camera left behind. */
export async function recoverDraftAtCamera(queue: Queue, { photos, storage }: Phone, memberId: string): Promise<void> {
  const stored = await storage.get(keyOf(memberId));
  if (stored === null) return;

  const draft = storedDraft.parse(JSON.parse(stored));
  await queue.add(saveExpenseCommand, draft);
  await storage.remove(keyOf(memberId));
  for (const file of await photos.recover()) await queue.add(attachReceiptCommand, { expenseId: draft.id, file });
}
