import { expect, test } from "vitest";
import { drawnPartOf } from "./part-of-day.ts";
import { wholeDays } from "./span.ts";

const hoursOff = (startTime, endTime) => ({
  ...wholeDays({ start: "2027-03-01", end: "2027-03-01" }),
  startTime,
  endTime,
});

test("leave from one midday to another fills a right half, the days between and a left half", () => {
  const span = { ...wholeDays({ start: "2027-03-01", end: "2027-03-03" }), halfStart: true, halfEnd: true };

  const parts = ["2027-03-01", "2027-03-02", "2027-03-03", "2027-03-04"].map((date) => drawnPartOf(span, date));

  expect(parts).toEqual([{ start: 0.5, length: 0.5 }, { start: 0, length: 1 }, { start: 0, length: 0.5 }, null]);
});

test("hours off are drawn at their time of day", () => {
  expect(drawnPartOf(hoursOff("14:00", "17:00"), "2027-03-01")).toEqual({ start: 0.6, length: 0.3 });
});

test("hours off in a night shift show at the day's end", () => {
  expect(drawnPartOf(hoursOff("22:00", "02:00"), "2027-03-01")).toEqual({ start: 0.8, length: 0.2 });
});
