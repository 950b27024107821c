import type { LeaveAccount } from "@hr/rules/leave/account";
import type { AbsenceCategory } from "@hr/rules/leave/category";
import { BOOKED_STATUSES } from "@hr/rules/leave/lifecycle";
import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import type { OrganisationContext } from "../../../context/context.ts";
import { lockMember } from "../../../context/lock-member.ts";
import { notAllowed } from "../../../context/permissions.ts";
import { anyOf } from "../../../database/sql.ts";
import { EMPLOYMENTS } from "../../people/employments.ts";
import { loadCategory } from "../categories/category-queries.ts";
import { withBankedTime } from "./hours-bank.ts";

export interface MemberAccount extends LeaveAccount {
  memberId: string;
  memberName: string;
  managerId: string | null;
}

/** Each person's account in each category, in one query. Only those who are employed have any. */
export async function loadAccounts(
  context: OrganisationContext,
  memberIds: string[],
  categories: AbsenceCategory[],
): Promise<MemberAccount[]> {
  const rows = await context.db
    .selectFrom(["members", "absenceCategories as category"])
    .select(["members.id as memberId", "members.name as memberName", "managerId", "category.id as categoryId"])
    .select(["addedOn", "isHoursBank", EMPLOYMENTS.as("employments")])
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

  const accounts = categories.flatMap((category) =>
    rows.filter(({ categoryId }) => categoryId === category.id).map((row) => ({ ...row, category })),
  );
  return withBankedTime(context, accounts);
}

export async function loadAccount(
  context: OrganisationContext,
  memberId: string,
  category: AbsenceCategory,
): Promise<MemberAccount> {
  const [account] = await loadAccounts(context, [memberId], [category]);
  if (!account) throw notAllowed();
  return account;
}

/** Locks the person, and reads their account as it stands once the lock is held. */
export async function lockAccount(
  context: OrganisationContext,
  { memberId, categoryId }: { memberId: string; categoryId: string },
): Promise<MemberAccount> {
  await lockMember(context.db, memberId);
  return loadAccount(context, memberId, await loadCategory(context.db, categoryId));
}
