import { expect, test } from "vitest";
import { refusalOf } from "../../test/refusal-of.ts";
import { parseDuration } from "./typed-duration.ts";

test.for(["6:30", "6.30", "6,30", "6.5", "6,50", "6h30", "6 h 30 min", "390 min"])(
  "%s is six and a half hours",
  (text) => {
    expect(parseDuration(text, "hours")).toBe(390);
  },
);

test("a minus sign holds for the minutes too", () => {
  expect(parseDuration("-1:30", "hours")).toBe(-90);
});

test("6.20 is refused with both of its readings", () => {
  expect(refusalOf(() => parseDuration("6.20", "hours"))).toMatchObject({
    code: "AMBIGUOUS_DURATION",
    values: { minutes: "6:20", decimals: "6:12" },
  });
});

test.for(["six", "6:75", "6:3", ".", "h", "1e3"])("%s is not a length of time", (text) => {
  expect(refusalOf(() => parseDuration(text, "hours")).code).toBe("HOURS_UNREADABLE");
});
