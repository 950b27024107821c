import { expect, test } from "vitest";
import { aDay, aPunch } from "../../test/punches.ts";
import { FLEXIBLE, NIGHT, OFFICE } from "../../test/working-time.ts";
import { isOutForgotten } from "./punch.ts";

const SHIFTS = { flexible: FLEXIBLE, office: OFFICE, night: NIGHT };

test.for([
  ["flexible", "17:00", "02T05:00", false],
  ["flexible", "17:00", "02T05:01", true],
  ["flexible", "08:00", "01T23:00", false],
  ["office", "09:00", "01T22:00", false],
  ["office", "09:00", "01T22:01", true],
  ["night", "20:00", "02T09:00", false],
])("on a %s shift, the Out of an In at %s is forgotten by %s: %s", ([shift, entry, now, isForgotten]) => {
  const plan = { clocksPerDay: 2, days: [aDay({ shift: SHIFTS[shift] })] };

  expect(isOutForgotten(aPunch("in", `2027-02-01T${entry}`), aPunch("in", `2027-02-${now}`), plan)).toBe(isForgotten);
});
