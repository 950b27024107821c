import type { ReactNode } from "react";
import { Stack } from "../../../ui/layout/stack.tsx";
import { Text } from "../../../ui/text.tsx";
import { ExpenseBadge } from "../badges.tsx";
import type { Expense } from "../expense.ts";
import { useExpenseSummary } from "../use-expense-summary.ts";

export function ExpenseHeading({ expense, footnote }: { expense: Expense; footnote?: string }): ReactNode {
  const { title, subtitle, value } = useExpenseSummary()(expense);
  return (
    <Stack gap="xs" align="center">
      <Text variant="figure">{value}</Text>
      <Text variant="strong" align="center">
        {title}
      </Text>
      <Text variant="small" colour="muted" align="center">
        {footnote ? `${subtitle}. ${footnote}` : subtitle}
      </Text>
      <ExpenseBadge expense={expense} />
    </Stack>
  );
}
