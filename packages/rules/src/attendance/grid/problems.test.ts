import { expect, test } from "vitest";
import { EARLY, MONDAY, workDay } from "../../../test/working-time.ts";
import { acceptedStateOf, flagDay, problemsOf } from "./problems.ts";

const LATE_AND_SHORT = workDay("06:30-14:00", { shift: EARLY });

const SHORT_IS_ACCEPTED = {
  requests: [],

  acceptances: [{ date: MONDAY, kinds: ["short"], state: acceptedStateOf(LATE_AND_SHORT) }],
};

test("accepting one problem of a day leaves its others open", () => {
  expect(problemsOf(flagDay(LATE_AND_SHORT, new Map()), SHORT_IS_ACCEPTED)).toEqual(["finding"]);
});

test("an acceptance lapses when its day changes", () => {
  expect(problemsOf(flagDay(workDay("06:30-13:00", { shift: EARLY }), new Map()), SHORT_IS_ACCEPTED)).toEqual([
    "short",
    "finding",
  ]);
});

test("the stored state of an accepted day keeps its form", () => {
  expect(acceptedStateOf(LATE_AND_SHORT)).toBe("06:30–14:00 480 450 30 late short");
});
