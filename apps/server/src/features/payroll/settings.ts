import { DEFAULT_PAYROLL_SETTINGS, SETTING_LABELS, type PayrollSettings } from "@hr/rules/payroll/pay-codes";
import type { MemberContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { changesOf, recordAudit } from "../organisation/audit/audit.ts";

export async function loadPayrollSettings(db: Db): Promise<PayrollSettings> {
  return (await db.selectFrom("payrollSettings").selectAll().executeTakeFirst()) ?? DEFAULT_PAYROLL_SETTINGS;
}

export function loadPayrollSettingsToEdit({ db, member }: MemberContext): Promise<PayrollSettings> {
  requirePermission(member, "payroll.manage");
  return loadPayrollSettings(db);
}

export async function savePayrollSettings(context: MemberContext, settings: PayrollSettings): Promise<boolean> {
  const before = await loadPayrollSettingsToEdit(context);

  await context.db
    .insertInto("payrollSettings")
    .values(settings)
    .onConflict((conflict) => conflict.column("orgId").doUpdateSet(settings))
    .execute();
  await recordAudit(context, {
    topic: "payroll",
    summary: { en: "Changed the pay codes", it: "Ha modificato i codici paghe" },
    changes: changesOf(SETTING_LABELS, before, settings),
  });
  return true;
}
