import { expect, test } from "vitest";
import { freeLabel } from "./shift.ts";

test.for([
  { taken: ["M"], label: "P" },
  { taken: ["P"], label: "PO" },
  { taken: ["P", "PO"], label: "POM" },
])("beside the labels $taken, Pomeriggio gets $label", ({ taken, label }) => {
  expect(freeLabel("Pomeriggio", taken)).toBe(label);
});
