import { refusalOf } from "@hr/testing/api-user";
import { changeAttendanceSettings } from "@hr/testing/attendance";
import { noticesOf } from "@hr/testing/notifications";
import { aSite, changeOrganisation } from "@hr/testing/organisation";
import { changePayCodes, closeMonth } from "@hr/testing/payroll";
import { changePerson, changeTerms } from "@hr/testing/people";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import {
  aWorkDay,
  boardLines,
  employOnly,
  FIRST_OF_APRIL,
  MARCH,
  monthFile,
  ORDINARY,
  readCsv,
} from "../../../../test/payroll-month.ts";
import { inOrganisation } from "../../../context/context.ts";

const MORNING = ["09:00", "12:30"];

test("an open month downloads marked provisional, and a closed one with its version", async ({ server, company }) => {
  const open = await monthFile(server, company.consultant);
  await closeMonth(company.hr, MARCH);
  const closed = await monthFile(server, company.consultant);

  expect([open.name, readCsv(open).totals[0].Version]).toEqual([
    "acme-attendance-2027-03-provisional.csv",
    "Provisional",
  ]);
  expect([closed.name, readCsv(closed).totals[0].Version]).toEqual(["acme-attendance-2027-03-v1.csv", "v1"]);
});

test.for(["csv", "zucchetti"])(
  "a closed month's %s file is the same after later edits",
  async (format, { server, company }) => {
    const { hr, employee, consultant, siteIds } = company;
    await employOnly(company, "2027-03-02", "2027-03-03");
    await changePayCodes(hr, { companyCode: "000145" });
    await changePerson(hr, employee, { payrollNumber: "007" });
    await aWorkDay(server, employee, "2027-03-02");
    await closeMonth(hr, MARCH);
    const request = { format, siteId: siteIds.Milan };
    const before = await monthFile(server, consultant, request);

    await aWorkDay(server, employee, "2027-03-03");
    await changePerson(hr, employee, { name: "Emma Married", payrollNumber: "008" });
    await changeTerms(hr, employee, { siteId: siteIds.Turin });
    await changePayCodes(hr, { companyCode: "999", ordinary: "ORD" });
    await changeAttendanceSettings(hr, { voucherHours: 9 });
    await changeOrganisation(hr, { name: "Apex" });
    await aSite(hr, { id: siteIds.Milan, name: "Head office" });

    expect(await monthFile(server, consultant, request)).toEqual(before);
  },
);

test("the database lets no request change a version", async ({ server, company }) => {
  await closeMonth(company.hr, MARCH);

  const rename = inOrganisation(server.runtime, company.id, ({ db }) =>
    db.updateTable("monthVersionPeople").set({ name: "Someone else" }).execute(),
  );

  await expect(rename).rejects.toThrow("permission denied");
});

test("what arrives after closing shows as a difference", async ({ server, company }) => {
  const { hr, employee } = company;
  await employOnly(company, "2027-03-02");
  server.setTime(FIRST_OF_APRIL);
  await closeMonth(hr, MARCH);

  await aWorkDay(server, employee, "2027-03-02");
  await changePerson(hr, employee, { payrollNumber: "007" });

  expect(await boardLines(hr, "difference")).toMatchObject([
    { name: "Emma Employee", date: null, change: { what: "Payroll number", before: null, after: "007" } },
    { date: "2027-03-02", change: { what: "Ordinary hours (clocked)", before: null, after: "8 h" } },
    { date: "2027-03-02", change: { what: "Meal vouchers", before: null, after: "1" } },
    { date: "2027-03-02", change: { what: "Unexplained absence", before: "8 h", after: null } },
  ]);
});

test("a day that moves to another site is one difference", async ({ server, company }) => {
  const { hr, employee, siteIds } = company;
  await employOnly(company, "2027-03-02");
  await aWorkDay(server, employee, "2027-03-02");
  await closeMonth(hr, MARCH);

  await changeTerms(hr, employee, { siteId: siteIds.Turin });

  expect(await boardLines(hr, "difference")).toMatchObject([
    { change: { what: "Site", before: "Milan", after: "Turin" } },
  ]);
});

test("closing again moves the differences into the next version", async ({ server, company }) => {
  const { hr, employee, consultant } = company;
  await closeMonth(hr, MARCH);
  await aWorkDay(server, employee, "2027-03-02", MORNING);

  expect(await closeMonth(hr, MARCH)).toBe(2);

  expect(await boardLines(hr, "difference")).toEqual([]);
  expect(readCsv(await monthFile(server, consultant), ORDINARY).days).toMatchObject([
    { Minutes: "210", Version: "v2" },
  ]);
});

test("closing again leaves the first version as it was", async ({ server, company }) => {
  const { hr, employee, consultant } = company;
  await closeMonth(hr, MARCH);
  await aWorkDay(server, employee, "2027-03-02", MORNING);

  await closeMonth(hr, MARCH);

  expect(readCsv(await monthFile(server, consultant, { version: 1 }), ORDINARY).days).toEqual([]);
});

test("the consultant is told of each version", async ({ server, company: { hr, employee, consultant } }) => {
  server.setTime(FIRST_OF_APRIL);
  await closeMonth(hr, MARCH);
  await aWorkDay(server, employee, "2027-03-02");
  await closeMonth(hr, MARCH);

  expect(await noticesOf(consultant)).toMatchObject([
    { text: "Acme has changed March 2027. Download version 2.", path: "/payroll?month=2027-03" },
    { text: "Acme has closed March 2027. It is ready to download." },
  ]);
});

test("two people who close at once make one version", async ({ company: { hr } }) => {
  const outcomes = await Promise.allSettled([closeMonth(hr), closeMonth(hr)]);

  expect(new Set(outcomes.map(({ value, reason }) => value ?? reason.code))).toEqual(new Set([1, "MONTH_UNCHANGED"]));
});

test("a month that has not begun cannot be closed", async ({ company: { hr } }) => {
  expect(await refusalOf(closeMonth(hr, "2027-04"))).toMatchObject({ code: "MONTH_NOT_BEGUN" });
});

test("a month in which nobody was employed cannot be closed", async ({ company: { hr } }) => {
  expect((await refusalOf(closeMonth(hr, "1900-01"))).code).toBe("MONTH_HAS_NOBODY");
});
