import { refusalOf } from "@hr/testing/api-user";
import { aDelegation } from "@hr/testing/approvals";
import { importFile } from "@hr/testing/imports";
import { aLeaveRequest } from "@hr/testing/leave";
import { aWorker, changePerson, changeRole, detailsOf } from "@hr/testing/people";
import { CONFIRM_BANK_ACCOUNTS } from "@hr/testing/reimbursements";
import { expect } from "vitest";
import { aMember, test } from "../../../test/fixtures.ts";

const WORKERS = [
  "Nome;Matricola;Badge;IBAN",
  "Ugo Neri;1;0101;NL91 ABNA 0417 1643 00",
  "Eva Riva;2;0102;DE89370400440532013000",
].join("\n");

const TO_CONFIRM = "{ accountsToConfirm { items { memberId holder iban } } }";

test("the address of someone who has none reads as empty", async ({ company }) => {
  expect(await detailsOf(company.hr, await aWorker(company), "email")).toEqual({ email: "" });
});

test("someone without an address needs a payroll number or a codice fiscale", async ({ company }) => {
  expect(await refusalOf(aWorker(company, { payrollNumber: null }))).toMatchObject({ code: "EMAIL_OR_NUMBER_NEEDED" });
});

test("no e-mail is sent for someone without an address", async ({ server, company }) => {
  const worker = await aWorker(company);

  await aLeaveRequest(company.hr, { memberId: worker.id });
  await company.hr.send("mutation { inviteEveryone }");
  await server.runJobs();

  expect(server.mailer.sent.filter(({ to }) => !to)).toEqual([]);
});

test("someone without an address cannot become a manager", async ({ company }) => {
  const promotion = changeRole(company.hr, await aWorker(company), "manager");

  expect(await refusalOf(promotion)).toMatchObject({ code: "ROLE_NEEDS_EMAIL" });
});

test("someone without an address cannot be a delegate", async ({ company }) => {
  const delegation = aDelegation(company.manager, await aWorker(company));

  expect(await refusalOf(delegation)).toMatchObject({ code: "CANNOT_APPROVE" });
});

test("the address with which someone signs in cannot be removed", async ({ company: { hr, employee } }) => {
  const removal = changePerson(hr, employee, { email: "", payrollNumber: "9" });

  expect(await refusalOf(removal)).toMatchObject({ code: "EMAIL_IN_USE" });
});

test("a badge belongs to one person, however many zeros it has", async ({ company }) => {
  await aWorker(company, { badgeNumber: "00101" });

  const second = changePerson(company.hr, company.employee, { badgeNumber: "101" });

  expect(await refusalOf(second)).toMatchObject({ code: "BADGE_NUMBER_TAKEN" });
});

test("importing a list without addresses again changes nothing", async ({ company: { hr } }) => {
  await importFile(hr, "importPeople", WORKERS);

  expect(await importFile(hr, "importPeople", WORKERS)).toMatchObject({ added: 0, changed: 0, unchanged: 2 });
});

test("a later list gives the same person their address", async ({ company }) => {
  const worker = await aWorker(company);

  await importFile(company.hr, "importPeople", "Name,E-mail,Matricola\nWalter Worker,walter@x.it,77");

  expect(await detailsOf(company.hr, worker, "email")).toEqual({ email: "walter@x.it" });
});

test("a mistyped IBAN is named with its row", async ({ company: { hr } }) => {
  const report = await importFile(hr, "importPeople", WORKERS.replace("3000", "3001"));

  expect(report.problems).toMatchObject([{ row: 2, column: "iban", code: "INVALID_IBAN" }]);
});

test("whoever imported bank accounts cannot confirm them", async ({ server, company }) => {
  await importFile(company.hr, "importPeople", WORKERS);
  const { items: accounts } = await (await aMember(server, company, "finance")).send(TO_CONFIRM);

  const confirmation = company.hr.send(CONFIRM_BANK_ACCOUNTS, { accounts });

  expect(await refusalOf(confirmation)).toMatchObject({ code: "ACCOUNT_ENTERED_BY_YOU" });
});

test("a second person confirms the imported bank accounts at once", async ({ server, company }) => {
  const finance = await aMember(server, company, "finance");
  await importFile(company.hr, "importPeople", WORKERS);

  const confirmed = await finance.send(CONFIRM_BANK_ACCOUNTS, { accounts: (await finance.send(TO_CONFIRM)).items });

  expect(confirmed).toBe(2);
  expect(await finance.send(TO_CONFIRM)).toEqual({ items: [] });
});
