import { aDelegation, aWorkflow, REASSIGN_STEP, reject, stepOf } from "@hr/testing/approvals";
import { aSubmittedWeek } from "@hr/testing/timesheets";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

function lastEntry(server, company) {
  return server.runtime.database.owner
    .selectFrom("auditEntries")
    .selectAll()
    .where("orgId", "=", company.id)
    .orderBy("id", "desc")
    .executeTakeFirst();
}

test("a decision is recorded with its comment, and on whose behalf it was made", async ({ server, company }) => {
  const { manager, employee, colleague } = company;
  await aDelegation(manager, colleague);

  await reject(colleague, await aSubmittedWeek(employee), "Friday is missing.");

  expect(await lastEntry(server, company)).toMatchObject({
    actorId: colleague.id,
    summary: { en: "Rejected: Timesheet from Emma Employee, 1 Mar – 7 Mar 2027" },
    changes: [{ after: "Mara Manager" }, { after: "Friday is missing." }],
  });
});

test("a reassignment is recorded with both approvers", async ({ server, company }) => {
  const { hr, otherManager, employee } = company;
  const stepId = await stepOf(hr, await aSubmittedWeek(employee));

  await hr.send(REASSIGN_STEP, { stepId, approverId: otherManager.id });

  expect(await lastEntry(server, company)).toMatchObject({
    changes: [{ before: "Mara Manager", after: "Otto Other" }],
  });
});

test("a workflow edit is recorded with the steps before and after", async ({ server, company }) => {
  await aWorkflow(company.hr, "expense", [{ kind: "manager" }, { kind: "hr", amountOver: 500_00 }]);

  expect(await lastEntry(server, company)).toMatchObject({
    changes: [{ before: { en: "Manager" }, after: { en: "Manager → HR (from €500.00)" } }],
  });
});
