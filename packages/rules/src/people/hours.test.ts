import { expect, test } from "vitest";
import { refusalOf } from "../../test/refusal-of.ts";
import { parseHalfDay } from "./hours.ts";

test.for([
  ["4", 240],
  ["3:36", 216],
  ["3,5", 210],
  ["3.5", 210],
  ["3.30", 210],
  ["", 0],
])("a half day typed as “%s” has %i minutes", ([text, minutes]) => {
  expect(parseHalfDay(text, "morning")).toBe(minutes);
});

test.for([
  ["9-13", "HOURS_UNREADABLE"],
  ["3:75", "HOURS_UNREADABLE"],
  ["-1", "NUMBER_TOO_SMALL"],
  ["13", "NUMBER_TOO_BIG"],
])("a half day typed as “%s” is refused", ([text, code]) => {
  expect(refusalOf(() => parseHalfDay(text, "morning"))).toMatchObject({ code, field: "morning" });
});
