import type { ReassignmentInput } from "@hr/rules/approvals/decision";
import { candidatesWithout } from "@hr/rules/approvals/route";
import { nextStepStatus } from "@hr/rules/approvals/step-lifecycle";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../../context/context.ts";
import { notAllowed, requirePermission } from "../../../context/permissions.ts";
import { askApprovers, releaseApprovers } from "../ask-approvers.ts";
import { mayStepIn } from "../deciders.ts";
import { lockStep } from "../rounds.ts";
import { auditReassignments } from "./audit-reassignments.ts";
import { loadCandidates, requireApprover } from "./candidates.ts";

export async function reassignStep(context: MemberContext, { stepId, approverId }: ReassignmentInput): Promise<string> {
  const { db, member, now } = context;
  requirePermission(member, "approvals.decideAny");
  const { round, step, approvedByIds } = await lockStep(db, stepId);
  if (!(await mayStepIn(context, round))) throw notAllowed();

  const status = nextStepStatus(step.status, "reassign");
  if (approverId === round.requesterId) throw new Refusal("APPROVER_IS_REQUESTER", { field: "approverId" });
  if (approvedByIds.includes(approverId)) throw new Refusal("APPROVED_EARLIER_STEP", { field: "approverId" });
  const candidates = candidatesWithout(await loadCandidates(context, [approverId]), round.increasedByIds);
  const approver = requireApprover(candidates, approverId, "approverId");

  await releaseApprovers(context, [{ ...round, stepId }]);
  await db
    .updateTable("approvalSteps")
    .set({ status, approverKind: "person", approverId, reassignedBy: member.id, reachedAt: now })
    .set({ forManager: false, barredIds: approvedByIds })
    .where("id", "=", stepId)
    .execute();
  await askApprovers(context, [{ ...round, stepId }]);

  await auditReassignments(context, [{ round, before: step.approverName, after: approver.name }]);
  return stepId;
}
