import { formatDuration } from "@hr/rules/calendar/format-dates";
import { parseDuration } from "@hr/rules/input/typed-duration";
import { orRefusal } from "@hr/rules/refusals/or-refusal";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { ReactNode } from "react";
import { TextField, type TextFieldProps } from "./text-field.tsx";

export type DurationFieldProps = Omit<TextFieldProps, "kind">;

/** A length of time as text, for `parseDuration`. It shows how the text is read. */
export function DurationField({ hint, ...field }: DurationFieldProps): ReactNode {
  const minutes = orRefusal(() => parseDuration(field.value, field.label));
  const reading = minutes instanceof Refusal ? null : formatDuration(minutes);
  return <TextField {...field} kind="figure" hint={[reading, hint].filter(Boolean).join(" · ") || undefined} />;
}
