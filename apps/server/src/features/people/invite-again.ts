import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../context/context.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { enqueueInvitations } from "./invitation-mail.ts";
import { loadPersonToChange } from "./queries.ts";

export async function inviteAgain(context: MemberContext, id: string): Promise<void> {
  const { db, now } = context;

  const person = await loadPersonToChange(context, id);
  if (person.status === "joined" || person.status === "deactivated" || !person.email)
    throw new Refusal("NOT_INVITABLE");
  await db.updateTable("members").set({ invitedAt: now }).where("id", "=", id).execute();
  await enqueueInvitations(context, [person]);
  await recordAudit(context, {
    topic: "people",
    memberId: id,
    summary: { en: `Invited ${person.name}`, it: `Ha invitato ${person.name}` },
  });
}
