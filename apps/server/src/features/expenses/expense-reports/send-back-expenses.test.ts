import { refusalOf } from "@hr/testing/api-user";
import { approve, aWorkflow, roundsOf, stepOf } from "@hr/testing/approvals";
import {
  anExpense,
  aPolicy,
  aSubmittedReport,
  readExpense,
  SEND_BACK_EXPENSES,
  submitExpense,
} from "@hr/testing/expenses";
import { amend, approvedExpenses, duePayments } from "@hr/testing/reimbursements";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

/** A taxi of 30.00 and a dinner of 80.00. `sendBack` sends the dinner back. */
async function aReportOfTwo({ employee, manager }) {
  const taxi = await anExpense(employee, { amount: 30_00, note: "To the fair" });
  const dinner = await anExpense(employee, { amount: 80_00, note: "After the fair" });
  const id = await aSubmittedReport(employee, [taxi, dinner]);
  const stepId = await stepOf(manager, id);
  const sendBack = (changes = {}) => manager.send(SEND_BACK_EXPENSES, { stepId, expenseIds: [dinner.id], ...changes });
  return { id, taxi, dinner, sendBack };
}

test("only the lines that were not sent back are due", async ({ company }) => {
  const { sendBack } = await aReportOfTwo(company);

  await sendBack();

  expect(await duePayments(company.hr, "amount")).toMatchObject([{ amount: 30_00 }]);
});

test("the owner finds what was sent back on Home, with the comment", async ({ company }) => {
  const { sendBack } = await aReportOfTwo(company);

  const subjectId = await sendBack();

  const { rejections } = await company.employee.send("{ dashboard { rejections { subjectId comment } } }");
  expect(rejections).toEqual([{ subjectId, comment: "This was private." }]);
});

test("a line that was sent back can be submitted again, and is paid once", async ({ company }) => {
  const { dinner, sendBack } = await aReportOfTwo(company);
  await sendBack();

  await approve(company.manager, await submitExpense(company.employee, dinner));

  expect(await duePayments(company.hr, "amount")).toMatchObject([{ amount: 110_00 }]);
});

test("the next approver gets the rest, and reads what was sent back", async ({ company }) => {
  const { hr } = company;
  await aWorkflow(hr, "expense", [{ kind: "manager" }, { kind: "hr" }]);
  const { id, sendBack } = await aReportOfTwo(company);

  await sendBack();

  expect((await hr.send("{ inbox { items { subjectId amount } } }")).items).toEqual([{ subjectId: id, amount: 30_00 }]);
  expect((await roundsOf(hr, id))[0].steps[0].comment).toBe("Sent back €80.00: This was private.");
});

test("the rest loses a warning that the line sent back had caused", async ({ company }) => {
  await aPolicy(company.hr, { monthlyCap: 100_00 });
  const { taxi, sendBack } = await aReportOfTwo(company);

  await sendBack();

  expect(await readExpense(company.employee, taxi, "warnings { kind }")).toEqual({ warnings: [] });
});

test("sending every line back rejects the report", async ({ company }) => {
  const { id, taxi, dinner, sendBack } = await aReportOfTwo(company);

  await sendBack({ expenseIds: [taxi.id, dinner.id] });

  expect(await roundsOf(company.employee, id)).toMatchObject([{ status: "rejected" }]);
});

test("sending back needs a comment", async ({ company }) => {
  const { sendBack } = await aReportOfTwo(company);

  expect((await refusalOf(sendBack({ comment: " " }))).code).toBe("COMMENT_REQUIRED");
});

test("a step that is decided sends nothing more back", async ({ company }) => {
  const { taxi, sendBack } = await aReportOfTwo(company);
  await sendBack();

  expect((await refusalOf(sendBack({ expenseIds: [taxi.id] }))).code).toBe("ALREADY_DECIDED");
});

test("an expense from outside the report is refused", async ({ company }) => {
  const { dinner, sendBack } = await aReportOfTwo(company);
  const other = await anExpense(company.colleague);

  expect((await refusalOf(sendBack({ expenseIds: [dinner.id, other.id] }))).code).toBe("NOT_ALLOWED");
});

test("an approved line cannot be sent back while an increase waits", async ({ company }) => {
  const [taxi, dinner] = await approvedExpenses(company, { amount: 30_00 }, { amount: 80_00 });
  const stepId = await stepOf(company.manager, await amend(company.hr, taxi, { amount: 35_00 }));

  const refusal = await refusalOf(company.manager.send(SEND_BACK_EXPENSES, { stepId, expenseIds: [dinner.id] }));

  expect(refusal.code).toBe("INCREASE_NOT_IN_PARTS");
});

test("a refund cannot be sent back, since the rest would be more than was submitted", async ({ company }) => {
  const { employee, manager } = company;
  const refund = await anExpense(employee, { amount: -200_00 });
  const id = await aSubmittedReport(employee, [await anExpense(employee, { amount: 600_00 }), refund]);

  const sending = manager.send(SEND_BACK_EXPENSES, { stepId: await stepOf(manager, id), expenseIds: [refund.id] });

  expect((await refusalOf(sending)).code).toBe("REFUND_NOT_SENT_BACK");
});
