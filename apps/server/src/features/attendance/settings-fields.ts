import { attendanceSettingsInput, smartWorkingAllowanceInput } from "@hr/rules/attendance/settings";
import { parseInput } from "@hr/rules/input/parse-input";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../graphql/paging.ts";
import { saveAttendanceSettings } from "./save-settings.ts";
import { loadSettingsToEdit } from "./settings-queries.ts";
import { listAllowances } from "./smart-working/queries.ts";
import { saveAllowance } from "./smart-working/save-allowance.ts";

const SettingsType = builder.simpleObject("AttendanceSettings", {
  fields: (t) => ({
    voucherHours: t.float(),
    tripsEarnVouchers: t.boolean(),
    overtimeToleranceMinutes: t.int(),
    smartWorkingDays: t.int(),
    trackedFrom: t.field({
      type: "Date",
      nullable: true,
      description: "Without it, the day on which each person was added.",
    }),
  }),
});

const SettingsInput = builder.inputType("AttendanceSettingsInput", {
  fields: (t) => ({
    voucherHours: t.float(),
    overtimeToleranceMinutes: t.int(),
    smartWorkingDays: t.int(),
    trackedFrom: t.field({ type: "Date", required: false }),
    tripsEarnVouchers: t.boolean({ required: false }),
  }),
});

const AllowanceType = builder.simpleObject("SmartWorkingAllowance", {
  fields: (t) => ({
    memberId: t.field({ type: "Id" }),
    name: t.string(),
    fromMonth: t.field({ type: "Month" }),
    days: t.int(),
  }),
});

builder.queryFields((t) => ({
  attendanceSettings: t.field({
    type: SettingsType,
    resolve: (_, _args, request) => asMember(request, loadSettingsToEdit),
  }),
  smartWorkingAllowances: t.field({
    type: pageType(AllowanceType),
    args: { page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, { page }, request) => asMember(request, (context) => listAllowances(context, page)),
  }),
}));

builder.mutationFields((t) => ({
  saveAttendanceSettings: t.boolean({
    args: { input: t.arg({ type: SettingsInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => saveAttendanceSettings(context, parseInput(attendanceSettingsInput, input))),
  }),
  saveSmartWorkingAllowance: t.boolean({
    args: { memberId: t.arg({ type: "Id" }), fromMonth: t.arg({ type: "Month" }), days: t.arg.int() },
    resolve: (_, args, request) =>
      asMember(request, (context) => saveAllowance(context, parseInput(smartWorkingAllowanceInput, args))),
  }),
  deleteSmartWorkingAllowance: t.boolean({
    args: { memberId: t.arg({ type: "Id" }), fromMonth: t.arg({ type: "Month" }) },
    resolve: (_, args, request) => asMember(request, (context) => saveAllowance(context, { ...args, days: null })),
  }),
}));
