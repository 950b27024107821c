import { DECODING_LIMIT_MS } from "@hr/rules/receipts/limits";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { Task } from "../../context/context.ts";
import { countUse } from "../../context/rate-limits.ts";
import { asHeavyWork } from "../../heavy-work.ts";
import type { Runtime } from "../../services.ts";
import { drawPdfPage, type DrawnPage } from "./draw-pdf-page.ts";
import { loadVisibleReceipt } from "./receipt-link.ts";
import { runWithinLimits } from "./within-limits.ts";

const DRAW_PDF_PAGE = {
  filename: new URL("draw-pdf-page.ts", import.meta.url).href,
  work: drawPdfPage,
  limitMs: DECODING_LIMIT_MS,
  isPdf: true,
};

interface ReceiptPage {
  dataUri: string;
  pageCount: number;
}

/** A photo, or a page of a PDF as a picture. Neither a phone nor every browser can draw a PDF within the app. */
export async function loadReceiptPage(task: Task, id: string, number: number): Promise<ReceiptPage> {
  const { storageKey, mediaType } = await task.inTransaction(async (context) => {
    await countUse("receiptPages", context.member.id);
    return loadVisibleReceipt(context, id);
  });
  const page = await (mediaType === "application/pdf"
    ? drawPage(task.runtime, storageKey, number)
    : readPhoto(task.runtime, storageKey));
  if (!page) throw new Refusal("RECEIPT_BROKEN");
  return { dataUri: `data:image/jpeg;base64,${Buffer.from(page.jpeg).toString("base64")}`, pageCount: page.pageCount };
}

async function readPhoto({ files }: Runtime, storageKey: string): Promise<DrawnPage | null> {
  const jpeg = await files.read(storageKey);
  return jpeg ? { jpeg, pageCount: 1 } : null;
}

function drawPage(runtime: Runtime, storageKey: string, number: number): Promise<DrawnPage | null> {
  return asHeavyWork(runtime, async (own) => {
    const bytes = await own.files.read(storageKey);
    return bytes ? runWithinLimits(own, { ...DRAW_PDF_PAGE, input: { bytes, number } }) : null;
  });
}
