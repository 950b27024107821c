import { detailsOf } from "@hr/testing/people";
import { sql } from "kysely";
import { expect, onTestFinished, vi } from "vitest";
import { test } from "../../test/fixtures.ts";
import { failTries, skipToNextTry, subjectsTo } from "../../test/mail.ts";
import { inOrganisation } from "../context/context.ts";
import { mailJob } from "./mail-job.ts";
import { MailerBusy, MailRefused } from "./mailer.ts";

function enqueue(runtime, company, addresses) {
  const mails = addresses.map((to) => ({ to, subject: "Hello", text: "" }));
  return inOrganisation(runtime, company.id, (context) => mailJob.enqueueEach(context, mails));
}

async function aQueuedMail(server, company, to = "ada@example.com") {
  await server.runJobs();
  await enqueue(server.runtime, company, [to]);
}

function spyOnSend(server) {
  const send = vi.spyOn(server.mailer, "send");
  onTestFinished(() => send.mockRestore());
  return send;
}

test("the five retries are spread over a day", async ({ server, company }) => {
  await aQueuedMail(server, company);
  server.mailer.down = true;

  const waits = [];
  for (let tries = 0; tries < 7; tries++) waits.push(await skipToNextTry(server));

  expect(waits).toEqual([0, 1, 14, 105, 360, 960, null]);
});

test("a mail that has failed five times is still sent", async ({ server, company }) => {
  await aQueuedMail(server, company);
  await failTries(server, 5);

  await skipToNextTry(server);

  expect(await subjectsTo(server, "ada@example.com")).toEqual(["Hello"]);
});

test("a permanent refusal is not tried again", async ({ server, company }) => {
  await aQueuedMail(server, company, "ada@example.invalid");

  await server.runJobs();

  expect(await skipToNextTry(server)).toBeNull();
});

test("waiting for a turn uses up no retry", async ({ server, company }) => {
  await aQueuedMail(server, company);
  const send = spyOnSend(server);
  for (let waits = 0; waits < 7; waits++) send.mockRejectedValueOnce(new MailerBusy());

  expect(await subjectsTo(server, "ada@example.com")).toEqual(["Hello"]);
});

test("a single mail passes a large batch", async ({ server, company }) => {
  await server.runJobs();
  await enqueue(server.runtime, company, Array(21).fill("everyone@example.com"));
  await enqueue(server.runtime, company, ["ada@example.com"]);

  await server.runJobs();

  expect(server.mailer.sent.at(-22).to).toBe("ada@example.com");
});

test("paced mail goes into a queue that one worker serves", async ({ server, company }) => {
  await server.runJobs();

  await enqueue({ ...server.runtime, mailer: { isPaced: true } }, company, ["ada@example.com"]);

  const { rows } = await sql`select queue_name from graphile_worker.jobs`.execute(server.runtime.database.owner);
  expect(rows).toEqual([{ queueName: "mail" }]);
});

test("a mailbox that is full for a whole day counts as refused", async ({ server, company }) => {
  await aQueuedMail(server, company, company.employee.email);
  spyOnSend(server).mockRejectedValue(new MailRefused({ isPermanent: false, isAboutAddress: true }));

  await failTries(server, 6);

  expect(await detailsOf(company.hr, company.employee, "mailStatus")).toEqual({ mailStatus: "refused" });
});

test("an outage of the mail server does not count against an address", async ({ server, company }) => {
  await aQueuedMail(server, company, company.employee.email);

  await failTries(server, 6);

  expect(await detailsOf(company.hr, company.employee, "mailStatus")).toEqual({ mailStatus: null });
});

test("a refusal is forgotten once a mail reaches the address", async ({ server, company }) => {
  await aQueuedMail(server, company, company.employee.email);
  spyOnSend(server).mockRejectedValueOnce(new MailRefused({ isPermanent: true, isAboutAddress: true }));

  await aQueuedMail(server, company, company.employee.email);
  await server.runJobs();

  expect(await detailsOf(company.hr, company.employee, "mailStatus")).toEqual({ mailStatus: null });
});
