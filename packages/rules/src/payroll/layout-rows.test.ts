import { expect, test } from "vitest";
import { BUILT_IN_ITEMS } from "../schedules/pay-items.ts";
import { gapsOf } from "./gaps.ts";
import { checkLayout, layoutRowsOf } from "./layout-rows.ts";
import { STARTING_LAYOUT } from "./layout.ts";
import { payCodesOf } from "./pay-codes.ts";

const LINES = [
  { date: "2027-03-01", key: "ordinary", minutes: 305 },
  { date: "2027-03-01", key: "credited", minutes: 120 },
  { date: "2027-03-01", key: "voucher", minutes: 0 },
  { date: "2027-03-02", key: "ordinary", minutes: 20 },
];

function aMonth(person = {}) {
  const keys = LINES.map(({ key }) => key);
  return {
    header: { month: "2027-03", companyCode: "145", sites: [], codes: payCodesOf(BUILT_IN_ITEMS, []) },
    people: [{ name: "Emma", payrollNumber: "007", certificates: [], keys, lines: LINES, ...person }],
  };
}

function column(field, width = 10, padding = "spacesAfter") {
  return { field, text: "", width, padding };
}

function fixedWidth(...columns) {
  return { ...STARTING_LAYOUT, kind: "fixedWidth", columns };
}

function rowsOf(layout, person?) {
  return layoutRowsOf(aMonth(person), { ...STARTING_LAYOUT, ...layout }, "en");
}

function gapsFor(layout, person) {
  return gapsOf(aMonth(person), { format: "ownLayout", layout }).map(({ what }) => what.en);
}

test("a daily layout has one row for each day and pay code", () => {
  expect(rowsOf({})).toEqual([
    ["007", "01/03/2027", "01", "7,08"],
    ["007", "01/03/2027", "BP", "1,00"],
    ["007", "02/03/2027", "01", "0,33"],
  ]);
});

test("a monthly layout adds minutes, not rounded hours, and is dated the last day", () => {
  expect(rowsOf({ rows: "monthly" })[0]).toEqual(["007", "31/03/2027", "01", "7,42"]);
});

test.for([
  ["decimalPoint", "7.08"],
  ["hundredths", "708"],
  ["clock", "7:05"],
  ["clockDigits", "705"],
  ["minutes", "425"],
])("7 h 5 min as %s is %s", ([hoursFormat, written]) => {
  expect(rowsOf({ hoursFormat, columns: [column("hours")] })[0]).toEqual([written]);
});

test("a layout with no column for days has no rows for vouchers", () => {
  const codes = rowsOf({ columns: [column("payCode"), column("hours")] }).map(([code]) => code);

  expect(codes).toEqual(["01", "01"]);
});

test("a fixed-width name is cut to its column, and written in Latin-1", () => {
  const layout = fixedWidth(column("name", 16), column("hours"));

  expect(rowsOf(layout, { name: "Łucja Niccolò Żak" })[0][0]).toBe("Lucja Niccolò Za");
});

test("a number loses only leading zeros to fit its column", () => {
  const layout = fixedWidth(column("payrollNumber", 4, "zerosBefore"), column("hours"));

  expect(rowsOf(layout, { payrollNumber: "0000123" })[0][0]).toBe("0123");
});

test("a number that is too long for its column is a gap", () => {
  const layout = fixedWidth(column("payrollNumber", 4, "zerosBefore"), column("hours"));

  expect(gapsFor(layout, { payrollNumber: "12345" })).toEqual(["Payroll number (12345 is longer than 4 characters)"]);
});

test("a layout needs only the details that it writes", () => {
  const layout = { ...STARTING_LAYOUT, columns: [column("codiceFiscale"), column("hours")] };

  expect(gapsFor(layout, { payrollNumber: null, codiceFiscale: null })).toEqual(["Codice fiscale"]);
});

test("hours without a pay code are a gap, also for a layout that only describes them", () => {
  const month = aMonth({ keys: ["study"], lines: [{ date: "2027-03-01", key: "study", minutes: 480 }] });
  month.header.codes = payCodesOf(BUILT_IN_ITEMS, [{ id: "study", name: { en: "Study leave" }, payCode: "" }]);
  const layout = { ...STARTING_LAYOUT, columns: [column("name"), column("description"), column("hours")] };

  expect(gapsOf(month, { format: "ownLayout", layout })).toMatchObject([{ what: { en: "Pay code: Study leave" } }]);
});

test("a layout that does not say whose hours they are is refused", () => {
  const columns = STARTING_LAYOUT.columns.slice(1);

  expect(() => checkLayout({ ...STARTING_LAYOUT, columns })).toThrow("LAYOUT_INCOMPLETE");
});

test("a column that holds a day's hours is too narrow for a month's", () => {
  const layout = fixedWidth(column("name"), column("date"), column("payCode"), column("hours", 5));
  checkLayout(layout);

  expect(() => checkLayout({ ...layout, rows: "monthly" })).toThrow("LAYOUT_COLUMN_TOO_NARROW");
});
