import { refusalOf } from "@hr/testing/api-user";
import { approve, aWorkflow, reject, waitingFor } from "@hr/testing/approvals";
import { anExpense } from "@hr/testing/expenses";
import { noticesOf } from "@hr/testing/notifications";
import {
  anApprovedTrip,
  aPrepaidHotel,
  aTripChange,
  aTripRequest,
  CANCEL_TRIP,
  CLOSE_TRIP,
  EXTEND_TRIP,
  readStatement,
  readTrip,
} from "@hr/testing/trips";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

const STANDING = "status end budget waitingChange { budget }";
const AS_APPROVED = { status: "in_progress", end: "2027-03-03", budget: 600_00 };

/** Asks for two more days and 900.00. Gives the trip's id. */
async function aWaitingChange(company, trip = {}) {
  return aTripChange(company.employee, await anApprovedTrip(company, trip));
}

test("a trip stays as it was approved while a change waits", async ({ company }) => {
  const id = await aWaitingChange(company);

  expect(await readTrip(company.manager, id, STANDING)).toEqual({ ...AS_APPROVED, waitingChange: { budget: 900_00 } });
});

test("an approved change gives the trip its new days and budget", async ({ company }) => {
  const id = await aWaitingChange(company);

  await approve(company.manager, id);

  expect(await readTrip(company.employee, id, STANDING)).toEqual({
    status: "in_progress",
    end: "2027-03-05",
    budget: 900_00,
    waitingChange: null,
  });
});

test("the traveller is told once of an approved change", async ({ company }) => {
  const id = await aWaitingChange(company);
  const earlier = await noticesOf(company.employee);

  await approve(company.manager, id);

  expect(await noticesOf(company.employee)).toHaveLength(earlier.length + 1);
});

test("a rejected change leaves the trip approved", async ({ company }) => {
  const id = await aWaitingChange(company);

  await reject(company.manager, id);

  expect(await readTrip(company.employee, id, STANDING)).toEqual({ ...AS_APPROVED, waitingChange: null });
});

test("the workflow measures the new budget", async ({ company }) => {
  await aWorkflow(company.hr, "trip", [{ kind: "manager" }, { kind: "hr", amountOver: 800_00 }]);
  const id = await aWaitingChange(company);

  await approve(company.manager, id);

  expect(await waitingFor(company.hr)).toEqual([id]);
});

test("approving a change does not book the prepaid items again", async ({ company }) => {
  const id = await aWaitingChange(company, { prepaidItems: [await aPrepaidHotel(company.employee)] });

  await approve(company.manager, id);

  expect(await readStatement(company.employee, id, "prepaid")).toEqual({ prepaid: 420_00 });
});

test("new days that overlap another trip are flagged", async ({ company }) => {
  await aTripRequest(company.employee, { start: "2027-03-04", end: "2027-03-06" });

  const id = await aWaitingChange(company);

  expect(await readTrip(company.manager, id, "overlapsAnother")).toEqual({ overlapsAnother: true });
});

test("the manager is alerted again when an increased budget is passed", async ({ company }) => {
  const tripId = await aWaitingChange(company);
  await anExpense(company.employee, { tripId, amount: 700_00 });
  await approve(company.manager, tripId);

  await anExpense(company.employee, { tripId, amount: 201_00 });

  expect((await noticesOf(company.manager)).filter(({ text }) => text.endsWith("over budget"))).toHaveLength(2);
});

test("a trip has one waiting change at a time", async ({ company }) => {
  const id = await aWaitingChange(company);

  expect((await refusalOf(aTripChange(company.employee, id))).code).toBe("TRIP_CHANGE_WAITING");
});

test.for([
  ["closed", CLOSE_TRIP],
  ["extended", EXTEND_TRIP],
])("a trip cannot be %s while a change waits", async ([, action], { company }) => {
  const id = await aWaitingChange(company);

  expect((await refusalOf(company.manager.send(action, { id }))).code).toBe("TRIP_CHANGE_WAITING");
});

test("cancelling a trip drops its waiting change", async ({ company }) => {
  const id = await aWaitingChange(company);

  await company.manager.send(CANCEL_TRIP, { id });

  expect(await readTrip(company.employee, id, "waitingChange { budget }")).toEqual({ waitingChange: null });
});
