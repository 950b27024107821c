import { parseInput } from "@hr/rules/input/parse-input";
import { undoInput } from "@hr/rules/recharge/statement";
import { useState, type ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { FormSheet } from "../../forms/form-frames.tsx";
import { useForm } from "../../forms/use-form.ts";
import { Button } from "../../ui/button.tsx";
import { useRechargeText } from "./text.ts";

const UNDO_STATEMENT = graphql(`
  mutation UndoStatement($id: Id!, $reason: String!) {
    undoStatement(id: $id, reason: $reason)
  }
`);

export function UndoButton({ id }: { id: string }): ReactNode {
  const t = useRechargeText();
  const [undoing, setUndoing] = useState(false);
  return (
    <>
      <Button kind="secondary" label={t("undo")} onPress={() => setUndoing(true)} />
      {undoing && <UndoSheet id={id} onClose={() => setUndoing(false)} />}
    </>
  );
}

function UndoSheet({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const t = useRechargeText();
  const undo = useApiMutation(UNDO_STATEMENT);
  const form = useForm({
    initial: { reason: "" },
    async save(values) {
      await undo({ id, ...parseInput(undoInput, values) });
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={t("undo")} action={t("confirm")} onClose={onClose}>
      <form.Field name="reason">{(field) => <field.Text label={t("reason")} hint={t("undoHint")} />}</form.Field>
    </FormSheet>
  );
}
