import { Refusal } from "@hr/rules/refusals/refusal";
import type { Db } from "../database/database.ts";

/** Makes HR's changes take turns where a rule spans many rows, such as "someone stays in HR". Each turn is a revision. */
export async function lockOrganisation(db: Db): Promise<void> {
  await db
    .updateTable("organisations")
    .set((eb) => ({ revision: eb("revision", "+", 1) }))
    .execute();
}

/** The same lock without a new revision, for frequent work that changes nothing that a form could hold. */
export async function holdOrganisation(db: Db): Promise<void> {
  await db.selectFrom("organisations").select("id").forNoKeyUpdate().execute();
}

export async function loadRevision(db: Db): Promise<number> {
  const { revision } = await db.selectFrom("organisations").select("revision").executeTakeFirstOrThrow();
  return revision;
}

/** Takes a turn, and refuses unless it is the first since this revision. */
export async function lockRevision(db: Db, revision: number): Promise<void> {
  await lockOrganisation(db);
  if ((await loadRevision(db)) !== revision + 1) throw new Refusal("STALE_EDIT");
}
