import { z } from "zod";
import { dateField, idField, noteField, optionalText, requiredText, yearField } from "../input/fields.ts";
import { allowanceField, MAX_LEAVE_AMOUNT } from "./category.ts";

const optionalTime = z.iso.time({ precision: -1 }).nullable().default(null);
const signedAmount = z.number().min(-MAX_LEAVE_AMOUNT).max(MAX_LEAVE_AMOUNT);

const dates = {
  start: dateField,
  end: dateField,
  halfStart: z.boolean().default(false),
  halfEnd: z.boolean().default(false),
};

export const leaveInput = z.object({
  /** Whose leave it is, when HR enters it for someone else. */
  memberId: idField.nullish(),
  categoryId: idField,
  ...dates,
  startTime: optionalTime,
  endTime: optionalTime,
  certificate: optionalText(60).default(""),
  note: noteField.default(""),
});
export type LeaveInput = z.output<typeof leaveInput>;

export const shorterLeaveInput = z.object({ id: idField, ...dates });
export type ShorterLeaveInput = z.output<typeof shorterLeaveInput>;

export const shutdownInput = z.object({
  siteId: idField,
  categoryId: idField,
  start: dateField,
  end: dateField,
  note: optionalText(200),
  allowOverdraft: z.boolean(),
});
export type ShutdownInput = z.output<typeof shutdownInput>;

const account = { memberId: idField, categoryId: idField };

export const personalAllowanceInput = z.object({
  ...account,
  year: yearField,
  allowance: allowanceField.nullable().default(null),
});
export type PersonalAllowanceInput = z.output<typeof personalAllowanceInput>;

export const adjustmentInput = z.object({
  ...account,
  amount: signedAmount.refine((amount) => amount !== 0),
  date: dateField,
  reason: requiredText(500),
});
export type AdjustmentInput = z.output<typeof adjustmentInput>;

export const openingBalanceRow = z.object({ balance: signedAmount, taken: allowanceField });
