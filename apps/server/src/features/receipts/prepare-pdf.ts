import { PDFDocument } from "@cantoo/pdf-lib";
import { Refusal } from "@hr/rules/refusals/refusal";
import { receiptSheets } from "../../exports/receipt-sheets.ts";

const MAX_PAGES = 50;

/** Tickets and invoices are often encrypted against editing only, and open with an empty password. */
function unlock(bytes: Uint8Array): Promise<PDFDocument> {
  return PDFDocument.load(bytes, { password: "" }).catch(() => {
    throw new Refusal("RECEIPT_LOCKED");
  });
}

/** A PDF whose pages can be appended to a report. It is the original, unless that was encrypted. */
export async function preparePdf(bytes: Uint8Array): Promise<Uint8Array> {
  // The parser forgives a missing end, and would silently lose the pages that were cut off.
  if (!Buffer.from(bytes.subarray(-2048)).includes("%%EOF")) throw new Refusal("RECEIPT_BROKEN");

  const found = await PDFDocument.load(bytes, { ignoreEncryption: true });
  const source = found.isEncrypted ? await unlock(bytes) : found;
  if (source.getPageCount() === 0) throw new Refusal("RECEIPT_BROKEN");
  if (source.getPageCount() > MAX_PAGES) throw new Refusal("RECEIPT_TOO_MANY_PAGES", { values: { limit: MAX_PAGES } });

  const copy = await PDFDocument.create();
  for (const page of await copy.copyPages(source, source.getPageIndices())) copy.addPage(page);
  const prepared = found.isEncrypted ? await copy.save() : bytes;

  // Only printing unpacks the pages. A file that takes too much memory for it must fail here, and not in an export.
  await receiptSheets({ mediaType: "application/pdf", bytes: prepared });
  return prepared;
}
