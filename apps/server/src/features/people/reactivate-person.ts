import type { MemberContext } from "../../context/context.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { loadPersonToChange } from "./queries.ts";

export async function reactivatePerson(context: MemberContext, id: string): Promise<void> {
  const { name, status } = await loadPersonToChange(context, id);
  if (status !== "deactivated") return;
  await context.db.updateTable("members").set({ active: true }).where("id", "=", id).execute();
  await context.runtime.effects.rightsChanged(context, id);
  await recordAudit(context, {
    topic: "people",
    memberId: id,
    summary: { en: `Reactivated ${name}`, it: `Ha riattivato ${name}` },
  });
}
