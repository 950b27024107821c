import { anApprovedLeave } from "@hr/testing/leave";
import { noticesOf } from "@hr/testing/notifications";
import { changeTerms } from "@hr/testing/people";
import { aSubmittedWeek, REMIND } from "@hr/testing/timesheets";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

test("a manager sees their own team, with those who have not submitted first", async ({
  company: { manager, colleague },
}) => {
  await aSubmittedWeek(colleague);

  const { items } = await manager.send(`{ teamWeeks(weekStart: "2027-03-01") { items { name status minutes } } }`);

  expect(items).toEqual([
    { name: "Emma Employee", status: "draft", minutes: 0 },
    { name: "Mara Manager", status: "draft", minutes: 0 },
    { name: "Carlo Colleague", status: "submitted", minutes: 480 },
  ]);
});

test("someone who keeps no timesheet is listed only for a week in which they have hours", async ({ company }) => {
  const { hr, manager, employee, colleague } = company;
  for (const person of [employee, colleague]) await changeTerms(hr, person, { keepsTimesheet: false });
  await aSubmittedWeek(colleague);

  const { items } = await manager.send(`{ teamWeeks(weekStart: "2027-03-01") { items { name } } }`);

  expect(items).toEqual([{ name: "Mara Manager" }, { name: "Carlo Colleague" }]);
});

test("nobody owes a week from before they were added", async ({ company: { manager } }) => {
  expect(await manager.send(`{ teamWeeks(weekStart: "2027-02-22") { items { name } } }`)).toEqual({ items: [] });
});

test("someone who has filled in earlier weeks owes those that follow", async ({ company: { manager, employee } }) => {
  await aSubmittedWeek(employee, "2027-02-15");

  const { items } = await manager.send(`{ teamWeeks(weekStart: "2027-02-22") { items { name } } }`);

  expect(items).toEqual([{ name: "Emma Employee" }]);
});

test("HR's count covers everyone but the consultant", async ({ company: { hr, employee } }) => {
  await aSubmittedWeek(employee);

  expect(await hr.send(`{ teamWeekCount(weekStart: "2027-03-01") { people submitted } }`)).toEqual({
    people: 5,
    submitted: 1,
  });
});

test("a reminder reaches only those who have not submitted", async ({ company: { manager, employee, colleague } }) => {
  await aSubmittedWeek(colleague);

  expect(await manager.send(REMIND)).toBe(1);
  expect(await noticesOf(employee)).toMatchObject([
    { text: "Mara Manager asks you to submit your timesheet (1 Mar – 7 Mar 2027)." },
  ]);
});

test("nobody is reminded twice within twelve hours", async ({ server, company: { manager } }) => {
  await manager.send(REMIND);

  server.setTime("2027-03-01T20:00:00+01:00");
  expect(await manager.send(REMIND)).toBe(0);
  server.setTime("2027-03-02T08:00:00+01:00");
  expect(await manager.send(REMIND)).toBe(2);
});

test("someone on leave all week is not reminded", async ({ company: { manager, employee } }) => {
  await anApprovedLeave(employee, manager, { start: "2027-03-01", end: "2027-03-05" });

  expect(await manager.send(REMIND, { memberId: employee.id })).toBe(0);
});

test("of those selected, a manager reminds only their own team", async ({
  company: { manager, employee, otherManager },
}) => {
  const reminded = await manager.send(
    `mutation ($ids: [Id!]) { remindToSubmit(weekStart: "2027-03-01", memberIds: $ids) }`,
    { ids: [employee.id, otherManager.id] },
  );

  expect(reminded).toBe(1);
});
