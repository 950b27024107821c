import { candidatesWithout, submitsAsManager } from "@hr/rules/approvals/route";
import { NO_HOURS, stagesOf } from "@hr/rules/approvals/stages";
import type { Subject } from "@hr/rules/approvals/subjects";
import type { WorkflowStep } from "@hr/rules/approvals/workflow";
import type { Period } from "@hr/rules/calendar/dates";
import type { MinorUnits } from "@hr/rules/money/currency";
import type { MemberContext } from "../../context/context.ts";
import { loadPlacement } from "../../context/permissions.ts";
import type { ApprovalRounds } from "../../database/tables.generated.ts";
import { askApprovers } from "./ask-approvers.ts";
import { decide } from "./decide.ts";
import { dropApproval } from "./drop-approval.ts";
import { loadWeekHours, partColumns } from "./project-hours.ts";
import { approverColumns } from "./rounds.ts";
import { loadCandidates } from "./routing/candidates.ts";
import { loadStepsFor } from "./workflows/workflow-queries.ts";

/** A record that asks for approval, and what its line in the inbox shows. */
export interface Submission {
  subject: Subject;
  id: string;
  requesterId: string;
  period: Period;
  /** The requester's own words, such as a report's title or a destination. */
  title?: string;
  /** In the accounting currency. Steps with `amountOver` measure it. */
  amount?: MinorUnits;
  /** What those steps measure, if not the amount. */
  measuredAmount?: MinorUnits;
  minutes?: number;
  days?: number;
  /** How many things the approver should look at. An item with none is clean. */
  warnings?: number;
  /** HR alone decides it, whatever the workflow says. */
  isForHr?: boolean;
}

const HR_ALONE: WorkflowStep[] = [{ kind: "hr", personId: null, amountOver: null }];

type InboxLine = Pick<ApprovalRounds, "title" | "startDate" | "endDate" | "amount" | "minutes" | "days" | "warnings">;

export function inboxLineOf({ period, title = "", amount, minutes, days, warnings = 0 }: Submission): InboxLine {
  return {
    title,
    startDate: period.start,
    endDate: period.end,
    amount: amount ?? null,
    minutes: minutes ?? null,
    days: days ?? null,
    warnings,
  };
}

/** Starts a round. Its steps are copied from the workflow now, so later edits do not touch it. */
export async function startApproval(
  context: MemberContext,
  submission: Submission,
  increasedByIds: string[] = [],
): Promise<void> {
  const { db, member, now } = context;
  const { subject, id, requesterId } = submission;
  const amount = submission.measuredAmount ?? submission.amount ?? 0;

  const requester = await loadPlacement(context, requesterId);
  const steps = submission.isForHr ? HR_ALONE : await loadStepsFor(db, subject, requester);
  const hours = steps.some(({ kind }) => kind === "lead") ? await loadWeekHours(db, id) : NO_HOURS;
  const candidates = await loadCandidates(context, [
    requester.managerId,
    ...steps.map(({ personId }) => personId),
    ...hours.projects.map(({ leadId }) => leadId),
  ]);
  const stages = stagesOf(steps, { requester, amount, hours }, candidatesWithout(candidates, increasedByIds));

  const round = await db
    .insertInto("approvalRounds")
    .values({ subject, subjectId: id, requesterId, increasedByIds, submittedAt: now, ...inboxLineOf(submission) })
    .returning(["id", "subject", "subjectId", "requesterId"])
    .executeTakeFirstOrThrow();
  const stored = await db
    .insertInto("approvalSteps")
    .values(
      stages.flatMap((stage, index) =>
        stage.map((step) => ({
          roundId: round.id,
          position: index + 1,
          ...approverColumns(step),
          ...partColumns(step.projects),
          forManager: step.forManager,
          status: index === 0 ? "waiting" : "upcoming",
          reachedAt: index === 0 ? now : null,
        })),
      ),
    )
    .returning(["id", "status", "approverId"])
    .execute();

  const ownStep = stored.find(({ status, approverId }) => status === "waiting" && approverId === member.id);
  if (ownStep && submitsAsManager(member, requester)) {
    await decide(context, { stepId: ownStep.id, decision: "approved", comment: "" });
  } else {
    await askApprovers(context, [{ ...round, requesterName: requester.name }]);
  }
}

/** Starts a new round for a record whose amount the member has increased. Nobody who increased it may decide that round. */
export async function restartApproval(context: MemberContext, submission: Submission): Promise<void> {
  const dropped = await dropApproval(context, submission.id);
  await startApproval(context, submission, [...(dropped?.increasedByIds ?? []), context.member.id]);
}
