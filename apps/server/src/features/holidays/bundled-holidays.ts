import { addDays, datesOf } from "@hr/rules/calendar/dates";
import { MINUTES_IN_A_DAY, minutesBetween } from "@hr/rules/calendar/instants";
import type { NamedDate } from "@hr/rules/holidays/site-holidays";
import type { Language } from "@hr/rules/language";
import type { default as Holidays, HolidaysTypes } from "date-holidays";

interface BundledCalendar {
  country: string;
  /** A state, as in `BY`, or a part of one, as in `BY.A`. */
  region: string | null;
  language: Language;
}

export interface HolidayRegion {
  code: string;
  name: string;
}

// The library is slow both to load and to work out a year, so it loads on first use and its answers are kept.
const knownYears = new Map<string, NamedDate[]>();

async function openLibrary(place?: HolidaysTypes.Country): Promise<Holidays> {
  const { default: Library } = await import("date-holidays");
  return place ? new Library(place, { types: ["public"] }) : new Library();
}

export async function bundledHolidays(
  { country, region, language }: BundledCalendar,
  year: number,
): Promise<NamedDate[]> {
  const key = [country, region, language, year].join();
  const known = knownYears.get(key);
  if (known) return known;

  const [state, part] = region?.split(".") ?? [];
  const library = await openLibrary({ country, state, region: part });
  const byDate = Map.groupBy(library.getHolidays(year, language).flatMap(wholeDaysOf), ({ date }) => date);
  const holidays = [...byDate].map(([date, feasts]) => ({ date, name: feasts.map(({ name }) => name).join(", ") }));
  knownYears.set(key, holidays);
  return holidays;
}

/** A feast may last several days. One that begins in the afternoon or evening leaves its day a working day. */
function wholeDaysOf({ date: beginning, start, end, name }: HolidaysTypes.Holiday): NamedDate[] {
  if (!beginning.includes(" 00:00:00")) return [];
  const first = beginning.slice(0, 10);
  const length = Math.round(minutesBetween(start, end) / MINUTES_IN_A_DAY);
  return datesOf({ start: first, end: addDays(first, length - 1) }).map((date) => ({ date, name }));
}

export async function hasBundledHolidays(country: string): Promise<boolean> {
  return Object.hasOwn((await openLibrary()).getCountries(), country);
}

/** The parts of a country that have holidays of their own. */
export async function bundledRegions(country: string, language: Language): Promise<HolidayRegion[]> {
  if (!(await hasBundledHolidays(country))) return [];
  const library = await openLibrary();
  return Object.entries(library.getStates(country, language) ?? {})
    .flatMap(([state, stateName]) => [
      { code: state, name: stateName },
      ...Object.entries(library.getRegions(country, state, language) ?? {}).map(([part, partName]) => ({
        code: `${state}.${part}`,
        name: `${stateName}: ${partName}`,
      })),
    ])
    .toSorted((a, b) => a.name.localeCompare(b.name, language));
}
