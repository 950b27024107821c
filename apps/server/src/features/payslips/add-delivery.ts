import { randomUUID } from "node:crypto";
import { periodOfMonth, periodOfYear, type CalendarDate, type Period } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import type { Translated } from "@hr/rules/language";
import type { DeliveryInput } from "@hr/rules/payslips/delivery";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext, WritingTask } from "../../context/context.ts";
import { requireDeliverer } from "../../context/deliverers.ts";
import { jsonb } from "../../database/sql.ts";
import { storeThen } from "../../files/store-then.ts";
import { readUpload, removeUpload } from "../../files/uploads.ts";
import { translatedMonth } from "../../translated.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { sourceKey } from "./deliveries.ts";
import { loadRecipient } from "./recipients.ts";
import { splitJob } from "./split/split-job.ts";

export async function addDelivery(task: WritingTask, uploadId: string, input: DeliveryInput): Promise<string> {
  const uploader = await task.inTransaction((context) => requireDeliverer(context).then(() => context));
  const bytes = await readUpload(uploader, uploadId);
  if (!bytes.subarray(0, 1024).includes("%PDF-")) throw new Refusal("NOT_A_PDF");
  // The parser forgives a missing end, and would silently lose the pages that were cut off.
  if (!bytes.subarray(-2048).includes("%%EOF")) throw new Refusal("PDF_BROKEN");

  const id = randomUUID();
  const deliveryId = await storeThen(
    task.runtime.files,
    [{ key: sourceKey(uploader.organisation.id, id), bytes }],
    () => task.commit((context) => insertDelivery(context, id, input)),
  );
  await removeUpload(uploader, uploadId);
  return deliveryId;
}

/** Its PDF is already stored. */
export async function insertDelivery(context: MemberContext, id: string, input: DeliveryInput): Promise<string> {
  const { db, member, now, organisation } = context;
  await requireDeliverer(context);
  const recipient = input.kind === "other" && input.recipientId ? await loadRecipient(db, input.recipientId) : null;
  const { title, period } = describe(input, dateInZone(now, organisation.timeZone));

  await db
    .insertInto("deliveries")
    .values({
      id,
      kind: input.kind,
      title: jsonb(title),
      startDate: period.start,
      endDate: period.end,
      recipientId: recipient?.id,
      uploadedBy: member.id,
      uploadedAt: now,
    })
    .execute();
  await recordAudit(context, {
    topic: "payroll",
    memberId: recipient?.id,
    summary: { en: `Uploaded “${title.en}”`, it: `Ha caricato “${title.it}”` },
  });
  await splitJob.enqueue(context, id);
  return id;
}

function describe(input: DeliveryInput, today: CalendarDate): { title: Translated; period: Period } {
  switch (input.kind) {
    case "payslip": {
      const { en, it } = translatedMonth(input.month);
      return { title: { en: `Payslip for ${en}`, it: `Cedolino di ${it}` }, period: periodOfMonth(input.month) };
    }
    case "taxStatement":
      return {
        title: { en: `Tax statement for ${input.year}`, it: `Certificazione Unica, redditi ${input.year}` },
        period: periodOfYear(input.year),
      };
    case "other":
      return { title: { en: input.title, it: input.title }, period: { start: today, end: today } };
  }
}
