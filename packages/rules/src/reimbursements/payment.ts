import { z } from "zod";
import type { Home } from "../expenses/vat.ts";
import { dateField, idField } from "../input/fields.ts";
import type { Translated } from "../language.ts";
import type { MinorUnits } from "../money/currency.ts";
import { amountField } from "../money/typed-money.ts";
import { Refusal } from "../refusals/refusal.ts";
import { sumOf } from "../sum.ts";
import { areSameShares, sharesOf, type ExpenseToBook, type Share } from "./shares.ts";

export const LINE_KINDS = ["expense", "reversal", "correction", "advance", "repayment", "privateCharge"] as const;
type LineKind = (typeof LINE_KINDS)[number];

export const LINE_KIND_NAMES: Record<LineKind, Translated> = {
  expense: { en: "Expense", it: "Spesa" },
  reversal: { en: "Reversed", it: "Storno" },
  correction: { en: "Amended", it: "Rettifica" },
  advance: { en: "Advance", it: "Anticipo" },
  repayment: { en: "Paid back", it: "Restituzione" },
  privateCharge: { en: "Private card charge", it: "Spesa privata su carta" },
};

/** One thing that a run settles. */
export interface Booking {
  kind: LineKind;

  /** In the employee's favour, so an advance is negative. */
  amount: MinorUnits;
  /** Only an expense has these. They add up to the amount. */
  shares: Share[];
}

/** How one person's payment comes about. The first five are sums of bookings. */
export interface Settlement {
  expenses: MinorUnits;
  corrections: MinorUnits;
  advances: MinorUnits;
  repayments: MinorUnits;
  privateCharges: MinorUnits;
  owedBefore: MinorUnits;
  amount: MinorUnits;
  owedAfter: MinorUnits;
}

/** What is due to the employee for an expense. */
export function bookExpense(expense: ExpenseToBook, home: Home): Booking {
  if (expense.paidBy !== "employee") return { kind: "expense", amount: 0, shares: [] };
  return { kind: "expense", amount: expense.amountBase, shares: sharesOf(expense, home) };
}

/** What the company paid itself for an expense. Nobody is due anything, so the shares hold the credit too. */
export function bookCompanyPayment(expense: ExpenseToBook, home: Home): Booking {
  const { paidBy, amountBase } = expense;
  if (paidBy === "employee" || amountBase === 0) return { kind: "expense", amount: 0, shares: [] };

  const credit = { account: paidBy, projectId: null, amount: -amountBase };
  return { kind: "expense", amount: 0, shares: [...sharesOf(expense, home), credit] };
}

/**
 * Takes back what was booked and books the expense anew, so that a new category or project reaches the ledger too,
 * and a new tax treatment reaches payroll.
 */
export function bookAmendment(
  amended: Booking,
  booked: Booking | undefined,
  { isTaxedDifferently = false } = {},
): Booking[] {
  const correction: Booking = { ...amended, kind: "correction" };
  if (!isTaxedDifferently && areSameShares(booked?.shares ?? [], amended.shares)) return [];
  if (!booked) return [correction];

  const shares = booked.shares.map((share) => ({ ...share, amount: -share.amount }));
  return [{ kind: "reversal", amount: -booked.amount, shares }, correction];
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
    privateCharges: sum("privateCharge"),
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
