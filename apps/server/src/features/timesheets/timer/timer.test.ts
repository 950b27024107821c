import { refusalOf } from "@hr/testing/api-user";
import { aProject } from "@hr/testing/organisation";
import { aTask } from "@hr/testing/projects";
import { DISCARD_TIMER, START_TIMER, startTimer, stopTimer } from "@hr/testing/timer";
import { aSubmittedWeek, aTimeEntry, timesheetOf } from "@hr/testing/timesheets";
import { expect } from "vitest";
import { aCompany, test } from "../../../../test/fixtures.ts";

const RUNS = `query ($weekStart: Date! = "2027-03-01") { timesheetWeek(weekStart: $weekStart) { timerRuns { date seconds } } }`;

const monday = (time) => `2027-03-01T${time}:00+01:00`;
const minutesOf = async (user) => (await timesheetOf(user)).entries.map(({ minutes }) => minutes);

async function aRun(user, from, to, line = {}) {
  return stopTimer(user, await startTimer(user, monday(from), line), monday(to));
}

test("three runs of 20 minutes make one entry of an hour", async ({ company: { hr, employee } }) => {
  const line = { ...(await aTask(hr)), billable: true };

  for (const hour of ["09", "10", "11"]) await aRun(employee, `${hour}:00`, `${hour}:20`, line);

  expect((await timesheetOf(employee)).entries).toMatchObject([
    { date: "2027-03-01", projectName: "Apollo", taskName: "Design", billable: true, minutes: 60 },
  ]);
});

test("a run is added to hours that were typed by hand", async ({ company: { employee } }) => {
  await aTimeEntry(employee, { minutes: 120, note: "Workshop" });

  await aRun(employee, "14:00", "14:30");

  expect((await timesheetOf(employee)).entries).toMatchObject([{ minutes: 150, note: "Workshop" }]);
});

test("a run that two devices stop at once is booked once", async ({ company: { employee } }) => {
  const id = await startTimer(employee, monday("09:00"));

  await Promise.all([stopTimer(employee, id, monday("10:00")), stopTimer(employee, id, monday("10:01"))]);

  expect(await minutesOf(employee)).toEqual([60]);
});

test("a start that is sent again does not bring a stopped run back", async ({ company: { employee } }) => {
  const start = { write: employee.newWrite(), input: { id: employee.newWrite().id, startedAt: monday("09:00") } };
  await employee.send(START_TIMER, start);
  await stopTimer(employee, start.input.id, monday("10:00"));

  await employee.send(START_TIMER, start);

  expect((await employee.send(RUNS)).timerRuns).toEqual([{ date: "2027-03-01", seconds: 3600 }]);
});

test("a discarded run books nothing, even if another device stops it later", async ({ company: { employee } }) => {
  const id = await startTimer(employee, monday("09:00"));

  await employee.send(DISCARD_TIMER, { write: employee.newWrite(), id });
  await stopTimer(employee, id, monday("10:00"));

  expect(await minutesOf(employee)).toEqual([]);
});

test("a run belongs to the day at the person's site", async ({ company: { employee } }) => {
  await stopTimer(employee, await startTimer(employee, "2027-02-28T23:30:00Z"), "2027-03-01T00:30:00Z");

  expect((await timesheetOf(employee)).entries).toMatchObject([{ date: "2027-03-01", minutes: 60 }]);
});

test("a timer that ran overnight is not booked as it was measured", async ({ company: { employee } }) => {
  const id = await startTimer(employee, monday("22:00"));

  expect((await refusalOf(stopTimer(employee, id, "2027-03-02T07:00:00+01:00"))).code).toBe("TIMER_LEFT_RUNNING");
});

test("a timer that still runs comes with later weeks too", async ({ company: { employee } }) => {
  await startTimer(employee, monday("09:00"));

  expect((await employee.send(RUNS, { weekStart: "2027-03-08" })).timerRuns).toEqual([
    { date: "2027-03-01", seconds: null },
  ]);
});

test("a week cannot be submitted while one of its timers runs", async ({ company: { employee } }) => {
  await startTimer(employee, monday("09:00"));

  expect((await refusalOf(aSubmittedWeek(employee))).code).toBe("WEEK_HAS_RUNNING_TIMER");
});

test("last week can be submitted while this week's timer runs", async ({ company: { employee } }) => {
  await startTimer(employee, monday("09:00"));

  await aSubmittedWeek(employee, "2027-02-22");

  expect((await timesheetOf(employee, "2027-02-22")).status).toBe("submitted");
});

test("a run that a submitted week refuses can be booked on another day", async ({ company: { employee } }) => {
  await aSubmittedWeek(employee);
  const id = await startTimer(employee, monday("09:00"));

  expect((await refusalOf(stopTimer(employee, id, monday("10:00")))).code).toBe("WEEK_LOCKED");
  await stopTimer(employee, id, monday("10:00"), { typed: { date: "2027-03-08", minutes: 60 } });

  expect((await timesheetOf(employee, "2027-03-08")).entries).toMatchObject([{ minutes: 60 }]);
});

test("a run cannot take a day over 24 hours", async ({ company: { employee } }) => {
  await aTimeEntry(employee, { minutes: 23 * 60 + 30 });

  expect((await refusalOf(aRun(employee, "09:00", "10:00"))).code).toBe("DAY_OVER_24_HOURS");
});

test("a run cannot be booked to a project of other people", async ({ company: { hr, employee, colleague } }) => {
  const projectId = await aProject(hr, { memberIds: [colleague.id] });

  expect((await refusalOf(aRun(employee, "09:00", "10:00", { projectId }))).code).toBe("NOT_A_PROJECT_MEMBER");
});

test("a timer cannot be started on another organisation's project", async ({ server, company: { employee } }) => {
  const projectId = await aProject((await aCompany(server)).hr);

  expect((await refusalOf(startTimer(employee, monday("09:00"), { projectId }))).code).toBe("NOT_ALLOWED");
});

test("an edit that follows a stop cannot overwrite hours that its device never saw", async ({
  company: { employee },
}) => {
  const { id, revision } = await aTimeEntry(employee, { minutes: 60 });
  await aTimeEntry(employee, { id, editedFrom: revision, minutes: 240 });
  const run = await startTimer(employee, monday("14:00"));
  const stop = await stopTimer(employee, run, monday("15:00"), { editedFrom: revision });

  const refusal = await refusalOf(aTimeEntry(employee, { id, editedFrom: stop, minutes: 135 }));

  expect(refusal.code).toBe("STALE_EDIT");
  expect(await minutesOf(employee)).toEqual([300]);
});
