import * as fc from "fast-check";
import { expect, test } from "vitest";
import { aPunch, punchesAt } from "../../test/punches.ts";
import { refusalOf } from "../../test/refusal-of.ts";
import { aCalendar, NIGHT, timed } from "../../test/working-time.ts";
import { datesOf } from "../calendar/dates.ts";
import { plannedDay } from "../schedules/planned-day.ts";
import { classifyPunch, timeOfTap } from "./classify-punch.ts";
import { clockedMinutes, pairsOf } from "./pairs.ts";

function judge(around, kind, time, { clocksPerDay = 2, shift, ...arrival } = {}) {
  const calendar = aCalendar({ shift });
  const days = datesOf({ start: "2027-01-31", end: "2027-02-03" }).map((date) => plannedDay(calendar, date));
  return classifyPunch(around, aPunch(kind, time), {
    plan: { clocksPerDay, days },
    employments: calendar.employments,
    late: false,
    wrongClock: false,
    ...arrival,
  });
}

test("In after In is refused", () => {
  expect(refusalOf(() => judge(punchesAt("09:00"), "in", "2027-02-01T10:00")).code).toBe("IN_AFTER_IN");
});

test("an Out with no In is refused", () => {
  expect(refusalOf(() => judge([], "out", "2027-02-01T17:00")).code).toBe("OUT_WITHOUT_IN");
});

test("an Out after midnight takes the day of its In", () => {
  expect(judge(punchesAt("22:00"), "out", "2027-02-02T06:00").punch.workDate).toBe("2027-02-01");
});

test.for([
  ["02:00", "2027-02-01"],
  ["02:01", "2027-02-02"],
])("after an Out at 23:00, an In at %s belongs to %s", ([time, workDate]) => {
  expect(judge(punchesAt("18:00", "23:00"), "in", `2027-02-02T${time}`).punch.workDate).toBe(workDate);
});

test("an In left open for 16 hours stops blocking", () => {
  expect(judge(punchesAt("09:00"), "in", "2027-02-02T01:00")).toMatchObject({
    punch: { workDate: "2027-02-02" },
    heldFor: null,
  });
});

test.for([
  ["00:59", null],
  ["01:00", "lateOut"],
])("after an In at 09:00, an Out at %s is held for %s", ([time, heldFor]) => {
  expect(judge(punchesAt("09:00"), "out", `2027-02-02T${time}`)).toMatchObject({
    punch: { workDate: "2027-02-01" },
    heldFor,
  });
});

test("with one clock-in a day, each day starts afresh", () => {
  expect(judge(punchesAt("20:00"), "in", "2027-02-02T08:00", { clocksPerDay: 1 }).punch.workDate).toBe("2027-02-02");
});

test("with one clock-in a day, yesterday's In is not closed by today's Out", () => {
  const refusal = refusalOf(() => judge(punchesAt("09:00"), "out", "2027-02-02T17:00", { clocksPerDay: 1 }));

  expect(refusal.code).toBe("OUT_WITHOUT_IN");
});

test("a late punch that breaks the alternation is held, not refused", () => {
  expect(judge(punchesAt("09:10"), "in", "2027-02-01T08:55", { late: true }).heldFor).toBe("outOfTurn");
});

test("a late punch that fits between two others is recorded", () => {
  const around = [aPunch("in", "2027-02-01T09:00"), aPunch("in", "2027-02-02T09:00")];

  expect(judge(around, "out", "2027-02-01T17:00", { late: true }).heldFor).toBeNull();
});

test("whoever asked to add their In can clock out while the request waits", () => {
  const around = [aPunch("in", "2027-02-01T09:00", { state: "requested" })];

  expect(judge(around, "out", "2027-02-01T17:00").heldFor).toBeNull();
});

test("a waiting request to move an In does not let a late Out skip approval", () => {
  const around = [
    aPunch("in", "2027-02-01T09:00", { toBeVoided: true }),
    aPunch("in", "2027-02-01T22:00", { state: "requested" }),
  ];

  expect(judge(around, "out", "2027-02-02T06:00").heldFor).toBe("lateOut");
});

