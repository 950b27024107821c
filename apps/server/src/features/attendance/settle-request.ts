import type { Outcome } from "@hr/rules/approvals/subjects";
import { overlappedDate } from "@hr/rules/attendance/plan-correction";
import { punchTimes } from "@hr/rules/attendance/punch-times";
import { alternates } from "@hr/rules/attendance/request";
import { countsIfApproved, isRecorded, isRequested } from "@hr/rules/attendance/stored-punch";
import { addDays } from "@hr/rules/calendar/dates";
import { Refusal } from "@hr/rules/refusals/refusal";
import { plannedDay } from "@hr/rules/schedules/planned-day";
import type { MemberContext } from "../../context/context.ts";
import type { Db } from "../../database/database.ts";
import { translatedDate } from "../../translated.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { loadWorkCalendar } from "../schedules/work-calendars.ts";
import { loadPunchesWithNeighbours, updatePunchesOfDay, type MemberDay } from "./punches.ts";
import { reassignWorkDays } from "./reassign-work-days.ts";
import { endRequest, selectRequests, type AttendanceRequest } from "./requests.ts";
import { checkDeclaration, deleteSmartWorkingDay } from "./smart-working/declare-day.ts";

/** Runs under the lock that the approval took on the requester. */
export async function settleAttendanceRequest(context: MemberContext, id: string, outcome: Outcome): Promise<void> {
  const { db } = context;
  const request = await selectRequests(db)
    .innerJoin("members", "members.id", "request.memberId")
    .select("members.name")
    .where("request.id", "=", id)
    .executeTakeFirstOrThrow();

  await endRequest(db, request, outcome);
  if (outcome === "approved") await applyRequest(context, request, request.name);
  else await dropChanges(db, request);
  await reassignWorkDays(db, [request.memberId], { start: request.date, end: addDays(request.date, 1) });
}

async function applyRequest(context: MemberContext, request: AttendanceRequest, name: string): Promise<void> {
  const { db } = context;
  const { memberId, date } = request;
  if (request.smartWorking) {
    await checkDeclaration(context, request);
    await db.insertInto("smartWorkingDays").values({ memberId, date }).execute();
  }
  if (request.endsSmartWorking) await deleteSmartWorkingDay(db, request);
  if (request.cause !== "smartWorking") await applyChanges(context, request, name);
}

async function applyChanges(context: MemberContext, day: MemberDay, name: string): Promise<void> {
  const { db } = context;
  const around = await loadPunchesWithNeighbours(db, day);
  const punches = around.filter(({ workDate }) => workDate === day.date);
  const after = punches.filter(countsIfApproved);
  const calendar = await loadWorkCalendar(db, day.memberId, { start: day.date, end: day.date });
  if (after.some(isRequested) && !plannedDay(calendar, day.date).employed) throw new Refusal("DAY_OUTSIDE_EMPLOYMENT");

  // A held punch may lack its partner, and the days beside this one may have changed since the request.
  if (!alternates(after) || overlappedDate(after, day.date, around.filter(isRecorded))) {
    throw new Refusal("REQUESTED_DAY_IS_BROKEN");
  }

  await updatePunchesOfDay(db, day)
    .where("toBeVoided", "=", true)
    .set({ state: "corrected", toBeVoided: false })
    .execute();
  await updatePunchesOfDay(db, day).where("state", "=", "requested").set({ state: "recorded" }).execute();

  const date = translatedDate(day.date);
  await recordAudit(context, {
    topic: "corrections",
    memberId: day.memberId,
    summary: {
      en: `Corrected the punches of ${name} on ${date.en}`,
      it: `Ha corretto le timbrature di ${name} del ${date.it}`,
    },
    changes: [
      {
        label: { en: "Punches", it: "Timbrature" },
        before: punchTimes(punches.filter(isRecorded)),
        after: punchTimes(after),
      },
    ],
  });
}

async function dropChanges(db: Db, day: MemberDay): Promise<void> {
  await updatePunchesOfDay(db, day).where("toBeVoided", "=", true).set({ toBeVoided: false }).execute();
  await updatePunchesOfDay(db, day).where("state", "=", "requested").set({ state: "declined" }).execute();
}
