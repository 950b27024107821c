import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { createEmptyDatabase } from "@hr/server/dev/local-database.ts";
import { apiUser } from "@hr/testing/api-user";
import { approve } from "@hr/testing/approvals";
import { daysAgo, somePunches } from "@hr/testing/attendance";
import { EXPORT_REPORT } from "@hr/testing/expense-export";
import { anExpense, submitExpense } from "@hr/testing/expenses";
import { EXPORT_ATTENDANCE } from "@hr/testing/payroll";
import { readPdf } from "@hr/testing/pdf-files";
import { aReceipt, RECEIPT_LINK } from "@hr/testing/receipts";
import { aRun, EXPORT_RUN, setUpPayments } from "@hr/testing/reimbursements";
import { expect, onTestFinished } from "vitest";
import { awaitExport } from "./rig/exports.ts";
import { testWithOneServer as test } from "./rig/fixtures.ts";
import { startInstallation } from "./rig/installation.ts";

// Its month has ended, so the export cannot change at midnight.
const DATE = daysAgo(45);

/** Runs the commands under a heading of the operator's manual, as they are written there. */
async function followManual(heading: string, cwd: string, settings) {
  const section = (await readFile("docs/operating/backups.md", "utf8")).split(`\n## ${heading}\n`)[1];
  const [, commands] = section.match(/```sh\n(.*?)```/s);
  await promisify(execFile)("sh", ["-ec", commands], { cwd, env: { ...process.env, ...settings } });
}

async function aMonthOfWork(company) {
  const { hr, manager, employee } = company;
  await somePunches(employee, [`${DATE}T08:00:00Z`, `${DATE}T16:00:00Z`]);
  const expense = await anExpense(employee, { date: DATE, amount: 18_40 });
  const receiptId = await aReceipt(employee, expense);
  const reportId = await submitExpense(employee, expense);
  await approve(manager, reportId);
  await setUpPayments(company);
  return { receiptId, reportId, runId: await aRun(hr) };
}

async function filesOf(hr, { receiptId, reportId, runId }) {
  const exported = async (mutation, variables) => (await awaitExport(hr, await hr.send(mutation, variables))).bytes;
  const report = await readPdf(await exported(EXPORT_REPORT, { id: reportId, format: "pdf" }));
  return {
    attendance: String(await exported(EXPORT_ATTENDANCE, { month: DATE.slice(0, 7) })),
    transfers: String(await exported(EXPORT_RUN, { id: runId, file: "sepa" })),
    // A PDF's bytes hold the time at which it was made.
    reportPages: report.map(({ lines }) => lines),
    receipt: (await hr.download(await hr.send(RECEIPT_LINK, { id: receiptId }))).toString("hex"),
  };
}

async function anEmptyDatabase(): Promise<string> {
  const { url, drop } = await createEmptyDatabase();
  onTestFinished(drop);
  return url;
}

test("the documented backup, restored elsewhere, gives the same exports and receipts", async ({
  database,
  installation,
  company,
}) => {
  const records = await aMonthOfWork(company);
  const originals = await filesOf(company.hr, records);
  const backups = await mkdtemp(join(tmpdir(), "hr-backup-"));
  onTestFinished(() => rm(backups, { recursive: true }));
  const emptyDatabase = await anEmptyDatabase();
  const restored = await startInstallation(emptyDatabase);
  onTestFinished(() => restored.close());

  await followManual("Backup", backups, { DATABASE_URL: database.url, FILES_FOLDER: installation.filesFolder });
  await followManual("Restore", backups, { DATABASE_URL: emptyDatabase, FILES_FOLDER: restored.filesFolder });
  await restored.startServer();

  expect(await filesOf(apiUser(restored.url, company.hr), records)).toEqual(originals);
  expect(originals).toMatchObject({
    attendance: expect.stringContaining("Emma Employee"),
    transfers: expect.stringContaining(">18.40<"),
    reportPages: { length: 2 },
    receipt: expect.stringMatching(/^ffd8/),
  });
});
