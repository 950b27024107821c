import { APPROVER_KIND_NAMES } from "@hr/rules/approvals/workflow-text";
import type { OrganisationContext } from "../../../context/context.ts";
import { recordAudits } from "../../organisation/audit/audit.ts";
import { describeRound, type Round } from "../rounds.ts";

interface Reassignment {
  round: Round;
  /** The approvers' names. Null stands for HR. */
  before: string | null;
  after: string | null;
}

export function auditReassignments(context: OrganisationContext, reassignments: Reassignment[]): Promise<void> {
  const { hr } = APPROVER_KIND_NAMES;
  return recordAudits(
    context,
    reassignments.map(({ round, before, after }) => {
      const request = describeRound(round);
      return {
        topic: "decisions",
        memberId: round.requesterId,
        summary: { en: `Reassigned: ${request.en}`, it: `Ha riassegnato: ${request.it}` },
        changes: [{ label: { en: "Approver", it: "Approvatore" }, before: before ?? hr, after: after ?? hr }],
      };
    }),
  );
}
