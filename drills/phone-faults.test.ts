import { once } from "node:events";
import { globSync } from "node:fs";
import { request } from "node:http";
import { refusalOf } from "@hr/testing/api-user";
import { daysAgo } from "@hr/testing/attendance";
import { anExpense } from "@hr/testing/expenses";
import { expect } from "vitest";
import { expectAllStored } from "./rig/compare.ts";
import { testWithOneServer } from "./rig/fixtures.ts";
import { aSimulatedPhone } from "./rig/simulated-phone.ts";
import { attachPhoto, punch, saveExpense } from "./rig/writes.ts";

const test = testWithOneServer.extend("phone", ({ installation, company }) =>
  aSimulatedPhone(installation.url, company.employee),
);

const DATE = daysAgo(3);
const STEPS = [
  "storing the punch",
  "storing the expense",
  "storing the receipt",
  "sending the punch",
  "clearing the punch",
  "sending the expense",
  "clearing the expense",
  "asking where to upload",
  "uploading the photo",
  "sending the receipt",
  "clearing the receipt",
  "clearing the photo",
];
const MOMENTS = STEPS.flatMap((step) => [`before ${step}`, `after ${step}`]);

async function queueAndSend(app) {
  await punch(app, "in", DATE, "08:00");
  await attachPhoto(app, await saveExpense(app, { date: DATE, amount: 12_00 }));
  app.goOnline();
}

/** A killed app runs no further line, not even a `catch` or a `finally`: the call that it is in never returns. */
function workUntilKilled(phone, disturb) {
  return new Promise((killed, failed) => {
    const kill = () => new Promise(() => killed());
    queueAndSend(phone.openApp(disturb(kill))).catch(failed);
  });
}

test("the steps listed here are all that the app takes", async ({ phone }) => {
  let steps = 0;

  await queueAndSend(phone.openApp((_step, work) => work().finally(() => steps++)));

  await expect.poll(phone.countUnsent).toBe(0);
  await expect.poll(() => steps).toBe(STEPS.length);
});

test.for(MOMENTS)("an app killed %s loses and doubles nothing", async (moment, { database, installation, phone }) => {
  const ahead = [...MOMENTS];
  await workUntilKilled(phone, (kill) => async (_step, work) => {
    if (ahead.shift() === moment) await kill();
    const result = await work();
    if (ahead.shift() === moment) await kill();
    return result;
  });

  const restarted = phone.openApp();
  await saveExpense(restarted, { date: DATE, amount: 3_00 });
  restarted.goOnline();

  await expectAllStored({ database, installation }, phone);
});

test("an app killed halfway through an upload sends the photo again", async ({ database, installation, phone }) => {
  const unfinishedFiles = () => globSync("**/*.part", { cwd: installation.filesFolder });
  async function uploadHalf({ url, body }) {
    const headers = { "content-type": "application/octet-stream", "content-length": body.length };
    const upload = request(url, { method: "PUT", headers });
    upload.write(body.subarray(0, body.length / 2));
    await expect.poll(unfinishedFiles).toHaveLength(1);
    await once(upload.destroy(), "error");
  }
  await workUntilKilled(
    phone,
    (kill) => (step, work, upload) => (step === "upload" ? uploadHalf(upload).then(kill) : work()),
  );

  phone.openApp().goOnline();

  await expectAllStored({ database, installation }, phone);
  await expect.poll(unfinishedFiles).toEqual([]);
});

test("a full phone turns a new write down, and still sends those before it", async ({
  database,
  installation,
  phone,
}) => {
  let isFull = false;
  const app = phone.openApp((step, work) => (isFull && step === "store" ? Promise.reject(new Error("Full.")) : work()));
  await punch(app, "in", DATE, "08:00");
  isFull = true;

  await expect(punch(app, "out", DATE, "17:00")).rejects.toThrow("Full.");
  app.goOnline();

  expect(phone.acknowledged()).toHaveLength(1);
  await expectAllStored({ database, installation }, phone);
});

test("a write whose commit the server never heard confirmed is stored once", async ({
  server,
  database,
  installation,
  phone,
}) => {
  const app = phone.openApp();
  await punch(app, "in", DATE, "08:00");
  server.databaseLine.dropsReply = (reply) => reply.includes("COMMIT");

  app.goOnline();
  await expect.poll(() => database.rows("select from punches where member_id = $1", phone.person.id)).toHaveLength(1);
  await expect.poll(app.states).toEqual(["retrying"]);
  server.databaseLine.dropsReply = () => false;

  await expectAllStored({ database, installation }, phone);
});

test("a database connection that hangs in mid-write holds up only that person, until it breaks", async ({
  server,
  database,
  installation,
  company,
  phone,
}) => {
  const app = phone.openApp();
  await punch(app, "in", DATE, "08:00");
  await database.rows(`
    create function say_stored() returns trigger language plpgsql as 'begin raise notice $$Stored.$$; return new; end';
    create trigger say_stored after insert on punches for each row execute function say_stored()`);
  const hung = Promise.withResolvers();
  server.databaseLine.hangsAtReply = (reply) => {
    if (reply.includes("Stored.")) hung.resolve();
    return reply.includes("Stored.");
  };
  app.goOnline();
  await hung.promise;

  await anExpense(company.colleague, { date: DATE });
  const afterWaitingForTheLock = await refusalOf(anExpense(company.employee, { date: DATE }));
  server.databaseLine.hangsAtReply = () => false;
  server.databaseLine.cutConnections();

  expect(afterWaitingForTheLock.code).toBe("SERVER_FAULT");
  await expectAllStored({ database, installation }, phone);
});
