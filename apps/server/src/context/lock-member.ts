import type { Db } from "../database/database.ts";
import { anyOf } from "../database/sql.ts";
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

/** The same for many people. Locking in order of id keeps two such actions from waiting on each other. */
export async function lockMembers(db: Db, memberIds: string[]): Promise<void> {
  await db
    .selectFrom("members")
    .select("id")
    .where("id", "=", anyOf(memberIds))
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
}
