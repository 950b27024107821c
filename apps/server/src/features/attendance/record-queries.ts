import type { AttendanceDay } from "@hr/rules/attendance/attendance-day";
import type { ExplanationLine } from "@hr/rules/attendance/counting/explanation";
import { revisionOf } from "@hr/rules/attendance/grid/grid-day";
import type { SmartWorkingBalance } from "@hr/rules/attendance/smart-working";
import { totalsOf, type AttendanceTotals } from "@hr/rules/attendance/totals";
import { monthOf, periodOfMonth, type CalendarDate, type CalendarMonth, type Period } from "@hr/rules/calendar/dates";
import { clockTimeOf, toClockMinute } from "@hr/rules/calendar/site-clock";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { countWithAllFindings } from "./extra-time/limit-findings.ts";
import { loadPunches, type PunchRecord } from "./punches.ts";
import { selectRequests, type AttendanceRequest } from "./requests.ts";
import { loadSmartWorkingBalance } from "./smart-working/queries.ts";
import { loadVisiblePerson, type Person } from "./visible-people.ts";

/** With its times as the site's clock showed them. */
type ShownLine = Omit<ExplanationLine, "from" | "to"> & Record<"from" | "to", string | null>;

/** A day with its history: its punches in every state, and its requests. */
interface DayRecord extends Omit<AttendanceDay, "explanation"> {
  revision: string;
  explanation: ShownLine[];
  punches: PunchRecord[];
  requests: AttendanceRequest[];
}

interface PersonRecord {
  person: Person;
  smartWorking: SmartWorkingBalance;
  totals: AttendanceTotals;
  days: DayRecord[];
}

export function loadMonthRecord(context: MemberContext, memberId: string, month: CalendarMonth): Promise<PersonRecord> {
  return loadPersonRecord(context, memberId, periodOfMonth(month));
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
  const days = (await countWithAllFindings(context, [memberId], period)).flatMap((counted) => counted.days);
  const punches = await loadPunches(db, memberId, period);
  const requests = await loadRequests(db, memberId, period);
  return {
    person,
    smartWorking: await loadSmartWorkingBalance(db, memberId, monthOf(period.start)),
    totals: totalsOf(days),
    days: days.map((day) => ({
      ...day,
      revision: revisionOf(day),
      explanation: shownExplanation(day),
      punches: punches.filter(({ workDate, state }) => workDate === day.date && state !== "declined"),
      requests: requests.filter(({ date }) => date === day.date),
    })),
  };
}

function shownExplanation({ explanation, plan }: AttendanceDay): ShownLine[] {
  const timeOf = (minute?: number): string | null => (minute ? clockTimeOf(toClockMinute(plan, minute)) : null);
  return explanation.map((line) => ({ ...line, from: timeOf(line.from), to: timeOf(line.to) }));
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
