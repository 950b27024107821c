import { expect, test } from "vitest";
import { checkTripChange } from "./trip-change.ts";

const APPROVED = { start: "2027-03-01", end: "2027-03-03", budget: 600_00 };

function ask(change, trip = {}) {
  return () =>
    checkTripChange({ ...APPROVED, status: "approved", waitingChange: null, ...trip }, { ...APPROVED, ...change });
}

test.for([
  [{ start: "2027-03-02", budget: 900_00 }, "TRIP_DAYS_REMOVED"],
  [{ end: "2027-03-02", budget: 900_00 }, "TRIP_DAYS_REMOVED"],
  [{ end: "2027-03-05", budget: 599_99 }, "BUDGET_LOWERED"],
  [{ end: "2028-03-01" }, "TRIP_TOO_LONG"],
  [{}, "TRIP_UNCHANGED"],
])("changing a trip of 1 to 3 March 2027 and 600.00 to %j is refused as %s", ([change, code]) => {
  expect(ask(change)).toThrow(expect.objectContaining({ code }));
});

test.for(["requested", "closed"])("a %s trip cannot be changed", (status) => {
  expect(ask({ budget: 900_00 }, { status })).toThrow(expect.objectContaining({ code: "TRIP_HAS_MOVED_ON" }));
});
