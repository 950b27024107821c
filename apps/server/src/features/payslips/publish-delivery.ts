import type { Translated } from "@hr/rules/language";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../context/context.ts";
import { lockOrganisation } from "../../context/lock-organisation.ts";
import { jsonb } from "../../database/sql.ts";
import { removeFilesJob } from "../../files/remove-files-job.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { isOutdated, lockDelivery, sourceKey, type Delivery } from "./deliveries.ts";
import { HAS_SAME_FILE, selectDocuments } from "./documents.ts";
import { tellOwners } from "./tell-owners.ts";

export async function publishDelivery(context: MemberContext, id: string, revision: number): Promise<boolean> {
  const { db, now, organisation } = context;
  const delivery = await lockDelivery(context, id, ["draft"]);
  if (delivery.revision !== revision) throw new Refusal("DELIVERY_CHANGED");

  // Meanwhile nobody changes a codice fiscale, or publishes a second upload of the same file.
  await lockOrganisation(db);
  if (await isOutdated(db, delivery)) throw new Refusal("DELIVERY_OUTDATED");

  const repeats = await db
    .deleteFrom("personalDocuments")
    .where("deliveryId", "=", id)
    .where(HAS_SAME_FILE)
    .returning("storageKey")
    .execute();
  const documents = await selectDocuments(db).where("deliveryId", "=", id).execute();
  if (documents.length === 0) throw new Refusal("NOTHING_TO_DELIVER");

  await db.updateTable("personalDocuments").set({ publishedAt: now }).where("deliveryId", "=", id).execute();
  await db
    .updateTable("deliveries")
    .set({ status: "published", pageCodes: jsonb([]) })
    .where("id", "=", id)
    .execute();
  await removeFilesJob.enqueue(context, [
    sourceKey(organisation.id, id),
    ...repeats.map(({ storageKey }) => storageKey),
  ]);

  const { en, it } = delivery.title;
  await recordAudit(context, {
    topic: "payroll",
    memberId: delivery.recipientId,
    summary: { en: `Published “${en}”`, it: `Ha pubblicato “${it}”` },
    changes: [{ label: { en: "People", it: "Persone" }, before: null, after: documents.length }],
  });
  await tellOwners(context, documents, announcementOf(delivery, organisation.name));
  return true;
}

/** A title that someone typed may be private, so it stays out of e-mail and push. */
function announcementOf({ kind, title }: Delivery, company: string): Translated {
  if (kind === "other")
    return { en: `${company} has sent you a document.`, it: `${company} ti ha inviato un documento.` };
  return { en: `${company} has sent you “${title.en}”.`, it: `${company} ti ha inviato “${title.it}”.` };
}
