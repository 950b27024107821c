import { dayOf } from "@hr/testing/attendance";
import { aPattern, TERMS } from "@hr/testing/people";
import { expect } from "vitest";
import { aCompany, test } from "../../../test/fixtures.ts";

const HOURS = [
  { start: "08:30", end: "12:30" },
  { start: "13:30", end: "17:00" },
];

test("the usual hours become the schedule of the founder and of newcomers", async ({ server }) => {
  const { hr, employee } = await aCompany(server, { usualHours: HOURS });

  const days = [
    await dayOf(hr, "2027-03-01"),
    await dayOf(employee, "2027-03-05"),
    await dayOf(employee, "2027-03-06"),
  ];

  expect(days.map(({ dueMinutes }) => dueMinutes)).toEqual([450, 450, 0]);
});

test("without usual hours, people work a flexible 4 + 4", async ({ company: { hr, employee } }) => {
  expect(await hr.send("{ schedules { id } }")).toEqual([]);
  expect(await hr.send(TERMS, { id: employee.id })).toMatchObject([{ pattern: aPattern(8, 8, 8, 8, 8) }]);
});

test("usual hours that overlap are refused beside their field", async ({ server }) => {
  const usualHours = [HOURS[0], { start: "12:00", end: "17:00" }];

  await expect(aCompany(server, { usualHours })).rejects.toMatchObject({
    code: "SHIFT_INTERVALS_OVERLAP",
    field: "usualHours[1].end",
  });
});
