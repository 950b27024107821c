import type { Role } from "@hr/rules/accounts/roles";
import type { OrganisationContext } from "../../context/context.ts";
import { notify, type Notice } from "./notify.ts";

export async function notifyRole(context: OrganisationContext, role: Role, notice: Notice): Promise<void> {
  const members = await context.db.selectFrom("members").select("id").where("role", "=", role).execute();
  const memberIds = members.map(({ id }) => id);
  await notify(context, memberIds, notice);
}
