import type { Policy } from "@hr/rules/expenses/policy";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";
import { shownName } from "../../context/reader-language.ts";
import type { Db } from "../../database/database.ts";
import { loadPage, type Page, type PageRequest } from "../../graphql/paging.ts";

interface NamedPolicy extends Policy {
  id: string;
  profileName: string | null;
  categoryName: string | null;
}

export function selectPolicies(db: Db) {
  return db
    .selectFrom("expensePolicies as policy")
    .leftJoin("profiles", "profiles.id", "policy.profileId")
    .leftJoin("expenseCategories as category", "category.id", "policy.categoryId")
    .select(["policy.id", "profileId", "categoryId", "itemLimit", "dailyLimit", "monthlyCap", "receiptRequiredAbove"])
    .select(["profiles.name as profileName", shownName("category").as("categoryName")]);
}

/** Those for everyone, and those for the person's profile. */
export function loadPoliciesOf(db: Db, memberId: string): Promise<NamedPolicy[]> {
  const profile = db.selectFrom("members").select("members.profileId").where("members.id", "=", memberId);
  return selectPolicies(db)
    .where((eb) => eb("profileId", "is", null).or("profileId", "=", profile))
    .execute();
}

export function listPolicies({ db, member }: MemberContext, page: PageRequest): Promise<Page<NamedPolicy>> {
  requirePermission(member, "organisation.manage");
  return loadPage(
    selectPolicies(db).orderBy(sql`profiles.name nulls first, ${shownName("category")} nulls first, policy.id`),
    page,
  );
}
