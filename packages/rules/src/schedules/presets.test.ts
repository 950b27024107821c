import { describe, expect, test } from "vitest";
import { EARLY, FLEXIBLE, MONDAY, NIGHT, timed, workDays } from "../../test/working-time.ts";
import { payLinesOf, payTotalsOf } from "../payroll/pay-lines.ts";
import { orRefusal } from "../refusals/or-refusal.ts";
import { checkBands, contractRules } from "./contract.ts";
import { CONTRACT_PRESETS, rulesOfPreset, withPresetItems } from "./presets.ts";

const SATURDAY = "2027-02-06";
const SUNDAY = "2027-02-07";

const DAY = timed("08:00-12:00", "13:00-17:00");
const LATE = timed("14:00-22:00");
const MORNINGS = { ...FLEXIBLE, afternoon: 0 };
const HOLIDAY = { holidays: [MONDAY] };
const WORKS_SUNDAYS = { cycle: "rfffffx", from: SUNDAY };

/** The hours of each item of a preset, by its name, with all extra time paid. */
function paidUnder(preset, times: string | string[], facts = {}) {
  const contract = { ...rulesOfPreset(preset, []), extraTime: "pay" };
  const lines = workDays([times].flat(), { shift: DAY, ...facts, contract }).flatMap(payLinesOf);
  const totals = payTotalsOf(lines, withPresetItems([], contract.bands));
  return Object.fromEntries(totals.map(({ name, minutes }) => [name.en, minutes / 60]));
}

/** A full week, with these punches on some days. Monday is 0. */
function weekWith(days: Record<number, string>, usual = "08:00-17:00") {
  return [usual, usual, usual, usual, usual, "", ""].map((times, weekday) => days[weekday] ?? times);
}

test.for(Object.entries(CONTRACT_PRESETS))("%s is a contract that can be saved", ([, preset]) => {
  const { bands } = contractRules.parse(rulesOfPreset(preset, []));

  expect(orRefusal(() => checkBands(bands, withPresetItems([], bands)))).toBeUndefined();
});

describe("Metalmeccanici, day work", () => {
  test.for([
    ["three hours of overtime", "08:00-20:00", {}, { "Overtime 25%": 2, "Overtime 30%": 1 }],
    ["overtime into the night", "08:00-21:00", {}, { "Overtime 25%": 2, "Overtime 30%": 1, "Night overtime 50%": 1 }],
    ["a Saturday", "08:00-13:00", { from: SATURDAY }, { "Overtime 25%": 2, "Saturday overtime 50%": 3 }],
    [
      "Sunday overtime",
      "17:00-21:00",
      { from: SUNDAY },
      { "Holiday overtime 55%": 3, "Holiday night overtime 75%": 1 },
    ],
    ["a holiday", "08:00-12:00", HOLIDAY, { "Holiday overtime 55%": 4 }],
    ["an evening", "15:00-23:00", { shift: timed("15:00-23:00") }, { "Night hours 20%": 2, "Night hours 30%": 1 }],
    [
      "a planned Sunday",
      "14:00-22:00",
      { shift: LATE, ...WORKS_SUNDAYS },
      { "Holiday work 50%": 6, "Holiday night work 60%": 2 },
    ],
    ["a part-timer's long day", "08:00-14:00", { shift: MORNINGS }, { "Supplementary hours 10%": 2 }],
  ])("pays %s", ([, times, facts, hours]) => {
    expect(paidUnder(CONTRACT_PRESETS.metal, times, facts)).toEqual(hours);
  });
});

