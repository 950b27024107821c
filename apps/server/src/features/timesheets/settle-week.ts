import type { Outcome } from "@hr/rules/approvals/subjects";
import type { MemberContext } from "../../context/context.ts";
import { moveWeek } from "./move-week.ts";

export async function settleWeek({ db }: MemberContext, id: string, outcome: Outcome): Promise<void> {
  const week = await db
    .selectFrom("timesheetWeeks")
    .select(["memberId", "weekStart"])
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  await moveWeek(db, week, outcome);
}
