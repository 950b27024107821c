import { can } from "@hr/rules/accounts/access";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import type { Db } from "../../database/database.ts";

export interface ProjectFlags {
  seesRevenue: boolean;
  leadsProjects: boolean;
}

// A billed statement keeps its rates, also once they have all been deleted.
const USES_BILLING_RATES = sql<boolean>`(
  exists (select from billing_rates)
  or exists (select from billed_statements where hours_amount is not null and undone_at is null)
)`;

export async function usesBillingRates(db: Db): Promise<boolean> {
  const { inUse } = await db.selectNoFrom(USES_BILLING_RATES.as("inUse")).executeTakeFirstOrThrow();
  return inUse;
}

export async function loadProjectFlags({ db, member }: MemberContext): Promise<ProjectFlags> {
  const { usesRates, leadsProjects } = await db
    .selectNoFrom([
      USES_BILLING_RATES.as("usesRates"),
      sql<boolean>`exists (select from projects where lead_id = ${member.id} and active)`.as("leadsProjects"),
    ])
    .executeTakeFirstOrThrow();
  return { seesRevenue: usesRates && can(member, "billingRates.manage"), leadsProjects };
}
