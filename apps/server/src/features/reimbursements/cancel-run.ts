import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../context/context.ts";
import type { Db } from "../../database/database.ts";
import { auditRun } from "./audit-run.ts";
import { moveRun } from "./move-run.ts";
import { selectPaymentsOfRun } from "./payment-queries.ts";
import type { Run } from "./run-queries.ts";

/** Its lines are due again. Its number is never used again, as the bank may have seen it. */
export async function cancelRun(context: MemberContext, id: string): Promise<string> {
  const run = await moveRun(context, id, "cancel");
  if (run.reopenedBy === context.member.id) await checkNotAPayee(context, id);
  await checkNoLaterCorrection(context.db, run);
  await auditRun(context, id, "cancelled");

  await context.db.deleteFrom("paymentLines").where("runId", "=", id).execute();
  await context.db.deleteFrom("companyPaidLines").where("runId", "=", id).execute();
  await context.runtime.effects.paymentRunCancelled(context, id);
  return id;
}

/** Whoever could both reopen and cancel a run that paid them could pay themselves twice. */
async function checkNotAPayee({ db, member }: MemberContext, runId: string): Promise<void> {
  const own = await selectPaymentsOfRun(db, runId).where("memberId", "=", member.id).executeTakeFirst();
  if (own && own.amount > 0) throw new Refusal("RUN_PAYS_ITS_REOPENER");
}

/** A later run's reversal would take back what no journal holds any more. */
async function checkNoLaterCorrection(db: Db, run: Run): Promise<void> {
  const booked = db.selectFrom("companyPaidLines").select("sourceId").where("runId", "=", run.id);
  const later = await db
    .selectFrom("companyPaidLines")
    .innerJoin("paymentRuns", "paymentRuns.id", "companyPaidLines.runId")
    .select("number")
    .where("sourceId", "in", booked)
    .where("number", ">", run.number)
    .orderBy("number", "desc")
    .limit(1)
    .executeTakeFirst();
  if (later) throw new Refusal("RUN_FOLLOWED", { values: later });
}
