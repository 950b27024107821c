import { z } from "zod";
import { dateField, idField, optionalText } from "../input/fields.ts";
import { EXPENSE_STATUSES } from "./lifecycle.ts";

export const expenseFilter = z.object({
  search: optionalText(200).nullish(),
  status: z.enum(EXPENSE_STATUSES).nullish(),
  categoryId: idField.nullish(),
  start: dateField.nullish(),
  end: dateField.nullish(),
});
export type ExpenseFilter = z.output<typeof expenseFilter>;
