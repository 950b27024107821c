import { Refusal } from "@hr/rules/refusals/refusal";
import type { Db } from "../database/database.ts";
import { anyOf } from "../database/sql.ts";
import { lockOrganisation } from "./lock-organisation.ts";
import { notAllowed } from "./permissions.ts";

/**
 * Makes writes to one person's time or money take turns, until the transaction ends.
 * It refuses someone who is erased, so that nothing new is stored about them.
 */
export async function lockMember(db: Db, memberId: string): Promise<void> {
  const { erasedAt } = await db
    .selectFrom("members")
    .select("erasedAt")
    .where("id", "=", memberId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notAllowed);
  if (erasedAt) throw new Refusal("PERSON_ERASED");
}

/**
 * The same for many people. An import or a deactivation reaches its people in an order of its own, so whatever
 * locks more than one takes the organisation's lock first. Otherwise each could hold someone that the other needs.
 */
export async function lockMembers(db: Db, memberIds: string[], takeTurn = lockOrganisation): Promise<void> {
  if (memberIds.length > 1) await takeTurn(db);
  await db.selectFrom("members").select("id").where("id", "=", anyOf(memberIds)).forNoKeyUpdate().execute();
}
