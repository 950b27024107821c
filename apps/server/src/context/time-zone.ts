import type { CalendarDate } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import type { OrganisationContext } from "./context.ts";

/** The zone of the site where a person works at that instant. */
export async function loadTimeZone(
  { db, organisation }: OrganisationContext,
  memberId: string,
  at: Date,
): Promise<string> {
  const history = await db
    .selectFrom("terms")
    .innerJoin("sites", "sites.id", "terms.siteId")
    .select(["validFrom", "timeZone"])
    .where("memberId", "=", memberId)
    .orderBy("validFrom")
    .execute();
  const terms = history.findLast(
    ({ validFrom, timeZone }, index) => index === 0 || validFrom <= dateInZone(at, timeZone),
  );
  return terms?.timeZone ?? organisation.timeZone;
}

/** Today at the person's site. */
export async function loadToday(context: OrganisationContext, memberId: string): Promise<CalendarDate> {
  return dateInZone(context.now, await loadTimeZone(context, memberId, context.now));
}
