import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

test("only those who are or were employed can be chosen", async ({ company: { hr, employee, consultant } }) => {
  const { items } = await hr.send("{ reportChoices(type: hours, dimension: person) { items { id } } }");

  expect(items).toContainEqual({ id: employee.id });
  expect(items).not.toContainEqual({ id: consultant.id });
});
