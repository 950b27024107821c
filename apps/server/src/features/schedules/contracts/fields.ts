import type { Dated } from "@hr/rules/calendar/dated";
import { parseInput } from "@hr/rules/input/parse-input";
import {
  BAND_DAYS,
  BAND_TIMES,
  contractInput,
  COUNTING_PERIODS,
  EXTRA_TIME_POLICIES,
  PART_MONTH_RULES,
  type ContractRules,
} from "@hr/rules/schedules/contract";
import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { CARRY_FORWARD } from "../../people/terms-fields.ts";
import { listContracts } from "../queries.ts";
import { ClockRangeInput, ClockRangeType } from "../types.ts";
import { removeContractVersion, saveContract } from "./save-contract.ts";

const PeriodType = builder.enumType("CountingPeriod", { values: COUNTING_PERIODS });
const PolicyType = builder.enumType("ExtraTimePolicy", { values: EXTRA_TIME_POLICIES });
const PartMonthType = builder.enumType("PartMonthRule", { values: PART_MONTH_RULES });
const BandTimeType = builder.enumType("BandTime", { values: BAND_TIMES });
const BandDayType = builder.enumType("BandDay", { values: BAND_DAYS });

const BandType = builder.simpleObject("PayBand", {
  fields: (t) => ({
    time: t.field({ type: BandTimeType }),
    days: t.field({ type: [BandDayType] }),
    clock: t.field({ type: ClockRangeType, nullable: true }),
    afterMinutes: t.int(),
    within: t.field({ type: PeriodType }),
    itemKey: t.string(),
  }),
});

const BandInput = builder.inputType("PayBandInput", {
  fields: (t) => ({
    time: t.field({ type: BandTimeType }),
    days: t.field({ type: [BandDayType], defaultValue: [] }),
    clock: t.field({ type: ClockRangeInput, required: false }),
    afterMinutes: t.int({ defaultValue: 0 }),
    within: t.field({ type: PeriodType, defaultValue: "day" }),
    itemKey: t.string(),
  }),
});

const AllowanceType = builder.simpleObject("ContractAllowance", {
  fields: (t) => ({ categoryId: t.field({ type: "Id" }), allowance: t.float() }),
});

const AllowanceInput = builder.inputType("ContractAllowanceInput", {
  fields: (t) => ({ categoryId: t.field({ type: "Id" }), allowance: t.float() }),
});

const RulesType = builder.simpleObject("ContractRules", {
  fields: (t) => ({
    edgeMinutes: t.int(),
    graceMinutes: t.int(),
    lunchMinutes: t.int(),
    creditsPunchedTrips: t.boolean(),
    creditsSmartWorking: t.boolean(),
    lateSmartWorkingNeedsApproval: t.boolean(),
    fullTimeWeekMinutes: t.int(),
    fullTimeDayMinutes: t.int(),
    countedBy: t.field({ type: PeriodType }),
    extraTime: t.field({ type: PolicyType }),
    bands: t.field({ type: [BandType] }),
    premiumsOnExtraTime: t.boolean(),
    smartWorkingOnDaysOff: t.boolean(),
    dailyRestMinutes: t.int({ nullable: true }),
    weeklyRestMinutes: t.int({ nullable: true }),
    averageWeekMinutes: t.int({ nullable: true }),
    averagedWeeks: t.int(),
    yearlyOvertimeMinutes: t.int({ nullable: true }),
    allowances: t.field({ type: [AllowanceType] }),
    leavePartMonth: t.field({ type: PartMonthType }),
    sixDayLeaveWeek: t.boolean(),
  }),
});

const RulesInput = builder.inputType("ContractRulesInput", {
  fields: (t) => ({
    edgeMinutes: t.int(),
    graceMinutes: t.int(),
    lunchMinutes: t.int(),
    creditsPunchedTrips: t.boolean(),
    creditsSmartWorking: t.boolean(),
    lateSmartWorkingNeedsApproval: t.boolean(),
    fullTimeWeekMinutes: t.int(),
    fullTimeDayMinutes: t.int(),
    countedBy: t.field({ type: PeriodType }),
    extraTime: t.field({ type: PolicyType }),
    bands: t.field({ type: [BandInput] }),
    premiumsOnExtraTime: t.boolean(),
    smartWorkingOnDaysOff: t.boolean({ defaultValue: false }),
    dailyRestMinutes: t.int({ required: false }),
    weeklyRestMinutes: t.int({ required: false }),
    averageWeekMinutes: t.int({ required: false }),
    averagedWeeks: t.int(),
    yearlyOvertimeMinutes: t.int({ required: false }),
    allowances: t.field({ type: [AllowanceInput] }),
    leavePartMonth: t.field({ type: PartMonthType, defaultValue: "byDays" }),
    sixDayLeaveWeek: t.boolean({ defaultValue: false }),
  }),
});

const VersionType = builder.objectRef<Dated<ContractRules>>("ContractVersion").implement({
  fields: (t) => ({
    validFrom: t.expose("validFrom", { type: "Date" }),
    rules: t.field({ type: RulesType, resolve: (version) => version }),
  }),
});

const ContractType = builder.simpleObject("Contract", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    name: t.string(),
    active: t.boolean(),
    isDefault: t.boolean(),
    versions: t.field({ type: [VersionType] }),
  }),
});

export const ContractInputType = builder.inputType("ContractInput", {
  fields: (t) => ({
    id: t.field({ type: "Id", required: false }),
    name: t.string(),
    active: t.boolean({ defaultValue: true }),
    isDefault: t.boolean({ defaultValue: false }),
    validFrom: t.field({ type: "Date" }),
    carryForward: t.boolean(CARRY_FORWARD),
    rules: t.field({ type: RulesInput, required: false, description: "Left out, the versions stay." }),
  }),
});

builder.queryField("contracts", (t) =>
  t.field({ type: [ContractType], resolve: (_, _args, request) => asMember(request, listContracts) }),
);

builder.mutationField("saveContract", (t) =>
  t.field({
    type: "Id",
    args: { input: t.arg({ type: ContractInputType }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => saveContract(context, parseInput(contractInput, input))),
  }),
);

builder.mutationField("removeContractVersion", (t) =>
  t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }), validFrom: t.arg({ type: "Date" }) },
    resolve: (_, args, request) => asMember(request, (context) => removeContractVersion(context, args)),
  }),
);
