import { dateInZone } from "@hr/rules/calendar/zones";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed, requirePermission } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { containsWords } from "../../database/search.ts";
import { anyOf } from "../../database/sql.ts";
import { loadPage, type Page } from "../../graphql/paging.ts";
import type { ListFilter } from "./list-filter.ts";

interface Site {
  id: string;
  name: string;
  city: string;
  country: string;
  timeZone: string;
  active: boolean;
}

export function listSites(
  { db, member }: MemberContext,
  { search, includeArchived, page }: ListFilter,
): Promise<Page<Site>> {
  requirePermission(member, "directory.view");
  const query = db
    .selectFrom("sites")
    .selectAll()
    .$if(!includeArchived, (active) => active.where("active", "=", true))
    .where(containsWords(search, "name", "city"))
    .orderBy("active", "desc")
    .orderBy("position");
  return loadPage(query, page);
}

export function loadSite({ db, member }: MemberContext, id: string): Promise<Site> {
  requirePermission(member, "directory.view");
  return db.selectFrom("sites").selectAll().where("id", "=", id).executeTakeFirstOrThrow(notAllowed);
}

/** How many people work at a site now, or are due to. */
export async function countStaff(context: MemberContext, siteId: string): Promise<number> {
  const { db, member, now } = context;
  requirePermission(member, "organisation.manage");
  const today = dateInZone(now, (await loadSite(context, siteId)).timeZone);
  const { count } = await db
    .selectFrom("termsInForce")
    .innerJoin("members", "members.id", "termsInForce.memberId")
    .select(sql<number>`count(distinct members.id)::int`.as("count"))
    .where("siteId", "=", siteId)
    .where(sql<boolean>`active and days && daterange(${today}, null) and last_day(members.id) >= ${today}`)
    .executeTakeFirstOrThrow();
  return count;
}

/** Everyone who has worked or will work at one of these sites. */
export async function loadStaffIds(db: Db, siteIds: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom("terms")
    .select("memberId")
    .distinct()
    .where("siteId", "=", anyOf(siteIds))
    .execute();
  return rows.map(({ memberId }) => memberId);
}
