import { canForEveryone } from "@hr/rules/accounts/access";
import { addDays } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { sql, type RawBuilder } from "kysely";
import type { MemberContext, OrganisationContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { anyOf } from "../../../database/sql.ts";
import { loadPage, type Page, type PageRequest } from "../../../graphql/paging.ts";

const DAYS_AHEAD = 14;

interface Kiosk {
  id: string;
  name: string;
  siteName: string;
  /** Null while it waits to be paired. */
  syncedAt: Date | null;
  refusedPunches: number;
}

export function listKiosks({ db, member, now }: MemberContext, page: PageRequest): Promise<Page<Kiosk>> {
  requirePermission(member, "kiosks.manage");
  const query = db
    .selectFrom("kiosks")
    .innerJoin("sites", "sites.id", "kiosks.siteId")
    .select(["kiosks.id", "kiosks.name", "sites.name as siteName", "syncedAt", "refusedPunches"])
    .where((eb) => eb("pairingId", "is not", null).or("codeExpiresAt", ">", now))
    .$if(!canForEveryone(member, "kiosks.manage"), (all) => all.where("siteId", "=", anyOf(member.managedSiteIds)))
    .orderBy("sites.name")
    .orderBy("kiosks.name")
    .orderBy("kiosks.id");
  return loadPage(query, page);
}

/**
 * A condition on `members`. It reaches back a day for a last night shift, and ahead for those who will start while a
 * kiosk is offline.
 */
export function worksAtSite({ now, organisation }: OrganisationContext, siteId: string): RawBuilder<boolean> {
  const today = dateInZone(now, organisation.timeZone);
  return sql`members.active and members.employed and members.id in (
    select member_id from terms_in_force as terms join employments using (member_id)
    where terms.site_id = ${siteId}
      and (terms.days * daterange(hire_date, leaving_date, '[]'))
        && daterange(${addDays(today, -1)}::date, ${addDays(today, DAYS_AHEAD)}::date, '[]')
  )`;
}
