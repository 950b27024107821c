import { refusalOf } from "@hr/testing/api-user";
import { roundsOf } from "@hr/testing/approvals";
import { anExpense, aSubmittedReport, submitExpense } from "@hr/testing/expenses";
import { anApprovedLeave } from "@hr/testing/leave";
import { noticesOf } from "@hr/testing/notifications";
import { CHANGE_ROLE } from "@hr/testing/people";
import { reportOf } from "@hr/testing/reports";
import { anApprovedTrip } from "@hr/testing/trips";
import { expect } from "vitest";
import { aMember, test as base } from "../fixtures.ts";

const test = base.extend({
  async finance({ server, company }, provide) {
    await provide(await aMember(server, company, "finance"));
  },
});

test("Finance reports on everyone's expenses", async ({ company, finance }) => {
  await submitExpense(company.employee, await anExpense(company.employee, { date: "2027-03-01", amount: 18_40 }));

  expect((await reportOf(finance, { type: "expenses", groupBy: "person" })).figures[0]).toBe(18_40);
});

test.for(["attendance", "leave", "hours"])("Finance cannot report on %s", async (type, { finance }) => {
  expect(await refusalOf(reportOf(finance, { type, groupBy: "person" }))).toMatchObject({ code: "NOT_ALLOWED" });
});

test("Finance reads who approved an expense report", async ({ company, finance }) => {
  const id = await aSubmittedReport(company.employee, [await anExpense(company.employee)]);

  expect(await roundsOf(finance, id)).toHaveLength(1);
});

test("Finance is told of an advance to pay", async ({ company, finance }) => {
  await anApprovedTrip(company, { advance: 100_00 });

  expect(JSON.stringify(await noticesOf(finance))).toContain("has a cash advance to pay");
});

test("an outside accountant is not in payroll", async ({ company, finance }) => {
  const { items } = await company.hr.send(`{ payrollPeople(selection: { month: "2027-03" }) { items { id } } }`);

  expect(items).toHaveLength(5);
  expect(items).not.toContainEqual({ id: finance.id });
});

test("Finance who is employed sees that a colleague is away, but not why", async ({ company }) => {
  const { hr, manager, employee, colleague } = company;
  await hr.send(CHANGE_ROLE, { id: colleague.id, role: "finance" });
  await anApprovedLeave(employee, manager);

  const { items } = await colleague.send(`{ absentPeople(month: "2027-03") { items { absences { categoryName } } } }`);

  expect(items).toEqual([{ absences: [{ categoryName: null }] }]);
});
