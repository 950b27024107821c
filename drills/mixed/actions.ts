import { addDays } from "@hr/rules/calendar/dates";
import { DECIDE, withdraw } from "@hr/testing/approvals";
import { anExpense, submitExpense, VOID_EXPENSE } from "@hr/testing/expenses";
import { aPatronDay } from "@hr/testing/holidays";
import { importFile } from "@hr/testing/imports";
import { aLeaveRequest, CANCEL_LEAVE } from "@hr/testing/leave";
import { SAVE_PROJECT } from "@hr/testing/organisation";
import { BILL_STATEMENT, draftStatement, UNDO_STATEMENT } from "@hr/testing/recharge";
import {
  amend,
  aRun,
  CANCEL_RUN,
  duePayments,
  MARK_RUN_PAID,
  RECORD_REPAYMENT,
  REOPEN_RUN,
  UNDO_REPAYMENT,
} from "@hr/testing/reimbursements";
import { aTimeEntry, RETURN_WEEK, SUBMIT_WEEK } from "@hr/testing/timesheets";
import { aTripRequest, MARK_ADVANCE_PAID, UNDO_ADVANCE_PAYMENT } from "@hr/testing/trips";
import { MONDAYS, MONTH } from "./firm.ts";

// Each action takes the person who acts, and the firm. The server may refuse any of them.

const today = () => new Date().toLocaleDateString("sv", { timeZone: "Europe/Rome" });
const aWorkday = (dice) => addDays(dice.pick(MONDAYS), dice.below(5));
const anAmount = (dice) => 1_00 + dice.below(200_00);
const ownedBy = (person, records) => records.filter(({ memberId }) => memberId === person.id);

async function claim(person, { books, projects }) {
  const { dice } = person;
  const expense = await anExpense(person, {
    date: aWorkday(dice),
    amount: anAmount(dice),
    prepaid: dice.below(10) === 0,
    tripId: dice.pick([null, ...ownedBy(person, books.trips)])?.id,
    ...(dice.below(2) === 0 && { projectId: dice.pick(projects).id, rechargeable: true }),
  });
  books.expenses.push({ memberId: person.id, expense, reportId: await submitExpense(person, expense) });
}

async function withdrawClaim(person, { books }) {
  const latest = ownedBy(person, books.expenses).at(-1);
  return latest ? withdraw(person, latest.reportId) : NOTHING_TO_DO;
}

async function askForTrip(person, { books }) {
  const [start, advance] = [aWorkday(person.dice), 4 * anAmount(person.dice)];
  const id = await aTripRequest(person, { start, end: start, budget: 1000_00, advance });
  books.trips.push({ id, memberId: person.id, advance, isPaid: false });
}

async function askForLeave(person, { books }) {
  const start = addDays(aWorkday(person.dice), 70);
  books.leaveIds.push(
    await aLeaveRequest(person, { category: "Unpaid", start, end: addDays(start, person.dice.below(4)) }),
  );
}

function typeHours(person, { projects }) {
  const { dice } = person;
  return aTimeEntry(person, {
    date: aWorkday(dice),
    projectId: dice.pick(projects).id,
    minutes: 15 * (1 + dice.below(12)),
    billable: true,
  });
}

function importHours(person, { projects }) {
  const { dice } = person;
  return importFile(
    person,
    "importHours",
    `Date,Project,Hours,Billable\n${aWorkday(dice)},${dice.pick(projects).code},${1 + dice.below(4)},Yes`,
  );
}

function submitWeek(person) {
  return person.send(SUBMIT_WEEK, { weekStart: person.dice.pick(MONDAYS) });
}

/** Decides what waits in the inbox, and gives how much that was. */
export async function decide(person) {
  const { items } = await person.send("{ inbox { items { stepId } } }");
  for (const { stepId } of items) {
    await person.send(DECIDE, {
      stepId,
      decision: person.dice.below(6) === 0 ? "rejected" : "approved",
      comment: "Checked.",
    });
  }
  return items.length;
}

function amendClaim(person, { books }) {
  const chosen = person.dice.pick(books.expenses);
  return chosen ? amend(person, chosen.expense, { amount: anAmount(person.dice) }) : NOTHING_TO_DO;
}

function voidClaim(person, { books }) {
  const chosen = person.dice.pick(books.expenses);
  return chosen ? person.send(VOID_EXPENSE, { id: chosen.expense.id }) : NOTHING_TO_DO;
}

