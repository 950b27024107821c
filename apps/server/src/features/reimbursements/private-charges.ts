import { sql, type Expression } from "kysely";
import type { Db } from "../../database/database.ts";
import type { PaymentLine } from "./expense-lines.ts";

/** What is private is owed back once. If a run has deducted a charge that is private no more, the next gives it back. */
export async function loadPrivateChargeLines(db: Db, people: Expression<{ id: string }>): Promise<PaymentLine[]> {
  const { rows } = await sql<Pick<PaymentLine, "sourceId" | "memberId" | "date" | "description" | "amount">>`
    select source_id, member_id, date, description, sum(amount)::bigint as amount
    from (
      select id, member_id, date, merchant, -amount_base from card_charges where resolution = 'private'
      union all
      select source_id, member_id, date, description, -amount
      from payment_lines where kind = 'privateCharge' and revision is null
    ) as entry (source_id, member_id, date, description, amount)
    where member_id in ${people}
    group by source_id, member_id, date, description
    having sum(amount) <> 0
    order by date, source_id
  `.execute(db);
  return rows.map((row) => ({ ...row, kind: "privateCharge", revision: null, categoryId: null, shares: [] }));
}
