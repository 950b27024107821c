import { decisionInput, DECISIONS } from "@hr/rules/approvals/decision";
import { parseInput } from "@hr/rules/input/parse-input";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../graphql/paging.ts";
import { decide } from "./decide.ts";
import "./delegations/delegation-fields.ts";
import { loadHistory } from "./history.ts";
import { countInbox, INBOX_SCOPES, listInbox } from "./inbox.ts";
import { reassignStep } from "./routing/reassign-step.ts";
import { HistoryType, InboxItemType, SubjectType } from "./types.ts";
import { withdrawRequest } from "./withdraw-request.ts";
import "./workflows/workflow-fields.ts";

const DecisionType = builder.enumType("Decision", { values: DECISIONS });
const InboxScopeType = builder.enumType("InboxScope", { values: INBOX_SCOPES });

export const InboxCountType = builder.simpleObject("InboxCount", {
  fields: (t) => ({ subject: t.field({ type: SubjectType }), count: t.int() }),
});

builder.queryFields((t) => ({
  inbox: t.field({
    description: "What the caller may decide now. For HR that includes what waits for others.",
    type: pageType(InboxItemType),
    args: {
      waitingFor: t.arg({ type: InboxScopeType, defaultValue: "anyone" }),
      subject: t.arg({ type: SubjectType, required: false }),
      page: t.arg(PAGE_ARGUMENT),
    },
    resolve: (_, args, request) => asMember(request, (context) => listInbox(context, args)),
  }),
  inboxCounts: t.field({
    type: [InboxCountType],
    args: { waitingFor: t.arg({ type: InboxScopeType, defaultValue: "anyone" }) },
    resolve: (_, { waitingFor }, request) => asMember(request, (context) => countInbox(context, waitingFor)),
  }),
  approvalHistory: t.field({
    type: HistoryType,
    args: {
      subjectId: t.arg({ type: "Id" }),
      stepId: t.arg({
        type: "Id",
        required: false,
        description: "The step to decide or reassign, where several wait.",
      }),
    },
    resolve: (_, { subjectId, stepId }, request) =>
      asMember(request, (context) => loadHistory(context, subjectId, stepId)),
  }),
}));

builder.mutationFields((t) => ({
  decide: t.field({
    type: "Id",
    args: {
      stepId: t.arg({ type: "Id" }),
      decision: t.arg({ type: DecisionType }),
      comment: t.arg.string({ defaultValue: "" }),
    },
    resolve: (_, args, request) => asMember(request, (context) => decide(context, parseInput(decisionInput, args))),
  }),
  reassignStep: t.field({
    type: "Id",
    args: { stepId: t.arg({ type: "Id" }), approverId: t.arg({ type: "Id" }) },
    resolve: (_, args, request) => asMember(request, (context) => reassignStep(context, args)),
  }),
  withdrawRequest: t.field({
    type: "Id",
    args: { subjectId: t.arg({ type: "Id" }) },
    resolve: (_, { subjectId }, request) => asMember(request, (context) => withdrawRequest(context, subjectId)),
  }),
}));
