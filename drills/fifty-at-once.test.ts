import { SEND_CODE, WITH_CODE } from "@hr/testing/accounts";
import { apiUser } from "@hr/testing/api-user";
import { DECIDE, stepOf } from "@hr/testing/approvals";
import { anExpense, readExpense, submitExpense } from "@hr/testing/expenses";
import { absenceCategoryId, giveCareLeave, leaveOf, REQUEST_LEAVE } from "@hr/testing/leave";
import {
  anOpenRun,
  approvedExpenses,
  CANCEL_RUN,
  MARK_RUN_PAID,
  NEW_RUN,
  setUpPayments,
  START_RUN,
} from "@hr/testing/reimbursements";
import { expect } from "vitest";
import { testWithTwoServers as test } from "./rig/fixtures.ts";

const inRotation = (choices, index: number) => choices[index % choices.length];

/** Makes the calls in rotation, 25 times on each server, all at once. A call is `[person, mutation, variables]`. */
async function fiftyAtOnce(servers, calls) {
  const accepted = [];
  const refusals = {};
  async function attempt(server, [person, mutation, variables]) {
    try {
      accepted.push({ mutation, variables, answer: await apiUser(server.url, person).send(mutation, variables) });
    } catch ({ code }) {
      refusals[code] = (refusals[code] ?? 0) + 1;
    }
  }
  await Promise.all(
    servers.flatMap((server, offset) =>
      Array.from({ length: 25 }, (_, index) => attempt(server, inRotation(calls, offset * 25 + index))),
    ),
  );
  return { accepted, refusals };
}

/** Italy has no public holiday in July. */
function weekdaysOfNextJuly() {
  const year = new Date().getUTCFullYear() + 1;
  return Array.from({ length: 31 }, (_, index) => new Date(Date.UTC(year, 6, index + 1)))
    .filter((day) => day.getUTCDay() >= 1 && day.getUTCDay() <= 5)
    .map((day) => day.toISOString().slice(0, 10));
}

test("of fifty requests on a balance of three days, three are booked", async ({
  servers,
  company: { hr, employee },
}) => {
  // Care leave is three days a month, and none is carried over.
  await giveCareLeave(hr, employee, new Date().getUTCFullYear() + 1);
  const categoryId = await absenceCategoryId(employee, "L.104");

  const { accepted, refusals } = await fiftyAtOnce(
    servers,
    weekdaysOfNextJuly().map((day) => [employee, REQUEST_LEAVE, { input: { categoryId, start: day, end: day } }]),
  );

  expect(accepted).toHaveLength(3);
  expect(refusals.LEAVE_DAYS_OVERDRAWN + refusals.LEAVE_OVERLAPS).toBe(47);
  expect((await leaveOf(employee)).map(({ id }) => id).sort()).toEqual(accepted.map(({ answer }) => answer).sort());
});

test("of fifty decisions on one request, one counts", async ({ servers, company: { employee, manager, hr } }) => {
  const expense = await anExpense(employee, { date: "2026-11-02" });
  const stepId = await stepOf(manager, await submitExpense(employee, expense));

  const { accepted, refusals } = await fiftyAtOnce(servers, [
    [manager, DECIDE, { stepId, decision: "approved" }],
    [hr, DECIDE, { stepId, decision: "rejected", comment: "Not ours." }],
  ]);

  expect(refusals).toEqual({ ALREADY_DECIDED: 49 });
  expect(await readExpense(employee, expense, "status")).toEqual({ status: accepted[0].variables.decision });
});

test("of fifty sign-ins with one code, one gets in", async ({ servers, database, installation }) => {
  const email = "newcomer@example.com";
  await apiUser(installation.url).send(SEND_CODE, { email });
  const code = installation.mail.lastCodeTo({ email });

  const { refusals } = await fiftyAtOnce(servers, [[{}, WITH_CODE, { email, code }]]);

  expect(refusals).toEqual({ CODE_EXPIRED: 49 });
  expect(
    await database.rows("select from sessions join accounts on accounts.id = account_id where email = $1", email),
  ).toHaveLength(1);
});

test("of fifty wrong tries at one code, five are looked at", async ({ servers, installation }) => {
  const email = "mistyped@example.com";
  await apiUser(installation.url).send(SEND_CODE, { email });
  const code = installation.mail.lastCodeTo({ email }) === "000000" ? "111111" : "000000";

  const { refusals } = await fiftyAtOnce(servers, [[{}, WITH_CODE, { email, code }]]);

  expect(refusals).toEqual({ WRONG_CODE: 5, CODE_EXPIRED: 45 });
});

test("of fifty starts of a payment run, one takes the expense", async ({ servers, database, company }) => {
  await setUpPayments(company);
  await approvedExpenses(company, { amount: 18_40 });

  const { accepted, refusals } = await fiftyAtOnce(servers, [[company.hr, START_RUN, { input: NEW_RUN }]]);

  expect(refusals).toEqual({ NOTHING_TO_PAY: 49 });
  expect(await database.rows("select run_id, amount from payments where org_id = $1", company.id)).toEqual([
    { run_id: accepted[0].answer, amount: 18_40 },
  ]);
});

test("of fifty attempts to pay or cancel one run, one ends it", async ({ servers, database, company }) => {
  const id = await anOpenRun(company);

  const { accepted, refusals } = await fiftyAtOnce(servers, [
    [company.hr, MARK_RUN_PAID, { id }],
    [company.hr, CANCEL_RUN, { id }],
  ]);

  expect(refusals).toEqual({ RUN_HAS_ENDED: 49 });
  expect(await database.rows("select status from expenses where org_id = $1", company.id)).toEqual([
    { status: accepted[0].mutation === MARK_RUN_PAID ? "reimbursed" : "approved" },
  ]);
});
