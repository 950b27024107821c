import { describe, expect, test } from "vitest";
import { aSpan } from "../../../test/leave.ts";
import { EARLY, FLEXIBLE, MONDAY, NIGHT, OFFICE, timed, workDay, workDays } from "../../../test/working-time.ts";
import { clockRangeOf, clockTimeOf, toClockMinute } from "../../calendar/site-clock.ts";

/** Ordinary, extra and short minutes. */
function split({ ordinaryMinutes, extraTime, shortMinutes }) {
  return [ordinaryMinutes, extraTime.minutes, shortMinutes];
}

function explanationOf({ explanation, plan }) {
  const time = (minute) => (minute ? clockTimeOf(toClockMinute(plan, minute)) : []);
  return explanation.map(({ kind, minutes, from, to }) => [kind, minutes, time(from), time(to)].flat().join(" "));
}

const hoursOff = (startTime, endTime, start = MONDAY) => [aSpan({ start, startTime, endTime })];

describe("a flexible day of 4 + 4 hours", () => {
  test.for([
    ["09:00-18:00", [480, 0, 0]],
    ["09:00-17:00", [480, 0, 0]],
    ["09:00-19:00", [480, 60, 0]],
    ["09:00-12:00 12:30-19:00", [480, 60, 0]],
    ["14:00-23:00", [480, 60, 0]],
    ["09:00-16:00", [420, 0, 60]],
  ])("%s is ordinary, extra and short by %j", ([times, minutes]) => {
    expect(split(workDay(times, { shift: FLEXIBLE }))).toEqual(minutes);
  });

  test("with four clock-ins a day, lunch is what was punched", () => {
    expect(split(workDay("09:00-13:00 13:30-18:00", { rules: { clocksPerDay: 4 } }))).toEqual([480, 30, 0]);
  });

  test("leave just before lunch is not taken for the lunch", () => {
    expect(split(workDay("09:00-11:30 13:00-18:00", { leave: hoursOff("11:30", "13:00") }))).toEqual([390, 0, 0]);
  });

  test("no lunch comes off a day with only one half due", () => {
    const leave = [aSpan({ start: MONDAY, halfEnd: true })];

    expect(split(workDay("13:00-18:00", { leave }))).toEqual([240, 60, 0]);
  });
});

describe("the office shift", () => {
  test.for([
    ["09:00-18:00", [480, 0, 0]],
    ["08:50-18:10", [480, 0, 0]],
    ["09:04-18:00", [480, 0, 0]],
    ["09:06-18:00", [474, 0, 6]],
    ["09:00-18:15", [480, 0, 0]],
    ["09:00-18:16", [480, 16, 0]],
    ["09:00-17:00", [420, 0, 60]],
    ["09:00-13:20", [240, 0, 240]],
    ["09:00-12:30 13:30-18:00", [480, 0, 0]],
    ["09:00-13:00 13:40-18:00", [480, 0, 0]],
    ["09:00-13:00 14:30-18:00", [450, 0, 30]],
    ["09:00-10:00 11:00-18:00", [420, 0, 60]],
    ["08:20-12:30 13:30-18:00", [480, 40, 0]],
  ])("%s is ordinary, extra and short by %j", ([times, minutes]) => {
    expect(split(workDay(times, { shift: OFFICE }))).toEqual(minutes);
  });

  test("leave from 11:00 to 15:00 is three hours", () => {
    const day = workDay("09:00-11:00 15:00-18:00", { shift: OFFICE, leave: hoursOff("11:00", "15:00") });

    expect([day.leaveMinutes, ...split(day)]).toEqual([180, 300, 0, 0]);
  });

  test("leave just before lunch is not taken for the lunch", () => {
    const day = workDay("09:00-12:00 13:00-18:00", { shift: OFFICE, leave: hoursOff("12:00", "13:00") });

    expect(split(day)).toEqual([420, 0, 0]);
  });

  test("a few minutes worked into one's leave are not extra", () => {
    expect(split(workDay("09:00-16:10", { shift: OFFICE, leave: hoursOff("16:00", "18:00") }))).toEqual([360, 0, 0]);
  });

  test("an entry window moves the end of the day with its start", () => {
    const day = workDay("08:10-17:10", { shift: { ...OFFICE, entryWindow: clockRangeOf("08:00", "09:00") } });

    expect([split(day), day.findings]).toEqual([[480, 0, 0], []]);
  });

  test("on a holiday all but its lunch is extra", () => {
    expect(workDay("09:00-18:00", { shift: OFFICE, holidays: [MONDAY] }).restDayOvertimeMinutes).toBe(480);
  });
});

