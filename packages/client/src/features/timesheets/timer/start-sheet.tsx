import type { ReactNode } from "react";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { chosenLine, ProjectField, TaskField, type LineChoices } from "../line-fields.tsx";
import { lineOf, type Line } from "../lines.ts";
import { useTimesheetsText } from "../text.ts";
import { useTimerText } from "./text.ts";

interface Props {
  onStart: (line: Line) => Promise<void>;
  onClose: () => void;
}

export function StartSheet({ onStart, onClose }: Props): ReactNode {
  const t = useTimerText();
  const words = useTimesheetsText();
  const form = useForm<LineChoices & { billable: boolean }>({
    initial: { project: null, task: null, billable: false },
    async save({ billable, ...choices }) {
      await onStart(lineOf({ ...chosenLine(choices), billable }));
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={t("startTimer")} action={t("start")} onClose={onClose}>
      <form.Field name="project">{() => <ProjectField form={form} />}</form.Field>
      <form.Field name="task">{() => <TaskField project={form.values.project} />}</form.Field>
      <form.Field name="billable">{(field) => <field.Switch label={words("billable")} />}</form.Field>
    </FormSheet>
  );
}
