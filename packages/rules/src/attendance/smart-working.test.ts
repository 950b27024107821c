import { expect, test } from "vitest";
import { aDay } from "../../test/punches.ts";
import { FLEXIBLE, OFFICE } from "../../test/working-time.ts";
import { isDeclaredLate } from "./smart-working.ts";

const SHIFTS = { flexible: FLEXIBLE, office: OFFICE };

test.for([
  ["office", "09:00", false],
  ["office", "09:01", true],
  ["flexible", "12:00", false],
  ["flexible", "12:01", true],
])("on the %s shift, a day that is declared at %s needs approval: %s", ([shift, time, isLate]) => {
  expect(isDeclaredLate(aDay({ shift: SHIFTS[shift] }), new Date(`2027-02-01T${time}+01:00`))).toBe(isLate);
});
