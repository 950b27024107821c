import { isEditable } from "@hr/rules/expenses/lifecycle";
import type { Translated } from "@hr/rules/language";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { anyOf } from "../../database/sql.ts";
import { unlinkCharges } from "../expenses/charges/link-charges.ts";
import { selectExpenses } from "../expenses/select-expenses.ts";
import { recordNewPayer } from "./record-new-payer.ts";

const REASON: Translated = { en: "Not paid with the company card", it: "Non pagata con la carta aziendale" };

/** Takes these charges from their expenses. One that was a claim before its match is owed to its owner again. */
export async function unmatch(context: MemberContext, chargeIds: string[]): Promise<void> {
  const formerClaims = await selectExpenses(context.db)
    .where("chargeId", "=", anyOf(chargeIds))
    .where(sql<boolean>`before_charge ->> 'paid_by' = 'employee'`)
    .execute();
  const submitted = formerClaims.filter((claim) => !isEditable(claim));
  if (submitted.some(({ memberId }) => memberId === context.member.id)) throw new Refusal("OWN_CHARGE");

  await unlinkCharges(context, chargeIds);
  for (const claim of submitted) await recordNewPayer(context, claim, REASON);
}
