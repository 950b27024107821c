import { Refusal } from "@hr/rules/refusals/refusal";
import type { Db } from "../../database/database.ts";

/** An erased person has no IBAN and no payroll number, so their run can never be paid again. */
export async function checkNoPayeeIsErased(db: Db, runId: string): Promise<void> {
  const erased = await db
    .selectFrom("payments")
    .innerJoin("members", "members.id", "payments.memberId")
    .select("members.id")
    .where("runId", "=", runId)
    .where("erasedAt", "is not", null)
    .limit(1)
    .executeTakeFirst();
  if (erased) throw new Refusal("RUN_HAS_ERASED_PERSON");
}
