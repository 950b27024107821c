import { MANAGING_ROLES } from "@hr/rules/accounts/roles";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed, requireRole, visibleTo } from "../../context/permissions.ts";
import { anyOf } from "../../database/sql.ts";

/** Tells HR that these expenses are right to bill. Nobody reviews their own. */
export async function reviewLines({ db, member }: MemberContext, expenseIds: string[]): Promise<number> {
  requireRole(member, MANAGING_ROLES);
  const reviews = await db
    .selectFrom("expenses")
    .select(["id as expenseId", "revision", sql<string>`${member.id}::uuid`.as("reviewedBy")])
    .where("id", "=", anyOf(expenseIds))
    .where("memberId", "!=", member.id)
    .where(visibleTo(member, "memberId"))
    .execute();
  if (reviews.length < new Set(expenseIds).size) throw notAllowed();

  await db
    .insertInto("rechargeReviews")
    .values(reviews)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return reviews.length;
}
