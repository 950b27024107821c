import { NO_PRICE, priceOfHours } from "@hr/rules/recharge/hours-price";
import { checkInvoice, grandTotalOf, type InvoiceInput, type StatementScope } from "@hr/rules/recharge/statement";
import type { MemberContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";
import { batchesOf } from "../../database/batches.ts";
import { translatedAmount } from "../../translated.ts";
import { usesBillingRates } from "../accounts/billing-rates-in-use.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { loadDraftExpenses } from "./draft-statement.ts";
import { lockCustomer } from "./lock-customer.ts";
import { withAmounts } from "./priced-hours.ts";
import { selectUnbilledHours } from "./unbilled-hours.ts";

export async function billStatement(
  context: MemberContext,
  scope: StatementScope,
  invoice: InvoiceInput,
): Promise<string> {
  const { db, member, now, organisation } = context;
  const { customerId, start, end } = scope;
  const { invoiceReference } = invoice;
  requirePermission(member, "recharge.bill");

  // Of two people who bill one customer at once, the second finds nothing left.
  await lockCustomer(db, customerId);
  const { customerName, total, lines } = await loadDraftExpenses(context, scope);
  const days = await db
    .selectFrom(withAmounts(selectUnbilledHours(context, scope)).as("day"))
    .select(["projectId", "memberId", "date", "minutes", "earlier", "rate", "amount"])
    .execute();
  checkInvoice(invoice, lines, days);
  const price = (await usesBillingRates(db)) ? priceOfHours(days) : NO_PRICE;

  const { id } = await db
    .insertInto("billedStatements")
    .values({ ...price, customerId, startDate: start, endDate: end, invoiceReference, billedAt: now })
    .returning("id")
    .executeTakeFirstOrThrow();
  const rows = lines.map(({ memberName: _member, revision: _revision, reviewerName: _reviewer, ...line }) => ({
    ...line,
    statementId: id,
  }));
  for (const batch of batchesOf(rows)) await db.insertInto("billedLines").values(batch).execute();

  const hours = days.map((day) => ({ ...day, customerId, statementId: id }));
  for (const batch of batchesOf(hours)) await db.insertInto("billedHours").values(batch).execute();

  const grandTotal = translatedAmount(grandTotalOf({ ...price, total }), organisation.currency);
  await recordAudit(context, {
    topic: "payments",
    summary: { en: `Billed a statement to ${customerName}`, it: `Ha fatturato un prospetto a ${customerName}` },
    changes: [
      { label: { en: "Invoice", it: "Fattura" }, before: null, after: invoiceReference },
      { label: { en: "Total", it: "Totale" }, before: null, after: grandTotal },
    ],
  });
  return id;
}
