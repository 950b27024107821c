import { closeMonth } from "@hr/testing/payroll";
import { changePerson, changeTerms } from "@hr/testing/people";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { MARCH } from "../../../../test/payroll-month.ts";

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
