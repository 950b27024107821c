import { z } from "zod";
import { dateField, idField, nameField } from "../input/fields.ts";
import { currencyField, rateField } from "../money/rates.ts";
import { amountField } from "../money/typed-money.ts";

/** What an expense can provide on a trip. Each lowers the daily allowance. */
export const PROVISIONS = ["meals", "lodging"] as const;
export type Provision = (typeof PROVISIONS)[number];

export const expenseCategoryInput = z.object({
  id: idField.nullish(),
  name: nameField,
  isMileage: z.boolean(),
  needsTraceablePayment: z.boolean(),
  /** Left out, it stays as it is. */
  provides: z.enum(PROVISIONS).nullish(),
  active: z.boolean(),
});
export type ExpenseCategoryInput = z.output<typeof expenseCategoryInput>;

const limitField = amountField.nullable().default(null);

export const policyInput = z.object({
  id: idField.nullish(),
  profileId: idField.nullable().default(null),
  categoryId: idField.nullable().default(null),
  itemLimit: limitField,
  /** Left out, it stays as it is. */
  dailyLimit: amountField.nullish(),
  monthlyCap: limitField,
  receiptRequiredAbove: limitField,
});
export type PolicyInput = z.output<typeof policyInput>;

export const mileageRateInput = z.object({
  id: idField.nullish(),
  vehicle: nameField,
  perKm: rateField,
  validFrom: dateField,
});
export type MileageRateInput = z.output<typeof mileageRateInput>;

export const currencyRateInput = z.object({
  id: idField.nullish(),
  currency: currencyField,
  rate: rateField,
  date: dateField,
});
export type CurrencyRateInput = z.output<typeof currencyRateInput>;
