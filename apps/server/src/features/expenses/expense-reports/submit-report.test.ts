import { refusalOf } from "@hr/testing/api-user";
import { approve, aWorkflow, reject, waitingFor, withdraw } from "@hr/testing/approvals";
import {
  aCurrencyRate,
  anExpense,
  aPolicy,
  aReport,
  aSubmittedReport,
  DELETE_REPORT,
  readExpense,
  submitExpense,
} from "@hr/testing/expenses";
import { aProfile } from "@hr/testing/organisation";
import { changePerson } from "@hr/testing/people";
import { aReceipt, RECEIPT_LINK } from "@hr/testing/receipts";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

const readReport = (user, id, fields) => user.send(`query ($id: Id!) { expenseReport(id: $id) { ${fields} } }`, { id });

test("a lone expense is wrapped in a report that waits for the manager", async ({ company: { employee, manager } }) => {
  const id = await submitExpense(employee, await anExpense(employee, { merchant: "Bar Sport" }));

  expect(await waitingFor(manager)).toEqual([id]);
  expect(await readReport(manager, id, "title total")).toEqual({ title: "Bar Sport", total: 1840 });
});

test("an expense that is submitted twice at once makes one report", async ({ company: { employee, manager } }) => {
  const expense = await anExpense(employee);

  await Promise.allSettled([submitExpense(employee, expense), submitExpense(employee, expense)]);

  expect(await waitingFor(manager)).toHaveLength(1);
});

test("a report's total is the sum of its rounded lines", async ({ company: { hr, employee } }) => {
  await aCurrencyRate(hr, { rate: "0.9" });
  const expenses = await Promise.all([1, 2, 3].map(() => anExpense(employee, { amount: 1005, currency: "USD" })));

  const id = await aSubmittedReport(employee, expenses);

  expect(await readReport(employee, id, "total due")).toEqual({ total: 2715, due: 2715 });
});

test("a draft may lack its amount, but cannot be submitted so", async ({ company: { employee } }) => {
  const expense = await anExpense(employee, { amount: null });

  expect(await refusalOf(submitExpense(employee, expense))).toMatchObject({
    code: "EXPENSE_INCOMPLETE",
    field: "amount",
  });
  expect(await readExpense(employee, expense, "status reportId")).toEqual({ status: "draft", reportId: null });
});

test("a profile's policy binds only the people of that profile", async ({ company: { hr, employee, colleague } }) => {
  const profileId = await aProfile(hr);
  await changePerson(hr, employee, { profileId });
  await aPolicy(hr, { profileId, receiptRequiredAbove: 10_00 });

  expect((await refusalOf(submitExpense(employee, await anExpense(employee)))).code).toBe("RECEIPT_REQUIRED");
  await expect(submitExpense(colleague, await anExpense(colleague))).resolves.toBeTypeOf("string");
});

test("the approver sees that an earlier report has used up the cap", async ({ company: { hr, employee, manager } }) => {
  await aPolicy(hr, { monthlyCap: 50_00 });
  await submitExpense(employee, await anExpense(employee, { date: "2027-03-31", amount: 40_00 }));
  const expense = await anExpense(employee, { amount: 20_00, note: "A late train" });

  await submitExpense(employee, expense);

  expect(await readExpense(manager, expense, "warnings { kind limit }")).toEqual({
    warnings: [{ kind: "overMonthlyCap", limit: 50_00 }],
  });
});

test("lines follow their report's approval", async ({ company: { employee, manager } }) => {
  const expense = await anExpense(employee);

  await approve(manager, await submitExpense(employee, expense));

  expect(await readExpense(employee, expense, "status")).toEqual({ status: "approved" });
});

test("a withdrawn report's lines are drafts again", async ({ company: { employee } }) => {
  const expense = await anExpense(employee);

  await withdraw(employee, await submitExpense(employee, expense));

  expect(await readExpense(employee, expense, "status")).toEqual({ status: "draft" });
});

test("a rejected report can be fixed and submitted again", async ({ company: { employee, manager } }) => {
  const expense = await anExpense(employee);
  const id = await submitExpense(employee, expense);
  await reject(manager, id);

  await submitExpense(employee, await anExpense(employee, { ...expense, amount: 1200 }));

  expect(await readReport(employee, id, "status total")).toEqual({ status: "submitted", total: 1200 });
});

test("an expense is in one report only", async ({ company: { employee } }) => {
  const expense = await anExpense(employee);
  await aReport(employee, [expense, await anExpense(employee)]);

  expect((await refusalOf(aReport(employee, [expense]))).code).toBe("EXPENSE_IN_OTHER_REPORT");
});

test("an expense that was submitted alone and withdrawn can join a report", async ({ company: { employee } }) => {
  const expense = await anExpense(employee);
  await withdraw(employee, await submitExpense(employee, expense));

  const id = await aReport(employee, [expense, await anExpense(employee)]);

  expect(await employee.send("{ expenseReports { items { id count } } }")).toEqual({ items: [{ id, count: 2 }] });
});

test("deleting a rejected report leaves its expenses as drafts", async ({ company: { employee, manager } }) => {
  const expense = await anExpense(employee);
  const id = await submitExpense(employee, expense);
  await reject(manager, id);

  await employee.send(DELETE_REPORT, { id });

  expect(await readExpense(employee, expense, "status reportId")).toEqual({ status: "draft", reportId: null });
});

test("a manager lists the submitted reports of their own team", async ({
  company: { employee, manager, otherManager },
}) => {
  await aSubmittedReport(employee, [await anExpense(employee)], "Sent");
  await aReport(employee, [await anExpense(employee)], "Unsent");
  await aSubmittedReport(otherManager, [await anExpense(otherManager)], "Elsewhere");

  expect(await manager.send("{ expenseReports(ofOthers: true) { items { title } } }")).toEqual({
    items: [{ title: "Sent" }],
  });
});

test("a colleague who is named as approver can open the report's receipts", async ({
  company: { hr, employee, colleague },
}) => {
  await aWorkflow(hr, "expense", [{ kind: "person", personId: colleague.id }]);
  const expense = await anExpense(employee);
  const id = await aReceipt(employee, expense);

  await submitExpense(employee, expense);

  expect(await colleague.send(RECEIPT_LINK, { id })).toContain(`/receipts/${expense.id}/`);
});
