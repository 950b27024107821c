import { z } from "zod";
import { dateField, idField, noteField } from "../input/fields.ts";
import { Refusal } from "../refusals/refusal.ts";

export const ENTRY_KINDS = ["work", "travel"] as const;

export const timeEntryInput = z.object({
  id: idField,
  editedFrom: idField.nullable().default(null),
  date: dateField,
  projectId: idField.nullable().default(null),
  minutes: z.int().min(0),
  billable: z.boolean(),
  kind: z.enum(ENTRY_KINDS),
  note: noteField,
});
export type TimeEntryInput = z.output<typeof timeEntryInput>;

export function checkTimeEntry(entry: TimeEntryInput, otherMinutesThatDay: number): void {
  if (entry.minutes % 15 !== 0) throw new Refusal("NOT_QUARTER_HOURS", { field: "minutes" });
  if (entry.minutes + otherMinutesThatDay > 24 * 60) throw new Refusal("DAY_OVER_24_HOURS", { field: "minutes" });
  if (entry.billable && entry.projectId === null) throw new Refusal("BILLABLE_NEEDS_PROJECT", { field: "projectId" });
}
