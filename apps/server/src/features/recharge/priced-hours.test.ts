import { refusalOf } from "@hr/testing/api-user";
import { readPdf } from "@hr/testing/pdf-files";
import { aBillingRate, apolloForGlobex, approvedHours, DELETE_BILLING_RATE } from "@hr/testing/rates";
import {
  BILL_STATEMENT,
  draftStatement,
  EXPORT_BILLED,
  EXPORT_DRAFT,
  TAXI,
  UNDO_STATEMENT,
} from "@hr/testing/recharge";
import { approvedExpenses } from "@hr/testing/reimbursements";
import { anApprovedWeek, aTimeEntry, RETURN_WEEK } from "@hr/testing/timesheets";
import { readSheet } from "read-excel-file/node";
import { expect } from "vitest";
import { downloadExport } from "../../../test/download-export.ts";
import { test as base } from "../../../test/fixtures.ts";

const PRICE = "total hoursAmount unpricedMinutes grandTotal";

const test = base.extend({
  async apollo({ company }, provide) {
    await provide(await apolloForGlobex(company.hr));
  },
});

async function draftHours(hr, scope) {
  const query =
    "query ($scope: RechargeScope!) { draftStatementHours(scope: $scope) { items { minutes rate amount } } }";
  return (await hr.send(query, { scope })).items;
}

async function billedStatement(hr, id) {
  const price = await hr.send(`query ($id: Id!) { billedStatement(id: $id) { ${PRICE} } }`, { id });
  const lines = await hr.send("query ($id: Id!) { billedStatementHours(id: $id) { items { rate amount } } }", { id });
  return { ...price, lines: lines.items };
}

async function customersToBill(hr) {
  return (await hr.send(`{ unbilledCustomers { items { ${PRICE} } } }`)).items;
}

/** Changes the first entry of an approved week of 2 November, and approves the week again. */
async function correctHours(company, { weekId, entries: [{ revision, ...entry }] }, changes) {
  await company.hr.send(RETURN_WEEK, { id: weekId, reason: "Tuesday is wrong." });
  await aTimeEntry(company.employee, { ...entry, ...changes, editedFrom: revision });
  await anApprovedWeek(company, "2026-11-02");
}

/** A taxi of 38.50, one hour before any rate, and two and a half hours at 95.00. */
async function aMixedNovember(company, { projectId }) {
  await aBillingRate(company.hr, { projectId, validFrom: "2026-11-03" });
  await approvedHours(company, projectId, { "2026-11-02": 60, "2026-11-03": 150 });
  await approvedExpenses(company, { ...TAXI, projectId, rechargeable: true });
}

test("each day is priced at the rate of its date", async ({ company, apollo: { customerId, projectId } }) => {
  await aBillingRate(company.hr, { customerId, perHour: 95_00 });
  await aBillingRate(company.hr, { customerId, perHour: 100_00, validFrom: "2026-04-01" });
  await approvedHours(company, projectId, { "2026-03-31": 435, "2026-04-01": 435 });

  const statement = await draftStatement(company.hr, { customerId, start: "2026-03-01", end: "2026-04-30" }, PRICE);

  expect(statement.hoursAmount).toBe(1413_75);
});

test("the most specific rate of a day wins", async ({ company, apollo: { customerId, projectId, scope } }) => {
  const { hr, employee, colleague } = company;
  await aBillingRate(hr, { customerId, perHour: 80_00 });
  await aBillingRate(hr, { customerId, perHour: 85_00, validFrom: "2026-11-04" });
  await aBillingRate(hr, { projectId, perHour: 90_00, validFrom: "2026-11-03" });
  await aBillingRate(hr, { projectId, memberId: employee.id, perHour: 70_00, validFrom: "2026-11-04" });
  await aBillingRate(hr, { projectId, memberId: colleague.id, perHour: 200_00 });

  await approvedHours(company, projectId, { "2026-11-02": 60, "2026-11-03": 60, "2026-11-04": 60 });

  expect((await draftHours(hr, scope)).map(({ rate }) => rate)).toEqual([80_00, 90_00, 70_00]);
});

