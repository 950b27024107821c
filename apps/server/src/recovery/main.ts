// The entry point of `npm run recover`.
import { openDatabase } from "../database/database.ts";
import { createLog } from "../log.ts";
import { oauthClientOf } from "../mail/settings.ts";
import { smtpMailer } from "../mail/smtp-mailer.ts";
import { readSettings } from "../settings.ts";
import { exitWithReason } from "../startup-error.ts";
import { recover } from "./recover.ts";

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const database = await openDatabase(settings.DATABASE_URL);
  const mailer = smtpMailer(settings.SMTP_URL, settings.MAIL_FROM, oauthClientOf(settings));
  console.log(await recover({ database, mailer, clock: () => new Date(), log: createLog() }, process.argv.slice(2)));
  await database.close();
}

await main().catch(exitWithReason);
