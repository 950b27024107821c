import { z } from "zod";
import { inOrganisation, type OrganisationContext } from "../context/context.ts";
import type { Db } from "../database/database.ts";
import type { MailStatus } from "../database/tables.generated.ts";
import { defineJob, type JobContext } from "../jobs/job.ts";
import { announceChange } from "../live/announce.ts";
import { failedMail } from "../metrics/counters.ts";
import type { Runtime } from "../services.ts";
import { MailerBusy, MailRefused } from "./mailer.ts";
import { forgetRefusal, forgetUnsentMail, markRefused, updateInvitation } from "./unsent-mail.ts";

/** The retries come 1 minute, 15 minutes, 2 hours, 8 hours and 24 hours after the first try. */
const MINUTES_BEFORE_RETRY = [1, 14, 105, 360, 960];

/** The job itself fails only if the database does, or if its worker is killed. These attempts last about a day too. */
const JOB_ATTEMPTS = 14;

/** More mails than this at once, as from "Invite everyone", let other mail go first. */
const LARGEST_SMALL_BATCH = 20;

const queuedMail = z.object({
  to: z.string(),
  subject: z.string(),
  text: z.string(),
  invitation: z.object({ memberId: z.string(), senderId: z.string() }).optional(),
  isBulk: z.boolean().optional(),
  failures: z.number().optional(),
});

type QueuedMail = z.output<typeof queuedMail>;
type NewMail = Omit<QueuedMail, "isBulk" | "failures">;
type Outcome = MailStatus | "sent";

const job = defineJob({ name: "sendMail", lane: "mail", payload: queuedMail, maxAttempts: JOB_ATTEMPTS, run: deliver });

export const mailJob = {
  ...job,
  enqueue: (context: OrganisationContext, mail: NewMail): Promise<void> => enqueueMails(context, [mail]),
  enqueueEach(context: OrganisationContext, mails: NewMail[]): Promise<void> {
    const batch = mails.map((mail) => ({ ...mail, isBulk: mails.length > LARGEST_SMALL_BATCH }));
    return enqueueMails(context, batch);
  },
};

function enqueueMails(context: OrganisationContext, mails: QueuedMail[], delayMinutes?: number): Promise<void> {
  return job.enqueueEach(context, mails, {
    delayMinutes,
    goesLast: mails.some(({ isBulk }) => isBulk),
    // Only one worker then waits for a turn, and the others of its lane stay free for pushes.
    queue: context.runtime.mailer.isPaced ? "mail" : undefined,
  });
}

async function deliver({ runtime, orgId }: JobContext, mail: QueuedMail): Promise<void> {
  const { to, invitation, failures = 0 } = mail;
  const invitee = invitation && (await inOrganisation(runtime, orgId, ({ db }) => findInvitee(db, invitation, to)));
  // While an invitation waited, HR may have corrected the address or deactivated the person.
  const outcome = invitation && !invitee ? "undelivered" : await tryToSend(runtime, mail);

  await inOrganisation(runtime, orgId, async (context) => {
    if (outcome === "waiting") return enqueueMails(context, [mail]);
    if (outcome === "delayed") {
      await enqueueMails(context, [{ ...mail, failures: failures + 1 }], MINUTES_BEFORE_RETRY[failures]);
    }
    await recordOutcome(context.db, mail, outcome);
    if (invitation && invitee?.accountId === null) await announceChange(context.db, [orgId, invitation.senderId]);
    else if (outcome === "refused") await announceChange(context.db, [orgId]);
  });
}

function findInvitee(
  db: Db,
  { memberId }: { memberId: string },
  email: string,
): Promise<{ accountId: string | null } | undefined> {
  return db
    .selectFrom("members")
    .select("accountId")
    .where((eb) => eb.and({ id: memberId, email, active: true }))
    .executeTakeFirst();
}

async function tryToSend({ mailer, log }: Runtime, { to, subject, text, failures = 0 }: QueuedMail): Promise<Outcome> {
  try {
    await mailer.send({ to, subject, text }, "queued");
    return "sent";
  } catch (error) {
    if (error instanceof MailerBusy) return "waiting";
    const outcome = outcomeOf(error, failures);
    failedMail.inc({ outcome });
    log.error({ err: error, outcome, tries: failures + 1 }, "A mail was not sent.");
    return outcome;
  }
}

function outcomeOf(error: unknown, earlierFailures: number): Outcome {
  const refusal = error instanceof MailRefused ? error : null;
  if (!refusal?.isPermanent && earlierFailures < MINUTES_BEFORE_RETRY.length) return "delayed";
  return refusal?.isAboutAddress ? "refused" : "undelivered";
}

/** HR follows each step of an invitation. Of other mail they hear only what they can fix, which is a wrong address. */
async function recordOutcome(db: Db, { to, invitation }: QueuedMail, outcome: Outcome): Promise<void> {
  if (invitation) return outcome === "sent" ? forgetUnsentMail(db, to) : updateInvitation(db, to, outcome);
  if (outcome === "sent") await forgetRefusal(db, to);
  if (outcome === "refused") await markRefused(db, to);
}
