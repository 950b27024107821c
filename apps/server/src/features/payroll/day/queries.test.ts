import { somePunches } from "@hr/testing/attendance";
import { giveShift, NIGHT } from "@hr/testing/schedules";
import { expect } from "vitest";
import { START, test } from "../../../../test/fixtures.ts";

test("an employee sees the pay codes of their night", async ({ company: { hr, employee } }) => {
  await giveShift(hr, employee, NIGHT);
  await somePunches(employee, ["2027-02-25T22:00:00+01:00", "2027-02-26T07:00:00+01:00"], START);

  expect(await employee.send(`{ dayPayLines(date: "2027-02-25") { code name minutes } }`)).toEqual([
    { code: "01", name: "Ordinary hours (clocked)", minutes: 480 },
    { code: "", name: "Extra time, not decided", minutes: 60 },
    { code: "MN", name: "Night hours", minutes: 480 },
    { code: "BP", name: "Meal vouchers", minutes: null },
  ]);
});
