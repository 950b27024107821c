import { randomUUID } from "node:crypto";
import type { CorrectionInput } from "@hr/rules/attendance/correction";
import { planCorrection } from "@hr/rules/attendance/plan-correction";
import { Refusal } from "@hr/rules/refusals/refusal";
import { plannedDay } from "@hr/rules/schedules/planned-day";
import type { MemberContext } from "../../context/context.ts";
import { notify } from "../notifications/notify.ts";
import { lockDayToChange } from "./day-to-change.ts";
import { requestedForYouNotice } from "./notices.ts";
import { loadPunchesWithNeighbours, type NewPunch } from "./punches.ts";
import {
  markForRemoval,
  NO_SMART_WORKING_CHANGE,
  replaceWaitingRequest,
  requestPunches,
  submitRequest,
} from "./requests.ts";

export async function requestCorrection(context: MemberContext, input: CorrectionInput): Promise<string> {
  const { db, member, now } = context;
  const memberId = input.memberId ?? member.id;
  const day = { memberId, date: input.date };
  const { timeZone, calendar } = await lockDayToChange(context, day);
  const { employed, hours } = plannedDay(calendar, day.date);
  // Outside employment, punches can only be taken away.
  if (!employed && input.punches.some(({ time }) => time !== "")) throw new Refusal("DAY_OUTSIDE_EMPLOYMENT");

  const punches = await loadPunchesWithNeighbours(db, day);
  const { added, removedIds } = planCorrection(input, { punches, intervals: hours.intervals, timeZone, now });
  const rows = added.map((punch): NewPunch => ({
    ...punch,
    id: randomUUID(),
    memberId,
    source: "correction",
    receivedAt: now,
    deviceAt: null,
  }));

  const waiting = await replaceWaitingRequest(context, day);
  await requestPunches(db, rows);
  await markForRemoval(db, day, removedIds);
  const id = await submitRequest(context, day, {
    ...(waiting ?? NO_SMART_WORKING_CHANGE),
    cause: "correction",
    reason: input.reason,
  });

  if (memberId !== member.id) await notify(context, [memberId], requestedForYouNotice(id, member.name));
  return id;
}
