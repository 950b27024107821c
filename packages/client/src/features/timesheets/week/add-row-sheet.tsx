import { checkBillable, ENTRY_KINDS, type EntryKind } from "@hr/rules/timesheets/time-entry";
import type { ReactNode } from "react";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { chosenLine, ProjectField, TaskField, type LineChoices } from "../line-fields.tsx";
import { lineOf, type Line } from "../lines.ts";
import { useTimesheetsText } from "../text.ts";

interface Values extends LineChoices {
  billable: boolean;
  kind: EntryKind;
}

export function AddRowSheet({ onAdd, onClose }: { onAdd: (line: Line) => void; onClose: () => void }): ReactNode {
  const t = useTimesheetsText();
  const kinds = ENTRY_KINDS.map((value) => ({ value, label: t(value) }));
  const form = useForm<Values>({
    initial: { project: null, task: null, billable: false, kind: "work" },
    async save({ billable, kind, ...choices }) {
      const line = lineOf({ ...chosenLine(choices), billable, kind });
      checkBillable(line);
      onAdd(line);
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={t("addRow")} action={t("add")} onClose={onClose}>
      <form.Field name="project">{() => <ProjectField form={form} />}</form.Field>
      <form.Field name="task">{() => <TaskField project={form.values.project} />}</form.Field>
      <form.Field name="billable">{(field) => <field.Switch label={t("billable")} />}</form.Field>
      <form.Field name="kind">{(field) => <field.Segments label={t("kind")} options={kinds} />}</form.Field>
    </FormSheet>
  );
}
