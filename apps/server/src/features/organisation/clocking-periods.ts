import type { CalendarDate } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import type { OrganisationContext } from "../../context/context.ts";

/** From today on, or from the date given, everyone gets their planned hours. Earlier days keep what was clocked. */
export async function stopClocking({ db, now, organisation }: OrganisationContext, from?: CalendarDate): Promise<void> {
  const today = dateInZone(now, organisation.timeZone);
  await db
    .insertInto("periodsWithoutClocking")
    .values({ startDate: from ?? today, chosenOn: today })
    .execute();
}

/** Punches are due from tomorrow, since nobody could clock in this morning. A stop that was chosen today is undone. */
export async function resumeClocking({ db, now, organisation }: OrganisationContext): Promise<void> {
  const today = dateInZone(now, organisation.timeZone);
  await db.deleteFrom("periodsWithoutClocking").where("chosenOn", ">=", today).execute();
  await db.updateTable("periodsWithoutClocking").set({ endDate: today }).where("endDate", "is", null).execute();
}
