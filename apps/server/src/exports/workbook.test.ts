import { readSheet } from "read-excel-file/node";
import { expect, test } from "vitest";
import { writeWorkbook } from "./workbook.ts";

test("texts stay as typed, and a negative amount stays a number", async () => {
  const row = ["=2+2", "+Plus Srl", "007", { number: -12.5, decimals: 2 }];

  const bytes = await writeWorkbook([{ name: "Lines", headings: ["Note", "Customer", "Code", "Amount"], rows: [row] }]);

  expect((await readSheet(bytes))[1]).toEqual(["=2+2", "+Plus Srl", "007", -12.5]);
});
