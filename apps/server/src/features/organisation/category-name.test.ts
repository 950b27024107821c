import { refusalOf } from "@hr/testing/api-user";
import { anExpense, categoryNamed, readExpense, SAVE_CATEGORY } from "@hr/testing/expenses";
import { aLeaveRequest } from "@hr/testing/leave";
import { changePerson } from "@hr/testing/people";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

const inItalian = (hr, person) => changePerson(hr, person, { language: "it" });
const firstName = async (user, list) => (await user.send(`{ ${list} { name } }`))[0].name;

function saveCategory(hr, category) {
  return hr.send(SAVE_CATEGORY, {
    input: { isMileage: false, needsTraceablePayment: false, active: true, ...category },
  });
}

test.for([
  ["expenseCategories", ["Meals", "Pasti"]],
  ["absenceCategories", ["Annual leave (ferie)", "Ferie"]],
])("each reader gets the built-in %s in their own language", async ([list, names], { company: { hr, employee } }) => {
  await inItalian(hr, employee);

  expect([await firstName(hr, list), await firstName(employee, list)]).toEqual(names);
});

test("an expense follows its reader's change of language", async ({ company: { hr, employee } }) => {
  const expense = await anExpense(employee, { category: "Meals" });

  await inItalian(hr, employee);

  expect(await readExpense(employee, expense, "category { name }")).toEqual({ category: { name: "Pasti" } });
});

test("an approver reads a leave request's category in their own language", async ({ company }) => {
  const { hr, manager, employee } = company;
  await inItalian(hr, manager);

  await aLeaveRequest(employee);

  expect((await manager.send("{ inbox { items { title } } }")).items).toEqual([{ title: "Ferie" }]);
});

test("saving a category under the name that was shown is no rename", async ({ company: { hr, employee } }) => {
  await inItalian(hr, hr);

  await saveCategory(hr, { id: await categoryNamed(hr, "Pasti"), name: "Pasti" });

  expect(await firstName(employee, "expenseCategories")).toBe("Meals");
});

test("everyone reads the name that HR gives a category", async ({ company: { hr, employee } }) => {
  await inItalian(hr, employee);

  await saveCategory(hr, { id: await categoryNamed(hr, "Meals"), name: "Food" });

  expect(await firstName(employee, "expenseCategories")).toBe("Food");
});

test("a new category cannot take a built-in one's name in another language", async ({ company: { hr } }) => {
  expect(await refusalOf(saveCategory(hr, { name: "pasti" }))).toMatchObject({ code: "NAME_TAKEN", field: "name" });
});
