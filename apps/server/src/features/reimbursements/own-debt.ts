import type { MinorUnits } from "@hr/rules/money/currency";
import { sumOf } from "@hr/rules/sum";
import type { MemberContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";

/** What the member's latest payment left them owing, less what they have paid back since. */
export async function loadOwnDebt({ db, member }: MemberContext): Promise<MinorUnits> {
  requirePermission(member, "payments.view");
  const payments = await db
    .selectFrom("payments")
    .innerJoin("paymentRuns as run", "run.id", "payments.runId")
    .select(["owedAfter", "repayments"])
    .where("memberId", "=", member.id)
    .where("run.status", "=", "paid")
    .orderBy("run.number")
    .execute();
  const recorded = await db.selectFrom("repayments").select("amount").where("memberId", "=", member.id).execute();

  const paidBackSince = sumOf(recorded, ({ amount }) => amount) - sumOf(payments, ({ repayments }) => repayments);
  return Math.max((payments.at(-1)?.owedAfter ?? 0) - paidBackSince, 0);
}
