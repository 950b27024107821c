import { periodOfDays, type CalendarDate, type Period } from "@hr/rules/calendar/dates";
import { plannedDay } from "@hr/rules/schedules/planned-day";
import { USUAL, withChanges, type RosterChange } from "@hr/rules/schedules/roster/changes";
import { DAY_NAMES } from "@hr/rules/schedules/roster/roster-days";
import type { RosterView } from "@hr/rules/schedules/roster/view";
import { checkEntries } from "@hr/rules/schedules/schedule";
import type { WorkCalendar } from "@hr/rules/schedules/work-calendar";
import { sql } from "kysely";
import type { MemberContext } from "../../../context/context.ts";
import { lockMembers } from "../../../context/lock-member.ts";
import { requirePermission } from "../../../context/permissions.ts";
import type { Db } from "../../../database/database.ts";
import { anyOf, jsonb } from "../../../database/sql.ts";
import { translatedDate, translatedPeriod } from "../../../translated.ts";
import { notifyEach, type Notice } from "../../notifications/notify.ts";
import { recordAudits, type AuditValue } from "../../organisation/audit/audit.ts";
import { loadAll, SHIFTS } from "../queries.ts";
import { calendarOf, loadCalendarsWithoutHolidays } from "../work-calendars.ts";
import { takeDrafts } from "./drafts.ts";

export async function publishRoster(context: MemberContext, view: RosterView, revision: string): Promise<number> {
  requirePermission(context.member, "roster.plan");

  const drafts = await takeDrafts(context, view, revision);
  // A shift may have been archived since it was drafted.
  await checkShiftsInUse(context.db, drafts);
  await publishChanges(context, drafts, view);
  return drafts.length;
}

export async function checkShiftsInUse(db: Db, changes: RosterChange[]): Promise<void> {
  checkEntries(
    changes.map(({ entry }) => entry).filter((entry) => entry !== USUAL),
    await loadAll(db, SHIFTS),
  );
}

/** Makes these changes of a period count, and tells their people. The caller checks who may plan for them. */
export async function publishChanges(context: MemberContext, changes: RosterChange[], period: Period): Promise<void> {
  const { db, runtime } = context;
  const byPerson = Map.groupBy(changes, ({ memberId }) => memberId);
  const memberIds = [...byPerson.keys()];
  await lockMembers(db, memberIds);
  await auditChanges(context, await loadCalendarsWithoutHolidays(db, memberIds, period), byPerson);
  await writeRoster(db, changes);
  await runtime.effects.shiftsChanged(context, memberIds, period.start);

  const notices = [...byPerson].map(([memberId, own]) => ({ memberId, ...changedShiftsNotice(own) }));
  await notifyEach(context, notices, { urgent: true });
}

async function writeRoster(db: Db, changes: RosterChange[]): Promise<void> {
  const days = sql`jsonb_to_recordset(${jsonb(changes)}) as day ("memberId" uuid, date date, entry text)`;
  await sql`delete from roster_days where (member_id, date) in (select "memberId", date from ${days})`.execute(db);
  await sql`insert into roster_days (member_id, date, entry) select * from ${days} where entry <> ${USUAL}`.execute(db);
}

async function auditChanges(
  context: MemberContext,
  calendars: Map<string, WorkCalendar>,
  byPerson: Map<string, RosterChange[]>,
): Promise<void> {
  const people = await context.db
    .selectFrom("members")
    .select(["id", "name"])
    .where("id", "=", anyOf([...byPerson.keys()]))
    .execute();

  await recordAudits(
    context,
    people.map(({ id, name }) => {
      const changes = byPerson.get(id) ?? [];
      const before = calendarOf(calendars, id);
      const after = withChanges(before, changes);
      return {
        topic: "people",
        memberId: id,
        summary: { en: `Changed the shifts of ${name}`, it: `Ha modificato i turni di ${name}` },
        changes: changes.map(({ date }) => ({
          label: translatedDate(date),
          before: dayName(before, date),
          after: dayName(after, date),
        })),
      };
    }),
  );
}

function dayName(calendar: WorkCalendar, date: CalendarDate): AuditValue {
  const { shift, kind } = plannedDay(calendar, date);
  return shift?.name ?? DAY_NAMES[kind];
}

function changedShiftsNotice(changes: RosterChange[]): Notice {
  const period = periodOfDays(changes);
  const { en, it } = translatedPeriod(period);
  return {
    topic: "changes",
    text: { en: `Your shifts have changed: ${en}`, it: `I tuoi turni sono cambiati: ${it}` },
    path: `/my-shifts?date=${period.start}`,
  };
}
