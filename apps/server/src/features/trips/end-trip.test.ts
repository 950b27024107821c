import { refusalOf } from "@hr/testing/api-user";
import { waitingFor } from "@hr/testing/approvals";
import { anExpense } from "@hr/testing/expenses";
import { noticesOf } from "@hr/testing/notifications";
import {
  aClosedTrip,
  anApprovedTrip,
  aTripRequest,
  CANCEL_TRIP,
  CLOSE_TRIP,
  readStatement,
  readTrip,
  REOPEN_TRIP,
} from "@hr/testing/trips";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

test("a trip that is closed early ends on the day of the return", async ({ company }) => {
  const id = await anApprovedTrip(company, { start: "2027-02-25", end: "2027-03-03" });

  await company.employee.send(CLOSE_TRIP, { id, lastDay: "2027-02-26" });

  expect(await readTrip(company.employee, id, "status end")).toEqual({ status: "closed", end: "2027-02-26" });
});

test("closing cannot make a trip longer than was approved", async ({ company }) => {
  const id = await anApprovedTrip(company, { start: "2027-02-22", end: "2027-02-23" });

  const refusal = await refusalOf(company.employee.send(CLOSE_TRIP, { id, lastDay: "2027-02-24" }));

  expect(refusal).toMatchObject({ code: "NOT_A_PAST_TRIP_DAY", field: "lastDay" });
});

test("a trip that has not started cannot be closed", async ({ company }) => {
  expect(await refusalOf(aClosedTrip(company, { start: "2027-03-02" }))).toMatchObject({ code: "TRIP_NOT_STARTED" });
});

test("a reopened trip takes expenses again", async ({ company }) => {
  const id = await aClosedTrip(company);

  await company.manager.send(REOPEN_TRIP, { id });
  await anExpense(company.employee, { tripId: id, amount: 18_40 });

  expect(await readStatement(company.employee, id, "spent")).toEqual({ spent: 18_40 });
});

test("a manager cannot reopen their own trip", async ({ company: { manager, hr } }) => {
  const id = await aClosedTrip({ employee: manager, manager: hr });

  expect(await refusalOf(manager.send(REOPEN_TRIP, { id }))).toMatchObject({ code: "NOT_ALLOWED" });
});

test("cancelling a waiting request takes it out of the inbox", async ({ company: { employee, manager } }) => {
  await employee.send(CANCEL_TRIP, { id: await aTripRequest(employee) });

  expect(await waitingFor(manager)).toEqual([]);
});

test("the traveller cancels an approved trip that lies ahead", async ({ company }) => {
  const id = await anApprovedTrip(company, { start: "2027-03-02" });

  await company.employee.send(CANCEL_TRIP, { id });

  expect(await readTrip(company.employee, id, "status")).toEqual({ status: "cancelled" });
});

test("the traveller cannot cancel a trip that has started", async ({ company }) => {
  const id = await anApprovedTrip(company);

  expect(await refusalOf(company.employee.send(CANCEL_TRIP, { id }))).toMatchObject({ code: "TRIP_ALREADY_STARTED" });
});

test("the traveller is told when their manager cancels a trip", async ({ company }) => {
  await company.manager.send(CANCEL_TRIP, { id: await anApprovedTrip(company) });

  const texts = (await noticesOf(company.employee)).map(({ text }) => text);

  expect(texts).toContain("Mara Manager cancelled your trip to Bologna");
});
