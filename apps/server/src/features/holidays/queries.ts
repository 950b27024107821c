import { periodOfYear, type CalendarDate } from "@hr/rules/calendar/dates";
import type { HolidayKind } from "@hr/rules/holidays/inputs";
import type { SiteHoliday } from "@hr/rules/holidays/site-holidays";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed, requirePermission } from "../../context/permissions.ts";
import { bundledRegions, type HolidayRegion } from "./bundled-holidays.ts";
import { loadSiteHolidays } from "./site-holidays.ts";

interface Holiday {
  id: string;
  kind: HolidayKind;
  name: string;
  date: CalendarDate;
  yearly: boolean;
  siteId: string | null;
  siteName: string | null;
}

interface HolidayYear {
  country: string;
  region: HolidayRegion | null;
  holidays: SiteHoliday[];
}

export function loadHoliday({ db, member }: MemberContext, id: string): Promise<Holiday> {
  requirePermission(member, "organisation.manage");
  return db
    .selectFrom("holidays")
    .leftJoin("sites", "sites.id", "holidays.siteId")
    .select(["holidays.id", "kind", "holidays.name", "date", "yearly", "siteId", "sites.name as siteName"])
    .where("holidays.id", "=", id)
    .executeTakeFirstOrThrow(notAllowed);
}

export async function loadHolidayYear(
  { db, member }: MemberContext,
  siteId: string,
  year: number,
): Promise<HolidayYear> {
  requirePermission(member, "organisation.manage");
  const { country, region } = await db
    .selectFrom("holidayImports")
    .select(["country", "region"])
    .where("siteId", "=", siteId)
    .executeTakeFirstOrThrow(notAllowed);
  const regions = await bundledRegions(country, member.language);
  const holidays = await loadSiteHolidays(db, [siteId], periodOfYear(year));
  return { country, region: regions.find(({ code }) => code === region) ?? null, holidays: holidays.get(siteId) ?? [] };
}

export function listHolidayRegions({ member }: MemberContext, country: string): Promise<HolidayRegion[]> {
  requirePermission(member, "organisation.manage");
  return bundledRegions(country, member.language);
}
