import { holidayEditInput, type HolidayEditInput } from "@hr/rules/holidays/inputs";
import { parseInput } from "@hr/rules/input/parse-input";
import type { ReactNode } from "react";
import { COMPANY_WIDE_TIMEOUT_MS } from "../../api/create-api.ts";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { FormSheet } from "../../forms/form-frames.tsx";
import { useEditForm } from "../../forms/use-edit-form.ts";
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
  const editHoliday = useApiMutation(EDIT_HOLIDAY, COMPANY_WIDE_TIMEOUT_MS);

  async function send(edit: HolidayEditInput, revision?: number): Promise<void> {
    await editHoliday({ input: parseInput(holidayEditInput, edit) }, revision);
    onClose();
  }

  const form = useEditForm({
    initial: holiday,
    save: (values, revision) => send({ ...values, removed: false }, revision),
  });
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
