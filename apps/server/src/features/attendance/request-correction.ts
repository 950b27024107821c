import { randomUUID } from "node:crypto";
import type { CorrectionInput } from "@hr/rules/attendance/correction";
import { planCorrection } from "@hr/rules/attendance/plan-correction";
import type { MemberContext } from "../../context/context.ts";
import { notify } from "../notifications/notify.ts";
import { lockDayToChange } from "./day-to-change.ts";
import { requestedForYouNotice } from "./notices.ts";
import { loadPunchesWithNeighbours, type NewPunch } from "./punches.ts";
import { markForRemoval, replaceWaitingRequest, requestPunches, submitRequest } from "./requests.ts";

export async function requestCorrection(context: MemberContext, input: CorrectionInput): Promise<string> {
  const { db, member, now } = context;
  const memberId = input.memberId ?? member.id;
  const day = { memberId, date: input.date };
  const { timeZone } = await lockDayToChange(context, day);

  const punches = await loadPunchesWithNeighbours(db, day);
  const { added, removedIds } = planCorrection(input, { punches, timeZone, now });
  const rows = added.map((punch): NewPunch => ({
    ...punch,
    id: randomUUID(),
    memberId,
    source: "correction",
    receivedAt: now,
    deviceAt: null,
  }));

  await replaceWaitingRequest(context, day);
  await requestPunches(db, rows);
  await markForRemoval(db, day, removedIds);
  const id = await submitRequest(context, day, { cause: "correction", reason: input.reason });

  if (memberId !== member.id) await notify(context, [memberId], requestedForYouNotice(id, member.name));
  return id;
}
