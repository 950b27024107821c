import { randomInt } from "node:crypto";
import { CODE_DIGITS, CODE_MINUTES } from "@hr/rules/accounts/inputs";
import { addMinutes } from "@hr/rules/calendar/instants";
import type { Language } from "@hr/rules/language";
import { Refusal } from "@hr/rules/refusals/refusal";
import { newRequestId } from "../../log.ts";
import type { Mail } from "../../mail/mailer.ts";
import { failedMail } from "../../metrics/counters.ts";
import type { Runtime } from "../../services.ts";
import { keyFor, sign } from "../../signing.ts";
import { countTry } from "./throttle.ts";

/** Keyed with the server's secret: a plain hash of six digits could be reversed from a copy of the table. */
export function hashCode({ secret }: Runtime, email: string, code: string): string {
  return sign(keyFor(secret, "code"), [email, code]);
}

/** Every address gets a code, so the answer does not tell who has an account. */
export async function sendCode(runtime: Runtime, email: string, language: Language): Promise<void> {
  await countTry(runtime, "codesPerEmail", email);

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
  const row = {
    codeHash: hashCode(runtime, email, code),
    tries: 0,
    expiresAt: addMinutes(runtime.clock(), CODE_MINUTES),
  };
  await runtime.database.owner
    .insertInto("signInCodes")
    .values({ email, ...row })
    .onConflict((conflict) => conflict.column("email").doUpdateSet(row))
    .execute();

  // Sent directly: a job would keep the code readable in the database, and could send it after it has expired.
  await runtime.mailer.send({ to: email, ...codeMail(code)[language] }).catch((error: Error) => {
    const requestId = newRequestId();
    failedMail.inc({ outcome: "code_not_sent" });
    runtime.log.error({ err: error, requestId }, "A sign-in code could not be sent.");
    throw new Refusal("CODE_NOT_SENT", { values: { requestId } });
  });
}

function codeMail(code: string): Record<Language, Omit<Mail, "to">> {
  return {
    en: {
      subject: `${code} is your sign-in code`,
      text: `Enter ${code} to sign in. It works once, for ${CODE_MINUTES} minutes.\n\nIf you did not ask for it, you can ignore this message.`,
    },
    it: {
      subject: `${code} è il tuo codice di accesso`,
      text: `Inserisci ${code} per accedere. Vale una sola volta, per ${CODE_MINUTES} minuti.\n\nSe non l'hai richiesto, puoi ignorare questo messaggio.`,
    },
  };
}
