import * as fc from "fast-check";
import { expect, test } from "vitest";
import { aPunch } from "../../test/punches.ts";
import { aCalendar, EARLY, FLEXIBLE, NIGHT, OFFICE, timed } from "../../test/working-time.ts";
import { settlePunches } from "./settle-punches.ts";

const SEEDED = { seed: 22, numRuns: 200 };
const MONDAY = Date.parse("2027-02-01");

function settle(taps, { others = [], clocksPerDay = 2, importedAt = "2028-01-01", ...plan } = {}) {
  const punches = taps.map((tap) => ({
    ...tap,
    id: `${tap.shownAt} ${tap.pressed}`,
    importedAt: new Date(importedAt),
  }));
  const settled = settlePunches(punches, { calendar: aCalendar(plan), clocksPerDay, others });
  return punches.map(({ id }) => settled.get(id));
}

/** From `in 22:00, out 06:00` or `22:00, 06:00`, beginning on a Monday. A time before the last one is on the next day. */
function tapsOf(text: string, start = MONDAY) {
  let shownAt = start;
  return text.split(", ").map((tap) => {
    const [time, pressed = null] = tap.split(" ").toReversed();
    const sameDay = Date.parse(`${new Date(shownAt).toISOString().slice(0, 10)}T${time}Z`);
    shownAt = sameDay < shownAt ? sameDay + 86_400_000 : sameDay;
    return { shownAt, pressed };
  });
}

/** Each tap's direction if it counts, and otherwise why it does not. */
function settled(text: string, { start, ...facts } = {}) {
  return settle(tapsOf(text, start), facts)
    .map(({ punch, outcome }) => punch?.kind ?? outcome)
    .join(" ");
}

test("a second tap within a minute is the same punch", () => {
  expect(settled("in 08:58:12, in 08:58:15, out 18:00")).toBe("in doubleTap out");
});

test("of two keys within a minute, the second was meant", () => {
  expect(settled("in 09:00, in 13:00:40, out 13:00:49")).toBe("in doubleTap out");
});

test("two keys in one minute of a file without seconds are the punch whose turn it is", () => {
  expect(settled("in 09:00, in 11:00, out 11:00, in 11:30, out 18:00", { shift: OFFICE })).toBe(
    "in out doubleTap in out",
  );
});

test("Out and at once In for overtime are two punches", () => {
  expect(settled("in 06:00, out 14:00:05, in 14:00:20, out 17:00", { shift: EARLY })).toBe("in out in out");
});

test("the same key some minutes later is a double tap", () => {
  expect(settled("in 05:50, in 05:58, out 14:00", { shift: EARLY })).toBe("in doubleTap out");
});

test("a repeated In does not become the Out of a flexible day", () => {
  expect(settled("in 08:50, in 08:58")).toBe("in doubleTap");
});

test("In at the end of the shift is its Out, and is marked", () => {
  expect(settle(tapsOf("in 21:55, in 06:03"), { shift: NIGHT })[1]).toMatchObject({
    outcome: "reversed",
    punch: { kind: "out", workDate: "2027-02-01" },
  });
});

test("Out at the start of the shift is its In", () => {
  expect(settled("out 05:55, out 14:02", { shift: EARLY })).toBe("in out");
});

test("a wrong key far from any planned time waits", () => {
  expect(settled("in 06:00, in 10:00, out 14:00", { shift: EARLY })).toBe("in outOfTurn out");
});

test("the Out of a night without an In waits on that night's date", () => {
  const taps = tapsOf("out 06:03", Date.parse("2027-02-02"));

  expect(settle(taps, { shift: NIGHT })).toEqual([{ outcome: "outOfTurn", workDate: "2027-02-01" }]);
});

test("without keys, a forgotten In does not turn the next night round", () => {
  expect(settled("06:03, 21:55, 06:01", { shift: NIGHT, start: Date.parse("2027-02-02") })).toBe("outOfTurn in out");
});

