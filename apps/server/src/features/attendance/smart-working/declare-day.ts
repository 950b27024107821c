import { checkSmartWorkingLeft, checkTakingBack, isDeclaredLate } from "@hr/rules/attendance/smart-working";
import { monthOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { Refusal } from "@hr/rules/refusals/refusal";
import { plannedDay } from "@hr/rules/schedules/planned-day";
import { contractOn } from "@hr/rules/schedules/work-calendar";
import type { MemberContext } from "../../../context/context.ts";
import { loadAccess } from "../../../context/permissions.ts";
import type { Db } from "../../../database/database.ts";
import { translatedDate } from "../../../translated.ts";
import { dropApproval } from "../../approvals/drop-approval.ts";
import { recordAudit } from "../../organisation/audit/audit.ts";
import { loadAttendanceDays } from "../attendance-days.ts";
import { lockDayToChange } from "../day-to-change.ts";
import type { MemberDay } from "../punches.ts";
import {
  changesSmartWorking,
  endRequest,
  findWaitingRequest,
  NO_SMART_WORKING_CHANGE,
  replaceWaitingRequest,
  submitRequest,
} from "../requests.ts";
import { loadSettings } from "../settings-queries.ts";
import { loadSmartWorkingBalance } from "./queries.ts";

interface Declaration {
  memberId?: string | null;
  date: CalendarDate;
  /** False takes the day back. */
  declared: boolean;
}

/** Gives whether the day now is smart working. A change that waits for approval does not count yet. */
export async function declareSmartWorking(context: MemberContext, input: Declaration): Promise<boolean> {
  const { db, member, now } = context;
  const { date, declared } = input;
  const day = { memberId: input.memberId ?? member.id, date };
  const isOwn = day.memberId === member.id;

  // Two declarations at once must not both take the last day.
  const { name, timeZone, calendar } = await lockDayToChange(context, day);
  const today = dateInZone(now, timeZone);
  const access = await loadAccess(context, day.memberId);
  if (declared === (await isSmartWorking(db, day))) {
    await dropSmartWorkingRequest(context, day);
    return declared;
  }

  if (declared) {
    await checkDeclaration(context, day);
    const isLate =
      contractOn(calendar, today).lateSmartWorkingNeedsApproval && isDeclaredLate(plannedDay(calendar, date), now);
    if (isLate && (isOwn || !access.permissions.includes("attendance.manage"))) {
      return requestChange(context, day, declared);
    }
    await dropSmartWorkingRequest(context, day);
    await db.insertInto("smartWorkingDays").values(day).execute();
  } else {
    checkTakingBack(date, today, access);
    // It may earn them a voucher, and nobody decides their own.
    if (isOwn && date < today) return requestChange(context, day, declared);
    await dropSmartWorkingRequest(context, day);
    await deleteSmartWorkingDay(db, day);
  }

  if (!isOwn) await auditDeclaration(context, name, input);
  return declared;
}

async function isSmartWorking(db: Db, day: MemberDay): Promise<boolean> {
  const declared = await db
    .selectFrom("smartWorkingDays")
    .select("date")
    .where((eb) => eb.and(day))
    .executeTakeFirst();
  return declared !== undefined;
}

export async function deleteSmartWorkingDay(db: Db, { memberId, date }: MemberDay): Promise<void> {
  await db.deleteFrom("smartWorkingDays").where("memberId", "=", memberId).where("date", "=", date).execute();
}

export async function checkDeclaration(context: MemberContext, { memberId, date }: MemberDay): Promise<void> {
  const { db } = context;
  if (!(await loadSettings(db)).smartWorkingEnabled) throw new Refusal("SMART_WORKING_OFF");

  const [day] = (await loadAttendanceDays(context, [memberId], { start: date, end: date })).get(memberId) ?? [];
  if (!day?.employed) throw new Refusal("DAY_OUTSIDE_EMPLOYMENT");
  if (day.expectedMinutes <= day.leaveMinutes) throw new Refusal("SMART_WORKING_ON_DAY_OFF");
  checkSmartWorkingLeft(await loadSmartWorkingBalance(db, memberId, monthOf(date)));
}

/** It joins whatever already waits for that day. Gives whether the day now is smart working. */
async function requestChange(context: MemberContext, day: MemberDay, declared: boolean): Promise<boolean> {
  const waiting = await findWaitingRequest(context.db, day);
  if (waiting && changesSmartWorking(waiting)) return !declared;
  // A manager's request counts as their approval, which must not cover punches that they have not looked at.
  if (waiting && day.memberId !== context.member.id) throw new Refusal("DAY_HAS_REQUEST");

  await replaceWaitingRequest(context, day);
  const change = { smartWorking: declared, endsSmartWorking: !declared };
  await submitRequest(context, day, { cause: "smartWorking", reason: "", ...waiting, ...change });
  // A manager's request for someone without an address may be approved at once.
  return isSmartWorking(context.db, day);
}

/** Changes to the day's punches go on waiting. */
async function dropSmartWorkingRequest(context: MemberContext, day: MemberDay): Promise<void> {
  const waiting = await findWaitingRequest(context.db, day);
  if (!waiting || !changesSmartWorking(waiting)) return;

  const changesPunches = waiting.cause !== "smartWorking";
  await endRequest(context.db, waiting, changesPunches ? "replaced" : "withdrawn");
  await dropApproval(context, waiting.id);
  if (changesPunches) await submitRequest(context, day, { ...waiting, ...NO_SMART_WORKING_CHANGE });
}

function auditDeclaration(
  context: MemberContext,
  name: string,
  { memberId, date, declared }: Declaration,
): Promise<void> {
  const day = translatedDate(date);
  return recordAudit(context, {
    topic: "corrections",
    memberId,
    summary: {
      en: `Changed the smart working of ${name} on ${day.en}`,
      it: `Ha modificato lo smart working di ${name} del ${day.it}`,
    },
    changes: [{ label: { en: "Smart working", it: "Smart working" }, before: !declared, after: declared }],
  });
}
