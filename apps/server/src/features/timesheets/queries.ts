import { weekOf, type CalendarDate } from "@hr/rules/calendar/dates";
import type { EntryKind, EntrySource } from "@hr/rules/timesheets/time-entry";
import type { WeekStatus } from "@hr/rules/timesheets/week-lifecycle";
import type { MemberContext } from "../../context/context.ts";
import { lockMember } from "../../context/lock-member.ts";
import { notAllowed, requirePermission } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { isOpenTo } from "../projects/is-open-to.ts";
import { loadRuns, type StoredRun } from "./timer/runs.ts";

export interface TimeEntry {
  id: string;
  revision: string;
  date: CalendarDate;
  projectId: string | null;
  projectName: string | null;
  projectActive: boolean | null;
  isProjectOpen: boolean;
  taskId: string | null;
  taskName: string | null;
  taskActive: boolean | null;
  tripId: string | null;
  tripDestination: string | null;
  minutes: number;
  billable: boolean;
  kind: EntryKind;
  note: string;
  source: EntrySource;
}

export interface Week {
  /** Null until something is stored for the week. */
  id: string | null;
  memberId: string;
  weekStart: CalendarDate;
  status: WeekStatus;
  everSubmitted: boolean;
  returnReason: string | null;
  entries: TimeEntry[];
  archivedProjectIds: string[];
  othersProjectIds: string[];
  archivedTaskIds: string[];
}

export interface ShownWeek extends Week {
  timerRuns: StoredRun[];
}

/** The person's week that holds this date. */
export async function loadWeek(db: Db, memberId: string, date: CalendarDate): Promise<Week> {
  const key = { memberId, weekStart: weekOf(date).start };
  const stored = await db
    .selectFrom("timesheetWeeks")
    .select(["id", "status", "everSubmitted", "returnReason"])
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  const entries = stored ? await loadEntries(db, memberId, stored.id) : [];
  return {
    ...key,
    ...(stored ?? { id: null, status: "draft", everSubmitted: false, returnReason: null }),
    ...contentOf(entries),
  };
}

/** All of a week that follows from its entries. */
export function contentOf(
  entries: TimeEntry[],
): Pick<Week, "entries" | "archivedProjectIds" | "othersProjectIds" | "archivedTaskIds"> {
  const idsOf = (key: "projectId" | "taskId", isWanted: (entry: TimeEntry) => boolean): string[] => [
    ...new Set(entries.filter(isWanted).flatMap((entry) => entry[key] ?? [])),
  ];
  return {
    entries,
    archivedProjectIds: idsOf("projectId", ({ projectActive }) => !projectActive),
    othersProjectIds: idsOf("projectId", ({ isProjectOpen }) => !isProjectOpen),
    archivedTaskIds: idsOf("taskId", ({ taskActive }) => !taskActive),
  };
}

function loadEntries(db: Db, memberId: string, weekId: string): Promise<TimeEntry[]> {
  return db
    .selectFrom("timeEntries as entry")
    .leftJoin("projects", "projects.id", "entry.projectId")
    .leftJoin("projectTasks as task", "task.id", "entry.taskId")
    .leftJoin("trips", "trips.id", "entry.tripId")
    .select(["entry.id", "entry.revision", "entry.date", "entry.projectId", "entry.tripId", "entry.minutes"])
    .select(["entry.billable", "entry.kind", "entry.note", "entry.source"])
    .select(["entry.taskId", "task.name as taskName", "task.active as taskActive"])
    .select([
      "projects.name as projectName",
      "projects.active as projectActive",
      isOpenTo(memberId).as("isProjectOpen"),
      "trips.destination as tripDestination",
    ])
    .where("entry.weekId", "=", weekId)
    .orderBy("entry.date")
    .orderBy("entry.position")
    .execute();
}

/** Whose week this is, and which. */
export function findWeek(
  db: Db,
  id: string,
): Promise<{ id: string; memberId: string; memberName: string; weekStart: CalendarDate }> {
  return db
    .selectFrom("timesheetWeeks")
    .innerJoin("members", "members.id", "memberId")
    .select(["timesheetWeeks.id", "memberId", "members.name as memberName", "weekStart"])
    .where("timesheetWeeks.id", "=", id)
    .executeTakeFirstOrThrow(notAllowed);
}

export async function loadOwnWeek({ db, member }: MemberContext, date: CalendarDate): Promise<ShownWeek> {
  requirePermission(member, "timesheets.enter");
  return { ...(await loadWeek(db, member.id, date)), timerRuns: await loadRuns(db, member.id, date) };
}

/** Loads a week that nothing else can change until the transaction ends. */
export async function lockWeek(db: Db, memberId: string, date: CalendarDate): Promise<Week> {
  await lockMember(db, memberId);
  return loadWeek(db, memberId, date);
}
