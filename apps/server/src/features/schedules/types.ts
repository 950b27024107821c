import { DAY_KINDS } from "@hr/rules/schedules/planned-day";
import { SHIFT_COLOURS } from "@hr/rules/schedules/shift";
import { builder } from "../../graphql/builder.ts";

export const ClockRangeType = builder.simpleObject("ClockRange", {
  description: "Minutes from the day's midnight, so 22:00 to 06:00 is 1320 to 1800.",
  fields: (t) => ({ start: t.int(), end: t.int() }),
});

export const ClockRangeInput = builder.inputType("ClockRangeInput", {
  fields: (t) => ({ start: t.int(), end: t.int() }),
});

export const StretchType = builder.simpleObject("Stretch", {
  description: "Two instants, in whole minutes since 1970.",
  fields: (t) => ({ start: t.int(), end: t.int() }),
});

export const ShiftColourType = builder.enumType("ShiftColour", { values: SHIFT_COLOURS });
export const DayKindType = builder.enumType("DayKind", { values: DAY_KINDS });

export const ShiftNameType = builder.simpleObject("ShiftName", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    name: t.string(),
    label: t.string(),
    colour: t.field({ type: ShiftColourType }),
  }),
});

export const ShiftHoursType = builder.simpleObject("ShiftHours", {
  description: "A timed shift has intervals. A flexible one has only the minutes of its two halves.",
  fields: (t) => ({
    morning: t.int(),
    afternoon: t.int(),
    intervals: t.field({ type: [ClockRangeType] }),
    entryWindow: t.field({ type: ClockRangeType, nullable: true }),
    graceMinutes: t.int({ nullable: true }),
    roundingMinutes: t.int(),
    paidBreakMinutes: t.int(),
    clocksPerDay: t.int({ nullable: true }),
  }),
});

export const CountingRulesType = builder.simpleObject("CountingRules", {
  fields: (t) => ({
    edgeMinutes: t.int(),
    graceMinutes: t.int(),
    lunchMinutes: t.int(),
    creditsPunchedTrips: t.boolean(),
    creditsSmartWorking: t.boolean(),
    lateSmartWorkingNeedsApproval: t.boolean(),
  }),
});

export const PlannedDayType = builder.simpleObject("PlannedDay", {
  fields: (t) => ({
    date: t.field({ type: "Date" }),
    kind: t.field({ type: DayKindType }),
    shift: t.field({
      type: ShiftNameType,
      nullable: true,
      description: "Empty on a day off, and for a person's own hours.",
    }),
    hours: t.field({ type: ShiftHoursType }),
    holiday: t.string({ nullable: true }),
    holidayMinutes: t.int({
      description: "The hours that a holiday takes the place of. Zero if the holiday is worked.",
    }),
  }),
});
