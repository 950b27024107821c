import { describe, expect, test } from "vitest";
import { aSpan } from "../../../test/leave.ts";
import { EARLY, FLEXIBLE, MONDAY, NIGHT, workDay, workDays } from "../../../test/working-time.ts";
import { payLinesOf } from "../../payroll/pay-lines.ts";
import { band, NIGHT as NIGHT_HOURS } from "../../schedules/contract.ts";

/** The hours of each pay item over some days, with extra time paid unless the contract says otherwise. */
function paid(times, { contract = {}, ...facts } = {}) {
  const hours = {};
  const lines = workDays(times, { ...facts, contract: { extraTime: "pay", ...contract } }).flatMap(payLinesOf);
  for (const { key, minutes } of lines.filter((line) => line.minutes > 0))
    hours[key] = (hours[key] ?? 0) + minutes / 60;
  return hours;
}

/** Days of so many hours from 08:00, with lunch punched. */
function daysOf(...hours: number[]) {
  return hours.map((length) =>
    [480, 480 + Math.min(length, 4) * 60, 780, 780 + (length - 4) * 60].slice(
      0,
      length > 4 ? 4 : Math.sign(length) * 2,
    ),
  );
}

describe("bands", () => {
  test("five nights from Sunday are 40 ordinary hours, all of them night hours", () => {
    const week = paid(Array(5).fill("22:00-06:00"), { shift: NIGHT, cycle: "xxxxfrx", from: "2027-01-31" });

    expect(week).toEqual({ ordinary: 40, night: 40 });
  });

  test("a night into a holiday is holiday night work from midnight", () => {
    const night = paid(["22:00-06:00"], { shift: NIGHT, from: "2027-06-01", holidays: ["2027-06-02"] });

    expect(night).toEqual({ ordinary: 8, night: 2, holidayNight: 6 });
  });

  test("a holiday that the schedule works is ordinary time with a premium", () => {
    expect(paid(["06:00-14:00"], { shift: EARLY, holidays: [MONDAY], worksHolidays: true })).toEqual({
      ordinary: 8,
      holidayWork: 8,
    });
  });

  test("work on any other holiday is extra", () => {
    expect(paid(["06:00-14:00"], { shift: EARLY, holidays: [MONDAY] })).toEqual({ holiday: 8, restDayOvertime: 8 });
  });

  test("a band can start after the first two extra hours of a day", () => {
    const bands = [band("overtime", "later", { afterMinutes: 120 }), band("overtime", "first")];

    expect(paid(["06:00-17:00"], { shift: EARLY, contract: { bands } })).toEqual({ ordinary: 8, first: 2, later: 1 });
  });

  test("a band can start after the first extra hours of a week", () => {
    const bands = [band("overtime", "later", { afterMinutes: 180, within: "week" }), band("overtime", "first")];

    expect(paid(daysOf(10, 10), { contract: { bands } })).toEqual({ ordinary: 16, first: 3, later: 1 });
  });

  test("a free day is told by the work day, and Sunday by the minute's own date", () => {
    const bands = [band("extra", "sunday", { days: ["sunday"] }), band("extra", "free", { days: ["free"] })];

    expect(paid(["22:00-03:00"], { from: "2027-02-06", contract: { bands } })).toEqual({ free: 2, sunday: 3 });
  });

  test("hours before the shift are the extra ones", () => {
    const bands = [band("overtime", "byNight", { clock: NIGHT_HOURS })];

    expect(paid(["04:00-14:00"], { shift: EARLY, contract: { bands } })).toEqual({ ordinary: 8, byNight: 2 });
  });

  test("a part-timer's extra time is supplementary up to a full day", () => {
    expect(paid(["08:00-17:00"], { shift: { ...FLEXIBLE, afternoon: 0 } })).toEqual({
      ordinary: 4,
      supplementary: 4,
      overtime: 1,
    });
  });

  test("supplementary time ends with the full-time week", () => {
    const bands = [];

    expect(paid(daysOf(8, 8, 8, 8, 8, 8), { shift: FLEXIBLE, cycle: "xxxxffr", contract: { bands } })).toEqual({
      ordinary: 32,
      supplementary: 8,
      overtime: 8,
    });
  });
});

