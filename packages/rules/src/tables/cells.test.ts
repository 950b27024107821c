import { expect, test } from "vitest";
import { quotedCsv } from "./cells.ts";

test("quotes, commas and line breaks stay within their cell", () => {
  expect(quotedCsv([['Bar "Sport", Milan', "two\nlines"]], "international")).toBe(
    '\uFEFF"Bar ""Sport"", Milan","two\nlines"\r\n',
  );
});

test("text that looks like a formula stays text, and a negative number a number", () => {
  expect(quotedCsv([["=1+1", { number: -12.5, decimals: 2 }]], "international")).toBe(`\uFEFF"'=1+1","-12.50"\r\n`);
});

test("an Italian file has semicolons and decimal commas", () => {
  expect(quotedCsv([[{ number: 7.5, decimals: 2 }, null]], "italian")).toBe('\uFEFF"7,50";""\r\n');
});
