import { daysAgo } from "./attendance.ts";
import { aProject } from "./organisation.ts";
import { aTimeEntry } from "./timesheets.ts";

export const RUN_REPORT = `query ($query: ReportQueryInput!) {
  report(query: $query) { figures groups { key name figures parts { key name figures } } }
}`;
export const REPORT_RECORDS = `query ($query: ReportQueryInput!) {
  reportRecords(query: $query) { items { subjectId date personName description figures } }
}`;
export const REPORT_CHOICES = `query ($dimension: ReportDimension!) {
  reportChoices(type: hours, dimension: $dimension) { items { id name active } }
}`;
export const EXPORT_FIGURES =
  "mutation ($query: ReportQueryInput!, $format: ReportFileFormat! = csv) { exportReport(query: $query, format: $format) }";
export const SAVE_CUSTOM_REPORT = "mutation ($input: SavedReportInput!) { saveReport(input: $input) }";
export const DELETE_SAVED_REPORT = "mutation ($id: Id!) { deleteSavedReport(id: $id) }";

/** By default, the hours of March 2027 by project. */
export function aQuery(query = {}) {
  return { type: "hours", start: "2027-03-01", end: "2027-03-31", groupBy: "project", filters: [], ...query };
}

export function reportOf(user, query = {}) {
  return user.send(RUN_REPORT, { query: aQuery(query) });
}

export async function recordsBehind(user, query = {}) {
  return (await user.send(REPORT_RECORDS, { query: aQuery(query) })).items;
}

export function aSavedReport(user, { query = {}, ...report } = {}) {
  return user.send(SAVE_CUSTOM_REPORT, { input: { name: "Project hours", query: aQuery(query), ...report } });
}

/** For tests on the real clock. Apollo has 6 billable hours of Emma's and 2 other hours of Carlo's; Zeus has 12. */
export async function someRecentHours({ hr, employee, colleague }) {
  const date = daysAgo(3);
  const apollo = await aProject(hr);
  const zeus = await aProject(hr, { code: "ZEU", name: "Zeus" });
  await aTimeEntry(employee, { date, projectId: apollo, minutes: 360, billable: true, note: "Survey" });
  await aTimeEntry(colleague, { date, projectId: apollo, minutes: 120 });
  await aTimeEntry(colleague, { date, projectId: zeus, minutes: 720 });
  return { apollo, zeus };
}
