import type { MemberContext, Organisation } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";

interface Settings extends Organisation {
  mealVouchersEnabled: boolean;
  smartWorkingEnabled: boolean;
  /** Expenses keep their amounts in the accounting currency, so another would change what they mean. */
  currencyLocked: boolean;
}

export async function loadSettings({ db, member, organisation }: MemberContext): Promise<Settings> {
  requirePermission(member, "organisation.manage");
  const flags = await db.selectFrom("organisationFlags").selectAll().executeTakeFirstOrThrow();
  const expense = await db.selectFrom("expenses").select("id").limit(1).executeTakeFirst();
  return { ...organisation, ...flags, currencyLocked: expense !== undefined };
}
