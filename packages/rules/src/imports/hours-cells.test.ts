import { expect, test } from "vitest";
import { refusalOf } from "../../test/refusal-of.ts";
import { findHourFraction, parseMinutesCell } from "./hours-cells.ts";

test.for(["6.30", "6,30", "6.30 h", 6.3, "8.07"])("%s hours reads two ways, also beside 7.75", (cell) => {
  expect(findHourFraction(["8", "7.75", cell], ["Hours"])).toEqual({ doubt: String(cell), convention: null });
});

test("quarters of an hour raise no question", () => {
  expect(findHourFraction(["8.00", "7.25", "7,5", "7.50", 7.75, "6:30", ""], ["Hours"]).doubt).toBeNull();
});

test("a tracker's 0.83 shows that its 6.30 is decimal", () => {
  expect(findHourFraction(["0.83", "6.30"], ["Hours"])).toEqual({ doubt: "6.30", convention: "decimals" });
});

test("Harvest's headings show that its 6.30 is decimal", () => {
  expect(findHourFraction(["6.30"], ["Hours", "Invoiced?"]).convention).toBe("decimals");
});

test.for([
  ["6.30", 390],
  [6.3, 390],
  ["7,50", 470],
  ["-0.15", -15],
  ["7.75", null],
])("where minutes follow the dot, %s is %s minutes", ([cell, minutes]) => {
  expect(parseMinutesCell(cell, "hours")).toBe(minutes);
});

test("where minutes follow the dot, 7.5 is refused with its two readings", () => {
  expect(refusalOf(() => parseMinutesCell("7.5", "hours")).values).toEqual({ minutes: "7:50", decimals: "7:30" });
});
