import type { LeaveAccount } from "@hr/rules/leave/account";
import type { AbsenceCategory } from "@hr/rules/leave/category";
import { BOOKED_STATUSES } from "@hr/rules/leave/lifecycle";
import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import { lockMember } from "../../../context/lock-member.ts";
import { notAllowed } from "../../../context/permissions.ts";
import type { Db } from "../../../database/database.ts";
import { anyOf } from "../../../database/sql.ts";
import { EMPLOYMENTS } from "../../people/employments.ts";
import { loadCategory } from "../categories/category-queries.ts";

export interface MemberAccount extends LeaveAccount {
  memberId: string;
  memberName: string;
  managerId: string | null;
}

/** Each person's account in each category, in one query. Only those who are employed have any. */
export async function loadAccounts(
  db: Db,
  memberIds: string[],
  categories: AbsenceCategory[],
): Promise<MemberAccount[]> {
  const rows = await db
    .selectFrom(["members", "absenceCategories as category"])
    .select(["members.id as memberId", "members.name as memberName", "managerId", "category.id as categoryId"])
    .select(["addedOn", EMPLOYMENTS.as("employments")])
    .select((eb) => [
      jsonArrayFrom(
        eb
          .selectFrom("personalAllowances")
          .select(["year", "allowance"])
          .whereRef("memberId", "=", "members.id")
          .whereRef("categoryId", "=", "category.id")
          .orderBy("year"),
      ).as("allowances"),
      jsonArrayFrom(
        eb
          .selectFrom("leaveAdjustments")
          .select(["kind", "date", "amount", "reason"])
          .whereRef("memberId", "=", "members.id")
          .whereRef("categoryId", "=", "category.id")
          .orderBy("leaveAdjustments.id"),
      ).as("adjustments"),
      jsonArrayFrom(
        eb
          .selectFrom("leaveRequests")
          .innerJoin("leaveDays", "leaveDays.requestId", "leaveRequests.id")
          .select([
            "requestId as request",
            "date",
            "amount",
            sql<boolean>`leave_requests.status = 'submitted'`.as("pending"),
          ])
          .whereRef("memberId", "=", "members.id")
          .whereRef("categoryId", "=", "category.id")
          .where("leaveRequests.status", "in", BOOKED_STATUSES),
      ).as("booked"),
    ])
    .where("members.id", "=", anyOf(memberIds))
    .where("employed", "=", true)
    .where("category.id", "=", anyOf(categories.map(({ id }) => id)))
    .execute();

  return categories.flatMap((category) =>
    rows.filter(({ categoryId }) => categoryId === category.id).map((row) => ({ ...row, category })),
  );
}

export async function loadAccount(db: Db, memberId: string, category: AbsenceCategory): Promise<MemberAccount> {
  const [account] = await loadAccounts(db, [memberId], [category]);
  if (!account) throw notAllowed();
  return account;
}

/** Locks the person, and reads their account as it stands once the lock is held. */
export async function lockAccount(
  db: Db,
  { memberId, categoryId }: { memberId: string; categoryId: string },
): Promise<MemberAccount> {
  await lockMember(db, memberId);
  return loadAccount(db, memberId, await loadCategory(db, categoryId));
}
