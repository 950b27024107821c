import { hash, randomBytes } from "node:crypto";
import { CODE_MINUTES } from "@hr/rules/accounts/inputs";
import { addMinutes } from "@hr/rules/calendar/instants";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { Runtime } from "../../../services.ts";

interface FirstStep {
  accountId: string;
  provedByCode: boolean;
  bySingleSignOn: boolean;
}

function signInExpired(): Refusal {
  return new Refusal("SIGN_IN_EXPIRED");
}

/** Gives the ticket for the second step. It is no session, and opens nothing by itself. */
export async function holdSignIn({ database, clock }: Runtime, firstStep: FirstStep): Promise<string> {
  const ticket = randomBytes(32).toString("base64url");
  await database.owner
    .insertInto("waitingSignIns")
    .values({ ...firstStep, ticketHash: hash("sha256", ticket), expiresAt: addMinutes(clock(), CODE_MINUTES) })
    .execute();
  return ticket;
}

export function loadWaitingSignIn({ database, clock }: Runtime, ticket: string): Promise<FirstStep> {
  return database.owner
    .selectFrom("waitingSignIns")
    .select(["accountId", "provedByCode", "bySingleSignOn"])
    .where("ticketHash", "=", hash("sha256", ticket))
    .where("expiresAt", ">", clock())
    .executeTakeFirstOrThrow(signInExpired);
}

export async function spendTicket({ database }: Runtime, ticket: string): Promise<void> {
  await database.owner
    .deleteFrom("waitingSignIns")
    .where("ticketHash", "=", hash("sha256", ticket))
    .returning("accountId")
    .executeTakeFirstOrThrow(signInExpired);
}
