import { refusalOf } from "@hr/testing/api-user";
import { categoryNamed } from "@hr/testing/expenses";
import { aProject } from "@hr/testing/organisation";
import { changePerson } from "@hr/testing/people";
import {
  anOpenRun,
  aPaidAdvance,
  approvedExpenses,
  aRun,
  EXPORT_RUN,
  savePayer,
  setUpPayments,
} from "@hr/testing/reimbursements";
import { PAST_DAYS } from "@hr/testing/trips";
import { XMLParser } from "fast-xml-parser";
import { readSheet } from "read-excel-file/node";
import { expect } from "vitest";
import { downloadExport } from "../../../../test/download-export.ts";
import { test } from "../../../../test/fixtures.ts";

async function download(server, hr, id: string, file: string) {
  return (await downloadExport(server, hr, await hr.send(EXPORT_RUN, { id, file }))).bytes;
}

async function downloadXml(server, hr, id: string, file: string) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: "@",
    textNodeName: "#",
    parseTagValue: false,
  });
  return parser.parse(await download(server, hr, id, file));
}

const TRANSFER = {
  Amt: { InstdAmt: { "@Ccy": "EUR", "#": "18.40" } },
  Cdtr: { Nm: "Emma Employee" },
  CdtrAcct: { Id: { IBAN: "DE89370400440532013000" } },
};

test("the SEPA file pays the employee from the company's account", async ({ server, company }) => {
  const { Document } = await downloadXml(server, company.hr, await anOpenRun(company), "sepa");

  expect(Document.CstmrCdtTrfInitn.PmtInf).toMatchObject({
    ReqdExctnDt: { Dt: "2099-03-02" },
    DbtrAcct: { Id: { IBAN: "IT60X0542811101000000123456" } },
    CdtTrfTxInf: TRANSFER,
  });
});

test("the CBI file names the company's CUC and its bank's ABI code", async ({ server, company }) => {
  const { CBIPaymentRequest } = await downloadXml(server, company.hr, await anOpenRun(company), "cbi");

  expect(CBIPaymentRequest).toMatchObject({
    GrpHdr: { InitgPty: { Id: { OrgId: { Othr: { Id: "0000000A", Issr: "CBI" } } } } },
    PmtInf: { DbtrAgt: { FinInstnId: { ClrSysMmbId: { MmbId: "05428" } } }, CdtTrfTxInf: TRANSFER },
  });
});

test("someone who owes gets no transfer", async ({ server, company }) => {
  await aPaidAdvance({ ...company, employee: company.colleague }, 100_00, PAST_DAYS);

  const { Document } = await downloadXml(server, company.hr, await anOpenRun(company), "sepa");

  expect(Document.CstmrCdtTrfInitn.GrpHdr).toMatchObject({ NbOfTxs: "1", CtrlSum: "18.40" });
});

test("a later download is the same file", async ({ server, company }) => {
  const id = await anOpenRun(company);
  const first = await download(server, company.hr, id, "sepa");

  server.setTime("2027-03-02T09:00:00+01:00");

  expect(await download(server, company.hr, id, "sepa")).toEqual(first);
});

test("a bank run has no payroll file", async ({ company }) => {
  const refusal = await refusalOf(company.hr.send(EXPORT_RUN, { id: await anOpenRun(company), file: "payrollCsv" }));

  expect(refusal.code).toBe("RUN_HAS_NO_SUCH_FILE");
});

test("the payroll file has one total a person, and keeps leading zeros", async ({ server, company }) => {
  const { hr, employee } = company;
  await savePayer(hr);
  await changePerson(hr, employee, { payrollNumber: "007" });
  await approvedExpenses(company, { amount: 38_50 }, { amount: 61_20 });

  const [, ...rows] = await readSheet(await download(server, hr, await aRun(hr, { route: "payroll" }), "payrollXlsx"));

  expect(rows.map((row) => row.slice(0, 6))).toEqual([
    ["007", "Emma Employee", "0420", 99.7, "EUR", new Date("2099-03-02")],
  ]);
});

test("the journal books an expense to its category's account, with its VAT and project", async ({
  server,
  company,
}) => {
  const { hr } = company;
  await setUpPayments(company);
  const meals = { key: await categoryNamed(hr, "Meals"), code: "6810" };
  await savePayer(hr, { accounts: [meals, { key: "vat", code: "1820" }, { key: "bank", code: "2400" }] });
  await approvedExpenses(company, { merchant: "Da Gino", amount: 22_00, vat: 2_00, projectId: await aProject(hr) });

  const [, ...rows] = String(await download(server, hr, await aRun(hr), "journalCsv"))
    .trim()
    .split("\r\n");

  expect(rows).toEqual([
    "2099-03-02,Payment run 1,6810,Meals,20.00,,EUR,Emma Employee,APO,Expense: Da Gino,2026-11-02,,,",
    "2099-03-02,Payment run 1,1820,Input VAT,2.00,,EUR,Emma Employee,APO,Expense: Da Gino,2026-11-02,,,",
    "2099-03-02,Payment run 1,2400,Bank,,22.00,EUR,Emma Employee,,,,,,",
  ]);
});
