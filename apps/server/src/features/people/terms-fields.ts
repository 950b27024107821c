import { parseInput } from "@hr/rules/input/parse-input";
import { assignmentInput, termsInput } from "@hr/rules/people/inputs";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { assignTerms } from "./assign-terms.ts";
import { removeTerms } from "./remove-terms.ts";
import { saveTerms } from "./save-terms.ts";
import { listTerms } from "./terms.ts";

const DayPatternType = builder.simpleObject("DayPattern", {
  description: "The minutes expected in each half of a day.",
  fields: (t) => ({ morning: t.int(), afternoon: t.int() }),
});

const TermsType = builder.simpleObject("Terms", {
  fields: (t) => ({
    validFrom: t.field({ type: "Date", description: "1900-01-01 for a person's first terms." }),
    siteId: t.field({ type: "Id" }),
    siteName: t.string(),
    scheduleId: t.field({ type: "Id", nullable: true }),
    scheduleName: t.string({ nullable: true }),
    cycleStart: t.field({ type: "Date", description: "A date on which the person is on the first day of the cycle." }),
    pattern: t.field({
      type: [DayPatternType],
      description: "Seven days, Monday first. With a schedule, its first seven.",
    }),
    contractId: t.field({ type: "Id" }),
    contractName: t.string(),
    exemptFromClocking: t.boolean(),
    keepsTimesheet: t.boolean(),
  }),
});

const DayPatternInput = builder.inputType("DayPatternInput", {
  fields: (t) => ({ morning: t.int(), afternoon: t.int() }),
});

export const CARRY_FORWARD = {
  defaultValue: false,
  description: "Whatever starts later takes over each changed value, until one has a value of its own.",
};

export const TermsInputType = builder.inputType("TermsInput", {
  fields: (t) => ({
    memberId: t.field({ type: "Id" }),
    validFrom: t.field({ type: "Date" }),
    siteId: t.field({ type: "Id" }),
    scheduleId: t.field({ type: "Id", required: false, description: "Left out, it stays unless the pattern changes." }),
    cycleStart: t.field({ type: "Date", required: false }),
    pattern: t.field({ type: [DayPatternInput], required: false }),
    contractId: t.field({ type: "Id", required: false }),
    exemptFromClocking: t.boolean({ defaultValue: false }),
    keepsTimesheet: t.boolean({ required: false, description: "Left out, it stays." }),
    carryForward: t.boolean(CARRY_FORWARD),
  }),
});

const GroupInput = builder.inputType("AssignedGroupInput", {
  fields: (t) => ({
    memberIds: t.field({ type: ["Id"] }),
    cycleStart: t.field({
      type: "Date",
      required: false,
      description: "A date on which they are on the cycle's first day.",
    }),
  }),
});

export const AssignmentInputType = builder.inputType("AssignmentInput", {
  fields: (t) => ({
    validFrom: t.field({ type: "Date" }),
    scheduleId: t.field({
      type: "Id",
      required: false,
      description: "Left out, it stays. Null gives people their own hours.",
    }),
    contractId: t.field({ type: "Id", required: false }),
    groups: t.field({ type: [GroupInput] }),
  }),
});

builder.queryField("terms", (t) =>
  t.field({
    type: [TermsType],
    args: { memberId: t.arg({ type: "Id" }) },
    async resolve(_, { memberId }, request) {
      const history = await asMember(request, (context) => listTerms(context, memberId));
      return history.map((terms) => ({ ...terms, pattern: terms.week }));
    },
  }),
);

builder.mutationFields((t) => ({
  saveTerms: t.boolean({
    args: { input: t.arg({ type: TermsInputType }) },
    async resolve(_, { input }, request) {
      await asMember(request, (context) => saveTerms(context, parseInput(termsInput, input)));
      return true;
    },
  }),
  assignTerms: t.int({
    description: "Gives many people a schedule or a contract. Answers for how many of them something changed.",
    args: { input: t.arg({ type: AssignmentInputType }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => assignTerms(context, parseInput(assignmentInput, input))),
  }),
  removeTerms: t.boolean({
    args: { memberId: t.arg({ type: "Id" }), validFrom: t.arg({ type: "Date" }) },
    async resolve(_, args, request) {
      await asMember(request, (context) => removeTerms(context, args));
      return true;
    },
  }),
}));
