import { randomUUID } from "node:crypto";
import { moneyOnReceipt, type ChargeFacts } from "@hr/rules/cards/charge";
import { sql } from "kysely";
import type { OrganisationContext } from "../../../context/context.ts";
import { batchesOf } from "../../../database/batches.ts";
import type { Db } from "../../../database/database.ts";
import { anyOf } from "../../../database/sql.ts";

/** A charge's draft starts with the charge's id as its revision, and its holder's first edit gives it another. */
export const IS_UNTOUCHED_CHARGE_DRAFT = sql<boolean>`(
  expenses.revision = expenses.charge_id and expenses.report_id is null
  and not exists (select from receipts where receipts.expense_id = expenses.id)
)`;

/** The caller has locked the holders. */
export async function addChargeDrafts(
  { db, now }: OrganisationContext,
  charges: (ChargeFacts & { id: string; memberId: string })[],
): Promise<void> {
  const drafts = charges.map((charge) => ({
    ...moneyOnReceipt(charge),
    id: randomUUID(),
    revision: charge.id,
    chargeId: charge.id,
    memberId: charge.memberId,
    createdAt: now,
    date: charge.date,
    merchant: charge.merchant,
    amountBase: charge.amountBase,
    paidBy: "companyCard" as const,
    untouched: ["merchant", "categoryId"],
  }));
  for (const batch of batchesOf(drafts)) await db.insertInto("expenses").values(batch).execute();
}

export async function deleteUntouchedDrafts(db: Db, chargeIds: string[]): Promise<void> {
  await db.deleteFrom("expenses").where("chargeId", "=", anyOf(chargeIds)).where(IS_UNTOUCHED_CHARGE_DRAFT).execute();
}
