import { describe, expect, test } from "vitest";
import { aSpan } from "../../../test/leave.ts";
import { aWorker, WEEK } from "../../../test/roster.ts";
import { MONDAY } from "../../../test/working-time.ts";
import { coverOf } from "./cover.ts";
import { currentAndNextShift } from "./next-shift.ts";
import { rosterDays } from "./roster-days.ts";

const TUESDAY = "2027-02-02";

describe("short rests", () => {
  function shortRests(worker, period = WEEK) {
    return rosterDays(aWorker(worker), period)
      .filter(({ shortRestMinutes }) => shortRestMinutes !== null)
      .map(({ date, shortRestMinutes }) => `${date.slice(5)} ${shortRestMinutes / 60} h`);
  }

  test("a late shift before an early one marks both days", () => {
    expect(shortRests({ drafts: { [MONDAY]: "late" } })).toEqual(["02-01 8 h", "02-02 8 h"]);
  });

  test("Sunday is checked against the next week's Monday", () => {
    expect(shortRests({ drafts: { "2027-02-07": "night" } })).toEqual(["02-07 0 h"]);
  });

  test("a day of leave is a rest", () => {
    expect(shortRests({ drafts: { [MONDAY]: "late" }, leave: [aSpan({ start: TUESDAY })] })).toEqual([]);
  });

  test("exactly the contract's rest is enough", () => {
    expect(shortRests({ drafts: { [MONDAY]: "late" }, contract: { dailyRestMinutes: 480 } })).toEqual([]);
  });

  test("the hour that the clocks skip is no rest", () => {
    const drafts = { "2027-03-27": "late", "2027-03-28": "shift" };

    expect(shortRests({ drafts }, { start: "2027-03-28", end: "2027-03-28" })).toEqual(["03-28 7 h"]);
  });
});

describe("cover", () => {
  function coverOnMonday(...workers) {
    const [{ shifts, away }] = coverOf(
      workers.map((worker) => aWorker(worker)),
      WEEK,
    );
    return { shifts: shifts.map(({ shift, people }) => `${shift.name} ${people}`), away };
  }

  test("drafts count, and a shift with nobody left is listed", () => {
    const { shifts } = coverOnMonday({ drafts: { [MONDAY]: "night" } }, { published: { [MONDAY]: "late" } });

    expect(shifts).toEqual(["shift 0", "late 1", "night 1"]);
  });

  test.for([
    ["a day of leave", { leave: [aSpan({ start: MONDAY })] }],
    ["a trip", { trips: [WEEK] }],
  ])("%s takes a person off their shift", ([, worker]) => {
    expect(coverOnMonday({}, worker)).toEqual({ shifts: ["shift 1"], away: 1 });
  });

  test.for([
    ["two hours of leave", aSpan({ start: MONDAY, startTime: "06:00", endTime: "08:00" })],
    ["leave that is not approved yet", aSpan({ start: MONDAY, approved: false })],
  ])("someone with %s still counts", ([, span]) => {
    expect(coverOnMonday({ leave: [span] })).toEqual({ shifts: ["shift 1"], away: 0 });
  });

  test("on a holiday, only a schedule that works holidays counts", () => {
    const { shifts } = coverOnMonday({ holidays: [MONDAY] }, { holidays: [MONDAY], worksHolidays: true });

    expect(shifts).toEqual(["shift 1"]);
  });
});

describe("the next shift", () => {
  function shiftsAt(time, worker = {}) {
    const zone = { offsetMinutes: 60, nextChange: null };
    const { current, next } = currentAndNextShift(rosterDays(aWorker(worker), WEEK), zone, new Date(`${time}+01:00`));
    return { current: current?.date, next: next?.date };
  }

  test("is today's until it starts", () => {
    expect(shiftsAt(`${MONDAY}T05:59`)).toEqual({ next: MONDAY });
  });

  test("follows a night that still runs after midnight", () => {
    const published = { [MONDAY]: "night", [TUESDAY]: "night" };

    expect(shiftsAt(`${TUESDAY}T03:00`, { published })).toEqual({ current: MONDAY, next: TUESDAY });
  });

  test("passes over leave and holidays", () => {
    const worker = { leave: [aSpan({ start: TUESDAY })], holidays: ["2027-02-03"] };

    expect(shiftsAt(`${MONDAY}T14:00`, worker)).toEqual({ next: "2027-02-04" });
  });
});
