import { noticesOf } from "@hr/testing/notifications";
import { closeMonth } from "@hr/testing/payroll";
import { changePerson } from "@hr/testing/people";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { aWorkDay, MARCH } from "../../../../test/payroll-month.ts";
import { watchClosedMonths } from "./watch-closed-months.ts";

function passANight({ runtime }, company) {
  return watchClosedMonths.run({ runtime, orgId: company.id }, null);
}

test("HR is told once that a closed month's days have changed", async ({ server, company }) => {
  await closeMonth(company.hr, MARCH);
  await aWorkDay(server, company.employee, "2027-03-02");

  await passANight(server, company);
  await passANight(server, company);

  expect(await noticesOf(company.hr)).toMatchObject([
    { text: "March 2027 has changed since it was closed.", path: "/month-close?month=2027-03" },
  ]);
});

test("a new name is no reason to look at an old month", async ({ server, company }) => {
  await closeMonth(company.hr, MARCH);
  await changePerson(company.hr, company.employee, { name: "Emma Married" });

  await passANight(server, company);

  expect(await noticesOf(company.hr)).toEqual([]);
});
