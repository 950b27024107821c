import type { Outcome } from "@hr/rules/approvals/subjects";
import { nextLeaveStatus } from "@hr/rules/leave/lifecycle";
import type { MemberContext } from "../../context/context.ts";

export async function settleLeave({ db }: MemberContext, id: string, outcome: Outcome): Promise<void> {
  const { status } = await db
    .selectFrom("leaveRequests")
    .select("status")
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  await db
    .updateTable("leaveRequests")
    .set({ status: nextLeaveStatus(status, outcome) })
    .where("id", "=", id)
    .execute();
}
