// Tries each limit against the production server, while a colleague keeps asking for their notices. Linux only.
import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { availableParallelism, loadavg, tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import { apiUser } from "@hr/testing/api-user";
import { startMailServer } from "../../../../drills/rig/mail-server.ts";
import { sessionTokens } from "../../src/context/session-token.ts";
import { createCompany } from "../create-company.ts";
import { startTestServer } from "../test-server.ts";
import { TRIALS } from "./trials.ts";
import { startWatchedServer } from "./watched-server.ts";

const capMbOf = (trialName: string) => (trialName.startsWith("With 1 GB") ? 1024 : 512);
const DROP_JOBS = "select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))";

async function timed(call) {
  const start = performance.now();
  const answer = await call().then(
    () => "Accepted",
    (error) => `\`${error.code ?? error.message}\``,
  );
  return { answer, ms: Math.round(performance.now() - start) };
}

async function runTrial(trial, url, { hr, colleague }) {
  const askAsColleague = () => timed(() => apiUser(url, colleague).send("{ notices { nextOffset } }"));
  const call = await trial(apiUser(url, hr), url, runtime.database.ownerPool);
  await askAsColleague();

  const outcome = timed(call);
  const others = [];
  do others.push(await askAsColleague());
  while (!(await Promise.race([outcome, setTimeout(20)])));
  const allServed = others.every(({ answer }) => answer === "Accepted");
  return { ...(await outcome), colleagueMs: allServed ? Math.max(...others.map(({ ms }) => ms)) : undefined };
}

function printRow(...cells) {
  console.log(`| ${cells.map((cell) => cell?.toLocaleString("en") ?? "Failed").join(" | ")} |`);
}

const testServer = await startTestServer();
const mail = await startMailServer();
const services = { ...testServer.runtime, secret: randomBytes(32).toString("base64") };
const runtime = { ...services, tokens: sessionTokens(services) };
const settings = {
  DATABASE_URL: runtime.database.ownerPool.options.connectionString,
  SECRET: runtime.secret,
  FILES_FOLDER: await mkdtemp(join(tmpdir(), "hr-limits-")),
  PUBLIC_URL: "http://127.0.0.1",
  HOST: "127.0.0.1",
  PORT: "0",
  SMTP_URL: mail.url,
  MAIL_FROM: "hr@example.com",
  RATE_FEED_URL: `${testServer.url}/no-rates`,
  SEND_PUSH: "false",
};
try {
  printRow("Sent", "Answer", "Time, ms", "Colleague's slowest, ms", "Peak memory, MB");
  printRow("---", "---", "--:", "--:", "--:");
  for (const [name, trial] of Object.entries(TRIALS).filter(([title]) => title.match(process.argv[2] ?? ""))) {
    const { people } = await createCompany(runtime);
    await runtime.database.ownerPool.query(DROP_JOBS);
    const server = await startWatchedServer(settings);
    const { answer, ms, colleagueMs } = await runTrial(trial, server.url, people).catch((error) => ({
      answer: error.message,
    }));
    const peakMb = await server.stop();
    printRow(name, answer, ms, colleagueMs, peakMb);
    if (colleagueMs === undefined || peakMb > capMbOf(name)) process.exitCode = 1;
  }
  console.log(`\n${availableParallelism()} cores, at a load of ${loadavg()[1].toFixed(1)}.`);
} finally {
  await Promise.all([testServer.close(), mail.close(), rm(settings.FILES_FOLDER, { recursive: true })]);
}
