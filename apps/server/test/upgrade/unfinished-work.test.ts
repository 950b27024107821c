import { readFile } from "node:fs/promises";
import { refusalOf } from "@hr/testing/api-user";
import { expect, onTestFinished } from "vitest";
import { startTestServer } from "../test-server.ts";
import { test } from "./upgraded-server.ts";

const LEAVE = "query ($id: Id!) { leaveRequest(id: $id) { leave { status } } }";
const REPORT = "query ($id: Id!) { expenseReport(id: $id) { status } }";

async function approve(approver, id) {
  const { items } = await approver.send("{ inbox(waitingFor: me) { items { stepId subjectId } } }");
  const { stepId } = items.find(({ subjectId }) => subjectId === id);
  await approver.send("mutation ($stepId: Id!) { decide(stepId: $stepId, decision: approved) }", { stepId });
}

test("a mail that was waiting in the job queue is sent", async ({ server }) => {
  await server.runJobs();

  const mails = server.mailer.sent.filter(({ subject }) => subject.startsWith("Leave request from Tina Parttime"));
  expect(mails).toMatchObject([{ to: "mara@acme.example" }]);
});

test("a mail that was given up in the week before the upgrade is sent", async () => {
  const dump = await readFile(`${import.meta.dirname}/version-1/database.sql`, "utf8");
  const giveUp =
    "update graphile_worker._private_jobs set attempts = max_attempts, run_at = now() - interval '6 days';";
  const server = await startTestServer(undefined, dump + giveUp);
  onTestFinished(() => server.close());

  await server.runJobs();

  expect(server.mailer.sent.map(({ to }) => to)).toContain("mara@acme.example");
});

test("a manager can approve leave that was waiting", async ({ company: { emma, mara, waiting } }) => {
  await approve(mara, waiting.forManager);

  expect(await emma.send(LEAVE, { id: waiting.forManager })).toEqual({ leave: { status: "approved" } });
});

test("a delegate can approve leave that was waiting", async ({ company: { nico, mara, waiting } }) => {
  await approve(mara, waiting.forDelegate);

  expect(await nico.send(LEAVE, { id: waiting.forDelegate })).toEqual({ leave: { status: "approved" } });
});

test("anyone in HR can approve a report that was waiting for HR", async ({ company: { emma, rita, waiting } }) => {
  await approve(rita, waiting.forHr);

  expect(await emma.send(REPORT, { id: waiting.forHr })).toEqual({ status: "approved" });
});

test("an upgrade gives a closed month no new version", async ({ company: { hanna } }) => {
  const refusal = await refusalOf(hanna.send(`mutation { closeMonth(month: "2026-03") }`));

  expect(refusal).toMatchObject({ code: "MONTH_UNCHANGED" });
});
