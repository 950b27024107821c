import { closeMonth } from "@hr/testing/payroll";
import { changePerson, changeTerms } from "@hr/testing/people";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { aWorkDay, employOnly, MARCH } from "../../../../test/payroll-month.ts";

const FIRST_TWO = `query ($siteId: Id) {
  payrollPeople(selection: { month: "2027-03", siteId: $siteId }, page: { limit: 2 }) { items { name } }
}`;

test("a site lists the same people before and after closing", async ({ company: { hr, otherManager, siteIds } }) => {
  await changeTerms(hr, otherManager, { validFrom: "2027-03-15", siteId: siteIds.Turin });

  const open = await hr.send(FIRST_TWO, { siteId: siteIds.Turin });
  await closeMonth(hr, MARCH);
  const closed = await hr.send(FIRST_TWO, { siteId: siteIds.Turin });

  expect([open.items, closed.items]).toEqual([[{ name: "Otto Other" }], [{ name: "Otto Other" }]]);
});

test("those who left before the month or join after it are not listed", async ({
  company: { hr, employee, colleague },
}) => {
  await changePerson(hr, colleague, { leavingDate: "2027-02-28" });
  await changePerson(hr, employee, { hireDate: "2027-04-01" });

  expect((await hr.send(FIRST_TWO)).items).toEqual([{ name: "Hanna Human" }, { name: "Mara Manager" }]);
});

const TABLE = `query ($table: TableInput, $filter: PeopleFilter) {
  payrollPeople(selection: { month: "2027-03" }, table: $table, filter: $filter, page: { limit: 1 }) {
    items { name }
    totals { rows items { key minutes } }
  }
}`;

test("the totals have the pay items of people on later pages too", async ({ server, company }) => {
  await employOnly(company, "2027-03-01");
  await aWorkDay(server, company.employee, "2027-03-01", ["09:00", "12:00"]);

  const { totals } = await company.hr.send(TABLE, { table: { withTotals: true } });

  expect(totals).toEqual({
    rows: 5,
    items: [
      { key: "ordinary", minutes: 180 },
      { key: "shortfall", minutes: 300 },
    ],
  });
});

test("an open month keeps the chosen order within a page", async ({ company: { hr } }) => {
  const { items } = await hr.send(`{
    payrollPeople(selection: { month: "2027-03" }, table: { sortBy: "name", descending: true }, page: { limit: 2 }) {
      items { name }
    }
  }`);

  expect(items).toEqual([{ name: "Otto Other" }, { name: "Mara Manager" }]);
});

test("a closed month sorts by a pay item", async ({ server, company: { hr, otherManager } }) => {
  await aWorkDay(server, otherManager, "2027-03-01");
  await closeMonth(hr, MARCH);

  const { items } = await hr.send(TABLE, { table: { sortBy: "ordinary", descending: true } });

  expect(items).toEqual([{ name: "Otto Other" }]);
});

test("a consultant cannot filter by manager", async ({ company: { consultant, manager } }) => {
  await expect(consultant.send(TABLE, { filter: { managerId: manager.id } })).rejects.toThrow("NOT_ALLOWED");
});
