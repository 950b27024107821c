import type { RefusalCode } from "@hr/rules/refusals/codes";
import { Refusal } from "@hr/rules/refusals/refusal";
import { z } from "zod";
import { inOrganisation, type OrganisationContext } from "../../../context/context.ts";
import { batchesOf } from "../../../database/batches.ts";
import type { Db } from "../../../database/database.ts";
import { jsonb } from "../../../database/sql.ts";
import { removeFilesJob } from "../../../files/remove-files-job.ts";
import { asHeavyWork } from "../../../heavy-work.ts";
import { defineJob } from "../../../jobs/job.ts";
import { announceChange } from "../../../live/announce.ts";
import { selectDelivery, type Delivery } from "../deliveries.ts";
import { splitDelivery, type Split } from "./split-delivery.ts";

const ATTEMPTS_TO_SPLIT = 3;

/** A worker that is killed, or cut off from the database, cannot record its own failure. */
const ATTEMPTS_TO_RECORD_FAILURE = 5;

export const splitJob = defineJob({
  name: "splitDelivery",
  lane: "exports",
  payload: z.string(),
  maxAttempts: ATTEMPTS_TO_SPLIT + ATTEMPTS_TO_RECORD_FAILURE,
  async run({ runtime, orgId, attempt = 1 }, id) {
    const delivery = await inOrganisation(runtime, orgId, ({ db }) => selectDelivery(db, id).executeTakeFirst());
    if (delivery?.status !== "splitting") return;

    try {
      if (attempt > ATTEMPTS_TO_SPLIT) throw new Refusal("SPLIT_INTERRUPTED");
      const split = await asHeavyWork(runtime, (own) => splitDelivery({ runtime: own, orgId, delivery }));
      await inOrganisation(runtime, orgId, (context) => saveSplit(context, delivery, split));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      await inOrganisation(runtime, orgId, ({ db }) => saveFailure(db, delivery, error.code));
    }
  },
});

/** Changes nothing if the delivery was deleted meanwhile, or another worker has finished first. */
function updateWhileSplitting(db: Db, { id, revision }: Delivery) {
  return db
    .updateTable("deliveries")
    .where("id", "=", id)
    .where("revision", "=", revision)
    .where("status", "=", "splitting");
}

async function saveFailure(db: Db, delivery: Delivery, failure: RefusalCode): Promise<void> {
  await updateWhileSplitting(db, delivery).set({ status: "failed", failure }).execute();
  await announceChange(db, [delivery.uploadedBy]);
}

/** The files of a split that is no longer wanted are left to `removeOrphanedFiles`. */
async function saveSplit(context: OrganisationContext, delivery: Delivery, split: Split): Promise<void> {
  const { db } = context;
  const isWanted = await updateWhileSplitting(db, delivery)
    .set({ status: "draft", progress: 1, pageCodes: jsonb(split.pageCodes), doubtfulPages: jsonb(split.doubtfulPages) })
    .returning("id")
    .executeTakeFirst();
  if (!isWanted) return;

  const earlier = await db
    .deleteFrom("personalDocuments")
    .where("deliveryId", "=", delivery.id)
    .returning("storageKey")
    .execute();
  const rows = split.documents.map((document) => ({ ...document, deliveryId: delivery.id }));
  for (const batch of batchesOf(rows)) await db.insertInto("personalDocuments").values(batch).execute();

  const keptKeys = new Set(rows.map(({ storageKey }) => storageKey));
  const unusedKeys = earlier.map(({ storageKey }) => storageKey).filter((key) => !keptKeys.has(key));
  await removeFilesJob.enqueue(context, unusedKeys);
  await announceChange(db, [delivery.uploadedBy]);
}
