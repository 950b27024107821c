import "./contracts/fields.ts";
import "./roster/fields.ts";
import type { Dated } from "@hr/rules/calendar/dated";
import { parseInput } from "@hr/rules/input/parse-input";
import { scheduleInput } from "@hr/rules/schedules/schedule";
import { shiftInput, type ShiftHours } from "@hr/rules/schedules/shift";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { CARRY_FORWARD } from "../people/terms-fields.ts";
import { listSchedules, listShifts } from "./queries.ts";
import { removeScheduleVersion, saveSchedule } from "./save-schedule.ts";
import { removeShiftVersion, saveShift } from "./save-shift.ts";
import { ClockRangeInput, ShiftColourType, ShiftHoursType } from "./types.ts";

const ShiftVersionType = builder.objectRef<Dated<ShiftHours>>("ShiftVersion").implement({
  fields: (t) => ({
    validFrom: t.expose("validFrom", { type: "Date" }),
    hours: t.field({ type: ShiftHoursType, resolve: (version) => version }),
  }),
});

const ShiftType = builder.simpleObject("Shift", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    name: t.string(),
    label: t.string(),
    colour: t.field({ type: ShiftColourType }),
    active: t.boolean(),
    versions: t.field({ type: [ShiftVersionType], description: "In order of date. The first is from 1900-01-01." }),
  }),
});

const ShiftHoursInput = builder.inputType("ShiftHoursInput", {
  fields: (t) => ({
    morning: t.int({ defaultValue: 0 }),
    afternoon: t.int({ defaultValue: 0 }),
    intervals: t.field({ type: [ClockRangeInput], defaultValue: [] }),
    entryWindow: t.field({ type: ClockRangeInput, required: false }),
    graceMinutes: t.int({ required: false }),
    roundingMinutes: t.int({ defaultValue: 0 }),
    paidBreakMinutes: t.int({ defaultValue: 0 }),
    clocksPerDay: t.int({ required: false }),
  }),
});

export const ShiftInputType = builder.inputType("ShiftInput", {
  fields: (t) => ({
    id: t.field({ type: "Id", required: false }),
    name: t.string(),
    label: t.string(),
    colour: t.field({ type: ShiftColourType }),
    active: t.boolean({ defaultValue: true }),
    validFrom: t.field({ type: "Date" }),
    carryForward: t.boolean(CARRY_FORWARD),
    hours: t.field({ type: ShiftHoursInput, required: false, description: "Left out, the versions stay." }),
  }),
});

const ScheduleVersionType = builder.simpleObject("ScheduleVersion", {
  fields: (t) => ({
    validFrom: t.field({ type: "Date" }),
    days: t.stringList({ description: "Each is a shift's id, `free` or `rest`. A cycle of seven starts on Monday." }),
    worksHolidays: t.boolean(),
  }),
});

const ScheduleType = builder.simpleObject("Schedule", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    name: t.string(),
    active: t.boolean(),
    isDefault: t.boolean(),
    versions: t.field({ type: [ScheduleVersionType] }),
  }),
});

const CycleInput = builder.inputType("CycleInput", {
  fields: (t) => ({ days: t.stringList(), worksHolidays: t.boolean({ defaultValue: false }) }),
});

export const ScheduleInputType = builder.inputType("ScheduleInput", {
  fields: (t) => ({
    id: t.field({ type: "Id", required: false }),
    name: t.string(),
    active: t.boolean({ defaultValue: true }),
    isDefault: t.boolean({ defaultValue: false }),
    validFrom: t.field({ type: "Date" }),
    carryForward: t.boolean(CARRY_FORWARD),
    cycle: t.field({ type: CycleInput, required: false, description: "Left out, the versions stay." }),
  }),
});

builder.queryFields((t) => ({
  shifts: t.field({ type: [ShiftType], resolve: (_, _args, request) => asMember(request, listShifts) }),
  schedules: t.field({ type: [ScheduleType], resolve: (_, _args, request) => asMember(request, listSchedules) }),
}));

builder.mutationFields((t) => ({
  saveShift: t.field({
    type: "Id",
    args: { input: t.arg({ type: ShiftInputType }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => saveShift(context, parseInput(shiftInput, input))),
  }),
  saveSchedule: t.field({
    type: "Id",
    args: { input: t.arg({ type: ScheduleInputType }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => saveSchedule(context, parseInput(scheduleInput, input))),
  }),
  removeShiftVersion: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }), validFrom: t.arg({ type: "Date" }) },
    resolve: (_, args, request) => asMember(request, (context) => removeShiftVersion(context, args)),
  }),
  removeScheduleVersion: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }), validFrom: t.arg({ type: "Date" }) },
    resolve: (_, args, request) => asMember(request, (context) => removeScheduleVersion(context, args)),
  }),
}));
