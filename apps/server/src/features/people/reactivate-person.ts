import type { MemberContext } from "../../context/context.ts";
import { requireHr } from "../../context/permissions.ts";
import { recordAudit } from "../organisation/audit.ts";
import { loadPerson } from "./queries.ts";

export async function reactivatePerson(context: MemberContext, id: string): Promise<void> {
  requireHr(context.member);

  const { name, status } = await loadPerson(context, id);
  if (status !== "deactivated") return;
  await context.db.updateTable("members").set({ active: true }).where("id", "=", id).execute();
  await recordAudit(context, { topic: "people", summary: { en: `Reactivated ${name}`, it: `Ha riattivato ${name}` } });
}
