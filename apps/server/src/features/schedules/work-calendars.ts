import { withNeighbours, type CalendarDate, type Period } from "@hr/rules/calendar/dates";
import { offsetsDuring } from "@hr/rules/calendar/zones";
import type { Employment } from "@hr/rules/people/employment";
import type { Terms } from "@hr/rules/people/terms";
import type { Contract } from "@hr/rules/schedules/contract";
import type { Schedule, ScheduleEntry } from "@hr/rules/schedules/schedule";
import type { Shift } from "@hr/rules/schedules/shift";
import type { WorkCalendar } from "@hr/rules/schedules/work-calendar";
import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import { notAllowed } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { anyOf } from "../../database/sql.ts";
import { loadSiteHolidays } from "../holidays/site-holidays.ts";
import { EMPLOYMENTS } from "../people/employments.ts";
import { TERMS } from "../people/terms.ts";
import { CONTRACTS, SCHEDULES, SHIFTS } from "./queries.ts";

interface StoredCalendars {
  people: { id: string; employments: Employment[]; terms: Terms[]; roster: [CalendarDate, ScheduleEntry][] }[];
  shifts: Shift[];
  schedules: Schedule[];
  contracts: Contract[];
  periodsWithoutClocking: WorkCalendar["periodsWithoutClocking"];
}

/** Each person's calendar for the period. */
export async function loadWorkCalendars(
  db: Db,
  memberIds: string[],
  period: Period,
): Promise<Map<string, WorkCalendar>> {
  const calendars = await loadCalendarsWithoutHolidays(db, memberIds, period);
  const siteIds = new Set(calendars.values().flatMap(({ terms }) => terms.map(({ siteId }) => siteId)));
  const holidays = await loadHolidayNames(db, [...siteIds], period);
  return new Map(calendars.entries().map(([id, calendar]) => [id, { ...calendar, holidays }]));
}

export async function loadWorkCalendar(db: Db, memberId: string, period: Period): Promise<WorkCalendar> {
  return calendarOf(await loadWorkCalendars(db, [memberId], period), memberId);
}

export function calendarOf(calendars: Map<string, WorkCalendar>, memberId: string): WorkCalendar {
  const calendar = calendars.get(memberId);
  if (!calendar) throw notAllowed();
  return calendar;
}

/** Enough to place a punch, since a holiday keeps its shift. It takes one query. */
export async function loadCalendarsWithoutHolidays(
  db: Db,
  memberIds: string[],
  period: Period,
): Promise<Map<string, WorkCalendar>> {
  const roster = sql`to_json(array(
    select json_build_array(date, entry) from roster_days
    where member_id = members.id and date between ${period.start} and ${period.end}
  ))`;
  const { people, shifts, schedules, contracts, periodsWithoutClocking } = await db
    .selectNoFrom((eb) => [
      jsonArrayFrom(
        eb
          .selectFrom("members")
          .select(["id", EMPLOYMENTS.as("employments"), TERMS.as("terms"), roster.as("roster")])
          .where("id", "=", anyOf(memberIds)),
      ).as("people"),
      SHIFTS.as("shifts"),
      SCHEDULES.as("schedules"),
      CONTRACTS.as("contracts"),
      jsonArrayFrom(eb.selectFrom("periodsWithoutClocking").select(["startDate as start", "endDate as end"])).as(
        "periodsWithoutClocking",
      ),
    ])
    .$castTo<StoredCalendars>()
    .executeTakeFirstOrThrow();

  const zones = new Set(people.flatMap(({ terms }) => terms.map(({ timeZone }) => timeZone)));
  const shared = {
    shifts: byId(shifts),
    schedules: byId(schedules),
    contracts: byId(contracts),
    periodsWithoutClocking,
    holidays: new Map(),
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

async function loadHolidayNames(db: Db, siteIds: string[], period: Period): Promise<WorkCalendar["holidays"]> {
  const bySite = await loadSiteHolidays(db, siteIds, withNeighbours(period));
  return new Map(
    [...bySite].map(([siteId, holidays]) => [
      siteId,
      new Map(holidays.filter(({ removed }) => !removed).map(({ date, name }) => [date, name])),
    ]),
  );
}
