import { canAtSite } from "@hr/rules/accounts/access";
import { DEFAULT_PATTERN, FROM_THE_START, type Terms, type WorkPattern } from "@hr/rules/people/terms";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import type { Member, MemberContext, OrganisationContext } from "../../context/context.ts";
import { notAllowed, requirePermissionFor } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { anyOf, jsonb } from "../../database/sql.ts";

export interface NamedTerms extends Terms {
  siteName: string;
}

/** Each person's terms, in order of date. */
export async function loadTerms(db: Db, memberIds: string[]): Promise<Map<string, NamedTerms[]>> {
  const rows = await db
    .selectFrom("terms")
    .innerJoin("sites", "sites.id", "terms.siteId")
    .select(["memberId", "validFrom", "siteId", "sites.name as siteName", "timeZone", "exemptFromClocking"])
    .select(sql<WorkPattern>`pattern`.as("pattern"))
    .where("memberId", "=", anyOf(memberIds))
    .orderBy("validFrom")
    .execute();
  return Map.groupBy(rows, ({ memberId }) => memberId);
}

export async function listTerms(context: MemberContext, memberId: string): Promise<NamedTerms[]> {
  await requirePermissionFor(context, "people.manage", memberId);
  const history = (await loadTerms(context.db, [memberId])).get(memberId);
  if (!history) throw notAllowed();
  return history;
}

export function requireManagedSite(member: Member, siteId: string): void {
  if (!canAtSite(member, "people.manage", siteId)) throw new Refusal("SITE_NOT_MANAGED", { field: "siteId" });
}

/** Where a newcomer works: at the site named, or else at the first whose people the member manages. */
export async function chooseSite({ db, member }: MemberContext, siteId: string | null | undefined): Promise<string> {
  const sites = await db.selectFrom("sites").select("id").orderBy("active", "desc").orderBy("name").execute();
  const site = sites.find(({ id }) => (siteId ? id === siteId : canAtSite(member, "people.manage", id)));
  if (!site) throw notAllowed();
  requireManagedSite(member, site.id);
  return site.id;
}

/** A newcomer works the ordinary week. */
export async function giveFirstTerms({ db }: OrganisationContext, memberId: string, siteId: string): Promise<void> {
  await db
    .insertInto("terms")
    .values({ memberId, validFrom: FROM_THE_START, siteId, pattern: jsonb(DEFAULT_PATTERN) })
    .execute();
}
