import type { ReactNode } from "react";
import type { Form } from "../../../forms/use-form.ts";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { useLeaveText } from "../text.ts";
import { useNewLeaveText } from "./text.ts";
import type { LeaveValues } from "./use-leave-form.ts";

/** One day is all day, a half or some hours. Several days may start or end at midday. */
export function PartOfDayFields({ form, byTheHour }: { form: Form<LeaveValues>; byTheHour: boolean }): ReactNode {
  const t = useNewLeaveText();
  const words = useLeaveText();
  const { start, end, part } = form.values;

  if (start !== end) {
    return (
      <Stack gap="none">
        <form.Field name="halfStart">{(field) => <field.Switch label={words("halfStart")} />}</form.Field>
        <form.Field name="halfEnd">{(field) => <field.Switch label={words("halfEnd")} />}</form.Field>
      </Stack>
    );
  }

  const parts = [
    { value: "allDay", label: t("allDay") },
    { value: "morning", label: words("morning") },
    { value: "afternoon", label: words("afternoon") },
    ...(byTheHour ? [{ value: "hours", label: t("hours") }] : []),
  ];
  return (
    <>
      <form.Field name="part">{(field) => <field.Segments label={t("part")} options={parts} />}</form.Field>
      {part === "hours" && (
        <Inline align="flex-start">
          <Stack grow>
            <form.Field name="startTime">{(field) => <field.Time label={t("startTime")} />}</form.Field>
          </Stack>
          <Stack grow>
            <form.Field name="endTime">{(field) => <field.Time label={t("endTime")} />}</form.Field>
          </Stack>
        </Inline>
      )}
    </>
  );
}
