import { refusalOf } from "@hr/testing/api-user";
import { aWorkflow, SET_FALLBACK } from "@hr/testing/approvals";
import { aCharge } from "@hr/testing/cards";
import { aCurrencyRate, aMileageRate, anExpense, aPolicy } from "@hr/testing/expenses";
import { aLeaveRequest, leaveOf } from "@hr/testing/leave";
import { aProject, aSite, changeOrganisation, settingsOf } from "@hr/testing/organisation";
import { anAllowanceRate, aTripRequest } from "@hr/testing/trips";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

test("the currency can change before the first amount", async ({ company: { hr } }) => {
  await aProject(hr);

  await changeOrganisation(hr, { currency: "CHF" });

  expect(await settingsOf(hr)).toMatchObject({ currency: "CHF" });
});

const SAVE_LIMIT = `mutation { saveTaxFreeLimit(input: { validFrom: "2027-01-01", home: 5000, abroad: 9000 }) }`;

test.for([
  ["expense", ({ employee }) => anExpense(employee)],
  ["card charge", (company) => aCharge(company)],
  ["trip", ({ employee }) => aTripRequest(employee)],
  ["project budget", ({ hr }) => aProject(hr, { budgetAmount: 5000_00 })],
  ["policy", ({ hr }) => aPolicy(hr, { itemLimit: 50_00 })],
  ["mileage rate", ({ hr }) => aMileageRate(hr)],
  ["exchange rate", ({ hr }) => aCurrencyRate(hr)],
  ["allowance rate", ({ hr }) => anAllowanceRate(hr)],
  ["tax-free limit", ({ hr }) => hr.send(SAVE_LIMIT)],
  ["approval threshold", ({ hr }) => aWorkflow(hr, "expense", [{ kind: "hr", amountOver: 500_00 }])],
])("the currency locks at the first %s", async ([, enter], { company }) => {
  await enter(company);

  const refusal = await refusalOf(changeOrganisation(company.hr, { currency: "CHF" }));

  expect(refusal).toMatchObject({ code: "CURRENCY_LOCKED", field: "currency" });
});

test("a flag that HR switches off is served to employees", async ({ company: { hr, employee } }) => {
  await changeOrganisation(hr, { smartWorkingEnabled: false });

  const { workplace } = await employee.send("{ viewer { workplace { flags { smartWorkingEnabled } } } }");

  expect(workplace.flags).toEqual({ smartWorkingEnabled: false });
});

test("a site's name is taken whatever its letter case", async ({ company: { hr } }) => {
  expect(await refusalOf(aSite(hr, { name: "MILAN" }))).toMatchObject({ code: "NAME_TAKEN", field: "name" });
});

test("the last active site cannot be archived", async ({ company: { hr, siteIds } }) => {
  await aSite(hr, { id: siteIds.Turin, name: "Turin", active: false });

  const refusal = await refusalOf(aSite(hr, { id: siteIds.Milan, name: "Milan", active: false }));

  expect(refusal).toMatchObject({ code: "LAST_SITE" });
});

test("leave is recounted when its site moves to another country", async ({ company: { hr, employee, siteIds } }) => {
  await aLeaveRequest(employee, { start: "2027-07-12", end: "2027-07-16" });

  await aSite(hr, { id: siteIds.Milan, name: "Paris", country: "FR", timeZone: "Europe/Paris" });

  expect(await leaveOf(employee)).toMatchObject([{ counted: 4 }]);
});

test("the set-up checklist asks the only HR member for an approver until they name one", async ({ company }) => {
  const { hr, manager } = company;
  expect(await hr.send("{ setup { hasApprover } }")).toEqual({ hasApprover: false });

  await hr.send(SET_FALLBACK, { approverId: manager.id });

  expect(await hr.send("{ setup { hasApprover } }")).toEqual({ hasApprover: true });
});

test("the set-up checklist follows what has been done", async ({ company: { hr } }) => {
  await aProject(hr);

  expect(await hr.send("{ setup { hasProject hasLocalHoliday hasMileageRate } }")).toEqual({
    hasProject: true,
    hasLocalHoliday: false,
    hasMileageRate: false,
  });
});
