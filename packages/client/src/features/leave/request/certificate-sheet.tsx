import { parseInput } from "@hr/rules/input/parse-input";
import { certificateInput, type CertificateInput } from "@hr/rules/leave/inputs";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import { useLeaveText } from "../text.ts";
import { useLeaveRequestText } from "./text.ts";

const CORRECT_CERTIFICATE = graphql(`
  mutation CorrectCertificate($id: Id!, $certificate: String!) {
    correctCertificate(id: $id, certificate: $certificate)
  }
`);

export function CertificateSheet({ leave, onClose }: { leave: CertificateInput; onClose: () => void }): ReactNode {
  const t = useLeaveRequestText();
  const words = useLeaveText();
  const correctCertificate = useApiMutation(CORRECT_CERTIFICATE);
  const form = useEditForm({
    initial: leave,
    async save(values, revision) {
      await correctCertificate(parseInput(certificateInput, values), revision);
      onClose();
    },
  });

  return (
    <FormSheet title={t("correctTitle")} form={form} onClose={onClose}>
      <form.Field name="certificate">{(field) => <field.Text kind="code" label={words("certificate")} />}</form.Field>
    </FormSheet>
  );
}
