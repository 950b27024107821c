import type { Client } from "@hr/rules/accounts/inputs";
import { sql } from "kysely";
import { notAllowed } from "../../context/permissions.ts";
import { loadPage, type Page, type PageRequest } from "../../graphql/paging.ts";
import type { Runtime } from "../../services.ts";
import { endSessions, type Session } from "./sessions.ts";

interface SignedInDevice {
  id: string;
  name: string;
  client: Client;
  startedAt: Date;
  current: boolean;
}

/** Where the account is signed in, whichever organisation each device shows. The caller's own comes first. */
export function listDevices(
  { database, clock }: Runtime,
  session: Session,
  page: PageRequest,
): Promise<Page<SignedInDevice>> {
  const query = database.owner
    .selectFrom("sessions")
    .select(["id", "deviceName as name", "client", "startedAt", sql<boolean>`id = ${session.id}`.as("current")])
    .where("accountId", "=", session.accountId)
    .where("expiresAt", ">", clock())
    .orderBy("current", "desc")
    .orderBy("startedAt", "desc")
    .orderBy("id");
  return loadPage(query, page);
}

export async function signOutDevice({ database }: Runtime, { accountId }: Session, id: string): Promise<void> {
  await database.owner
    .selectFrom("sessions")
    .select("id")
    .where("id", "=", id)
    .where("accountId", "=", accountId)
    .executeTakeFirstOrThrow(notAllowed);
  await endSessions(database.owner, [id]);
}
