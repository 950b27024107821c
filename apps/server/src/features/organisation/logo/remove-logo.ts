import type { MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { announceWorkplaceChange } from "../../../live/announce.ts";
import { recordAudit } from "../audit/audit.ts";

export async function removeLogo(context: MemberContext): Promise<boolean> {
  const { db, member, organisation } = context;
  requirePermission(member, "organisation.manage");

  const removed = await db.deleteFrom("logos").returning("id").executeTakeFirst();
  if (!removed) return false;
  await recordAudit(context, { topic: "settings", summary: { en: "Removed the logo", it: "Ha rimosso il logo" } });
  await announceWorkplaceChange(db, [organisation.id]);
  return true;
}
