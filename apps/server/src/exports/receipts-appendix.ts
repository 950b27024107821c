import type { PDFPage } from "@cantoo/pdf-lib";
import type { Language, Translated } from "@hr/rules/language";
import type { Content } from "pdfmake/interfaces.js";
import { INKS, writePdf, type PdfDocument } from "./pdf.ts";
import type { ReceiptFile } from "./receipt-sheets.ts";

export interface AppendedReceipt extends ReceiptFile {
  /** Names the line that it proves. */
  caption: string;
}

const RECEIPT: Translated = { en: "Receipt", it: "Giustificativo" };
const PAGE_WORD: Translated = { en: "page", it: "pagina" };
const UNREADABLE: Translated = {
  en: "This receipt could not be printed. Open it from its expense in the app.",
  it: "Non è stato possibile stampare questo giustificativo. Aprilo dalla sua spesa nell'app.",
};

/** Writes the document, then a captioned page for each photo and for each page of a PDF receipt. */
export async function writePdfWithReceipts(document: PdfDocument, receipts: AppendedReceipt[]): Promise<Uint8Array> {
  const { PDFDocument } = await import("@cantoo/pdf-lib");
  const { receiptSheets } = await import("./receipt-sheets.ts");

  const captions: Content[] = [];
  const sheetsOfReceipts: PDFPage[][] = [];
  for (const receipt of receipts) {
    const sheets = await receiptSheets(receipt);
    sheetsOfReceipts.push(sheets);
    captions.push(...captionPages(receipt.caption, sheets.length, document.language));
  }

  // pdfmake sets the text and numbers the pages. It cannot draw another PDF's page, so pdf-lib lays the sheets on top.
  const written = await writePdf({ ...document, content: [...document.content, ...captions] });
  const pdf = await PDFDocument.load(written, { updateMetadata: false });
  let pageIndex = pdf.getPageCount() - captions.length;
  for (const sheets of sheetsOfReceipts) {
    const pictures = await pdf.embedPages(sheets);
    pictures.forEach((picture, offset) => pdf.getPage(pageIndex + offset).drawPage(picture));
    pageIndex += Math.max(1, sheets.length);
  }
  return pdf.save();
}

/** One page for each sheet. A receipt without sheets still gets one, which says so. */
function captionPages(caption: string, sheetCount: number, language: Language): Content[] {
  if (sheetCount === 0) return [[captionPage(RECEIPT[language], caption), UNREADABLE[language]]];
  if (sheetCount === 1) return [captionPage(RECEIPT[language], caption)];
  return Array.from({ length: sheetCount }, (_, index) =>
    captionPage(`${RECEIPT[language]}, ${PAGE_WORD[language]} ${index + 1}/${sheetCount}`, caption),
  );
}

function captionPage(label: string, caption: string): Content {
  return {
    stack: [
      { text: label, color: INKS.accent },
      // Line breaks that someone typed would push the caption over the picture, or onto another page.
      { text: caption.replace(/[\s\p{Cc}]+/gu, " "), fontSize: 10 },
    ],
    bold: true,
    pageBreak: "before",
    margin: [0, 0, 0, 12],
  };
}
