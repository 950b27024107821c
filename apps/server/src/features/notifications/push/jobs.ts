import { addMinutes } from "@hr/rules/calendar/instants";
import { z } from "zod";
import { inOrganisation } from "../../../context/context.ts";
import { defineJob } from "../../../jobs/job.ts";
import { dropPushTokens, loadPushToken } from "../../accounts/push-tokens.ts";

const RETRIES = 5;
const RECEIPT_READY_MINUTES = 15;

/** One push to one phone: Expo refuses a whole batch that holds a token of another build. */
export const pushJob = defineJob({
  name: "sendPush",
  lane: "mail",
  payload: z.object({ sessionId: z.string(), title: z.string(), body: z.string(), path: z.string() }),
  maxAttempts: 1 + RETRIES,
  async run({ runtime, orgId }, { sessionId, ...message }) {
    const token = await loadPushToken(runtime, sessionId);
    if (token === null) return;

    const id = await runtime.push.send({ token, ...message });
    if (id === null) return dropPushTokens(runtime, [token]);
    await inOrganisation(runtime, orgId, ({ db, now }) =>
      db.insertInto("pushTickets").values({ id, token, sentAt: now }).execute(),
    );
  },
});

/** Apple and Google often report an uninstalled app only after they have taken the push. */
export const dropDeadTokensJob = defineJob({
  name: "dropDeadPushTokens",
  schedule: "40 * * * *",
  payload: z.null(),
  async run({ runtime, orgId }) {
    const sentBy = addMinutes(runtime.clock(), -RECEIPT_READY_MINUTES);
    const tickets = await inOrganisation(runtime, orgId, ({ db }) =>
      db.selectFrom("pushTickets").select(["id", "token"]).where("sentAt", "<=", sentBy).execute(),
    );
    if (tickets.length === 0) return;

    const dead = new Set(await runtime.push.findDeadTickets(tickets.map(({ id }) => id)));
    const deadTokens = tickets.filter(({ id }) => dead.has(id)).map(({ token }) => token);
    await dropPushTokens(runtime, deadTokens);
    await inOrganisation(runtime, orgId, ({ db }) =>
      db.deleteFrom("pushTickets").where("sentAt", "<=", sentBy).execute(),
    );
  },
});

export const pushJobs = [pushJob, dropDeadTokensJob];
