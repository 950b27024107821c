import { PROJECTS_LAYOUT } from "@hr/rules/projects/import-layout";
import * as fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { writeWorkbook } from "../exports/workbook.ts";
import { readTableInThread } from "./read-table.ts";

const SEEDED = { seed: 1, numRuns: 200 };

const read = (file) => readTableInThread({ bytes: Buffer.from(file), columns: PROJECTS_LAYOUT.columns });

test("any cells come out of a CSV file as they went in, whatever its separator", async () => {
  const cell = fc.string({ unit: fc.constantFrom("a", "è", "😀", " ", ";", ",", "|", "\t", '"', "\n") });
  const row = fc.tuple(fc.nat().map(String), cell);
  const readsBack = fc.asyncProperty(
    fc.array(row, { minLength: 1 }),
    fc.constantFrom(";", ",", "\t", "|"),
    async (rows, delimiter) => {
      const { lines } = await read(Papa.unparse([["Code", "Name"], ...rows], { delimiter }));
      expect(lines.map(({ cells }) => cells)).toEqual(rows);
    },
  );

  await fc.assert(readsBack, SEEDED);
});

test.for([
  ["CSV file", async () => Buffer.from('Code;Name\r\nA;"Apollo; 11"\r\nB;Città\r\n')],
  ["workbook", () => writeWorkbook([{ name: "Projects", headings: ["Code", "Name"], rows: [["A", "Apollo"]] }])],
])("a %s with any damage is read or refused, and never a fault", async ([, write]) => {
  const whole = await write();
  const damage = fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)), { minLength: 1, maxLength: 4 });
  const readOrRefused = fc.asyncProperty(damage, async (changes) => {
    const bytes = Uint8Array.from(whole);
    for (const [position, value] of changes) bytes[position] = value;
    const result = await read(bytes);
    return "lines" in result || "code" in result;
  });

  await fc.assert(readOrRefused, SEEDED);
});
