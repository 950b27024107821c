export interface PageTexts {
  pageCount: number;
  /** Also the text that cannot be seen, because it is transparent, covered or off the page. Pages count from 1. */
  textOf: (page: number) => string;
}

/** Call it in a thread that ends with its work: PDFium never gives its memory back. */
export async function openPageTexts(bytes: Uint8Array): Promise<PageTexts> {
  const { PDFiumLibrary } = await import("@hyzyla/pdfium");
  const library = await PDFiumLibrary.init();
  const pdf = await library.loadDocument(bytes);
  return {
    pageCount: pdf.getPageCount(),
    textOf(number) {
      const page = pdf.getPage(number - 1);
      const text = page.getText();
      page.close();
      return text;
    },
  };
}
