// Tries each limit against the production server, while a colleague keeps asking for their notices. Linux only.
import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { setTimeout } from "node:timers/promises";
import { apiUser } from "../api-user.ts";
import { createCompany } from "../create-company.ts";
import { startTestServer } from "../test-server.ts";
import { TRIALS } from "./trials.ts";

const CAP_MB = 512;
const HEAP_SIZES = ["--max-old-space-size=256", "--max-semi-space-size=4"];

async function urlOnceReady({ stdout }) {
  for await (const line of createInterface(stdout)) {
    const { msg, address } = JSON.parse(line);
    if (msg === "Ready.") return `http://127.0.0.1:${address.port}`;
  }
  throw new Error("The server did not start.");
}

/** Starts the server on the test server's database, and kills it as a container would if it passes the cap. */
async function startCappedServer({ database, secret }, folder) {
  const child = spawn(process.execPath, [...HEAP_SIZES, "apps/server/src/main.ts"], {
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      DATABASE_URL: database.ownerPool.options.connectionString,
      SECRET: secret,
      FILES_FOLDER: folder,
      PUBLIC_URL: "http://127.0.0.1",
      SMTP_URL: "smtp://127.0.0.1",
      MAIL_FROM: "hr@example.com",
      ROLE: "web",
      HOST: "127.0.0.1",
      PORT: "0",
    },
  });
  const exit = once(child, "exit");
  let peakMb = 0;
  const watch = setInterval(() => {
    const [, kilobytes = 0] = /VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${child.pid}/status`, "utf8")) ?? [];
    peakMb = Math.max(peakMb, Math.round(kilobytes / 1024));
    if (peakMb > CAP_MB) child.kill("SIGKILL");
  }, 10);
  child.once("exit", () => clearInterval(watch));

  return {
    url: await urlOnceReady(child),
    async stop() {
      child.kill();
      await exit;
      return peakMb;
    },
  };
}

async function timed(call) {
  const start = performance.now();
  const answer = await call().then(
    () => "accepted",
    (error) => error.message,
  );
  return { answer, ms: Math.round(performance.now() - start) };
}

async function runTrial(trial, url, { hr, colleague }) {
  const askAsColleague = () => timed(() => apiUser(url, colleague).send("{ notices { nextOffset } }"));
  const call = await trial(apiUser(url, hr), url);
  await askAsColleague();

  const outcome = timed(call);
  const others = [];
  do others.push(await askAsColleague());
  while (!(await Promise.race([outcome, setTimeout(20)])));
  const allServed = others.every(({ answer }) => answer === "accepted");
  return { ...(await outcome), allServed, colleagueMs: Math.max(...others.map(({ ms }) => ms)) };
}

const testServer = await startTestServer();
const runtime = { ...testServer.runtime, secret: randomBytes(32).toString("base64") };
const folder = await mkdtemp(join(tmpdir(), "hr-limits-"));
const results = {};
try {
  for (const [name, trial] of Object.entries(TRIALS).filter(([title]) => title.includes(process.argv[2] ?? ""))) {
    const { people } = await createCompany(runtime);
    const server = await startCappedServer(runtime, folder);
    const result = await runTrial(trial, server.url, people).catch((error) => ({ answer: error.message }));
    results[name] = { ...result, peakMb: await server.stop() };
    if (!result.allServed || results[name].peakMb > CAP_MB) process.exitCode = 1;
  }
  console.table(results);
} finally {
  await Promise.all([testServer.close(), rm(folder, { recursive: true })]);
}
