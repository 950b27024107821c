import { FROM_THE_START } from "../calendar/dated.ts";
import type { CalendarDate } from "../calendar/dates.ts";
import type { ExpenseFacts } from "../expenses/expense.ts";
import { isUntraceable, type PaymentFacts } from "../expenses/review.ts";
import type { MinorUnits } from "../money/currency.ts";
import { sumOf } from "../sum.ts";
import { allowanceAmount, type AllowanceRateInput, type Cover } from "../trips/allowance.ts";
import type { Treatment } from "./payroll-parts.ts";

/** The most of a day's allowance that is free of tax, from a date on. */
export type TaxFreeLimit = Omit<AllowanceRateInput, "id">;

const ITALIAN_LIMIT: TaxFreeLimit = { validFrom: FROM_THE_START, home: 46_48, abroad: 77_47 };

export interface Claim extends PaymentFacts {
  date: CalendarDate;
  category: Pick<NonNullable<ExpenseFacts["category"]>, "kind" | "needsTraceablePayment">;
  /** What it comes to in each of its categories. */
  parts: { amountBase: MinorUnits; needsTraceablePayment: boolean }[];
  /** What was provided on the day of an allowance. */
  cover: Cover;
}

/** What holds until the first limit that the organisation sets. */
export function builtInLimitOf({ country, currency }: { country: string; currency: string }): TaxFreeLimit | null {
  return country === "IT" && currency === "EUR" ? ITALIAN_LIMIT : null;
}

/** Takes the limits in order of date. Meals or lodging that were provided cut a limit as they cut the allowance. */
export function treatmentOf(claim: Claim, limits: TaxFreeLimit[], accountingCurrency: string): Treatment {
  const { category, date, trip, cover } = claim;
  if (category.kind === "mileage") return { claimKind: "mileage", taxFreeLimit: null };
  if (category.kind !== "allowance") return treatmentOfPurchase(claim, accountingCurrency);

  const limit = limits.findLast(({ validFrom }) => validFrom <= date);
  const place = trip?.abroad ? "abroad" : "home";
  return {
    claimKind: place === "abroad" ? "allowanceAbroad" : "allowanceHome",
    taxFreeLimit: limit ? allowanceAmount(limit[place], cover) : null,
  };
}

function treatmentOfPurchase(claim: Claim, accountingCurrency: string): Treatment {
  const taxFree = claim.parts.filter((category) => !isUntraceable({ ...claim, category }, accountingCurrency));
  if (taxFree.length === claim.parts.length) return { claimKind: "expenses", taxFreeLimit: null };
  return { claimKind: "untraceable", taxFreeLimit: Math.abs(sumOf(taxFree, ({ amountBase }) => amountBase)) };
}
