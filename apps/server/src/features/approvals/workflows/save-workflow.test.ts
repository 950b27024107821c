import { refusalOf } from "@hr/testing/api-user";
import { aWorkflow, roundsOf, ROUTE_PREVIEW } from "@hr/testing/approvals";
import { anExpense, aSubmittedReport } from "@hr/testing/expenses";
import { aSubmittedWeek } from "@hr/testing/timesheets";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

const HR = null;

async function approversOf(user, subjectId) {
  const [{ steps }] = await roundsOf(user, subjectId);
  return steps.map(({ approverName }) => approverName);
}

test("a new organisation has a one-step manager workflow for each subject", async ({ company: { hr } }) => {
  const workflows = await hr.send("{ workflows { organisationSteps { kind } } }");

  expect(workflows).toEqual(Array(5).fill({ organisationSteps: [{ kind: "manager" }] }));
});

test("a workflow with no step is refused, and the old one stays", async ({ company: { hr, employee } }) => {
  const refusal = await refusalOf(aWorkflow(hr, "timesheet", []));

  expect(refusal.code).toBe("WORKFLOW_EMPTY");
  expect(await approversOf(hr, await aSubmittedWeek(employee))).toEqual(["Mara Manager"]);
});

test("a consultant cannot be named as an approver", async ({ company: { hr, consultant } }) => {
  const refusal = await refusalOf(aWorkflow(hr, "leave", [{ kind: "person", personId: consultant.id }]));

  expect(refusal).toMatchObject({ code: "CANNOT_APPROVE", field: "steps[0].personId" });
});

test("a step's amount measures the report's total", async ({ company: { hr, employee } }) => {
  await aWorkflow(hr, "expense", [{ kind: "manager" }, { kind: "hr", amountOver: 30_00 }]);
  const lines = [await anExpense(employee, { amount: 20_00 }), await anExpense(employee, { amount: 10_00 })];

  expect(await approversOf(hr, await aSubmittedReport(employee, lines))).toEqual(["Mara Manager", HR]);
});

test("steps freeze at submission", async ({ company: { hr, employee } }) => {
  const week = await aSubmittedWeek(employee);

  await aWorkflow(hr, "timesheet", [{ kind: "hr" }]);

  expect(await approversOf(hr, week)).toEqual(["Mara Manager"]);
});

test("a manager's steps run before the organisation's", async ({ company: { manager, employee, colleague } }) => {
  await aWorkflow(manager, "timesheet", [{ kind: "person", personId: colleague.id }], "team");

  expect(await approversOf(manager, await aSubmittedWeek(employee))).toEqual(["Carlo Colleague", "Mara Manager"]);
});

test("a manager's steps leave other teams alone", async ({ company: { otherManager, employee } }) => {
  await aWorkflow(otherManager, "timesheet", [{ kind: "person", personId: otherManager.id }], "team");

  expect(await approversOf(employee, await aSubmittedWeek(employee))).toEqual(["Mara Manager"]);
});

test("the preview joins a manager's unsaved steps to the organisation's", async ({
  company: { manager, employee },
}) => {
  const draft = { subject: "trip", scope: "team", steps: [{ kind: "hr", amountOver: 500_00 }] };

  const route = await manager.send(ROUTE_PREVIEW, { draft, requesterId: employee.id, amount: 500_00 });

  expect(route).toEqual([{ approverName: HR }, { approverName: "Mara Manager" }]);
});
