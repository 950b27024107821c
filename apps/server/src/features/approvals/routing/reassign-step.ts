import type { ReassignmentInput } from "@hr/rules/approvals/decision";
import { candidatesWithout } from "@hr/rules/approvals/route";
import { nextStepStatus } from "@hr/rules/approvals/step-lifecycle";
import { APPROVER_KIND_NAMES } from "@hr/rules/approvals/workflow-text";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../../context/context.ts";
import { notAllowed, requirePermission } from "../../../context/permissions.ts";
import { recordAudit } from "../../organisation/audit/audit.ts";
import { askApprovers, releaseApprovers } from "../ask-approvers.ts";
import { mayStepIn } from "../deciders.ts";
import { describeRound, lockStep } from "../rounds.ts";
import { loadCandidates, requireApprover } from "./candidates.ts";

export async function reassignStep(context: MemberContext, { stepId, approverId }: ReassignmentInput): Promise<string> {
  const { db, member, now } = context;
  requirePermission(member, "approvals.decideAny");
  const { round, step } = await lockStep(db, stepId);
  if (!(await mayStepIn(context, round))) throw notAllowed();

  const status = nextStepStatus(step.status, "reassign");
  if (approverId === round.requesterId) throw new Refusal("APPROVER_IS_REQUESTER", { field: "approverId" });
  const candidates = candidatesWithout(await loadCandidates(context, [approverId]), round.increasedByIds);
  const approver = requireApprover(candidates, approverId, "approverId");

  await releaseApprovers(context, [round]);
  await db
    .updateTable("approvalSteps")
    .set({ status, approverKind: "person", approverId, reassignedBy: member.id, reachedAt: now })
    .where("id", "=", stepId)
    .execute();
  await askApprovers(context, [round]);

  const request = describeRound(round);
  await recordAudit(context, {
    topic: "decisions",
    memberId: round.requesterId,
    summary: { en: `Reassigned: ${request.en}`, it: `Ha riassegnato: ${request.it}` },
    changes: [
      {
        label: { en: "Approver", it: "Approvatore" },
        before: step.approverName ?? APPROVER_KIND_NAMES.hr,
        after: approver.name,
      },
    ],
  });
  return stepId;
}
