import { z } from "zod";
import { dateField, idField, nameField, noteField, optionalText } from "../input/fields.ts";
import type { MinorUnits } from "../money/currency.ts";
import { currencyField, rateField } from "../money/rates.ts";
import { signedAmountField } from "../money/typed-money.ts";
import { Refusal } from "../refusals/refusal.ts";

export const CATEGORY_KINDS = ["purchase", "mileage", "allowance"] as const;
export const PAYMENT_METHODS = ["card", "cash", "transfer"] as const;

/** Only what the employee paid is reimbursed, and what was prepaid is never recharged. */
export const PAID_BY = ["employee", "companyCard", "prepaid"] as const;
export type PaidBy = (typeof PAID_BY)[number];

/** What a receipt can fill in. */
export const SUGGESTED_FIELDS = [
  "amount",
  "currency",
  "date",
  "merchant",
  "categoryId",
  "vat",
  "paymentMethod",
] as const;
export type SuggestedField = (typeof SUGGESTED_FIELDS)[number];

/** The fields that the expense's owner has not set. */
export const untouchedFields = z.array(z.enum(SUGGESTED_FIELDS)).max(SUGGESTED_FIELDS.length).default([]);

const MAX_KM = 2000;
/** A till may round the VAT of each item. */
const VAT_ROUNDING_SLACK: MinorUnits = 10;
const MAX_REPORT_LINES = 500;

const journey = z.object({
  from: optionalText(120),
  to: optionalText(120),
  /** One way. */
  km: z.number(),
  vehicle: optionalText(120),
  roundTrip: z.boolean(),
});
export type Journey = z.output<typeof journey>;

export const DOCUMENT_KINDS_OF_EXPENSE = ["receipt", "invoice"] as const;
export const MAX_VAT_LINES = 5;
export const MAX_SPLITS = 10;

/** The rate is in percent. */
const vatLine = z.object({ rate: z.number().min(0).max(100).nullable().default(null), amount: signedAmountField });
export type VatLine = z.output<typeof vatLine>;
const vatLines = z.array(vatLine).max(MAX_VAT_LINES);
const vatCountry = z.string().regex(/^[A-Z]{2}$/);
const documentKind = z.enum(DOCUMENT_KINDS_OF_EXPENSE);

/** A part of the amount for another category or project. With no project it has that of its expense. */
const split = z.object({ amount: signedAmountField });

const entered = z.object({
  date: dateField,
  /** Below zero for a refund. */
  amount: signedAmountField.nullable().default(null),
  currency: currencyField,
  vat: signedAmountField.nullable().default(null),
  vatLines: vatLines.default([]),
  vatCountry: vatCountry.nullable().default(null),
  documentKind: documentKind.nullable().default(null),
  splits: z.array(split),
  rateOverride: rateField.nullable().default(null),
  journey: journey.nullable().default(null),
  merchant: optionalText(120).default(""),
  paymentMethod: z.enum(PAYMENT_METHODS).default("card"),
  note: noteField.default(""),
  rechargeable: z.boolean().default(false),
  paidBy: z.enum(PAID_BY),
});

const optionalId = idField.nullable().default(null);

const splitInput = split.extend({ categoryId: idField, projectId: optionalId });
export type SplitInput = z.output<typeof splitInput>;

export const expenseInput = entered.extend({
  id: idField,
  editedFrom: optionalId,
  categoryId: optionalId,
  projectId: optionalId,
  customerId: optionalId,
  tripId: optionalId,
  untouched: untouchedFields,
  /** Read only where `paidBy` is left out. */
  prepaid: z.boolean().default(false),
  paidBy: entered.shape.paidBy.nullish(),
  vatLines: vatLines.nullish(),
  vatCountry: vatCountry.nullish(),
  documentKind: documentKind.nullish(),
  splits: z.array(splitInput).max(MAX_SPLITS).nullish(),
});
export type ExpenseInput = z.output<typeof expenseInput>;
export type EnteredExpense = z.output<typeof entered>;

const named = z.object({ id: idField, name: z.string() });
const namedCategory = named.extend({ kind: z.enum(CATEGORY_KINDS), needsTraceablePayment: z.boolean() });
const namedSplit = split.extend({ category: namedCategory, project: named.nullable(), customer: named.nullable() });
export type Split = z.output<typeof namedSplit>;

