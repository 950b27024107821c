import { ROUND_STATUSES } from "@hr/rules/approvals/round-lifecycle";
import { STEP_STATUSES } from "@hr/rules/approvals/step-lifecycle";
import { SUBJECTS } from "@hr/rules/approvals/subjects";
import { builder } from "../../graphql/builder.ts";

export const SubjectType = builder.enumType("Subject", { values: SUBJECTS });
export const RoundStatusType = builder.enumType("ApprovalRoundStatus", { values: ROUND_STATUSES });
const StepStatusType = builder.enumType("ApprovalStepStatus", { values: STEP_STATUSES });

const SubmissionType = builder.simpleInterface("Submission", {
  fields: (t) => ({
    subject: t.field({ type: SubjectType }),
    subjectId: t.field({ type: "Id" }),
    requesterId: t.field({ type: "Id" }),
    requesterName: t.string(),
    submittedAt: t.field({ type: "Instant" }),
    title: t.string(),
    start: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
    amount: t.field({ type: "MinorUnits", nullable: true }),
    minutes: t.int({ nullable: true }),
    days: t.float({ nullable: true }),
    warnings: t.int(),
  }),
});

export const InboxItemType = builder.simpleObject("InboxItem", {
  interfaces: [SubmissionType],
  fields: (t) => ({
    stepId: t.field({ type: "Id" }),
    isPart: t.boolean({
      description: "It is about a week's hours on the projects in its title, and not the whole week.",
    }),
    approverId: t.field({ type: "Id", nullable: true, description: "Null when it waits for anyone in HR." }),
    approverName: t.string({ nullable: true }),
  }),
});

const StepType = builder.simpleObject("ApprovalStep", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    status: t.field({ type: StepStatusType }),
    approverName: t.string({ nullable: true, description: "Null when it is for anyone in HR." }),
    delegateName: t.string({ nullable: true, description: "Who stands in for the approver today." }),
    projectNames: t.stringList({ description: "Whose hours the step is about. Empty for the whole request." }),
    projectMinutes: t.int({ nullable: true }),
    hasNobody: t.boolean({ description: "It waits, and there is nobody who may decide it." }),
    reachedAt: t.field({ type: "Instant", nullable: true }),
    reassignedByName: t.string({ nullable: true }),
    decidedByName: t.string({ nullable: true }),
    onBehalfOfName: t.string({ nullable: true }),
    decidedAt: t.field({ type: "Instant", nullable: true }),
    comment: t.string(),
  }),
});

const RoundType = builder.simpleObject("ApprovalRound", {
  interfaces: [SubmissionType],
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    status: t.field({ type: RoundStatusType }),
    raisedByName: t.string({ nullable: true, description: "The HR member whose amendment started the round." }),
    endedAt: t.field({ type: "Instant", nullable: true }),
    steps: t.field({ type: [StepType] }),
  }),
});

export const HistoryType = builder.simpleObject("ApprovalHistory", {
  fields: (t) => ({
    rounds: t.field({ type: [RoundType], description: "Newest first. A record never submitted has none." }),
    seesRecord: t.boolean({ description: "False for an approver from outside the team once the record has changed." }),
    stepToReassign: t.field({
      type: "Id",
      nullable: true,
      description: "The waiting step, if the caller may give it to someone else.",
    }),
    stepToDecide: t.field({
      type: "Id",
      nullable: true,
      description: "The waiting step, if the caller may decide it.",
    }),
  }),
});
