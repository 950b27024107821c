import type { PasswordInput } from "@hr/rules/accounts/inputs";
import { minutesBetween } from "@hr/rules/calendar/instants";
import { Refusal } from "@hr/rules/refusals/refusal";
import { hash } from "@node-rs/argon2";
import type { Runtime } from "../../services.ts";
import { endOtherSessions, type Session } from "./sessions.ts";
import { accountWithPassword } from "./sign-in-with-password.ts";

const RESET_MINUTES = 30;

/** Someone who has just signed in by code needs no old password: that is how a forgotten one is reset. */
export function needsCurrentPassword(session: Session, now: Date): boolean {
  const justProved = session.provedByCode && minutesBetween(session.startedAt, now) < RESET_MINUTES;
  return session.hasPassword && !justProved;
}

/** Also signs the account out everywhere else. */
export async function setPassword(runtime: Runtime, session: Session, input: PasswordInput): Promise<void> {
  if (needsCurrentPassword(session, runtime.clock())) {
    const known = await accountWithPassword(runtime, { email: session.email, password: input.currentPassword ?? "" });
    if (!known) throw new Refusal("WRONG_PASSWORD", { field: "currentPassword" });
  }

  const passwordHash = await hash(input.password);
  await runtime.database.owner.transaction().execute(async (db) => {
    await db.updateTable("accounts").set({ passwordHash }).where("id", "=", session.accountId).execute();
    await db.deleteFrom("waitingSignIns").where("accountId", "=", session.accountId).execute();
    await endOtherSessions(db, session);
  });
}
