import { extname } from "node:path";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import { downloadLink } from "../../files/signed-links.ts";
import { requireViewOfRequest } from "../approvals/require-view.ts";

interface VisibleReceipt {
  storageKey: string;
  mediaType: string;
  date: CalendarDate;
}

export async function loadVisibleReceipt(context: MemberContext, id: string): Promise<VisibleReceipt> {
  const { expenseId, reportId, memberId, ...receipt } = await context.db
    .selectFrom("receipts")
    .innerJoin("expenses", "expenses.id", "receipts.expenseId")
    .select(["storageKey", "mediaType", "expenseId", "reportId", "memberId", "date"])
    .where("receipts.id", "=", id)
    .executeTakeFirstOrThrow(notAllowed);
  await requireViewOfRequest(context, "expense", { id: reportId ?? expenseId, memberId });
  return receipt;
}

export async function loadReceiptLink(context: MemberContext, id: string): Promise<string> {
  const { storageKey, date } = await loadVisibleReceipt(context, id);
  return downloadLink(context.runtime, storageKey, `receipt-${date}${extname(storageKey)}`);
}
