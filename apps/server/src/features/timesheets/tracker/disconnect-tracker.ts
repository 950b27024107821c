import { TRACKER_NAMES } from "@hr/rules/timesheets/tracker";
import type { MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { recordAudit } from "../../organisation/audit/audit.ts";

/** Erases the token. Imported hours and matched names stay. */
export async function disconnectTracker(context: MemberContext): Promise<boolean> {
  requirePermission(context.member, "organisation.manage");
  const tracker = await context.db.deleteFrom("timeTrackers").returning("service").executeTakeFirst();
  if (!tracker) return false;

  const name = TRACKER_NAMES[tracker.service];
  await recordAudit(context, {
    topic: "settings",
    summary: { en: `Disconnected ${name}`, it: `Ha scollegato ${name}` },
  });
  return true;
}
