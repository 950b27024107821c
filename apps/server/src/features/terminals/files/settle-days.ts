import type { Punch } from "@hr/rules/attendance/punch";
import type { StoredPunch } from "@hr/rules/attendance/stored-punch";
import { addDays, periodOfDays, type CalendarDate, type Period } from "@hr/rules/calendar/dates";
import type { WorkCalendar } from "@hr/rules/schedules/work-calendar";
import { correctedDatesOf, settlePunches } from "@hr/rules/terminals/settle-punches";
import type { OrganisationContext } from "../../../context/context.ts";
import { announceChange } from "../../../live/announce.ts";
import { loadPunchesIn, replaceImportedPunches } from "../../attendance/imported-punches.ts";
import type { MemberDay } from "../../attendance/punches.ts";
import { calendarOf, loadCalendarsWithoutHolidays } from "../../schedules/work-calendars.ts";
import { loadFilePunchesIn, saveFilePunches, type FilePunchRow } from "./file-punches.ts";

/** A punch may belong to the day beside its date, and then bears on the day beside that. */
const DAYS_AFFECTED = [-2, -1, 0, 1, 2];
const DAYS_READ = 4;

interface ChangedDays {
  memberId: string;
  dates: CalendarDate[];
  /** Not stored yet. */
  added?: FilePunchRow[];
}

interface StoredDays {
  calendar: WorkCalendar;
  clocksPerDay: number;
  punches: StoredPunch[];
  rows: FilePunchRow[];
}

interface ChangedPunch {
  memberId: string;
  row: FilePunchRow;
  before: Punch | undefined;
  after: Punch | undefined;
}

/**
 * Settles the punches from files around these dates, earlier ones too: a day may arrive in several files, in any order.
 * The people must be locked. Gives the rows that are new or have changed.
 */
export async function settleDays(context: OrganisationContext, people: ChangedDays[]): Promise<FilePunchRow[]> {
  const { db, organisation } = context;
  if (people.length === 0) return [];

  const memberIds = people.map(({ memberId }) => memberId);
  const periods = people.map(({ memberId, dates }) => ({ memberId, ...periodToRead(dates) }));
  const calendars = await loadCalendarsWithoutHolidays(
    db,
    memberIds,
    periodToRead(people.flatMap(({ dates }) => dates)),
  );
  const punches = Map.groupBy(await loadPunchesIn(db, periods), ({ memberId }) => memberId);
  const rows = Map.groupBy(await loadFilePunchesIn(db, periods), ({ memberId }) => memberId);

  const changes = people.flatMap((person) =>
    settlePerson(person, {
      calendar: calendarOf(calendars, person.memberId),
      clocksPerDay: organisation.clocksPerDay,
      punches: punches.get(person.memberId) ?? [],
      rows: rows.get(person.memberId) ?? [],
    }),
  );

  const changedRows = changes.map(({ row }) => row);
  await saveFilePunches(context, changedRows);
  await replaceImportedPunches(db, {
    removed: changes.flatMap(({ memberId, row, before }) => (before ? { memberId, id: row.id } : [])),
    added: changes.flatMap(({ memberId, row, after }) =>
      after ? { ...after, memberId, id: row.id, receivedAt: row.importedAt } : [],
    ),
  });
  await announceChange(db, memberIds);
  return changedRows;
}

/** Punches from files may have given way to a correction that has now been undone. */
export async function settleUncorrectedDays(context: OrganisationContext, days: MemberDay[]): Promise<void> {
  const people = [...Map.groupBy(days, ({ memberId }) => memberId)].map(([memberId, own]) => ({
    memberId,
    dates: own.map(({ date }) => date),
  }));
  await settleDays(context, people);
}

function periodToRead(dates: CalendarDate[]): Period {
  const { start, end } = periodOfDays(dates.map((date) => ({ date })));
  return { start: addDays(start, -DAYS_READ), end: addDays(end, DAYS_READ) };
}

function settlePerson({ memberId, dates, added = [] }: ChangedDays, stored: StoredDays): ChangedPunch[] {
  const punchesById = new Map(stored.punches.map((punch) => [punch.id, punch]));
  const affected = new Set([...new Set(dates)].flatMap((date) => DAYS_AFFECTED.map((days) => addDays(date, days))));
  const uncorrected = new Set(onUncorrectedDays(stored.rows, stored.punches));
  const reopened = stored.rows.filter(
    (row) => affected.has(row.workDate) && (uncorrected.has(row) || row.outcome === "matched"),
  );
  const reopenedIds = new Set(reopened.map(({ id }) => id));

  const rows = [...reopened, ...added];
  const settled = settlePunches(rows, { ...stored, others: stored.punches.filter(({ id }) => !reopenedIds.has(id)) });
  return rows.flatMap((row) => {
    const { outcome = row.outcome, workDate = row.workDate, punch: after } = settled.get(row.id) ?? {};
    const before = punchesById.get(row.id);
    const isSame = outcome === row.outcome && workDate === row.workDate && isSamePunch(before, after);
    return reopenedIds.has(row.id) && isSame ? [] : { memberId, row: { ...row, outcome, workDate }, before, after };
  });
}

/** A change of shifts may have moved a row's punch to another work day, which then counts. */
export function onUncorrectedDays(rows: FilePunchRow[], punches: StoredPunch[]): FilePunchRow[] {
  const corrected = correctedDatesOf(punches);
  const workDates = new Map(punches.map(({ id, workDate }) => [id, workDate]));
  return rows.filter(({ id, workDate }) => !corrected.has(workDates.get(id) ?? workDate));
}

function isSamePunch(one: Punch | undefined, other: Punch | undefined): boolean {
  return one?.kind === other?.kind && one?.workDate === other?.workDate && one?.at.getTime() === other?.at.getTime();
}
