import { refusalOf } from "@hr/testing/api-user";
import { dayOf } from "@hr/testing/attendance";
import { importFile } from "@hr/testing/imports";
import { absenceCategoryId, aLeaveRequest, anApprovedLeave, aSickNote, daysLeft, leaveOf } from "@hr/testing/leave";
import { changeStandardRules } from "@hr/testing/schedules";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { aWorkDay } from "../../../../test/payroll-month.ts";

function saveCategory(hr, category) {
  const input = { name: "Ferie", policy: { allowance: 26 }, ...category };
  return hr.send("mutation ($input: AbsenceCategoryInput!) { saveAbsenceCategory(input: $input) }", { input });
}

async function changeFerie(hr, changes) {
  return saveCategory(hr, { id: await absenceCategoryId(hr), ...changes });
}

test("an Italian organisation starts with five categories", async ({ company: { employee } }) => {
  const categories = await employee.send("{ absenceCategories { name } }");

  expect(categories.map(({ name }) => name)).toEqual([
    "Annual leave (ferie)",
    "Time off (ROL)",
    "Sickness (malattia)",
    "Care leave (L.104)",
    "Unpaid leave",
  ]);
});

test("a new allowance leaves earlier years as they were", async ({ server, company: { hr, employee } }) => {
  server.setTime("2028-02-01T09:00:00+01:00");

  await changeFerie(hr, { policy: { allowance: 30 } });

  expect(await daysLeft(employee)).toBe(56);
});

test("a new category grants nothing for earlier years", async ({ server, company: { hr } }) => {
  server.setTime("2028-02-01T09:00:00+01:00");

  await saveCategory(hr, { name: "Study", policy: { allowance: 5 } });

  const { balances } = await hr.send(
    "query ($id: Id!) { leaveBalances(memberId: $id) { balances { categoryName left } } }",
    { id: hr.id },
  );
  expect(balances).toContainEqual({ categoryName: "Study", left: 5 });
});

const USES = {
  leave: ({ employee }) => aLeaveRequest(employee),
  "an opening balance": ({ hr, employee }) =>
    importFile(hr, "importOpeningBalances", `E-mail;Category;Opening balance\n${employee.email};FE;5`),
  "a contract's allowance": async ({ hr }) =>
    changeStandardRules(hr, { allowances: [{ categoryId: await absenceCategoryId(hr), allowance: 20 }] }),
};

test.for(Object.entries(USES))("a category with %s in it keeps its unit", async ([, use], { company }) => {
  await use(company);

  expect(await refusalOf(changeFerie(company.hr, { unit: "hours" }))).toMatchObject({
    code: "ABSENCE_CATEGORY_IN_USE",
    field: "unit",
  });
});

test("a change to calendar days recounts booked leave", async ({ company: { hr, employee } }) => {
  await aLeaveRequest(employee, { start: "2027-03-05", end: "2027-03-08" });

  await changeFerie(hr, { countsCalendarDays: true });

  expect(await daysLeft(employee)).toBe(22);
});

test("in a six-day leave week, booked leave is recounted once its category keeps a balance", async ({
  company: { hr, employee },
}) => {
  await changeStandardRules(hr, { sixDayLeaveWeek: true });
  await changeFerie(hr, { deducts: false });
  await aLeaveRequest(employee, { start: "2027-03-08", end: "2027-03-12" });

  await changeFerie(hr, { deducts: true });

  expect(await leaveOf(employee)).toMatchObject([{ counted: 6 }]);
});

test("booked leave yields to clocked time once its category is sickness", async ({ server, company }) => {
  const { hr, employee, manager } = company;
  await anApprovedLeave(employee, manager, { start: "2027-03-08" });
  await aWorkDay(server, employee, "2027-03-08", ["09:00", "11:00"]);

  await changeFerie(hr, { kind: "sickness" });

  expect(await dayOf(employee, "2027-03-08")).toMatchObject({ overtimeMinutes: 0, leave: [{ minutes: 360 }] });
});

test("a category with sickness in it stays sickness", async ({ company: { hr, employee } }) => {
  await aSickNote(employee);
  const id = await absenceCategoryId(hr, "malattia");

  const refusal = await refusalOf(saveCategory(hr, { id, name: "Malattia", kind: "paid" }));

  expect(refusal.code).toBe("SICKNESS_CATEGORY_IN_USE");
});

test("an archived category cannot be asked for", async ({ company: { hr, employee } }) => {
  const categoryId = await saveCategory(hr, { name: "Study", active: false });

  expect((await refusalOf(aLeaveRequest(employee, { categoryId }))).code).toBe("ABSENCE_CATEGORY_ARCHIVED");
});

test("two categories cannot share a name", async ({ company: { hr } }) => {
  expect((await refusalOf(saveCategory(hr, { name: "unpaid leave" }))).code).toBe("NAME_TAKEN");
});
