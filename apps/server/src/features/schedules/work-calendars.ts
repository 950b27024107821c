import { withNeighbours, type CalendarDate, type Period } from "@hr/rules/calendar/dates";
import { offsetsDuring } from "@hr/rules/calendar/zones";
import type { Employment } from "@hr/rules/people/employment";
import type { Terms } from "@hr/rules/people/terms";
import type { Contract } from "@hr/rules/schedules/contract";
import type { Schedule, ScheduleEntry } from "@hr/rules/schedules/schedule";
import type { Shift } from "@hr/rules/schedules/shift";
import type { WorkCalendar } from "@hr/rules/schedules/work-calendar";
import { sql } from "kysely";
import { notAllowed } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { anyOf } from "../../database/sql.ts";
import { holidaysIn, storedHolidaysOf, type StoredHolidays } from "../holidays/site-holidays.ts";
import { EMPLOYMENTS } from "../people/employments.ts";
import { TERMS } from "../people/terms.ts";
import { CONTRACTS, SCHEDULES, SHIFTS } from "./queries.ts";

interface StoredPerson {
  id: string;
  employments: Employment[];
  terms: Terms[];
  roster: [CalendarDate, ScheduleEntry][];
}

interface StoredCalendars {
  people: StoredPerson[];
  shifts: Shift[];
  schedules: Schedule[];
  contracts: Contract[];
  periodsWithoutClocking: WorkCalendar["periodsWithoutClocking"];
}

const PERIODS_WITHOUT_CLOCKING = sql<StoredCalendars["periodsWithoutClocking"]>`to_json(array(
  select json_build_object('start', start_date, 'end', end_date) from periods_without_clocking
))`;

/** Each person's calendar for the period. */
export async function loadWorkCalendars(
  db: Db,
  memberIds: string[],
  period: Period,
): Promise<Map<string, WorkCalendar>> {
  const theirSites = sql`any(select site_id from terms where member_id = ${anyOf(memberIds)})`;
  const stored = await selectCalendars(db, memberIds, period)
    .select(storedHolidaysOf(theirSites).as("sites"))
    .executeTakeFirstOrThrow();
  return calendarsOf(stored, period, await holidayNamesOf(stored.sites, period));
}

export async function loadWorkCalendar(db: Db, memberId: string, period: Period): Promise<WorkCalendar> {
  return calendarOf(await loadWorkCalendars(db, [memberId], period), memberId);
}

export function calendarOf(calendars: Map<string, WorkCalendar>, memberId: string): WorkCalendar {
  const calendar = calendars.get(memberId);
  if (!calendar) throw notAllowed();
  return calendar;
}

/** Enough to place a punch, since a holiday keeps its shift. */
export async function loadCalendarsWithoutHolidays(
  db: Db,
  memberIds: string[],
  period: Period,
): Promise<Map<string, WorkCalendar>> {
  return calendarsOf(await selectCalendars(db, memberIds, period).executeTakeFirstOrThrow(), period, new Map());
}

function selectCalendars(db: Db, memberIds: string[], { start, end }: Period) {
  const people = sql<StoredPerson[]>`to_json(array(
    select json_build_object('id', id, 'employments', ${EMPLOYMENTS}, 'terms', ${TERMS}, 'roster', array(
      select json_build_array(date, entry) from roster_days where member_id = members.id and date between ${start} and ${end}
    ))
    from members where id = ${anyOf(memberIds)}
  ))`;
  return db.selectNoFrom([
    people.as("people"),
    SHIFTS.as("shifts"),
    SCHEDULES.as("schedules"),
    CONTRACTS.as("contracts"),
    PERIODS_WITHOUT_CLOCKING.as("periodsWithoutClocking"),
  ]);
}

function calendarsOf(
  { people, shifts, schedules, contracts, periodsWithoutClocking }: StoredCalendars,
  period: Period,
  holidays: WorkCalendar["holidays"],
): Map<string, WorkCalendar> {
  const zones = new Set(people.flatMap(({ terms }) => terms.map(({ timeZone }) => timeZone)));
  const shared = {
    shifts: byId(shifts),
    schedules: byId(schedules),
    contracts: byId(contracts),
    periodsWithoutClocking,
    holidays,
    offsets: new Map(zones.values().map((zone) => [zone, offsetsDuring(period, zone)])),
  };
  return new Map(
    people.map(({ id, employments, terms, roster: days }) => [
      id,
      { ...shared, employments, terms, roster: new Map(days) },
    ]),
  );
}

function byId<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

async function holidayNamesOf(sites: StoredHolidays[], period: Period): Promise<WorkCalendar["holidays"]> {
  const bySite = await holidaysIn(withNeighbours(period), sites);
  return new Map(
    [...bySite].map(([siteId, holidays]) => [
      siteId,
      new Map(holidays.filter(({ removed }) => !removed).map(({ date, name }) => [date, name])),
    ]),
  );
}
