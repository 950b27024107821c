import type { Language } from "@hr/rules/language";
import type { Content } from "pdfmake/interfaces.js";

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89, margin: 40, footer: 52 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;
export const INKS = { text: "#14171D", muted: "#586070", line: "#DFE2E8", accent: "#1F44A3" };

export interface PdfDocument {
  title: string;
  language: Language;
  /** Stands at the foot of every page, beside its number. */
  footer: string;
  /** False for pages that are handed out one by one. */
  numbered?: boolean;
  content: Content[];
}

export async function writePdf({
  title,
  language,
  footer,
  numbered = true,
  content,
}: PdfDocument): Promise<Uint8Array> {
  // The PDF libraries are large, so only a thread that writes a PDF loads them.
  const { default: pdfmake } = await import("pdfmake");
  const { FONTS, isFontFile } = await import("./pdf-fonts.ts");
  const { withEveryScript } = await import("./pdf-scripts.ts");
  pdfmake.setFonts(FONTS);
  pdfmake.setLocalAccessPolicy(isFontFile);
  pdfmake.setUrlAccessPolicy(() => false);

  return pdfmake
    .createPdf({
      info: { title },
      language,
      pageSize: { width: PAGE.width, height: PAGE.height },
      pageMargins: [PAGE.margin, PAGE.margin, PAGE.margin, PAGE.footer],
      defaultStyle: { fontSize: 9, lineHeight: 1.15, color: INKS.text },
      footer: (page, pages) => ({
        columns: [
          { stack: withEveryScript([footer]), width: CONTENT_WIDTH - 60 },
          { text: numbered ? `${page} / ${pages}` : "", alignment: "right" },
        ],
        margin: [PAGE.margin, 14, PAGE.margin, 0],
        fontSize: 8,
        color: INKS.muted,
      }),
      // A heading at the very foot of a page would be parted from what it heads.
      pageBreakBefore: ({ headlineLevel, startPosition }) => headlineLevel === 1 && startPosition.verticalRatio > 0.88,
      content: withEveryScript(content),
    })
    .getBuffer();
}
