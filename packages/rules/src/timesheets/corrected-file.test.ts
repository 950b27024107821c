import { expect, test } from "vitest";
import { replacedPeriod } from "./corrected-file.ts";

const march = (first, last) => ({ start: `2027-03-0${first}`, end: `2027-03-0${last}` });

/** Monday to Thursday have 7.5 hours each, and Friday 6. */
const EARLIER = [450, 450, 450, 450, 360].map((minutes, index) => ({
  date: `2027-03-0${index + 1}`,
  minutes,
  fileStart: "2027-03-01",
  fileEnd: "2027-03-05",
}));

test.for([
  ["moves Friday's hours to Thursday", march(1, 4), 36],
  ["moves Monday's hours to Tuesday", march(2, 5), 36],
  ["moves Friday's hours and takes one off", march(1, 4), 35],
])("a file that %s replaces the whole earlier file", ([, period, hours]) => {
  expect(replacedPeriod(period, hours * 60, EARLIER)).toEqual(march(1, 5));
});

test.for([
  ["corrects one day", march(3, 3), 9],
  ["corrects four days", march(1, 4), 32],
  ["goes on past the earlier one", march(2, 8), 36],
])("a file that %s replaces only its own dates", ([, period, hours]) => {
  expect(replacedPeriod(period, hours * 60, EARLIER)).toEqual(period);
});
