import { totalMinutes } from "@hr/rules/timesheets/time-entry";
import { startLoopbackTracker } from "./loopback-tracker.ts";
import { aProject } from "./organisation.ts";
import { connectTracker, IMPORT_WEEK, PULL_WEEK, timesheetOf, TRACKER_PREVIEW } from "./timesheets.ts";

/** A connected Kimai whose entries are the employee's, on a project that the company has. */
export async function aTracker({ server, company }, entries, settings = {}) {
  const tracker = await startLoopbackTracker(entries.map((entry) => ({ email: company.employee.email, ...entry })));
  await aProject(company.hr);
  await connectTracker(company.hr, { ...tracker.connection("kimai"), ...settings });
  await server.runJobs();
  return Object.assign(tracker, { requests: 0 });
}

export async function previewWeek(server, user) {
  await user.send(PULL_WEEK);
  await server.runJobs();
  return user.send(TRACKER_PREVIEW);
}

export async function importWeek(server, user) {
  await user.send(IMPORT_WEEK, { pullId: (await previewWeek(server, user)).pull.id });
  return summaryOf(user);
}

export async function summaryOf(user, weekStart?) {
  const { entries } = await timesheetOf(user, weekStart);
  return { hours: totalMinutes(entries) / 60, lines: entries.length };
}
