import type { DocumentInput } from "@hr/rules/payroll/inputs";
import type { MemberContext } from "../../../context/context.ts";
import { requireHr } from "../../../context/permissions.ts";
import { loadDocument } from "./queries.ts";
import { recordDocumentChange } from "./record-change.ts";

export async function saveDocument(context: MemberContext, id: string, input: DocumentInput): Promise<boolean> {
  requireHr(context.member);

  const before = await loadDocument(context, id);
  await context.db.updateTable("documents").set(input).where("id", "=", id).execute();
  await recordDocumentChange(context, before, input);
  return true;
}
