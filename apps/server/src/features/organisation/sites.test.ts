import { changeTerms, deactivate, detailsOf } from "@hr/testing/people";
import { expect } from "vitest";
import { aCompany, test } from "../../../test/fixtures.ts";

test("the founder and newcomers work at the site that was entered first", async ({ server }) => {
  const { hr, employee } = await aCompany(server, {
    sites: ["Verona", "Ancona"].map((city) => ({ city, name: city })),
  });

  expect(await detailsOf(hr, hr, "siteName")).toEqual({ siteName: "Verona" });
  expect(await detailsOf(hr, employee, "siteName")).toEqual({ siteName: "Verona" });
});

test("a site's staff includes whoever is due to move there, and nobody who has left", async ({ company }) => {
  const { hr, employee, colleague, siteIds } = company;
  await changeTerms(hr, employee, { siteId: siteIds.Turin, validFrom: "2027-06-01" });
  await changeTerms(hr, colleague, { siteId: siteIds.Turin });
  await deactivate(hr, colleague);

  expect(await hr.send("query ($id: Id!) { siteStaffCount(id: $id) }", { id: siteIds.Turin })).toBe(1);
});
