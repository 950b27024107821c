import { refusalOf } from "@hr/testing/api-user";
import { aProject } from "@hr/testing/organisation";
import { aSavedReport, reportOf } from "@hr/testing/reports";
import { aTimeEntry } from "@hr/testing/timesheets";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

const SAVED = "{ savedReports { name rolling query { groupBy filters { dimension id } } } }";

test("saving a report again replaces it", async ({ company: { manager } }) => {
  const id = await aSavedReport(manager);

  await aSavedReport(manager, { id, name: "People", rolling: "lastMonth", query: { groupBy: "person" } });

  expect(await manager.send(SAVED)).toEqual([
    { name: "People", rolling: "lastMonth", query: { groupBy: "person", filters: [] } },
  ]);
});

test("only its owner sees a saved report", async ({ company: { manager, hr } }) => {
  await aSavedReport(manager);

  expect(await hr.send(SAVED)).toEqual([]);
});

test("two of one person's reports cannot share a name", async ({ company: { manager } }) => {
  await aSavedReport(manager, { name: "Hours" });

  expect(await refusalOf(aSavedReport(manager, { name: "hours" }))).toMatchObject({
    code: "NAME_TAKEN",
    field: "name",
  });
});

test("a person keeps at most 50 reports", async ({ company: { manager } }) => {
  await Promise.all(Array.from({ length: 50 }, (_, index) => aSavedReport(manager, { name: `Report ${index}` })));

  expect((await refusalOf(aSavedReport(manager))).code).toBe("TOO_MANY_SAVED_REPORTS");
});

test("a saved report on a project that was archived still gives that project's hours", async ({ company }) => {
  const { hr, manager, employee } = company;
  const id = await aProject(hr);
  await aTimeEntry(employee, { projectId: id, minutes: 90 });
  await aTimeEntry(employee, { minutes: 60 });
  await aSavedReport(manager, { query: { filters: [{ dimension: "project", id }] } });
  await aProject(hr, { id, active: false });

  const [{ query }] = await manager.send(SAVED);

  expect((await reportOf(manager, query)).groups).toMatchObject([{ name: "Apollo", figures: [90, 0] }]);
});
