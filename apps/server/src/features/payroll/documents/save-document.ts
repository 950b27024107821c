import type { DocumentInput } from "@hr/rules/payroll/inputs";
import type { MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { loadDocument } from "./queries.ts";
import { recordDocumentChange } from "./record-change.ts";

export async function saveDocument(context: MemberContext, id: string, input: DocumentInput): Promise<boolean> {
  requirePermission(context.member, "payroll.manage");

  await updateDocument(context, await loadDocument(context, id), input);
  return true;
}

export async function updateDocument(
  context: MemberContext,
  before: DocumentInput & { id: string },
  input: DocumentInput,
): Promise<void> {
  await context.db.updateTable("documents").set(input).where("id", "=", before.id).execute();
  await recordDocumentChange(context, before, input);
}
