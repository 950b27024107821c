import { expect, test } from "vitest";
import { offsetAt } from "./instants.ts";
import { dateInZone, zoneOffsets } from "./zones.ts";

test("half past midnight in Rome is already the new day", () => {
  expect(dateInZone(new Date("2027-02-28T23:30Z"), "Europe/Rome")).toBe("2027-03-01");
});

test("offsets sent in winter still read the clock rightly once summer time starts", () => {
  const offsets = zoneOffsets(new Date("2027-03-20T12:00Z"), "Europe/Rome");

  expect(offsetAt(offsets, new Date("2027-03-28T00:59Z"))).toBe(60);
  expect(offsetAt(offsets, new Date("2027-03-28T01:00Z"))).toBe(120);
});
