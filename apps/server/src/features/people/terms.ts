import { DEFAULT_PATTERN, FROM_THE_START, type Terms, type WorkPattern } from "@hr/rules/people/terms";
import { sql } from "kysely";
import type { MemberContext, OrganisationContext } from "../../context/context.ts";
import { notAllowed, requireHr } from "../../context/permissions.ts";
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

export async function listTerms({ db, member }: MemberContext, memberId: string): Promise<NamedTerms[]> {
  requireHr(member);
  const history = (await loadTerms(db, [memberId])).get(memberId);
  if (!history) throw notAllowed();
  return history;
}

/** A newcomer works the ordinary week, at the site named or else at the first one. */
export async function giveFirstTerms(
  { db }: OrganisationContext,
  memberId: string,
  siteId?: string | null,
): Promise<void> {
  const firstSite = db.selectFrom("sites").select("id").where("active", "=", true).orderBy("name").limit(1);
  await db
    .insertInto("terms")
    .values({ memberId, validFrom: FROM_THE_START, siteId: siteId ?? firstSite, pattern: jsonb(DEFAULT_PATTERN) })
    .execute();
}

export function giveFounderTerms(context: MemberContext): Promise<void> {
  return giveFirstTerms(context, context.member.id);
}
