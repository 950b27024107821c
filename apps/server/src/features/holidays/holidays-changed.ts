import type { MemberContext } from "../../context/context.ts";
import { loadStaffIds } from "../organisation/site-queries.ts";

/** Has leave counted again for everyone who works, worked or will work at these sites. */
export async function holidaysChangedAt(context: MemberContext, sites: { siteId: string }[]): Promise<void> {
  if (sites.length === 0) return;
  const siteIds = sites.map(({ siteId }) => siteId);
  await context.runtime.effects.calendarChanged(context, await loadStaffIds(context.db, siteIds));
}

/** The same for a holiday that HR entered, as it was and as it is. One without a site holds at them all. */
export async function enteredHolidayChanged(
  context: MemberContext,
  versions: { siteId: string | null }[],
): Promise<void> {
  const sites = await context.db.selectFrom("sites").select("id as siteId").execute();
  const reached = sites.filter((site) => versions.some(({ siteId }) => siteId === null || siteId === site.siteId));
  await holidaysChangedAt(context, reached);
}
