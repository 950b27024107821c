import { holidayEditInput, type HolidayEditInput } from "@hr/rules/holidays/inputs";
import { parseInput } from "@hr/rules/input/parse-input";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { FormSheet } from "../../forms/form-frames.tsx";
import { useForm } from "../../forms/use-form.ts";
import { useCommonText } from "../../text/common-text.ts";
import { Button } from "../../ui/button.tsx";
import { useHolidaysText } from "./text.ts";

const EDIT_HOLIDAY = graphql(`
  mutation EditImportedHoliday($input: HolidayEditInput!) {
    editImportedHoliday(input: $input)
  }
`);

export function ImportedHolidaySheet({
  holiday,
  onClose,
}: {
  holiday: HolidayEditInput;
  onClose: () => void;
}): ReactNode {
  const t = useHolidaysText();
  const common = useCommonText();
  const editHoliday = useApiMutation(EDIT_HOLIDAY);

  async function send(edit: HolidayEditInput): Promise<void> {
    await editHoliday({ input: parseInput(holidayEditInput, edit) });
    onClose();
  }

  const form = useForm({ initial: holiday, save: (values) => send({ ...values, removed: false }) });
  const remove = <Button kind="danger" label={common("remove")} onPress={() => send({ ...holiday, removed: true })} />;

  return (
    <FormSheet
      title={t("publicHoliday")}
      form={form}
      action={holiday.removed ? t("putBack") : undefined}
      otherActions={!holiday.removed && remove}
      onClose={onClose}
    >
      <form.Field name="name">{(field) => <field.Text label={t("name")} />}</form.Field>
      <form.Field name="date">{(field) => <field.Date label={t("date")} hint={t("editHint")} />}</form.Field>
    </FormSheet>
  );
}
