import { can, rolesWith } from "@hr/rules/accounts/access";
import type { Member, MemberContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";

export function loadConsultants(db: Db): Promise<Pick<Member, "id" | "language">[]> {
  return db
    .selectFrom("members")
    .select(["id", "language"])
    .where("role", "in", rolesWith("payroll.receive"))
    .where("active", "=", true)
    .execute();
}

export async function hasConsultant({ db, member }: MemberContext): Promise<boolean> {
  if (!can(member, "payroll.manage") && !can(member, "payments.manage")) throw notAllowed();
  return (await loadConsultants(db)).length > 0;
}
