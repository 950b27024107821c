import { reject, withdraw } from "@hr/testing/approvals";
import { anExpense, DELETE_EXPENSE, readExpense, submitExpense } from "@hr/testing/expenses";
import { amend, approvedExpenses, duePayments } from "@hr/testing/reimbursements";
import { anApprovedTrip } from "@hr/testing/trips";
import { expect, onTestFinished } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { subscribe } from "../../../../test/subscribe.ts";

/** HR lowers a submitted 95.00 to 80.00, and its owner withdraws the report. Gives the input with which to edit it. */
async function aLoweredDraft({ hr, employee }) {
  const expense = await anExpense(employee, { amount: 95_00 });
  await submitExpense(employee, expense);
  await withdraw(employee, await amend(hr, expense, { amount: 80_00 }));
  const { revision } = await readExpense(employee, expense, "revision");
  return { ...expense, amount: 80_00, editedFrom: revision };
}

async function warningsOnceSubmitted(employee, input) {
  const expense = await anExpense(employee, input);
  await submitExpense(employee, expense);
  return (await readExpense(employee, expense, "warnings { kind }")).warnings;
}

async function headingAmount(user, id) {
  const { rounds } = await user.send("query ($id: Id!) { approvalHistory(subjectId: $id) { rounds { amount } } }", {
    id,
  });
  return rounds[0].amount;
}

test("a request's heading follows an approved amount that HR lowers", async ({ company }) => {
  const [expense] = await approvedExpenses(company, { amount: 95_00 });

  const reportId = await amend(company.hr, expense, { amount: 80_00 });

  expect(await headingAmount(company.employee, reportId)).toBe(80_00);
});

test("the manager's open screens hear of an amount that HR lowers", async ({ server, company }) => {
  const [expense] = await approvedExpenses(company, { amount: 95_00, tripId: await anApprovedTrip(company) });
  const changes = subscribe(server, company.manager, "subscription { changes }");
  onTestFinished(changes.stop);
  await changes.next();

  await amend(company.hr, expense, { amount: 80_00 });

  expect(await changes.next()).toEqual({ changes: "2027-03-01T08:00:00.000Z" });
});

test("a rejected increase leaves the approved report standing", async ({ company }) => {
  const [lunch] = await approvedExpenses(company, { amount: 20_00 }, { amount: 50_00 });
  const reportId = await amend(company.hr, lunch, { amount: 30_00 });

  await reject(company.manager, reportId);

  expect(await duePayments(company.hr, "amount")).toEqual([{ amount: 70_00 }]);
  expect(await headingAmount(company.employee, reportId)).toBe(70_00);
});

test("an employee who restores the amount that HR lowered is flagged", async ({ company }) => {
  const draft = await aLoweredDraft(company);

  expect(await warningsOnceSubmitted(company.employee, { ...draft, amount: 95_00 })).toEqual([
    { kind: "amendmentUndone" },
  ]);
});

test("an employee who deletes the lowered expense and enters it again is flagged", async ({ company }) => {
  const { employee } = company;
  const { id } = await aLoweredDraft(company);

  await employee.send(DELETE_EXPENSE, { write: employee.newWrite(), id });

  expect(await warningsOnceSubmitted(employee, { amount: 95_00 })).toEqual([{ kind: "amendmentUndone" }]);
});

test("an employee who only adds a note to the lowered expense is not flagged", async ({ company }) => {
  const draft = await aLoweredDraft(company);

  expect(await warningsOnceSubmitted(company.employee, { ...draft, note: "With a customer." })).toEqual([]);
});
