// Runs in a thread, which alone loads the large libraries.
import type { MessagePort } from "node:worker_threads";
import { PHOTO_LONG_EDGE } from "@hr/rules/receipts/limits";

export interface DrawnPage {
  jpeg: Uint8Array;
  pageCount: number;
}

interface PageToDraw {
  bytes: Uint8Array;
  /** From 1. One that the file lacks gives the nearest. */
  number: number;
  onStart: MessagePort;
}

/** Null for a file that cannot be opened. */
export async function drawPdfPage({ bytes, number, onStart }: PageToDraw): Promise<DrawnPage | null> {
  onStart.postMessage(null);
  const [{ PDFiumLibrary }, { default: sharp }] = await Promise.all([import("@hyzyla/pdfium"), import("sharp")]);
  // The thread ends with this work, and that frees the library's memory.
  const pdf = await (await PDFiumLibrary.init()).loadDocument(bytes).catch(() => null);
  if (!pdf) return null;

  const pageCount = pdf.getPageCount();
  const page = pdf.getPage(Math.max(1, Math.min(number, pageCount)) - 1);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = PHOTO_LONG_EDGE / Math.max(originalWidth, originalHeight);
  const { data, width, height } = await page.render({
    scale,
    render: "bitmap",
    colorSpace: "RGBA",
    renderFormFields: true,
  });
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .jpeg()
    .toBuffer();
  return { jpeg, pageCount };
}
