import { signInByCode } from "@hr/testing/accounts";
import { refusalOf } from "@hr/testing/api-user";
import { aPunch } from "@hr/testing/attendance";
import { aLeaverOfLongAgo, erase, erasureCheckOf, RETAINED_LEAVERS, SAVE_RETENTION_YEARS } from "@hr/testing/erasure";
import { anExpense, aSubmittedReport, readExpense } from "@hr/testing/expenses";
import { auditOf } from "@hr/testing/organisation";
import { aDocument, changePayCodes, closeMonth, EXPORT_ATTENDANCE } from "@hr/testing/payroll";
import { changePerson, deactivate, invite, REACTIVATE } from "@hr/testing/people";
import { aBankAccount, anOpenRun, aPaidAdvance, approvedExpenses } from "@hr/testing/reimbursements";
import { expect } from "vitest";
import { aCompany, START, test } from "../../../test/fixtures.ts";
import { aDraft } from "../../../test/payslips.ts";
import { exportsFolder } from "../../exports/define-export.ts";

/** The employee leaves on the test's first day, and the retention period passes. */
async function leaveLongAgo(server, { hr, employee }) {
  await deactivate(hr, employee);
  server.setTime("2037-03-02T09:00:00+01:00");
}

async function hasAccount(server, email) {
  const accounts = server.runtime.database.owner.selectFrom("accounts").select("id").where("email", "=", email);
  return (await accounts.execute()).length === 1;
}

test("someone who has access cannot be erased", async ({ company: { hr, employee } }) => {
  expect(await refusalOf(erase(hr, employee))).toMatchObject({
    code: "ERASURE_BLOCKED",
    values: { blockers: "hasAccess" },
  });
});

test("by default a leaver is kept for ten whole years", async ({ server, company: { hr, employee } }) => {
  await deactivate(hr, employee);

  server.setTime("2037-03-01T23:59:00+01:00");
  expect(await refusalOf(erase(hr, employee))).toMatchObject({ values: { blockers: "retention" } });
  server.setTime("2037-03-02T00:00:00+01:00");
  expect(await erase(hr, employee)).toBe("Former employee 1");
});

test("the period is the organisation's setting", async ({ company: { hr, employee } }) => {
  await deactivate(hr, employee);

  await hr.send(SAVE_RETENTION_YEARS, { years: 5 });

  expect((await hr.send(RETAINED_LEAVERS)).items).toEqual([{ name: "Emma Employee", keptUntil: "2032-03-01" }]);
});

test("the period is at least a year", async ({ company: { hr } }) => {
  expect(await refusalOf(hr.send(SAVE_RETENTION_YEARS, { years: 0 }))).toMatchObject({ code: "NUMBER_TOO_SMALL" });
});

test("an earlier leaving date does not shorten the period of later records", async ({ company: { hr, employee } }) => {
  await aPunch(employee, "in", START, START);
  await deactivate(hr, employee);

  await changePerson(hr, employee, { leavingDate: "2020-01-31" });

  expect(await erasureCheckOf(hr, employee)).toMatchObject({ keptUntil: "2037-03-01" });
});

test.for([
  ["owedToThem", (company) => approvedExpenses(company, {})],
  ["owedByThem", (company) => aPaidAdvance(company, 100_00)],
  ["unpaidRun", anOpenRun],
  ["waitingRequest", async ({ employee }) => aSubmittedReport(employee, [await anExpense(employee)])],
  ["draftDelivery", (company, server) => aDraft(server, company)],
  ["namedDocument", ({ hr }) => aDocument(hr, { fileName: "contract_emma_employee.txt" })],
])("%s blocks an erasure", async ([blocker, arrange], { server, company }) => {
  await arrange(company, server);
  await leaveLongAgo(server, company);

  expect(await refusalOf(erase(company.hr, company.employee))).toMatchObject({ values: { blockers: blocker } });
});

test("another name confirms nothing", async ({ company: { hr } }) => {
  const { id } = await aLeaverOfLongAgo(hr);

  expect(await refusalOf(erase(hr, { id, name: "Lucio" }))).toMatchObject({
    code: "NOT_THEIR_NAME",
    field: "typedName",
  });
});

test("erasing twice is recorded once, and without the name", async ({ company: { hr } }) => {
  const leaver = await aLeaverOfLongAgo(hr);

  await Promise.all([erase(hr, leaver), erase(hr, leaver)]);

  expect(await auditOf(hr, "personal data")).toEqual([
    { actorName: "Hanna Human", summary: "Erased the personal data of Former employee 1", changes: [] },
  ]);
});

