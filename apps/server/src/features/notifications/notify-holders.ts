import { rolesWith } from "@hr/rules/accounts/access";
import type { Permission } from "@hr/rules/accounts/permissions";
import type { OrganisationContext } from "../../context/context.ts";
import { notify, type Notice } from "./notify.ts";

/** Tells everyone whose role grants the permission over the whole company. */
export async function notifyHolders(
  context: OrganisationContext,
  permission: Permission,
  notice: Notice,
): Promise<void> {
  const roles = rolesWith(permission, "everyone");
  const members = await context.db.selectFrom("members").select("id").where("role", "in", roles).execute();
  const memberIds = members.map(({ id }) => id);
  await notify(context, memberIds, notice);
}
