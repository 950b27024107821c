import { yearOf, yearsOf, type Period } from "@hr/rules/calendar/dates";
import { siteHolidays, type SiteHoliday } from "@hr/rules/holidays/site-holidays";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import type { Db } from "../../database/database.ts";
import { anyOf } from "../../database/sql.ts";
import { bundledHolidays } from "./bundled-holidays.ts";

/** The holidays of each of these sites in a period. */
export async function loadSiteHolidays(db: Db, siteIds: string[], period: Period): Promise<Map<string, SiteHoliday[]>> {
  const sites = await db
    .selectFrom("holidayImports")
    .select(["siteId", "country", "region", "language"])
    .select((eb) => [
      jsonArrayFrom(
        eb
          .selectFrom("holidayEdits")
          .select(["original", "date", "name", "removed"])
          .whereRef("holidayEdits.country", "=", "holidayImports.country"),
      ).as("edits"),
      jsonArrayFrom(
        eb
          .selectFrom("holidays")
          .select(["id", "date", "name", "kind", "yearly"])
          .where((holiday) =>
            holiday("holidays.siteId", "is", null).or("holidays.siteId", "=", holiday.ref("holidayImports.siteId")),
          ),
      ).as("entered"),
    ])
    .where("siteId", "=", anyOf(siteIds))
    .execute();

  // A feast of several days, or one that HR moved, can reach in from a neighbouring year.
  const years = [yearOf(period.start) - 1, ...yearsOf(period), yearOf(period.end) + 1];
  const holidays = new Map<string, SiteHoliday[]>();
  for (const site of sites) {
    const imported = await Promise.all(years.map((year) => bundledHolidays(site, year)));
    holidays.set(site.siteId, siteHolidays({ ...site, imported: imported.flat() }, period));
  }
  return holidays;
}
