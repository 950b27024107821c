import { refusalOf } from "@hr/testing/api-user";
import { approve } from "@hr/testing/approvals";
import { anExpense, submitExpense } from "@hr/testing/expenses";
import { deactivate } from "@hr/testing/people";
import { createClient } from "graphql-ws";
import { sql } from "kysely";
import { WebSocket } from "undici";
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

/** The first answer to a subscription that a page at this origin opens with the person's cookie. */
async function firstAnswerInBrowser(server, user, origin) {
  class BrowserSocket extends WebSocket {
    constructor(url, protocols) {
      super(url, { protocols, headers: { origin, cookie: `session=${user.token}` } });
    }
  }
  const client = createClient({ url: `${server.url.replace("http", "ws")}/graphql`, webSocketImpl: BrowserSocket });
  onTestFinished(() => client.dispose());
  return (await client.iterate({ query: "subscription { changes }" }).next()).value;
}

test("our own page subscribes with its cookie", async ({ server, company }) => {
  const { data } = await firstAnswerInBrowser(server, company.manager, "http://hr.example");

  expect(data).toEqual({ changes: "2027-03-01T08:00:00.000Z" });
});

test("the cookie does not count on a socket that another site opens", async ({ server, company }) => {
  const { errors } = await firstAnswerInBrowser(server, company.manager, "https://elsewhere.example");

  expect(errors[0].extensions.code).toBe("NOT_SIGNED_IN");
});

test("a deactivated member's subscription and token stop at once", async ({ server, company: { hr, employee } }) => {
  const changes = await following(server, employee);

  await deactivate(hr, employee);

  expect(await changes.next()).toBeNull();
  expect((await refusalOf(employee.send("{ notices { nextOffset } }"))).code).toBe("SESSION_REVOKED");
});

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

  await sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query = 'listen announcements'`.execute(
    server.runtime.database.owner,
  );

  expect(await changes.next()).toEqual({ changes: "2027-03-01T08:00:00.000Z" });
});

test("HR hears that an approval was about an expense, and about nothing else", async ({ server, company }) => {
  const { hr, manager, employee } = company;
  const reportId = await submitExpense(employee, await anExpense(employee));
  const changes = subscribe(server, hr, "subscription { changesByTopic { topics } }");
  onTestFinished(changes.stop);
  await changes.next();

  await approve(manager, reportId);

  expect(await changes.next()).toEqual({ changesByTopic: { topics: ["expense"] } });
});
