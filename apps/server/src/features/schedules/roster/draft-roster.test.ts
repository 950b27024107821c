import { refusalOf } from "@hr/testing/api-user";
import { aLeaveRequest, anApprovedLeave } from "@hr/testing/leave";
import { changePerson, changeTerms } from "@hr/testing/people";
import { aDraft, aPublishedChange, COPY_ROSTER, DRAFT_ROSTER, WEEK, workShifts } from "@hr/testing/roster";
import { aShift, giveShift, OFFICE } from "@hr/testing/schedules";
import { expect } from "vitest";
import { aCompany, test } from "../../../../test/fixtures.ts";

const MONDAY = "2027-03-08";
const TUESDAY = "2027-03-09";

const ROSTER = `query ($view: RosterViewInput!) {
  roster(view: $view) { items { name days { kind shift { name } state absence } } }
}`;

async function weekOf(planner, person) {
  const { items } = await planner.send(ROSTER, { view: { ...WEEK, search: person.name } });
  return items[0].days;
}

async function flagsOf(person) {
  return (await person.send("{ viewer { workplace { flags { worksShifts hasOwnShifts } } } }")).workplace.flags;
}

test("an office with one set of usual hours is offered no roster", async ({ company: { hr, employee } }) => {
  await giveShift(hr, employee, OFFICE);

  expect(await flagsOf(employee)).toEqual({ worksShifts: false, hasOwnShifts: false });
});

test("where shifts are worked, someone with hours of their own has none", async ({ company }) => {
  await workShifts(company);

  expect(await flagsOf(company.employee)).toEqual({ worksShifts: true, hasOwnShifts: true });
  expect(await flagsOf(company.colleague)).toEqual({ worksShifts: true, hasOwnShifts: false });
});

test("a manager's roster lists their team", async ({ company: { manager } }) => {
  const { items } = await manager.send(ROSTER, { view: WEEK });

  expect(items.map(({ name }) => name)).toEqual(["Carlo Colleague", "Emma Employee"]);
});

test("a site's roster lists whoever works there in that week", async ({ company: { hr, employee, siteIds } }) => {
  await changeTerms(hr, employee, { siteId: siteIds.Turin, validFrom: TUESDAY });

  const { items } = await hr.send(ROSTER, { view: { ...WEEK, siteId: siteIds.Turin } });

  expect(items.map(({ name }) => name)).toEqual(["Emma Employee"]);
});

test("the roster tells approved leave from leave that waits", async ({ company: { manager, employee } }) => {
  await anApprovedLeave(employee, manager, { start: MONDAY });
  await aLeaveRequest(employee, { start: TUESDAY });

  const days = await weekOf(manager, employee);

  expect(days.slice(0, 3).map(({ absence }) => absence)).toEqual(["leave", "requestedLeave", null]);
});

test("nobody changes their own roster", async ({ company: { hr } }) => {
  expect(await refusalOf(aDraft(hr, hr, MONDAY, "free"))).toMatchObject({ code: "OWN_ROSTER" });
});

test("a day outside employment is refused by name", async ({ company: { hr, manager, employee } }) => {
  await changePerson(hr, employee, { leavingDate: MONDAY });

  expect(await refusalOf(aDraft(manager, employee, TUESDAY, "rest"))).toMatchObject({
    code: "ROSTER_OUTSIDE_EMPLOYMENT",
    values: { name: "Emma Employee", date: TUESDAY },
  });
});

test("another organisation's shift is refused", async ({ server, company: { manager, employee } }) => {
  const shiftId = await aShift((await aCompany(server)).hr);

  expect(await refusalOf(aDraft(manager, employee, MONDAY, shiftId))).toMatchObject({ code: "NOT_ALLOWED" });
});

test("a view of more than 31 days is refused", async ({ company: { manager } }) => {
  const view = { start: "2027-03-01", end: "2027-04-01" };

  expect(await refusalOf(manager.send(ROSTER, { view }))).toMatchObject({ code: "ROSTER_PERIOD_TOO_LONG" });
});

test("of two changes to one day, the later holds", async ({ company: { manager, employee } }) => {
  const changes = ["free", "rest"].map((entry) => ({ memberId: employee.id, date: MONDAY, entry }));

  await manager.send(DRAFT_ROSTER, { changes });

  expect((await weekOf(manager, employee))[0]).toMatchObject({ kind: "rest", state: "draft" });
});

test("a copied week drafts only the days that differ", async ({ company }) => {
  const { manager, employee } = company;
  const { night } = await workShifts(company);
  await aPublishedChange(manager, employee, "2027-03-01", night);
  await aDraft(manager, employee, "2027-03-02", "free");

  expect(await manager.send(COPY_ROSTER, { view: WEEK, from: "2027-03-01" })).toBe(2);

  expect((await weekOf(manager, employee)).slice(0, 3)).toMatchObject([
    { shift: { name: "Night" }, state: "draft" },
    { kind: "free", state: "draft" },
    { shift: { name: "Early" }, state: "usual" },
  ]);
});

test("a week before a newcomer's first day is not copied to them", async ({ company: { hr, employee } }) => {
  await changePerson(hr, employee, { hireDate: MONDAY });

  expect(await hr.send(COPY_ROSTER, { view: WEEK, from: "2027-03-01" })).toBe(0);
});
