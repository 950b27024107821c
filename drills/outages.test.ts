import { randomUUID } from "node:crypto";
import { rename, symlink, writeFile } from "node:fs/promises";
import { SEND_CODE, WITH_CODE } from "@hr/testing/accounts";
import { refusalOf } from "@hr/testing/api-user";
import { waitingFor } from "@hr/testing/approvals";
import { aReportOfThree, EXPORT_REPORT } from "@hr/testing/expense-export";
import { anExpense, submitExpense } from "@hr/testing/expenses";
import { expect } from "vitest";
import { expectAllStored } from "./rig/compare.ts";
import { awaitExport } from "./rig/exports.ts";
import { testWithOneServer as test } from "./rig/fixtures.ts";
import { aSimulatedPhone } from "./rig/simulated-phone.ts";
import { attachPhoto, saveExpense } from "./rig/writes.ts";

const DATE = "2026-11-02";
const UNSENT_MAIL = "select from graphile_worker.jobs where task_identifier = 'sendMail'";

/** Puts a plain file in the folder's place. Permissions would not stop a server that runs as root. */
async function whileUnwritable(folder: string, work) {
  const elsewhere = `${folder}-${randomUUID()}`;
  await rename(folder, elsewhere);
  await writeFile(folder, "");
  try {
    return await work();
  } finally {
    // A link replaces the file in one step. In a gap between two, a retry could make a new, empty folder.
    await symlink(elsewhere, `${folder}-link`);
    await rename(`${folder}-link`, folder);
  }
}

test("a request made while SMTP is down is stored, and mailed once when it is back", async ({
  database,
  installation: { mail },
  company: { employee, manager },
}) => {
  await expect.poll(() => database.rows(UNSENT_MAIL)).toEqual([]);
  mail.down = true;

  const reportId = await submitExpense(employee, await anExpense(employee, { date: DATE }));
  await expect.poll(() => database.rows(`${UNSENT_MAIL} and last_error is not null`)).not.toEqual([]);
  mail.down = false;

  await expect.poll(() => database.rows(UNSENT_MAIL)).toEqual([]);
  expect(mail.subjectsTo(manager).filter((subject) => subject.includes("Emma"))).toHaveLength(1);
  expect(await waitingFor(manager)).toEqual([reportId]);
});

test("someone who asks for a code while SMTP is down is told, and gets in when it is back", async ({
  installation: { mail },
  company: { employee },
}) => {
  const { email } = employee;
  mail.down = true;
  const refusal = await refusalOf(employee.send(SEND_CODE, { email }));
  mail.down = false;

  await employee.send(SEND_CODE, { email });

  expect(refusal.code).toBe("CODE_NOT_SENT");
  expect(await employee.send(WITH_CODE, { email, code: mail.lastCodeTo(employee) })).toEqual({
    token: expect.any(String),
  });
});

test("a photo waits on the phone while the file store is unwritable, and holds up nothing", async ({
  database,
  installation,
  company,
}) => {
  const phone = aSimulatedPhone(installation.url, company.employee);
  const app = phone.openApp();
  await attachPhoto(app, await saveExpense(app, { date: DATE, amount: 12_00 }));
  await saveExpense(app, { date: DATE, amount: 3_00 });

  await whileUnwritable(installation.filesFolder, async () => {
    app.goOnline();
    await expect.poll(app.states).toEqual(["retrying"]);
  });

  await expectAllStored({ database, installation }, phone);
});

test("an export ends as failed while the file store is unwritable, and works afterwards", async ({
  installation,
  company,
}) => {
  const { employee } = company;
  const id = await aReportOfThree(company);
  const exportReport = async () => awaitExport(employee, await employee.send(EXPORT_REPORT, { id, format: "xlsx" }));

  const during = await whileUnwritable(installation.filesFolder, exportReport);
  const afterwards = await exportReport();

  expect([during.status, afterwards.status]).toEqual(["failed", "ready"]);
});
