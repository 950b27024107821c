import { displacedPunches, type HoldCause } from "@hr/rules/attendance/request";
import type { MemberContext } from "../../context/context.ts";
import { notify } from "../notifications/notify.ts";
import { heldPunchNotice } from "./notices.ts";
import { loadPunchesOfDay, type NewPunch } from "./punches.ts";
import {
  markForRemoval,
  NO_SMART_WORKING_CHANGE,
  replaceWaitingRequest,
  requestPunches,
  submitRequest,
} from "./requests.ts";

/** Keeps a punch that cannot be recorded as an attendance request, with whatever already waits for its day. */
export async function holdPunch(context: MemberContext, punch: NewPunch, cause: HoldCause): Promise<void> {
  const { db } = context;
  const day = { memberId: punch.memberId, date: punch.workDate };
  const waiting = await replaceWaitingRequest(context, day);
  await requestPunches(db, [punch]);

  // What a person asked for stands as they wrote it.
  const correction = waiting?.cause === "correction" ? waiting : null;
  if (!correction) {
    const displacedIds = displacedPunches(await loadPunchesOfDay(db, day)).map(({ id }) => id);
    await markForRemoval(db, day, displacedIds);
  }

  const id = await submitRequest(
    context,
    day,
    correction ?? { ...(waiting ?? NO_SMART_WORKING_CHANGE), cause, reason: "" },
  );
  await notify(context, [punch.memberId], heldPunchNotice(id, cause));
}
