import { clockedMinutes } from "@hr/rules/attendance/pairs";
import { needsCloserLook, type RequestCause, type RequestStatus } from "@hr/rules/attendance/request";
import { nextRequestStatus, type RequestEnd } from "@hr/rules/attendance/request-lifecycle";
import { countsIfApproved, isRecorded } from "@hr/rules/attendance/stored-punch";
import type { MemberContext } from "../../context/context.ts";
import type { Db } from "../../database/database.ts";
import { anyOf } from "../../database/sql.ts";
import { dropApproval } from "../approvals/drop-approval.ts";
import { startApproval } from "../approvals/start-approval.ts";
import { loadPunchesOfDay, updatePunchesOfDay, type MemberDay, type NewPunch } from "./punches.ts";

interface RequestReason {
  cause: RequestCause;
  reason: string;
  /** It also asks for the day to be smart working. */
  smartWorking: boolean;
  /** It also asks for a day of smart working to be taken back. */
  endsSmartWorking: boolean;
}

export const NO_SMART_WORKING_CHANGE = { smartWorking: false, endsSmartWorking: false };

export interface AttendanceRequest extends MemberDay, RequestReason {
  id: string;
  status: RequestStatus;
}

export function selectRequests(db: Db) {
  return db
    .selectFrom("attendanceRequests as request")
    .select(["request.id", "memberId", "date", "cause", "reason", "smartWorking", "endsSmartWorking", "status"]);
}

export async function requestPunches(db: Db, punches: NewPunch[]): Promise<void> {
  if (punches.length === 0) return;
  await db
    .insertInto("punches")
    .values(punches.map((punch) => ({ ...punch, state: "requested" as const })))
    .execute();
}

/** Names all that the day's request takes out. A recorded punch counts until approval; a requested one goes at once. */
export async function markForRemoval(db: Db, day: MemberDay, punchIds: string[]): Promise<void> {
  await updatePunchesOfDay(db, day)
    .where("state", "=", "recorded")
    .set((eb) => ({ toBeVoided: eb("id", "=", anyOf(punchIds)).$castTo<boolean>() }))
    .execute();
  await updatePunchesOfDay(db, day)
    .where("state", "=", "requested")
    .where("id", "=", anyOf(punchIds))
    .set({ state: "declined" })
    .execute();
}

/** Asks for approval of the changes that are marked on the day's punches. */
export async function submitRequest(
  context: MemberContext,
  { memberId, date }: MemberDay,
  { cause, reason, smartWorking, endsSmartWorking }: RequestReason,
): Promise<string> {
  const { db, member, now } = context;
  const { id } = await db
    .insertInto("attendanceRequests")
    .values({ memberId, date, cause, reason, smartWorking, endsSmartWorking, raisedBy: member.id, raisedAt: now })
    .returning("id")
    .executeTakeFirstOrThrow();

  const requestedDay = (await loadPunchesOfDay(db, { memberId, date })).filter(countsIfApproved);
  await startApproval(context, {
    subject: "attendance",
    id,
    requesterId: memberId,
    period: { start: date, end: date },
    // These words are the same in both languages.
    title: [smartWorking && "Smart working", endsSmartWorking && "No smart working", reason]
      .filter(Boolean)
      .join(" · "),
    minutes: clockedMinutes(requestedDay) || undefined,
    warnings: needsCloserLook(requestedDay) ? 1 : 0,
  });
  return id;
}

export function changesSmartWorking({ smartWorking, endsSmartWorking }: RequestReason): boolean {
  return smartWorking || endsSmartWorking;
}

export function findWaitingRequest(db: Db, { memberId, date }: MemberDay): Promise<AttendanceRequest | undefined> {
  return selectRequests(db)
    .where("memberId", "=", memberId)
    .where("date", "=", date)
    .where("status", "=", "submitted")
    .executeTakeFirst();
}

/**
 * Ends the day's waiting request, if there is one, and leaves its changes marked for the next. A request is
 * never changed in place, or an approver could approve what they have not seen.
 */
export async function replaceWaitingRequest(context: MemberContext, day: MemberDay): Promise<AttendanceRequest | null> {
  const waiting = await findWaitingRequest(context.db, day);
  if (!waiting) return null;

  await endRequest(context.db, waiting, "replaced");
  await dropApproval(context, waiting.id);
  return waiting;
}

/** Gives a request its last status, and keeps the day as it then stood without and with it. */
export async function endRequest(db: Db, request: AttendanceRequest, end: RequestEnd): Promise<void> {
  const punches = await loadPunchesOfDay(db, request);
  await db
    .updateTable("attendanceRequests")
    .set({
      status: nextRequestStatus(request.status, end),
      punchIdsBefore: punches.filter(isRecorded).map(({ id }) => id),
      punchIdsAfter: punches.filter(countsIfApproved).map(({ id }) => id),
    })
    .where("id", "=", request.id)
    .execute();
}
