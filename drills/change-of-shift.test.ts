import { setImmediate } from "node:timers/promises";
import { punchCommand } from "@hr/client/features/attendance/commands.ts";
import { apiUser } from "@hr/testing/api-user";
import { aPunch } from "@hr/testing/attendance";
import { expect } from "vitest";
import { testWithTwoServers as test } from "./rig/fixtures.ts";
import { aSimulatedKiosk } from "./rig/simulated-kiosk.ts";
import { aSimulatedPhone } from "./rig/simulated-phone.ts";

const WORKERS = 300;
const RESTART_EVERY = 20;
const DROP_EVERY = 25;

/** Where each worker clocks, in turn. An odd number of habits gives each to both those who arrive and those who leave. */
const HABITS = [
  ["gate"],
  ["yard"],
  ["gate", "gate"],
  ["yard", "yard"],
  ["gate", "yard"],
  ["phone"],
  ["phone", "yard"],
  ["gate", "phone"],
  ["yard", "phone"],
];

/** Every other one clocked in eight hours ago, and now leaves. */
async function hireWorkers({ database, installation, company }) {
  const shiftStart = new Date(Date.now() - 8 * 3_600_000).toISOString();
  const workers = [];
  for (let index = 0; index < WORKERS; index++) {
    const person = await database.anEmployee(company);
    const [card, kind] = [String(5000 + index), index % 2 ? "out" : "in"];
    await database.rows("update members set badge_number = $1 where id = $2", card, person.id);
    if (kind === "out") await aPunch(apiUser(installation.url, person), "in", shiftStart);
    workers.push({ ...person, card, kind, habit: HABITS[index % HABITS.length] });
  }
  return workers;
}

test("at a change of shift on two kiosks and some phones, every punch stands once", async ({
  database,
  installation,
  company,
}) => {
  const workers = await hireWorkers({ database, installation, company });
  const gate = await aSimulatedKiosk(installation.url, company);
  const yard = await aSimulatedKiosk(installation.url, company);
  const apps = { gate: await gate.openApp({ online: true }), yard: await yard.openApp({ online: false }) };
  const devices = [gate, yard];
  let replies = 0;
  installation.balancer.dropsReply = () => ++replies % DROP_EVERY === 0;

  async function tapOwnPhone(worker) {
    const phone = aSimulatedPhone(installation.url, worker);
    const app = phone.openApp();
    await app.add(punchCommand, { kind: worker.kind, at: new Date().toISOString() });
    app.goOnline();
    devices.push(phone);
  }

  for (const [index, worker] of workers.entries()) {
    // The disks are memory, so without this no request would go out until everyone had clocked.
    await setImmediate();
    for (const place of worker.habit) {
      if (place === "phone") await tapOwnPhone(worker);
      else expect(await apps[place].readCard(worker.card)).toBe(worker.kind);

      if (index % RESTART_EVERY === 0) {
        apps.yard.kill();
        apps.yard = await yard.openApp({ online: false });
      }
    }
  }
  apps.yard.goOnline();

  for (const device of devices) await expect.poll(device.countUnsent).toBe(0);
  const stored = await database.rows(
    "select member_id, string_agg(kind || ' ' || state, ', ' order by at) as day from punches group by member_id",
  );
  expect(Object.fromEntries(stored.map(({ member_id, day }) => [member_id, day]))).toEqual(
    Object.fromEntries(
      workers.map(({ id, kind }) => [id, kind === "in" ? "in recorded" : "in recorded, out recorded"]),
    ),
  );
});
