import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer, type Server } from "node:net";
import { expect, onTestFinished, test } from "vitest";
import { checkPortsAreFree, readPorts } from "./ports.ts";

async function aListener(port = 0): Promise<{ server: Server; port: number }> {
  const server = createServer().listen(port);
  await once(server, "listening");
  onTestFinished(() => void server.close());
  const address = server.address();
  assert(address && typeof address === "object");
  return { server, port: address.port };
}

test("each port can be set", () => {
  const ports = readPorts({ PORT: "5000", WEB_PORT: "5001", PHONE_METRO_PORT: "5002", WEB_METRO_PORT: "5003" });

  expect(ports).toEqual({ PORT: 5000, WEB_PORT: 5001, PHONE_METRO_PORT: 5002, WEB_METRO_PORT: 5003 });
});

test.for(["web", "", "0", "80.5", "65536"])("the port %j is refused with the setting's name", (WEB_PORT) => {
  expect(() => readPorts({ WEB_PORT })).toThrow("WEB_PORT must be a port number from 1 to 65535.");
});

test("two settings cannot share a port", () => {
  expect(() => readPorts({ PORT: "8080" })).toThrow("PORT and WEB_PORT are both 8080: change one of them.");
});

test("a taken port is reported with the setting that changes it", async () => {
  const { port } = await aListener();

  await expect(checkPortsAreFree({ WEB_METRO_PORT: port })).rejects.toThrow(
    `Port ${port} is taken: stop what uses it, or change WEB_METRO_PORT.`,
  );
});

test("a free port is still free after the check", async () => {
  const { server, port } = await aListener();
  await once(server.close(), "close");

  await checkPortsAreFree({ PORT: port });

  await expect(aListener(port)).resolves.toMatchObject({ port });
});
