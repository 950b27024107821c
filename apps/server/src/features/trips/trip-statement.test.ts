import { refusalOf } from "@hr/testing/api-user";
import { anExpense } from "@hr/testing/expenses";
import { noticesOf } from "@hr/testing/notifications";
import { aTimeEntry } from "@hr/testing/timesheets";
import { anApprovedTrip, aTripRequest, MARK_ADVANCE_PAID, readStatement } from "@hr/testing/trips";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

test("a trip's work and travel hours are added up apart", async ({ company }) => {
  const { employee } = company;
  const tripId = await anApprovedTrip(company);

  await aTimeEntry(employee, { tripId, minutes: 150, kind: "travel" });
  await aTimeEntry(employee, { tripId, minutes: 300, kind: "work" });
  await aTimeEntry(employee, { minutes: 60 });

  expect(await readStatement(employee, tripId, "workMinutes travelMinutes")).toEqual({
    workMinutes: 300,
    travelMinutes: 150,
  });
});

test("an advance is deducted only once HR has marked it paid", async ({ company }) => {
  const { employee, hr } = company;
  const id = await anApprovedTrip(company, { advance: 500_00 });
  await anExpense(employee, { tripId: id, amount: 878_00 });
  expect(await readStatement(employee, id, "balance")).toEqual({ balance: 878_00 });

  await hr.send(MARK_ADVANCE_PAID, { id });

  expect(await readStatement(employee, id, "balance")).toEqual({ balance: 378_00 });
});

test("an advance that is marked twice at the same moment is paid once", async ({ company }) => {
  const id = await anApprovedTrip(company, { advance: 500_00 });

  const results = await Promise.allSettled([1, 2].map(() => company.hr.send(MARK_ADVANCE_PAID, { id })));

  expect(results.map(({ status }) => status).toSorted()).toEqual(["fulfilled", "rejected"]);
});

test("no advance is paid before the trip is approved", async ({ company: { employee, hr } }) => {
  const id = await aTripRequest(employee, { advance: 500_00 });

  expect(await refusalOf(hr.send(MARK_ADVANCE_PAID, { id }))).toMatchObject({ code: "ADVANCE_NOT_DUE" });
});

test("HR is told of an advance to pay, without its amount", async ({ company }) => {
  const id = await anApprovedTrip(company, { advance: 500_00 });

  expect(await noticesOf(company.hr)).toMatchObject([
    { text: "Emma Employee's trip to Bologna has a cash advance to pay", path: `/trips/${id}` },
  ]);
});
