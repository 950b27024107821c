import { addDays } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { NOTHING_FOUND, outcomeOf, type Findings } from "@hr/rules/receipts/findings";
import { z } from "zod";
import { inOrganisation, type OrganisationContext } from "../../context/context.ts";
import { lockMember } from "../../context/lock-member.ts";
import type { Db } from "../../database/database.ts";
import { jsonb } from "../../database/sql.ts";
import { withHeavyWorkLock } from "../../heavy-work.ts";
import { defineJob } from "../../jobs/job.ts";
import { announceChange } from "../../live/announce.ts";
import type { Runtime } from "../../services.ts";

function findUnread(db: Db, id: string) {
  return db
    .selectFrom("receipts")
    .innerJoin("expenses", "expenses.id", "receipts.expenseId")
    .select(["storageKey", "expenseId", "memberId"])
    .where("receipts.id", "=", id)
    .where("reading", "=", "pending")
    .executeTakeFirst();
}

/** A photo that breaks the reader or runs out of time would do so again, so it counts as unreadable. */
async function readStoredPhoto({ files, receiptReader, clock, log }: Runtime, storageKey: string): Promise<Findings> {
  const photo = await files.read(storageKey);
  if (!photo) return NOTHING_FOUND;
  // The shop may be in a zone where it is tomorrow already.
  const latestToday = addDays(dateInZone(clock(), "UTC"), 1);
  return receiptReader.read(photo, latestToday).catch((error: unknown) => {
    log.warn({ err: error, storageKey }, "A receipt could not be read.");
    return NOTHING_FOUND;
  });
}

export const readReceiptJob = defineJob({
  name: "readReceipt",
  lane: "reading",
  payload: z.string(),
  async run({ runtime, orgId }, id) {
    const receipt = await inOrganisation(runtime, orgId, ({ db }) => findUnread(db, id));
    if (!receipt) return;
    const findings = await withHeavyWorkLock(() => readStoredPhoto(runtime, receipt.storageKey));

    await inOrganisation(runtime, orgId, async (context) => {
      const { db } = context;
      await lockMember(db, receipt.memberId);
      await db
        .updateTable("receipts")
        .set({ reading: outcomeOf(findings), findings: jsonb(findings) })
        .where("id", "=", id)
        .execute();
      await runtime.effects.receiptRead(context, receipt.expenseId);
      await announceChange(db, [receipt.memberId]);
    });
  },
});

export async function requestReading(context: OrganisationContext, id: string): Promise<void> {
  await context.db.updateTable("receipts").set({ reading: "pending" }).where("id", "=", id).execute();
  await readReceiptJob.enqueue(context, id);
}
