import type { MemberContext } from "../../context/context.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { loadBilledHeading } from "./billed-statements.ts";

export async function correctInvoiceReference(
  context: MemberContext,
  id: string,
  invoiceReference: string,
): Promise<string> {
  const before = await loadBilledHeading(context, id);
  await context.db.updateTable("billedStatements").set({ invoiceReference }).where("id", "=", id).execute();
  await recordAudit(context, {
    topic: "payments",
    summary: {
      en: `Corrected an invoice reference for ${before.customerName}`,
      it: `Ha corretto il numero di una fattura a ${before.customerName}`,
    },
    changes: [{ label: { en: "Invoice", it: "Fattura" }, before: before.invoiceReference, after: invoiceReference }],
  });
  return id;
}
