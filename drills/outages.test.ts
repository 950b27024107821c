import { requestIdOf } from "@hr/rules/request-id";
import { SEND_CODE, WITH_CODE } from "@hr/testing/accounts";
import { refusalOf } from "@hr/testing/api-user";
import { waitingFor } from "@hr/testing/approvals";
import { aReportOfThree, EXPORT_REPORT } from "@hr/testing/expense-export";
import { anExpense, submitExpense } from "@hr/testing/expenses";
import { aReceipt } from "@hr/testing/receipts";
import { expect } from "vitest";
import { expectAllStored } from "./rig/compare.ts";
import { awaitExport } from "./rig/exports.ts";
import { testWithOneServer as test } from "./rig/fixtures.ts";
import { aSimulatedPhone } from "./rig/simulated-phone.ts";
import { attachPhoto, saveExpense } from "./rig/writes.ts";

const DATE = "2026-11-02";
const UNSENT_MAIL = "select id from graphile_worker.jobs where task_identifier = 'sendMail'";

test("a request made while SMTP is down is stored, and mailed once when it is back", async ({
  database,
  installation: { mail },
  company: { employee, manager },
}) => {
  await expect.poll(() => database.rows(UNSENT_MAIL)).toEqual([]);
  mail.down = true;

  const reportId = await submitExpense(employee, await anExpense(employee, { date: DATE }));
  await expect.poll(() => database.rows(`${UNSENT_MAIL} and run_at > now()`)).not.toEqual([]);
  mail.down = false;
  // The retry is a minute away.
  await database.rows(`select graphile_worker.reschedule_jobs(array(${UNSENT_MAIL}), run_at => now())`);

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

  await installation.storage.whileDown(async () => {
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

  const during = await installation.storage.whileDown(exportReport);
  const afterwards = await exportReport();

  expect([during.status, afterwards.status]).toEqual(["failed", "ready"]);
});

test("the id in the answer to a failed upload finds its cause in the log", async ({ installation, company }) => {
  const { link } = await company.employee.send("mutation { createUpload { link } }");

  const answer = await installation.storage.whileDown(() =>
    fetch(installation.url + link, { method: "PUT", body: "a" }),
  );

  await expect
    .poll(() => installation.loggedFor(answer.headers.get("x-request-id")))
    .toEqual(["A file request failed."]);
});

test("the id in the answer to a failed query finds its cause in the log", async ({ installation, company }) => {
  const { employee } = company;
  const id = await aReceipt(employee, await anExpense(employee, { date: DATE }));
  const request = {
    method: "POST",
    headers: { authorization: `Bearer ${employee.token}`, "content-type": "application/json" },
    body: JSON.stringify({ query: `{ receiptPage(id: "${id}", number: 1) { pageCount } }` }),
  };

  const answer = await installation.storage.whileDown(() => fetch(`${installation.url}/graphql`, request));

  const [{ extensions }] = (await answer.json()).errors;
  await expect.poll(() => installation.loggedFor(extensions.requestId)).toEqual(["A request failed."]);
});

test("a failed export is logged under the id that the app shows", async ({ installation, company }) => {
  const { employee } = company;
  const id = await aReportOfThree(company);

  const exportId = await installation.storage.whileDown(async () => {
    const started = await employee.send(EXPORT_REPORT, { id, format: "xlsx" });
    await awaitExport(employee, started);
    return started;
  });

  await expect.poll(() => installation.loggedFor(requestIdOf(exportId))).toEqual(["An export failed."]);
});
