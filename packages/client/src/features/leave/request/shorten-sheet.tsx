import { parseInput } from "@hr/rules/input/parse-input";
import { shorterLeaveInput, type ShorterLeaveInput } from "@hr/rules/leave/inputs";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useLeaveText } from "../text.ts";
import { useLeaveRequestText } from "./text.ts";

const SHORTEN_LEAVE = graphql(`
  mutation ShortenLeave($input: ShorterLeaveInput!) {
    shortenLeave(input: $input)
  }
`);

export function ShortenSheet({ leave, onClose }: { leave: ShorterLeaveInput; onClose: () => void }): ReactNode {
  const t = useLeaveText();
  const requestText = useLeaveRequestText();
  const shortenLeave = useApiMutation(SHORTEN_LEAVE);
  const form = useForm({
    initial: leave,
    async save(values) {
      await shortenLeave({ input: parseInput(shorterLeaveInput, values) });
      onClose();
    },
  });

  return (
    <FormSheet title={requestText("shortenTitle")} form={form} onClose={onClose}>
      <form.Field name="start">{(field) => <field.Date label={t("start")} />}</form.Field>
      <form.Field name="halfStart">{(field) => <field.Switch label={t("halfStart")} />}</form.Field>
      <form.Field name="end">{(field) => <field.Date label={t("end")} />}</form.Field>
      <form.Field name="halfEnd">{(field) => <field.Switch label={t("halfEnd")} />}</form.Field>
    </FormSheet>
  );
}
