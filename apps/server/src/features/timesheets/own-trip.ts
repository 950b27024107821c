import type { MemberContext } from "../../context/context.ts";
import { notAllowed, requirePermission } from "../../context/permissions.ts";
import type { TripStatus } from "../../database/tables.generated.ts";

interface OwnTrip {
  status: TripStatus;
  destination: string;
  projectId: string | null;
  projectName: string | null;
}

/** As much of one of the member's trips as their hours need. */
export function loadOwnTrip({ db, member }: MemberContext, id: string): Promise<OwnTrip> {
  requirePermission(member, "timesheets.enter");
  return db
    .selectFrom("trips")
    .leftJoin("projects", "projects.id", "trips.projectId")
    .select(["status", "destination", "projectId", "projects.name as projectName"])
    .where("trips.id", "=", id)
    .where("memberId", "=", member.id)
    .executeTakeFirstOrThrow(notAllowed);
}
