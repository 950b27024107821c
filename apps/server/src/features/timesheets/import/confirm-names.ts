import type { ConfirmedNamesInput } from "@hr/rules/timesheets/tracker";
import type { MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { matchTrackerName } from "./match-name.ts";

/** Takes the pairs that HR saw, since the suggestions may have changed in the meantime. */
export async function confirmTrackerNames(context: MemberContext, { matches }: ConfirmedNamesInput): Promise<boolean> {
  requirePermission(context.member, "organisation.manage");
  for (const match of matches) await matchTrackerName(context, { ...match, kind: "person", ignored: false });
  return true;
}
