import type { MemberContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { loadDelivery } from "./deliveries.ts";
import { downloadOf, selectDocuments } from "./documents.ts";

/** A person's file, for whoever delivers it. That is audited, and does not count as the person opening it. */
export async function inspectDocument(context: MemberContext, id: string): Promise<{ name: string; link: string }> {
  const { deliveryId, memberId, name, title, storageKey } = await selectDocuments(context.db)
    .where("personalDocuments.id", "=", id)
    .executeTakeFirstOrThrow(notAllowed);
  await loadDelivery(context, deliveryId);

  await recordAudit(context, {
    topic: "payroll",
    memberId,
    summary: { en: `Opened “${title.en}” of ${name}`, it: `Ha aperto “${title.it}” di ${name}` },
  });
  return downloadOf(context.runtime, storageKey, [title[context.member.language], name]);
}
