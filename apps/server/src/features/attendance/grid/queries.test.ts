import { aLeaveRequest, anApprovedLeave } from "@hr/testing/leave";
import { changePerson, changeTerms } from "@hr/testing/people";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { aWorkDay } from "../../../../test/payroll-month.ts";

const TUESDAY = "2027-03-02T09:00:00+01:00";

const GRID = `query ($search: String! = "", $siteId: Id, $department: String) {
  monthGrid(view: { month: "2027-03", search: $search, siteId: $siteId, department: $department }) {
    count items { name totals { countedMinutes } days { countedMinutes leave { payCode } problems actions } }
  }
}`;

test("a row has each day's hours, leave and problems, and their total", async ({ server, company }) => {
  const { hr, manager, employee } = company;
  await anApprovedLeave(employee, manager, { start: "2027-03-02" });
  await aLeaveRequest(employee, { start: "2027-03-04" });
  await aWorkDay(server, employee, "2027-03-01");
  await aWorkDay(server, employee, "2027-03-03", ["09:00"]);

  const [row] = (await hr.send(GRID, { search: "emma" })).items;

  expect(row.totals.countedMinutes).toBe(480);
  expect(row.days.slice(0, 5)).toMatchObject([
    { countedMinutes: 480, problems: [] },
    { leave: [{ payCode: "FE" }], problems: [] },
    { problems: ["missingPunch"] },
    { problems: ["request"] },
    { problems: ["absence"] },
  ]);
});

test("a manager sees their team, and may change only their shifts on a day of absence", async ({ server, company }) => {
  server.setTime(TUESDAY);

  const { items } = await company.manager.send(GRID);

  expect(items.map(({ name, days }) => [name, days[0].actions])).toEqual([
    ["Carlo Colleague", ["shift"]],
    ["Emma Employee", ["shift"]],
    ["Mara Manager", []],
  ]);
});

test("the grid can show one site", async ({ company: { hr, colleague, siteIds } }) => {
  await changeTerms(hr, colleague, { siteId: siteIds.Turin });

  expect(await hr.send(GRID, { siteId: siteIds.Turin })).toMatchObject({
    count: 1,
    items: [{ name: "Carlo Colleague" }],
  });
});

test("the grid can show one department", async ({ company: { hr, colleague } }) => {
  await changePerson(hr, colleague, { department: "Paint shop" });

  expect(await hr.send(GRID, { department: "Paint shop" })).toMatchObject({ items: [{ name: "Carlo Colleague" }] });
});

test("HR's own absence is a problem, but is not offered with the others", async ({ server, company: { hr } }) => {
  server.setTime(TUESDAY);

  expect(await hr.send(`{ monthProblems(view: { month: "2027-03" }) { count offers { kind count } } }`)).toEqual({
    count: 5,
    offers: [{ kind: "absence", count: 4 }],
  });
});
