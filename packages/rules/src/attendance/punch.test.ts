import { expect, test } from "vitest";
import { refusalOf } from "../../test/refusal-of.ts";
import { placePunch } from "./punch.ts";

const tap = (kind, time) => ({ kind, at: new Date(`${time}+01:00`), offsetMinutes: 60 });
const punch = (kind, time, workDate = time.slice(0, 10)) => ({ ...tap(kind, time), workDate });

test("In after In is refused", () => {
  const last = punch("in", "2027-02-01T09:00");

  expect(refusalOf(() => placePunch(last, tap("in", "2027-02-01T10:00"), 2)).code).toBe("IN_AFTER_IN");
});

test("an Out after midnight takes the day of its In", () => {
  const last = punch("in", "2027-02-09T22:00");

  expect(placePunch(last, tap("out", "2027-02-10T06:00"), 2).workDate).toBe("2027-02-09");
});

test("an In within three hours of an Out continues that day", () => {
  const last = punch("out", "2027-02-10T01:00", "2027-02-09");

  expect(placePunch(last, tap("in", "2027-02-10T02:00"), 4).workDate).toBe("2027-02-09");
});

test("an In left open for 16 hours stops blocking", () => {
  const last = punch("in", "2027-02-01T09:00");

  expect(placePunch(last, tap("in", "2027-02-02T08:55"), 2).workDate).toBe("2027-02-02");
});

test("with one clock-in a day, each day starts afresh", () => {
  const last = punch("in", "2027-02-01T20:00");

  expect(placePunch(last, tap("in", "2027-02-02T08:00"), 1).workDate).toBe("2027-02-02");
});
