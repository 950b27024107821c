import { parseInput } from "@hr/rules/input/parse-input";
import { documentInput } from "@hr/rules/payroll/inputs";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { Button } from "../../../ui/button.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { useDocumentsText } from "./text.ts";
import type { Documents, EditedDocument } from "./use-documents.ts";

interface Props {
  edited: EditedDocument;
  documents: Documents;
  onClose: () => void;
}

export function DocumentSheet({ edited, documents, onClose }: Props): ReactNode {
  const t = useDocumentsText();
  const common = useCommonText();
  const confirm = useConfirm();
  const storedId = "id" in edited ? edited.id : null;
  const form = useEditForm({
    initial: { title: edited.title, sharedWithPayroll: edited.sharedWithPayroll },
    isNew: "uploadId" in edited,
    async save(values, revision) {
      await documents.save(edited, parseInput(documentInput, values), revision);
      onClose();
    },
  });

  async function askToDelete(id: string): Promise<void> {
    const question = { title: t("deleteTitle"), message: t("deleteMessage"), action: common("deleteForGood") };
    if (await confirm({ ...question, destructive: true })) await documents.delete(id).then(onClose);
  }

  return (
    <FormSheet
      form={form}
      title={edited.fileName}
      otherActions={
        storedId !== null && <Button kind="danger" label={common("delete")} onPress={() => askToDelete(storedId)} />
      }
      onClose={onClose}
    >
      <form.Field name="title">{(field) => <field.Text label={t("title")} />}</form.Field>
      <form.Field name="sharedWithPayroll">
        {(field) => <field.Switch label={t("share")} hint={t("shareHint")} />}
      </form.Field>
      {storedId !== null && (
        <Button kind="secondary" icon={Download} label={t("download")} onPress={() => documents.download(storedId)} />
      )}
    </FormSheet>
  );
}
