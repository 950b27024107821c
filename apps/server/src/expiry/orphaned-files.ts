import { addMinutes, MINUTES_IN_A_DAY } from "@hr/rules/calendar/instants";
import { inOrganisation } from "../context/context.ts";
import { documentKey, documentsFolder } from "../features/payroll/documents/queries.ts";
import { payslipsFolder, sourceKey } from "../features/payslips/deliveries.ts";
import { receiptsFolder } from "../features/receipts/store-receipt.ts";
import type { Runtime } from "../services.ts";

const MARGIN_MINUTES = 7 * MINUTES_IN_A_DAY;

function loadNamedKeys(runtime: Runtime, orgId: string): Promise<Set<string | null>> {
  return inOrganisation(runtime, orgId, async (context) => {
    const { db } = context;
    const receipts = await db.selectFrom("receipts").select(["storageKey", "thumbnailKey"]).execute();
    const documents = await db.selectFrom("documents").select("id").execute();
    const personal = await db.selectFrom("personalDocuments").select("storageKey").execute();
    const unpublished = await db.selectFrom("deliveries").select("id").where("status", "!=", "published").execute();
    return new Set([
      ...receipts.flatMap(({ storageKey, thumbnailKey }) => [storageKey, thumbnailKey]),
      ...documents.map(({ id }) => documentKey(context, id)),
      ...personal.map(({ storageKey }) => storageKey),
      ...unpublished.map(({ id }) => sourceKey(orgId, id)),
    ]);
  });
}

/**
 * A server that is killed between storing a file and committing leaves a file that no row names. Its age is counted
 * back from the newest file that a row does name, and not from today: a database that was restored from too old a
 * backup must not take the later files for orphans.
 */
export async function removeOrphanedFiles(runtime: Runtime, orgId: string): Promise<void> {
  const { files } = runtime;
  const folders = [receiptsFolder(orgId), documentsFolder(orgId), payslipsFolder(orgId)];
  const stored = (await Promise.all(folders.map(files.list))).flat();
  const named = await loadNamedKeys(runtime, orgId);
  const oldestFirst = stored.toSorted((a, b) => a.writtenAt.getTime() - b.writtenAt.getTime());
  const newestNamed = oldestFirst.findLast(({ key }) => named.has(key));
  if (!newestNamed) return;

  const cutOff = addMinutes(newestNamed.writtenAt, -MARGIN_MINUTES);
  for (const { key, writtenAt } of stored) {
    if (writtenAt < cutOff && !named.has(key)) await files.remove(key);
  }
}
