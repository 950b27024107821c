import { pino } from "pino";
import { createServer } from "./create-server.ts";
import { openDatabase } from "./database/database.ts";
import { migrate } from "./database/migrate.ts";
import { ecbRateFeed } from "./features/expenses/rates/rate-feed.ts";
import { expoPush } from "./features/notifications/push/expo-push.ts";
import { httpTrackers } from "./features/timesheets/connectors/http-trackers.ts";
import { diskFileStore } from "./files/file-store.ts";
import { smtpMailer } from "./mail/mailer.ts";
import { readSettings } from "./settings.ts";
import { exitWithReason } from "./startup-error.ts";
import { serveWebApp } from "./web-app.ts";

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const database = await openDatabase(settings.DATABASE_URL);
  await migrate(database);

  const log = pino();
  const server = await createServer({
    database,
    clock: () => new Date(),
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    files: diskFileStore(settings.FILES_FOLDER),
    rateFeed: ecbRateFeed(settings.RATE_FEED_URL),
    push: expoPush({ accessToken: settings.EXPO_ACCESS_TOKEN }, log),
    log,
    trackers: httpTrackers({
      allowPrivateNetworks: settings.TRACKERS_ON_PRIVATE_NETWORKS,
      publicUrl: settings.PUBLIC_URL,
    }),
    secret: settings.SECRET,
    publicUrl: settings.PUBLIC_URL,
    openSignUp: settings.OPEN_SIGN_UP,
  });
  await serveWebApp(server.app);
  await server.startJobs();
  await server.app.listen({ host: settings.HOST, port: settings.PORT });

  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, () => void server.close().catch(exitWithReason));
  }
}

await main().catch(exitWithReason);
