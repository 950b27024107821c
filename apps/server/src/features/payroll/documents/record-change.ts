import type { DocumentInput } from "@hr/rules/payroll/inputs";
import type { MemberContext } from "../../../context/context.ts";
import { notifyHolders } from "../../notifications/notify-holders.ts";
import { changesOf, recordAudit } from "../../organisation/audit/audit.ts";

const LABELS = {
  title: { en: "Title", it: "Titolo" },
  sharedWithPayroll: { en: "Shared with payroll", it: "Condiviso con il consulente" },
};

/** Audits a new or changed document, and tells the consultants once it is shared. */
export async function recordDocumentChange(
  context: MemberContext,
  before: DocumentInput | null,
  after: DocumentInput,
): Promise<void> {
  const { title } = after;
  await recordAudit(context, {
    topic: "payroll",
    summary: before
      ? { en: `Changed the document ${title}`, it: `Ha modificato il documento ${title}` }
      : { en: `Added the document ${title}`, it: `Ha aggiunto il documento ${title}` },
    changes: changesOf(LABELS, before, after),
  });

  if (!after.sharedWithPayroll || before?.sharedWithPayroll) return;
  // A title may say why someone was away, so it stays out of the e-mail.
  const { name } = context.organisation;
  await notifyHolders(context, "payroll.receive", {
    topic: "changes",
    text: { en: `${name} has shared a document with you.`, it: `${name} ha condiviso un documento con te.` },
    path: "/documents",
  });
}
