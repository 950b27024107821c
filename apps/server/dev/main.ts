import { once } from "node:events";
import { networkInterfaces } from "node:os";
import { join } from "node:path";
import { pino } from "pino";
import { createServer } from "../src/create-server.ts";
import { openDatabase } from "../src/database/database.ts";
import { migrate } from "../src/database/migrate.ts";
import { tesseractReader } from "../src/features/receipts/reader/receipt-reader.ts";
import { diskFileStore } from "../src/files/file-store.ts";
import { exitWithReason } from "../src/startup-error.ts";
import { DEMO_PASSWORD, DEMO_SIGN_INS } from "./demo/cast.ts";
import { seedDemoOnce } from "./demo/seed.ts";
import { createDevProxy } from "./dev-proxy.ts";
import { createDatabaseIfMissing, databaseUrl } from "./local-database.ts";
import { mailAsText, serveMailPage } from "./mail-page.ts";
import { memoryMailer } from "./memory-mailer.ts";
import { startMetro } from "./metro.ts";
import { phoneInstructions } from "./phone-instructions.ts";
import { checkPortsAreFree, readPorts } from "./ports.ts";
import { standIns } from "./stand-ins.ts";

async function main(): Promise<void> {
  const ports = readPorts(process.env);
  await checkPortsAreFree(ports);
  const { PORT: API_PORT, WEB_PORT, PHONE_METRO_PORT, WEB_METRO_PORT } = ports;
  const webUrl = `http://localhost:${WEB_PORT}`;

  const name = URL.parse(process.env.DATABASE_URL ?? "")?.pathname.slice(1) || "hr_dev";
  await createDatabaseIfMissing(name);
  const database = await openDatabase(databaseUrl(name));
  await migrate(database);

  const mailer = memoryMailer((mail) => console.log(`\n${mailAsText(mail)}`));
  const server = await createServer({
    ...standIns(),
    database,
    mailer,
    receiptReader: tesseractReader(),
    files: diskFileStore(join(import.meta.dirname, "../../../.data/files")),
    log: pino({ level: "warn" }),
    publicUrl: webUrl,
  });
  serveMailPage(server.app, mailer);
  await seedDemoOnce(server.runtime);
  await server.startJobs();
  // Open to the local network, so that a real phone can reach it.
  await server.app.listen({ host: "0.0.0.0", port: API_PORT });
  await once(createDevProxy({ apiPort: API_PORT, metroPort: WEB_METRO_PORT }).listen(WEB_PORT), "listening");

  startMetro("web", ["--port", String(WEB_METRO_PORT)]);
  startMetro("phone", ["--go", "--port", String(PHONE_METRO_PORT)], {
    SERVER_URL: `http://localhost:${API_PORT}`,
  });
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => process.exit());

  console.log(`
  Web app   ${webUrl}
  Mail      ${webUrl}/dev/mail
  API       http://localhost:${API_PORT}/graphql
  Phone     ${phoneInstructions(networkInterfaces(), PHONE_METRO_PORT)}

  Demo sign-ins, with the password ${DEMO_PASSWORD}
${Object.entries(DEMO_SIGN_INS)
  .map(([role, email]) => `  ${role.padEnd(10)}${email}`)
  .join("\n")}
`);
}

await main().catch(exitWithReason);
