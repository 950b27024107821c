import { withApiUsers } from "@hr/testing/api-user";
import { inject, test as base } from "vitest";
import { startDatabase } from "./database.ts";
import { startInstallation } from "./installation.ts";

/** Each file has a database and an installation of its own, and starts the servers that it needs. */
export const test = base
  // oxlint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
  .extend("database", { scope: "file" }, async ({}, { onCleanup }) => {
    const database = await startDatabase();
    onCleanup(database.close);
    return database;
  })
  .extend("installation", { scope: "file" }, async ({ database }, { onCleanup }) => {
    const installation = await startInstallation(database.url, inject("storage"));
    onCleanup(() => installation.close());
    return installation;
  })
  .extend("company", async ({ database, installation }) =>
    withApiUsers(installation.url, await database.createCompany()),
  );

export const testWithOneServer = test.extend("server", { scope: "file", auto: true }, ({ installation }) =>
  installation.startServer(),
);

export const testWithTwoServers = test.extend("servers", { scope: "file", auto: true }, ({ installation }) =>
  Promise.all([installation.startServer(), installation.startServer()]),
);
