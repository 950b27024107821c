import { can } from "@hr/rules/accounts/access";
import type { MemberContext } from "../../../context/context.ts";
import { lockOrganisation } from "../../../context/lock-organisation.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { announceChange } from "../../../live/announce.ts";
import { recordAudit } from "../../organisation/audit/audit.ts";

const ALLOWED = {
  en: "Let the payroll consultant keep the numbers and codes",
  it: "Ha permesso al consulente del lavoro di gestire matricole e codici",
};
const STOPPED = {
  en: "Stopped the payroll consultant from keeping the numbers and codes",
  it: "Ha tolto al consulente del lavoro la gestione di matricole e codici",
};

export async function consultantKeepsCodes({ db, member }: MemberContext): Promise<boolean> {
  requirePermission(member, "payroll.view");
  const settings = await db.selectFrom("payrollSettings").select("consultantKeepsCodes").executeTakeFirst();
  return settings?.consultantKeepsCodes ?? false;
}

export async function mayKeepCodes(context: MemberContext): Promise<boolean> {
  if (can(context.member, "payroll.manage")) return true;
  return can(context.member, "payroll.receive") && consultantKeepsCodes(context);
}

export async function letConsultantKeepCodes(context: MemberContext, allowed: boolean): Promise<boolean> {
  const { db, member, organisation } = context;
  requirePermission(member, "payroll.manage");

  await lockOrganisation(db);
  if (allowed === (await consultantKeepsCodes(context))) return allowed;
  await db
    .insertInto("payrollSettings")
    .values({ companyCode: "", consultantKeepsCodes: allowed })
    .onConflict((conflict) => conflict.column("orgId").doUpdateSet({ consultantKeepsCodes: allowed }))
    .execute();
  await recordAudit(context, { topic: "payroll", summary: allowed ? ALLOWED : STOPPED });
  await announceChange(db, [organisation.id]);
  return allowed;
}
