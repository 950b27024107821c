import type { OpeningBalance } from "@hr/rules/leave/opening-balance";
import { lockMembers } from "../../../context/lock-member.ts";
import { batchesOf } from "../../../database/batches.ts";
import type { Db } from "../../../database/database.ts";

interface AccountOpening extends OpeningBalance {
  memberId: string;
  categoryId: string;
}

/** An account has one opening balance. A later one replaces it. */
export async function saveOpeningBalances(db: Db, balances: AccountOpening[]): Promise<void> {
  const memberIds = balances.map(({ memberId }) => memberId);
  await lockMembers(db, memberIds);
  for (const batch of batchesOf(balances)) {
    await db
      .insertInto("openingBalances")
      .values(batch)
      .onConflict((conflict) =>
        conflict.columns(["memberId", "categoryId"]).doUpdateSet((eb) => ({
          date: eb.ref("excluded.date"),
          amount: eb.ref("excluded.amount"),
          taken: eb.ref("excluded.taken"),
          earnsFrom: eb.ref("excluded.earnsFrom"),
        })),
      )
      .execute();
  }
}
