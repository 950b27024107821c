import { expenseInput } from "@hr/rules/expenses/expense";
import { EXPENSE_GROUPINGS, expenseFilter } from "@hr/rules/expenses/listing";
import { parseInput } from "@hr/rules/input/parse-input";
import { asMember, asQueuedWrite } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { WriteInput } from "../../graphql/common-types.ts";
import { PAGE_ARGUMENT } from "../../graphql/paging.ts";
import { deleteExpense } from "./delete-expense.ts";
import { listRecentExpenses } from "./expense-options.ts";
import { listExpenseGroups, listExpenses, loadExpense } from "./expense-queries.ts";
import { ExpenseFilterType, ExpenseInputType } from "./input-types.ts";
import { saveExpense } from "./save-expense.ts";
import { ExpensePageType, ExpenseType } from "./types.ts";

const GroupingType = builder.enumType("ExpenseGrouping", { values: EXPENSE_GROUPINGS });

const CountedExpenseType = builder.simpleObject("CountedExpense", {
  fields: (t) => ({ id: t.field({ type: "Id" }), amountBase: t.field({ type: "MinorUnits", nullable: true }) }),
});

export const ExpenseGroupType = builder.simpleObject("ExpenseGroup", {
  fields: (t) => ({
    key: t.string({ description: "A month or an id. Empty for expenses with no project, customer or trip." }),
    total: t.field({ type: "MinorUnits" }),
    editable: t.field({
      type: [CountedExpenseType],
      description: "The part of the total that a device may have changed while offline.",
    }),
  }),
});

builder.queryFields((t) => ({
  expenses: t.field({
    type: ExpensePageType,
    description: "The member's own, group by group.",
    args: {
      groupBy: t.arg({ type: GroupingType, defaultValue: "month" }),
      filter: t.arg({ type: ExpenseFilterType, defaultValue: {} }),
      page: t.arg(PAGE_ARGUMENT),
    },
    resolve: (_, { groupBy, filter, page }, request) =>
      asMember(request, (context) =>
        listExpenses(context, { groupBy, filter: parseInput(expenseFilter, filter), page }),
      ),
  }),
  expenseGroups: t.field({
    type: [ExpenseGroupType],
    description: "The totals of `expenses` over all its pages, in the accounting currency.",
    args: {
      groupBy: t.arg({ type: GroupingType, defaultValue: "month" }),
      filter: t.arg({ type: ExpenseFilterType, defaultValue: {} }),
    },
    resolve: (_, { groupBy, filter }, request) =>
      asMember(request, (context) =>
        listExpenseGroups(context, { groupBy, filter: parseInput(expenseFilter, filter) }),
      ),
  }),
  recentExpenses: t.field({
    type: [ExpenseType],
    description: "The member's editable expenses and those of the last three months, the last entered first.",
    resolve: (_, _args, request) => asMember(request, listRecentExpenses),
  }),
  expense: t.field({
    type: ExpenseType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => loadExpense(context, id)),
  }),
}));

builder.mutationFields((t) => ({
  saveExpense: t.field({
    type: "Id",
    args: { write: t.arg({ type: WriteInput }), input: t.arg({ type: ExpenseInputType }) },
    resolve: (_, { write, input }, request) =>
      asQueuedWrite(request, write, (context) => saveExpense(context, parseInput(expenseInput, input), write.id)),
  }),
  deleteExpense: t.field({
    type: "Id",
    args: { write: t.arg({ type: WriteInput }), id: t.arg({ type: "Id" }) },
    resolve: (_, { write, id }, request) => asQueuedWrite(request, write, (context) => deleteExpense(context, id)),
  }),
}));
