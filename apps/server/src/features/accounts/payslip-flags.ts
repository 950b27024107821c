import type { Area } from "@hr/rules/organisation/areas";
import type { MemberContext } from "../../context/context.ts";
import { mayDeliver } from "../../context/deliverers.ts";
import type { FormerMembership } from "./former-memberships.ts";

export interface PayslipFlags {
  deliversPayslips: boolean;
  getsDocuments: boolean;
}

export async function loadPayslipFlags(
  context: MemberContext,
  areas: Area[],
  formerMemberships: FormerMembership[],
): Promise<PayslipFlags> {
  const isOn = areas.includes("payslips");
  return {
    deliversPayslips: isOn && (await mayDeliver(context)),
    getsDocuments: (isOn && context.member.employed) || formerMemberships.length > 0 || (await hasDocuments(context)),
  };
}

async function hasDocuments({ db, member }: MemberContext): Promise<boolean> {
  const document = await db
    .selectFrom("personalDocuments")
    .select("id")
    .where("memberId", "=", member.id)
    .where("publishedAt", "is not", null)
    .limit(1)
    .executeTakeFirst();
  return document !== undefined;
}
