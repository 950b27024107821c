import { refusalOf } from "@hr/testing/api-user";
import { importFile } from "@hr/testing/imports";
import { ADJUST_BALANCE, daysLeft, ferieAccountOf, ledgerOf, setAllowance } from "@hr/testing/leave";
import { changePerson } from "@hr/testing/people";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

async function adjust(hr, person, date) {
  return hr.send(ADJUST_BALANCE, {
    input: { ...(await ferieAccountOf(person)), amount: -1.5, date, reason: "Paid out" },
  });
}

function importBalances(hr, ...rows) {
  return importFile(hr, "importOpeningBalances", ["E-mail;Category;Opening balance;Already taken", ...rows].join("\n"));
}

test("a manager's list of balances holds only their team", async ({ company: { manager } }) => {
  const { items } = await manager.send("{ teamLeaveBalances { items { name } } }");

  expect(items.map(({ name }) => name)).toEqual(["Carlo Colleague", "Emma Employee", "Mara Manager"]);
});

test("an adjustment is a line of the ledger, with its reason", async ({ company: { hr, employee } }) => {
  await adjust(hr, employee, "2027-03-01");

  const { lines } = await ledgerOf(employee);
  expect(lines.at(-1)).toEqual({ kind: "adjustment", date: "2027-03-01", amount: -1.5, reason: "Paid out" });
});

test("an adjustment from before the ledger starts is refused", async ({ company: { hr, employee } }) => {
  expect(await refusalOf(adjust(hr, employee, "2026-12-31"))).toMatchObject({
    code: "BEFORE_LEDGER_START",
    field: "date",
  });
});

test("clearing a personal allowance brings back the category's", async ({ company: { hr, employee } }) => {
  await setAllowance(hr, employee, 30);

  await setAllowance(hr, employee, null);

  expect(await daysLeft(employee)).toBe(26);
});

test("an opening balance finds its person by payroll number", async ({ company: { hr, employee } }) => {
  await changePerson(hr, employee, { payrollNumber: "007" });

  await importBalances(hr, "007;FE;4,5;");

  expect(await daysLeft(employee)).toBe(30.5);
});

test("leave already taken comes off the opening balance", async ({ company: { hr, employee } }) => {
  await importBalances(hr, `${employee.email};Annual leave (ferie);4;6`);

  expect(await daysLeft(employee)).toBe(24);
});

test("a second import replaces the opening balance", async ({ company: { hr, employee } }) => {
  await importBalances(hr, `${employee.email};FE;5;`);

  await importBalances(hr, `${employee.email};FE;3;`);

  expect(await daysLeft(employee)).toBe(29);
});

test("an unknown person is named, and nothing is imported", async ({ company: { hr, employee } }) => {
  const { problems } = await importBalances(hr, `${employee.email};FE;5;`, "nobody@example.com;FE;5;");

  expect(problems).toMatchObject([{ row: 2, cell: "nobody@example.com", code: "OPENING_BALANCE_PERSON_UNKNOWN" }]);
  expect(await daysLeft(employee)).toBe(26);
});
