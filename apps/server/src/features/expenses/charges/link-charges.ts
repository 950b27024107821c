import { randomUUID } from "node:crypto";
import { amountsIn, type ChargeFacts } from "@hr/rules/cards/charge";
import { isEditable } from "@hr/rules/expenses/lifecycle";
import type { ExpenseLine } from "@hr/rules/expenses/review";
import { sql } from "kysely";
import type { OrganisationContext } from "../../../context/context.ts";
import { anyOf, jsonb } from "../../../database/sql.ts";
import { deleteUntouchedDrafts } from "./charge-drafts.ts";
import { followNewAmounts } from "./follow-new-amounts.ts";

interface Link {
  charge: ChargeFacts & { id: string };
  expense: Pick<ExpenseLine, "id" | "status" | "amount" | "currency" | "amountBase" | "paidBy">;
}

/** Gives each expense its charge, and the amount that was charged. The caller has locked their owners. */
export async function linkCharges(context: OrganisationContext, links: Link[]): Promise<void> {
  const { db } = context;
  if (links.length === 0) return;
  await deleteUntouchedDrafts(
    db,
    links.map(({ charge }) => charge.id),
  );

  const changes = links.map(({ charge, expense }) => {
    const hasNewPayer = expense.paidBy !== "companyCard";
    const isChanged = hasNewPayer || expense.amountBase !== charge.amountBase;
    return {
      id: expense.id,
      chargeId: charge.id,
      amount: amountsIn(charge, expense.currency)[0] ?? expense.amount,
      amountBase: charge.amountBase,
      isChanged,
      // A draft keeps its revision where it can, so that an edit which is under way does not become stale.
      revision: hasNewPayer || (isChanged && !isEditable(expense)) ? randomUUID() : null,
    };
  });
  const { rows } = await sql<{ id: string; memberId: string; isChanged: boolean }>`
    update expenses set
      before_charge = jsonb_build_object(
        'amount', expenses.amount, 'amount_base', amount_base, 'table_rate', table_rate, 'rate_override', rate_override,
        'paid_by', paid_by, 'payment_method', payment_method
      ),
      charge_id = new."chargeId", paid_by = 'companyCard', payment_method = 'card',
      amount = new.amount, amount_base = new."amountBase", table_rate = null, rate_override = null,
      untouched = array_remove(array_remove(untouched, 'amount'), 'currency'),
      revision = coalesce(new.revision, expenses.revision)
    from jsonb_to_recordset(${jsonb(changes)})
      as new (id uuid, "chargeId" uuid, amount bigint, "amountBase" bigint, "isChanged" boolean, revision uuid)
    where expenses.id = new.id
    returning expenses.id, member_id, "isChanged"
  `.execute(db);
  await followNewAmounts(
    context,
    rows.filter(({ isChanged }) => isChanged),
  );
}

const AMOUNT_BEFORE = sql`(before_charge -> 'amount')::numeric`;

/** Splits that would leave nothing of the former amount shrink with it, and so keep their share of the expense. */
const SPLITS_WITHIN_AMOUNT_BEFORE = sql`(
  select case
    when abs(sum((split -> 'amount')::numeric)) >= abs(${AMOUNT_BEFORE}) then jsonb_agg(
      split || jsonb_build_object('amount', trunc((split -> 'amount')::numeric * ${AMOUNT_BEFORE} / amount))
      order by position
    )
    else splits
  end
  from jsonb_array_elements(splits) with ordinality as part (split, position)
)`;

/** The expenses of these charges stand alone again, with the amounts and the payer that they had before. */
export async function unlinkCharges(context: OrganisationContext, chargeIds: string[]): Promise<void> {
  await deleteUntouchedDrafts(context.db, chargeIds);

  const { rows } = await sql<{ id: string; memberId: string }>`
    update expenses set
      charge_id = null, before_charge = null, revision = gen_random_uuid(), splits = ${SPLITS_WITHIN_AMOUNT_BEFORE},
      (amount, amount_base, table_rate, rate_override, paid_by, payment_method) = (
        select amount, amount_base, table_rate, rate_override, paid_by, payment_method
        from jsonb_populate_record(expenses, before_charge)
      )
    where charge_id = ${anyOf(chargeIds)}
    returning id, member_id
  `.execute(context.db);
  await followNewAmounts(context, rows);
}
