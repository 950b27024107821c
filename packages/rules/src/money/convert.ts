import Big from "big.js";
import type { Decimal } from "../input/typed-number.ts";
import { decimalsOf, type MinorUnits } from "./currency.ts";

/** The one rounding that a line gets: half up, to the currency's smallest unit. */
export function roundToMinorUnits(majorUnits: Big, currency: string): MinorUnits {
  return majorUnits
    .times(10 ** decimalsOf(currency))
    .round(0, Big.roundHalfUp)
    .toNumber();
}

/** The rate is what one unit of `from` is worth in `to`. */
export function convert(
  amount: MinorUnits,
  { from, to, rate }: { from: string; to: string; rate: Decimal },
): MinorUnits {
  const majorUnits = Big(amount).div(10 ** decimalsOf(from));
  return roundToMinorUnits(majorUnits.times(rate), to);
}

/** As much of the total as `part` is of `whole`, rounded half up. */
export function proportionOf(total: MinorUnits, part: MinorUnits, whole: MinorUnits): MinorUnits {
  return whole === 0 ? 0 : Big(total).times(part).div(whole).round(0, Big.roundHalfUp).toNumber();
}

// An endless quotient is cut upwards, so that an exact half cent still rounds up.
const Quotient = Big();
Quotient.RM = Big.roundUp;

/** What one unit of a currency is worth in another, from how many of each buy one euro. */
export function crossRate(perEuro: { from: Decimal; to: Decimal }): Decimal {
  return Quotient(perEuro.to).div(perEuro.from).toFixed();
}
