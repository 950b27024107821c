import { narrowTo } from "@hr/rules/reports/query";
import { mainFigureOf } from "@hr/rules/reports/report";
import { groupingsOf } from "@hr/rules/reports/report-types";
import { sumOf } from "@hr/rules/sum";
import { approve } from "@hr/testing/approvals";
import { somePunches } from "@hr/testing/attendance";
import { anExpense, submitExpense } from "@hr/testing/expenses";
import { aLeaveRequest, anApprovedLeave } from "@hr/testing/leave";
import { aCustomer, aProject } from "@hr/testing/organisation";
import { changeTerms } from "@hr/testing/people";
import { aQuery, EXPORT_FIGURES, recordsBehind, reportOf } from "@hr/testing/reports";
import { aTimeEntry } from "@hr/testing/timesheets";
import { anApprovedTrip } from "@hr/testing/trips";
import Papa from "papaparse";
import { expect } from "vitest";
import { downloadExport } from "../../../test/download-export.ts";
import { START, test } from "../../../test/fixtures.ts";

// It cuts a week and a month short at each end.
const PERIOD = { start: "2027-02-17", end: "2027-03-09" };

/** Emma moves to Turin within the period, and travels on its first three days of March. */
async function arrangeWork(company) {
  const { hr, employee, siteIds } = company;
  await changeTerms(hr, employee, { validFrom: "2027-02-25", siteId: siteIds.Turin });
  return { projectId: await aProject(hr, { customerId: await aCustomer(hr) }), tripId: await anApprovedTrip(company) };
}

async function someHours({ employee, colleague, otherManager }, { projectId, tripId }) {
  await aTimeEntry(employee, { date: "2027-02-16", minutes: 60 });
  await aTimeEntry(employee, { date: "2027-02-17", minutes: 480, projectId, billable: true });
  await aTimeEntry(employee, { date: "2027-03-01", minutes: 135, projectId, tripId });
  await aTimeEntry(colleague, { date: "2027-02-26", minutes: 45 });
  await aTimeEntry(otherManager, { date: "2027-03-01", minutes: 300, projectId });
}

async function someExpenses({ hr, employee, otherManager }, { projectId, tripId }) {
  const customerId = await aCustomer(hr, { name: "Initech" });
  for (const [owner, expense] of [
    [employee, { date: "2027-02-17", amount: 10_01, projectId, rechargeable: true }],
    [employee, { amount: 20_02, projectId, tripId, rechargeable: true, category: "Lodging" }],
    [employee, { amount: 4_04, prepaid: true }],
    [otherManager, { date: "2027-02-26", amount: 8_08, customerId, rechargeable: true }],
  ]) {
    await approve(hr, await submitExpense(owner, await anExpense(owner, expense)));
  }
}

async function someAttendance({ employee, otherManager }) {
  await somePunches(employee, ["2027-02-24T08:00:00Z", "2027-02-24T16:07:00Z"], START);
  await somePunches(otherManager, ["2027-02-26T08:00:00Z", "2027-02-26T12:01:00Z"], START);
}

async function someLeave({ employee, manager, otherManager }) {
  await anApprovedLeave(employee, manager, { start: "2027-03-05", end: "2027-03-12" });
  await aLeaveRequest(otherManager, { category: "ROL", start: "2027-02-26", startTime: "09:00", endTime: "10:30" });
}

async function exportedFigures(server, user, id, heading) {
  const { bytes } = await downloadExport(server, user, id);
  const { data } = Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true });
  return data.map((row) => Number(row[heading].replace(".", "")));
}

async function sumOfRecords(user, query) {
  return sumOf(await recordsBehind(user, query), mainFigureOf);
}

/** The report's finest figures, each beside the sum of the records that it opens. */
function figuresAndRecords(user, query, { groups }) {
  const lines = groups.flatMap((group) => {
    const behind = narrowTo(query, query.groupBy, group.key);
    if (!query.thenBy) return [[group, behind]];
    return group.parts.map((part) => [part, narrowTo(behind, query.thenBy, part.key)]);
  });
  return Promise.all(lines.map(async ([line, behind]) => [mainFigureOf(line), await sumOfRecords(user, behind)]));
}

/** Each grouping comes first once and second once. The first of them also stands alone. */
function everyGrouping(type) {
  const groupings = groupingsOf(type);
  const pairs = groupings.map((groupBy, index) => ({ groupBy, thenBy: groupings.at(index - 1) }));
  return [{ groupBy: groupings[0] }, ...pairs].map((grouped) => aQuery({ type, ...PERIOD, ...grouped }));
}

test.for([
  ["hours", someHours, "Logged (min)", 960],
  ["expenses", someExpenses, "Amount (EUR)", 42_15],
  ["recharge", someExpenses, "Amount (EUR)", 38_11],
  ["attendance", someAttendance, "Worked (min)", 1201],
  ["leave", someLeave, "Time away (min)", 1530],
])(
  "the total of %s equals the sum of its records and of its export, under every grouping",
  async ([type, arrange, heading, total], { company, server }) => {
    const { hr } = company;
    await arrange(company, await arrangeWork(company));

    for (const query of everyGrouping(type)) {
      const report = await reportOf(hr, query);
      const pairs = await figuresAndRecords(hr, query, report);
      const exported = await exportedFigures(server, hr, await hr.send(EXPORT_FIGURES, { query }), heading);

      expect(
        {
          total: mainFigureOf(report),
          groups: sumOf(report.groups, mainFigureOf),
          records: sumOf(pairs, ([, records]) => records),
          figuresUnlikeTheirRecords: pairs.filter(([figure, records]) => figure !== records),
          exportedRows: sumOf(exported.slice(0, -1), Number),
          exportedTotal: exported.at(-1),
        },
        `By ${query.groupBy}, then ${query.thenBy}`,
      ).toEqual({
        total,
        groups: total,
        records: total,
        figuresUnlikeTheirRecords: [],
        exportedRows: total,
        exportedTotal: total,
      });
    }
  },
);
