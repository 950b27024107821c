import { extname } from "node:path";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import { downloadLink } from "../../files/signed-links.ts";
import { requireViewOfRequest } from "../approvals/require-view.ts";

export async function loadReceiptLink(context: MemberContext, id: string): Promise<string> {
  const { storageKey, expenseId, reportId, memberId, date } = await context.db
    .selectFrom("receipts")
    .innerJoin("expenses", "expenses.id", "receipts.expenseId")
    .select(["storageKey", "expenseId", "reportId", "memberId", "date"])
    .where("receipts.id", "=", id)
    .executeTakeFirstOrThrow(notAllowed);
  await requireViewOfRequest(context, "expense", { id: reportId ?? expenseId, memberId });
  return downloadLink(context.runtime, storageKey, `receipt-${date}${extname(storageKey)}`);
}