describe("Metalmeccanici, shift work", () => {
  test.for([
    ["a long early shift", "06:00-17:00", { shift: EARLY }, { "Overtime 25%": 2, "Overtime 30%": 1 }],
    ["a late shift", "14:00-22:00", { shift: LATE }, { "Night hours 20%": 4 }],
    ["a night shift", "22:00-06:00", { shift: NIGHT }, { "Night hours 25%": 8 }],
    [
      "a long late shift",
      "14:00-01:00",
      { shift: LATE },
      { "Night hours 20%": 4, "Night overtime 40%": 2, "Night overtime 45%": 1 },
    ],
    [
      "a night into a holiday",
      "22:00-06:00",
      { shift: NIGHT, holidays: ["2027-02-02"] },
      { "Night hours 25%": 2, "Holiday night work 65%": 6 },
    ],
    [
      "a planned Sunday",
      "14:00-22:00",
      { shift: LATE, ...WORKS_SUNDAYS },
      { "Holiday work 50%": 4, "Holiday night work 60%": 4 },
    ],
    [
      "Sunday overtime",
      "15:00-19:00",
      { shift: LATE, from: SUNDAY },
      { "Holiday overtime 55%": 3, "Holiday night overtime 65%": 1 },
    ],
  ])("pays %s", ([, times, facts, hours]) => {
    expect(paidUnder(CONTRACT_PRESETS.metalShifts, times, facts)).toEqual(hours);
  });
});

describe("Terziario", () => {
  test.for([
    ["a week of 50 hours", weekWith({}, "08:00-19:00"), {}, { "Overtime 15%": 8, "Overtime 20%": 2 }],
    ["nothing for a long day that a short one makes up for", weekWith({ 0: "08:00-19:00", 1: "08:00-15:00" }), {}, {}],
    ["Sunday overtime", weekWith({ 6: "19:00-23:00" }), {}, { "Holiday overtime 30%": 3, "Night overtime 50%": 1 }],
    [
      "a holiday",
      weekWith({ 0: "19:00-23:00" }),
      HOLIDAY,
      { "Holiday overtime 30%": 3, "Holiday night overtime 50%": 1 },
    ],
    ["a night shift", "22:00-06:00", { shift: NIGHT }, { "Night hours 15%": 8 }],
    ["a planned Sunday", "08:00-17:00", WORKS_SUNDAYS, { "Holiday work 30%": 8 }],
    ["a part-timer's long week", weekWith({}, "08:00-13:00"), { shift: MORNINGS }, { "Supplementary hours 35%": 5 }],
  ])("pays %s", ([, times, facts, hours]) => {
    expect(paidUnder(CONTRACT_PRESETS.commerce, times, facts)).toEqual(hours);
  });
});

describe("Studi professionali", () => {
  test.for([
    ["a week of 50 hours", weekWith({}, "08:00-19:00"), {}, { "Overtime 15%": 10 }],
    ["overtime into the night", weekWith({ 4: "08:00-23:00" }), {}, { "Overtime 15%": 5, "Night overtime 30%": 1 }],
    [
      "a holiday",
      weekWith({ 0: "19:00-23:00" }),
      HOLIDAY,
      { "Holiday overtime 30%": 3, "Holiday night overtime 50%": 1 },
    ],
    ["no premium for a night shift", "22:00-06:00", { shift: NIGHT }, {}],
    ["a part-timer's long week", weekWith({}, "08:00-13:00"), { shift: MORNINGS }, { "Supplementary hours 40%": 5 }],
  ])("pays %s", ([, times, facts, hours]) => {
    expect(paidUnder(CONTRACT_PRESETS.professional, times, facts)).toEqual(hours);
  });
});

test.for([
  ["metal", 20, 104],
  ["metalShifts", 20, 104],
  ["commerce", 26, 88],
  ["professional", 22, 72],
])("%s gives %i days and %i hours to categories that were renamed or recoded", ([key, days, hours]) => {
  const categories = [
    { id: "bank", name: "Hours bank", payCode: "BO", unit: "hours" },
    { id: "annual", name: "Ferie", payCode: "0300", unit: "days" },
    { id: "hourly", name: "Permessi", payCode: "ROL", unit: "hours" },
  ];

  expect(rulesOfPreset(CONTRACT_PRESETS[key], categories).allowances).toEqual([
    { categoryId: "annual", allowance: days },
    { categoryId: "hourly", allowance: hours },
  ]);
});
