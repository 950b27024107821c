import { sql } from "kysely";
import type { Db } from "../../database/database.ts";

/** The name that anyone in the company last gave this seller. One that was typed wins over one that was only accepted. */
export async function findRememberedMerchant(db: Db, vatNumber: string): Promise<string | undefined> {
  const purchase = await db
    .selectFrom("receipts")
    .innerJoin("expenses", "expenses.id", "receipts.expenseId")
    .select("merchant")
    .where("sellerVatNumber", "=", vatNumber)
    .where("replaced", "=", false)
    .where("merchant", "!=", "")
    .where(sql<boolean>`'merchant' != all(untouched)`)
    .orderBy(sql`merchant is distinct from findings ->> 'merchant'`, "desc")
    .orderBy("receipts.position", "desc")
    .limit(1)
    .executeTakeFirst();
  return purchase?.merchant;
}
