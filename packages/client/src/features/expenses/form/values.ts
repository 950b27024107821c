import { checkExpense, type ExpenseFacts } from "@hr/rules/expenses/expense";
import { parseTypedNumber, toTypedNumber } from "@hr/rules/input/typed-number";
import { parseTypedRate } from "@hr/rules/money/rates";
import { parseSignedMoney, toTypedMoney } from "@hr/rules/money/typed-money";
import type { Form } from "../../../forms/use-form.ts";

type Kept =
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
  vat: string;
  rateOverride: string;
  journey: { from: string; to: string; km: string; vehicle: string; roundTrip: boolean };
  /** Why HR amends it. */
  reason: string;
}

export type ExpenseForm = Form<ExpenseValues>;
export type Figures = Pick<ExpenseFacts, "amount" | "vat" | "rateOverride" | "journey">;

export const NO_FIGURES: Figures = { amount: null, vat: null, rateOverride: null, journey: null };

export function valuesOf(
  expense: ExpenseFacts,
  { locale, vehicle }: { locale: string; vehicle: string },
): ExpenseValues {
  const { date, currency, merchant, paymentMethod, note, project, customer, rechargeable, paidBy, journey } = expense;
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
    vat: toTypedMoney(expense.vat && Math.abs(expense.vat), currency, locale),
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

function readPurchase(
  { amount, vat, currency, rateOverride }: ExpenseValues,
  locale: string,
  isForeign: boolean,
): Figures {
  const hasOwnRate = isForeign && rateOverride.trim() !== "";
  return {
    amount: parseSignedMoney(amount, currency, { field: "amount", locale }),
    vat: parseSignedMoney(vat, currency, { field: "vat", locale }),
    rateOverride: hasOwnRate ? parseTypedRate(rateOverride, { field: "rateOverride", locale }) : null,
    journey: null,
  };
}

/** Reads the typed numbers that are in view, and refuses the first that is wrong. */
export function readFigures(
  values: ExpenseValues,
  { locale, isMileage, isForeign }: { locale: string; isMileage: boolean; isForeign: boolean },
): Figures {
  const figures = isMileage ? readJourney(values, locale) : readPurchase(values, locale, isForeign);
  checkExpense(figures);
  return figures;
}
