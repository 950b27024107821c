import { refusalOf } from "@hr/testing/api-user";
import { auditOf } from "@hr/testing/organisation";
import {
  EXPORT_FOR_PRINT,
  INSPECT_DOCUMENT,
  OTHER_CODE,
  ownDocuments,
  PUBLISH_DELIVERY,
  SPLIT_AGAIN,
  SWITCH_CONSULTANT,
  WITHDRAW_DELIVERY,
  WITHDRAW_DOCUMENT,
} from "@hr/testing/payslips";
import { changePerson, invite } from "@hr/testing/people";
import { expect } from "vitest";
import { downloadExport } from "../../../test/download-export.ts";
import { test } from "../../../test/fixtures.ts";
import { aDraft, aPublished, CARLO_PAGE, EMMA_PAGE, linesOf, openNewest, textsOf } from "../../../test/payslips.ts";
import { payslipsFolder } from "./deliveries.ts";

async function subjectsTo(server, { email }) {
  await server.runJobs();
  return server.mailer.sent.filter(({ to }) => to === email).map(({ subject }) => subject);
}

test("nobody has a draft", async ({ server, company }) => {
  await aDraft(server, company);

  expect(await ownDocuments(company.employee)).toEqual([]);
});

test("each person is told, and gets their own pages", async ({ server, company }) => {
  await aPublished(server, company);

  expect(await subjectsTo(server, company.employee)).toContain("Acme has sent you “Payslip for February 2027”.");
  expect(await textsOf(await openNewest(company.employee))).toEqual([EMMA_PAGE]);
  expect(await textsOf(await openNewest(company.colleague))).toEqual([CARLO_PAGE]);
});

test("a typed title stays out of the e-mail", async ({ server, company }) => {
  await aPublished(server, company, { input: { kind: "other", title: "Written warning" } });

  expect((await subjectsTo(server, company.employee)).at(-1)).toBe("Acme has sent you a document.");
});

test("HR sees who has opened theirs, and its own look does not count", async ({ server, company }) => {
  const id = await aPublished(server, company);

  await openNewest(company.employee);
  await company.hr.send(INSPECT_DOCUMENT, (await ownDocuments(company.colleague))[0]);

  expect(await linesOf(company.hr, id, "recipients", "person { name } state")).toEqual([
    { person: { name: "Carlo Colleague" }, state: "unopened" },
    { person: { name: "Emma Employee" }, state: "opened" },
  ]);
});

test("a draft is not published after a codice fiscale has been corrected", async ({ server, company }) => {
  const id = await aDraft(server, company);

  await changePerson(company.hr, company.employee, { codiceFiscale: OTHER_CODE });

  expect((await refusalOf(company.hr.send(PUBLISH_DELIVERY, { id }))).code).toBe("DELIVERY_OUTDATED");
});

test("a split that its publisher has not seen is not published", async ({ server, company }) => {
  const id = await aDraft(server, company);
  await company.hr.send(SPLIT_AGAIN, { id });
  await server.runJobs();

  expect((await refusalOf(company.hr.send(PUBLISH_DELIVERY, { id, revision: 1 }))).code).toBe("DELIVERY_CHANGED");
});

test("a second upload reaches only those whose pages have changed", async ({ server, company }) => {
  await aPublished(server, company);

  await aPublished(server, company, { pages: [EMMA_PAGE, `${CARLO_PAGE} corrected`] });

  expect(await ownDocuments(company.employee)).toHaveLength(1);
  expect(await ownDocuments(company.colleague)).toHaveLength(2);
});

test("one person's payslip can be withdrawn", async ({ server, company }) => {
  await aPublished(server, company);

  await company.hr.send(WITHDRAW_DOCUMENT, (await ownDocuments(company.employee))[0]);

  expect(await ownDocuments(company.employee)).toEqual([]);
  expect(await ownDocuments(company.colleague)).toHaveLength(1);
  expect(await auditOf(company.hr, "Withdrew Emma")).toHaveLength(1);
});

test("a withdrawn delivery leaves no file behind", async ({ server, company }) => {
  const id = await aPublished(server, company);

  await company.hr.send(WITHDRAW_DELIVERY, { id });
  await server.runJobs();

  expect(await server.runtime.files.list(payslipsFolder(company.id))).toEqual([]);
});

test("the file to print holds those without an account, each on sheets of their own", async ({ server, company }) => {
  const { hr } = company;
  await invite(hr, { codiceFiscale: OTHER_CODE });
  const id = await aPublished(server, company, { pages: [EMMA_PAGE, OTHER_CODE] });

  const { bytes } = await downloadExport(server, hr, await hr.send(EXPORT_FOR_PRINT, { id }));

  expect(await textsOf(bytes)).toEqual([OTHER_CODE, ""]);
});

test("a consultant delivers once HR allows it", async ({ server, company }) => {
  await company.hr.send(SWITCH_CONSULTANT);
  const id = await aDraft(server, company, { by: company.consultant });

  await company.consultant.send(PUBLISH_DELIVERY, { id });

  expect(await ownDocuments(company.employee)).toHaveLength(1);
});

test("a consultant loses their uploads when HR switches it off", async ({ server, company }) => {
  await company.hr.send(SWITCH_CONSULTANT);
  const id = await aDraft(server, company, { by: company.consultant });

  await company.hr.send(SWITCH_CONSULTANT, { on: false });

  expect((await refusalOf(company.consultant.send(PUBLISH_DELIVERY, { id }))).code).toBe("NOT_ALLOWED");
});
