import { expect, test } from "vitest";
import { aPunch, punchesAt } from "../../test/punches.ts";
import { refusalOf } from "../../test/refusal-of.ts";
import { planCorrection } from "./plan-correction.ts";

/** Types In, Out, In, Out in place of all the day's punches. */
function plan(
  times,
  { date = "2027-02-01", punches = [], occurrence = null, replacesIds = punches.map(({ id }) => id) } = {},
) {
  const typed = times.map((time, index) => ({ kind: index % 2 ? "out" : "in", time, occurrence }));
  const now = new Date("2027-04-01T12:00+02:00");
  return planCorrection(
    { date, punches: typed, replacesIds },
    { punches, intervals: [], timeZone: "Europe/Rome", now },
  );
}

const instantsOf = ({ added }) => added.map(({ at }) => at.toISOString());

test("a moved punch is one added and one removed, and the others stay", () => {
  const changes = plan(["09:00", "18:00"], { punches: punchesAt("09:00:41", "17:00") });

  expect(instantsOf(changes)).toEqual(["2027-02-01T17:00:00.000Z"]);
  expect(changes.removedIds).toEqual(["2027-02-01T17:00"]);
});

test("cleared times void their punches", () => {
  expect(plan(["", ""], { punches: punchesAt("09:00", "09:01") })).toEqual({
    added: [],
    removedIds: ["2027-02-01T09:00", "2027-02-01T09:01"],
  });
});

test("a night shift's times run on past midnight, over its break too", () => {
  expect(instantsOf(plan(["20:00", "23:30", "00:30", "05:00"]))).toEqual([
    "2027-02-01T19:00:00.000Z",
    "2027-02-01T22:30:00.000Z",
    "2027-02-01T23:30:00.000Z",
    "2027-02-02T04:00:00.000Z",
  ]);
});

test("a morning that is typed after the afternoon stays on its day", () => {
  const changes = plan(["14:00", "18:00", "09:00", "13:00"], { punches: punchesAt("14:00", "18:00") });

  expect(instantsOf(changes)).toEqual(["2027-02-01T08:00:00.000Z", "2027-02-01T12:00:00.000Z"]);
});

test("a time that came twice asks which is meant", () => {
  expect(refusalOf(() => plan(["02:30"], { date: "2026-10-25" }))).toMatchObject({
    code: "PUNCH_TIME_REPEATED",
    field: "punches[0].time",
  });
});

test.for([
  ["first", "2026-10-25T00:30:00.000Z"],
  ["second", "2026-10-25T01:30:00.000Z"],
])("the %s 02:30 of the night that the clocks go back is %s", ([occurrence, instant]) => {
  expect(instantsOf(plan(["02:30"], { date: "2026-10-25", occurrence }))).toEqual([instant]);
});

test("a time that the clocks skipped is refused", () => {
  expect(refusalOf(() => plan(["02:30"], { date: "2027-03-28" })).code).toBe("PUNCH_TIME_SKIPPED");
});

test("a time that has not come is refused", () => {
  expect(refusalOf(() => plan(["09:00", "17:00"], { date: "2027-04-01" }))).toMatchObject({
    code: "PUNCH_IN_FUTURE",
    field: "punches[1].time",
  });
});

test("the resulting day must alternate", () => {
  expect(refusalOf(() => plan(["09:00", "", "14:00", "18:00"])).code).toBe("PUNCHES_DO_NOT_ALTERNATE");
});

test("a day may not run into the next one's punches", () => {
  const refusal = refusalOf(() => plan(["22:00", "09:30"], { punches: [aPunch("in", "2027-02-02T09:00")] }));

  expect(refusal).toMatchObject({ code: "PUNCHES_OVERLAP_OTHER_DAY", values: { day: "2027-02-02" } });
});

test("a request that changes nothing is refused", () => {
  expect(refusalOf(() => plan(["09:00", "17:00"], { punches: punchesAt("09:00", "17:00") })).code).toBe(
    "PUNCHES_UNCHANGED",
  );
});

test("a punch made after the form opened is left alone", () => {
  const changes = plan(["08:30", ""], { punches: punchesAt("09:00", "17:00"), replacesIds: ["2027-02-01T09:00"] });

  expect(changes.removedIds).toEqual(["2027-02-01T09:00"]);
});
