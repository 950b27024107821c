import { expect } from "vitest";
import { test } from "./upgraded-server.ts";

test("an upgrade tells HR of the new rules, with a link to their version", async ({ company: { hanna } }) => {
  const [{ id, versions }] = await hanna.send("{ contracts { id versions { validFrom } } }");

  const { items } = await hanna.send("{ notices { items { text path read } } }");

  expect(items).toContainEqual({
    text: expect.stringContaining("keep any old setting"),
    path: `/settings/contract/${id}?from=${versions[1].validFrom}`,
    read: false,
  });
});

test("smart working on a day off counts only before the upgrade", async ({ company: { hanna } }) => {
  const [{ versions }] = await hanna.send("{ contracts { versions { rules { smartWorkingOnDaysOff } } } }");

  expect(versions.map(({ rules }) => rules.smartWorkingOnDaysOff)).toEqual([true, false]);
});