test("each erased person has a number of their own", async ({ company: { hr } }) => {
  await erase(hr, await aLeaverOfLongAgo(hr));

  expect(await erase(hr, await aLeaverOfLongAgo(hr))).toBe("Former employee 2");
});

test("a colleague's note keeps all but the name", async ({ company: { hr, colleague } }) => {
  const lunch = await anExpense(colleague, { note: "Lunch with Lucio Leaver and a customer." });

  await erase(hr, await aLeaverOfLongAgo(hr));

  expect(await readExpense(colleague, lunch, "note")).toEqual({ note: "Lunch with Former employee 1 and a customer." });
});

test("a namesake keeps their audit entries", async ({ company: { hr } }) => {
  await erase(hr, await aLeaverOfLongAgo(hr, { name: "Carlo Colleague" }));

  expect(await auditOf(hr, "Carlo")).toMatchObject([{ summary: "Invited Carlo Colleague" }]);
});

test("HR is told of a namesake beforehand", async ({ company: { hr } }) => {
  const leaver = await aLeaverOfLongAgo(hr, { name: "Carlo Colleague" });

  expect(await erasureCheckOf(hr, leaver)).toMatchObject({ blockers: [], hasNamesake: true });
});

test("a closed month keeps its changes that are not about the person", async ({ server, company }) => {
  const { hr, employee, colleague } = company;
  await closeMonth(hr);
  await changePayCodes(hr, { companyCode: "ACME" });
  await changePerson(hr, employee, { payrollNumber: "1" });
  await changePerson(hr, colleague, { payrollNumber: "2" });
  await closeMonth(hr);
  await leaveLongAgo(server, company);

  await erase(hr, employee);

  const { items } = await hr.send(`{ payrollDifferences(month: "2027-02", version: 2) { items { name } } }`);
  expect(items).toEqual([{ name: "Acme" }, { name: "Carlo Colleague" }]);
});

test("an export that was under way leaves no file", async ({ server, company: { id, hr } }) => {
  await hr.send(EXPORT_ATTENDANCE);

  await erase(hr, await aLeaverOfLongAgo(hr));
  await server.runJobs();

  expect(await server.runtime.files.list(exportsFolder(id))).toEqual([]);
});

test("another organisation's records of that name stay", async ({ server, company }) => {
  const other = await aCompany(server);
  await leaveLongAgo(server, company);

  await erase(company.hr, company.employee);

  expect(await auditOf(other.hr, "Emma")).toMatchObject([{ summary: "Invited Emma Employee" }]);
});

test("an account that another organisation has invited stays", async ({ server, company }) => {
  await invite((await aCompany(server)).hr, { email: company.employee.email });
  await leaveLongAgo(server, company);

  await erase(company.hr, company.employee);

  expect(await hasAccount(server, company.employee.email)).toBe(true);
});

test("the account of an earlier address goes too", async ({ server, company }) => {
  const { hr, employee } = company;
  await changePerson(hr, employee, { email: `new.${employee.email}` });
  await signInByCode(server, `new.${employee.email}`);
  await leaveLongAgo(server, company);

  await erase(hr, employee);

  expect([await hasAccount(server, employee.email), await hasAccount(server, `new.${employee.email}`)]).toEqual([
    false,
    false,
  ]);
});

test("the account of an address that HR only typed stays", async ({ server, company: { hr } }) => {
  const email = `stranger.${hr.email}`;
  await signInByCode(server, email);

  await erase(hr, await aLeaverOfLongAgo(hr, { email }));

  expect(await hasAccount(server, email)).toBe(true);
});

test("an erased person is in no list of people", async ({ company: { hr } }) => {
  await erase(hr, await aLeaverOfLongAgo(hr));

  const lists = [
    await hr.send(RETAINED_LEAVERS),
    await hr.send("{ people(statuses: [deactivated]) { items { id } } }"),
  ];

  expect(lists).toEqual([{ items: [] }, { items: [] }]);
});

test("an erased person cannot be reactivated", async ({ company: { hr } }) => {
  const leaver = await aLeaverOfLongAgo(hr);
  await erase(hr, leaver);

  expect(await refusalOf(hr.send(REACTIVATE, leaver))).toMatchObject({ code: "PERSON_ERASED" });
});

test("an erased person gets no new bank account", async ({ company: { hr } }) => {
  const leaver = await aLeaverOfLongAgo(hr);
  await erase(hr, leaver);

  expect(await refusalOf(aBankAccount(hr, { memberId: leaver.id }))).toMatchObject({ code: "PERSON_ERASED" });
});
