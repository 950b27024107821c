import type { CalendarDate } from "@hr/rules/calendar/dates";
import { dateInZone, datesAt } from "@hr/rules/calendar/zones";
import { termsAt } from "@hr/rules/people/terms";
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
  return history.length === 0 ? organisation.timeZone : termsAt(history, datesAt(at)).timeZone;
}

/** Today at the person's site. */
export async function loadToday(context: OrganisationContext, memberId: string): Promise<CalendarDate> {
  return dateInZone(context.now, await loadTimeZone(context, memberId, context.now));
}