test("a line is rounded once, half up", async ({ company, apollo: { projectId, scope } }) => {
  await aBillingRate(company.hr, { projectId, perHour: 62_50 });

  await approvedHours(company, projectId, { "2026-11-02": 15, "2026-11-03": 15, "2026-11-04": 15 });

  expect(await draftHours(company.hr, scope)).toEqual([{ minutes: 45, rate: 62_50, amount: 46_88 }]);
});

test("`total` is the expenses, and the hours stand beside it", async ({ company, apollo }) => {
  await aMixedNovember(company, apollo);

  const statement = await draftStatement(company.hr, apollo.scope, PRICE);

  expect(statement).toEqual({ total: 38_50, hoursAmount: 237_50, unpricedMinutes: 60, grandTotal: 276_00 });
});

test("the list of customers to bill agrees with the statement", async ({ company, apollo }) => {
  await aMixedNovember(company, apollo);

  expect(await customersToBill(company.hr)).toEqual([await draftStatement(company.hr, apollo.scope, PRICE)]);
});

test("a manager sees their team's hours without a price", async ({ company, apollo }) => {
  await aMixedNovember(company, apollo);

  const statement = await draftStatement(company.manager, apollo.scope, "grandTotal hours { minutes hoursAmount }");

  expect(statement).toEqual({ grandTotal: 38_50, hours: [{ minutes: 210, hoursAmount: null }] });
});

test("a company without rates is not told that any is missing", async ({ company, apollo: { projectId } }) => {
  await approvedHours(company, projectId, { "2026-11-03": 150 });

  expect(await customersToBill(company.hr)).toMatchObject([{ hoursAmount: null, unpricedMinutes: 0 }]);
});

test("changing a rate leaves a billed statement as it was", async ({ company, apollo: { projectId, scope } }) => {
  const { hr } = company;
  const rateId = await aBillingRate(hr, { projectId });
  await approvedHours(company, projectId, { "2026-11-03": 150 });
  const id = await hr.send(BILL_STATEMENT, { scope, total: 0 });

  await aBillingRate(hr, { id: rateId, projectId, perHour: 120_00 });

  expect(await billedStatement(hr, id)).toMatchObject({ grandTotal: 237_50, lines: [{ rate: 95_00, amount: 237_50 }] });
  expect(await customersToBill(hr)).toEqual([]);
});

test("a statement that was billed before there were rates stays as it was", async ({ server, company, apollo }) => {
  const { hr } = company;
  await approvedHours(company, apollo.projectId, { "2026-11-03": 150 });
  const id = await hr.send(BILL_STATEMENT, { scope: apollo.scope, total: 0 });

  await aBillingRate(hr, { projectId: apollo.projectId });

  const { bytes } = await downloadExport(server, hr, await hr.send(EXPORT_BILLED, { id, format: "xlsx" }));
  expect(await readSheet(bytes, "Hours")).toEqual([
    ["Project code", "Project", "Person", "Hours", "Note"],
    ["APO", "Apollo", "Emma Employee", 2.5, null],
    ["Total hours", null, null, 2.5, null],
  ]);
});

test("an undone statement is priced again at the corrected rate", async ({ company, apollo: { projectId, scope } }) => {
  const { hr } = company;
  const rateId = await aBillingRate(hr, { projectId, perHour: 950_00 });
  await approvedHours(company, projectId, { "2026-11-03": 60 });
  const id = await hr.send(BILL_STATEMENT, { scope, total: 0 });
  await aBillingRate(hr, { id: rateId, projectId, perHour: 95_00 });

  await hr.send(UNDO_STATEMENT, { id });

  expect(await draftHours(hr, scope)).toEqual([{ minutes: 60, rate: 95_00, amount: 95_00 }]);
});

