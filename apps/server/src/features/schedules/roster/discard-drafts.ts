import type { RosterView } from "@hr/rules/schedules/roster/view";
import type { MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { takeDrafts } from "./drafts.ts";

export async function discardRosterDrafts(context: MemberContext, view: RosterView, revision: string): Promise<number> {
  requirePermission(context.member, "roster.plan");
  const drafts = await takeDrafts(context, view, revision);
  return drafts.length;
}
