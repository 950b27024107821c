import { refusalOf } from "@hr/testing/api-user";
import { readExpense } from "@hr/testing/expenses";
import { auditOf } from "@hr/testing/organisation";
import { CHANGE_ROLE } from "@hr/testing/people";
import {
  amend,
  anOpenRun,
  approvedExpenses,
  CANCEL_RUN,
  CORRECT_RUN_DATE,
  duePayments,
  MARK_RUN_PAID,
  payEveryone,
  REOPEN_RUN,
  setUpPayments,
} from "@hr/testing/reimbursements";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

/** A run has paid the employee 50.00. */
async function aPaidRun(company) {
  await setUpPayments(company);
  const [expense] = await approvedExpenses(company, { amount: 50_00 });
  return { expense, id: await payEveryone(company.hr) };
}

test("a run cannot have been paid a year before its expenses", async ({ company }) => {
  const paying = company.hr.send(MARK_RUN_PAID, { id: await anOpenRun(company), date: "2026-03-01" });

  expect(await refusalOf(paying)).toMatchObject({ code: "PAYMENT_DATE_TOO_EARLY", values: { day: "2026-11-02" } });
});

test("the employee sees a run's corrected date", async ({ company }) => {
  const { id } = await aPaidRun(company);

  await company.hr.send(CORRECT_RUN_DATE, { id, date: "2027-02-26" });

  expect(await company.employee.send("{ myPayments { items { date } } }")).toEqual({ items: [{ date: "2027-02-26" }] });
});

test("the expenses of a reopened run are approved again", async ({ company }) => {
  const { id, expense } = await aPaidRun(company);

  await company.hr.send(REOPEN_RUN, { id });

  expect(await readExpense(company.employee, expense, "status")).toEqual({ status: "approved" });
});

test("reopening a run is audited with its reason", async ({ company }) => {
  const { id } = await aPaidRun(company);

  await company.hr.send(REOPEN_RUN, { id });

  const [{ changes }] = await auditOf(company.hr, "as not paid");
  expect(changes).toContainEqual({ label: "Reason", before: null, after: "The bank refused the file." });
});

test("an expense lowered after its run is due once when that run is reopened and cancelled", async ({ company }) => {
  const { id, expense } = await aPaidRun(company);
  await amend(company.hr, expense, { amount: 45_00 });

  await company.hr.send(REOPEN_RUN, { id });
  await company.hr.send(CANCEL_RUN, { id });

  expect(await duePayments(company.hr, "corrections amount")).toEqual([{ corrections: 0, amount: 45_00 }]);
});

test("a run cannot be reopened once a later one has any of its people", async ({ company }) => {
  const { id } = await aPaidRun(company);
  await anOpenRun(company);

  expect(await refusalOf(company.hr.send(REOPEN_RUN, { id }))).toMatchObject({
    code: "RUN_FOLLOWED",
    values: { number: 2 },
  });
});

test("nobody both reopens and cancels a run that paid them", async ({ company }) => {
  const { hr, employee } = company;
  const { id } = await aPaidRun(company);
  await hr.send(CHANGE_ROLE, { id: employee.id, role: "hr" });

  await employee.send(REOPEN_RUN, { id });

  expect(await refusalOf(employee.send(CANCEL_RUN, { id }))).toMatchObject({ code: "RUN_PAYS_ITS_REOPENER" });
});
