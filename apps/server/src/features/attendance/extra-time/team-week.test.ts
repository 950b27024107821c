import { aDelegation } from "@hr/testing/approvals";
import { decideExtraTime, EXPLAIN_EXTRA_TIME, teamWeekOf } from "@hr/testing/extra-time";
import { changeStandardRules } from "@hr/testing/schedules";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { aWorkDay } from "../../../../test/payroll-month.ts";

const TWO_HOURS_MORE = ["09:00", "20:00"];
const TWO_HOURS_LESS = ["09:00", "15:00"];

test("the inbox lists the weeks that wait, and last week's findings", async ({ server, company }) => {
  const { employee, manager } = company;
  await aWorkDay(server, employee, "2027-03-02", TWO_HOURS_MORE);
  await aWorkDay(server, employee, "2027-03-09", TWO_HOURS_LESS);
  await aWorkDay(server, employee, "2027-03-23", TWO_HOURS_LESS);

  expect(await manager.send("{ extraTimeInbox { weekStart undecidedMinutes findings } }")).toEqual([
    { weekStart: "2027-03-01", undecidedMinutes: 120, findings: 0 },
    { weekStart: "2027-03-22", undecidedMinutes: 0, findings: 1 },
  ]);
  expect(await manager.send("{ extraTimeCount }")).toBe(1);
});

test("a team's week is not shown to a colleague or another manager", async ({ server, company }) => {
  await aWorkDay(server, company.employee, "2027-03-02", TWO_HOURS_MORE);

  expect(await teamWeekOf(company.colleague)).toEqual([]);
  expect(await teamWeekOf(company.otherManager)).toEqual([]);
});

test("a delegate sees the extra time that waits, and no findings", async ({ server, company }) => {
  const { employee, colleague, manager } = company;
  await aDelegation(manager, colleague, { start: "2027-04-01", end: "2027-04-02" });
  await aWorkDay(server, employee, "2027-03-01", ["17:00", "23:00"]);
  await aWorkDay(server, employee, "2027-03-02", TWO_HOURS_MORE);

  expect(await teamWeekOf(manager)).toMatchObject([
    { findings: [{ kind: "short" }] },
    { findings: [{ kind: "shortRest" }] },
  ]);
  expect(await teamWeekOf(colleague)).toMatchObject([{ date: "2027-03-02", findings: [] }]);
});

test("the manager sees a reason that is given beforehand", async ({ company: { employee, manager } }) => {
  await employee.send(EXPLAIN_EXTRA_TIME, { date: "2027-03-05", reason: "Stocktaking" });

  expect(await teamWeekOf(manager)).toMatchObject([{ date: "2027-03-05", reason: "Stocktaking" }]);
});

test("an empty reason removes the one that was given", async ({ company: { employee, manager } }) => {
  await employee.send(EXPLAIN_EXTRA_TIME, { date: "2027-03-05", reason: "Stocktaking" });

  await employee.send(EXPLAIN_EXTRA_TIME, { date: "2027-03-05", reason: " " });

  expect(await teamWeekOf(manager)).toEqual([]);
});

test("overtime of earlier weeks counts towards the year's limit", async ({ server, company }) => {
  const { employee, manager, hr } = company;
  await changeStandardRules(hr, { yearlyOvertimeMinutes: 180 });
  for (const date of ["2027-03-02", "2027-03-23"]) {
    await aWorkDay(server, employee, date, TWO_HOURS_MORE);
    await decideExtraTime(manager, employee, date, { paidMinutes: 120 });
  }

  expect(await teamWeekOf(manager, "2027-03-22")).toMatchObject([
    { findings: [{ kind: "overYearlyOvertime", minutes: 240 }] },
  ]);
});

test("a single Sunday is given the finding of its week", async ({ server, company: { employee, hr } }) => {
  await changeStandardRules(hr, { averageWeekMinutes: 9 * 60 });
  await aWorkDay(server, employee, "2027-03-02", TWO_HOURS_MORE);

  const { day: sunday } = await employee.send(
    `{ attendanceDay(date: "2027-03-07") { day { findings { kind minutes } } } }`,
  );

  expect(sunday.findings).toMatchObject([{ kind: "overAverageWeek", minutes: 50 * 60 }]);
});
