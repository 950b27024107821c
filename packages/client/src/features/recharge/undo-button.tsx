import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { ReasonButton } from "../expenses/corrections/reason-sheet.tsx";
import { useRechargeText } from "./text.ts";

const UNDO_STATEMENT = graphql(`
  mutation UndoStatement($id: Id!, $reason: String!) {
    undoStatement(id: $id, reason: $reason)
  }
`);

export function UndoButton({ id }: { id: string }): ReactNode {
  const t = useRechargeText();
  const undo = useApiMutation(UNDO_STATEMENT);
  return (
    <ReasonButton
      kind="secondary"
      title={t("undo")}
      message={t("undoHint")}
      onConfirm={(reason) => undo({ id, reason })}
    />
  );
}
