// A split has a thread of its own, which keeps the PDF open from one call to the next.
import type { PDFDocument } from "@cantoo/pdf-lib";
import { findCodiciFiscali } from "@hr/rules/people/codice-fiscale";
import { Refusal } from "@hr/rules/refusals/refusal";
import { openPageTexts, type PageTexts } from "../../../pdf/page-texts.ts";
import { inWatchedThread } from "../../../pdf/watched-thread.ts";
import type { Runtime } from "../../../services.ts";

interface ReadPage {
  hasText: boolean;
  codes: string[];
}

export interface SourcePdf {
  pageCount: number;
  read: (pages: number[]) => Promise<ReadPage[]>;
  copy: (pages: number[]) => Promise<Uint8Array>;
}

let opened: { pdf: PDFDocument; texts: PageTexts };

/** Gives the number of pages, or null if it takes a password. */
export async function openInThread(bytes: Uint8Array): Promise<number | null> {
  const { PDFDocument, ParseSpeeds } = await import("@cantoo/pdf-lib");
  const options = { parseSpeed: ParseSpeeds.Fastest, updateMetadata: false };
  const found = await PDFDocument.load(bytes, { ...options, ignoreEncryption: true });
  // A file that is encrypted against editing only opens with an empty password.
  const pdf = found.isEncrypted ? await PDFDocument.load(bytes, { ...options, password: "" }).catch(() => null) : found;
  if (!pdf) return null;

  // Two libraries may read an edited file differently. So the text is taken from the very pages that will be copied.
  const rewritten = await pdf.save({ useObjectStreams: false, objectsPerTick: Infinity, addDefaultPage: false });
  const texts = await openPageTexts(rewritten);
  if (texts.pageCount !== pdf.getPageCount()) throw new Error("The PDF's list of pages is damaged.");
  opened = { pdf, texts };
  return texts.pageCount;
}

export function readInThread(pages: number[]): ReadPage[] {
  return pages.map(opened.texts.textOf).map((text) => ({ hasText: /\w/.test(text), codes: findCodiciFiscali(text) }));
}

export async function copyInThread(pages: number[]): Promise<Uint8Array> {
  const { copyPages } = await import("./copy-pages.ts");
  return copyPages(opened.pdf, pages);
}

/** Takes the runtime that `asHeavyWork` gives. */
export async function openSource(runtime: Runtime, bytes: Uint8Array): Promise<SourcePdf> {
  function call<Input, Output>(work: (input: Input) => Output | Promise<Output>, input: Input): Promise<Output> {
    return inWatchedThread(import.meta.url, work)(runtime, input).catch((error: unknown) => {
      if (error instanceof Refusal) throw error;
      runtime.log.warn({ err: error }, "A PDF could not be split.");
      throw new Refusal("PDF_BROKEN");
    });
  }

  const pageCount = await call(openInThread, bytes);
  if (pageCount === null) throw new Refusal("PDF_LOCKED");
  return { pageCount, read: (pages) => call(readInThread, pages), copy: (pages) => call(copyInThread, pages) };
}
