import { sql } from "kysely";
import { expect, onTestFinished } from "vitest";
import { test } from "../../test/fixtures.ts";
import { subscribe } from "../../test/subscribe.ts";
import { announceChange } from "./announce.ts";

async function following(server, user) {
  const changes = subscribe(server, user, "subscription { changes }");
  onTestFinished(changes.stop);
  await changes.next();
  return changes;
}

test("a change that is announced to a member reaches their subscription", async ({ server, company: { manager } }) => {
  const changes = await following(server, manager);

  await announceChange(server.runtime.database.owner, [manager.id]);

  expect(await changes.next()).toEqual({ changes: "2027-03-01T08:00:00.000Z" });
});

test("signing out ends an open subscription", async ({ server, company: { manager } }) => {
  const changes = await following(server, manager);

  await manager.send("mutation { signOut }");

  expect(await changes.next()).toBeNull();
});

test("after its database connection was cut, a subscription is told to load again", async ({
  server,
  company: { manager },
}) => {
  const changes = await following(server, manager);

  await sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query = 'listen changes'`.execute(
    server.runtime.database.owner,
  );

  expect(await changes.next()).toEqual({ changes: "2027-03-01T08:00:00.000Z" });
});
