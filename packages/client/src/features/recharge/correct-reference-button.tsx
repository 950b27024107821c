import { parseInput } from "@hr/rules/input/parse-input";
import { referenceInput } from "@hr/rules/recharge/statement";
import { useState, type ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { FormSheet } from "../../forms/form-frames.tsx";
import { useEditForm } from "../../forms/use-edit-form.ts";
import { Button } from "../../ui/button.tsx";
import { useRechargeText } from "./text.ts";

const CORRECT_REFERENCE = graphql(`
  mutation CorrectInvoiceReference($id: Id!, $invoiceReference: String!) {
    correctInvoiceReference(id: $id, invoiceReference: $invoiceReference)
  }
`);

interface Props {
  id: string;
  invoiceReference: string;
}

export function CorrectReferenceButton(statement: Props): ReactNode {
  const t = useRechargeText();
  const [correcting, setCorrecting] = useState(false);
  return (
    <>
      <Button kind="secondary" label={t("correctReference")} onPress={() => setCorrecting(true)} />
      {correcting && <ReferenceSheet {...statement} onClose={() => setCorrecting(false)} />}
    </>
  );
}

function ReferenceSheet({ id, invoiceReference, onClose }: Props & { onClose: () => void }): ReactNode {
  const t = useRechargeText();
  const correct = useApiMutation(CORRECT_REFERENCE);
  const form = useEditForm({
    initial: { invoiceReference },
    async save(values, revision) {
      await correct({ id, ...parseInput(referenceInput, values) }, revision);
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={t("correctReference")} action={t("confirm")} onClose={onClose}>
      <form.Field name="invoiceReference">
        {(field) => <field.Text kind="code" label={t("invoiceReference")} />}
      </form.Field>
    </FormSheet>
  );
}
