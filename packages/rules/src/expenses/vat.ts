import type { MinorUnits } from "../money/currency.ts";
import { sumOf } from "../sum.ts";
import type { ExpenseFacts, VatLine } from "./expense.ts";

/** Where the company keeps its books. */
export interface Home {
  country: string;
  currency: string;
}

type Placed = Pick<ExpenseFacts, "vatCountry" | "currency"> & { trip: { abroad: boolean } | null };

/** Null is some other country: the expense names none, but is in a foreign currency or on a trip abroad. */
export function countryOfVat({ vatCountry, currency, trip }: Placed, home: Home): string | null {
  return vatCountry ?? (currency === home.currency && !trip?.abroad ? home.country : null);
}

/** VAT that was entered as one amount is one line with no rate. */
export function vatLinesOf({ vat, vatLines }: Pick<ExpenseFacts, "vat" | "vatLines">): VatLine[] {
  if (vatLines.length > 0) return vatLines;
  return vat === null ? [] : [{ rate: null, amount: vat }];
}

export function totalOfVat(lines: readonly VatLine[]): MinorUnits {
  return sumOf(lines, ({ amount }) => Math.abs(amount));
}
