import { isSyncedLate } from "@hr/rules/attendance/classify-punch";
import type { Punch } from "@hr/rules/attendance/punch";
import type { PunchSource, StoredPunch } from "@hr/rules/attendance/stored-punch";
import { addDays, type CalendarDate, type Period } from "@hr/rules/calendar/dates";
import { addMinutes, MINUTES_IN_A_DAY } from "@hr/rules/calendar/instants";
import { sql } from "kysely";
import type { Db } from "../../database/database.ts";

/** One work day of one person. */
export interface MemberDay {
  memberId: string;
  date: CalendarDate;
}

export function memberIdsOf(days: MemberDay[]): string[] {
  return [...new Set(days.map(({ memberId }) => memberId))];
}

export interface NewPunch extends Punch {
  id: string;
  memberId: string;
  source: PunchSource;
  receivedAt: Date;
  deviceAt: Date | null;
}

export interface PunchRecord extends StoredPunch {
  syncedLate: boolean;
  deviceAt: Date | null;
}

function selectPunches(db: Db, memberId: string) {
  return db
    .selectFrom("punches")
    .select(["id", "kind", "at", "offsetMinutes", "workDate", "source", "state", "toBeVoided", "clocksPerDay"])
    .where("memberId", "=", memberId)
    .orderBy("at")
    .orderBy("arrival");
}

/** From the last settled punch before an instant until a day after it. As a rule that is one row. */
export function loadPunchesAround(db: Db, memberId: string, at: Date): Promise<StoredPunch[]> {
  const lastSettled = sql<Date>`(
    select coalesce(max(at), '-infinity') from punches
    where member_id = ${memberId} and at <= ${at} and state = 'recorded' and not to_be_voided
  )`;
  return selectPunches(db, memberId)
    .where("at", ">=", lastSettled)
    .where("at", "<=", addMinutes(at, MINUTES_IN_A_DAY))
    .execute();
}

/** The punches of these work days, in every state. */
export async function loadPunches(db: Db, memberId: string, { start, end }: Period): Promise<PunchRecord[]> {
  const punches = await selectPunches(db, memberId)
    .select(["receivedAt", "deviceAt"])
    .where("workDate", ">=", start)
    .where("workDate", "<=", end)
    .execute();
  return punches.map(({ receivedAt, ...punch }) => {
    const tapped = punch.source === "mobile" || punch.source === "web" || punch.source === "kiosk";
    return { ...punch, syncedLate: tapped && isSyncedLate(punch.at, receivedAt) };
  });
}

export function loadPunchesOfDay(db: Db, { memberId, date }: MemberDay): Promise<PunchRecord[]> {
  return loadPunches(db, memberId, { start: date, end: date });
}

export function loadPunchesWithNeighbours(db: Db, { memberId, date }: MemberDay): Promise<PunchRecord[]> {
  return loadPunches(db, memberId, { start: addDays(date, -1), end: addDays(date, 1) });
}

export function updatePunchesOfDay(db: Db, { memberId, date }: MemberDay) {
  return db.updateTable("punches").where("memberId", "=", memberId).where("workDate", "=", date);
}
