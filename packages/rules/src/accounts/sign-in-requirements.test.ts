import { expect, test } from "vitest";
import { ROLES } from "./roles.ts";
import { requiredOf } from "./sign-in-requirements.ts";

const BOTH = { singleSignOn: true, secondFactor: true };

test("a second factor is required of the roles that see other people's pay or bank details", () => {
  const asked = ROLES.filter((role) => requiredOf({ role, employed: true }, BOTH).secondFactor);

  expect(asked).toEqual(["hr", "finance", "payroll"]);
});

test("single sign-on is not required of an outside accountant", () => {
  expect(requiredOf({ role: "finance", employed: false }, BOTH)).toEqual({ singleSignOn: false, secondFactor: true });
});
