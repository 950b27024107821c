// What a person does in the app, as the commands that its screens queue.
import { randomUUID } from "node:crypto";
import { punchCommand } from "@hr/client/features/attendance/commands.ts";
import { saveExpenseCommand } from "@hr/client/features/expenses/commands.ts";
import { attachReceiptCommand } from "@hr/client/features/receipts/commands.ts";
import { entryCommand } from "@hr/client/features/timesheets/commands.ts";
import { PHOTO } from "@hr/testing/receipts";

const NO_LINKS = { category: null, project: null, customer: null, trip: null };
const NO_PRICE = { tableRate: null, perKm: null, amountBase: null };
const PLAIN_WORK = {
  kind: "work",
  billable: false,
  note: "",
  projectName: null,
  tripDestination: null,
  removed: false,
};

export function punch(app, kind: string, date: string, time: string) {
  return app.add(punchCommand, { kind, at: `${date}T${time}:00.000Z` });
}

/** Gives the draft with which to edit the record. An edit that overtook the save before it would be refused. */
async function saveDraft(app, command, fields) {
  const draft = { id: randomUUID(), editedFrom: null, ...fields };
  return { ...draft, editedFrom: await app.add(command, draft) };
}

export function saveExpense(app, expense) {
  return saveDraft(app, saveExpenseCommand, {
    ...NO_LINKS,
    ...NO_PRICE,
    currency: "EUR",
    paidBy: "employee",
    splits: [],
    ...expense,
  });
}

export function saveHours(app, entry) {
  return saveDraft(app, entryCommand, { ...PLAIN_WORK, ...entry });
}

export async function attachPhoto(app, expense) {
  return app.add(attachReceiptCommand, { expenseId: expense.id, file: await app.keepPhoto(PHOTO) });
}
