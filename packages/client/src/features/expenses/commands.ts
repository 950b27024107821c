import { expenseFacts, inputOf, untouchedFields } from "@hr/rules/expenses/expense";
import { titleOf } from "@hr/rules/expenses/listing";
import { z } from "zod";
import { graphql } from "../../api/graphql.ts";
import { defineCommand } from "../../sync/command.ts";

const SAVE_EXPENSE = graphql(`
  mutation SaveExpense($write: WriteInput!, $input: ExpenseInput!) {
    saveExpense(write: $write, input: $input)
  }
`);

const DELETE_EXPENSE = graphql(`
  mutation DeleteExpense($write: WriteInput!, $id: Id!) {
    deleteExpense(write: $write, id: $id)
  }
`);

// It carries names and the price too, so that the list can show it before the server has.
const draft = expenseFacts.extend({ id: z.string(), editedFrom: z.string().nullable(), untouched: untouchedFields });
export type Draft = z.output<typeof draft>;

const fromFirstDraft = z
  .looseObject({ prepaid: z.boolean() })
  .transform((first) => ({ ...first, paidBy: first.prepaid ? "prepaid" : "employee" }));

/** A draft as this release or an earlier one has stored it. */
export const storedDraft = z.union([draft, fromFirstDraft.transform((upgraded) => draft.parse(upgraded))]);

export const saveExpenseCommand = defineCommand(
  "saveExpense.2",
  draft,
  (expense) => ({
    send: (api, write) => api.request(SAVE_EXPENSE, { write, input: inputOf(expense) }),
    describe(format) {
      const amount = expense.amount === null ? "" : format.money(expense.amount, expense.currency);
      const facts = [titleOf(expense), amount, format.date(expense.date)].filter(Boolean).join(", ");
      return { en: `Expense: ${facts}`, it: `Spesa: ${facts}` };
    },
    changes: expense.id,
    path: `/expense/${expense.id}`,
  }),
  { "saveExpense.1": fromFirstDraft },
);

export const deleteExpenseCommand = defineCommand("deleteExpense.1", z.object({ id: z.string() }), ({ id }) => ({
  send: (api, write) => api.request(DELETE_EXPENSE, { write, id }),
  describe: () => ({ en: "Deleting an expense", it: "Eliminazione di una spesa" }),
  changes: id,
}));

export const expensesCommands = [saveExpenseCommand, deleteExpenseCommand];
