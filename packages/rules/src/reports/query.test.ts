import { expect, test } from "vitest";
import { refusalOf } from "../../test/refusal-of.ts";
import { aReportQuery } from "../../test/reports.ts";
import { checkReportQuery, narrowTo } from "./query.ts";

test.for([
  ["a reversed period", { end: "2027-02-28" }, "END_BEFORE_START"],
  ["a period of six years", { start: "2021-03-01" }, "REPORT_PERIOD_TOO_LONG"],
  ["the same grouping twice", { thenBy: "project" }, "INVALID_VALUE"],
  ["attendance by project", { type: "attendance" }, "INVALID_VALUE"],
  ["hours of one category", { type: "hours", filters: [{ dimension: "category", id: null }] }, "INVALID_VALUE"],
])("%s is refused", ([, query, code]) => {
  expect(refusalOf(() => checkReportQuery(aReportQuery(query))).code).toBe(code);
});

test("the records behind a week stop where the report's period does", () => {
  expect(narrowTo(aReportQuery(), "week", "2027-03-29")).toMatchObject({ start: "2027-03-29", end: "2027-03-31" });
});

test("the records behind one of two chosen projects leave out the other", () => {
  const filters = [
    { dimension: "site", id: "milan" },
    { dimension: "project", id: "apollo" },
    { dimension: "project", id: "zeus" },
  ];

  const narrowed = narrowTo(aReportQuery({ filters }), "project", "zeus");

  expect(narrowed.filters.map(({ id }) => id)).toEqual(["milan", "zeus"]);
});
