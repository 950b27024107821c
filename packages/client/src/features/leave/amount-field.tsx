import type { LeaveUnit } from "@hr/rules/leave/amounts";
import type { ReactNode } from "react";
import { useBinding } from "../../forms/bound-fields.tsx";
import { DurationField } from "../../ui/fields/duration-field.tsx";
import { TextField } from "../../ui/fields/text-field.tsx";

/** So many days or hours of leave, inside a `form.Field`. */
export function LeaveAmountField({ unit, ...field }: { unit: LeaveUnit; label: string; hint?: string }): ReactNode {
  const binding = useBinding<string>();
  return unit === "hours" ? (
    <DurationField {...field} {...binding} />
  ) : (
    <TextField kind="decimal" {...field} {...binding} />
  );
}
