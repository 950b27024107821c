import { randomUUID } from "node:crypto";
import { checkReceiptCount } from "@hr/rules/receipts/limits";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { refuseBreachOf } from "../../database/sql.ts";
import { storeThen } from "../../files/store-then.ts";
import type { Uploader } from "../../files/uploads.ts";
import type { PreparedFile } from "./prepare-file.ts";

export function receiptsFolder(orgId: string): string {
  return `org/${orgId}/receipts`;
}

export interface StoredFile {
  storageKey: string;
  thumbnailKey: string | null;
  mediaType: PreparedFile["mediaType"];
  bytes: number;
}

/** Stores a receipt's file, and then calls `save`, whose transaction adds the receipt. */
export function storeReceiptFile<Result>(
  { organisation, runtime }: Uploader,
  { expenseId, file: { mediaType, bytes, thumbnail } }: { expenseId: string; file: PreparedFile },
  save: (stored: StoredFile) => Promise<Result>,
): Promise<Result> {
  const stem = `${receiptsFolder(organisation.id)}/${expenseId}/${randomUUID()}`;
  const whole = { key: `${stem}.${mediaType === "image/jpeg" ? "jpg" : "pdf"}`, bytes };
  const small = thumbnail && { key: `${stem}.small.jpg`, bytes: thumbnail };
  return storeThen(runtime.files, small ? [whole, small] : [whole], () =>
    save({ storageKey: whole.key, thumbnailKey: small?.key ?? null, mediaType, bytes: bytes.length }),
  );
}

export async function insertReceipt(
  db: Db,
  { id, expenseId }: { id: string; expenseId: string },
  file: StoredFile,
): Promise<void> {
  const others = await db
    .selectFrom("receipts")
    .select("id")
    .where("expenseId", "=", expenseId)
    .where("replaced", "=", false)
    .execute();
  checkReceiptCount(others.length + 1);

  await db
    .insertInto("receipts")
    .values({ id, expenseId, ...file })
    .execute()
    .catch(refuseBreachOf("receipts_pkey", notAllowed()));
}

/** Stores a receipt, and keeps the old one, if there is one, as its original. Gives the new id. */
export async function replaceReceipt(
  context: MemberContext,
  { expenseId, oldReceiptId }: { expenseId: string; oldReceiptId: string | null },
  file: StoredFile,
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
  await insertReceipt(context.db, { id, expenseId }, file);
  return id;
}

/** Undoes `replaceReceipt`. The new receipt is kept too, out of use. */
export async function restoreReceipt(db: Db, oldReceiptId: string | undefined, newReceiptId: string): Promise<void> {
  await db.updateTable("receipts").set({ replaced: true }).where("id", "=", newReceiptId).execute();
  if (oldReceiptId) await db.updateTable("receipts").set({ replaced: false }).where("id", "=", oldReceiptId).execute();
}
