import { globSync, readFileSync } from "node:fs";
import { ROLES } from "@hr/rules/accounts/roles";
import { expect, test } from "vitest";

const COMPARES_A_ROLE = new RegExp(`role"?,? *"?(?:[!=]=*|<>)"?,? *["'](?:${ROLES.join("|")})["']`);

test("a role's name is compared only where one is chosen", () => {
  const sources = globSync("{apps,packages}/*/{src,dev}/**/*.{ts,tsx}").filter((path) => !path.includes(".test."));

  const comparing = sources.filter((path) => COMPARES_A_ROLE.test(readFileSync(path, "utf8")));

  expect(comparing).toEqual(["packages/rules/src/people/role-choice.ts"]);
});
