import type { Db } from "../../../database/database.ts";
import { endOtherSessions, sessionRevoked, type Session } from "../sessions.ts";

/** Gives an account another factor, or none, and erases the old one unless it is shared. Call it in a transaction. */
export async function replaceFactor(db: Db, accountId: string, factorId: string | null): Promise<void> {
  const { secondFactorId: oldId } = await db
    .selectFrom("accounts")
    .select("secondFactorId")
    .where("id", "=", accountId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  await db
    .updateTable("accounts")
    .set({ secondFactorId: factorId, resetCodeHash: null, resetCodeExpiresAt: null })
    .where("id", "=", accountId)
    .execute();
  if (oldId === null) return;

  const holders = db.selectFrom("accounts").select("id").where("secondFactorId", "=", oldId);
  await db
    .deleteFrom("secondFactors")
    .where("id", "=", oldId)
    .where((eb) => eb.not(eb.exists(holders)))
    .execute();
}

/** For a factor that this session has proved. The account's other sessions have not, so they end. */
export async function adoptFactor(db: Db, session: Session, factorId: string): Promise<void> {
  await replaceFactor(db, session.accountId, factorId);
  await endOtherSessions(db, session);
  await db
    .updateTable("sessions")
    .set({ withSecondFactor: true })
    .where("id", "=", session.id)
    .returning("id")
    // Another device has set up a factor at the same moment.
    .executeTakeFirstOrThrow(sessionRevoked);
}
