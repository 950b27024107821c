import { dateInZone } from "@hr/rules/calendar/zones";
import { DEFAULT_PATTERN, type Terms, type WorkPattern } from "@hr/rules/people/terms";
import { sql } from "kysely";
import type { MemberContext, OrganisationContext } from "../../context/context.ts";
import type { Db } from "../../database/database.ts";
import { anyOf, jsonb } from "../../database/sql.ts";

/** Each person's terms, in order of date. */
export async function loadTerms(db: Db, memberIds: string[]): Promise<Map<string, Terms[]>> {
  const rows = await db
    .selectFrom("terms")
    .innerJoin("sites", "sites.id", "terms.siteId")
    .select(["memberId", "validFrom", "siteId", "timeZone", sql<WorkPattern>`pattern`.as("pattern")])
    .where("memberId", "=", anyOf(memberIds))
    .orderBy("validFrom")
    .execute();
  return Map.groupBy(rows, ({ memberId }) => memberId);
}

/** A newcomer works the ordinary week, at the site named or else at the first one. */
export async function giveFirstTerms(
  { db, now, organisation }: OrganisationContext,
  memberId: string,
  siteId?: string | null,
): Promise<void> {
  const firstSite = db.selectFrom("sites").select("id").where("active", "=", true).orderBy("name").limit(1);
  await db
    .insertInto("terms")
    .values({
      memberId,
      validFrom: dateInZone(now, organisation.timeZone),
      siteId: siteId ?? firstSite,
      pattern: jsonb(DEFAULT_PATTERN),
    })
    .execute();
}

export function giveFounderTerms(context: MemberContext): Promise<void> {
  return giveFirstTerms(context, context.member.id);
}
