import { yearField } from "@hr/rules/input/fields";
import { parseInput } from "@hr/rules/input/parse-input";
import { adjustmentInput, balanceAnswers, personalAllowanceInput } from "@hr/rules/leave/inputs";
import { LINE_KINDS } from "@hr/rules/leave/ledger";
import { BALANCE_MEANINGS } from "@hr/rules/leave/opening-balance";
import { asMember, asWritingTask } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { tableType } from "../../../graphql/tables.ts";
import { HourFractionType, ImportInput, ImportReportType } from "../../../imports/fields.ts";
import { runImport } from "../../../imports/run-import.ts";
import { PEOPLE_TABLE_ARGUMENTS } from "../../people/filter-fields.ts";
import { BalancePolicyType, LeaveUnitType } from "../categories/category-fields.ts";
import { adjustLeaveBalance } from "./adjust-balance.ts";
import { listTeamBalances, loadBalances, loadLedger } from "./balances.ts";
import { openingBalancesImport } from "./import-opening-balances.ts";
import { setLeaveAllowance } from "./set-allowance.ts";

const LedgerLineKindType = builder.enumType("LedgerLineKind", { values: LINE_KINDS });

const LeaveExpiryType = builder.simpleObject("LeaveExpiry", {
  fields: (t) => ({ date: t.field({ type: "Date" }), amount: t.float() }),
});

export const LeaveBalanceType = builder.simpleObject("LeaveBalance", {
  description: "The parts, from `carried` to `pending`, have their sign and add up to `left`.",
  fields: (t) => ({
    categoryId: t.field({ type: "Id" }),
    categoryName: t.string(),
    unit: t.field({ type: LeaveUnitType }),
    carried: t.float(),
    granted: t.float(),
    adjusted: t.float(),
    expired: t.float(),
    taken: t.float(),
    pending: t.float(),
    left: t.float(),
    forecast: t.float({ description: "What will be left at the year's end, if nothing more is booked." }),
    nextExpiry: t.field({ type: LeaveExpiryType, nullable: true }),
  }),
});

const PersonBalancesType = builder.simpleObject("PersonBalances", {
  fields: (t) => ({ id: t.field({ type: "Id" }), name: t.string(), balances: t.field({ type: [LeaveBalanceType] }) }),
});

const BalanceTotalsType = builder.simpleObject("BalanceTotals", {
  fields: (t) => ({ rows: t.int(), left: t.floatList({ description: "In the order of each person's balances." }) }),
});

const LedgerLineType = builder.simpleObject("LedgerLine", {
  fields: (t) => ({
    kind: t.field({ type: LedgerLineKindType }),
    date: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
    amount: t.float(),
    upcoming: t.boolean({ description: "In the forecast, and not yet in the balance." }),
    requestId: t.field({ type: "Id", nullable: true }),
    reason: t.string({ nullable: true }),
  }),
});

const LeaveLedgerType = builder.simpleObject("LeaveLedger", {
  fields: (t) => ({
    memberName: t.string(),
    year: t.int(),
    firstYear: t.int(),
    policy: t.field({ type: BalancePolicyType }),
    usualAllowance: t.float({ description: "What the category or the contract gives, for the person's working week." }),
    personalAllowance: t.float({ nullable: true }),
    balance: t.field({ type: LeaveBalanceType }),
    lines: t.field({ type: [LedgerLineType] }),
  }),
});

const AdjustmentInput = builder.inputType("LeaveAdjustmentInput", {
  fields: (t) => ({
    memberId: t.field({ type: "Id" }),
    categoryId: t.field({ type: "Id" }),
    amount: t.float(),
    date: t.field({ type: "Date" }),
    reason: t.string(),
  }),
});

const AllowanceInput = builder.inputType("LeaveAllowanceInput", {
  fields: (t) => ({
    memberId: t.field({ type: "Id" }),
    categoryId: t.field({ type: "Id" }),
    year: t.int(),
    allowance: t.float({ required: false, description: "Without it, the usual one applies again." }),
  }),
});

const BalanceMeaningType = builder.enumType("BalanceMeaning", { values: BALANCE_MEANINGS });

const BalanceAnswersInput = builder.inputType("BalanceAnswersInput", {
  description: "Each field answers the report's question of the same name.",
  fields: (t) => ({
    date: t.field({ type: "Date", required: false, description: "When the figures stand. By default 1 January." }),
    meaning: t.field({ type: BalanceMeaningType, required: false }),
    hourFraction: t.field({ type: HourFractionType, required: false }),
  }),
});

builder.queryFields((t) => ({
  leaveBalances: t.field({
    type: PersonBalancesType,
    args: { memberId: t.arg({ type: "Id" }) },
    resolve: (_, { memberId }, request) => asMember(request, (context) => loadBalances(context, memberId)),
  }),
  teamLeaveBalances: t.field({
    type: tableType(PersonBalancesType, BalanceTotalsType),
    args: { search: t.arg.string({ defaultValue: "" }), ...PEOPLE_TABLE_ARGUMENTS },
    resolve: (_, args, request) => asMember(request, (context) => listTeamBalances(context, args)),
  }),
  leaveLedger: t.field({
    type: LeaveLedgerType,
    args: { memberId: t.arg({ type: "Id" }), categoryId: t.arg({ type: "Id" }), year: t.arg.int({ required: false }) },
    resolve: (_, { memberId, categoryId, year }, request) =>
      asMember(request, (context) =>
        loadLedger(context, memberId, { categoryId, year: parseInput(yearField.nullish(), year) }),
      ),
  }),
}));

builder.mutationFields((t) => ({
  adjustLeaveBalance: t.field({
    type: "Id",
    args: { input: t.arg({ type: AdjustmentInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => adjustLeaveBalance(context, parseInput(adjustmentInput, input))),
  }),
  setLeaveAllowance: t.field({
    type: "Id",
    args: { input: t.arg({ type: AllowanceInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => setLeaveAllowance(context, parseInput(personalAllowanceInput, input))),
  }),
  importOpeningBalances: t.field({
    type: ImportReportType,
    args: { input: t.arg({ type: ImportInput }), answers: t.arg({ type: BalanceAnswersInput, defaultValue: {} }) },
    resolve: (_, { input, answers }, request) =>
      asWritingTask(request, (task) =>
        runImport(task, openingBalancesImport(parseInput(balanceAnswers, answers)), input),
      ),
  }),
}));
