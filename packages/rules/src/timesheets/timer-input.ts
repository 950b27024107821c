import { z } from "zod";
import { dateField, idField } from "../input/fields.ts";

const workLine = z.object({
  projectId: idField.nullable().default(null),
  taskId: idField.nullable().default(null),
  billable: z.boolean(),
});

export const timerStartInput = workLine.extend({ id: idField });
export type TimerStartInput = z.output<typeof timerStartInput>;

/** What the person says to book, in place of what the timer measured. */
export const typedRunInput = workLine.extend({ date: dateField, minutes: z.int().min(1) });
export type TypedRunInput = z.output<typeof typedRunInput>;
