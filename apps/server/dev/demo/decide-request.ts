import { rolesWith } from "@hr/rules/accounts/access";
import { decide } from "../../src/features/approvals/decide.ts";
import { act, type Demo } from "./demo.ts";

/** Has each approver of a waiting record decide it in turn. A comment makes it a rejection. */
export async function decideRequest(demo: Demo, subjectId: string, at: Date, rejection = ""): Promise<void> {
  const step = await demo.runtime.database.owner
    .selectFrom("approvalSteps")
    .innerJoin("approvalRounds", "approvalRounds.id", "approvalSteps.roundId")
    .select(["approvalSteps.id", "approverId", "requesterId"])
    .where("subjectId", "=", subjectId)
    .where("approvalSteps.status", "=", "waiting")
    .executeTakeFirst();
  const approver = demo.people.find(({ id, role }) =>
    step?.approverId
      ? id === step.approverId
      : rolesWith("approvals.decideAny", "everyone").includes(role) && id !== step?.requesterId,
  );
  if (!step || !approver) return;

  await act(demo, approver, at, (context) =>
    decide(context, { stepId: step.id, decision: rejection ? "rejected" : "approved", comment: rejection }),
  );
  await decideRequest(demo, subjectId, at, rejection);
}
