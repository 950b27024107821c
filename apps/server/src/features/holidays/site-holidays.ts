import { yearOf, yearsOf, type CalendarDate, type Period } from "@hr/rules/calendar/dates";
import { siteHolidays, type SiteHoliday } from "@hr/rules/holidays/site-holidays";
import type { Language } from "@hr/rules/language";
import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import { READER_LANGUAGE } from "../../context/reader-language.ts";
import type { Db } from "../../database/database.ts";
import { anyOf } from "../../database/sql.ts";
import { bundledHolidays } from "./bundled-holidays.ts";

/** The holidays of each of these sites in a period, in the reader's language. */
export async function loadSiteHolidays(db: Db, siteIds: string[], period: Period): Promise<Map<string, SiteHoliday[]>> {
  const sites = await db
    .selectFrom("holidayImports")
    .select(["siteId", "country", "region", sql<Language>`coalesce(${READER_LANGUAGE}, language::text)`.as("language")])
    .select((eb) => [
      jsonArrayFrom(
        eb
          .selectFrom("holidayEdits")
          .select(["original", "date", "name", "removed", "language"])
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
    const ofYears = site.edits.filter(({ original }) => years.includes(yearOf(original)));
    const edits = await Promise.all(ofYears.map(async (edit) => ({ ...edit, name: await newNameIn(edit, site) })));
    holidays.set(site.siteId, siteHolidays({ ...site, edits, imported: imported.flat() }, period));
  }
  return holidays;
}

/** Null if HR left the name as they read it. */
async function newNameIn(
  { original, name, language }: { original: CalendarDate; name: string; language: Language },
  { country, region }: { country: string; region: string | null },
): Promise<string | null> {
  const asRead = await bundledHolidays({ country, region, language }, yearOf(original));
  return asRead.some((holiday) => holiday.date === original && holiday.name === name) ? null : name;
}
