import { expect, test } from "vitest";
import { writeCsv } from "./csv.ts";

function csvOf(rows, dialect) {
  return Buffer.from(writeCsv({ headings: ["A", "B"], rows }, dialect)).toString();
}

test("Italian Excel gets a byte order mark, semicolons and decimal commas", () => {
  const hours = { number: 7.5, decimals: 2 };

  const csv = csvOf(
    [
      ["Niccolò Weiß", hours],
      ["Łucja; Żak", hours],
    ],
    "italian",
  );

  expect(csv).toBe('\uFEFFA;B\r\nNiccolò Weiß;7,50\r\n"Łucja; Żak";7,50\r\n');
});

test("text that a spreadsheet would run as a formula is escaped", () => {
  expect(csvOf([["=2+2", "+Plus Srl"]], "international")).toContain("'=2+2,'+Plus Srl");
});

test("a negative number is not escaped", () => {
  expect(csvOf([["007", { number: -12.5, decimals: 2 }]], "international")).toContain("007,-12.50");
});
