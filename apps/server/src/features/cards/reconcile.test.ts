import { refusalOf } from "@hr/testing/api-user";
import {
  aCharge,
  CARD_DINNER,
  cardStatements,
  CONFIRM_MATCH,
  DELETE_CARD_STATEMENT,
  DISMISS_OFFER,
  readCharge,
  UNDO_MATCH,
} from "@hr/testing/cards";
import {
  aCurrencyRate,
  anExpense,
  aPolicy,
  categoryNamed,
  DELETE_EXPENSE,
  readExpense,
  submitExpense,
  VOID_EXPENSE,
} from "@hr/testing/expenses";
import { CHANGE_ROLE } from "@hr/testing/people";
import { amend, approvedExpenses, aRun, duePayments, paidExpenses, payEveryone } from "@hr/testing/reimbursements";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";
import { journalOf } from "../../../test/journal.ts";
import { remindHoldersJob } from "./remind-holders.ts";

const OWN_DINNER = { ...CARD_DINNER, paidBy: "employee" };

function expensesOf(user, fields: string) {
  return user.send(`{ recentExpenses { ${fields} } }`);
}

test("a charge with no expense becomes its holder's draft", async ({ company }) => {
  await aCharge(company, { original: "42.00,GBP" });

  expect(await expensesOf(company.employee, "status paidBy amount currency amountBase")).toEqual([
    { status: "draft", paidBy: "companyCard", amount: 42_00, currency: "GBP", amountBase: 49_00 },
  ]);
});

test("an expense that arrives after its charge takes the place of the draft", async ({ company }) => {
  const chargeId = await aCharge(company);

  const { id } = await anExpense(company.employee, CARD_DINNER);

  expect(await expensesOf(company.employee, "id charge { id }")).toEqual([{ id, charge: { id: chargeId } }]);
});

test("an edit that was queued before the match arrives, and keeps the tip", async ({ company }) => {
  const dinner = await anExpense(company.employee, { ...CARD_DINNER, amount: 45_00 });
  await aCharge(company);

  await anExpense(company.employee, { ...dinner, note: "With the customer" });

  expect(await expensesOf(company.employee, "amount note")).toEqual([{ amount: 49_00, note: "With the customer" }]);
});

test("a charge's draft cannot be deleted", async ({ company }) => {
  const { employee } = company;
  const { expense } = await readCharge(employee, await aCharge(company), "expense { id }");

  const refusal = await refusalOf(employee.send(DELETE_EXPENSE, { write: employee.newWrite(), id: expense.id }));

  expect(refusal.code).toBe("EXPENSE_HAS_CHARGE");
});

test("the charged amount replaces the table's rate, in the journal too", async ({ server, company }) => {
  await aCurrencyRate(company.hr, { currency: "GBP", rate: "1.15", date: "2026-11-01" });
  await paidExpenses(company, { ...CARD_DINNER, amount: 42_00, currency: "GBP" });

  await aCharge(company);

  expect(await journalOf(server, company.hr, await aRun(company.hr))).toEqual([
    "Meals||48.30",
    "Company cards|48.30|",
    "Meals|49.00|",
    "Company cards||49.00",
  ]);
});

test("a tip that passes the limit warns the approver", async ({ server, company }) => {
  await aPolicy(company.hr, { itemLimit: 45_00 });
  const dinner = await anExpense(company.employee, { ...CARD_DINNER, amount: 45_00 });
  await submitExpense(company.employee, dinner);

  await aCharge(company);
  await server.runJobs();

  expect(await readExpense(company.manager, dinner, "warnings { kind }")).toEqual({
    warnings: [{ kind: "overItemLimit" }],
  });
});

test("an expense is not matched while its increase waits", async ({ company }) => {
  const [dinner] = await approvedExpenses(company, { ...CARD_DINNER, amount: 45_00 });
  await amend(company.hr, dinner, { amount: 47_00 });

  await aCharge(company);

  expect(await readExpense(company.hr, dinner, "amount charge { id }")).toEqual({ amount: 45_00, charge: null });
});

test("undoing a match restores the expense, and gives the charge a draft", async ({ company }) => {
  const [dinner] = await approvedExpenses(company, { ...CARD_DINNER, amount: 45_00 });

  const chargeId = await company.hr.send(UNDO_MATCH, { chargeId: await aCharge(company) });

  expect(await readExpense(company.hr, dinner, "amount amountBase")).toEqual({ amount: 45_00, amountBase: 45_00 });
  expect(await readCharge(company.hr, chargeId, "expense { status }")).toEqual({ expense: { status: "draft" } });
});

test.for([
  { split: 20_00, afterwards: 20_00 },
  { split: 47_00, afterwards: 43_16 },
])("a split of $split is $afterwards once the tip is undone", async ({ split, afterwards }, { company }) => {
  const { hr } = company;
  const [dinner] = await approvedExpenses(company, { ...CARD_DINNER, amount: 45_00 });
  const chargeId = await aCharge(company);
  await amend(hr, dinner, { amount: 49_00, splits: [{ categoryId: await categoryNamed(hr, "Other"), amount: split }] });

  await hr.send(UNDO_MATCH, { chargeId });

  expect(await readExpense(hr, dinner, "amount splits { amount }")).toEqual({
    amount: 45_00,
    splits: [{ amount: afterwards }],
  });
});

test("a holder cannot hide a larger charge behind an approved expense", async ({ company }) => {
  const [{ id }] = await approvedExpenses(company, { ...CARD_DINNER, merchant: "", amount: 40_00 });

  const refusal = await refusalOf(
    company.employee.send(CONFIRM_MATCH, { chargeId: await aCharge(company), expenseId: id }),
  );

  expect(refusal.code).toBe("OWN_CHARGE");
});

