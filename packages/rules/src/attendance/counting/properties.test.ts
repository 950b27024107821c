import * as fc from "fast-check";
import { expect, test } from "vitest";
import { aSpan } from "../../../test/leave.ts";
import {
  aCalendar,
  EARLY,
  FLEXIBLE,
  MONDAY,
  NIGHT,
  OFFICE,
  timed,
  workDay,
  workDays,
} from "../../../test/working-time.ts";
import { addDays, datesOf } from "../../calendar/dates.ts";
import { addMinutes } from "../../calendar/instants.ts";
import { clockRangeOf } from "../../calendar/site-clock.ts";
import { merge } from "../../calendar/stretches.ts";
import { plannedDay } from "../../schedules/planned-day.ts";
import { sumOf } from "../../sum.ts";
import { workDateOf } from "../punch.ts";
import { reassignPunches } from "../reassign-punches.ts";
import { changesCountedTime } from "./explanation.ts";

const SEEDED = { seed: 18, numRuns: 1000 };

const shift = fc
  .record({
    hours: fc.constantFrom(
      FLEXIBLE,
      OFFICE,
      EARLY,
      NIGHT,
      { ...OFFICE, entryWindow: clockRangeOf("08:00", "09:30") },
      timed("08:00-10:00", "10:15-12:00", "13:00-17:15"),
    ),
    roundingMinutes: fc.constantFrom(0, 0, 15),
    paidBreakMinutes: fc.constantFrom(0, 0, 20),
  })
  .map(({ hours, ...settings }) => ({ ...hours, ...settings }));

/** Mostly within a few minutes of the full hour, where the rules have their limits. */
const minute = fc
  .tuple(fc.integer({ min: 6, max: 28 }), fc.integer({ min: -25, max: 25 }))
  .map(([hour, off]) => hour * 60 + off);
const stretches = fc
  .array(fc.tuple(minute, minute), { maxLength: 3 })
  .map((pairs) => pairs.flat().sort((one, other) => one - other))
  .map((times) => merge(times.flatMap((start, index) => (index % 2 ? [] : { start, end: times[index + 1] }))));
const leave = fc.constantFrom(
  [],
  [aSpan({ start: MONDAY, halfStart: true })],
  [aSpan({ start: MONDAY, halfEnd: true })],
  [aSpan({ start: MONDAY, startTime: "11:00", endTime: "12:30" })],
);
const week = fc.record({
  shift,
  leave,
  holidays: fc.constantFrom([], ["2027-02-03"]),
  worksHolidays: fc.boolean(),
  contract: fc.record({ countedBy: fc.constantFrom("day", "week") }),
  person: fc.record({ trips: fc.constantFrom([], [{ start: "2027-02-04", end: "2027-02-04" }]) }),
  days: fc.array(stretches, { minLength: 7, maxLength: 7 }),
});

const timesOf = (clocked) => clocked.flatMap(({ start, end }) => [start, end]);

test("another clocked minute never lowers counted time", async () => {
  await fc.assert(
    fc.property(fc.record({ shift, leave }), stretches, minute, (facts, clocked, anywhere) => {
      const before = workDay(timesOf(clocked), facts).countedMinutes;

      // A separate, earlier In moves an entry window's whole plan, and with it what grace forgives.
      const movesPlan = facts.shift.entryWindow && anywhere < clocked[0]?.start;
      const beside = clocked.flatMap(({ start, end }) => [start - 1, end]);

      for (const added of movesPlan ? beside : [anywhere, ...beside]) {
        const more = merge([...clocked, { start: added, end: added + 1 }]);
        expect(workDay(timesOf(more), facts).countedMinutes).toBeGreaterThanOrEqual(before);
      }
    }),
    SEEDED,
  );
});

test("each counted minute is ordinary or extra, never both", async () => {
  await fc.assert(
    fc.property(week, ({ days, ...facts }) => {
      for (const day of workDays(days.map(timesOf), facts))
        expect(day.ordinaryMinutes + day.extraTime.minutes).toBe(day.countedMinutes);
    }),
    SEEDED,
  );
});

test("clocked time and the lines of its explanation add up to counted time", async () => {
  const rules = fc.record({ clocksPerDay: fc.constantFrom(1, 2, 4) });

  await fc.assert(
    fc.property(week, rules, fc.integer({ min: 1, max: 6 }), ({ days, ...facts }, clocks, punchCount) => {
      const times = days.map((day) => timesOf(day).slice(0, punchCount));
      for (const { clockedMinutes, explanation, countedMinutes } of workDays(times, { ...facts, rules: clocks })) {
        const explained = sumOf(explanation.filter(changesCountedTime), ({ minutes }) => minutes);
        expect(clockedMinutes + explained).toBe(countedMinutes);
      }
    }),
    SEEDED,
  );
});

test("bands lose no paid minute and add none", async () => {
  await fc.assert(
    fc.property(week, ({ days, contract, ...facts }) => {
      for (const day of workDays(days.map(timesOf), { ...facts, contract: { ...contract, extraTime: "pay" } })) {
        expect(sumOf(day.paidExtra, ({ minutes }) => minutes)).toBe(day.extraTime.minutes);
      }
    }),
    SEEDED,
  );
});

test("ordinary, holiday, absence, unexplained and short time add up to the plan", async () => {
  await fc.assert(
    fc.property(week, ({ days, ...facts }) => {
      const counted = workDays(days.map(timesOf), facts);

      for (const part of facts.contract.countedBy === "week" ? [counted] : counted.map((day) => [day])) {
        const accounted = sumOf(
          part,
          (day) =>
            day.ordinaryMinutes + day.holidayMinutes + day.leaveMinutes + day.unexplainedMinutes + day.shortMinutes,
        );
        expect(accounted).toBe(480 * part.filter(({ plan }) => plan.kind === "work").length);
      }
    }),
    SEEDED,
  );
});

test("the order in which the same punches were stored changes nothing", async () => {
  const pauses = fc.array(fc.integer({ min: 1, max: 900 }), { minLength: 8, maxLength: 8 });
  const pairOrder = fc.shuffledSubarray([0, 2, 4, 6], { minLength: 4 });

  await fc.assert(
    fc.property(shift, pauses, pairOrder, (hours, minutes, order) => {
      const calendar = aCalendar({ shift: hours });
      const days = datesOf({ start: addDays(MONDAY, -2), end: addDays(MONDAY, 7) }).map((date) =>
        plannedDay(calendar, date),
      );
      const taps = minutes.map((_, index) => {
        const at = addMinutes(new Date(MONDAY), sumOf(minutes.slice(0, index + 1), Number));
        return { kind: index % 2 ? "out" : "in", at, offsetMinutes: 60, state: "recorded", source: "mobile" };
      });

      function storeIn(pairs) {
        let stored = [];
        for (const tap of pairs.flatMap((first) => taps.slice(first, first + 2))) {
          const workDate = workDateOf(stored.findLast(({ at }) => at <= tap.at) ?? null, tap, {
            clocksPerDay: 2,
            days,
          });
          stored = [...stored, { ...tap, workDate }].sort((one, other) => one.at - other.at);
        }
        return stored;
      }

      expect(reassignPunches(storeIn(order), days)).toEqual(storeIn([0, 2, 4, 6]));
    }),
    SEEDED,
  );
});
