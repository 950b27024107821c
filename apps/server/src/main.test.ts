import { spawn } from "node:child_process";
import { once } from "node:events";
import { tmpdir } from "node:os";
import { text } from "node:stream/consumers";
import { expect, onTestFinished, test } from "vitest";
import { createEmptyDatabase, databaseUrl } from "../dev/local-database.ts";

const SETTINGS = {
  ROLE: "worker",
  DATABASE_URL: databaseUrl("never_reached"),
  SECRET: "q3Vh0c1Zk8yLw5RrT7mXb2NfJ9sAeD4uGi6oPzYxKjM=",
  PUBLIC_URL: "http://127.0.0.1",
  SMTP_URL: "smtp://127.0.0.1:1",
  MAIL_FROM: "hr@example.com",
  FILES_FOLDER: tmpdir(),
  FOUNDER_EMAIL: "fay@example.com",
};

function start(settings) {
  const child = spawn(process.execPath, [`${import.meta.dirname}/main.ts`], { env: { ...SETTINGS, ...settings } });
  onTestFinished(() => child.kill("SIGKILL"));
  const ended = Promise.all([once(child, "exit"), text(child.stderr)]).then(([[code], said]) => ({ code, said }));
  return { child, ended };
}

async function anEmptyDatabase() {
  const { url, drop } = await createEmptyDatabase();
  onTestFinished(drop);
  return url;
}

test("two processes that start together on an empty database both come up, and stop cleanly", async () => {
  const settings = { DATABASE_URL: await anEmptyDatabase() };

  const endings = [start(settings), start(settings)].map(({ child, ended }) => {
    child.stdout.on("data", (lines) => lines.includes("Ready.") && child.kill("SIGTERM"));
    return ended;
  });

  expect(await Promise.all(endings)).toMatchObject([{ code: 0 }, { code: 0 }]);
});

test("a new server with no founder logs the setting that names one", async () => {
  const { child } = start({ DATABASE_URL: await anEmptyDatabase(), FOUNDER_EMAIL: "" });

  const [firstLines] = await once(child.stdout, "data");

  expect(String(firstLines)).toContain("set FOUNDER_EMAIL");
});

test("a folder that cannot be written to stops the start with one sentence", async () => {
  const { ended } = start({ FILES_FOLDER: `${import.meta.filename}/files` });

  expect(await ended).toEqual({
    code: 1,
    said: "FILES_FOLDER cannot be written to (ENOTDIR): name a folder that this user owns.\n",
  });
});
