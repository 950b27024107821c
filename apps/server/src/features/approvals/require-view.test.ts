import { approve, REASSIGN_STEP, reject, roundsOf, stepOf } from "@hr/testing/approvals";
import { anExpense, aSubmittedReport, SAVE_REPORT, SUBMIT_REPORT } from "@hr/testing/expenses";
import { aReceipt } from "@hr/testing/receipts";
import { aSubmittedWeek, aTimeEntry } from "@hr/testing/timesheets";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

const REPORT = "query ($id: Id!) { expenseReport(id: $id) { title } }";
const WEEK = "query ($id: Id!) { timesheetReview(id: $id) { memberName } }";

async function giveToColleague({ hr, colleague }, id: string) {
  await hr.send(REASSIGN_STEP, { stepId: await stepOf(hr, id), approverId: colleague.id });
  return id;
}

async function aReportForColleague(company) {
  const expense = await anExpense(company.employee);
  return { expense, id: await giveToColleague(company, await aSubmittedReport(company.employee, [expense])) };
}

function sees(person, document: string, id: string) {
  return person.send(document, { id }).then(
    () => true,
    ({ code }) => code !== "NOT_ALLOWED" && code,
  );
}

test.for([
  [89, "2027-05-29T10:00:00+02:00", true],
  [90, "2027-05-30T10:00:00+02:00", false],
])(
  "%i days after deciding, at %s, a one-off approver sees the report: %s",
  async ([, now, expected], { server, company }) => {
    const { id } = await aReportForColleague(company);
    await approve(company.colleague, id);

    server.setTime(now);

    expect(await sees(company.colleague, REPORT, id)).toBe(expected);
  },
);

test("they see a report that they rejected while it is unchanged", async ({ company }) => {
  const { id } = await aReportForColleague(company);

  await reject(company.colleague, id);

  expect(await sees(company.colleague, REPORT, id)).toBe(true);
});

test("they do not see it once a line is added", async ({ company }) => {
  const { employee, colleague } = company;
  const { id, expense } = await aReportForColleague(company);
  await reject(colleague, id);

  const expenseIds = [expense.id, (await anExpense(employee)).id];
  await employee.send(SAVE_REPORT, { input: { id, title: "March expenses", expenseIds } });

  expect(await sees(colleague, REPORT, id)).toBe(false);
});

test("they do not see it once a receipt is added", async ({ company }) => {
  const { id, expense } = await aReportForColleague(company);
  await reject(company.colleague, id);

  await aReceipt(company.employee, expense);

  expect(await sees(company.colleague, REPORT, id)).toBe(false);
});

test("once it has gone to someone else, they see only their own round", async ({ company }) => {
  const { employee, colleague } = company;
  const { id } = await aReportForColleague(company);
  await reject(colleague, id);

  await employee.send(SUBMIT_REPORT, { id });

  expect(await roundsOf(colleague, id)).toMatchObject([{ status: "rejected" }]);
  expect(await sees(colleague, REPORT, id)).toBe(false);
});

test("they do not see a week that was edited after they rejected it", async ({ company }) => {
  const { employee, colleague } = company;
  const id = await giveToColleague(company, await aSubmittedWeek(employee));
  await reject(colleague, id);

  await aTimeEntry(employee);

  expect(await sees(colleague, WEEK, id)).toBe(false);
});
