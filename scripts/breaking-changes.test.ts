import { expect, test } from "vitest";
import { unnamedBreakingChanges } from "./breaking-changes.ts";

const released = "type Person { name: String!, hireDate: String!, days(year: Int): Int }";
const WITHOUT_HIRE_DATE = "type Person { name: String!, days(year: Int): Int }";

function changesTo(current, changelog = "") {
  return unnamedBreakingChanges({ released, current, changelog });
}

test("a new field breaks nothing", () => {
  expect(changesTo(`${released} extend type Person { email: String! }`)).toEqual([]);
});

test("a removed field is reported", () => {
  expect(changesTo(WITHOUT_HIRE_DATE)).toEqual(["Person.hireDate was removed."]);
});

test("a field that may now be null is reported", () => {
  const current = "type Person { name: String!, hireDate: String, days(year: Int): Int }";

  expect(changesTo(current)).toEqual(["Person.hireDate changed type from String! to String."]);
});

test("a new required argument is reported", () => {
  const current = "type Person { name: String!, hireDate: String!, days(year: Int, month: Int!): Int }";

  expect(changesTo(current)).toEqual(["A required arg month on Person.days was added."]);
});

test("a change that the changelog quotes is accepted", () => {
  expect(changesTo(WITHOUT_HIRE_DATE, "Person.hireDate was removed. Update the phone app.")).toEqual([]);
});

test("the quotation may be wrapped, with its names set as code", () => {
  expect(changesTo(WITHOUT_HIRE_DATE, "- `Person.hireDate` was\n  removed.")).toEqual([]);
});

test("mentioning the field is not enough", () => {
  const changelog = "- `Person.hireDate` is the start of the first employment.";

  expect(changesTo(WITHOUT_HIRE_DATE, changelog)).toEqual(["Person.hireDate was removed."]);
});

test("the same change to a type with a longer name is not enough", () => {
  const changelog = "- `PayrollPerson.hireDate` was removed.";

  expect(changesTo(WITHOUT_HIRE_DATE, changelog)).toEqual(["Person.hireDate was removed."]);
});
