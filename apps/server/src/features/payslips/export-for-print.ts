import { Refusal } from "@hr/rules/refusals/refusal";
import { z } from "zod";
import type { MemberContext } from "../../context/context.ts";
import type { Db } from "../../database/database.ts";
import { defineExport } from "../../exports/define-export.ts";
import { fileNameOf } from "../../exports/file-name.ts";
import { offMainThread } from "../../exports/off-main-thread.ts";
import type { FileStore } from "../../files/file-store.ts";
import { asHeavyWork } from "../../heavy-work.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { lockDelivery } from "./deliveries.ts";
import { selectDocuments } from "./documents.ts";
import { BY_LEGAL_SURNAME } from "./recipients.ts";

const TO_PRINT = { en: "To print", it: "Da stampare" };

export async function joinForPrint(files: Uint8Array[]): Promise<Uint8Array> {
  const { PDFDocument } = await import("@cantoo/pdf-lib");
  const joined = await PDFDocument.create();
  for (const bytes of files) {
    const pdf = await PDFDocument.load(bytes, { password: "" });
    for (const page of await joined.copyPages(pdf, pdf.getPageIndices())) joined.addPage(page);
    // Printed on both sides, a sheet must not hold two people's pay.
    if (joined.getPageCount() % 2 === 1) joined.addPage();
  }
  return joined.save();
}

const joinInThread = offMainThread(import.meta.url, joinForPrint);

export const printExport = defineExport({
  name: "exportDeliveryForPrint",
  request: z.object({ id: z.string() }),
  async produce({ runtime, inTransaction }, { id }) {
    const { fileName, keys } = await inTransaction(async (context) => {
      const { title } = await lockDelivery(context, id, ["published"]);
      const { language } = context.member;
      return {
        fileName: fileNameOf([TO_PRINT[language], title[language]], "pdf"),
        keys: await loadKeysToPrint(context.db, id),
      };
    });
    const bytes = await asHeavyWork(runtime, async (own) => joinInThread(own, await readAll(runtime.files, keys)));
    return { fileName, bytes };
  },
});

/** Starts the export of one PDF with the documents of all who have no account. */
export async function exportForPrint(context: MemberContext, id: string): Promise<string> {
  const { title } = await lockDelivery(context, id, ["published"]);
  if ((await loadKeysToPrint(context.db, id)).length === 0) throw new Refusal("NOTHING_TO_PRINT");
  await recordAudit(context, {
    topic: "payroll",
    summary: { en: `Downloaded “${title.en}” to print`, it: `Ha scaricato “${title.it}” per la stampa` },
  });
  return printExport.start(context, { id });
}

async function loadKeysToPrint(db: Db, deliveryId: string): Promise<string[]> {
  const documents = await selectDocuments(db)
    .where("deliveryId", "=", deliveryId)
    .where("accountId", "is", null)
    .where("openedAt", "is", null)
    .orderBy(BY_LEGAL_SURNAME)
    .execute();
  return documents.map(({ storageKey }) => storageKey);
}

async function readAll(store: FileStore, keys: string[]): Promise<Uint8Array[]> {
  const files: Uint8Array[] = [];
  for (const key of keys) {
    const bytes = await store.read(key);
    if (!bytes) throw new Error("A personal document's file is missing.");
    files.push(bytes);
  }
  return files;
}
