import type { MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { removeFilesJob } from "../../../files/remove-files-job.ts";
import { recordAudit } from "../../organisation/audit/audit.ts";
import { documentKey, loadDocument } from "./queries.ts";

export async function deleteDocument(context: MemberContext, id: string): Promise<boolean> {
  requirePermission(context.member, "payroll.manage");
  await eraseDocument(context, await loadDocument(context, id));
  return true;
}

export async function eraseDocument(
  context: MemberContext,
  { id, title }: { id: string; title: string },
): Promise<void> {
  await context.db.deleteFrom("documents").where("id", "=", id).execute();
  await recordAudit(context, {
    topic: "payroll",
    summary: { en: `Deleted the document ${title}`, it: `Ha eliminato il documento ${title}` },
  });
  await removeFilesJob.enqueue(context, [documentKey(context, id)]);
}
