import { decisionInput, DECISIONS } from "@hr/rules/approvals/decision";
import { SUBJECTS } from "@hr/rules/approvals/subjects";
import { parseInput } from "@hr/rules/input/parse-input";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../graphql/paging.ts";
import { decide } from "./decide.ts";
import { loadInbox } from "./queries.ts";

const SubjectType = builder.enumType("Subject", { values: SUBJECTS });
const DecisionType = builder.enumType("Decision", { values: DECISIONS });

const InboxItemType = builder.simpleObject("InboxItem", {
  fields: (t) => ({
    stepId: t.field({ type: "Id" }),
    subject: t.field({ type: SubjectType }),
    subjectId: t.field({ type: "Id" }),
    requesterName: t.string(),
  }),
});

builder.queryField("inbox", (t) =>
  t.field({
    type: pageType(InboxItemType),
    args: { page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, { page }, request) => asMember(request, (context) => loadInbox(context, page)),
  }),
);

builder.mutationField("decide", (t) =>
  t.field({
    type: "Id",
    args: {
      stepId: t.arg({ type: "Id" }),
      decision: t.arg({ type: DecisionType }),
      comment: t.arg.string({ defaultValue: "" }),
    },
    resolve: (_, args, request) => asMember(request, (context) => decide(context, parseInput(decisionInput, args))),
  }),
);
