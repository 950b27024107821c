import { once } from "node:events";
import { request } from "node:http";
import { expect, onTestFinished } from "vitest";
import { test } from "../../test/fixtures.ts";
import { graphqlRoutes } from "../graphql/routes.ts";
import { createApp } from "./create-app.ts";
import { listen } from "./listen.ts";

const FREE_PORT = { host: "127.0.0.1", port: 0 };

async function addressSeen(server, trustedProxies, remoteAddress) {
  const app = await createApp({ ...server.runtime, trustedProxies });
  app.get("/address", ({ ip }) => ip);
  const headers = { "x-forwarded-for": "192.0.2.1, 198.51.100.7" };
  return (await app.inject({ url: "/address", remoteAddress, headers })).body;
}

test("behind a trusted proxy, the client is whoever reached that proxy", async ({ server }) => {
  expect(await addressSeen(server, ["10.0.0.0/8"], "10.0.0.2")).toBe("198.51.100.7");
});

test("with no trusted proxy, nobody can name an address of their choice", async ({ server }) => {
  expect(await addressSeen(server, [], "203.0.113.9")).toBe("203.0.113.9");
});

test("an answer forbids framing, sniffing and other sites' scripts", async ({ server }) => {
  const { headers } = await server.app.inject("/healthz");

  expect(headers).toMatchObject({
    "content-security-policy": expect.stringMatching(/^default-src 'self';.*frame-ancestors 'none'/),
    "x-content-type-options": "nosniff",
    "referrer-policy": "no-referrer",
  });
});

test("a large answer is compressed", async ({ server }) => {
  const { headers } = await server.app.inject({
    method: "POST",
    url: "/graphql",
    headers: { "accept-encoding": "gzip" },
    body: { query: "{ __schema { types { name } } }" },
  });

  expect(headers["content-encoding"]).toBe("gzip");
});

test("a port that is taken is reported with what to do", async ({ server }) => {
  const port = Number(new URL(server.url).port);

  await expect(listen(await createApp(server.runtime), "127.0.0.1", port)).rejects.toThrow(
    `Port ${port} is taken: stop what uses it, or change PORT.`,
  );
});

test("a request has 150 seconds to arrive", ({ server }) => {
  expect(server.app.server.requestTimeout).toBe(150_000);
});

test("a request that does not arrive in time is answered with 408", async ({ server }) => {
  const app = await createApp(server.runtime);
  onTestFinished(() => app.close());
  Object.assign(app.server, { requestTimeout: 50, headersTimeout: 50, connectionsCheckingInterval: 10 });
  app.post("/", () => "Received.");
  const headers = { "content-type": "application/json", "content-length": 100 };

  const unfinished = request(await app.listen(FREE_PORT), { method: "POST", headers }).on("error", () => {});
  unfinished.write("{");

  expect((await once(unfinished, "response"))[0].statusCode).toBe(408);
});

test("a shutdown answers the request that is under way, and then ends", { timeout: 20_000 }, async ({ server }) => {
  const app = await createApp(server.runtime);
  const [arrived, closing] = [Promise.withResolvers(), Promise.withResolvers()];
  app.addHook("preClose", async () => closing.resolve("done"));
  app.get("/slow", () => {
    arrived.resolve();
    return closing.promise;
  });
  const answer = fetch(`${await app.listen(FREE_PORT)}/slow`).then((response) => response.text());
  await arrived.promise;

  await app.close();

  expect(await answer).toBe("done");
});

test("a shutdown does not wait for a socket that has gone silent", { timeout: 20_000 }, async ({ server }) => {
  const app = await createApp(server.runtime);
  await app.register((scope) => graphqlRoutes(scope, server.runtime));
  const headers = {
    connection: "upgrade",
    upgrade: "websocket",
    "sec-websocket-version": "13",
    "sec-websocket-key": Buffer.alloc(16).toString("base64"),
    "sec-websocket-protocol": "graphql-transport-ws",
  };
  const [, socket] = await once(request(`${await app.listen(FREE_PORT)}/graphql`, { headers }).end(), "upgrade");
  onTestFinished(() => socket.destroy());

  await expect(app.close()).resolves.toBeUndefined();
});
