import { APPROVER_KINDS, WORKFLOW_SCOPES, workflowInput } from "@hr/rules/approvals/workflow";
import { parseInput } from "@hr/rules/input/parse-input";
import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { loadFallbackApprover, setFallbackApprover } from "../routing/fallback-approver.ts";
import { SubjectType } from "../types.ts";
import { previewRoute } from "./preview-route.ts";
import { saveWorkflow } from "./save-workflow.ts";
import { listWorkflows } from "./workflow-queries.ts";

const KindType = builder.enumType("ApproverKind", { values: APPROVER_KINDS });
const ScopeType = builder.enumType("WorkflowScope", { values: WORKFLOW_SCOPES });

const StepType = builder.simpleObject("WorkflowStep", {
  fields: (t) => ({
    kind: t.field({ type: KindType }),
    personId: t.field({ type: "Id", nullable: true }),
    personName: t.string({ nullable: true, description: "What to call an approver other than the manager or HR." }),
    amountOver: t.field({ type: "MinorUnits", nullable: true }),
  }),
});

const WorkflowType = builder.simpleObject("Workflow", {
  fields: (t) => ({
    subject: t.field({ type: SubjectType }),
    organisationSteps: t.field({ type: [StepType] }),
    teamSteps: t.field({ type: [StepType], description: "Added by the caller for their own team. They run first." }),
  }),
});

const RouteStopType = builder.simpleObject("RouteStop", {
  fields: (t) => ({
    position: t.int({ description: "Stops of the same position are asked at the same time." }),
    approverName: t.string({ nullable: true, description: "Null for anyone in HR." }),
    projectNames: t.stringList({ description: "Whose hours are decided here. Empty for the whole request." }),
    hasNobody: t.boolean(),
  }),
});

const FallbackType = builder.simpleObject("FallbackApprover", {
  fields: (t) => ({ id: t.field({ type: "Id" }), name: t.string() }),
});

const StepInput = builder.inputType("WorkflowStepInput", {
  fields: (t) => ({
    kind: t.field({ type: KindType }),
    personId: t.field({ type: "Id", required: false }),
    amountOver: t.field({ type: "MinorUnits", required: false, description: "The step is skipped below this." }),
  }),
});

const WorkflowInput = builder.inputType("WorkflowInput", {
  fields: (t) => ({
    subject: t.field({ type: SubjectType }),
    scope: t.field({ type: ScopeType }),
    steps: t.field({ type: [StepInput] }),
  }),
});

builder.queryFields((t) => ({
  workflows: t.field({
    type: [WorkflowType],
    resolve: (_, _args, request) => asMember(request, listWorkflows),
  }),
  routePreview: t.field({
    type: [RouteStopType],
    args: {
      draft: t.arg({ type: WorkflowInput }),
      requesterId: t.arg({ type: "Id" }),
      amount: t.arg({ type: "MinorUnits", defaultValue: 0 }),
    },
    resolve: (_, args, request) =>
      asMember(request, (context) => previewRoute(context, { ...args, draft: parseInput(workflowInput, args.draft) })),
  }),
  fallbackApprover: t.field({
    type: FallbackType,
    nullable: true,
    resolve: (_, _args, request) => asMember(request, loadFallbackApprover),
  }),
}));

builder.mutationFields((t) => ({
  saveWorkflow: t.field({
    type: SubjectType,
    args: { input: t.arg({ type: WorkflowInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => saveWorkflow(context, parseInput(workflowInput, input))),
  }),
  setFallbackApprover: t.field({
    type: "Id",
    nullable: true,
    args: { approverId: t.arg({ type: "Id", required: false }) },
    resolve: (_, { approverId }, request) =>
      asMember(request, (context) => setFallbackApprover(context, approverId ?? null)),
  }),
}));
