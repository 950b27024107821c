import type { CalendarDate } from "@hr/rules/calendar/dates";
import { findingsInText, type Findings } from "@hr/rules/receipts/findings";
import { asHeavyWork } from "../../../heavy-work.ts";
import { openPageTexts } from "../../../pdf/page-texts.ts";
import { inWatchedThread } from "../../../pdf/watched-thread.ts";
import type { Runtime } from "../../../services.ts";

/** Later pages hold terms and conditions. */
const MAX_PAGES = 10;

interface PdfReceipt {
  bytes: Uint8Array;
  today: CalendarDate;
  buyerName: string;
}

export async function findingsInPdf({ bytes, today, buyerName }: PdfReceipt): Promise<Findings> {
  const { pageCount, textOf } = await openPageTexts(bytes);
  const pages = Array.from({ length: Math.min(pageCount, MAX_PAGES) }, (_, index) => textOf(index + 1));
  return findingsInText(pages.join("\n"), today, buyerName);
}

const readInThread = inWatchedThread(import.meta.url, findingsInPdf);

export function readPdfReceipt(runtime: Runtime, receipt: PdfReceipt): Promise<Findings> {
  return asHeavyWork(runtime, (own) => readInThread(own, receipt));
}
