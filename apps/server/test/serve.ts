import { exitWithReason } from "../src/startup-error.ts";
import { serveWebApp } from "../src/web-app.ts";
import { addMember, createCompany, signInOnPhone } from "./create-company.ts";
import { addLoopbackProvider } from "./loopback-provider.ts";
import { startTestServer } from "./test-server.ts";
import { seedUntidyMonth } from "./untidy-month.ts";
// The server that the phone and web tests talk to. It runs on the real clock, with its jobs running.

const server = await startTestServer(async ({ app, runtime, mailer }) => {
  app.post("/test/companies", (request) => createCompany(runtime, request.body));
  app.post("/test/provider-domains", (request) => runtime.identityProvider.domains.push(request.body.domain));
  app.post("/test/members/:key", (request) => addMember(runtime, request.body, request.params.key));
  app.post("/test/lapsed-tokens/:email", (request) => signInOnPhone(runtime, request.params.email, "2020-01-01"));
  app.post("/test/untidy-months", (request) => seedUntidyMonth(runtime, request.body));
  app.get("/test/mail/:to", (request) => mailer.sent.filter(({ to }) => to === request.params.to));
  if (process.argv.includes("--web")) await serveWebApp(app);
}).catch(exitWithReason);
await addLoopbackProvider(server);
await server.startJobs();

process.send(server.url);
process.once("disconnect", () => void server.close().finally(() => process.exit()));
