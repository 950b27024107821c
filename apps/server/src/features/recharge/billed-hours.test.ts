import { refusalOf } from "@hr/testing/api-user";
import { approve } from "@hr/testing/approvals";
import { aCustomer, aProject } from "@hr/testing/organisation";
import {
  BILL_STATEMENT,
  draftStatement,
  hoursForGlobex,
  rechargedToGlobex,
  TAXI,
  UNDO_STATEMENT,
} from "@hr/testing/recharge";
import { amend, approvedExpenses } from "@hr/testing/reimbursements";
import {
  anApprovedWeek,
  aTimeEntry,
  REMOVE_TIME_ENTRY,
  RETURN_WEEK,
  SUBMIT_WEEK,
  timesheetOf,
} from "@hr/testing/timesheets";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

/** November is billed with 150 minutes of 3 November. */
async function billedNovember(company) {
  const { scope: november } = await rechargedToGlobex(company, TAXI);
  const projectId = await aProject(company.hr, { customerId: november.customerId });
  const work = (date, minutes) => aTimeEntry(company.employee, { date, projectId, minutes, billable: true });
  const entry = await work("2026-11-03", 150);
  const weekId = await anApprovedWeek(company, "2026-11-02");
  const id = await company.hr.send(BILL_STATEMENT, { scope: november, total: TAXI.amount });
  return {
    id,
    entry,
    projectId,
    weekId,
    work,
    november,
    december: { ...november, start: "2026-12-01", end: "2026-12-31" },
  };
}

/** Gives the scope of the new customer's November. */
async function moveToInitech(hr, { projectId, november }) {
  const customerId = await aCustomer(hr, { name: "Initech" });
  await aProject(hr, { id: projectId, customerId });
  return { ...november, customerId };
}

async function makeUnbillable(company, { weekId, entry: { revision, ...entry } }) {
  await company.hr.send(RETURN_WEEK, { id: weekId, reason: "Tuesday was under warranty." });
  await aTimeEntry(company.employee, { ...entry, editedFrom: revision, billable: false });
  await anApprovedWeek(company, "2026-11-02");
}

/** A second statement credits November's hours. */
async function creditedNovember(company) {
  const { hr } = company;
  const billed = await billedNovember(company);
  const { id, december } = billed;
  await makeUnbillable(company, billed);
  const credit = { scope: december, total: 0, minutes: -150, invoiceReference: "NC 7" };
  return { id, creditId: await hr.send(BILL_STATEMENT, credit) };
}

async function hoursToBill(hr, scope) {
  return (await draftStatement(hr, scope, "hours { minutes }")).hours;
}

async function customersToBill(hr) {
  return (await hr.send("{ unbilledCustomers { items { start end hoursOnly } } }")).items;
}

test("a customer with hours and no expenses is listed to bill", async ({ company }) => {
  await hoursForGlobex(company, 150);

  expect(await customersToBill(company.hr)).toEqual([{ start: "2026-11-01", end: "2026-11-30", hoursOnly: true }]);
});

test("billing hours alone takes their customer off the list", async ({ company }) => {
  const scope = await hoursForGlobex(company, 150);

  await company.hr.send(BILL_STATEMENT, { scope, total: 0, minutes: 150 });

  expect(await customersToBill(company.hr)).toEqual([]);
});

test("billing is refused if the hours are not those that HR saw", async ({ company }) => {
  const scope = await hoursForGlobex(company, 150);

  const refusal = await refusalOf(company.hr.send(BILL_STATEMENT, { scope, total: 0, minutes: 120 }));

  expect(refusal.code).toBe("STATEMENT_CHANGED");
});

test("billed hours are not on a statement whose period overlaps", async ({ company }) => {
  const { november } = await billedNovember(company);

  expect(await hoursToBill(company.hr, november)).toEqual([]);
});

test("hours that are approved after their period was billed go on the next statement", async ({ company }) => {
  const { work, december } = await billedNovember(company);

  await work("2026-11-10", 240);
  await anApprovedWeek(company, "2026-11-09");

  expect(await hoursToBill(company.hr, december)).toEqual([{ minutes: 240 }]);
});

test("a billed week that is back in draft is not credited", async ({ company }) => {
  const { weekId, december } = await billedNovember(company);

  await company.hr.send(RETURN_WEEK, { id: weekId, reason: "Tuesday is short." });

  expect(await hoursToBill(company.hr, december)).toEqual([]);
});

test("a billed week that is approved again adds only its difference", async ({ company }) => {
  const { weekId, work, december } = await billedNovember(company);
  await company.hr.send(RETURN_WEEK, { id: weekId, reason: "Tuesday is short." });

  await work("2026-11-03", 30);
  await anApprovedWeek(company, "2026-11-02");

  expect(await hoursToBill(company.hr, december)).toEqual([{ minutes: 30 }]);
});

