import { expect, test } from "vitest";
import { NIGHT, OFFICE, workDay } from "../../../test/working-time.ts";
import { clockRangeOf, clockTimeOf } from "../../calendar/site-clock.ts";
import { spanTimes } from "../punch-times.ts";
import { suggestedPunches } from "./suggested-punches.ts";

const FOUR_A_DAY = { rules: { clocksPerDay: 4 } };

function suggestionFor(times: string, facts = {}) {
  return spanTimes(suggestedPunches(workDay(times, facts).plan));
}

test.for([
  ["the end of the shift", "08:52", { shift: OFFICE }, "08:52–18:00"],
  ["the end of a night shift", "21:55", { shift: NIGHT }, "21:55–06:00"],
  [
    "moved by the entry window",
    "08:10",
    { shift: { ...OFFICE, entryWindow: clockRangeOf("08:00", "09:00") } },
    "08:10–17:10",
  ],
  ["a flexible day's hours and its lunch", "08:30", {}, "08:30–17:30"],
  ["what a flexible day still lacks", "09:00-13:00 13:30", {}, "09:00–13:00, 13:30–17:30"],
])("a missing Out is %s", ([, times, facts, expected]) => {
  expect(suggestionFor(times, facts)).toBe(expected);
});

test.for(["09:00", "09:00-18:00"])("with four clock-ins a day, %s also gets its break", (times) => {
  expect(suggestionFor(times, { ...FOUR_A_DAY, shift: OFFICE })).toBe("09:00–13:00, 14:00–18:00");
});

test("an absence gets the planned times", () => {
  expect(suggestionFor("", { shift: OFFICE })).toBe("09:00–18:00");
});

test.for([
  ["an In at the end of the shift, which may be the Out", "17:55", { shift: OFFICE }],
  ["the same with flexible hours", "17:55", {}],
  ["an afternoon with no punches", "09:00-13:00", { ...FOUR_A_DAY, shift: OFFICE }],
  ["a break that would make a flexible day short", "09:00-17:00", FOUR_A_DAY],
  ["an In after the day's hours were worked", "09:00-18:00 19:00", { shift: OFFICE }],
])("nothing is guessed for %s", ([, times, facts]) => {
  expect(suggestionFor(times, facts)).toBe("");
});

test.for([{}, FOUR_A_DAY, { contract: { lunchMinutes: 0 } }])(
  "a suggested flexible day counts just its hours: %j",
  (facts) => {
    const morningIns = Array.from({ length: 40 }, (_, step) => clockTimeOf(6 * 60 + 10 * step));

    for (const times of ["", ...morningIns]) {
      expect(workDay(suggestionFor(times, facts), facts), times).toMatchObject({
        completeness: "complete",
        countedMinutes: 480,
      });
    }
  },
);
