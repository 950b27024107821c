import { createServer } from "./create-server.ts";
import { openDatabase } from "./database/database.ts";
import { migrate } from "./database/migrate.ts";
import { lacksFounder } from "./features/accounts/founder.ts";
import type { IdentityProvider } from "./features/accounts/single-sign-on/identity-provider.ts";
import { openIdProvider } from "./features/accounts/single-sign-on/openid-provider.ts";
import { ecbRateFeed } from "./features/expenses/rates/rate-feed.ts";
import { expoPush } from "./features/notifications/push/expo-push.ts";
import { noPush } from "./features/notifications/push/no-push.ts";
import { tesseractReader } from "./features/receipts/reader/receipt-reader.ts";
import { httpTrackers } from "./features/timesheets/connectors/http-trackers.ts";
import { openFileStore } from "./files/settings.ts";
import { listen } from "./http/listen.ts";
import { createLog } from "./log.ts";
import { pacedMailer } from "./mail/paced-mailer.ts";
import { mailLimitsOf, oauthClientOf } from "./mail/settings.ts";
import { smtpMailer } from "./mail/smtp-mailer.ts";
import { createMetricsApp } from "./metrics/metrics-app.ts";
import { readSettings } from "./settings.ts";
import { shutDown } from "./shut-down.ts";
import { exitWithReason } from "./startup-error.ts";
import { serveWebApp } from "./web-app.ts";

const log = createLog();
const clock = (): Date => new Date();

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const smtp = smtpMailer(settings.SMTP_URL, settings.MAIL_FROM, oauthClientOf(settings));
  const mailLimits = mailLimitsOf(settings);
  const files = await openFileStore(settings);
  const database = await openDatabase(settings.DATABASE_URL, settings.DATABASE_CONNECTIONS);
  await migrate(database);
  const signUp = { openSignUp: settings.OPEN_SIGN_UP, founderEmail: settings.FOUNDER_EMAIL };
  if (await lacksFounder(database.owner, signUp)) {
    log.warn(
      "This server has no organisation yet: set FOUNDER_EMAIL to the e-mail address of the person who will create it.",
    );
  }

  const server = await createServer({
    database,
    clock,
    mailer: mailLimits ? pacedMailer(smtp, mailLimits, { database, clock, log }) : smtp,
    files,
    rateFeed: ecbRateFeed(settings.RATE_FEED_URL),
    push: settings.SEND_PUSH ? expoPush({ accessToken: settings.EXPO_ACCESS_TOKEN }, log) : noPush,
    log,
    receiptReader: tesseractReader(),
    trackers: httpTrackers({
      allowPrivateNetworks: settings.TRACKERS_ON_PRIVATE_NETWORKS,
      publicUrl: settings.PUBLIC_URL,
    }),
    identityProvider: identityProviderOf(settings),
    secret: settings.SECRET,
    publicUrl: settings.PUBLIC_URL,
    ...signUp,
    trustedProxies: settings.TRUSTED_PROXIES,
  });
  // The listeners stay, since a signal may come twice: once directly and once passed on by npm.
  const stopSignal = new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  process.on("uncaughtException", crash);

  if (settings.METRICS_PORT) {
    await listen(createMetricsApp(server.app, database), settings.METRICS_HOST, settings.METRICS_PORT, "METRICS_");
  }
  if (settings.ROLE !== "worker") {
    await serveWebApp(server.app);
    await listen(server.app, settings.HOST, settings.PORT);
  }
  if (settings.ROLE !== "web") await server.startJobs();
  log.info({ role: settings.ROLE, address: server.app.server.address() }, "Ready.");

  await stopSignal;
  await shutDown(server.close, log).catch(crash);
}

function identityProviderOf(settings: ReturnType<typeof readSettings>): IdentityProvider | undefined {
  if (!settings.OIDC_ISSUER) return undefined;
  const provider = {
    issuer: settings.OIDC_ISSUER,
    clientId: settings.OIDC_CLIENT_ID,
    clientSecret: settings.OIDC_CLIENT_SECRET,
    name: settings.OIDC_NAME,
    domains: settings.OIDC_DOMAINS,
    publicUrl: settings.PUBLIC_URL,
  };
  return openIdProvider(provider, log);
}

/** Node's own report would print the error's message, and with it maybe somebody's data. */
function crash(error: unknown): never {
  log.fatal({ err: error }, "The server crashed.");
  process.exit(1);
}

await main().catch(exitWithReason);