describe("the early shift", () => {
  test.for(["05:48-14:05", "06:02-14:00", "06:10-14:10", "06:40-14:40"])(
    "%s is eight ordinary hours by day",
    (times) => {
      const day = workDay(times, { shift: EARLY });

      expect([...split(day), day.nightMinutes]).toEqual([480, 0, 0, 0]);
    },
  );

  test("rounded to quarters, 06:07-15:25 is eight hours and one extra", () => {
    expect(split(workDay("06:07-15:25", { shift: { ...EARLY, roundingMinutes: 15 } }))).toEqual([480, 60, 0]);
  });

  test("rounding never makes a punctual punch late", () => {
    const shift = { ...timed("06:10-13:46"), roundingMinutes: 15 };

    expect(split(workDay("06:08-13:47", { shift }))).toEqual([456, 0, 0]);
  });

  test("a shift's own grace takes the place of the contract's", () => {
    expect(split(workDay("06:02-14:00", { shift: { ...EARLY, graceMinutes: 0 } }))).toEqual([478, 0, 2]);
  });

  test("a break is paid up to the minutes that the shift allows", () => {
    expect(split(workDay("06:00-10:00 10:40-14:00", { shift: { ...EARLY, paidBreakMinutes: 30 } }))).toEqual([
      470, 0, 10,
    ]);
  });
});

describe("nights", () => {
  test("an In on Sunday at 23:55 for Monday's shift from midnight makes an ordinary Monday", () => {
    expect(split(workDay([-5, 480], { shift: timed("00:00-08:00") }))).toEqual([480, 0, 0]);
  });

  test.for([
    ["2027-03-27", [420, 0, 0]],
    ["2027-10-30", [480, 60, 0]],
  ])("the night of the clock change on %s is ordinary, extra and short by %j", ([from, minutes]) => {
    expect(split(workDay("22:00-06:00", { shift: NIGHT, cycle: "x", from }))).toEqual(minutes);
  });

  test("leave on Tuesday from 04:00 to 06:00 comes off Monday's night", () => {
    const days = workDays(["22:00-04:00", "22:00-06:00"], {
      shift: NIGHT,
      leave: hoursOff("04:00", "06:00", "2027-02-02"),
    });

    expect(days.map((day) => [day.leaveMinutes, ...split(day)])).toEqual([
      [120, 360, 0, 0],
      [0, 480, 0, 0],
    ]);
  });
});

describe("credit", () => {
  const onTrip = { trips: [{ start: MONDAY, end: MONDAY }] };
  const atHome = { smartWorking: new Set([MONDAY]) };

  test("a punched day of a trip is credited up to what is due", () => {
    expect(workDay("08:30-10:30", { person: onTrip })).toMatchObject({
      clockedMinutes: 120,
      creditedMinutes: 360,
      shortMinutes: 0,
    });
  });

  test("a late lone In takes nothing off a day of a trip", () => {
    expect(workDay("11:00", { shift: OFFICE, rules: { clocksPerDay: 1 }, person: onTrip }).creditedMinutes).toBe(480);
  });

  test("a day of smart working without punches is credited", () => {
    expect(workDay("", { person: atHome })).toMatchObject({ creditedMinutes: 480, completeness: "complete" });
  });

  test("a day that was declared ahead is no smart working once the person has left", () => {
    const employments = [{ hireDate: "2020-01-01", leavingDate: "2027-01-31" }];

    expect(workDay("", { person: atHome, employments }).smartWorking).toBe(false);
  });

  test.for([
    ["a holiday", { holidays: [MONDAY] }],
    ["a free day", { roster: new Map([[MONDAY, "free"]]) }],
  ])("a declared day that has become %s is no smart working", ([, calendar]) => {
    expect(workDay("", { person: atHome, ...calendar }).smartWorking).toBe(false);
  });

  test("a contract can count smart working on a day off", () => {
    const contract = { smartWorkingOnDaysOff: true };

    expect(workDay("", { person: atHome, holidays: [MONDAY], contract }).smartWorking).toBe(true);
  });

  test("a contract can ask for punches in smart working", () => {
    expect(workDay("", { person: atHome, contract: { creditsSmartWorking: false } }).unexplainedMinutes).toBe(480);
  });

  test.for([
    ["08:30", 480],
    ["09:04", 480],
    ["10:00", 420],
    ["18:30", 0],
  ])("with one clock-in a day, a lone In at the office at %s credits %i minutes", ([time, minutes]) => {
    expect(workDay(time, { shift: OFFICE, rules: { clocksPerDay: 1 } }).creditedMinutes).toBe(minutes);
  });

  test("a shift can ask for one clock-in where the organisation asks for two", () => {
    expect(workDay("06:00", { shift: { ...EARLY, clocksPerDay: 1 } }).creditedMinutes).toBe(480);
  });
});

describe("a voucher", () => {
  test("is not earned by an unpaid lunch", () => {
    expect(workDay("09:00-15:30", { shift: OFFICE }).voucher).toBe(false);
  });

  test("is earned by extra time that is not authorised", () => {
    expect(workDay("08:00-14:00", { shift: timed("08:00-12:00"), contract: { extraTime: "refuse" } }).voucher).toBe(
      true,
    );
  });
});

test("each step that changes a figure leaves a line", () => {
  expect(explanationOf(workDay("08:48-17:57", { shift: OFFICE }))).toEqual([
    "graceOut 3 17:57 18:00",
    "unpaidBreak -60 13:00 14:00",
    "edgeIn -12 08:48 09:00",
  ]);
});

test("an In without an Out is named", () => {
  expect(explanationOf(workDay("09:00-13:00 14:00"))).toEqual(["openIn 0 14:00"]);
});

test("nothing is due on a day that is not tracked", () => {
  expect(workDay("", { person: { trackedFrom: "2027-03-01" } }).dueMinutes).toBe(0);
});
