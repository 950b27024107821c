import { existsSync, readFileSync } from "node:fs";
import { namedLocks } from "@hr/client/named-locks.ts";
import { atChosenServer } from "@hr/client/session/chosen-server.ts";
import { workInBackground } from "@hr/client/shell/work-in-background.ts";
import { memoryStore } from "@hr/testing/memory-store";
import { storedJson, storedPath } from "./upgraded-server.ts";

const keptFile = ({ key }) => storedPath(`phone/files/${key}`);

async function aStoreWith(records) {
  const store = memoryStore();
  for (const [key, value] of Object.entries(records)) await store.set(key, value);
  return store;
}

/** Emma's phone as version 1 left it. */
async function storedPhone(server) {
  const { serverUrl, secrets, storage } = storedJson("phone/stores.json");
  // Its records are stored under its server's address. So it keeps that address, and its requests are sent here.
  const request = (url, init) => fetch(String(url).replace(serverUrl, server.url), init);

  return {
    installation: { client: "mobile", serverUrl },
    network: { fetch: request },
    connectivity: {
      watch(onChange) {
        onChange(true);
        return () => {};
      },
    },
    secrets: await aStoreWith(secrets),
    storage: await aStoreWith(storage),
    withLock: namedLocks(),
    files: {
      has: async (file) => existsSync(keptFile(file)),
      upload(file, url) {
        const headers = { "content-type": "application/octet-stream" };
        return request(url, { method: "PUT", headers, body: readFileSync(keptFile(file)) });
      },
    },
  };
}

/** Runs today's background task on a fresh copy of the phone. Gives the queue's records as it left them. */
export async function sendStoredQueue(server) {
  const device = await atChosenServer(await storedPhone(server));
  await workInBackground(device);

  const keys = await device.storage.keys("queue/");
  return Promise.all(keys.map(async (key) => JSON.parse(await device.storage.get(key))));
}
