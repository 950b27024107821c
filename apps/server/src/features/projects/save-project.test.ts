import { refusalOf } from "@hr/testing/api-user";
import { aProject } from "@hr/testing/organisation";
import { expect } from "vitest";
import { aCompany, test } from "../../../test/fixtures.ts";

const PROJECTS = `query ($search: String! = "") { projects(search: $search) { items { name } } }`;

test("a project code is taken whatever its letter case", async ({ company: { hr } }) => {
  await aProject(hr, { code: "APO" });

  const refusal = await refusalOf(aProject(hr, { code: "apo" }));

  expect(refusal).toMatchObject({ code: "PROJECT_CODE_TAKEN", field: "code" });
});

test("an archived project is no longer offered", async ({ company: { hr, employee } }) => {
  await aProject(hr, { active: false });

  expect(await employee.send(PROJECTS)).toEqual({ items: [] });
});

test("a percent sign in a search stands for itself", async ({ company: { hr } }) => {
  await aProject(hr, { code: "A", name: "100% recycled" });
  await aProject(hr, { code: "B", name: "1000 trees" });

  expect(await hr.send(PROJECTS, { search: "100%" })).toEqual({ items: [{ name: "100% recycled" }] });
});

test("another organisation's projects are not listed", async ({ server, company }) => {
  await aProject(company.hr);
  const other = await aCompany(server);

  expect(await other.hr.send(PROJECTS)).toEqual({ items: [] });
});
