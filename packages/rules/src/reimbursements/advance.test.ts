import { expect, test } from "vitest";
import { advanceToDeduct } from "./advance.ts";

const ADVANCE = { paid: 500_00, deducted: 0, approved: 0, claimWaits: false, tripIsOver: true };

test("an advance is owed back once its trip is over with no claim", () => {
  expect(advanceToDeduct(ADVANCE)).toBe(500_00);
});

test("while a claim waits, an advance covers only what is approved", () => {
  expect(advanceToDeduct({ ...ADVANCE, claimWaits: true, approved: 100_00 })).toBe(100_00);
});

test("a later claim gives no deduction back", () => {
  expect(advanceToDeduct({ ...ADVANCE, claimWaits: true, deducted: 500_00 })).toBe(0);
});
