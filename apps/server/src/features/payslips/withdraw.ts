import type { MemberContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import { anyOf } from "../../database/sql.ts";
import { removeFilesJob } from "../../files/remove-files-job.ts";
import { recordAudit, recordAudits } from "../organisation/audit/audit.ts";
import { lockDelivery, sourceKey, type Delivery } from "./deliveries.ts";
import { selectDocuments } from "./documents.ts";
import { tellOwners } from "./tell-owners.ts";

const WAS_OPENED = { en: "Already opened", it: "Già aperto" };

/** For one that has not been published. */
export async function deleteDelivery(context: MemberContext, id: string): Promise<boolean> {
  const { db, organisation } = context;
  const { title, recipientId } = await lockDelivery(context, id, ["splitting", "failed", "draft"]);

  const drafts = await db
    .deleteFrom("personalDocuments")
    .where("deliveryId", "=", id)
    .returning("storageKey")
    .execute();
  await db.deleteFrom("deliveries").where("id", "=", id).execute();
  await removeFilesJob.enqueue(context, [
    sourceKey(organisation.id, id),
    ...drafts.map(({ storageKey }) => storageKey),
  ]);
  await recordAudit(context, {
    topic: "payroll",
    memberId: recipientId,
    summary: { en: `Deleted the draft “${title.en}”`, it: `Ha eliminato la bozza “${title.it}”` },
  });
  return true;
}

export async function withdrawDelivery(context: MemberContext, id: string): Promise<boolean> {
  await withdraw(context, await lockDelivery(context, id, ["published"]));
  await context.db.deleteFrom("deliveries").where("id", "=", id).execute();
  return true;
}

export async function withdrawDocument(context: MemberContext, id: string): Promise<boolean> {
  const { deliveryId } = await context.db
    .selectFrom("personalDocuments")
    .select("deliveryId")
    .where("id", "=", id)
    .executeTakeFirstOrThrow(notAllowed);
  await withdraw(context, await lockDelivery(context, deliveryId, ["published"]), id);
  return true;
}

/** Erases one document of a delivery, or all. The audit log keeps who had already opened theirs. */
async function withdraw(context: MemberContext, { id, kind, title }: Delivery, documentId?: string): Promise<void> {
  const { db, organisation } = context;
  const all = selectDocuments(db).where("deliveryId", "=", id).forUpdate("personalDocuments");
  const documents = await (documentId ? all.where("personalDocuments.id", "=", documentId) : all).execute();

  await db
    .deleteFrom("personalDocuments")
    .where("id", "=", anyOf(documents.map((each) => each.id)))
    .execute();
  await removeFilesJob.enqueue(
    context,
    documents.map(({ storageKey }) => storageKey),
  );
  await recordAudits(
    context,
    documents.map(({ memberId, name, openedAt }) => ({
      topic: "payroll",
      memberId,
      summary: { en: `Withdrew “${title.en}” from ${name}`, it: `Ha ritirato “${title.it}” di ${name}` },
      changes: [{ label: WAS_OPENED, before: null, after: openedAt !== null }],
    })),
  );

  const what =
    kind === "other" ? { en: "a document", it: "un documento" } : { en: `“${title.en}”`, it: `“${title.it}”` };
  await tellOwners(context, documents, {
    en: `${organisation.name} has withdrawn ${what.en}. Delete any copy that you saved.`,
    it: `${organisation.name} ha ritirato ${what.it}. Elimina le copie che hai salvato.`,
  });
}
