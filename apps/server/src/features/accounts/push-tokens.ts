import { notAllowed } from "../../context/permissions.ts";
import { anyOf } from "../../database/sql.ts";
import type { Runtime } from "../../services.ts";
import type { Session } from "./sessions.ts";

/** A phone that signed out offline still has its token on the old session, which gives it up here. */
export async function registerPushToken({ database }: Runtime, session: Session, pushToken: string): Promise<void> {
  if (session.client !== "mobile") throw notAllowed();
  await database.owner.transaction().execute(async (db) => {
    await db.updateTable("sessions").set({ pushToken: null }).where("pushToken", "=", pushToken).execute();
    await db.updateTable("sessions").set({ pushToken }).where("id", "=", session.id).execute();
  });
}

export async function loadPushToken({ database }: Runtime, sessionId: string): Promise<string | null> {
  const session = await database.owner
    .selectFrom("sessions")
    .select("pushToken")
    .where("id", "=", sessionId)
    .executeTakeFirst();
  return session?.pushToken ?? null;
}

export async function dropPushTokens({ database }: Runtime, pushTokens: string[]): Promise<void> {
  await database.owner
    .updateTable("sessions")
    .set({ pushToken: null })
    .where("pushToken", "=", anyOf(pushTokens))
    .execute();
}
