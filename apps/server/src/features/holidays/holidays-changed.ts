import type { MemberContext } from "../../context/context.ts";
import { anyOf } from "../../database/sql.ts";

/** Has leave counted again for everyone who works, worked or will work at these sites. */
export async function holidaysChangedAt(context: MemberContext, sites: { siteId: string }[]): Promise<void> {
  if (sites.length === 0) return;
  const people = await context.db
    .selectFrom("terms")
    .select("memberId")
    .distinct()
    .where("siteId", "=", anyOf(sites.map(({ siteId }) => siteId)))
    .execute();
  await context.runtime.effects.calendarChanged(
    context,
    people.map(({ memberId }) => memberId),
  );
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
