import { sumOf } from "@hr/rules/sum";
import { withApiUsers } from "@hr/testing/api-user";
import { leaveOf } from "@hr/testing/leave";
import { approvedExpenses, duePayments, paymentsOfRun } from "@hr/testing/reimbursements";
import { readStatement } from "@hr/testing/trips";
import { expect } from "vitest";
import {
  ACTIONS,
  bill,
  decide,
  NOTHING_TO_DO,
  payRun,
  recordRepayment,
  runsOf,
  undoRepayment,
} from "./mixed/actions.ts";
import { aFirm, MONTH } from "./mixed/firm.ts";
import { test as base } from "./rig/fixtures.ts";

const ROUNDS = 150;

/** In each round all twenty act at once. Then whatever still waits is decided, paid and billed. */
async function play(firm) {
  const { employees, manager, hr, finance, projects } = firm;
  const cast = [
    ...employees.map((each) => [each, ACTIONS.employee]),
    [manager, ACTIONS.manager],
    [hr, ACTIONS.hr],
    [finance, ACTIONS.finance],
  ];
  const accepted = new Set();
  const faults = [];

  async function act(person, action, ...more) {
    try {
      if ((await action(person, firm, ...more)) !== NOTHING_TO_DO) accepted.add(action);
    } catch (error) {
      if (!error.code || error.code === "SERVER_FAULT") faults.push(`${action.name}: ${error.message}`);
    }
  }

  // By chance alone, hardly anyone comes to owe money.
  await approvedExpenses({ employee: employees[0], manager }, { date: MONTH.start, amount: -900_00 });
  await act(finance, recordRepayment);
  await act(finance, undoRepayment);

  for (let round = 0; round < ROUNDS; round++) {
    await Promise.all(cast.map(([person, actions]) => act(person, person.dice.pick(actions))));
  }
  while ((await decide(manager)) > 0);
  while ((await payRun(finance)) !== NOTHING_TO_DO);
  for (const project of projects) await act(hr, bill, project);
  return { ...firm, accepted, faults };
}

const test = base.extend("firm", { scope: "file", auto: true }, async ({ database, installation }) => {
  await installation.startServer();
  const company = withApiUsers(installation.url, await database.createCompany());
  return play(await aFirm({ database, installation, company }));
});

const APPROVED = "status in ('approved', 'reimbursed')";

test("every kind of action was accepted at some time, and none met a server fault", ({ firm }) => {
  const neverAccepted = Object.values(ACTIONS)
    .flat()
    .filter((action) => !firm.accepted.has(action));

  expect({ neverAccepted, faults: firm.faults }).toEqual({ neverAccepted: [], faults: [] });
});

test("a request whose reply was lost exists once", async ({ firm: { books }, database }) => {
  const idsIn = async (table: string) => new Set((await database.rows(`select id from ${table}`)).map(({ id }) => id));

  expect(await idsIn("trips")).toEqual(new Set(books.trips.map(({ id }) => id)));
  expect(await idsIn("leave_requests")).toEqual(new Set(books.leaveIds));
});

test("for each person, paid plus due equals approved less advances", async ({
  firm: { books, employees, finance },
  database,
}) => {
  const paidRuns = (await runsOf(finance)).filter(({ status }) => status === "paid");
  const paid = await Promise.all(paidRuns.map(({ id }) => paymentsOfRun(finance, id, "memberId amount")));
  const due = await duePayments(finance, "memberId amount owedAfter");
  const approved = await database.rows(
    `select member_id as "memberId", amount_base as amount from expenses where ${APPROVED} and paid_by = 'employee'`,
  );

  for (const { id } of employees) {
    const sum = (records, field = "amount") => sumOf(records, (record) => (record.memberId === id ? record[field] : 0));
    const advances =
      sum(
        books.trips.filter(({ isPaid }) => isPaid),
        "advance",
      ) - sum(books.repayments);

    expect(sum(paid.flat()) + sum(due) - sum(due, "owedAfter")).toBe(sum(approved) - advances);
  }
});

test("each expense stands billed once, to its own customer", async ({ database }) => {
  const billed = await database.rows(`
    select expense_id as id, line.customer_id, sum(amount)::bigint as amount
    from billed_lines as line join billed_statements on id = statement_id
    where undone_at is null group by 1, 2 having sum(amount) <> 0 order by 1
  `);

  expect(billed).toEqual(
    await database.rows(`
      select id, customer_id, amount_base as amount from expenses
      where ${APPROVED} and rechargeable and paid_by <> 'prepaid' and not voided order by 1
    `),
  );
});

test("each approved hour stands billed once", async ({ database }) => {
  const ofApprovedWeeks = (hours: string) =>
    database.rows(`
      select member_id, project_id, date, sum(minutes)::int from (${hours}) as hours
      where (member_id, date_trunc('week', date)::date) in (select member_id, week_start from timesheet_weeks where status = 'approved')
      group by 1, 2, 3 having sum(minutes) <> 0 order by 1, 2, 3
    `);

  const billed = await ofApprovedWeeks(
    "select hours.* from billed_hours as hours join billed_statements on id = statement_id where undone_at is null",
  );

  expect(billed).not.toEqual([]);
  expect(billed).toEqual(await ofApprovedWeeks("select * from time_entries where billable"));
});

test("each approved report's request is headed by the sum of its lines", async ({ firm: { hr }, database }) => {
  const reports = await database.rows(
    `select report_id as id, sum(amount_base)::bigint as total from expenses where ${APPROVED} group by 1`,
  );

  for (const { id, total } of reports) {
    const { rounds } = await hr.send("query ($id: Id!) { approvalHistory(subjectId: $id) { rounds { amount } } }", {
      id,
    });
    expect(rounds[0].amount).toBe(total);
  }
});

test("each trip's statement agrees with its expenses and its advance", async ({ firm: { books, hr }, database }) => {
  for (const { id, advance, isPaid } of books.trips) {
    const [{ own }] = await database.rows(
      `select coalesce(sum(amount_base), 0)::bigint as own from expenses where trip_id = $1 and ${APPROVED} and paid_by = 'employee'`,
      id,
    );
    const { balance, settled, notYetApproved } = await readStatement(hr, id, "balance settled notYetApproved");

    expect(settled + balance - notYetApproved).toBe(own - (isPaid ? advance : 0));
  }
});

test("each approved leave's request shows the days that it counts", async ({ firm: { employees } }) => {
  for (const employee of employees) {
    for (const { id, counted } of (await leaveOf(employee)).filter(({ status }) => status === "approved")) {
      const { rounds } = await employee.send(
        "query ($id: Id!) { approvalHistory(subjectId: $id) { rounds { days } } }",
        { id },
      );
      expect(rounds[0].days).toBe(counted);
    }
  }
});

test("everyone sees the debt that Finance sees", async ({ firm: { employees, finance } }) => {
  const due = await duePayments(finance, "memberId owedAfter");

  for (const employee of employees) {
    expect(await employee.send("{ myDebt }")).toBe(
      due.find(({ memberId }) => memberId === employee.id)?.owedAfter ?? 0,
    );
  }
});
