import type { AttendanceDay } from "@hr/rules/attendance/attendance-day";
import type { SmartWorkingBalance } from "@hr/rules/attendance/smart-working";
import { totalsOf, type AttendanceTotals } from "@hr/rules/attendance/totals";
import { monthOf, periodOfMonth, type CalendarDate, type CalendarMonth, type Period } from "@hr/rules/calendar/dates";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { loadAttendanceDays } from "./attendance-days.ts";
import { loadPunches, type PunchRecord } from "./punches.ts";
import { selectRequests, type AttendanceRequest } from "./requests.ts";
import { loadSmartWorkingBalance } from "./smart-working/queries.ts";
import { loadVisiblePerson, type Person } from "./visible-people.ts";

/** A day with its history: its punches in every state, and its requests. */
interface DayRecord extends AttendanceDay {
  punches: PunchRecord[];
  requests: AttendanceRequest[];
}

interface PersonRecord {
  person: Person;
  smartWorking: SmartWorkingBalance;
  days: DayRecord[];
}

export async function loadMonthRecord(
  context: MemberContext,
  memberId: string,
  month: CalendarMonth,
): Promise<PersonRecord & { totals: AttendanceTotals }> {
  const record = await loadPersonRecord(context, memberId, periodOfMonth(month));
  return { ...record, totals: totalsOf(record.days) };
}

export async function loadDayRecord(
  context: MemberContext,
  memberId: string,
  date: CalendarDate,
): Promise<PersonRecord & { day: DayRecord }> {
  const record = await loadPersonRecord(context, memberId, { start: date, end: date });
  const [day] = record.days;
  if (!day) throw notAllowed();
  return { ...record, day };
}

async function loadPersonRecord(context: MemberContext, memberId: string, period: Period): Promise<PersonRecord> {
  const { db } = context;
  const person = await loadVisiblePerson(context, memberId);
  const days = (await loadAttendanceDays(context, [memberId], period)).get(memberId) ?? [];
  const punches = await loadPunches(db, memberId, period);
  const requests = await loadRequests(db, memberId, period);
  return {
    person,
    smartWorking: await loadSmartWorkingBalance(db, memberId, monthOf(period.start)),
    days: days.map((day) => ({
      ...day,
      punches: punches.filter(({ workDate, state }) => workDate === day.date && state !== "declined"),
      requests: requests.filter(({ date }) => date === day.date),
    })),
  };
}

export function loadRequests(db: Db, memberId: string, { start, end }: Period): Promise<AttendanceRequest[]> {
  return selectRequests(db)
    .where("memberId", "=", memberId)
    .where("status", "!=", "replaced")
    .where("date", ">=", start)
    .where("date", "<=", end)
    .orderBy("raisedAt")
    .execute();
}
