import { sql } from "kysely";
import type { MemberContext, Organisation } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";

interface Settings extends Organisation {
  mealVouchersEnabled: boolean;
  smartWorkingEnabled: boolean;
  /** Amounts are stored without their currency, so another one would change what they mean. */
  currencyLocked: boolean;
}

// Approval rounds outlive a deleted expense, and so also stand for what was paid, booked and billed for it.
const HAS_AMOUNTS = sql<boolean>`(
  exists (select from expenses)
  or exists (select from approval_rounds where amount is not null)
  or exists (select from card_charges)
  or exists (select from trips)
  or exists (select from expense_policies)
  or exists (select from mileage_rates)
  or exists (select from currency_rates)
  or exists (select from allowance_rates)
  or exists (select from tax_free_limits)
  or exists (select from workflow_steps where amount_over is not null)
  or exists (select from projects where budget_amount is not null)
  or exists (select from billing_rates)
  or exists (select from cost_rates)
  or exists (select from billed_statements where hours_amount is not null)
)`;

export async function loadSettings({ db, member, organisation }: MemberContext): Promise<Settings> {
  requirePermission(member, "organisation.manage");
  const flags = await db.selectFrom("organisationFlags").selectAll().executeTakeFirstOrThrow();
  const { currencyLocked } = await db.selectNoFrom(HAS_AMOUNTS.as("currencyLocked")).executeTakeFirstOrThrow();
  return { ...organisation, ...flags, currencyLocked };
}
