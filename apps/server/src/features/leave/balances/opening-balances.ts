import { periodOfYear, type CalendarDate } from "@hr/rules/calendar/dates";
import { firstYearOf } from "@hr/rules/leave/account";
import type { AbsenceCategory } from "@hr/rules/leave/category";
import { sql } from "kysely";
import { lockMembers } from "../../../context/lock-member.ts";
import { batchesOf } from "../../../database/batches.ts";
import type { Db } from "../../../database/database.ts";

export interface OpeningBalance {
  memberId: string;
  addedOn: CalendarDate;
  category: AbsenceCategory;
  amount: number;
}

/** An account has one opening balance, on the first day of its ledger. A later one replaces it. */
export async function saveOpeningBalances(db: Db, balances: OpeningBalance[]): Promise<void> {
  const memberIds = balances.map(({ memberId }) => memberId);
  await lockMembers(db, memberIds);
  for (const batch of batchesOf(balances)) {
    await db
      .insertInto("leaveAdjustments")
      .values(
        batch.map(({ memberId, addedOn, category, amount }) => ({
          memberId,
          categoryId: category.id,
          amount,
          kind: "opening",
          date: periodOfYear(firstYearOf({ addedOn, category })).start,
          reason: "",
        })),
      )
      .onConflict((conflict) =>
        conflict
          .columns(["memberId", "categoryId"])
          .where("kind", "=", sql.lit("opening"))
          .doUpdateSet((eb) => ({ amount: eb.ref("excluded.amount") })),
      )
      .execute();
  }
}
