import type { Translated } from "@hr/rules/language";
import type { Services } from "../../../services.ts";

const SUBJECTS = {
  setUp: {
    en: "An authenticator app was set up for your account",
    it: "È stata configurata un'app di autenticazione per il tuo account",
  },
  turnedOff: { en: "Your second factor was turned off", it: "Il tuo secondo fattore è stato disattivato" },
  recoveryCodeUsed: { en: "One of your recovery codes was used", it: "È stato usato un tuo codice di recupero" },
  resetCodeMade: {
    en: "A code was made to reset your second factor",
    it: "È stato creato un codice per azzerare il tuo secondo fattore",
  },
  blocked: {
    en: "Your authenticator app was blocked after too many wrong codes",
    it: "La tua app di autenticazione è stata bloccata dopo troppi codici errati",
  },
} satisfies Record<string, Translated>;

const ADVICE: Translated = {
  en: "If you did not expect this, tell HR at once: someone else may be using your e-mail or password.",
  it: "Se non te lo aspettavi, avvisa subito le Risorse umane: qualcuno potrebbe usare la tua e-mail o la tua password.",
};

/** Sent directly, since a job belongs to an organisation. A sign-in does not wait for the mail server. */
export async function tellOwner(
  { database, mailer, log }: Pick<Services, "database" | "mailer" | "log">,
  accountId: string,
  event: keyof typeof SUBJECTS,
): Promise<void> {
  const owner = await database.owner
    .selectFrom("accounts")
    .leftJoin("members", "members.accountId", "accounts.id")
    .select(["accounts.email", "members.language"])
    .where("accounts.id", "=", accountId)
    .executeTakeFirstOrThrow();
  const language = owner.language ?? "en";
  const subject = SUBJECTS[event][language];
  void mailer
    .send({ to: owner.email, subject, text: `${subject}.\n\n${ADVICE[language]}` })
    .catch((error: Error) => log.error({ err: error }, "A notice about a second factor could not be sent."));
}
