import { expect, test } from "vitest";
import { siteHolidays } from "./site-holidays.ts";

function datesIn2028And2029(holiday) {
  const sources = { imported: [], edits: [], entered: [holiday] };
  return siteHolidays(sources, { start: "2028-01-01", end: "2029-12-31" }).map(({ date }) => date);
}

test("a yearly holiday recurs in every year", () => {
  expect(datesIn2028And2029({ date: "2027-06-24", yearly: true })).toEqual(["2028-06-24", "2029-06-24"]);
});

test("a single holiday stays in its year", () => {
  expect(datesIn2028And2029({ date: "2028-06-24", yearly: false })).toEqual(["2028-06-24"]);
});

test("29 February recurs only in leap years", () => {
  expect(datesIn2028And2029({ date: "2024-02-29", yearly: true })).toEqual(["2028-02-29"]);
});
