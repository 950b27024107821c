import { expect, test } from "vitest";
import { BUILT_IN_ITEMS } from "../schedules/pay-items.ts";
import { differencesBetween } from "./differences.ts";
import { payCodesOf } from "./pay-codes.ts";

const CODES = payCodesOf(BUILT_IN_ITEMS, [
  { id: "study", name: { en: "Study leave", it: "Permesso studio" }, payCode: "PS" },
]);

function aMonth(codes, keys) {
  const lines = keys.map((key) => ({ date: "2027-03-01", siteId: "milan", key, minutes: 480 }));
  return {
    header: { organisationName: "Acme", companyCode: "", sites: [], codes },
    people: [{ id: "emma", name: "Emma", payrollNumber: null, certificates: [], staffChanges: [], keys, lines }],
  };
}

function closedWithout(unknownKey) {
  const codes = CODES.filter(({ key }) => key !== unknownKey);
  return aMonth(codes, []);
}

test("an item that a version did not count is no difference from it", () => {
  expect(differencesBetween(closedWithout("holiday"), aMonth(CODES, ["holiday"]))).toEqual([]);
});

test("leave in a category that was added after closing is a difference", () => {
  expect(differencesBetween(closedWithout("study"), aMonth(CODES, ["study"]))).toMatchObject([
    { date: "2027-03-01", change: { before: null, after: "8 h" } },
  ]);
});
