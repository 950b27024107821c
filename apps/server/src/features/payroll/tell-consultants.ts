import type { OrganisationContext } from "../../context/context.ts";
import { notify, type Notice } from "../notifications/notify.ts";

export async function tellConsultants(context: OrganisationContext, notice: Notice): Promise<void> {
  const consultants = await context.db.selectFrom("members").select("id").where("role", "=", "payroll").execute();
  const memberIds = consultants.map(({ id }) => id);
  await notify(context, memberIds, notice);
}
