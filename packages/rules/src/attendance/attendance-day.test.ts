import { describe, expect, test } from "vitest";
import { aDay, aPunch, presentAt, punchesAt } from "../../test/punches.ts";
import { summariseDay } from "./attendance-day.ts";
import { countDay } from "./counting/count-day.ts";

const REST = { morning: 0, afternoon: 0 };
const HALF_DAY_LEAVE = [{ minutes: 240 }];

function summarise(day, rules = {}, now = "2027-02-08T09:00") {
  return summariseDay(countDay(aDay({ ...day, rules }), presentAt(now)), {}, []);
}

describe("time", () => {
  test("worked time is the sum of the pairs", () => {
    expect(summarise({ punches: punchesAt("09:00", "13:00", "14:00", "17:30") }).workedMinutes).toBe(450);
  });

  test("an In that was never closed counts nothing", () => {
    expect(summarise({ punches: punchesAt("09:00", "13:00", "14:00") }).workedMinutes).toBe(240);
  });

  test("with one clock-in a day, a lone In credits the expected minutes less leave", () => {
    const day = summarise({ punches: punchesAt("09:00"), leave: HALF_DAY_LEAVE }, { clocksPerDay: 1 });

    expect(day).toMatchObject({ clockedMinutes: 0, creditedMinutes: 240 });
  });

  test("with one clock-in a day, a day that has an Out counts its pairs instead", () => {
    const day = summarise({ punches: punchesAt("09:00", "12:00") }, { clocksPerDay: 1 });

    expect(day).toMatchObject({ clockedMinutes: 180, creditedMinutes: 0 });
  });

  test("a trip day is not credited before it comes", () => {
    expect(summarise({ trip: true }, {}, "2027-01-31T09:00").creditedMinutes).toBe(0);
  });

  test.for([
    ["18:15", 0],
    ["18:16", 16],
  ])("with a tolerance of 15 minutes, working from 09:00 to %s is %i minutes of overtime", ([out, overtimeMinutes]) => {
    expect(summarise({ punches: punchesAt("09:00", out) })).toMatchObject({ ordinaryMinutes: 480, overtimeMinutes });
  });

  test("on a half day of leave, overtime starts after the other half", () => {
    expect(summarise({ punches: punchesAt("08:00", "13:00"), leave: HALF_DAY_LEAVE }).overtimeMinutes).toBe(60);
  });

  test("all work on a rest day is rest-day overtime", () => {
    const day = summarise({ punches: punchesAt("09:00", "12:00"), expected: REST });

    expect(day).toMatchObject({ ordinaryMinutes: 0, overtimeMinutes: 0, restDayOvertimeMinutes: 180 });
  });

  test("night hours are those before 06:00 and after 22:00", () => {
    expect(summarise({ punches: punchesAt("05:30", "09:00", "20:00", "23:00") }).nightMinutes).toBe(90);
  });
});

describe("meal voucher", () => {
  test.for([
    ["14:59", false],
    ["15:00", true],
  ])("from six hours, working from 09:00 to %s earns one: %s", ([out, voucher]) => {
    expect(summarise({ punches: punchesAt("09:00", out) }).voucher).toBe(voucher);
  });

  test("a smart-working day earns none", () => {
    expect(summarise({ punches: punchesAt("09:00", "17:00"), smartWorking: true }).voucher).toBe(false);
  });
});

describe("exempt from clocking", () => {
  const exempt = { exemptFromClocking: true };

  test("a working day is credited with the expected minutes less leave", () => {
    expect(summarise({ ...exempt, leave: HALF_DAY_LEAVE }).creditedMinutes).toBe(240);
  });

  test("a day is not credited before it comes", () => {
    expect(summarise(exempt, {}, "2027-01-31T09:00").creditedMinutes).toBe(0);
  });

  test.for([
    ["no punches", []],
    ["an In that was never closed", punchesAt("09:00")],
  ])("a day with %s needs no chasing", ([, punches]) => {
    expect(summarise({ ...exempt, punches }).completeness).toBe("exempt");
  });

  test("time clocked beyond the expected is still overtime", () => {
    const day = summarise({ ...exempt, punches: punchesAt("09:00", "19:00") });

    expect(day).toMatchObject({ creditedMinutes: 0, overtimeMinutes: 60 });
  });

  test.for([
    ["a full day", true, {}],
    ["half a day", false, { leave: HALF_DAY_LEAVE }],
    ["a smart-working day", false, { smartWorking: true }],
  ])("%s earns a voucher: %s", ([, voucher, day]) => {
    expect(summarise({ ...exempt, ...day }).voucher).toBe(voucher);
  });
});

describe("with four punches a day", () => {
  const onePair = punchesAt("09:00", "13:00");

  test.for([
    ["four punches", "complete", { punches: punchesAt("09:00", "13:00", "14:00", "18:00") }],
    ["six punches", "extraPunches", { punches: punchesAt("09:00", "10:00", "11:00", "13:00", "14:00", "18:00") }],
    ["no punches", "missingPunches", {}],
    ["one pair", "missingPunches", { punches: onePair }],
    [
      "one pair where only mornings are worked",
      "complete",
      { punches: onePair, expected: { morning: 240, afternoon: 0 } },
    ],
    ["one pair and half a day of leave", "leave", { punches: onePair, leave: HALF_DAY_LEAVE }],
    ["one pair and an hour of leave", "missingPunches", { punches: onePair, leave: [{ minutes: 60 }] }],
    ["no punches and half a day of leave", "missingPunches", { leave: HALF_DAY_LEAVE }],
    ["one pair on a trip", "trip", { punches: onePair, trip: true }],
    ["an open In on a trip", "missingPunches", { punches: punchesAt("09:00"), trip: true }],
    ["nothing expected", "dayOff", { expected: REST }],
  ])("a day with %s is %s", ([, completeness, day]) => {
    expect(summarise(day, { clocksPerDay: 4 }).completeness).toBe(completeness);
  });

  test("today lacks no punches yet", () => {
    expect(summarise({}, { clocksPerDay: 4 }, "2027-02-01T23:00").completeness).toBe("notOver");
  });

  test("a night shift on its break lacks no punches yet", () => {
    const punches = [aPunch("in", "2027-02-01T22:00"), aPunch("out", "2027-02-02T02:00")];

    expect(summarise({ punches }, { clocksPerDay: 4 }, "2027-02-02T02:20").completeness).toBe("notOver");
  });
});
