import { readPdf } from "@hr/testing/pdf-files";
import { expect, test } from "vitest";
import { openPageTexts } from "../pdf/page-texts.ts";
import { pdfTable } from "./pdf-parts.ts";
import { writePdf } from "./pdf.ts";

async function printedLines(content) {
  const pages = await readPdf(await writePdf({ title: "Test", language: "en", footer: "", content }));
  return pages.flatMap(({ lines }) => lines);
}

test.for(["Łucja Żak, Niccolò Weiß", "Ταβέρνα Αθηνά", "Гостиница Київ"])("%s prints as typed", async (text) => {
  expect(await printedLines([text])).toContain(text);
});

test.for([
  "مطعم الشرق",
  "מסעדה",
  "東京駅",
  "서울역",
  "किराना स्टोर",
  "ร้านน้ำชา",
  "ភោជនីយដ្ឋាន",
  "உணவகம்",
  "🍝👩‍👩‍👧",
  "\u202e\u0007\ud800",
])("text in %j does not keep the rest from printing", async (text) => {
  expect(await printedLines([text, "Total 27.15"])).toContain("Total 27.15");
});

test("other scripts print in a heading, a table and the footer", async () => {
  const content = [{ text: "서울", bold: true }, pdfTable([{ heading: "฿", share: 1, text: String }], ["東京の宿"])];

  const { textOf } = await openPageTexts(await writePdf({ title: "Test", language: "en", footer: "택시", content }));

  expect(textOf(1).split(/\s+/).slice(0, 4)).toEqual(["서울", "฿", "東京の宿", "택시"]);
});

test("a row that is taller than a page loses no line", async () => {
  const note = Array.from({ length: 200 }, (_, index) => `Line ${index + 1}`);
  const table = pdfTable([{ heading: "Note", share: 1, text: (lines) => lines.join("\n") }], [note]);

  expect(await printedLines([table])).toEqual(expect.arrayContaining(note));
});