function cancelLeave(person, { books }) {
  const id = person.dice.pick(books.leaveIds);
  return id ? person.send(CANCEL_LEAVE, { id }) : NOTHING_TO_DO;
}

function addHoliday(person, { siteId }) {
  return aPatronDay(person, siteId, addDays(person.dice.pick(MONDAYS), 71));
}

async function returnWeek(person, { employees }) {
  const query = "query ($weekStart: Date!) { timesheetWeek(weekStart: $weekStart) { id } }";
  const { id } = await person.dice.pick(employees).send(query, { weekStart: person.dice.pick(MONDAYS) });
  return id ? person.send(RETURN_WEEK, { id, reason: "Check the project." }) : NOTHING_TO_DO;
}

function moveProject(person, { projects }) {
  const { customerId } = person.dice.pick(projects);
  return person.send(SAVE_PROJECT, { input: { ...person.dice.pick(projects), customerId } });
}

function importPeople(person, { employees }) {
  const first = person.dice.below(10);
  const rows = employees.map(({ name, email }, index) => `${name},${email},${first + index}`);
  return importFile(person, "importPeople", ["Name,E-mail,Payroll number", ...rows].join("\n"));
}

async function payAdvance(person, { books }) {
  const trip = person.dice.pick(books.trips.filter(({ isPaid }) => !isPaid));
  if (!trip) return NOTHING_TO_DO;
  await person.send(MARK_ADVANCE_PAID, { id: trip.id });
  trip.isPaid = true;
}

async function undoAdvance(person, { books }) {
  const trip = person.dice.pick(books.trips.filter(({ isPaid }) => isPaid));
  if (!trip) return NOTHING_TO_DO;
  await person.send(UNDO_ADVANCE_PAYMENT, { id: trip.id });
  trip.isPaid = false;
}

export async function recordRepayment(person, { books }) {
  const debtor = (await duePayments(person, "memberId owedAfter")).find(({ owedAfter }) => owedAfter > 0);
  if (!debtor) return NOTHING_TO_DO;
  const input = { memberId: debtor.memberId, date: today(), amount: Math.ceil(debtor.owedAfter / 3) };
  books.repayments.push({ ...input, id: await person.send(RECORD_REPAYMENT, { input }) });
}

export async function undoRepayment(person, { books }) {
  const latest = books.repayments.at(-1);
  if (!latest) return NOTHING_TO_DO;
  await person.send(UNDO_REPAYMENT, { id: latest.id });
  books.repayments.pop();
}

export async function runsOf(person) {
  return (await person.send("{ paymentRuns(page: { limit: 200 }) { items { id status total } } }")).items;
}

async function changeRun(person, status: string, mutation: string) {
  const run = (await runsOf(person)).find((each) => each.status === status);
  return run ? person.send(mutation, { id: run.id, date: today() }) : NOTHING_TO_DO;
}

const startRun = (person) => aRun(person);
export const payRun = (person) => changeRun(person, "open", MARK_RUN_PAID);
const cancelRun = (person) => changeRun(person, "open", CANCEL_RUN);
const reopenRun = (person) => changeRun(person, "paid", REOPEN_RUN);

export async function bill(person, { books, projects }, { customerId } = person.dice.pick(projects)) {
  const scope = { ...MONTH, customerId };
  const { total } = await draftStatement(person, scope);
  books.statementIds.push(await person.send(BILL_STATEMENT, { scope, total }));
}

function undoBill(person, { books }) {
  const id = books.statementIds.at(-1);
  return id ? person.send(UNDO_STATEMENT, { id }) : NOTHING_TO_DO;
}

export const NOTHING_TO_DO = Symbol("nothing to do");

/** An action that is listed twice is twice as likely. */
export const ACTIONS = {
  employee: [
    claim,
    claim,
    claim,
    withdrawClaim,
    askForTrip,
    askForLeave,
    typeHours,
    typeHours,
    importHours,
    submitWeek,
  ],
  manager: [decide],
  hr: [
    amendClaim,
    amendClaim,
    amendClaim,
    voidClaim,
    cancelLeave,
    addHoliday,
    returnWeek,
    returnWeek,
    moveProject,
    importPeople,
    bill,
    bill,
    undoBill,
  ],
  finance: [
    payAdvance,
    payAdvance,
    payAdvance,
    undoAdvance,
    recordRepayment,
    recordRepayment,
    undoRepayment,
    startRun,
    startRun,
    payRun,
    payRun,
    payRun,
    cancelRun,
    reopenRun,
  ],
};
