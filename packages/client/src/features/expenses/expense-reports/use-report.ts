import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery, type Loading } from "../../../api/use-api-query.ts";
import { EXPENSE } from "../expense.ts";
import { useQueuedExpenses } from "../queued-expenses.ts";

export const EXPENSE_REPORT = graphql(
  `
    query ExpenseReport($id: Id!) {
      record: expenseReport(id: $id) {
        id
        title
        status
        memberId
        memberName
        lines {
          ...Expense
        }
      }
    }
  `,
  [EXPENSE],
);

export type Report = ResultOf<typeof EXPENSE_REPORT>["record"];

/** A report as it will be once the queue has been sent. */
export function useReport(id: string): Loading<Report> {
  const { data, ...query } = useApiQuery(EXPENSE_REPORT, { id });
  const stored = data?.record.lines ?? [];
  const latest = new Map(
    useQueuedExpenses()
      .applyTo(stored)
      .map((line) => [line.id, line]),
  );
  return { ...query, data: data && { ...data.record, lines: stored.flatMap((line) => latest.get(line.id) ?? []) } };
}
