import { daysAgo } from "@hr/testing/attendance";
import { expect } from "vitest";
import { expectAllStored } from "./rig/compare.ts";
import { test } from "./rig/fixtures.ts";
import { aSimulatedPhone } from "./rig/simulated-phone.ts";
import { attachPhoto, punch, saveExpense, saveHours } from "./rig/writes.ts";

const PHONES = 200;
const DAYS = [7, 6, 5, 4, 3].map(daysAgo);
const DROP_ONE_REPLY_IN = 25;

async function queueTenWrites(app, date: string) {
  await punch(app, "in", date, "08:00");
  const morning = await saveHours(app, { date, minutes: 180 });
  await punch(app, "out", date, "11:00");
  const lunch = await saveExpense(app, { date, amount: 12_00 });
  await attachPhoto(app, lunch);
  await saveExpense(app, { ...lunch, amount: 14_50 });
  await punch(app, "in", date, "12:00");
  const afternoon = await saveHours(app, { ...morning, minutes: 360 });
  await saveHours(app, { ...afternoon, minutes: 480 });
  await punch(app, "out", date, "17:00");
}

test("10,000 writes are stored once and in order, through dropped replies, killed servers and cut connections", async ({
  database,
  installation,
  company,
}) => {
  const servers = await Promise.all([installation.startServer(), installation.startServer()]);
  const phones = [];
  while (phones.length < PHONES) phones.push(aSimulatedPhone(installation.url, await database.anEmployee(company)));
  const apps = phones.map((phone) => phone.openApp());
  for (const app of apps) app.goOnline();
  let replies = 0;
  installation.balancer.dropsReply = () => ++replies % DROP_ONE_REPLY_IN === 0;

  const states = () => apps.flatMap((app) => app.states());
  async function untilUnsent(count: number) {
    await expect.poll(() => states().length <= count || states().includes("refused")).toBe(true);
    expect(new Set(states())).not.toContain("refused");
  }

  // Faults follow the progress, not the clock, so on any machine they strike while writes are under way.
  for (const date of DAYS) {
    await Promise.all(apps.map((app) => queueTenWrites(app, date)));
    await untilUnsent(1700);
    for (const server of servers) server.databaseLine.cutConnections();
    await untilUnsent(1400);
    await servers.shift().kill();
    servers.push(await installation.startServer());
  }
  await untilUnsent(0);

  expect(phones.flatMap((phone) => phone.acknowledged())).toHaveLength(10_000);
  for (const phone of phones) await expectAllStored({ database, installation }, phone);
});
