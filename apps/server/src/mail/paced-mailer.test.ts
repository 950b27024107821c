import { expect } from "vitest";
import { test as base } from "../../test/fixtures.ts";
import { pacedMailer, takeTurn } from "./paced-mailer.ts";

const LIMITS = { perMinute: 30, connections: 3 };
const MAIL = { to: "ada@example.com", subject: "Hello", text: "" };

const test = base.extend({
  async paced({ server }, provide) {
    await server.runtime.database.owner.deleteFrom("mailTurns").execute();
    const { send } = pacedMailer(server.mailer, LIMITS, server.runtime);
    await provide({
      getsTurn: async (urgency) => (await takeTurn(server.runtime, LIMITS, urgency)) !== null,
      async send(count, urgency) {
        for (let sent = 0; sent < count; sent++) await send(MAIL, urgency);
      },
    });
  },
});

test("queued mail takes 20 of a minute's 30 messages", async ({ paced }) => {
  await paced.send(20, "queued");

  expect(await paced.getsTurn("queued")).toBe(false);
});

test("queued mail goes on a minute later", async ({ server, paced }) => {
  await paced.send(20, "queued");

  server.setTime("2027-03-01T09:01:00+01:00");

  expect(await paced.getsTurn("queued")).toBe(true);
});

test("a code is sent while queued mail has to wait", async ({ paced }) => {
  await paced.send(20, "queued");

  expect(await paced.getsTurn("urgent")).toBe(true);
});

test("queued mail gives way to a rush of codes", async ({ paced }) => {
  await paced.send(20, "urgent");

  expect(await paced.getsTurn("queued")).toBe(false);
});

test.for([
  ["urgent", 3],
  ["queued", 2],
])("of ten servers with %s mail at the same moment, %i connect", async ([urgency, connections], { paced }) => {
  const turns = await Promise.all(Array.from({ length: 10 }, () => paced.getsTurn(urgency)));

  expect(turns.filter(Boolean)).toHaveLength(connections);
});

test("a mail that fails frees its connection", async ({ server, paced }) => {
  server.mailer.down = true;

  for (let tries = 0; tries < 3; tries++) await expect(paced.send(1, "urgent")).rejects.toThrow("is down");

  expect(await paced.getsTurn("urgent")).toBe(true);
});

test("the connections of a killed server are free after a minute", async ({ server, paced }) => {
  for (let open = 0; open < 3; open++) await paced.getsTurn("urgent");

  server.setTime("2027-03-01T09:01:00+01:00");

  expect(await paced.getsTurn("urgent")).toBe(true);
});
