import { randomUUID } from "node:crypto";
import { checkReceiptCount } from "@hr/rules/receipts/receipt-count";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { refuseBreachOf } from "../../database/sql.ts";
import type { PreparedFile } from "./prepare-file.ts";

export function receiptsFolder(orgId: string): string {
  return `org/${orgId}/receipts`;
}

export async function storeReceipt(
  { db, organisation, runtime }: MemberContext,
  { id, expenseId }: { id: string; expenseId: string },
  { mediaType, bytes, thumbnail }: PreparedFile,
): Promise<void> {
  const others = await db
    .selectFrom("receipts")
    .select("id")
    .where("expenseId", "=", expenseId)
    .where("replaced", "=", false)
    .execute();
  checkReceiptCount(others.length + 1);

  const stem = `${receiptsFolder(organisation.id)}/${expenseId}/${randomUUID()}`;
  const storageKey = `${stem}.${mediaType === "image/jpeg" ? "jpg" : "pdf"}`;
  const thumbnailKey = `${stem}.small.jpg`;
  await db
    .insertInto("receipts")
    .values({ id, expenseId, storageKey, thumbnailKey: thumbnail && thumbnailKey, mediaType, bytes: bytes.length })
    .execute()
    .catch(refuseBreachOf("receipts_pkey", notAllowed()));

  await runtime.files.write(storageKey, bytes);
  if (thumbnail) await runtime.files.write(thumbnailKey, thumbnail);
}

/** Stores a receipt, and keeps the old one, if there is one, as its original. Gives the new id. */
export async function replaceReceipt(
  context: MemberContext,
  { expenseId, oldReceiptId }: { expenseId: string; oldReceiptId: string | null },
  file: PreparedFile,
): Promise<string> {
  if (oldReceiptId) {
    await context.db
      .updateTable("receipts")
      .set({ replaced: true })
      .where("id", "=", oldReceiptId)
      .where("expenseId", "=", expenseId)
      .where("replaced", "=", false)
      .returning("id")
      .executeTakeFirstOrThrow(notAllowed);
  }
  const id = randomUUID();
  await storeReceipt(context, { id, expenseId }, file);
  return id;
}

/** Undoes `replaceReceipt`. The new receipt is kept too, out of use. */
export async function restoreReceipt(db: Db, oldReceiptId: string | undefined, newReceiptId: string): Promise<void> {
  await db.updateTable("receipts").set({ replaced: true }).where("id", "=", newReceiptId).execute();
  if (oldReceiptId) await db.updateTable("receipts").set({ replaced: false }).where("id", "=", oldReceiptId).execute();
}
