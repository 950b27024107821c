import type { MemberContext } from "../../context/context.ts";
import { requireHr } from "../../context/permissions.ts";
import { recordAudit } from "../organisation/audit.ts";
import { loadPerson } from "./queries.ts";

export async function reactivatePerson(context: MemberContext, id: string): Promise<void> {
  requireHr(context.member);

  const { name, role, status } = await loadPerson(context, id);
  if (status !== "deactivated") return;
  await context.db.updateTable("members").set({ active: true }).where("id", "=", id).execute();
  if (role === "hr") await context.runtime.effects.hrJoined(context, id);
  await recordAudit(context, {
    topic: "people",
    memberId: id,
    summary: { en: `Reactivated ${name}`, it: `Ha riattivato ${name}` },
  });
}
