import { aProject } from "@hr/testing/organisation";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

test("an entry names the device that called, beside the person whom it acted for", async ({ company: { hr } }) => {
  await aProject(hr);

  const { items } = await hr.send("{ auditEntries { items { actorName callerName } } }");

  expect(items[0]).toEqual({ actorName: "Hanna Human", callerName: "Test phone" });
});
