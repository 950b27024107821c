import { aPatronDay } from "@hr/testing/holidays";
import { aLeaveRequest, anApprovedLeave } from "@hr/testing/leave";
import { changePerson, changeTerms } from "@hr/testing/people";
import { anApprovedTrip } from "@hr/testing/trips";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

const NO_REASON = { leaveId: null, categoryName: null, destination: null };

async function absencesSeenBy(viewer, everyone = false) {
  const { items } = await viewer.send(
    `query ($everyone: Boolean!) {
      absentPeople(month: "2027-03", everyone: $everyone) { items { absences { start leaveId categoryName destination } } }
    }`,
    { everyone },
  );
  return items.flatMap(({ absences }) => absences);
}

test("a colleague sees that someone is away, never why", async ({ company: { employee, manager, colleague } }) => {
  await anApprovedLeave(employee, manager);

  expect(await absencesSeenBy(colleague)).toEqual([{ start: "2027-03-08", ...NO_REASON }]);
});

test("to a colleague, a trip looks like any other absence", async ({ company }) => {
  await anApprovedTrip(company, { start: "2027-03-08", end: "2027-03-09" });

  expect(await absencesSeenBy(company.colleague)).toEqual([{ start: "2027-03-08", ...NO_REASON }]);
});

test("a manager sees why their report is away", async ({ company: { employee, manager } }) => {
  await aLeaveRequest(employee);

  expect(await absencesSeenBy(manager)).toMatchObject([{ categoryName: "Annual leave (ferie)" }]);
});

test("a colleague does not see a waiting request", async ({ company: { employee, colleague } }) => {
  await aLeaveRequest(employee);

  expect(await absencesSeenBy(colleague)).toEqual([]);
});

test("another team's absences show only among everyone's", async ({ company: { employee, manager, otherManager } }) => {
  await anApprovedLeave(employee, manager);

  expect(await absencesSeenBy(otherManager)).toEqual([]);
  expect(await absencesSeenBy(otherManager, true)).toEqual([{ start: "2027-03-08", ...NO_REASON }]);
});

test("a day's count takes each person once", async ({ company: { employee, manager } }) => {
  await aLeaveRequest(employee, { halfEnd: true });
  await aLeaveRequest(employee, { halfStart: true });

  expect(await manager.send(`{ absenceCounts(month: "2027-03") { date count } }`)).toEqual([
    { date: "2027-03-08", count: 1 },
  ]);
});

test("leave shows only up to a leaver's last day", async ({ company: { hr, employee, manager } }) => {
  await anApprovedLeave(employee, manager, { start: "2027-03-08", end: "2027-03-12", halfEnd: true });
  await anApprovedLeave(employee, manager, { start: "2027-03-22" });

  await changePerson(hr, employee, { leavingDate: "2027-03-09" });

  const { items } = await manager.send(
    `{ absentPeople(month: "2027-03") { items { absences { start end halfEnd } } } }`,
  );
  expect(items).toEqual([{ absences: [{ start: "2027-03-08", end: "2027-03-09", halfEnd: false }] }]);
});

test("the approver sees the teammates that a request clashes with", async ({ company }) => {
  const { employee, colleague, manager, otherManager } = company;
  await aLeaveRequest(colleague);
  await aLeaveRequest(otherManager);
  const id = await aLeaveRequest(employee);

  const { clashes } = await manager.send("query ($id: Id!) { leaveRequest(id: $id) { clashes { name } } }", { id });

  expect(clashes).toEqual([{ name: "Carlo Colleague" }]);
});

function gridOf(viewer, search = "") {
  return viewer.send(
    `query ($search: String!) {
      teamCalendar(month: "2027-03", search: $search, table: { sortBy: "name", withTotals: true }) {
        items { name absences { start leaveId categoryName destination } holidays { date } }
        totals { away { date count } }
      }
    }`,
    { search },
  );
}

test("the grid has a row for each of the team, and tells a colleague no reason", async ({
  company: { employee, manager, colleague },
}) => {
  await anApprovedLeave(employee, manager);

  expect((await gridOf(colleague)).items).toMatchObject([
    { name: "Carlo Colleague", absences: [] },
    { name: "Emma Employee", absences: [{ start: "2027-03-08", ...NO_REASON }] },
    { name: "Mara Manager", absences: [] },
  ]);
});

test("the grid counts only the people that it lists", async ({ company: { employee, manager, colleague } }) => {
  await aLeaveRequest(employee);
  await aLeaveRequest(colleague);

  expect((await gridOf(manager, "Emma")).totals.away).toEqual([{ date: "2027-03-08", count: 1 }]);
});

test("someone who moves has a site's holidays only from then on", async ({ company: { hr, employee, siteIds } }) => {
  await aPatronDay(hr, siteIds.Turin, "2027-03-09");
  await aPatronDay(hr, siteIds.Turin, "2027-03-19");
  await changeTerms(hr, employee, { validFrom: "2027-03-15", siteId: siteIds.Turin });

  const [{ holidays }] = (await gridOf(employee, "Emma")).items;

  expect(holidays.map(({ date }) => date)).toEqual(["2027-03-19", "2027-03-28", "2027-03-29"]);
});
