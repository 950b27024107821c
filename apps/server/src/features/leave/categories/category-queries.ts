import { yearOf } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { policyIn, type AbsenceCategory, type BalancePolicy, type DatedPolicy } from "@hr/rules/leave/category";
import { sql } from "kysely";
import type { MemberContext } from "../../../context/context.ts";
import { notAllowed, requirePermission } from "../../../context/permissions.ts";
import { everyName, shownName } from "../../../context/reader-language.ts";
import type { Db } from "../../../database/database.ts";

/** A category with the policy of the current year. */
interface CurrentCategory extends AbsenceCategory {
  policy: BalancePolicy;
}

export function selectCategories(db: Db) {
  return db
    .selectFrom("absenceCategories")
    .select([shownName("absenceCategories").as("name"), everyName("absenceCategories").as("names")])
    .select(["id", "payCode", "unit", "deducts", "active", sql<DatedPolicy[]>`policies`.as("policies")])
    .select(["countsCalendarDays", "needsApproval", "needsCertificate"])
    .select(["kind", "byTheHour", "followsTermsFrom"])
    .orderBy("active", "desc")
    .orderBy("position");
}

export function loadCategory(db: Db, id: string): Promise<AbsenceCategory> {
  return selectCategories(db).where("id", "=", id).executeTakeFirstOrThrow(notAllowed);
}

/** The categories in use that keep a balance. */
export function loadBalanceCategories(db: Db): Promise<AbsenceCategory[]> {
  return selectCategories(db).where("active", "=", true).where("deducts", "=", true).execute();
}

export async function listCategories(context: MemberContext, includeArchived: boolean): Promise<CurrentCategory[]> {
  requirePermission(context.member, "leave.request");
  const categories = await selectCategories(context.db)
    .$if(!includeArchived, (inUse) => inUse.where("active", "=", true))
    .execute();
  return categories.map((category) => asCurrent(context, category));
}

export async function showCategory(context: MemberContext, id: string): Promise<CurrentCategory> {
  requirePermission(context.member, "leave.request");
  return asCurrent(context, await loadCategory(context.db, id));
}

function asCurrent({ now, organisation }: MemberContext, category: AbsenceCategory): CurrentCategory {
  return { ...category, policy: policyIn(category.policies, yearOf(dateInZone(now, organisation.timeZone))) };
}
