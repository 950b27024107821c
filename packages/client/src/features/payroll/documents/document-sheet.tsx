import { parseInput } from "@hr/rules/input/parse-input";
import { documentInput, type DocumentInput } from "@hr/rules/payroll/inputs";
import type { ReactNode } from "react";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useDocumentsText } from "./text.ts";
import type { EditedDocument } from "./use-documents.ts";

interface Props {
  edited: EditedDocument;
  otherActions: ReactNode;
  onSave: (input: DocumentInput) => Promise<unknown>;
  onClose: () => void;
}

export function DocumentSheet({ edited, otherActions, onSave, onClose }: Props): ReactNode {
  const t = useDocumentsText();
  const form = useForm({
    initial: { title: edited.title, sharedWithPayroll: edited.sharedWithPayroll },
    async save(values) {
      await onSave(parseInput(documentInput, values));
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={edited.fileName} otherActions={otherActions} onClose={onClose}>
      <form.Field name="title">{(field) => <field.Text label={t("title")} />}</form.Field>
      <form.Field name="sharedWithPayroll">
        {(field) => <field.Switch label={t("share")} hint={t("shareHint")} />}
      </form.Field>
    </FormSheet>
  );
}
