import { invite } from "@hr/testing/people";
import Fastify from "fastify";
import { afterAll, expect, test } from "vitest";
import { aCompany } from "../../test/fixtures.ts";
import { startTestServer } from "../../test/test-server.ts";
import { openDatabase } from "../database/database.ts";
import { createMetricsApp } from "./metrics-app.ts";

let metricsApp;
const server = await startTestServer(async ({ app, runtime }) => {
  metricsApp = createMetricsApp(app, runtime.database);
});
afterAll(() => server.close());
const { hr } = await aCompany(server);

const scrape = async (app = metricsApp) => (await app.inject("/metrics")).body;

async function valueOf(series) {
  const line = (await scrape()).split("\n").find((each) => each.startsWith(`${series} `));
  return Number(line.slice(series.length));
}

test("a request is counted under its field of the schema", async () => {
  await hr.send("{ departments }");

  expect(
    await valueOf('hr_request_duration_seconds_count{route="/graphql",operation="departments",status="200"}'),
  ).toBe(1);
});

test("nothing that a caller makes up becomes a label", async () => {
  await hr.send("query madeUp { madeUp: uninvitedCount }");
  await hr.send("{ madeUp }").catch(() => {});
  for (const path of ["/madeUp", "/files/madeUp", "/feeds/madeUp/madeUp/madeUp.ics"]) await server.app.inject(path);

  const metrics = await scrape();

  expect(metrics).toContain('route="/files/*"');
  expect(metrics).not.toContain("madeUp");
});

test("the public port has no metrics", async () => {
  expect((await server.app.inject("/metrics")).statusCode).toBe(404);
});

test("a job that waits is in the backlog", async () => {
  await server.runJobs();

  await invite(hr, { email: "nina@example.com" });

  expect(await valueOf('hr_jobs{task="sendMail",state="due"}')).toBe(1);
});

test("a refused mail is counted", async () => {
  const before = await valueOf('hr_mail_failures_total{outcome="refused"}');

  await invite(hr, { email: "nina@example.invalid" });
  await server.runJobs();

  expect(await valueOf('hr_mail_failures_total{outcome="refused"}')).toBe(before + 1);
});

test("a connection that is in use is counted", async () => {
  const inTransaction = server.runtime.database.tenant.transaction();

  expect(await inTransaction.execute(() => valueOf('hr_database_connections{pool="requests",state="busy"}'))).toBe(1);
});

test("a scrape is answered without the database", async () => {
  const database = await openDatabase(server.runtime.database.ownerPool.options.connectionString);
  await database.close();

  expect(await scrape(createMetricsApp(Fastify(), database))).toContain("hr_database_up 0");
});
