import { expect, test } from "vitest";
import { PAYROLL_PARTS } from "../reimbursements/payroll-parts.ts";
import { BUILT_IN_ITEMS } from "../schedules/pay-items.ts";
import { isCodeInUse } from "./code-set.ts";

function keysInUse(areas) {
  const keys = [...BUILT_IN_ITEMS.map(({ key }) => key), ...PAYROLL_PARTS];
  return keys.filter((key) => isCodeInUse({ key }, { areas, mealVouchersEnabled: false, smartWorkingEnabled: false }));
}

test("an office with expenses alone needs no code for extra time or trips", () => {
  expect(keysInUse(["expenses"])).toEqual(["ordinary", "holiday", "expenses", "mileage", "untraceable", "offsets"]);
});

test("shifts need the codes of premiums even without clocking", () => {
  expect(keysInUse(["shifts"])).toEqual(["ordinary", "holiday", "night", "holidayNight", "holidayWork"]);
});
