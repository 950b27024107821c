import { yearOf, yearsOf, type CalendarDate, type Period } from "@hr/rules/calendar/dates";
import { siteHolidays, type EnteredHoliday, type SiteHoliday } from "@hr/rules/holidays/site-holidays";
import type { Language } from "@hr/rules/language";
import { sql, type RawBuilder } from "kysely";
import { READER_LANGUAGE } from "../../context/reader-language.ts";
import type { Db } from "../../database/database.ts";
import { anyOf } from "../../database/sql.ts";
import { bundledHolidays } from "./bundled-holidays.ts";

/** What is stored about one site's holidays. */
export interface StoredHolidays {
  siteId: string;
  country: string;
  region: string | null;
  /** The reader's. */
  language: Language;
  edits: { original: CalendarDate; date: CalendarDate; name: string; removed: boolean; language: Language }[];
  entered: EnteredHoliday[];
}

/** A column with what is stored about the sites whose id equals this expression. */
export function storedHolidaysOf(siteId: RawBuilder<unknown>): RawBuilder<StoredHolidays[]> {
  return sql`to_json(array(
    select json_build_object(
      'siteId', site_id, 'country', country, 'region', region, 'language', coalesce(${READER_LANGUAGE}, language::text),
      'edits', array(
        select json_build_object('original', original, 'date', date, 'name', name, 'removed', removed, 'language', language)
        from holiday_edits where country = site.country
      ),
      'entered', array(
        select json_build_object('id', id, 'date', date, 'name', name, 'kind', kind, 'yearly', yearly)
        from holidays where site_id is null or site_id = site.site_id
      )
    )
    from holiday_imports as site where site_id = ${siteId}
  ))`;
}

/** The holidays of each of these sites in a period, in the reader's language. */
export async function loadSiteHolidays(db: Db, siteIds: string[], period: Period): Promise<Map<string, SiteHoliday[]>> {
  const { sites } = await db.selectNoFrom(storedHolidaysOf(anyOf(siteIds)).as("sites")).executeTakeFirstOrThrow();
  return holidaysIn(period, sites);
}

export async function holidaysIn(period: Period, sites: StoredHolidays[]): Promise<Map<string, SiteHoliday[]>> {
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
