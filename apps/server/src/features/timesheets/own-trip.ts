import type { MemberContext } from "../../context/context.ts";
import { notAllowed, requirePermission } from "../../context/permissions.ts";
import type { TripStatus } from "../../database/tables.generated.ts";
import { isOpenTo } from "../projects/is-open-to.ts";

interface OwnTrip {
  status: TripStatus;
  destination: string;
  projectId: string | null;
  projectName: string | null;
  projectCustomerId: string | null;
}

/** As much of one of the member's trips as their hours need. A project that takes none is left out, unless they are on it. */
export function loadOwnTrip(
  { db, member }: MemberContext,
  id: string,
  keptProjectId: string | null = null,
): Promise<OwnTrip> {
  requirePermission(member, "timesheets.enter");
  return db
    .selectFrom("trips")
    .leftJoin("projects", (join) =>
      join
        .onRef("projects.id", "=", "trips.projectId")
        .on((eb) =>
          eb.or([eb("projects.active", "=", true).and(isOpenTo(member.id)), eb("projects.id", "=", keptProjectId)]),
        ),
    )
    .select(["status", "destination", "projects.id as projectId", "projects.name as projectName"])
    .select("projects.customerId as projectCustomerId")
    .where("trips.id", "=", id)
    .where("memberId", "=", member.id)
    .executeTakeFirstOrThrow(notAllowed);
}
