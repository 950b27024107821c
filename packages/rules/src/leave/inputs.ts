import { z } from "zod";
import { HOUR_FRACTIONS } from "../imports/hours-cells.ts";
import { dateField, idField, noteField, optionalText, requiredText, yearField } from "../input/fields.ts";
import { allowanceField, MAX_LEAVE_AMOUNT } from "./category.ts";
import { BALANCE_MEANINGS } from "./opening-balance.ts";

const optionalTime = z.iso.time({ precision: -1 }).nullable().default(null);
const certificateField = optionalText(60);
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
  certificate: certificateField.default(""),
  note: noteField.default(""),
});
export type LeaveInput = z.output<typeof leaveInput>;

export const shorterLeaveInput = z.object({ id: idField, ...dates });
export type ShorterLeaveInput = z.output<typeof shorterLeaveInput>;

export const certificateInput = z.object({ id: idField, certificate: certificateField });
export type CertificateInput = z.output<typeof certificateInput>;

export const shutdownInput = z.object({
  /** Null for all sites. */
  siteId: idField.nullable().default(null),
  categoryId: idField,
  start: dateField,
  end: dateField,
  note: optionalText(200),
  allowOverdraft: z.boolean(),
});
export type ShutdownInput = z.output<typeof shutdownInput>;

const account = { memberId: idField, categoryId: idField };

export const inclusionInput = z.object({ shutdownId: idField, ...account });
export type InclusionInput = z.output<typeof inclusionInput>;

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

export const openingBalanceRow = z.object({
  balance: signedAmount,
  earned: allowanceField.nullable(),
  taken: allowanceField,
});

/** What HR has said about a file of balances. */
export const balanceAnswers = z.object({
  date: dateField.nullish(),
  meaning: z.enum(BALANCE_MEANINGS).nullish(),
  hourFraction: z.enum(HOUR_FRACTIONS).nullish(),
});
export type BalanceAnswers = z.output<typeof balanceAnswers>;
