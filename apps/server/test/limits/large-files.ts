import { readFile } from "node:fs/promises";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import sharp from "sharp";
import { drawReceipt } from "../../dev/demo/draw-receipt.ts";
import { writeWorkbook } from "../../src/exports/workbook.ts";

export const MB = 1024 * 1024;

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

export const projectsCsv = (count) => `Code;Name\n${times(count, (n) => `P${n};Project ${n}`).join("\n")}`;

export async function aWorkbookWith(sheetEnding) {
  const parts = unzipSync(await writeWorkbook([{ name: "A", headings: ["Code", "Name"], rows: [["A", "Apollo"]] }]));
  const path = "xl/worksheets/sheet1.xml";
  return zipSync({ ...parts, [path]: strToU8(strFromU8(parts[path]).replace("</sheetData>", `${sheetEnding}$&`)) });
}

export function aWorkbookOfProjects(rowCount: number, columnCount: number) {
  const others = times(columnCount - 2, (n) => n);
  return writeWorkbook([
    {
      name: "A",
      headings: ["Code", "Name", ...others.map((n) => `Other ${n}`)],
      rows: times(rowCount, (n) => [`P${n}`, `Project ${n}`, ...others.map((other) => `Other ${other}`)]),
    },
  ]);
}

/** Thirty columns, and as many rows as give about this size. */
export async function aWorkbookThatUnpacksTo(bytes: number) {
  const sample = Object.values(unzipSync(await aWorkbookOfProjects(30_000, 30)));
  const bytesPerRow = sample.reduce((sum, part) => sum + part.length, 0) / 30_000;
  return aWorkbookOfProjects(Math.floor(bytes / bytesPerRow), 30);
}

export function aBlankPicture(edge: number, format, options = {}) {
  const create = { width: edge, height: edge, channels: 3, background: "white" };
  return sharp({ create, limitInputPixels: false }).toFormat(format, options).toBuffer();
}

/** In tiles and on its side, as an iPhone stores one. */
export const aLargeHeic = () => readFile(new URL("../files/4284x5712.heic", import.meta.url));

/** A till receipt with a camera's grain, which makes it about as large as a real one when it is stored. */
export async function aReceiptPhoto() {
  const purchase = { merchant: "Bar Roma", date: "2026-11-02", amount: 23_50, vat: 2_14, currency: "EUR" };
  const size = { width: 1500, height: 2000 };
  const grain = { ...size, channels: 3, noise: { type: "gaussian", mean: 235, sigma: 9 } };
  return sharp(await drawReceipt(purchase))
    .resize(size)
    .composite([{ input: { create: grain }, blend: "multiply" }])
    .jpeg({ quality: 90 })
    .toBuffer();
}
