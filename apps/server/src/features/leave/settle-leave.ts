import type { Outcome } from "@hr/rules/approvals/subjects";
import { nextLeaveStatus } from "@hr/rules/leave/lifecycle";
import type { MemberContext } from "../../context/context.ts";
import { loadLeave } from "./leave-records.ts";
import { recountAround } from "./recount-leave.ts";

export async function settleLeave({ db }: MemberContext, id: string, outcome: Outcome): Promise<void> {
  const leave = await loadLeave(db, id);

  await db
    .updateTable("leaveRequests")
    .set({ status: nextLeaveStatus(leave.status, outcome) })
    .where("id", "=", id)
    .execute();
  if (outcome !== "approved" || leave.kind === "sickness") await recountAround(db, leave);
}
