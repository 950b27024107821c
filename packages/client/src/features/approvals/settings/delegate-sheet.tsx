import { delegationInput } from "@hr/rules/approvals/delegation";
import { addDays, type Period } from "@hr/rules/calendar/dates";
import { parseInput } from "@hr/rules/input/parse-input";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import type { Choice } from "../../../ui/fields/lookup-field.tsx";
import { colleagueLookup } from "../../people/lookups.ts";
import { useSettingsText } from "./text.ts";

const NAME_DELEGATE = graphql(`
  mutation NameDelegate($input: DelegationInput!) {
    nameDelegate(input: $input)
  }
`);

export function DelegateSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useSettingsText();
  const today = useToday();
  const nameDelegate = useApiMutation(NAME_DELEGATE);
  const form = useForm<Period & { delegateId: Choice | null }>({
    initial: { delegateId: null, start: today, end: addDays(today, 7) },
    async save(values) {
      await nameDelegate({ input: parseInput(delegationInput, { ...values, delegateId: values.delegateId?.id }) });
      onClose();
    },
  });

  return (
    <FormSheet title={t("nameDelegate")} form={form} onClose={onClose}>
      <form.Field name="delegateId">
        {(field) => <field.Lookup label={t("delegate")} lookup={colleagueLookup} />}
      </form.Field>
      <form.Field name="start">{(field) => <field.Date label={t("start")} />}</form.Field>
      <form.Field name="end">{(field) => <field.Date label={t("end")} />}</form.Field>
    </FormSheet>
  );
}
