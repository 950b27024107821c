import { refusalOf } from "@hr/testing/api-user";
import { noticesOf } from "@hr/testing/notifications";
import { changePerson } from "@hr/testing/people";
import { anApprovedTrip, aTripRequest, EXTEND_TRIP, readTrip } from "@hr/testing/trips";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

test("a manager gives an approved trip a later last day", async ({ company }) => {
  const id = await anApprovedTrip(company, { end: "2027-03-03" });

  await company.manager.send(EXTEND_TRIP, { id, end: "2027-03-05" });

  expect(await readTrip(company.employee, id, "status end")).toEqual({ status: "in_progress", end: "2027-03-05" });
});

test("the traveller is told that their trip was extended", async ({ company }) => {
  await company.manager.send(EXTEND_TRIP, { id: await anApprovedTrip(company) });

  const texts = (await noticesOf(company.employee)).map(({ text }) => text);

  expect(texts).toContain("Mara Manager extended your trip to Bologna");
});

test.for([
  ["2027-03-03", "TRIP_NOT_LONGER"],
  ["2028-03-01", "TRIP_TOO_LONG"],
])("extending a trip of 1 to 3 March 2027 to %s is refused as %s", async ([end, code], { company }) => {
  const id = await anApprovedTrip(company, { start: "2027-03-01", end: "2027-03-03" });

  expect(await refusalOf(company.manager.send(EXTEND_TRIP, { id, end }))).toMatchObject({ code, field: "end" });
});

test("a trip that is not approved cannot be extended", async ({ company: { employee, manager } }) => {
  const id = await aTripRequest(employee);

  expect(await refusalOf(manager.send(EXTEND_TRIP, { id }))).toMatchObject({ code: "TRIP_HAS_MOVED_ON" });
});

test("HR cannot extend their own trip", async ({ company: { hr, manager } }) => {
  await changePerson(hr, hr, { managerId: manager.id });
  const id = await anApprovedTrip({ employee: hr, manager });

  expect(await refusalOf(hr.send(EXTEND_TRIP, { id }))).toMatchObject({ code: "NOT_ALLOWED" });
});
