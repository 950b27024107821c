import { parseInput } from "@hr/rules/input/parse-input";
import { assignmentInput, termsInput } from "@hr/rules/people/inputs";
import { contractInput } from "@hr/rules/schedules/contract";
import { scheduleInput } from "@hr/rules/schedules/schedule";
import { shiftInput } from "@hr/rules/schedules/shift";
import { taskOf } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { AssignmentInputType, TermsInputType } from "../../people/terms-fields.ts";
import { ContractInputType } from "../../schedules/contracts/fields.ts";
import { ScheduleInputType, ShiftInputType } from "../../schedules/fields.ts";
import { PayItemRowType } from "../settings-fields.ts";
import { previewChange } from "./preview-change.ts";
import { tryAssignment, tryContract, trySchedule, tryShift, tryTerms } from "./trials.ts";

const MoveType = builder.simpleObject("PayMove", {
  fields: (t) => ({
    from: t.field({ type: PayItemRowType, nullable: true, description: "Empty for what was not counted." }),
    to: t.field({ type: PayItemRowType, nullable: true, description: "Empty for what would no longer count." }),
    amount: t.int({ description: "Minutes, or days for trips, smart working and meal vouchers." }),
    people: t.int(),
  }),
});

const PreviewType = builder.simpleObject("RulePreview", {
  description: "What a change would have done to last month, had it been in force.",
  fields: (t) => ({
    month: t.field({ type: "Month" }),
    people: t.int({ description: "How many people's totals would differ." }),
    moves: t.field({ type: [MoveType] }),
  }),
});

builder.queryFields((t) => ({
  previewShift: t.field({
    type: PreviewType,
    args: { input: t.arg({ type: ShiftInputType }) },
    resolve: (_, { input }, request) =>
      previewChange(taskOf(request), (context) => tryShift(context, parseInput(shiftInput, input))),
  }),
  previewSchedule: t.field({
    type: PreviewType,
    args: { input: t.arg({ type: ScheduleInputType }) },
    resolve: (_, { input }, request) =>
      previewChange(taskOf(request), (context) => trySchedule(context, parseInput(scheduleInput, input))),
  }),
  previewContract: t.field({
    type: PreviewType,
    args: { input: t.arg({ type: ContractInputType }) },
    resolve: (_, { input }, request) =>
      previewChange(taskOf(request), (context) => tryContract(context, parseInput(contractInput, input))),
  }),
  previewAssignment: t.field({
    type: PreviewType,
    args: { input: t.arg({ type: AssignmentInputType }) },
    resolve: (_, { input }, request) =>
      previewChange(taskOf(request), (context) => tryAssignment(context, parseInput(assignmentInput, input))),
  }),
  previewTerms: t.field({
    type: PreviewType,
    args: { input: t.arg({ type: TermsInputType }) },
    resolve: (_, { input }, request) =>
      previewChange(taskOf(request), (context) => tryTerms(context, parseInput(termsInput, input))),
  }),
}));
