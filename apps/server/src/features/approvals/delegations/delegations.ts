import type { Period } from "@hr/rules/calendar/dates";
import type { MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";

interface Delegation extends Period {
  id: string;
  delegateId: string;
  delegateName: string;
}

/** The member's own that have not ended. */
export function listDelegations({ db, member, now }: MemberContext): Promise<Delegation[]> {
  requirePermission(member, "approvals.takePart");
  return db
    .selectFrom("delegations")
    .innerJoin("members", "members.id", "delegations.delegateId")
    .select(["delegations.id", "delegateId", "name as delegateName", "startDate as start", "endDate as end"])
    .where("approverId", "=", member.id)
    .where("endsAt", ">", now)
    .orderBy("startDate")
    .execute();
}
