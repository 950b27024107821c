import { aPdfSaying, readPdf } from "@hr/testing/pdf-files";
import { expect, test } from "vitest";
import { writePdfWithReceipts } from "./receipts-appendix.ts";

const NOT_PRINTED = "This receipt could not be printed. Open it from its expense in the app.";

/** What stands under the caption on each appended page. */
async function appended(...files) {
  const receipts = files.map((bytes) => ({ caption: "Hotel", mediaType: "application/pdf", bytes }));
  const pdf = await writePdfWithReceipts({ title: "Test", language: "en", footer: "", content: ["Report"] }, receipts);
  return (await readPdf(pdf)).slice(1).map(({ lines }) => lines.slice(2, -1).join(" "));
}

test("a damaged or lost receipt gets a page that says so, and the next keeps its own", async () => {
  const invoice = await aPdfSaying("Rooms");

  const pages = await appended(Buffer.from("%PDF-1.7"), undefined, await invoice.save());

  expect(pages).toEqual([NOT_PRINTED, NOT_PRINTED, "Rooms"]);
});

test("what was typed into a PDF form is printed with it", async () => {
  const invoice = await aPdfSaying("Rooms");
  const field = invoice.getForm().createTextField("total");
  field.setText("420.00");
  field.addToPage(invoice.getPage(0));

  expect(await appended(await invoice.save())).toEqual(["Rooms 420.00"]);
});

test("a blank page of a receipt is left out", async () => {
  const invoice = await aPdfSaying("Rooms");
  invoice.addPage();

  expect(await appended(await invoice.save())).toEqual(["Rooms"]);
});
