import type { Rights } from "@hr/rules/accounts/access";
import { rightsOf, rolesManagedBy, type RoleChoice } from "@hr/rules/people/role-choice";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import { anyOf } from "../../database/sql.ts";

/** The rights that a choice of role stands for. Refuses a role that the member may not give. */
export async function resolveRole({ db, member }: MemberContext, choice: RoleChoice): Promise<Rights> {
  if (!rolesManagedBy(member).includes(choice.role)) throw notAllowed();

  const rights = rightsOf(choice);
  const sites = await db.selectFrom("sites").select("id").where("id", "=", anyOf(rights.managedSiteIds)).execute();
  if (sites.length < rights.managedSiteIds.length) throw notAllowed();
  return rights;
}
