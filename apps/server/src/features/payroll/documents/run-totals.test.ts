import { refusalOf } from "@hr/testing/api-user";
import { noticesOf } from "@hr/testing/notifications";
import { DELETE_DOCUMENT, DOWNLOAD_DOCUMENT, SHARE_RUN_TOTALS } from "@hr/testing/payroll";
import { changePerson } from "@hr/testing/people";
import { anOpenRun, approvedExpenses, aRun, CANCEL_RUN, savePayer } from "@hr/testing/reimbursements";
import { readSheet } from "read-excel-file/node";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

const CANCELLED = "Acme has cancelled payment run 1. If you have its totals, leave them out of the payslips.";

async function aSharedRun(company) {
  const { hr, employee } = company;
  await savePayer(hr);
  await changePerson(hr, employee, { payrollNumber: "007" });
  await approvedExpenses(company, { amount: 38_50 }, { amount: 61_20 });
  const id = await aRun(hr, { route: "payroll" });
  return { id, documentId: await hr.send(SHARE_RUN_TOTALS, { id }) };
}

async function documentsOf(user) {
  return (await user.send("{ documents { items { title } } }")).items;
}

test("the consultant gets a shared run's total for each person, and none of its expenses", async ({ company }) => {
  const { consultant } = company;
  const { documentId } = await aSharedRun(company);

  const { link } = await consultant.send(DOWNLOAD_DOCUMENT, { id: documentId });

  const [, ...rows] = await readSheet(await consultant.download(link));
  expect(rows.map((row) => row.slice(0, 6))).toEqual([
    ["007", "Emma Employee", "0420", 99.7, "EUR", new Date("2099-03-02")],
  ]);
});

test("a run that is shared twice is one document", async ({ company }) => {
  const { id } = await aSharedRun(company);

  await company.hr.send(SHARE_RUN_TOTALS, { id });

  expect(await documentsOf(company.consultant)).toEqual([{ title: "Reimbursements, payment run 1" }]);
});

test("a run that the bank pays cannot go to payroll too", async ({ company }) => {
  const id = await anOpenRun(company);

  expect(await refusalOf(company.hr.send(SHARE_RUN_TOTALS, { id }))).toMatchObject({ code: "RUN_HAS_NO_SUCH_FILE" });
});

test("cancelling a shared run removes its totals", async ({ company }) => {
  const { id } = await aSharedRun(company);

  await company.hr.send(CANCEL_RUN, { id });

  expect(await documentsOf(company.consultant)).toEqual([]);
});

test("the consultant is told that a shared run was cancelled", async ({ company }) => {
  const { id } = await aSharedRun(company);

  await company.hr.send(CANCEL_RUN, { id });

  const texts = (await noticesOf(company.consultant)).map(({ text }) => text);
  expect(texts).toContain(CANCELLED);
});

test("the consultant is told of a cancelled run whose totals were deleted", async ({ company }) => {
  const { id, documentId } = await aSharedRun(company);
  await company.hr.send(DELETE_DOCUMENT, { id: documentId });

  await company.hr.send(CANCEL_RUN, { id });

  expect((await noticesOf(company.consultant)).map(({ text }) => text)).toContain(CANCELLED);
});

test("the consultant is not told that a bank run was cancelled", async ({ company }) => {
  const id = await anOpenRun(company);

  await company.hr.send(CANCEL_RUN, { id });

  expect((await noticesOf(company.consultant)).map(({ text }) => text)).not.toContain(CANCELLED);
});