test("nights worked in place of planned days are not turned into days", () => {
  expect(settled("out 06:03, in 17:55", { shift: timed("06:00-18:00") })).toBe("in outOfTurn");
});

test("a forgotten Out leaves the next day whole", () => {
  expect(settled("in 18:00, in 08:30, out 17:00")).toBe("in in out");
});

test("with one clock-in a day, a second In is a double tap", () => {
  expect(settled("in 09:00, in 14:00", { clocksPerDay: 1 })).toBe("in doubleTap");
});

test("a tap shortly before the same punch on a phone gives way to it", () => {
  expect(settled("in 08:55, out 18:00", { others: [aPunch("in", "2027-02-01T08:58")] })).toBe("doubleTap out");
});

test("a break at the terminal fits between two punches on a phone", () => {
  const others = [aPunch("in", "2027-02-01T09:00"), aPunch("out", "2027-02-01T18:00")];

  expect(settled("out 13:00, in 14:00", { others })).toBe("out in");
});

test("a day that was entered by hand gains no punch", () => {
  const others = ["in 06:00", "out 14:00"].map((punch) =>
    aPunch(punch.slice(0, -6), `2027-02-01T${punch.slice(-5)}`, { source: "correction" }),
  );

  expect(settled("in 05:56, out 16:00", { shift: EARLY, others })).toBe("doubleTap dayCorrected");
});

test.for(["2026-10-25", "2027-03-28"])("02:30 on %s waits, since the clocks change", (date) => {
  expect(settled("in 02:30", { start: Date.parse(date) })).toBe("clockChange");
});

test("a night across the change of the clocks keeps its true length", () => {
  const [entry, exit] = settle(tapsOf("in 22:00, out 06:00", Date.parse("2026-10-24")));

  expect((exit.punch.at - entry.punch.at) / 60_000).toBe(540);
});

test("a punch that is later than its import waits", () => {
  expect(settled("in 09:00, out 18:00", { importedAt: "2027-02-01T12:00Z" })).toBe("in future");
});

const shift = fc.constantFrom(FLEXIBLE, OFFICE, EARLY, NIGHT);

function afterPauses(steps) {
  let shownAt = MONDAY;
  return steps.map(([minutes, pressed]) => ({ shownAt: (shownAt += minutes * 60_000), pressed }));
}

test("Ins and Outs that take turns count as they were pressed, whatever was planned", async () => {
  const pair = fc.tuple(fc.integer({ min: 2, max: 1800 }), fc.integer({ min: 2, max: 900 }));
  await fc.assert(
    fc.property(shift, fc.array(pair), (hours, pairs) => {
      const taps = afterPauses(
        pairs.flatMap(([rest, work]) => [
          [rest, "in"],
          [work, "out"],
        ]),
      );

      expect(settle(taps, { shift: hours }).map(({ punch }) => punch?.kind)).toEqual(
        taps.map(({ pressed }) => pressed),
      );
    }),
    SEEDED,
  );
});

const anyTaps = fc
  .array(fc.tuple(fc.integer({ min: 1, max: 900 }), fc.constantFrom("in", "out", null)))
  .map(afterPauses);

test("every Out that counts closes an In of its own work day", async () => {
  await fc.assert(
    fc.property(shift, anyTaps, (hours, taps) => {
      const counted = settle(taps, { shift: hours }).flatMap(({ punch }) => punch ?? []);

      for (const out of counted.filter(({ kind }) => kind === "out")) {
        expect(counted[counted.indexOf(out) - 1]).toMatchObject({ kind: "in", workDate: out.workDate });
      }
    }),
    SEEDED,
  );
});

test("the order of a file's lines changes nothing", async () => {
  await fc.assert(
    fc.property(shift, anyTaps, (hours, taps) => {
      expect(settle(taps.toReversed(), { shift: hours }).toReversed()).toEqual(settle(taps, { shift: hours }));
    }),
    SEEDED,
  );
});
