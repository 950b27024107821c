import { sql } from "kysely";
import type { MemberContext, Organisation } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";

interface Settings extends Organisation {
  mealVouchersEnabled: boolean;
  smartWorkingEnabled: boolean;
  /** Expenses and hourly rates keep their amounts in the accounting currency, so another would change what they mean. */
  currencyLocked: boolean;
}

const HAS_AMOUNTS = sql<boolean>`(
  exists (select from expenses)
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
