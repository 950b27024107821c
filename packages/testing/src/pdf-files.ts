import { deflateSync } from "node:zlib";
import { PDFDocument } from "@cantoo/pdf-lib";

/** A document with one text on each page. `save` gives its bytes. */
export async function aPdfSaying(...texts: string[]) {
  const pdf = await PDFDocument.create();
  for (const text of texts) pdf.addPage().drawText(text, { x: 50, y: 700 });
  return pdf;
}

/** A small file whose one page is drawn by this many bytes of blanks. */
export async function aPdfThatUnpacksTo(bytes: number) {
  const pdf = await PDFDocument.create();
  const drawing = pdf.context.stream(deflateSync(Buffer.alloc(bytes, " ")), { Filter: "FlateDecode" });
  pdf.addPage().node.addContentStream(pdf.context.register(drawing));
  return pdf.save();
}

/** Each page's lines of text, from the top, and the pictures on it. */
export async function readPdf(bytes) {
  const pdf = await PDFDocument.load(new Uint8Array(bytes));
  return pdf.getPages().map((page) => {
    const contents = page.extractContents();
    return {
      lines: linesOf(contents.filter(({ kind }) => kind === "text")),
      pictures: contents.filter(({ kind }) => kind === "image"),
    };
  });
}

function linesOf(words) {
  const baselines = [...new Set(words.map(({ y }) => Math.round(y)))].toSorted((a, b) => b - a);
  return baselines.map((baseline) => {
    const line = words.filter(({ y }) => Math.round(y) === baseline).toSorted((a, b) => a.x - b.x);
    // pdf-lib reads an embedded font's two-byte codes a byte at a time, which puts a NUL before each letter.
    // It is right for a document of up to 255 different characters.
    return line
      .map((word) => word.getText().replaceAll("\0", ""))
      .join(" ")
      .replace(/\s+/g, " ")
      .trim();
  });
}
