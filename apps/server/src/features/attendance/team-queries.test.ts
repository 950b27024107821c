import { aPunch, aSmartWorkingDay, somePunches } from "@hr/testing/attendance";
import { anApprovedLeave } from "@hr/testing/leave";
import { changeTerms } from "@hr/testing/people";
import { expect } from "vitest";
import { START, test } from "../../../test/fixtures.ts";

test("a manager sees who of their team is in, remote or away", async ({
  company: { manager, employee, colleague },
}) => {
  await aPunch(manager, "in", START, START);
  await aSmartWorkingDay(employee, "2027-03-01");
  await anApprovedLeave(colleague, manager, { start: "2027-03-01" });

  expect((await manager.send("{ teamPresence { items { name presence } } }")).items).toEqual([
    { name: "Carlo Colleague", presence: "away" },
    { name: "Emma Employee", presence: "remote" },
    { name: "Mara Manager", presence: "in" },
  ]);
});

test("a night shift that began yesterday is in, and one that has ended is not", async ({
  company: { manager, employee, colleague },
}) => {
  await aPunch(employee, "in", "2027-02-28T23:00:00+01:00", START);
  await somePunches(colleague, ["2027-02-28T22:00:00+01:00", "2027-03-01T06:00:00+01:00"], START);

  expect(await manager.send("{ teamPresence(presence: in) { items { name } } }")).toEqual({
    items: [{ name: "Emma Employee" }],
  });
});

test("this morning's Out names last night's work day", async ({ company: { manager, employee } }) => {
  await somePunches(employee, ["2027-02-28T22:00:00+01:00", "2027-03-01T06:00:00+01:00"], START);

  const { items } = await manager.send(`{ teamPresence(search: "Emma") { items { lastPunch { kind workDate } } } }`);

  expect(items).toEqual([{ lastPunch: { kind: "out", workDate: "2027-02-28" } }]);
});

test("another team's people are in none of a manager's counts", async ({ company: { employee, otherManager } }) => {
  await aPunch(employee, "in", START, START);

  expect(await otherManager.send("{ presenceCounts { presence people } }")).toEqual([
    { presence: "in", people: 0 },
    { presence: "remote", people: 0 },
    { presence: "away", people: 0 },
    { presence: "notIn", people: 1 },
    { presence: "exempt", people: 0 },
  ]);
});

test("someone exempt from clocking is not shown as not in", async ({ company: { hr, manager, employee } }) => {
  await changeTerms(hr, employee, { exemptFromClocking: true });

  const { items } = await manager.send(`{ teamPresence(search: "Emma") { items { presence } } }`);

  expect(items).toEqual([{ presence: "exempt" }]);
});

test("the team's month adds up each person's days", async ({ server, company: { manager, employee } }) => {
  const wednesday = "2027-03-03T09:00:00+01:00";
  server.setTime(wednesday);
  await somePunches(employee, [START, "2027-03-01T19:00:00+01:00"], wednesday);

  const { items } = await manager.send(`{
    teamAttendance(month: "2027-03", search: "Emma") {
      items { totals { dueMinutes workedMinutes overtimeMinutes vouchers daysToCorrect } }
    }
  }`);

  expect(items).toEqual([
    { totals: { dueMinutes: 10560, workedMinutes: 600, overtimeMinutes: 60, vouchers: 1, daysToCorrect: 1 } },
  ]);
});
