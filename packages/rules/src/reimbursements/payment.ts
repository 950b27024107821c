import Big from "big.js";
import { z } from "zod";
import type { ExpenseFacts } from "../expenses/expense.ts";
import { totalsOf } from "../expenses/price.ts";
import { dateField, idField } from "../input/fields.ts";
import type { Translated } from "../language.ts";
import type { MinorUnits } from "../money/currency.ts";
import { amountField } from "../money/typed-money.ts";
import { Refusal } from "../refusals/refusal.ts";
import { sumOf } from "../sum.ts";

export const LINE_KINDS = ["expense", "reversal", "correction", "advance", "repayment"] as const;
type LineKind = (typeof LINE_KINDS)[number];

export const LINE_KIND_NAMES: Record<LineKind, Translated> = {
  expense: { en: "Expense", it: "Spesa" },
  reversal: { en: "Reversed", it: "Storno" },
  correction: { en: "Amended", it: "Rettifica" },
  advance: { en: "Advance", it: "Anticipo" },
  repayment: { en: "Paid back", it: "Restituzione" },
};

/** One thing that a run settles. */
export interface Booking {
  kind: LineKind;
  categoryId: string | null;
  projectId: string | null;
  /** In the employee's favour, so an advance is negative. */
  amount: MinorUnits;
  /** Part of the amount. */
  vat: MinorUnits;
}

/** How one person's payment comes about. The first four are sums of bookings. */
export interface Settlement {
  expenses: MinorUnits;
  corrections: MinorUnits;
  advances: MinorUnits;
  repayments: MinorUnits;
  owedBefore: MinorUnits;
  amount: MinorUnits;
  owedAfter: MinorUnits;
}

type ExpenseToBook = Pick<ExpenseFacts, "amount" | "vat" | "amountBase" | "prepaid"> &
  Pick<Booking, "categoryId" | "projectId">;

export function bookExpense(expense: ExpenseToBook): Booking {
  const { due } = totalsOf([expense]);
  // VAT is entered in the expense's own currency, and is the same share of the converted amount.
  const vat = expense.vat && expense.amount ? Big(due).times(expense.vat).div(expense.amount) : null;
  return {
    kind: "expense",
    categoryId: expense.categoryId,
    projectId: expense.projectId,
    amount: due,
    vat: vat?.round(0, Big.roundHalfUp).toNumber() ?? 0,
  };
}

/** Takes back what was paid and books the expense anew, so that a new category or project reaches the ledger too. */
export function bookAmendment(expense: ExpenseToBook, paid: Booking | undefined): Booking[] {
  const correction: Booking = { ...bookExpense(expense), kind: "correction" };
  if (!paid) return correction.amount === 0 ? [] : [correction];

  const booked = ["amount", "vat", "categoryId", "projectId"] as const;
  if (booked.every((fact) => paid[fact] === correction[fact])) return [];
  const { categoryId, projectId, amount, vat } = paid;
  return [{ kind: "reversal", categoryId, projectId, amount: -amount, vat: -vat }, correction];
}

/** Nobody is paid less than nothing: what is missing is owed, and comes off their next payment. */
export function settle(bookings: readonly Pick<Booking, "kind" | "amount">[], owedBefore: MinorUnits): Settlement {
  const sum = (...kinds: LineKind[]): MinorUnits =>
    sumOf(bookings, ({ kind, amount }) => (kinds.includes(kind) ? amount : 0));
  const balance = sum(...LINE_KINDS) - owedBefore;
  return {
    expenses: sum("expense"),
    corrections: sum("reversal", "correction"),
    advances: sum("advance"),
    repayments: sum("repayment"),
    owedBefore,
    amount: Math.max(balance, 0),
    owedAfter: Math.max(-balance, 0),
  };
}

export const repaymentInput = z.object({ memberId: idField, date: dateField, amount: amountField });
export type RepaymentInput = z.output<typeof repaymentInput>;

export function checkRepayment(amount: MinorUnits, owed: MinorUnits, currency: string): void {
  if (amount === 0) throw new Refusal("MUST_BE_ABOVE_ZERO", { field: "amount" });
  if (amount > owed) throw new Refusal("MORE_THAN_OWED", { field: "amount", values: { owed, currency } });
}
