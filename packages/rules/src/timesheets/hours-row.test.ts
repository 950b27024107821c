import { expect, test } from "vitest";
import { refusalOf } from "../../test/refusal-of.ts";
import { tableRow } from "../imports/table-row.ts";
import { readHoursRow } from "./hours-row.ts";

function read(cells) {
  const row = { date: "2027-03-01", ...cells };
  return readHoursRow(tableRow((key) => row[key] ?? "", { dateOrder: "dayFirst", decimalMark: "comma" }));
}

test.for([
  ["3:30", 12_600],
  ["01:00:01", 3601],
  ["3,5", 12_600],
  ["3,5 h", 12_600],
  ["-0,5", -1800],
  ["18:25 min", 1105],
  ["45 sec", 45],
  ["12:30:00 AM", 1800],
  ["01:00:00 PM", 46_800],
])("a duration of %s is %i seconds", ([hours, seconds]) => {
  expect(read({ hours }).seconds).toBe(seconds);
});

test("without a duration, the time from start to end counts", () => {
  expect(read({ startTime: "10:23 AM", endTime: "1:23:01 PM" }).seconds).toBe(10_801);
});

test("an entry that passes midnight belongs to the day on which it began", () => {
  expect(read({ startTime: "22:30", endTime: "00:45" })).toMatchObject({ date: "2027-03-01", seconds: 8100 });
});

test("a row with neither hours nor times is refused", () => {
  expect(refusalOf(() => read({ startTime: "09:00" })).code).toBe("ROW_WITHOUT_HOURS");
});

test("a time of day may be written with a dot", () => {
  expect(read({ startTime: "9.00", endTime: "15.30" }).seconds).toBe(23_400);
});

test.for([
  "Break",
  "TIME_OFF",
  "Ferie",
  "MALATTIA",
  "Assenza",
  "Permesso ROL",
  "FESTIVITA'",
  "Sick leave",
  "Infortunio sul lavoro",
])("the type %s is skipped", (type) => {
  expect(read({ type })).toBeNull();
});

test.for(["Regular", "Ordinario", "Holiday work", "Straordinario festivo", "Straordinario feriale", "Controllo"])(
  "the type %s is work",
  (type) => {
    expect(read({ hours: "8", type }).seconds).toBe(28_800);
  },
);
