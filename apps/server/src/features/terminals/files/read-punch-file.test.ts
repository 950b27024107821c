import { ZKTECO } from "@hr/rules/terminals/punch-layout";
import { attlog, SIDE_BY_SIDE } from "@hr/testing/punch-files";
import { zipSync } from "fflate";
import { expect, test } from "vitest";
import { writeWorkbook } from "../../../exports/workbook.ts";
import { readPunchFileInThread } from "./read-punch-file.ts";

const MONDAY = attlog("7 2027-02-22 09:00:00 in");
const TUESDAY = attlog("7 2027-02-23 09:00:00 in");

function read(file, from?) {
  return readPunchFileInThread({ bytes: Buffer.from(file), layouts: [SIDE_BY_SIDE, ZKTECO], from });
}

test("all the files in a ZIP file are read", async () => {
  const zip = zipSync({
    "a.dat": Buffer.from(MONDAY),
    "b.dat": Buffer.from(TUESDAY),
    "__MACOSX/._a.dat": Buffer.alloc(9),
  });

  expect(await read(zip)).toMatchObject({ codes: [{ code: "7", count: 2 }] });
});

test("a workbook is read as columns", async () => {
  const rows = [["7", "2027-02-22 09:00:00", "1", "0"]];
  const workbook = await writeWorkbook([{ name: "Log", headings: ["Badge", "Time", "Device", "Key"], rows }]);

  expect(await read(workbook)).toMatchObject({ codes: [{ code: "7", count: 1 }], unreadable: [] });
});

test("a line that is wholly in quotation marks is split", async () => {
  expect(await read('"42;22/02/2027;0900;1700"')).toMatchObject({ codes: [{ code: "42", count: 2 }] });
});

test("a broken line is named, and the others are read", async () => {
  const file = await read([MONDAY, '7\t"2027-02-30 09:00:00\t1\t0', TUESDAY].join("\n"));

  expect(file).toMatchObject({ codes: [{ count: 2 }], unreadable: [{ line: 2, code: "LINE_WITHOUT_DATE" }] });
});

test("one date with the month first keeps the file's other dates from being misread", async () => {
  const file = await read("42;03/01/2027;0900;1700\n42;03/15/2027;0900;1700");

  expect(file).toMatchObject({ codes: [], unreadable: [{ line: 2, code: "OTHER_DATE_ORDER" }] });
});

test("punches before the chosen date are not read", async () => {
  expect(await read(`${MONDAY}\n${TUESDAY}`, "2027-02-23")).toMatchObject({ codes: [{ count: 1 }] });
});

test("a file that no layout reads gives a line to describe", async () => {
  expect(await read("E0042220227")).toMatchObject({ layout: null, example: "E0042220227" });
});

test.for([
  ["PUNCH_FILE_EMPTY", "Badge;Date;Time"],
  ["PUNCH_FILE_NOT_TEXT", Buffer.from(MONDAY, "utf16le")],
  ["PUNCH_FILE_TOO_LARGE", "1\n".repeat(1_000_001)],
])("a file is refused with %s", async ([code, file]) => {
  expect(await read(file)).toMatchObject({ code });
});
