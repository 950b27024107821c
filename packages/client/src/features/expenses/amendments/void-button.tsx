import { refusalToVoid } from "@hr/rules/expenses/amendments";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useAccessTo } from "../../../session/use-access.ts";
import { ReasonButton } from "../corrections/reason-sheet.tsx";
import type { Expense } from "../expense.ts";
import { useAmendmentText } from "./text.ts";

const VOID_EXPENSE = graphql(`
  mutation VoidExpense($id: Id!, $reason: String!) {
    voidExpense(id: $id, reason: $reason)
  }
`);

/** Draws nothing for a member who may not void the expense. */
export function VoidButton({ expense }: { expense: Expense }): ReactNode {
  const t = useAmendmentText();
  const voidExpense = useApiMutation(VOID_EXPENSE);
  if (refusalToVoid(expense, useAccessTo(expense))) return null;

  return (
    <ReasonButton
      kind="danger"
      title={t("void")}
      message={t("voidHint")}
      onConfirm={(reason) => voidExpense({ id: expense.id, reason })}
    />
  );
}
