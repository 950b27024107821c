import { formatDuration } from "@hr/rules/calendar/format-dates";
import { parseDuration } from "@hr/rules/input/typed-duration";
import { orRefusal } from "@hr/rules/refusals/or-refusal";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { ReactNode } from "react";
import { TextField, type TextFieldProps } from "./text-field.tsx";

export type DurationFieldProps = Omit<TextFieldProps, "kind">;

/** How typed text is read, or null if it cannot be. */
export function durationReading(text: string): string | null {
  const minutes = orRefusal(() => parseDuration(text, "duration"));
  return minutes instanceof Refusal ? null : formatDuration(minutes);
}

/** A length of time as text, for `parseDuration`. It shows how the text is read. */
export function DurationField({ hint, ...field }: DurationFieldProps): ReactNode {
  const reading = durationReading(field.value);
  return <TextField {...field} kind="figure" hint={[reading, hint].filter(Boolean).join(" · ") || undefined} />;
}