describe("extra time", () => {
  function decided(decision) {
    const decisions = new Map([[MONDAY, { paidMinutes: 0, bankedMinutes: 0, refusedMinutes: 0, ...decision }]]);
    return { shift: EARLY, contract: { extraTime: "wait" }, person: { decisions } };
  }

  test("waits in no pay code until it is decided", () => {
    expect(paid(["06:00-16:00"], decided({}))).toEqual({ ordinary: 8, undecided: 2 });
  });

  test("can be paid, banked and refused in parts", () => {
    const hours = paid(["06:00-18:00"], decided({ paidMinutes: 120, bankedMinutes: 60, refusedMinutes: 60 }));

    expect(hours).toEqual({ ordinary: 8, overtime: 2, banked: 1 });
  });

  test("caps a decision after a recount", () => {
    expect(workDay("06:00-15:00", decided({ bankedMinutes: 120 })).extraTime.bankedMinutes).toBe(60);
  });

  test("waits again only for the minutes that a recount adds", () => {
    expect(paid(["06:00-17:00"], decided({ paidMinutes: 120 }))).toEqual({ ordinary: 8, overtime: 2, undecided: 1 });
  });

  test("that is paid in part comes from its longest stretch", () => {
    expect(paid(["05:30-16:00"], decided({ paidMinutes: 120, refusedMinutes: 30 }))).toEqual({
      ordinary: 8,
      overtime: 2,
    });
  });
});

describe("counted by the week", () => {
  const contract = { countedBy: "week" };

  test("long and short days offset", () => {
    expect(paid(daysOf(10, 10, 8, 8, 4), { contract })).toEqual({ ordinary: 40 });
  });

  test("the week's last minutes are the extra ones", () => {
    const days = workDays(daysOf(10, 10, 10, 10, 10), { contract });

    expect(days.map(({ extraTime }) => extraTime.minutes)).toEqual([0, 0, 0, 0, 600]);
  });

  test("leave and holidays count as worked", () => {
    const hours = paid(daysOf(0, 0, 9, 8, 8), {
      contract,
      holidays: [MONDAY],
      leave: [aSpan({ start: "2027-02-02" })],
    });

    expect(hours).toEqual({ holiday: 8, leave: 8, ordinary: 24, overtime: 1 });
  });

  test("nothing is short until the week is over", () => {
    expect(workDay(daysOf(6)[0], { contract, today: "2027-02-03" }).shortMinutes).toBe(0);
  });

  test("minutes within the tolerance make up for a short day", () => {
    expect(paid(daysOf(8.25, 8.25, 8.25, 8.25, 7), { contract })).toEqual({ ordinary: 40 });
  });

  test("minutes within the tolerance do not add up to extra time", () => {
    expect(paid(daysOf(8.25, 8.25, 8.25, 8.25, 8.25), { contract })).toEqual({ ordinary: 40 });
  });

  test("short time belongs to the month of the week's Sunday", () => {
    const days = workDays(daysOf(6, 8, 8, 8, 8, 0, 0), { contract, from: "2027-03-29" });

    expect(days.filter((day) => day.shortMinutes > 0)).toMatchObject([{ date: "2027-04-04", shortMinutes: 120 }]);
  });

  test("extra time belongs to the month of the week's Sunday", () => {
    const days = workDays(daysOf(8, 8, 8, 8, 10, 0, 0), { contract, from: "2027-04-26" });

    expect(days.filter((day) => day.extraTime.minutes > 0)).toMatchObject([
      { date: "2027-05-02", overtimeMinutes: 120 },
    ]);
  });

  test("a leaver's last week stays in their last month", () => {
    const employments = [{ hireDate: "2020-01-01", leavingDate: "2027-04-30" }];

    expect(paid(daysOf(8, 8, 8, 8, 10), { contract, from: "2027-04-26", employments })).toEqual({
      ordinary: 40,
      overtime: 2,
    });
  });
});
