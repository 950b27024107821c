import { expect, test } from "vitest";
import { refusalOf } from "../../test/refusal-of.ts";
import { OFFICE, timed } from "../../test/working-time.ts";
import { clockRangeOf } from "../calendar/site-clock.ts";
import { checkedHours, freeLabel } from "./shift.ts";

test.for([
  ["no hours", timed(), "SHIFT_HAS_NO_HOURS"],
  ["over 15 hours from its start to its end", timed("06:00-12:00", "18:00-21:01"), "SHIFT_TOO_LONG"],
  [
    "an entry window that leaves out its start",
    { ...OFFICE, entryWindow: clockRangeOf("08:00", "08:59") },
    "ENTRY_WINDOW_MISSES_START",
  ],
  [
    "an entry window that reaches its break",
    { ...OFFICE, entryWindow: clockRangeOf("09:00", "13:00") },
    "ENTRY_WINDOW_TOO_WIDE",
  ],
])("a shift with %s is refused", ([, hours, code]) => {
  expect(refusalOf(() => checkedHours(hours)).code).toBe(code);
});

test.for([
  { taken: ["M"], label: "P" },
  { taken: ["P"], label: "PO" },
  { taken: ["P", "PO"], label: "POM" },
])("beside the labels $taken, Pomeriggio gets $label", ({ taken, label }) => {
  expect(freeLabel("Pomeriggio", taken)).toBe(label);
});
