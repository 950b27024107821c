import type { SiteInput } from "@hr/rules/organisation/inputs";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../context/context.ts";
import { lockOrganisation } from "../../context/lock-organisation.ts";
import { requirePermission } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { refuseBreachOf } from "../../database/sql.ts";
import { announceChange } from "../../live/announce.ts";
import { auditSetting } from "./audit/audit.ts";
import { NOUNS, SITE_LABELS } from "./labels.ts";
import { checkPlace } from "./regions.ts";
import { loadSite, loadStaffIds } from "./site-queries.ts";

export async function saveSite(context: MemberContext, { id, ...site }: SiteInput): Promise<string> {
  const { db, member, runtime } = context;
  requirePermission(member, "organisation.manage");
  checkPlace(site);
  await lockOrganisation(db);

  const before = id ? await loadSite(context, id) : null;
  const write = id
    ? db.updateTable("sites").set(site).where("id", "=", id).returning("id")
    : db.insertInto("sites").values(site).returning("id");
  const saved = await write
    .executeTakeFirstOrThrow()
    .catch(refuseBreachOf("sites_name", new Refusal("NAME_TAKEN", { field: "name" })));
  if (!site.active) await checkSomeSiteStays(db);

  await auditSetting(context, { noun: NOUNS.sites, labels: SITE_LABELS }, before, site);
  await runtime.effects.siteSaved(context);
  if (before && (before.country !== site.country || before.timeZone !== site.timeZone)) {
    const staff = await loadStaffIds(db, [saved.id]);
    await runtime.effects.calendarChanged(context, staff);
    await announceChange(db, staff);
  }
  return saved.id;
}

async function checkSomeSiteStays(db: Db): Promise<void> {
  await db
    .selectFrom("sites")
    .select("id")
    .where("active", "=", true)
    .executeTakeFirstOrThrow(() => new Refusal("LAST_SITE", { field: "active" }));
}
