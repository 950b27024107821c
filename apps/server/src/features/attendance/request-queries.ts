import { countsIfApproved, isRecorded } from "@hr/rules/attendance/stored-punch";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import { requireViewOfRequest } from "../approvals/require-view.ts";
import { loadPunchesOfDay, loadPunchesWithNeighbours, type PunchRecord } from "./punches.ts";
import { selectRequests, type AttendanceRequest } from "./requests.ts";

interface RequestDetail extends AttendanceRequest {
  /** Null when it was the person themselves. */
  raisedByName: string | null;
  before: PunchRecord[];
  after: PunchRecord[];
}

export async function loadRequestDetail(context: MemberContext, id: string): Promise<RequestDetail> {
  const { db } = context;
  const { punchIdsBefore, punchIdsAfter, ...request } = await selectRequests(db)
    .leftJoin("members as raiser", (join) =>
      join.onRef("raiser.id", "=", "request.raisedBy").onRef("raiser.id", "!=", "request.memberId"),
    )
    .select(["raiser.name as raisedByName", "punchIdsBefore", "punchIdsAfter"])
    .where("request.id", "=", id)
    .executeTakeFirstOrThrow(notAllowed);
  await requireViewOfRequest(context, "attendance", request);

  if (request.status === "submitted") {
    const ofDay = await loadPunchesOfDay(db, request);
    return { ...request, before: ofDay.filter(isRecorded), after: ofDay.filter(countsIfApproved) };
  }

  // A punch may have passed to another work day since.
  const punches = await loadPunchesWithNeighbours(db, request);
  return {
    ...request,
    before: punches.filter((punch) => punchIdsBefore.includes(punch.id)),
    after: punches.filter((punch) => punchIdsAfter.includes(punch.id)),
  };
}
