import { fileURLToPath } from "node:url";
import { NOTHING_FOUND } from "@hr/rules/receipts/findings";
import sharp from "sharp";
import { expect, test } from "vitest";
import { tesseractReader } from "./receipt-reader.ts";

const RECEIPT = `OSTERIA DEL BORGO
Via Garibaldi 14, 43121 Parma

DOCUMENTO COMMERCIALE
Tortelli di erbetta        24,00
Acqua e caffè                 7,40
TOTALE COMPLESSIVO     31,40
di cui IVA                       2,85
Pagamento contante     50,00
Resto                             18,60

26-02-2027 13:42`;

const reader = tesseractReader();

/** The receipt, askew on a brown table. Its font comes from npm, so every machine draws the same. */
async function aPhoto() {
  const fontfile = fileURLToPath(import.meta.resolve("pdfmake/fonts/Roboto/Roboto-Regular.ttf"));
  const print = sharp({ text: { text: RECEIPT, font: "Roboto 30", fontfile, spacing: 12, rgba: true } });
  const paper = print
    .flatten({ background: "ivory" })
    .extend({ top: 60, bottom: 60, left: 40, right: 40, background: "ivory" });
  return sharp(await paper.png().toBuffer()).rotate(6, { background: "sienna" });
}

test("an Italian receipt is read from its photo", { timeout: 60_000 }, async () => {
  const photo = await (await aPhoto()).jpeg().toBuffer();

  expect(await reader.read(photo, "2027-03-01")).toMatchObject({
    total: "31.40",
    currency: "EUR",
    date: "2027-02-26",
    merchant: "OSTERIA DEL BORGO",
  });
});

test.for([90, 180, 270])("a photo turned by %i° is read", { timeout: 60_000 }, async (degrees) => {
  const upright = await (await aPhoto()).png().toBuffer();
  const photo = await sharp(upright).rotate(degrees).jpeg().toBuffer();

  expect(await reader.read(photo, "2027-03-01")).toMatchObject({ total: "31.40", date: "2027-02-26" });
});

test("a blurred photo gives nothing", { timeout: 60_000 }, async () => {
  const photo = await (await aPhoto()).blur(7).jpeg().toBuffer();

  expect(await reader.read(photo, "2027-03-01")).toEqual(NOTHING_FOUND);
});
