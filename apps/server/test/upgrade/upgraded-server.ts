// The upgrade tests write their queries out. The builders follow today's API, and these must stay with the released one.
import { readFileSync } from "node:fs";
import { cp } from "node:fs/promises";
import { join } from "node:path";
import { withApiUsers } from "@hr/testing/api-user";
import { test as base } from "vitest";
import { startTestServer } from "../test-server.ts";

export const storedPath = (name: string) => join(import.meta.dirname, "version-1", name);
export const storedJson = (name: string) => JSON.parse(readFileSync(storedPath(name), "utf8"));

const COMPANY = storedJson("company.json");

/** Today's server on the company that version 1 stored. The tests of one file share it. */
export const test = base.extend({
  server: [
    // oxlint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await startTestServer(undefined, readFileSync(storedPath("database.sql"), "utf8"));
      await cp(storedPath("files"), server.filesFolder, { recursive: true });
      server.setTime(COMPANY.storedAt);
      await provide(server);
      await server.close();
    },
    { scope: "file" },
  ],
  async company({ server }, provide) {
    await provide(withApiUsers(server.url, COMPANY));
  },
});
