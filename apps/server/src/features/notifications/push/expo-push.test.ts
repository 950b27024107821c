import Fastify from "fastify";
import { Client, Dispatcher1Wrapper } from "undici";
import { expect, onTestFinished, test, vi } from "vitest";
import { expoPush } from "./expo-push.ts";

const PUSH = { token: "ExponentPushToken[a]", title: "Acme", body: "Approved", path: "/leave" };
const DEAD = { status: "error", message: "Not registered", details: { error: "DeviceNotRegistered" } };

/** The real sender, on a connection that leads only to a loopback server with one answer. */
async function expoAnswering(answer, status = 200) {
  const requests = [];
  const app = Fastify({ forceCloseConnections: true }).post("/*", ({ url, headers, body }, reply) => {
    requests.push({ url, authorization: headers.authorization, body });
    return reply.code(status).send(answer);
  });
  const loopback = new Client(await app.listen({ host: "127.0.0.1", port: 0 }));
  onTestFinished(() => app.close());

  const log = { error: vi.fn() };
  return { requests, log, push: expoPush({ accessToken: "key", httpAgent: new Dispatcher1Wrapper(loopback) }, log) };
}

test("a push goes out with the access token, its path and Android's channel", async () => {
  const { push, requests } = await expoAnswering({ data: [{ status: "ok", id: "ticket" }] });

  expect(await push.send(PUSH)).toBe("ticket");
  expect(requests).toMatchObject([
    {
      url: "/--/api/v2/push/send",
      authorization: "Bearer key",
      body: [{ to: "ExponentPushToken[a]", body: "Approved", data: { path: "/leave" }, channelId: "requests" }],
    },
  ]);
});

test("a dead token gets no ticket", async () => {
  const { push } = await expoAnswering({ data: [DEAD] });

  expect(await push.send(PUSH)).toBeNull();
});

test("an outage at Expo fails the push, so that its job tries again", async () => {
  const { push } = await expoAnswering({ errors: [{ code: "INTERNAL", message: "Down" }] }, 503);

  await expect(push.send(PUSH)).rejects.toThrow("Down");
});

test("receipts name the dead tokens' tickets", async () => {
  const { push } = await expoAnswering({ data: { delivered: { status: "ok" }, dead: DEAD } });

  expect(await push.findDeadTickets(["delivered", "dead", "unknown"])).toEqual(["dead"]);
});

test("wrong credentials are logged, and cost nobody their token", async () => {
  const { push, log } = await expoAnswering({
    data: { ticket: { ...DEAD, details: { error: "InvalidCredentials" } } },
  });

  expect(await push.findDeadTickets(["ticket"])).toEqual([]);
  expect(log.error).toHaveBeenCalledWith({ reason: "InvalidCredentials" }, "A push was not delivered.");
});
