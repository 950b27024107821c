import { expect, test } from "vitest";
import { aPunch } from "../../../test/punches.ts";
import { laterPunch, proposedKind } from "./propose-punch.ts";

const EARLY_NEXT_DAY = aPunch("in", "2027-02-02T05:55").at;

test.for([
  ["no punch", null, "in"],
  ["an Out", aPunch("out", "2027-02-01T22:00"), "in"],
  ["the In of a night shift", aPunch("in", "2027-02-01T21:55"), "out"],
  ["a late shift whose Out was forgotten", aPunch("in", "2027-02-01T14:00"), "in"],
])("the direction that is proposed after %s", ([, last, kind]) => {
  expect(proposedKind(last, EARLY_NEXT_DAY)).toBe(kind);
});

test("a later punch elsewhere wins over the kiosk's own", () => {
  const [own, told] = [aPunch("in", "2027-02-01T06:00"), aPunch("out", "2027-02-01T14:00")];

  expect(laterPunch(own, told)).toBe(told);
});
