import { can } from "@hr/rules/accounts/access";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import type { Db } from "../../database/database.ts";

// A billed statement keeps its rates, also once they have all been deleted.
export const USES_BILLING_RATES = sql<boolean>`(
  exists (select from billing_rates)
  or exists (select from billed_statements where hours_amount is not null and undone_at is null)
)`;

export async function usesBillingRates(db: Db): Promise<boolean> {
  const { inUse } = await db.selectNoFrom(USES_BILLING_RATES.as("inUse")).executeTakeFirstOrThrow();
  return inUse;
}

export async function seesRevenue({ db, member }: MemberContext): Promise<boolean> {
  return can(member, "billingRates.manage") && (await usesBillingRates(db));
}
