import type { Db } from "../database/database.ts";
import { notAllowed } from "./permissions.ts";

/** Makes writes to one person's time or money take turns, until the transaction ends. */
export async function lockMember(db: Db, memberId: string): Promise<void> {
  await db
    .selectFrom("members")
    .select("id")
    .where("id", "=", memberId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notAllowed);
}
