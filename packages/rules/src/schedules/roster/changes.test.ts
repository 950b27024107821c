import { expect, test } from "vitest";
import { aWorker } from "../../../test/roster.ts";
import { MONDAY } from "../../../test/working-time.ts";
import { draftFor } from "./changes.ts";

test.for([
  ["another shift is a draft", {}, "night", "night"],
  ["the scheduled shift is no draft", {}, "shift", null],
  ["taking back a day that has no change is no draft", {}, "usual", null],
  ["the published shift is no draft", { [MONDAY]: "night" }, "night", null],
  ["the scheduled shift takes a published change back", { [MONDAY]: "night" }, "shift", "usual"],
])("%s", ([, published, entry, draft]) => {
  expect(draftFor(aWorker({ published }).calendar, { date: MONDAY, entry })).toBe(draft);
});
