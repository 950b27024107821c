import { refusalOf } from "@hr/testing/api-user";
import { noticesOf } from "@hr/testing/notifications";
import { auditOf } from "@hr/testing/organisation";
import { DEACTIVATE } from "@hr/testing/people";
import {
  aBankAccount,
  anOpenRun,
  approvedExpenses,
  aRun,
  CONFIRM_BANK_ACCOUNT,
  paidExpenses,
  PAYER,
  paymentsOfRun,
  setUpPayments,
} from "@hr/testing/reimbursements";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

const OTHER_IBAN = "NL91ABNA0417164300";

/** The employee is due 18.40, and HR replaces their account. Gives that account. */
async function aReplacedAccount(company) {
  const { hr, employee } = company;
  const account = { memberId: employee.id, holder: employee.name, iban: OTHER_IBAN };
  await setUpPayments(company);
  await approvedExpenses(company, {});
  await aBankAccount(hr, account);
  return account;
}

async function flagsOf(hr, id) {
  const { items } = await hr.send("query ($id: Id!) { flaggedAccounts(runId: $id) { items { flags } } }", { id });
  return items.flatMap(({ flags }) => flags);
}

test("a mistyped IBAN is refused beside its field", async ({ company: { employee } }) => {
  const refusal = await refusalOf(aBankAccount(employee, { iban: "DE89370400440532013001" }));

  expect(refusal).toMatchObject({ code: "INVALID_IBAN", field: "iban" });
});

test("a change of IBAN is audited", async ({ company: { hr, employee } }) => {
  await aBankAccount(employee, { iban: "NL91 ABNA 0417 1643 00" });

  expect(await auditOf(hr, "bank account")).toMatchObject([
    { actorName: "Emma Employee", changes: [{ label: "IBAN", before: null, after: "NL91ABNA0417164300" }] },
  ]);
});

test("the owner is told when HR changes their IBAN", async ({ company: { hr, employee } }) => {
  await aBankAccount(hr, { memberId: employee.id });

  expect(await noticesOf(employee)).toMatchObject([
    { text: "Hanna Human entered a bank account for your reimbursements: check that it is yours" },
  ]);
});

test("a run keeps the IBAN that it started with", async ({ company }) => {
  const id = await anOpenRun(company);

  await aBankAccount(company.employee, { iban: "NL91ABNA0417164300" });

  expect(await paymentsOfRun(company.hr, id, "iban")).toEqual([{ iban: "DE89370400440532013000" }]);
});

test("an owner who has left is told by e-mail", async ({ server, company: { hr, employee } }) => {
  await hr.send(DEACTIVATE, { id: employee.id });

  await aBankAccount(hr, { memberId: employee.id });
  await server.runJobs();

  expect(server.mailer.sent.filter(({ subject }) => subject.includes("bank account"))).toMatchObject([
    { to: employee.email },
  ]);
});

test("no run pays an account that HR entered alone", async ({ company }) => {
  await aReplacedAccount(company);

  expect(await refusalOf(aRun(company.hr))).toMatchObject({ code: "PAYEES_WITHOUT_IBAN" });
});

test("a run pays an account that its owner has confirmed", async ({ company }) => {
  await company.employee.send(CONFIRM_BANK_ACCOUNT, { input: await aReplacedAccount(company) });

  expect(await paymentsOfRun(company.hr, await aRun(company.hr), "iban")).toEqual([{ iban: OTHER_IBAN }]);
});

test("nobody confirms an account that was swapped after they saw it", async ({ company }) => {
  const input = await aReplacedAccount(company);

  await aBankAccount(company.hr, { ...input, iban: PAYER.iban });

  expect(await refusalOf(company.employee.send(CONFIRM_BANK_ACCOUNT, { input }))).toMatchObject({
    code: "ACCOUNT_CHANGED",
  });
});

test("a run flags an account that it pays for the first time", async ({ company }) => {
  expect(await flagsOf(company.hr, await anOpenRun(company))).toEqual(["new"]);
});

test("a run flags an account that a colleague has too", async ({ company }) => {
  await paidExpenses(company, {});

  await aBankAccount(company.hr);

  expect(await flagsOf(company.hr, await anOpenRun(company))).toEqual(["shared"]);
});

test("a run flags an account that has changed since it began", async ({ company }) => {
  await paidExpenses(company, {});
  const id = await anOpenRun(company);

  await aBankAccount(company.employee, { iban: OTHER_IBAN });

  expect(await flagsOf(company.hr, id)).toEqual(["changed"]);
});
