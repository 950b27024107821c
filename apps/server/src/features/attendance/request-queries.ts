import { countsIfApproved, isRecorded } from "@hr/rules/attendance/stored-punch";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import { requireViewOfRequest } from "../approvals/require-view.ts";
import { loadPunchesOfDay, type PunchRecord } from "./punches.ts";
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

  const punches = await loadPunchesOfDay(db, request);
  if (request.status === "submitted") {
    return { ...request, before: punches.filter(isRecorded), after: punches.filter(countsIfApproved) };
  }
  return {
    ...request,
    before: punches.filter((punch) => punchIdsBefore.includes(punch.id)),
    after: punches.filter((punch) => punchIdsAfter.includes(punch.id)),
  };
}
