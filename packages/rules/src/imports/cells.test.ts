import * as fc from "fast-check";
import { expect, test } from "vitest";
import { refusalOf } from "../../test/refusal-of.ts";
import { addDays } from "../calendar/dates.ts";
import { parseChoiceCell, YES_OR_NO } from "./cells.ts";
import { findConvention } from "./convention.ts";
import { DATE_ORDERS, isNoDate, parseDateCell } from "./date-cells.ts";
import { DECIMAL_MARKS, parseNumberCell } from "./number-cells.ts";

test.for([
  "2027-03-04",
  "2027/3/4",
  "20270304",
  "2027-03-04T23:30:00Z",
  "04/03/2027",
  "4.3.27",
  "04-03-2027 00:00",
  "04-mar-27",
  "4 MARZO 2027",
  "March 4th, 2027",
  46450,
])("%s is the fourth of March", (cell) => {
  expect(parseDateCell(cell, "dayFirst")).toBe("2027-03-04");
});

test.for(["31/02/2027", "13/15/2027", "04/03", "04/03/202", "March 2027", "soon", "", 7])("“%s” is no date", (cell) => {
  expect(parseDateCell(cell, "dayFirst")).toBeNull();
});

test.for([
  "",
  "-",
  "N/A",
  "NULL",
  "Never",
  "In forza",
  "  /  /  ",
  0,
  "0000-00-00",
  "00/00/0000",
  "0001-01-01T00:00:00",
  "1/1/1601 1:00:00 AM",
  "30/12/1899",
  "00/01/1900",
  "1970-01-01",
  "31/12/2099",
  "12/31/9999",
  "99991231",
  "99/99/9999",
  "31-DEC-4712",
])("“%s” stands for an empty date", (cell) => {
  expect(isNoDate(cell)).toBe(true);
});

test.for(["2027-12-31", "01/01/2000", "31/02/2027", "04/03/3027", "soon"])(
  "“%s” is not taken for an empty date",
  (cell) => {
    expect(isNoDate(cell)).toBe(false);
  },
);

test("Tuesday in Italian is not taken for March", () => {
  expect(parseDateCell("mar 1 giu 2027", "dayFirst")).toBe("2027-06-01");
});

test("any date reads back from the ways in which Italy, Britain and America write it", async () => {
  const locales = fc.constantFrom(["it-IT", "dayFirst"], ["en-GB", "dayFirst"], ["en-US", "monthFirst"]);
  const styles = fc.constantFrom("short", "medium", "long", "full");
  const readsBack = fc.property(fc.nat(36_000), locales, styles, (days, [locale, order], dateStyle) => {
    const date = addDays("1970-01-01", days);
    return parseDateCell(new Date(date).toLocaleDateString(locale, { dateStyle, timeZone: "UTC" }), order) === date;
  });

  await fc.assert(readsBack, { seed: 1, numRuns: 300 });
});

test("one date that can only be month first settles the others", () => {
  const finding = findConvention(["03/04/2027", "03/25/2027"], DATE_ORDERS, parseDateCell);

  expect(finding).toEqual({ convention: "monthFirst", doubt: null });
});

test("dates that disagree about the order settle nothing", () => {
  const { doubt } = findConvention(["25/03/2027", "03/25/2027", "03/04/2027"], DATE_ORDERS, parseDateCell);

  expect(doubt).toBe("03/04/2027");
});

test("a date that is the same either way raises no question", () => {
  expect(findConvention(["03/03/2027", "2027-03-04"], DATE_ORDERS, parseDateCell).doubt).toBeNull();
});

test.for([
  ["1.234,56", "comma", 1234.56],
  ["1,234.56", "dot", 1234.56],
  ["1 234,5", "comma", 1234.5],
  ["-12.50", "dot", -12.5],
  ["2.5-", "dot", -2.5],
  ["(1.002,5)", "comma", -1002.5],
  ["-2.5-", "dot", null],
  ["(-2.5)", "dot", null],
  ["7 days", "dot", null],
  ["-", "dot", null],
])("%s with a decimal %s is %s", ([cell, mark, number]) => {
  expect(parseNumberCell(cell, mark)).toBe(number);
});

test("8,333 alone could be thousands or decimals", () => {
  expect(findConvention(["8,333", "12"], DECIMAL_MARKS, parseNumberCell).doubt).toBe("8,333");
});

test("a decimal comma elsewhere in the file settles 8,333", () => {
  expect(findConvention(["8,333", "7,5"], DECIMAL_MARKS, parseNumberCell)).toEqual({
    convention: "comma",
    doubt: null,
  });
});

test.for(["Yes", "SÌ", "si", "VERO", 1])("%s means yes", (cell) => {
  expect(parseChoiceCell(cell, YES_OR_NO, "active")).toBe(true);
});

test("an unknown word is refused with the words that would do", () => {
  const refusal = refusalOf(() => parseChoiceCell("maybe", YES_OR_NO, "active"));

  expect(refusal).toMatchObject({ code: "NOT_A_CHOICE", field: "active", values: { en: "Yes, No", it: "Sì, No" } });
});
