import { monthOf, periodOfMonth, yearsOf, type CalendarDate, type Period } from "../calendar/dates.ts";
import type { HolidayKind } from "./inputs.ts";

export interface NamedDate {
  date: CalendarDate;
  name: string;
}

interface HolidayEdit {
  original: CalendarDate;
  date: CalendarDate;
  /** Null unless HR renamed it. */
  name: string | null;
  removed: boolean;
}

export interface EnteredHoliday extends NamedDate {
  id: string;
  kind: HolidayKind;
  yearly: boolean;
}

interface HolidaySources {
  imported: NamedDate[];
  edits: HolidayEdit[];
  entered: EnteredHoliday[];
}

export interface SiteHoliday extends NamedDate {
  kind: HolidayKind;
  /** Set for one that HR entered. */
  id: string | null;
  /** Set for an imported one: its date in the bundled data. */
  original: CalendarDate | null;
  /** A removed holiday is a working day. It stays in HR's list, so that it can be put back. */
  removed: boolean;
}

/** One site's holidays in a period, in order of date. */
export function siteHolidays({ imported, edits, entered }: HolidaySources, period: Period): SiteHoliday[] {
  return [
    ...imported.map((holiday) => asEdited(holiday, edits)),
    ...entered.flatMap((holiday) => occurrencesOf(holiday, period)),
  ]
    .filter(({ date }) => date >= period.start && date <= period.end)
    .sort((a, b) => a.date.localeCompare(b.date));
}

function asEdited(holiday: NamedDate, edits: HolidayEdit[]): SiteHoliday {
  const edit = edits.find(({ original }) => original === holiday.date);
  const name = edit?.name ?? holiday.name;
  return { ...holiday, kind: "public", id: null, original: holiday.date, removed: false, ...edit, name };
}

function occurrencesOf({ id, kind, name, date: entered, yearly }: EnteredHoliday, period: Period): SiteHoliday[] {
  const dates = yearly ? yearsOf(period).map((year) => `${year}${entered.slice(4)}`) : [entered];
  return dates.filter(exists).map((date) => ({ id, kind, name, date, original: null, removed: false }));
}

/** 29 February does not, in most years. */
function exists(date: CalendarDate): boolean {
  return date <= periodOfMonth(monthOf(date)).end;
}
