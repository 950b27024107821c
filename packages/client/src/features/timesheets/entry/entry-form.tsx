import { datesOf, weekOf } from "@hr/rules/calendar/dates";
import { Refusal } from "@hr/rules/refusals/refusal";
import { ENTRY_KINDS } from "@hr/rules/timesheets/time-entry";
import { useEffect, type ReactNode } from "react";
import { FormScreen } from "../../../forms/form-frames.tsx";
import { useFailureText } from "../../../refusals/use-failure-text.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { ProjectField, TaskField } from "../line-fields.tsx";
import { useTimesheetsText } from "../text.ts";
import { useEntryForm, type OpenedEntry } from "./use-entry-form.ts";

interface Props {
  entry: OpenedEntry;
  isNew?: boolean;
  onTouched?: () => void;
}

export function EntryForm({ entry, isNew = false, onTouched }: Props): ReactNode {
  const t = useTimesheetsText();
  const common = useCommonText();
  const format = useFormat();
  const failureText = useFailureText();
  const { form, remove } = useEntryForm(entry);
  const refusal = entry.write?.refusal;
  const days = datesOf(weekOf(entry.date)).map((value) => ({ value, label: format.date(value, "longDay") }));
  const kinds = ENTRY_KINDS.map((value) => ({ value, label: t(value) }));

  useEffect(() => {
    if (form.unsaved || form.busy) onTouched?.();
  });

  return (
    <FormScreen form={form} otherActions={!isNew && <Button kind="danger" label={common("remove")} onPress={remove} />}>
      {refusal && <Banner tone="bad" message={failureText(Refusal.from(refusal))} />}
      <form.Field name="hours">
        {(field) => <field.Duration label={t("hours")} hint={t("hoursHint")} onSubmit={form.submit} />}
      </form.Field>
      <form.Field name="project">{() => <ProjectField form={form} />}</form.Field>
      <form.Field name="task">{() => <TaskField project={form.values.project} />}</form.Field>
      <form.Field name="billable">{(field) => <field.Switch label={t("billable")} />}</form.Field>
      <form.Field name="date">
        {(field) => (isNew ? <field.Date label={t("date")} /> : <field.Select label={t("day")} options={days} />)}
      </form.Field>
      <form.Field name="kind">{(field) => <field.Segments label={t("kind")} options={kinds} />}</form.Field>
      {entry.tripId !== null && (
        <form.Field name="onTrip">
          {(field) => <field.Switch label={t("onTrip")} hint={entry.tripDestination ?? undefined} />}
        </form.Field>
      )}
      <form.Field name="note">{(field) => <field.Text kind="note" label={t("note")} />}</form.Field>
    </FormScreen>
  );
}