/** An expense as a person reads it: what was entered, with names for its ids, and what it comes to. */
export const expenseFacts = entered.extend({
  category: namedCategory.nullable(),
  splits: z.array(namedSplit).default([]),
  project: named.nullable(),
  customer: named.nullable(),
  trip: named.extend({ abroad: z.boolean() }).nullable(),
  /** The company card's charge that it is matched with, in the accounting currency. */
  charge: z.object({ id: idField, amount: z.number() }).nullable().default(null),
  tableRate: z.string().nullable(),
  perKm: z.string().nullable(),
  amountBase: z.number().nullable(),
});
export type ExpenseFacts = z.output<typeof expenseFacts>;

export function splitInputOf({ category, project, amount }: Split): SplitInput {
  return { categoryId: category.id, projectId: project?.id ?? null, amount };
}

export function inputOf(expense: ExpenseFacts & { id: string; editedFrom: string | null }): ExpenseInput {
  const { category, project, customer, trip } = expense;
  return expenseInput.parse({
    ...expense,
    categoryId: category?.id,
    projectId: project?.id,
    customerId: customer?.id,
    tripId: trip?.id,
    splits: expense.splits.map(splitInputOf),
  });
}

/** Empties the fields that an expense of this kind and currency does not have, and that its form does not show. */
export function withoutHiddenFields<Entered extends EnteredExpense>(
  expense: Entered,
  { isMileage, accountingCurrency }: { isMileage: boolean; accountingCurrency: string },
): Entered {
  if (!isMileage) {
    return {
      ...expense,
      journey: null,
      rateOverride: expense.currency === accountingCurrency ? null : expense.rateOverride,
      paymentMethod: expense.paidBy === "companyCard" ? "card" : expense.paymentMethod,
    };
  }
  return {
    ...expense,
    amount: null,
    currency: accountingCurrency,
    vat: null,
    vatLines: [],
    vatCountry: null,
    documentKind: null,
    splits: [],
    rateOverride: null,
    merchant: "",
    paymentMethod: "card",
    paidBy: "employee",
  };
}

/** What even a draft must get right. */
export function checkExpense(
  expense: Pick<EnteredExpense, "amount" | "vat" | "vatLines" | "splits" | "journey">,
): void {
  const { amount, journey } = expense;
  if (journey && (journey.km <= 0 || journey.km > MAX_KM)) {
    throw new Refusal("KM_OUT_OF_RANGE", { field: "journey.km", values: { limit: MAX_KM } });
  }
  if (!journey && amount === 0) throw new Refusal("MUST_BE_ABOVE_ZERO", { field: "amount" });
  if (amount === null) return;
  checkVat(amount, expense.vat ?? 0, expense.vatLines);
  checkSplits(amount, expense.splits);
}

function checkVat(amount: MinorUnits, vat: MinorUnits, lines: VatLine[]): void {
  const hasWrongSign = amount > 0 && (vat < 0 || lines.some((line) => line.amount < 0));
  if (hasWrongSign) throw new Refusal("NUMBER_TOO_SMALL", { field: "vat", values: { limit: 0 } });
  if (Math.abs(vat) > Math.abs(amount)) throw new Refusal("VAT_ABOVE_AMOUNT", { field: "vat" });

  for (const { rate, amount: tax } of lines) {
    const isTooHigh = rate !== null && Math.abs(tax) > (Math.abs(amount) * rate) / (100 + rate) + VAT_ROUNDING_SLACK;
    if (isTooHigh) throw new Refusal("VAT_ABOVE_RATE", { field: "vat", values: { rate } });
  }
}

function checkSplits(amount: MinorUnits, splits: EnteredExpense["splits"]): void {
  let rest = Math.abs(amount);
  for (const [index, part] of splits.entries()) {
    const field = `splits[${index}].amount`;
    if (part.amount === 0 || (part.amount < 0 && amount > 0)) throw new Refusal("MUST_BE_ABOVE_ZERO", { field });
    rest -= Math.abs(part.amount);
    if (rest <= 0) throw new Refusal("SPLITS_ABOVE_AMOUNT", { field });
  }
}

export const reportInput = z.object({
  id: idField.nullish(),
  title: nameField,
  expenseIds: z.array(idField).max(MAX_REPORT_LINES),
});
export type ReportInput = z.output<typeof reportInput>;

export const sendBackInput = z.object({
  stepId: idField,
  expenseIds: z.array(idField).min(1).max(MAX_REPORT_LINES),
  comment: noteField,
});
export type SendBackInput = z.output<typeof sendBackInput>;

export const amendmentReason = z.object({ reason: noteField.min(1) });
