import { anApprovedLeave, absenceCategoryId } from "@hr/testing/leave";
import { aPattern, changePerson, changeTerms, invite } from "@hr/testing/people";
import { approvedExpenses } from "@hr/testing/reimbursements";
import { anApprovedTrip } from "@hr/testing/trips";
import { expect } from "vitest";
import { test } from "../../test/fixtures.ts";

async function namesOf(hr, variables) {
  const { items } = await hr.send(
    `query ($search: String! = "", $table: TableInput, $filter: PeopleFilter) {
      people(search: $search, table: $table, filter: $filter) { items { name } }
    }`,
    variables,
  );
  return items.map(({ name }) => name);
}

test("people sort by surname, whatever its accents and however their name was entered", async ({ company: { hr } }) => {
  await invite(hr, { name: null, givenName: "Anna Bianca", surname: "Zanetti", email: "1@new.example" });
  await invite(hr, { name: null, givenName: "Zoe", surname: "Álvarez", email: "2@new.example" });
  await invite(hr, { name: "Ugo de Luca", email: "3@new.example" });

  expect(await namesOf(hr, { search: "new.example", table: { sortBy: "name" } })).toEqual([
    "Zoe Álvarez",
    "Ugo de Luca",
    "Anna Bianca Zanetti",
  ]);
});

test("payroll numbers sort as numbers, and those without one come last", async ({
  company: { hr, employee, manager },
}) => {
  await changePerson(hr, employee, { payrollNumber: "9" });
  await changePerson(hr, manager, { payrollNumber: "10" });

  const names = await namesOf(hr, { table: { sortBy: "payrollNumber", descending: true } });

  expect(names.slice(0, 3)).toEqual(["Mara Manager", "Emma Employee", "Carlo Colleague"]);
});

test("an unknown sort key is refused", async ({ company: { hr } }) => {
  await expect(namesOf(hr, { table: { sortBy: "constructor" } })).rejects.toThrow("INVALID_VALUE");
});

test("the filter for a site means today's site", async ({ company: { hr, employee, colleague, siteIds } }) => {
  await changeTerms(hr, employee, { validFrom: "2027-03-01", siteId: siteIds.Turin });
  await changeTerms(hr, colleague, { validFrom: "2027-03-02", siteId: siteIds.Turin });

  expect(await namesOf(hr, { filter: { siteId: siteIds.Turin } })).toEqual(["Emma Employee"]);
});

test("a row must fit every filter", async ({ company: { hr, employee, manager, otherManager } }) => {
  await changePerson(hr, employee, { department: "Sales" });
  await changePerson(hr, otherManager, { department: "Sales" });

  expect(await namesOf(hr, { filter: { department: "Sales", managerId: manager.id } })).toEqual(["Emma Employee"]);
});

test("a manager is offered only their own team's departments", async ({
  company: { hr, employee, manager, otherManager },
}) => {
  await changePerson(hr, employee, { department: "Sales" });
  await changePerson(hr, otherManager, { department: "Legal" });

  expect(await manager.send("{ peopleFilterChoices { departments } }")).toEqual({ departments: ["Sales"] });
});

test("totals cover every page", async ({ company }) => {
  await anApprovedTrip(company, { budget: 100_00 });
  await anApprovedTrip({ ...company, employee: company.colleague }, { budget: 250_50 });

  const { totals } = await company.hr.send(
    "{ tripBudgets(table: { withTotals: true }, page: { limit: 1 }) { totals { rows budget } } }",
  );

  expect(totals).toEqual({ rows: 2, budget: 350_50 });
});

test("totals leave out what the member may not see", async ({ company }) => {
  await approvedExpenses(company, { amount: 10_00 });

  const { totals } = await company.otherManager.send(
    "{ expenseReports(ofOthers: true, table: { withTotals: true }) { totals { rows total } } }",
  );

  expect(totals).toEqual({ rows: 0, total: 0 });
});

test("totals follow the filter", async ({ company }) => {
  await approvedExpenses(company, { amount: 10_00 });
  await approvedExpenses({ ...company, employee: company.colleague }, { amount: 20_00 });
  await changePerson(company.hr, company.employee, { department: "Sales" });

  const { totals } = await company.hr.send(`{
    duePayments(filter: { department: "Sales" }, table: { withTotals: true }) { totals { rows amount } }
  }`);

  expect(totals).toEqual({ rows: 1, amount: 10_00 });
});

test("balances sort by a category across pages", async ({ company: { hr, employee, manager } }) => {
  await anApprovedLeave(employee, manager);

  const { items } = await hr.send(
    "query ($table: TableInput) { teamLeaveBalances(table: $table, page: { limit: 1 }) { items { name } } }",
    { table: { sortBy: await absenceCategoryId(hr) } },
  );

  expect(items).toEqual([{ name: "Emma Employee" }]);
});

test("weeks sort by the expected time across pages", async ({ company: { hr, otherManager } }) => {
  await changeTerms(hr, otherManager, { pattern: aPattern(4, 4) });

  const { items } = await hr.send(`{
    teamWeeks(weekStart: "2027-03-01", table: { sortBy: "dueMinutes" }, page: { limit: 1 }) { items { name } }
  }`);

  expect(items).toEqual([{ name: "Otto Other" }]);
});