test.for([
  ["09:05:00", false],
  ["09:05:01", true],
  ["08:54:59", true],
])("at 09:00, a device that says %s has a wrong clock: %s", ([time, wrongClock]) => {
  const at = new Date(`2027-02-01T${time}Z`);

  expect(timeOfTap({ at, sentAt: at }, new Date("2027-02-01T09:00Z")).wrongClock).toBe(wrongClock);
});

test("a tap on a wrong clock is moved by that clock's error", () => {
  const sent = { at: new Date("2027-02-01T07:30Z"), sentAt: new Date("2027-02-01T08:00Z") };

  expect(timeOfTap(sent, new Date("2027-02-01T09:00Z")).at).toEqual(new Date("2027-02-01T08:30Z"));
});

test.for(["2027-02-01T17:00Z", "1970-01-01T00:10Z"])(
  "a tap at %s from a clock that has since been set takes the present time",
  (tapped) => {
    const now = new Date("2027-02-01T09:00Z");

    expect(timeOfTap({ at: new Date(tapped), sentAt: now }, now)).toEqual({ at: now, wrongClock: true });
  },
);

test("in whatever order late punches arrive, each recorded Out closes an In of its day within 16 hours", async () => {
  const taps = fc.array(fc.record({ kind: fc.constantFrom("in", "out"), hour: fc.integer({ min: 0, max: 72 }) }));

  await fc.assert(
    fc.property(taps, (arrivals) => {
      let recorded = [];
      for (const { kind, hour } of arrivals) {
        const time = new Date(Date.UTC(2027, 1, 1, hour)).toISOString().slice(0, 16);
        const { punch, heldFor } = judge(recorded, kind, time, { late: true });
        if (!heldFor) recorded = [...recorded, punch].toSorted((one, other) => one.at - other.at);
      }

      const sound = pairsOf(recorded).filter(
        ({ start, end }) => start.workDate === end.workDate && clockedMinutes([start, end]) < 960,
      );
      expect(sound).toHaveLength(recorded.filter(({ kind }) => kind === "out").length);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.for([
  ["2027-01-31T20:59", "2027-01-31"],
  ["2027-01-31T21:00", "2027-02-01"],
  ["2027-01-31T23:55", "2027-02-01"],
])("for Monday's shift from midnight, an In at %s belongs to %s", ([time, workDate]) => {
  expect(judge([], "in", time, { shift: timed("00:00-08:00") }).punch.workDate).toBe(workDate);
});

test("a late arrival after midnight belongs to its night shift", () => {
  expect(judge([], "in", "2027-02-02T00:30", { shift: NIGHT }).punch.workDate).toBe("2027-02-01");
});

test("with one clock-in a day, a second In during the same night shift is refused", () => {
  const secondIn = () => judge(punchesAt("22:00"), "in", "2027-02-02T01:00", { shift: NIGHT, clocksPerDay: 1 });

  expect(refusalOf(secondIn).code).toBe("IN_AFTER_IN");
});

test.for([false, true])(
  "an Out that awaits approval does not take the next In into its day (synced late: %s)",
  (late) => {
    const out = aPunch("out", "2027-02-02T08:29", { workDate: "2027-02-01", state: "requested" });

    expect(judge([...punchesAt("17:00"), out], "in", "2027-02-02T08:30", { late })).toMatchObject({
      punch: { workDate: "2027-02-02" },
      heldFor: null,
    });
  },
);

const HIRED_ON_TUESDAY = [{ hireDate: "2027-02-02", leavingDate: null }];

test("a punch before the hire date is refused", () => {
  expect(refusalOf(() => judge([], "in", "2027-02-01T09:00", { employments: HIRED_ON_TUESDAY })).code).toBe(
    "DAY_OUTSIDE_EMPLOYMENT",
  );
});

test("a queued punch before the hire date becomes a request", () => {
  expect(judge([], "in", "2027-02-01T09:00", { employments: HIRED_ON_TUESDAY, late: true }).heldFor).toBe(
    "outsideEmployment",
  );
});
