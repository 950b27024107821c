import { expect, test } from "vitest";
import { carriedForward } from "./dated.ts";

const HISTORY = [
  { validFrom: "1900-01-01", site: "Milan", hours: 40 },
  { validFrom: "2027-06-01", site: "Milan", hours: 20 },
  { validFrom: "2027-09-01", site: "Rome", hours: 20 },
  { validFrom: "2027-12-01", site: "Milan", hours: 20 },
];
const MOVE = { validFrom: "2027-03-01", site: "Turin", hours: 40 };

test("a change goes on until a later item has a value of its own", () => {
  expect(carriedForward(HISTORY, MOVE).map(({ site }) => site)).toEqual(["Milan", "Turin", "Rome", "Milan"]);
});

test("a later item keeps its date and what it changes", () => {
  expect(carriedForward(HISTORY, MOVE)[1]).toEqual({ validFrom: "2027-06-01", site: "Turin", hours: 20 });
});

test("linked fields are carried together or not at all", () => {
  expect(carriedForward(HISTORY, MOVE, ["site", "hours"])).toEqual(HISTORY);
});
