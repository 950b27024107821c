import { checkExpense, type ExpenseFacts, type Split } from "@hr/rules/expenses/expense";
import { totalOfVat, vatLinesOf } from "@hr/rules/expenses/vat";
import { parseTypedNumber, toTypedNumber, type TypedField } from "@hr/rules/input/typed-number";
import type { MinorUnits } from "@hr/rules/money/currency";
import { parseTypedRate } from "@hr/rules/money/rates";
import { parseSignedMoney, parseTypedMoney, toTypedMoney, withMinusSign } from "@hr/rules/money/typed-money";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { Form } from "../../../forms/use-form.ts";

type Kept =
  | "vatCountry"
  | "documentKind"
  | "date"
  | "currency"
  | "merchant"
  | "paymentMethod"
  | "note"
  | "project"
  | "customer"
  | "rechargeable"
  | "paidBy";

/** An expense as its fields hold it. */
export interface ExpenseValues extends Pick<ExpenseFacts, Kept> {
  categoryId: string | null;
  tripId: string | null;
  amount: string;
  /** At the first rate. */
  vat: string;
  vatRate: string;
  moreVat: { amount: string; rate: string }[];
  splits: { amount: string; categoryId: string | null; project: ExpenseFacts["project"] }[];
  rateOverride: string;
  journey: { from: string; to: string; km: string; vehicle: string; roundTrip: boolean };
  /** Why HR amends it. */
  reason: string;
}

export type ExpenseForm = Form<ExpenseValues>;
export type Figures = Pick<ExpenseFacts, "amount" | "vat" | "vatLines" | "splits" | "rateOverride" | "journey">;

export const NO_FIGURES: Figures = {
  amount: null,
  vat: null,
  vatLines: [],
  splits: [],
  rateOverride: null,
  journey: null,
};

export function valuesOf(
  expense: ExpenseFacts,
  { locale, vehicle }: { locale: string; vehicle: string },
): ExpenseValues {
  const { date, currency, merchant, paymentMethod, note, project, customer, rechargeable, paidBy, journey } = expense;
  const unsigned = (part: MinorUnits): string => toTypedMoney(Math.abs(part), currency, locale);
  const [firstVat, ...moreVat] = vatLinesOf(expense).map(({ amount, rate }) => ({
    amount: unsigned(amount),
    rate: toTypedNumber(rate ?? "", locale),
  }));
  return {
    date,
    currency,
    merchant,
    paymentMethod,
    note,
    project,
    customer,
    rechargeable,
    paidBy,
    categoryId: expense.category?.id ?? null,
    tripId: expense.trip?.id ?? null,
    amount: toTypedMoney(journey ? null : expense.amount, currency, locale),
    vat: firstVat?.amount ?? "",
    vatRate: firstVat?.rate ?? "",
    moreVat,
    vatCountry: expense.vatCountry,
    documentKind: expense.documentKind,
    splits: expense.splits.map((split) => ({
      amount: unsigned(split.amount),
      categoryId: split.category.id,
      project: split.project,
    })),
    rateOverride: toTypedNumber(expense.rateOverride ?? "", locale),
    journey: journey
      ? { ...journey, km: toTypedNumber(journey.km, locale), vehicle: journey.vehicle || vehicle }
      : { from: "", to: "", km: "", vehicle, roundTrip: false },
    reason: "",
  };
}

function readJourney({ journey }: ExpenseValues, locale: string): Figures {
  const km = Number(parseTypedNumber(journey.km, { field: "journey.km", locale, maxDecimals: 2 }));
  return { ...NO_FIGURES, journey: { ...journey, km } };
}

interface Setting {
  locale: string;
  isMileage: boolean;
  isForeign: boolean;
  categories: Split["category"][];
}

function readVatRate(typed: string, field: TypedField): number | null {
  if (typed.trim() === "") return null;
  const rate = Number(parseTypedNumber(typed.replace("%", ""), { ...field, maxDecimals: 2 }));
  if (rate < 0 || rate > 100) throw new Refusal("INVALID_VALUE", field);
  return rate;
}

function readVat(
  { vat, vatRate, moreVat, currency }: ExpenseValues,
  locale: string,
): Pick<Figures, "vat" | "vatLines"> {
  const rows = [
    { amount: vat, rate: vatRate, amountField: "vat", rateField: "vatRate" },
    ...moreVat.map((row, index) => ({
      ...row,
      amountField: `moreVat[${index}].amount`,
      rateField: `moreVat[${index}].rate`,
    })),
  ];
  const lines = rows
    .filter(({ amount, rate }) => `${amount}${rate}`.trim() !== "")
    .map((row) => ({
      rate: readVatRate(row.rate, { field: row.rateField, locale }),
      amount: parseTypedMoney(withMinusSign(row.amount, false), currency, { field: row.amountField, locale }),
    }));

  const isItemised = lines.length > 1 || lines.some(({ rate }) => rate !== null);
  return { vat: lines.length > 0 ? totalOfVat(lines) : null, vatLines: isItemised ? lines : [] };
}

function readSplits({ splits, currency }: ExpenseValues, { locale, categories }: Setting): Split[] {
  return splits.map(({ amount, categoryId, project }, index) => {
    const category = categories.find(({ id }) => id === categoryId);
    if (!category) throw new Refusal("REQUIRED", { field: `splits[${index}].categoryId` });

    const field = `splits[${index}].amount`;
    return {
      amount: parseTypedMoney(withMinusSign(amount, false), currency, { field, locale }),
      category,
      project,
      customer: null,
    };
  });
}

function readPurchase(values: ExpenseValues, setting: Setting): Figures {
  const { amount, currency, rateOverride } = values;
  const { locale, isForeign } = setting;
  const hasOwnRate = isForeign && rateOverride.trim() !== "";
  return {
    amount: parseSignedMoney(amount, currency, { field: "amount", locale }),
    ...readVat(values, locale),
    splits: readSplits(values, setting),
    rateOverride: hasOwnRate ? parseTypedRate(rateOverride, { field: "rateOverride", locale }) : null,
    journey: null,
  };
}

/** Reads the typed numbers that are in view, and refuses the first that is wrong. */
export function readFigures(values: ExpenseValues, setting: Setting): Figures {
  const figures = setting.isMileage ? readJourney(values, setting.locale) : readPurchase(values, setting);
  checkExpense(figures);
  return figures;
}
