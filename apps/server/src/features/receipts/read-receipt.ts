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
import { readPdfReceipt } from "./reader/read-pdf.ts";

function findUnread(db: Db, id: string) {
  return db
    .selectFrom("receipts")
    .innerJoin("expenses", "expenses.id", "receipts.expenseId")
    .innerJoin("organisations", "organisations.id", "receipts.orgId")
    .select(["storageKey", "mediaType", "expenseId", "memberId", "organisations.name as buyerName"])
    .where("receipts.id", "=", id)
    .where("reading", "=", "pending")
    .executeTakeFirst();
}

/** A file that breaks the reader or runs out of time would do so again, so it counts as unreadable. */
async function readStoredFile(
  runtime: Runtime,
  { storageKey, mediaType, buyerName }: { storageKey: string; mediaType: string; buyerName: string },
): Promise<Findings> {
  const { files, receiptReader, clock, log } = runtime;
  const bytes = await files.read(storageKey);
  if (!bytes) return NOTHING_FOUND;

  // The shop may be in a zone where it is tomorrow already.
  const today = addDays(dateInZone(clock(), "UTC"), 1);
  const reading =
    mediaType === "application/pdf"
      ? readPdfReceipt(runtime, { bytes, today, buyerName })
      : withHeavyWorkLock(() => receiptReader.read(bytes, today));
  return reading.catch((error: unknown) => {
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
    const findings = await readStoredFile(runtime, receipt);

    await inOrganisation(runtime, orgId, async (context) => {
      const { db } = context;
      await lockMember(db, receipt.memberId);
      await db
        .updateTable("receipts")
        .set({ reading: outcomeOf(findings), findings: jsonb(findings), sellerVatNumber: findings.vatNumber })
        .where("id", "=", id)
        .execute();
      await runtime.effects.receiptRead(context, receipt.expenseId);
      await announceChange(db, [receipt.memberId], ["expense"]);
    });
  },
});

export async function requestReading(context: OrganisationContext, id: string): Promise<void> {
  await context.db.updateTable("receipts").set({ reading: "pending" }).where("id", "=", id).execute();
  await readReceiptJob.enqueue(context, id);
}
