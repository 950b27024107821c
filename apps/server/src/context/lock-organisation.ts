import type { Db } from "../database/database.ts";

/** Makes HR's changes take turns where a rule spans many rows, such as "someone stays in HR". */
export async function lockOrganisation(db: Db): Promise<void> {
  await db.selectFrom("organisations").select("id").forNoKeyUpdate().execute();
}
