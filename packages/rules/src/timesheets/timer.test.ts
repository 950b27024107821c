import * as fc from "fast-check";
import { expect, test } from "vitest";
import { minutesToBook, overtakenAt, wasLeftRunning } from "./timer.ts";

const MONDAY = "2027-03-01";
const at = (time) => new Date(`${MONDAY}T${time}Z`);

function aRun(start, minutes, run = {}) {
  const seconds = minutes === null ? null : minutes * 60;
  return { id: start, date: MONDAY, projectId: "apollo", billable: true, startedAt: at(start), seconds, ...run };
}

/** What each run adds when they are stopped one after another. */
const booked = (runs) => runs.map((run, index) => minutesToBook(run, runs.slice(0, index)));

test("three runs of 20 minutes make one hour", () => {
  expect(booked([aRun("09:00", 20), aRun("10:00", 20), aRun("11:00", 20)])).toEqual([15, 30, 15]);
});

test("a run that is too short to book counts with the next", () => {
  expect(booked([aRun("09:00", 5), aRun("10:00", 5)])).toEqual([0, 15]);
});

test.for([{ projectId: "gemini" }, { billable: false }, { date: "2027-03-02" }])(
  "a run with %o is rounded apart",
  (other) => {
    expect(booked([aRun("09:00", 20), aRun("10:00", 20, other)])).toEqual([15, 15]);
  },
);

test("time that two devices both measured counts once", () => {
  expect(booked([aRun("09:00", 60), aRun("09:30", 60)])).toEqual([60, 30]);
});

test("a day's booked time is never over half a quarter of an hour from its runs", async () => {
  await fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 60 }), { maxLength: 12 }), (lengths) => {
      const added = booked(lengths.map((minutes, index) => aRun(`${10 + index}:00`, minutes)));
      const error = added.reduce((sum, minutes, index) => sum + minutes - lengths[index], 0);

      expect(Math.abs(error)).toBeLessThanOrEqual(7.5);
    }),
    { seed: 1 },
  );
});

test("a timer that has run for over 12 hours was left running, even within a day", () => {
  const run = aRun("01:00", null);

  expect(wasLeftRunning(run, { at: at("13:00"), date: MONDAY })).toBe(false);
  expect(wasLeftRunning(run, { at: at("13:01"), date: MONDAY })).toBe(true);
});

test("a run is overtaken by the next one that was not discarded", () => {
  const runs = [aRun("09:00", null), aRun("12:00", null), aRun("10:00", 0), aRun("11:00", 30)];

  expect(overtakenAt(runs[0], runs)).toEqual(at("11:00"));
});
