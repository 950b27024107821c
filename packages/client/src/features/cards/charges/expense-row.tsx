import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { Row } from "../../../ui/row.tsx";
import { ExpenseBadge } from "../../expenses/badges.tsx";
import type { Expense } from "../../expenses/expense.ts";
import { useExpenseSummary } from "../../expenses/use-expense-summary.ts";

export function ExpenseRow({ expense }: { expense: Expense }): ReactNode {
  const navigator = useNavigator();
  const summary = useExpenseSummary()(expense);

  return (
    <Row
      {...summary}
      trailing={<ExpenseBadge expense={expense} />}
      onPress={() => navigator.open("expense", { id: expense.id })}
    />
  );
}
