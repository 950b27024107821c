import type { Outcome } from "@hr/rules/approvals/subjects";
import { overlappedDate } from "@hr/rules/attendance/plan-correction";
import { punchTimes } from "@hr/rules/attendance/punch-times";
import { alternates } from "@hr/rules/attendance/request";
import { countsIfApproved, isRecorded } from "@hr/rules/attendance/stored-punch";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../context/context.ts";
import type { Db } from "../../database/database.ts";
import { translatedDate } from "../../translated.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { loadPunchesWithNeighbours, updatePunchesOfDay, type MemberDay } from "./punches.ts";
import { endRequest, selectRequests } from "./requests.ts";

/** Runs under the lock that the approval took on the requester. */
export async function settleAttendanceRequest(context: MemberContext, id: string, outcome: Outcome): Promise<void> {
  const { db } = context;
  const request = await selectRequests(db)
    .innerJoin("members", "members.id", "request.memberId")
    .select("members.name")
    .where("request.id", "=", id)
    .executeTakeFirstOrThrow();

  await endRequest(db, request, outcome);
  if (outcome === "approved") await applyChanges(context, request, request.name);
  else await dropChanges(db, request);
}

async function applyChanges(context: MemberContext, day: MemberDay, name: string): Promise<void> {
  const { db } = context;
  const around = await loadPunchesWithNeighbours(db, day);
  const punches = around.filter(({ workDate }) => workDate === day.date);
  const after = punches.filter(countsIfApproved);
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
