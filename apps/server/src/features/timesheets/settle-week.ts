import type { Outcome } from "@hr/rules/approvals/subjects";
import type { MemberContext } from "../../context/context.ts";
import { moveWeek } from "./move-week.ts";
import { findWeek, lockWeek } from "./queries.ts";

export async function settleWeek({ db }: MemberContext, id: string, outcome: Outcome): Promise<void> {
  const { memberId, weekStart } = await findWeek(db, id);
  await moveWeek(db, await lockWeek(db, memberId, weekStart), outcome);
}
