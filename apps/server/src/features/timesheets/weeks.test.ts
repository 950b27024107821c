import { totalMinutes } from "@hr/rules/timesheets/time-entry";
import { refusalOf } from "@hr/testing/api-user";
import { reject, withdraw } from "@hr/testing/approvals";
import { somePunches } from "@hr/testing/attendance";
import { anApprovedLeave } from "@hr/testing/leave";
import { noticesOf } from "@hr/testing/notifications";
import { aProject } from "@hr/testing/organisation";
import {
  anApprovedWeek,
  aSubmittedWeek,
  aTimeEntry,
  RETURN_WEEK,
  SUBMIT_WEEK,
  timesheetOf,
} from "@hr/testing/timesheets";
import { describe, expect } from "vitest";
import { START, test } from "../../../test/fixtures.ts";

const COPY = "mutation ($weekStart: Date!) { copyLastWeek(weekStart: $weekStart) }";

test("the week across New Year holds the hours of both years", async ({ company: { employee } }) => {
  for (const day of [28, 29, 30, 31]) await aTimeEntry(employee, { date: `2026-12-${day}` });
  await aTimeEntry(employee, { date: "2027-01-02", minutes: 240 });

  const weeks = await Promise.all(
    ["2026-12-21", "2026-12-28", "2027-01-04"].map((start) => timesheetOf(employee, start)),
  );

  expect(weeks.map(({ entries }) => totalMinutes(entries) / 60)).toEqual([0, 36, 0]);
});

test("an empty week cannot be submitted", async ({ company: { employee } }) => {
  expect(await refusalOf(employee.send(SUBMIT_WEEK, { weekStart: "2027-03-01" }))).toMatchObject({
    code: "WEEK_EMPTY",
  });
});

test("a withdrawn week is a draft again", async ({ company: { employee } }) => {
  await withdraw(employee, await aSubmittedWeek(employee));

  expect((await timesheetOf(employee)).status).toBe("draft");
});

test("new hours reopen a rejected week", async ({ company: { employee, manager } }) => {
  await reject(manager, await aSubmittedWeek(employee));

  await aTimeEntry(employee, { minutes: 60 });

  expect((await timesheetOf(employee)).status).toBe("draft");
});

test("its owner cannot reopen an approved week", async ({ company }) => {
  await anApprovedWeek(company);

  const refusal = await refusalOf(company.employee.send(`mutation { reopenWeek(weekStart: "2027-03-01") }`));

  expect(refusal.code).toBe("WEEK_LOCKED");
});

describe("when HR returns an approved week", () => {
  async function returnWeek(company) {
    await company.hr.send(RETURN_WEEK, { id: await anApprovedWeek(company), reason: "Wrong project." });
  }

  test("it is a draft that shows the reason", async ({ company }) => {
    await returnWeek(company);

    expect(await timesheetOf(company.employee)).toMatchObject({ status: "draft", returnReason: "Wrong project." });
  });

  test("its owner is told", async ({ company }) => {
    await returnWeek(company);

    const texts = (await noticesOf(company.employee)).map(({ text }) => text);

    expect(texts).toContain("Hanna Human returned your timesheet to draft (1 Mar – 7 Mar 2027).");
  });

  test("the audit log has the reason", async ({ server, company }) => {
    await returnWeek(company);

    const entries = await server.runtime.database.owner
      .selectFrom("auditEntries")
      .select("changes")
      .where("orgId", "=", company.id)
      .where("topic", "=", "corrections")
      .execute();

    expect(entries).toMatchObject([{ changes: [{ after: "Wrong project." }] }]);
  });

  test("it can be submitted again", async ({ company }) => {
    await returnWeek(company);

    await company.employee.send(SUBMIT_WEEK, { weekStart: "2027-03-01" });

    expect(await timesheetOf(company.employee)).toMatchObject({ status: "submitted", returnReason: null });
  });
});

test("copying last week skips a holiday and a day of leave", async ({ company: { employee, manager } }) => {
  for (const day of [22, 23, 24]) await aTimeEntry(employee, { date: `2027-03-${day}`, note: "Not copied" });
  await anApprovedLeave(employee, manager, { start: "2027-03-30", end: "2027-03-30" });

  await employee.send(COPY, { weekStart: "2027-03-29" });

  expect((await timesheetOf(employee, "2027-03-29")).entries).toMatchObject([
    { date: "2027-03-31", minutes: 480, note: "" },
  ]);
});

test("after an empty week, the one before it is copied", async ({ company: { employee } }) => {
  await aTimeEntry(employee, { date: "2027-02-08", minutes: 60 });
  await aTimeEntry(employee, { date: "2027-02-15", minutes: 450 });

  expect(await employee.send(COPY, { weekStart: "2027-03-01" })).toBe(450);
});

test("filling from punches tops a project's entry up to the clocked time", async ({ company: { hr, employee } }) => {
  const projectId = await aProject(hr);
  await somePunches(employee, ["2027-03-01T03:00:00+01:00", "2027-03-01T08:10:00+01:00"], START);
  await aTimeEntry(employee, { minutes: 60, projectId });
  await aTimeEntry(employee, { minutes: 30 });

  await employee.send(`mutation ($projectId: Id) { fillFromPunches(weekStart: "2027-03-01", projectId: $projectId) }`, {
    projectId,
  });

  expect((await timesheetOf(employee)).entries).toMatchObject([
    { projectName: "Apollo", minutes: 285 },
    { minutes: 30 },
  ]);
});
