import { delegationInput } from "@hr/rules/approvals/delegation";
import { parseInput } from "@hr/rules/input/parse-input";
import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { listDelegations } from "./delegations.ts";
import { endDelegation } from "./end-delegation.ts";
import { nameDelegate } from "./name-delegate.ts";

const DelegationType = builder.simpleObject("Delegation", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    delegateName: t.string(),
    start: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
  }),
});

const DelegationInput = builder.inputType("DelegationInput", {
  fields: (t) => ({
    delegateId: t.field({ type: "Id" }),
    start: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
  }),
});

builder.queryField("delegations", (t) =>
  t.field({
    description: "The caller's own delegations that have not ended.",
    type: [DelegationType],
    resolve: (_, _args, request) => asMember(request, listDelegations),
  }),
);

builder.mutationFields((t) => ({
  nameDelegate: t.field({
    type: "Id",
    args: { input: t.arg({ type: DelegationInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => nameDelegate(context, parseInput(delegationInput, input))),
  }),
  endDelegation: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => endDelegation(context, id)),
  }),
}));
