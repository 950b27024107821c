import { parseInput } from "@hr/rules/input/parse-input";
import { namedRecordInput } from "@hr/rules/organisation/inputs";
import type { ReactNode } from "react";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import type { Choice } from "../../../ui/fields/lookup-field.tsx";
import { SAVE_CUSTOMER } from "./save-customer.ts";
import { useCustomersText } from "./text.ts";

interface Props {
  onAdded: (customer: Choice) => void;
  onClose: () => void;
}

export function NewCustomerSheet({ onAdded, onClose }: Props): ReactNode {
  const t = useCustomersText();
  const saveCustomer = useApiMutation(SAVE_CUSTOMER);
  const form = useForm({
    initial: { name: "" },
    async save({ name }) {
      const input = parseInput(namedRecordInput, { name, active: true });
      const { saveCustomer: id } = await saveCustomer({ input });
      onAdded({ id, name: input.name });
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={t("new")} action={t("add")} onClose={onClose}>
      <form.Field name="name">
        {(field) => <field.Text kind="name" label={t("name")} autoFocus onSubmit={form.submit} />}
      </form.Field>
    </FormSheet>
  );
}
