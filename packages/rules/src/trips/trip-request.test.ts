import { expect, test } from "vitest";
import { refusalOf } from "../../test/refusal-of.ts";
import { checkTripRequest } from "./trip-request.ts";

function refusalOfTrip(trip) {
  return refusalOf(() =>
    checkTripRequest({ start: "2027-03-01", end: "2027-03-03", budget: 600_00, prepaidItems: [], ...trip }),
  );
}

test("a trip cannot end before it starts", () => {
  expect(refusalOfTrip({ end: "2027-02-28" })).toMatchObject({ code: "END_BEFORE_START", field: "end" });
});

test("a trip of 367 days is too long", () => {
  expect(refusalOfTrip({ end: "2028-03-01" })).toMatchObject({ code: "TRIP_TOO_LONG", field: "end" });
});

test("the budget must cover the prepaid items", () => {
  const prepaidItems = [{ amount: 420_00 }, { amount: 180_01 }];

  expect(refusalOfTrip({ prepaidItems })).toMatchObject({ code: "BUDGET_TOO_SMALL", field: "budget" });
});

test("an advance above the budget is refused", () => {
  const trip = { start: "2027-03-01", end: "2027-03-02", budget: 100_00, advance: 100_01, prepaidItems: [] };

  expect(refusalOf(() => checkTripRequest(trip))).toMatchObject({ code: "ADVANCE_OVER_BUDGET", field: "advance" });
});
