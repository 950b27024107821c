import { MAX_SENT_PUNCHES, SENT_PUNCH_STATUSES } from "@hr/rules/terminals/sent-punch";
import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { sendPunches } from "./send-punches.ts";

const SentPunchInput = builder.inputType("SentPunchInput", {
  description:
    "Names its person in exactly one way. Every value is text, so that a wrong one spoils only its own punch.",
  fields: (t) => ({
    badgeNumber: t.string({ required: false }),
    payrollNumber: t.string({ required: false }),
    memberId: t.string({ required: false }),
    at: t.string({
      required: false,
      description: "Needed. A moment with its offset, as in 2027-03-01T08:30:00+01:00.",
    }),
    kind: t.string({ required: false, description: "`in` or `out`. Without it, the person's day decides." }),
  }),
});

const StatusType = builder.enumType("SentPunchStatus", { values: SENT_PUNCH_STATUSES });

const ResultType = builder.simpleObject("SentPunchResult", {
  fields: (t) => ({
    status: t.field({
      type: StatusType,
      description: "Only a refused punch is not stored. HR resolves a waiting one.",
    }),
    reason: t.string({ nullable: true, description: "A refusal's code, or else a `FilePunchOutcome`." }),
    field: t.string({ nullable: true, description: "The value at fault in a refused punch." }),
  }),
});

builder.mutationField("sendPunches", (t) =>
  t.field({
    type: [ResultType],
    description: `For an API key only. Takes up to ${MAX_SENT_PUNCHES} punches in any order, and answers each. A repeat changes nothing.`,
    args: { punches: t.arg({ type: [SentPunchInput] }) },
    resolve: (_, { punches }, request) => asMember(request, (context) => sendPunches(context, punches)),
  }),
);