test("a deleted rate gives its days back to the one before", async ({ company, apollo: { projectId, scope } }) => {
  const { hr } = company;
  await aBillingRate(hr, { projectId });
  const id = await aBillingRate(hr, { projectId, perHour: 10_00, validFrom: "2026-11-01" });
  await approvedHours(company, projectId, { "2026-11-03": 60 });

  await hr.send(DELETE_BILLING_RATE, { id });

  expect(await draftHours(hr, scope)).toMatchObject([{ rate: 95_00 }]);
});

test("billing is refused if a rate has changed since HR saw the amount", async ({
  company,
  apollo: { projectId, scope },
}) => {
  await aBillingRate(company.hr, { projectId, perHour: 100_00 });
  await approvedHours(company, projectId, { "2026-11-03": 60 });

  const refusal = await refusalOf(company.hr.send(BILL_STATEMENT, { scope, total: 0, hoursAmount: 95_00 }));

  expect(refusal.code).toBe("STATEMENT_CHANGED");
});

test("hours are credited at the rates that they were billed at, the latest first", async ({
  server,
  company,
  apollo,
}) => {
  const { hr } = company;
  const { projectId, scope } = apollo;
  const rateId = await aBillingRate(hr, { projectId });
  const week = await approvedHours(company, projectId, { "2026-11-03": 150 });
  await hr.send(BILL_STATEMENT, { scope, total: 0 });
  server.setTime("2027-03-02T09:00:00+01:00");
  await aBillingRate(hr, { id: rateId, projectId, perHour: 100_00 });
  await hr.send(RETURN_WEEK, { id: week.weekId, reason: "Tuesday is short." });
  await approvedHours(company, projectId, { "2026-11-03": 30 });
  await hr.send(BILL_STATEMENT, { scope, total: 0 });
  await hr.send(DELETE_BILLING_RATE, { id: rateId });

  await correctHours(company, week, { minutes: 60 });

  expect(await draftHours(hr, scope)).toEqual([
    { minutes: -60, rate: 95_00, amount: -95_00 },
    { minutes: -30, rate: 100_00, amount: -50_00 },
  ]);
  expect(await billedStatement(hr, await hr.send(BILL_STATEMENT, { scope, total: 0 }))).toMatchObject({
    grandTotal: -145_00,
  });
});

test("billed hours that move to a person with another rate put their customer on the list", async ({
  company,
  apollo,
}) => {
  const { hr, colleague } = company;
  const { projectId, scope } = apollo;
  await aBillingRate(hr, { projectId });
  await aBillingRate(hr, { projectId, memberId: colleague.id, perHour: 120_00 });
  const week = await approvedHours(company, projectId, { "2026-11-03": 60 });
  await hr.send(BILL_STATEMENT, { scope, total: 0 });

  await correctHours(company, week, { billable: false });
  await approvedHours({ ...company, employee: colleague }, projectId, { "2026-11-03": 60 });

  expect(await customersToBill(hr)).toMatchObject([{ grandTotal: 25_00 }]);
});

test("the PDF adds the hours to the expenses, and names those without a rate", async ({ server, company, apollo }) => {
  await aMixedNovember(company, apollo);

  const id = await company.hr.send(EXPORT_DRAFT, { scope: apollo.scope });

  const [{ lines }] = await readPdf((await downloadExport(server, company.hr, id)).bytes);
  expect(lines).toContain("Total to bill €276.00");
  expect(lines).toContain("Hours without a rate, not in the total: 1.00");
});

test("the Excel file has each line's rate and amount", async ({ server, company, apollo }) => {
  await aMixedNovember(company, apollo);

  const id = await company.hr.send(EXPORT_DRAFT, { scope: apollo.scope, format: "xlsx" });

  const rows = await readSheet((await downloadExport(server, company.hr, id)).bytes, "Hours");
  expect(rows.map((row) => row.slice(-2))).toEqual([
    ["Rate (EUR)", "Amount (EUR)"],
    [null, "No rate"],
    [95, 237.5],
    [null, 237.5],
  ]);
});
