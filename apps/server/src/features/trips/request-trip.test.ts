import { refusalOf } from "@hr/testing/api-user";
import { approve, aWorkflow, reject, waitingFor, withdraw } from "@hr/testing/approvals";
import { categoryNamed, DELETE_EXPENSE } from "@hr/testing/expenses";
import { aCustomer, aProject } from "@hr/testing/organisation";
import {
  aClosedTrip,
  anApprovedTrip,
  aPrepaidHotel,
  aTripRequest,
  CANCEL_TRIP,
  NEW_TRIP,
  readStatement,
  readTrip,
  readTripExpenses,
  RESUBMIT_TRIP,
} from "@hr/testing/trips";
import { expect } from "vitest";
import { aCompany, test } from "../../../test/fixtures.ts";

test("an approved trip is in progress from midnight of its first day at the traveller's site", async ({
  server,
  company,
}) => {
  const id = await anApprovedTrip(company, { start: "2027-03-02" });

  server.setTime("2027-03-01T23:59:00+01:00");
  expect(await readTrip(company.employee, id, "status")).toEqual({ status: "approved" });
  server.setTime("2027-03-02T00:00:00+01:00");
  expect(await readTrip(company.employee, id, "status")).toEqual({ status: "in_progress" });
});

test("prepaid items become prepaid expenses on approval", async ({ company }) => {
  const id = await anApprovedTrip(company, { prepaidItems: [await aPrepaidHotel(company.employee)] });

  expect(await readTripExpenses(company.employee, id, "merchant date amountBase prepaid")).toEqual([
    { merchant: "Hotel Due Torri", date: "2027-03-01", amountBase: 420_00, prepaid: true },
  ]);
});

test("the traveller cannot lower a trip's spend by deleting a prepaid item", async ({ company }) => {
  const { employee } = company;
  const tripId = await anApprovedTrip(company, { prepaidItems: [await aPrepaidHotel(employee)] });
  const [{ id }] = await readTripExpenses(employee, tripId, "id");

  const refusal = await refusalOf(employee.send(DELETE_EXPENSE, { write: employee.newWrite(), id }));

  expect(refusal).toMatchObject({ code: "EXPENSE_KEPT_BY_TRIP" });
});

test("a cancelled trip's prepaid item can be deleted", async ({ company }) => {
  const { employee, manager } = company;
  const tripId = await anApprovedTrip(company, { prepaidItems: [await aPrepaidHotel(employee)] });
  const [{ id }] = await readTripExpenses(employee, tripId, "id");
  await manager.send(CANCEL_TRIP, { id: tripId });

  await employee.send(DELETE_EXPENSE, { write: employee.newWrite(), id });

  expect(await readTripExpenses(employee, tripId, "id")).toEqual([]);
});

test("a rejected request is approved as it was sent again", async ({ company: { employee, manager } }) => {
  const id = await aTripRequest(employee, { prepaidItems: [await aPrepaidHotel(employee)] });
  await reject(manager, id);

  const cheaper = { ...NEW_TRIP, budget: 400_00, prepaidItems: [await aPrepaidHotel(employee, 250_00)] };
  await employee.send(RESUBMIT_TRIP, { id, input: cheaper });
  await approve(manager, id);

  expect(await employee.send("{ trips { items { budget spent } } }")).toEqual({
    items: [{ budget: 400_00, spent: 250_00 }],
  });
});

test("a withdrawn request can be sent again", async ({ company: { employee, manager } }) => {
  const id = await aTripRequest(employee);
  await withdraw(employee, id);

  await employee.send(RESUBMIT_TRIP, { id, input: NEW_TRIP });

  expect(await waitingFor(manager)).toEqual([id]);
});

test("an approved trip cannot be edited", async ({ company }) => {
  const id = await anApprovedTrip(company);

  const refusal = await refusalOf(
    company.employee.send(RESUBMIT_TRIP, { id, input: { ...NEW_TRIP, budget: 9000_00 } }),
  );

  expect(refusal.code).toBe("TRIP_HAS_MOVED_ON");
});

test("a workflow's amount is measured against the budget", async ({ company }) => {
  await aWorkflow(company.hr, "trip", [{ kind: "manager" }, { kind: "hr", amountOver: 500_00 }]);

  await anApprovedTrip(company, { budget: 499_99 });
  const dearer = await anApprovedTrip(company, { budget: 500_00 });

  expect(await waitingFor(company.hr)).toEqual([dearer]);
});

test("an approver from another team sees the request, but not what is spent", async ({
  company: { hr, employee, otherManager },
}) => {
  await aWorkflow(hr, "trip", [{ kind: "person", personId: otherManager.id }]);
  const id = await aTripRequest(employee);

  expect(await readTrip(otherManager, id, "destination")).toEqual({ destination: "Bologna" });
  expect(await refusalOf(readStatement(otherManager, id, "spent"))).toMatchObject({ code: "NOT_ALLOWED" });
});

test("a project's customer wins over the one that was picked", async ({ company: { hr, employee } }) => {
  const projectId = await aProject(hr, { customerId: await aCustomer(hr, { name: "Alpina" }) });

  const id = await aTripRequest(employee, { projectId, customerId: await aCustomer(hr, { name: "Mole" }) });

  expect(await readTrip(employee, id, "customerName")).toEqual({ customerName: "Alpina" });
});

test("an archived project is refused", async ({ company: { hr, employee } }) => {
  const projectId = await aProject(hr, { active: false });

  expect(await refusalOf(aTripRequest(employee, { projectId }))).toMatchObject({
    code: "CHOICE_ARCHIVED",
    field: "project",
  });
});

test("another organisation's customer is refused", async ({ server, company }) => {
  const customerId = await aCustomer((await aCompany(server)).hr);

  expect(await refusalOf(aTripRequest(company.employee, { customerId }))).toMatchObject({ code: "NOT_ALLOWED" });
});

test("a daily allowance cannot be named as a prepaid item", async ({ company: { employee } }) => {
  const item = { description: "Days", categoryId: await categoryNamed(employee, "Daily allowance"), amount: 100_00 };

  expect(await refusalOf(aTripRequest(employee, { prepaidItems: [item] }))).toMatchObject({ code: "NOT_ALLOWED" });
});

test.for([
  ["2027-03-02", true],
  ["2027-03-03", false],
])(
  "leaving on %s, with another trip that ends on the 3rd, is flagged as an overlap: %s",
  async ([start, overlapsAnother], { company: { employee, manager } }) => {
    await aTripRequest(employee, { start: "2027-03-01", end: "2027-03-03" });

    const id = await aTripRequest(employee, { start, end: "2027-03-05" });

    expect(await readTrip(manager, id, "overlapsAnother")).toEqual({ overlapsAnother });
  },
);

test("a person's open trips are their own that wait or run, the earliest first", async ({ company }) => {
  await aTripRequest(company.employee, { destination: "Lyon", start: "2027-04-01", end: "2027-04-02" });
  await anApprovedTrip(company, { destination: "Bologna" });
  await aClosedTrip(company, { destination: "Rome" });
  await aTripRequest(company.colleague, { destination: "Oslo" });

  const { items } = await company.employee.send("{ trips(onlyOpen: true) { items { destination } } }");

  expect(items).toEqual([{ destination: "Bologna" }, { destination: "Lyon" }]);
});
