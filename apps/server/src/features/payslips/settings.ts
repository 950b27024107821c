import type { MemberContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";
import { announceChange } from "../../live/announce.ts";
import { recordAudit } from "../organisation/audit/audit.ts";

export async function loadConsultantDelivers({ db, member }: MemberContext): Promise<boolean> {
  requirePermission(member, "payslips.manage");
  const settings = await db.selectFrom("payslipSettings").select("consultantDelivers").executeTakeFirst();
  return settings?.consultantDelivers ?? false;
}

export async function switchConsultantDelivery(context: MemberContext, consultantDelivers: boolean): Promise<boolean> {
  const { db, organisation } = context;
  if ((await loadConsultantDelivers(context)) === consultantDelivers) return true;

  await db
    .insertInto("payslipSettings")
    .values({ consultantDelivers })
    .onConflict((conflict) => conflict.column("orgId").doUpdateSet({ consultantDelivers }))
    .execute();
  await recordAudit(context, {
    topic: "settings",
    summary: consultantDelivers
      ? { en: "Allowed the consultant to deliver payslips", it: "Ha autorizzato il consulente a consegnare i cedolini" }
      : {
          en: "Stopped the consultant from delivering payslips",
          it: "Ha revocato al consulente la consegna dei cedolini",
        },
  });
  await announceChange(db, [organisation.id]);
  return true;
}
