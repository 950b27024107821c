import type { PaidBy } from "../expenses/expense.ts";
import type { ExpenseStatus } from "../expenses/lifecycle.ts";
import { totalPaidBy, totalsOf } from "../expenses/price.ts";
import type { MinorUnits } from "../money/currency.ts";

interface TripExpense {
  amountBase: MinorUnits | null;
  paidBy: PaidBy;
  status: ExpenseStatus;
}

export interface TripAccount {
  spent: MinorUnits;
  prepaid: MinorUnits;
  companyCard: MinorUnits;
  /** What the traveller paid that is still a draft or waits for approval. */
  notYetApproved: MinorUnits;
  paidAdvance: MinorUnits;
  /** What paid runs have settled for the trip: its expenses, less what they deducted of its advance. */
  settled: MinorUnits;
  /** What is still to be settled, in the traveller's favour. Below zero, they give money back. */
  balance: MinorUnits;
  reimbursed: boolean;
  /** How many expenses lack an amount or a rate, and so are in no figure. */
  unpriced: number;
}

export function tripAccount(expenses: TripExpense[], paidAdvance: MinorUnits, settled: MinorUnits = 0): TripAccount {
  const counted = expenses.filter(({ status }) => status !== "rejected");
  const own = counted.filter(({ paidBy, amountBase }) => paidBy === "employee" && amountBase !== 0);
  const { total, due } = totalsOf(counted);
  const balance = due - paidAdvance - settled;
  return {
    spent: total,
    prepaid: totalPaidBy("prepaid", counted),
    companyCard: totalPaidBy("companyCard", counted),
    notYetApproved: totalsOf(own.filter(({ status }) => status === "draft" || status === "submitted")).total,
    paidAdvance,
    settled,
    balance,
    reimbursed: balance === 0 && own.length > 0 && own.every(({ status }) => status === "reimbursed"),
    unpriced: counted.filter(({ amountBase }) => amountBase === null).length,
  };
}
