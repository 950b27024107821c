import type { LeaveOnDaysInput } from "@hr/rules/attendance/grid/batches";
import type { MemberContext } from "../../../context/context.ts";
import { cancelEnteredLeave, enterLeaveOnDates, type EnteredLeave } from "../../leave/leave-of-many.ts";
import type { MemberDay } from "../punches.ts";
import { recordBatch, type BatchedDay } from "./batch-records.ts";
import { lockDays } from "./lock-days.ts";

/** Enters whole days of leave for other people: on all of these days, or none. Gives the batch's id. */
export async function recordLeave(context: MemberContext, input: LeaveOnDaysInput): Promise<string> {
  const days = await lockDays(context, "leave", input.days);
  const entered = await enterLeaveOnDates(context, days, input);
  const recorded = entered.flatMap(({ id, memberId, start, end }) =>
    days
      .filter((day) => day.memberId === memberId && start <= day.date && day.date <= end)
      .map((day): BatchedDay<EnteredLeave> => ({ ...day, change: { id, start, end } })),
  );
  return recordBatch(context, { kind: "leave" }, recorded);
}

export async function undoLeave(context: MemberContext, days: BatchedDay<EnteredLeave>[]): Promise<MemberDay[]> {
  const cancelledIds = await cancelEnteredLeave(
    context,
    days.map(({ change }) => change),
  );
  return days.filter(({ change }) => cancelledIds.includes(change.id));
}
