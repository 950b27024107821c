import { refusalOf } from "@hr/testing/api-user";
import { auditOf } from "@hr/testing/organisation";
import { aPattern, changeTerms, detailsOf, REMOVE_TERMS, TERMS } from "@hr/testing/people";
import { giveShift } from "@hr/testing/schedules";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

test("a move to another site takes effect on its date", async ({ server, company: { hr, employee, siteIds } }) => {
  await changeTerms(hr, employee, { validFrom: "2027-03-02", siteId: siteIds.Turin });
  const dayBefore = await detailsOf(hr, employee, "siteName");

  server.setTime("2027-03-02T00:30:00+01:00");

  expect([dayBefore, await detailsOf(hr, employee, "siteName")]).toEqual([
    { siteName: "Milan" },
    { siteName: "Turin" },
  ]);
});

test("removing terms brings back the ones before", async ({ company: { hr, employee, siteIds } }) => {
  await changeTerms(hr, employee, { validFrom: "2027-02-01", siteId: siteIds.Turin });

  await hr.send(REMOVE_TERMS, { id: employee.id, from: "2027-02-01" });

  expect(await detailsOf(hr, employee, "siteName")).toEqual({ siteName: "Milan" });
});

test("a person's first terms cannot be removed", async ({ company: { hr, employee } }) => {
  const refusal = await refusalOf(hr.send(REMOVE_TERMS, { id: employee.id, from: "1900-01-01" }));

  expect(refusal).toMatchObject({ code: "FIRST_TERMS_STAY" });
});

test("the audit shows the days whose hours changed", async ({ company: { hr, employee } }) => {
  await changeTerms(hr, employee, { validFrom: "2027-04-01", pattern: aPattern(8, 8, 8, 8, 5.5) });

  expect((await auditOf(hr))[0].changes).toEqual([
    { label: "From", before: null, after: "1 Apr 2027" },
    { label: "Fri", before: "4:00 + 4:00", after: "4:00 + 1:30" },
  ]);
});

test("terms that are saved with an unchanged pattern keep their schedule", async ({ company }) => {
  const { hr, employee, siteIds } = company;
  await giveShift(hr, employee);

  await changeTerms(hr, employee, { validFrom: "2027-03-01", siteId: siteIds.Turin });

  expect(await detailsOf(hr, employee, "scheduleName")).toEqual({ scheduleName: "Early" });
});

test("a new pattern takes the place of the schedule", async ({ company: { hr, employee } }) => {
  await giveShift(hr, employee);

  await changeTerms(hr, employee, { pattern: aPattern(4, 4, 4) });

  expect(await detailsOf(hr, employee, "scheduleName")).toEqual({ scheduleName: null });
});

test("a move that is carried forward is not undone by planned part time", async ({ company }) => {
  const { hr, employee, siteIds } = company;
  await changeTerms(hr, employee, { validFrom: "2027-06-01", pattern: aPattern(4, 4, 4) });

  await changeTerms(hr, employee, {
    validFrom: "2027-04-01",
    siteId: siteIds.Turin,
    pattern: null,
    carryForward: true,
  });

  expect((await hr.send(TERMS, { id: employee.id })).slice(1)).toMatchObject([
    { validFrom: "2027-04-01", siteId: siteIds.Turin, pattern: aPattern(8, 8, 8, 8, 8) },
    { validFrom: "2027-06-01", siteId: siteIds.Turin, pattern: aPattern(4, 4, 4) },
  ]);
});