test("a billed week whose hours are all removed is credited once it is approved again", async ({ company }) => {
  const { hr, manager, employee } = company;
  const { weekId, december } = await billedNovember(company);
  await hr.send(RETURN_WEEK, { id: weekId, reason: "You were away that week." });
  for (const { id, date, revision } of (await timesheetOf(employee, "2026-11-02")).entries) {
    await employee.send(REMOVE_TIME_ENTRY, { write: employee.newWrite(), id, date, editedFrom: revision });
  }

  await approve(manager, await employee.send(SUBMIT_WEEK, { weekStart: "2026-11-02" }));

  expect(await hoursToBill(hr, december)).toEqual([{ minutes: -150 }]);
});

test("billed hours that move to another day of their period leave nothing to bill", async ({ company }) => {
  const {
    weekId,
    entry: { revision, ...entry },
  } = await billedNovember(company);
  await company.hr.send(RETURN_WEEK, { id: weekId, reason: "That was on Wednesday." });

  await aTimeEntry(company.employee, { ...entry, editedFrom: revision, date: "2026-11-04" });
  await anApprovedWeek(company, "2026-11-02");

  expect(await customersToBill(company.hr)).toEqual([]);
});

test("a billed statement keeps the hours that it had", async ({ company }) => {
  const { id, work } = await billedNovember(company);

  await work("2026-11-10", 240);
  await anApprovedWeek(company, "2026-11-09");

  const statement = await company.hr.send("query ($id: Id!) { billedStatement(id: $id) { hours { minutes } } }", {
    id,
  });
  expect(statement.hours).toEqual([{ minutes: 150 }]);
});

test("a statement cannot be undone while a later one credits its hours", async ({ company }) => {
  const { id } = await creditedNovember(company);

  expect(await refusalOf(company.hr.send(UNDO_STATEMENT, { id }))).toMatchObject({
    code: "STATEMENT_CORRECTED_SINCE",
    values: { reference: "NC 7" },
  });
});

test("a statement can be undone after the one that credited its hours", async ({ company }) => {
  const { id, creditId } = await creditedNovember(company);

  await company.hr.send(UNDO_STATEMENT, { id: creditId });

  expect(await company.hr.send(UNDO_STATEMENT, { id })).toBe(id);
});

test("undoing a statement of hours alone puts its customer back on the list", async ({ company }) => {
  const id = await company.hr.send(BILL_STATEMENT, { scope: await hoursForGlobex(company, 150), total: 0 });

  await company.hr.send(UNDO_STATEMENT, { id });

  expect(await customersToBill(company.hr)).toEqual([{ start: "2026-11-01", end: "2026-11-30", hoursOnly: true }]);
});

test("hours that are approved after their period was billed put their customer on the list", async ({ company }) => {
  const { work } = await billedNovember(company);

  await work("2026-11-10", 240);
  await anApprovedWeek(company, "2026-11-09");

  expect(await customersToBill(company.hr)).toEqual([{ start: "2026-11-01", end: "2026-11-30", hoursOnly: true }]);
});

test("a statement tells the hours of a period that was billed earlier from its own", async ({ company }) => {
  const { work, december } = await billedNovember(company);
  await work("2026-11-30", 240);
  await work("2026-12-01", 60);
  await anApprovedWeek(company, "2026-11-30");

  const id = await company.hr.send(BILL_STATEMENT, { scope: december, total: 0 });

  const { hours } = await company.hr.send(
    "query ($id: Id!) { billedStatement(id: $id) { hours { minutes earlierMinutes } } }",
    { id },
  );
  expect(hours).toEqual([{ minutes: 300, earlierMinutes: 240 }]);
});

test("billed hours stay billed when their project moves to another customer", async ({ company }) => {
  const initech = await moveToInitech(company.hr, await billedNovember(company));

  expect(await hoursToBill(company.hr, initech)).toEqual([]);
  expect(await customersToBill(company.hr)).toEqual([]);
});

test("hours of a moved project are credited to the customer who was billed them", async ({ company }) => {
  const billed = await billedNovember(company);
  const initech = await moveToInitech(company.hr, billed);

  await makeUnbillable(company, billed);

  expect(await hoursToBill(company.hr, billed.december)).toEqual([{ minutes: -150 }]);
  expect(await hoursToBill(company.hr, initech)).toEqual([]);
});

test("an amended expense of a moved project stays with the customer who was billed it", async ({ company }) => {
  const { hr } = company;
  const billed = await billedNovember(company);
  const [expense] = await approvedExpenses(company, { projectId: billed.projectId, rechargeable: true, amount: 95_00 });
  await hr.send(BILL_STATEMENT, { scope: billed.november, total: 95_00 });
  await moveToInitech(hr, billed);

  await amend(hr, expense, { amount: 80_00 });

  expect(await draftStatement(hr, billed.december)).toEqual({ total: -15_00 });
});

test("a draft statement tells of the billable hours that an unsubmitted week holds up", async ({ company }) => {
  const { work, november } = await billedNovember(company);
  await work("2026-11-10", 90);

  const hours = await company.hr.send(
    "query ($scope: RechargeScope!) { unapprovedHours(scope: $scope) { weeks minutes } }",
    { scope: november },
  );

  expect(hours).toEqual({ weeks: 1, minutes: 90 });
});
