import { followChanges } from "@hr/client/api/follow-changes.ts";
import { apiUser } from "@hr/testing/api-user";
import { aPunch } from "@hr/testing/attendance";
import { expect, onTestFinished } from "vitest";
import { testWithOneServer as test } from "./rig/fixtures.ts";

const PEOPLE = 100;
const APPS_EACH = 20;
const HOME = "{ dashboard { today } }";

/** Each loads Home whenever the real subscription says so. Once all are connected, gives the list of those loads. */
async function openApps(server, people) {
  const loads = [];
  const sockets = [];
  class CountedSocket extends WebSocket {
    constructor(url, protocols) {
      super(url, protocols);
      sockets.push(this);
    }
  }

  for (const person of people.flatMap((each) => Array(APPS_EACH).fill(each))) {
    const follower = {
      headers: () => ({ authorization: `Bearer ${person.token}` }),
      onChange: async () => loads.push(await person.send(HOME)),
      onEnd() {},
    };
    onTestFinished(
      followChanges({ installation: { serverUrl: server.url }, network: { WebSocket: CountedSocket } }, follower),
    );
  }
  await expect
    .poll(() => sockets.filter(({ readyState }) => readyState === WebSocket.OPEN).length)
    .toBe(PEOPLE * APPS_EACH);
  return loads;
}

async function someStaff(database, company, server) {
  const people = [];
  while (people.length < PEOPLE) people.push(apiUser(server.url, await database.anEmployee(company)));
  return people;
}

/** Each punch is sent once, so one that fails is not hidden by a retry. */
async function clockIn(people) {
  const outcomes = await Promise.allSettled(people.map((person) => aPunch(person, "in", new Date().toISOString())));
  return outcomes.filter(({ status }) => status === "rejected");
}

test("no punch fails while 2,000 open apps catch up after a restart of the database", async ({
  database,
  company,
  server,
}) => {
  const people = await someStaff(database, company, server);
  const loads = await openApps(server, people);

  server.databaseLine.cutConnections();
  loads.length = 0;
  await expect.poll(() => loads.length).toBeGreaterThan(40);

  expect(await clockIn(people)).toEqual([]);
  expect((await fetch(`${server.url}/healthz`)).status).toBe(200);
});

test("no punch fails while 2,000 apps load Home at once", async ({ database, company, server }) => {
  const people = await someStaff(database, company, server);

  const loads = Promise.allSettled(
    people.flatMap((person) => Array.from({ length: APPS_EACH }, () => person.send(HOME))),
  );

  expect(await clockIn(people)).toEqual([]);
  expect((await fetch(`${server.url}/healthz`)).status).toBe(200);
  await loads;
});
