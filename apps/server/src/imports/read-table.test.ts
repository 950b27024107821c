import { PROJECTS_LAYOUT } from "@hr/rules/projects/import-layout";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { writeXlsx } from "hucre/xlsx";
import { expect, test } from "vitest";
import { writeWorkbook } from "../exports/workbook.ts";
import { readTableInThread } from "./read-table.ts";

function workbookOf(cells) {
  const row = cells.map(({ value, format }) => ({ value, style: { numFmt: format } }));
  return writeXlsx({ sheets: [{ name: "Codes", rows: [["Code"], row] }] });
}

const APOLLO = { name: "Projects", headings: ["Code", "Name"], rows: [["A", "Apollo"]] };
const SHEET = "xl/worksheets/sheet1.xml";

const read = (file) => readTableInThread({ bytes: Buffer.from(file), columns: PROJECTS_LAYOUT.columns });

async function aWorkbookWithSheet(change) {
  const parts = unzipSync(await writeWorkbook([APOLLO]));
  return zipSync({ ...parts, [SHEET]: strToU8(change(strFromU8(parts[SHEET]))) }, { level: 1 });
}

test.for([";", ",", "\t", "|"])("cells may be separated by %j", async (separator) => {
  const { lines } = await read("Code;Name\r\nA;Apollo\r\n".replaceAll(";", separator));

  expect(lines).toEqual([{ line: 2, cells: ["A", "Apollo"] }]);
});

test("a title, empty rows and a repeated heading row are skipped, and rows keep their numbers", async () => {
  const { lines } = await read("Projects, by code, 2027\n\nCode;Name\nA;Apollo\n;\nCode;Name\nB;Gemini");

  expect(lines).toEqual([
    { line: 4, cells: ["A", "Apollo"] },
    { line: 7, cells: ["B", "Gemini"] },
  ]);
});

test("with no known heading, the first full row is taken for the headings", async () => {
  const { headings } = await read("Elenco\nSigla;Titolo\nA;Apollo");

  expect(headings).toEqual(["Sigla", "Titolo"]);
});

test("text in UTF-16 is refused and never garbled", async () => {
  expect(await read(Buffer.from("Code;Name\nA;Città", "utf16le"))).toMatchObject({ code: "FILE_NOT_UTF8" });
});

test("text that is not UTF-8 is shown as each encoding would read it", async () => {
  const { encodingChoices } = await read(Buffer.from("Code;Name\nA;Niccol\xF2 D\x92Angelo", "latin1"));

  expect(encodingChoices).toEqual([
    { encoding: "windowsWestern", example: "Niccolò D’Angelo" },
    { encoding: "windowsCentralEuropean", example: "Niccolň D’Angelo" },
    { encoding: "macWestern", example: "NiccolÚ DíAngelo" },
  ]);
});

test("a number that Excel shows as a code arrives as it is shown", async () => {
  const cells = [
    { value: 5, format: "00000" },
    { value: 123_456, format: "0000" },
    { value: 2705, format: '"P"00\\-000' },
    { value: 5, format: "0.00" },
    { value: 2.5, format: "00" },
  ];

  const { lines } = await read(await workbookOf(cells));

  expect(lines[0].cells).toEqual(["00005", "123456", "P02-705", 5, 2.5]);
});

test("a quotation mark that is never closed is refused with its line", async () => {
  expect(await read('Code,Name\nA,Apollo\nB,"Gemini\nC,Mercury')).toEqual({
    code: "QUOTE_NOT_CLOSED",
    values: { line: 3 },
  });
});

test.for(["", "Code;Name\n"])("a file with no rows is refused: %j", async (text) => {
  expect(await read(text)).toMatchObject({ code: "TABLE_EMPTY" });
});

test("more than 50,000 rows are refused", async () => {
  expect(await read(`Code;Name\n${"A;Apollo\n".repeat(50_001)}`)).toMatchObject({ code: "TABLE_TOO_LARGE" });
});

test.for([
  ["200,000 lines", "\n".repeat(200_000)],
  ["5,000,000 cells", ";".repeat(5_000_000)],
])("more than %s are refused even if they are empty", async ([, padding]) => {
  expect(await read(`Code;Name\nA;Apollo${padding}`)).toMatchObject({ code: "TABLE_TOO_LARGE" });
});

test("the sheet with the known headings is read, wherever it stands", async () => {
  const cover = { name: "Cover", headings: ["Made by", "On", "For"], rows: [["Anna", "Monday", "HR"]] };

  const { lines } = await read(await writeWorkbook([cover, APOLLO]));

  expect(lines).toEqual([{ line: 2, cells: ["A", "Apollo"] }]);
});

test("Excel's dates, times and durations arrive as text, and its numbers as numbers", async () => {
  const cells = [
    { value: 46450, format: "dd/mm/yyyy" },
    { value: 46450 + 8.5 / 24, format: "dd/mm/yyyy hh:mm" },
    { value: 20 / 60 / 24, format: "h:mm" },
    { value: 26 / 24, format: "[h]:mm:ss" },
    { value: 1.234 },
  ];

  const { lines } = await read(await workbookOf(cells));

  expect(lines[0].cells).toEqual(["2027-03-04", "2027-03-04 08:30:00", "0:20:00", "26:00:00", 1.234]);
});

test("a workbook that was cut short is refused", async () => {
  const whole = await writeWorkbook([APOLLO]);

  expect(await read(whole.subarray(0, whole.length / 2))).toMatchObject({ code: "FILE_NOT_A_TABLE" });
});

test("rows that are formatted but empty do not count towards the 50,000", async () => {
  const emptyRow = (n) => `<row r="${n}"><c r="A${n}" s="0"/><c r="B${n}" t="str"><v></v></c></row>`;
  const empty = Array.from({ length: 60_000 }, (_, index) => emptyRow(index + 3)).join("");

  const { lines } = await read(await aWorkbookWithSheet((xml) => xml.replace("</sheetData>", `${empty}$&`)));

  expect(lines).toHaveLength(1);
});

test("a small workbook that unpacks to over 40 MB is refused", async () => {
  const workbook = await aWorkbookWithSheet((xml) => xml + " ".repeat(41 * 1024 * 1024));

  expect(await read(workbook)).toMatchObject({ code: "TABLE_TOO_LARGE" });
});

test("a workbook with one cell in its farthest corner is refused", async () => {
  const corner = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';

  const workbook = await aWorkbookWithSheet((xml) => xml.replace("</sheetData>", corner));

  expect(await read(workbook)).toMatchObject({ code: "TABLE_TOO_LARGE" });
});
