import { expect, test } from "vitest";
import { budgetLevel } from "./budget.ts";

test.for([
  [479_99, "within"],
  [480_00, "near"],
  [519_70, "near"],
  [600_00, "near"],
  [600_01, "over"],
])("%i cents spent of 600.00 is %s the budget", ([spent, level]) => {
  expect(budgetLevel({ budget: 600_00, spent })).toBe(level);
});

test("a trip that was to cost nothing, and has, is within its budget", () => {
  expect(budgetLevel({ budget: 0, spent: 0 })).toBe("within");
});
