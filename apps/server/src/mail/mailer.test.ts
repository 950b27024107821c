import { once } from "node:events";
import { text } from "node:stream/consumers";
import { sql } from "kysely";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished } from "vitest";
import { test } from "../../test/fixtures.ts";
import { smtpMailer } from "./mailer.ts";

async function anSmtpServer() {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    onAuth: ({ username }, _session, done) => done(null, { user: username }),
    onData(stream, { envelope, user }, done) {
      void text(stream).then((message) => {
        received.push({ user, to: envelope.rcptTo.map(({ address }) => address), message });
        done();
      });
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => smtp.close());
  return { received, mailer: smtpMailer(`smtp://hr:secret@127.0.0.1:${smtp.server.address().port}`, "hr@example.com") };
}

async function runJobsAsIfDue(server) {
  await sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`.execute(
    server.runtime.database.owner,
  );
  await server.runJobs();
}

test("a mail reaches the SMTP server under the configured user", async () => {
  const { mailer, received } = await anSmtpServer();

  await mailer.send({ to: "ada@example.com", subject: "Hello", text: "Your week was approved." });

  expect(received).toEqual([
    { user: "hr", to: ["ada@example.com"], message: expect.stringContaining("Your week was approved.") },
  ]);
});

test("a line break in a subject adds no header", async () => {
  const { mailer, received } = await anSmtpServer();

  await mailer.send({ to: "ada@example.com", subject: "Hello\r\nBcc: eve@example.com", text: "" });

  expect(received[0].message).not.toMatch(/^Bcc:/m);
});

test("a mail that has failed five times is still sent", async ({ server, company }) => {
  server.mailer.down = true;
  for (let failures = 0; failures < 5; failures++) await runJobsAsIfDue(server);

  server.mailer.down = false;
  await runJobsAsIfDue(server);

  expect(server.mailer.sent.map(({ to }) => to)).toContain(company.employee.email);
});

test("a mail is given up after five retries", async ({ server, company }) => {
  server.mailer.down = true;
  for (let failures = 0; failures < 6; failures++) await runJobsAsIfDue(server);

  server.mailer.down = false;
  await runJobsAsIfDue(server);

  expect(server.mailer.sent.map(({ to }) => to)).not.toContain(company.employee.email);
});