test("the charge of a voided expense is unexplained again", async ({ company }) => {
  const [dinner] = await approvedExpenses(company, CARD_DINNER);
  await aCharge(company);

  await company.hr.send(VOID_EXPENSE, dinner);

  expect(await cardStatements(company.hr, "unexplained")).toEqual([{ unexplained: 49_00 }]);
});

test("a statement whose expenses are submitted has nothing unexplained", async ({ company }) => {
  await aCharge(company);

  await submitExpense(company.employee, await anExpense(company.employee, CARD_DINNER));

  expect(await cardStatements(company.hr, "total unexplained")).toEqual([{ total: 49_00, unexplained: 0 }]);
});

test("a claim that the card may have paid is held back", async ({ company }) => {
  await approvedExpenses(company, OWN_DINNER);

  await aCharge(company);

  expect(await company.hr.send("{ nextPaymentRun { total heldReports } }")).toEqual({ total: 0, heldReports: 1 });
});

test("a held claim is due once it is found to be another payment", async ({ company }) => {
  const [{ id }] = await approvedExpenses(company, OWN_DINNER);

  await company.hr.send(DISMISS_OFFER, { chargeId: await aCharge(company), expenseId: id });

  expect(await duePayments(company.hr, "amount")).toEqual([{ amount: 49_00 }]);
});

test("nobody releases their own held claim", async ({ company }) => {
  const { id } = await anExpense(company.employee, OWN_DINNER);

  const refusal = await refusalOf(
    company.employee.send(DISMISS_OFFER, { chargeId: await aCharge(company), expenseId: id }),
  );

  expect(refusal.code).toBe("OWN_CHARGE");
});

test("an expense that its holder unmatches and then claims is flagged", async ({ company }) => {
  const { employee } = company;
  const dinner = await anExpense(employee, CARD_DINNER);
  const chargeId = await employee.send(UNDO_MATCH, { chargeId: await aCharge(company) });
  const { revision } = await readExpense(employee, dinner, "revision");

  await anExpense(employee, { ...dinner, editedFrom: revision, paidBy: "employee" });

  expect(await readExpense(employee, dinner, "offeredChargeId")).toEqual({ offeredChargeId: chargeId });
});

test("a reimbursed claim that the card had paid is owed back", async ({ company }) => {
  const [{ id }] = await paidExpenses(company, OWN_DINNER);

  await company.hr.send(CONFIRM_MATCH, { chargeId: await aCharge(company), expenseId: id });

  expect(await company.employee.send("{ myDebt }")).toBe(49_00);
});

test("a claim whose match is undone is due again", async ({ company }) => {
  const [{ id }] = await approvedExpenses(company, OWN_DINNER);
  const chargeId = await company.hr.send(CONFIRM_MATCH, { chargeId: await aCharge(company), expenseId: id });

  await company.hr.send(UNDO_MATCH, { chargeId });

  expect(await duePayments(company.hr, "amount")).toEqual([{ amount: 49_00 }]);
});

test("a claim that a run took back is given back when its statement is deleted", async ({ company }) => {
  const { hr } = company;
  const [{ id }] = await paidExpenses(company, OWN_DINNER);
  await hr.send(CONFIRM_MATCH, { chargeId: await aCharge(company), expenseId: id });
  await payEveryone(hr);
  const [statement] = await cardStatements(hr, "id");

  await hr.send(DELETE_CARD_STATEMENT, statement);

  expect(await duePayments(hr, "corrections owedAfter")).toEqual([{ corrections: 49_00, owedAfter: 0 }]);
});

test("a claim whose match its holder undoes is still held", async ({ company }) => {
  const { employee } = company;
  const dinner = await anExpense(employee, OWN_DINNER);
  const chargeId = await employee.send(CONFIRM_MATCH, { chargeId: await aCharge(company), expenseId: dinner.id });

  await employee.send(UNDO_MATCH, { chargeId });

  expect(await readExpense(employee, dinner, "paidBy offeredChargeId")).toEqual({
    paidBy: "employee",
    offeredChargeId: chargeId,
  });
});

test("nobody gets their own claim back by deleting a statement", async ({ company }) => {
  const { hr, employee } = company;
  const [{ id }] = await approvedExpenses(company, OWN_DINNER);
  await hr.send(CHANGE_ROLE, { id: employee.id, role: "finance" });
  await hr.send(CONFIRM_MATCH, { chargeId: await aCharge({ hr: employee, employee }), expenseId: id });
  const [statement] = await cardStatements(hr, "id");

  expect((await refusalOf(employee.send(DELETE_CARD_STATEMENT, statement))).code).toBe("OWN_CHARGE");
});

test("deleting a statement takes its untouched drafts with it", async ({ company }) => {
  await aCharge(company);
  const [statement] = await cardStatements(company.hr, "id");

  await company.hr.send(DELETE_CARD_STATEMENT, statement);

  expect(await expensesOf(company.employee, "id")).toEqual([]);
});

test("a holder is told at the import, and again a week later", async ({ server, company }) => {
  await company.hr.send("mutation { chooseAreas(areas: [expenses, cards]) }");
  await aCharge(company);

  for (const day of ["05", "08", "09"]) {
    server.setTime(`2027-03-${day}T09:20:00+01:00`);
    await remindHoldersJob.run({ runtime: server.runtime, orgId: company.id }, null);
  }
  await server.runJobs();

  expect(server.mailer.sent.filter(({ subject }) => subject.includes("charges to explain"))).toHaveLength(2);
});
