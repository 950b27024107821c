import { can } from "@hr/rules/accounts/access";
import { sql } from "kysely";
import type { MemberContext } from "./context.ts";
import { notAllowed } from "./permissions.ts";

/** A consultant delivers payslips only while HR allows it and the area is on. */
export async function mayDeliver({ db, member }: MemberContext): Promise<boolean> {
  if (!can(member, "payslips.deliver")) return false;
  if (can(member, "payslips.manage")) return true;

  const allowed = await db
    .selectFrom(["payslipSettings", "organisationFlags"])
    .select("consultantDelivers")
    .where(sql<boolean>`'payslips' = any(areas)`)
    .executeTakeFirst();
  return allowed?.consultantDelivers === true;
}

export async function requireDeliverer(context: MemberContext): Promise<void> {
  if (!(await mayDeliver(context))) throw notAllowed();
}
