import { aWorker } from "@hr/testing/people";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

test("the open days of someone without an address wait for their manager", async ({ server, company }) => {
  await aWorker(company);
  server.setTime("2027-03-02T09:00:00+01:00");

  const { items } = await company.hr.send(`{ monthBoard(month: "2027-03", kind: absence) { items { name owners } } }`);

  expect(items).toContainEqual({ name: "Walter Worker", owners: ["Mara Manager"] });
});
