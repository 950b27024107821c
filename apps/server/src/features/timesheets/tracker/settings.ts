import type { TrackerInput } from "@hr/rules/timesheets/tracker";
import type { MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { findTracker } from "./connection.ts";
import { findPull, type Pull } from "./pulls.ts";

type TrackerSettings = Omit<TrackerInput, "token"> & { lastPull: Pull | undefined };

export async function loadTrackerSettings(context: MemberContext): Promise<TrackerSettings | null> {
  requirePermission(context.member, "organisation.manage");
  const tracker = await findTracker(context.db);
  if (!tracker) return null;
  const { service, address, workspace, nightly } = tracker;
  return { service, address, workspace, nightly, lastPull: await findPull(context) };
}
