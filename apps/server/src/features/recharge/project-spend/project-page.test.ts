import { anExpense, submitExpense } from "@hr/testing/expenses";
import { aProject } from "@hr/testing/organisation";
import { changeProject } from "@hr/testing/projects";
import { aBillingRate, aCostRate, apolloForGlobex, approvedHours, projectSpend } from "@hr/testing/rates";
import { BILL_STATEMENT, TAXI } from "@hr/testing/recharge";
import { amend, approvedExpenses } from "@hr/testing/reimbursements";
import { aTimeEntry } from "@hr/testing/timesheets";
import { expect } from "vitest";
import { test as base } from "../../../../test/fixtures.ts";

const SPEND = "spend { unit spent budget }";
const COSTS = "costs { hoursCost uncostedNames expenses margin }";

const test = base.extend({
  /** Emma has two approved billable hours and a rechargeable taxi. Carlo has an hour that is not billable. */
  async apollo({ company }, provide) {
    const { projectId, ...apollo } = await apolloForGlobex(company.hr);
    await approvedHours(company, projectId, { "2026-11-03": 120 });
    await aTimeEntry(company.colleague, { date: "2026-11-10", projectId, minutes: 60 });
    const [taxi] = await approvedExpenses(company, { ...TAXI, projectId, rechargeable: true });
    await provide({ ...apollo, projectId, taxi });
  },
});

test("every logged hour spends a budget in hours", async ({ company, apollo: { projectId } }) => {
  await changeProject(company.hr, projectId, { budgetMinutes: 600 });

  const page = await projectSpend(company.hr, projectId, `${SPEND} history { totals { spent } }`);

  expect(page).toEqual({
    spend: { unit: "minutes", spent: 180, budget: 600 },
    history: { totals: [{ spent: 120 }, { spent: 180 }] },
  });
});

test("billable hours and rechargeable expenses spend a budget in money", async ({ company, apollo: { projectId } }) => {
  await changeProject(company.hr, projectId, { budgetAmount: 1000_00 });
  await aBillingRate(company.hr, { projectId });

  const page = await projectSpend(company.hr, projectId, SPEND);

  expect(page).toEqual({ spend: { unit: "money", spent: 228_50, budget: 1000_00 } });
  expect(await company.hr.send(`{ followedProjects { items { ${SPEND} } } }`)).toEqual({ items: [page] });
});

test("a company without rates sees hours and no money", async ({ company, apollo: { projectId } }) => {
  const page = await projectSpend(
    company.hr,
    projectId,
    `toBill { minutes hoursAmount unpricedMinutes } charges { recharged } ${COSTS}`,
  );

  expect(page).toEqual({ toBill: { minutes: 120, hoursAmount: null, unpricedMinutes: 0 }, charges: null, costs: null });
});

test("the hours are told apart as billed, to bill and not yet approved", async ({
  company,
  apollo: { projectId, scope },
}) => {
  await aBillingRate(company.hr, { projectId });
  await company.hr.send(BILL_STATEMENT, { scope, total: TAXI.amount });
  await approvedHours(company, projectId, { "2026-12-01": 60 });
  await aTimeEntry(company.employee, { date: "2026-12-09", projectId, minutes: 30, billable: true });

  const page = await projectSpend(
    company.hr,
    projectId,
    "billed { hoursAmount } toBill { hoursAmount } unapproved { hoursAmount }",
  );

  expect(Object.values(page)).toEqual([{ hoursAmount: 190_00 }, { hoursAmount: 95_00 }, { hoursAmount: 47_50 }]);
});

test("of a billed expense, only a later difference is to bill", async ({
  company: { hr },
  apollo: { projectId, scope, taxi },
}) => {
  await aBillingRate(hr, { projectId });
  await hr.send(BILL_STATEMENT, { scope, total: TAXI.amount });

  await amend(hr, taxi, { amount: 35_00 });

  const { charges } = await projectSpend(hr, projectId, "charges { recharged expensesToBill }");
  expect(charges).toEqual({ recharged: 35_00, expensesToBill: -3_50 });
});

test("a project has only its part of a split expense to bill", async ({
  company,
  apollo: { customerId, projectId, taxi },
}) => {
  const zeus = await aProject(company.hr, { code: "ZEU", name: "Zeus", customerId });
  await aBillingRate(company.hr, { customerId });
  const splits = [{ categoryId: taxi.categoryId, projectId: zeus, amount: 10_00 }];

  await approvedExpenses(company, { ...TAXI, date: "2026-11-05", projectId, rechargeable: true, splits });

  expect(await projectSpend(company.hr, zeus, "charges { expensesToBill }")).toEqual({
    charges: { expensesToBill: 10_00 },
  });
});

test("the margin is what is charged, less all hours and expenses", async ({ company, apollo: { projectId } }) => {
  const { hr, employee, colleague } = company;
  await aBillingRate(hr, { projectId });
  await aCostRate(hr, { memberId: employee.id, perHour: 40_00 });
  await aCostRate(hr, { memberId: employee.id, perHour: 99_00, validFrom: "2026-11-04" });
  await aCostRate(hr, { memberId: colleague.id, perHour: 30_00 });
  await approvedExpenses(company, { projectId, amount: 12_00 });

  const { costs } = await projectSpend(hr, projectId, COSTS);

  expect(costs).toEqual({ hoursCost: 110_00, uncostedNames: [], expenses: 50_50, margin: 68_00 });
});

test("an expense that waits for approval is not a cost", async ({
  company: { hr, employee },
  apollo: { projectId },
}) => {
  await aCostRate(hr, { memberId: employee.id });

  await submitExpense(employee, await anExpense(employee, { projectId, amount: 12_00 }));

  expect(await projectSpend(hr, projectId, "costs { expenses }")).toEqual({ costs: { expenses: 38_50 } });
});

test("the margin waits for whoever lacks a cost rate", async ({ company: { hr, employee }, apollo: { projectId } }) => {
  await aBillingRate(hr, { projectId });
  await aCostRate(hr, { memberId: employee.id });

  const { costs } = await projectSpend(hr, projectId, COSTS);

  expect(costs).toMatchObject({ uncostedNames: ["Carlo Colleague"], margin: null });
});

test("the lead sees what is charged, and no costs", async ({ company, apollo: { projectId } }) => {
  const { hr, employee, colleague } = company;
  await changeProject(company.hr, projectId, { leadId: colleague.id });
  await aBillingRate(hr, { projectId });
  await aCostRate(hr, { memberId: employee.id });

  const page = await projectSpend(colleague, projectId, `charges { hoursAmount } ${COSTS}`);

  expect(page).toEqual({ charges: { hoursAmount: 190_00 }, costs: null });
});

test("a lead is offered only their own projects", async ({ company }) => {
  const { hr, employee } = company;
  await aProject(hr, { code: "ZEU", name: "Zeus" });
  await changeProject(company.hr, await aProject(hr), { leadId: employee.id });

  const { workplace } = await employee.send("{ viewer { workplace { flags { leadsProjects } } } }");

  expect(workplace.flags.leadsProjects).toBe(true);
  expect(await employee.send("{ followedProjects { items { name } } }")).toEqual({ items: [{ name: "Apollo" }] });
});
