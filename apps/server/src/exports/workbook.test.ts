import { XMLParser } from "fast-xml-parser";
import { strFromU8, unzipSync } from "fflate";
import { readSheet } from "read-excel-file/node";
import { expect, test } from "vitest";
import { writeEmptyWorkbook, writeWorkbook } from "./workbook.ts";

test("texts stay as typed, and a negative amount stays a number", async () => {
  const row = ["=2+2", "+Plus Srl", "007", { number: -12.5, decimals: 2 }];

  const bytes = await writeWorkbook([{ name: "Lines", headings: ["Note", "Customer", "Code", "Amount"], rows: [row] }]);

  expect((await readSheet(bytes))[1]).toEqual(["=2+2", "+Plus Srl", "007", -12.5]);
});

async function readBack(rows) {
  return (await readSheet(await writeWorkbook([{ name: "Lines", headings: ["First"], rows }]))).slice(1);
}

test("markup in a text stays text", async () => {
  expect(await readBack([['R&D </t> "Però" 🙂']])).toEqual([['R&D </t> "Però" 🙂']]);
});

test("a character that XML cannot hold is left out", async () => {
  expect(await readBack([["Ta\u0000x\u000Bi\uD83D"]])).toEqual([["Taxi"]]);
});

test("a text that looks like one of Excel's errors stays text", async () => {
  expect(await readBack([["#N/A"]])).toEqual([["#N/A"]]);
});

test("a text column is marked as text down to its last empty cell", async () => {
  const files = unzipSync(
    await writeEmptyWorkbook([
      { heading: "Date", isText: false },
      { heading: "Code", isText: true },
    ]),
  );

  const read = (path) =>
    new XMLParser({ ignoreAttributes: false, attributeNamePrefix: "" }).parse(strFromU8(files[path]));
  const { cellXfs, numFmts } = read("xl/styles.xml").styleSheet;
  const columns = read("xl/worksheets/sheet1.xml").worksheet.cols.col;

  expect(numFmts.numFmt.formatCode).toBe("@");
  expect(columns.map(({ style }) => cellXfs.xf[style]?.numFmtId)).toEqual([undefined, numFmts.numFmt.numFmtId]);
});

test("a date is written as a date", async () => {
  expect(await readBack([[{ date: "2027-03-28" }]])).toEqual([[new Date("2027-03-28")]]);
});
