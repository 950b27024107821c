import { setTimeout } from "node:timers/promises";
import { addMinutes } from "@hr/rules/calendar/instants";
import { sql } from "kysely";
import type { Services } from "../services.ts";
import { MailerBusy, type Mailer, type Urgency } from "./mailer.ts";

/** What the provider allows our account, from all servers together. */
export interface MailLimits {
  perMinute: number;
  connections: number;
}

type Shared = Pick<Services, "database" | "clock" | "log">;

/** The rest is kept for sign-in codes. */
const QUEUED_SHARE = 2 / 3;

/** A code waits for less than the app does, and a queued mail for less than a server that is stopping. */
const WAITS: Record<Urgency, { looks: number; everyMs: number }> = {
  urgent: { looks: 20, everyMs: 200 },
  queued: { looks: 10, everyMs: 1000 },
};

function hasRoom(limits: MailLimits, used: MailLimits, urgency: Urgency): boolean {
  // Codes are counted but never held to the rate, or anyone could stop all sign-ins by asking for a few.
  if (urgency === "urgent") return used.connections < limits.connections;
  return used.connections < Math.max(1, limits.connections - 1) && used.perMinute < limits.perMinute * QUEUED_SHARE;
}

/** Gives the turn's id, or null if there is no room now. The connection of a killed server is free after a minute. */
export function takeTurn({ database, clock }: Shared, limits: MailLimits, urgency: Urgency): Promise<string | null> {
  return database.owner.transaction().execute(async (db) => {
    await sql`select pg_advisory_xact_lock(hashtext('mail_turns'))`.execute(db);
    await db.deleteFrom("mailTurns").where("startedAt", "<=", addMinutes(clock(), -1)).execute();
    const turns = await db.selectFrom("mailTurns").select("isConnected").execute();
    const used = { perMinute: turns.length, connections: turns.filter(({ isConnected }) => isConnected).length };
    if (!hasRoom(limits, used, urgency)) return null;

    const turn = db.insertInto("mailTurns").values({ startedAt: clock() }).returning("id");
    return (await turn.executeTakeFirstOrThrow()).id;
  });
}

async function waitForTurn(shared: Shared, limits: MailLimits, urgency: Urgency): Promise<string> {
  const { looks, everyMs } = WAITS[urgency];
  for (let look = 0; look < looks; look++) {
    const turn = await takeTurn(shared, limits, urgency);
    if (turn) return turn;
    await setTimeout(everyMs);
  }
  throw new MailerBusy();
}

async function endTurn({ database, log }: Shared, id: string): Promise<void> {
  try {
    await database.owner.updateTable("mailTurns").set({ isConnected: false }).where("id", "=", id).execute();
  } catch (error) {
    // Throwing would send the mail a second time.
    log.warn({ err: error }, "A connection to the mail server counts as open for another minute.");
  }
}

/** Keeps all the servers on one database within the limits. */
export function pacedMailer(mailer: Mailer, limits: MailLimits, shared: Shared): Mailer {
  return {
    isPaced: true,
    async send(mail, urgency = "urgent") {
      const turn = await waitForTurn(shared, limits, urgency);
      try {
        await mailer.send(mail);
      } finally {
        await endTurn(shared, turn);
      }
    },
  };
}
