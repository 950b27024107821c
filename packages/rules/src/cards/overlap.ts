import { groupBy } from "../group-by.ts";
import type { ChargeFacts } from "./charge.ts";
import { compareMerchants } from "./merchants.ts";

interface Line extends Pick<ChargeFacts, "date" | "merchant" | "amount" | "currency"> {
  lastFour: string;
  /** The issuer's id for it. It may be empty. */
  reference: string;
  layout: string;
}

function hasSameReference(one: Line, other: Line): boolean {
  return one.reference !== "" && one.reference === other.reference;
}

function cannotBeToldApart(one: Line, other: Line): boolean {
  const haveComparableIds = one.layout === other.layout && one.reference !== "" && other.reference !== "";
  return !haveComparableIds && compareMerchants(one.merchant, other.merchant) !== "different";
}

/** The stored charge that each line of a file repeats. A stored charge stands for one line, so two equal lines stay two. */
export function findKnownCharges<Read extends Line, Stored extends Line>(
  lines: Read[],
  stored: Stored[],
): Map<Read, Stored> {
  const keyOf = ({ lastFour, date, amount, currency }: Line): string => `${lastFour} ${date} ${amount} ${currency}`;
  const unused: Map<string, Stored[]> = groupBy(stored, keyOf);
  const known = new Map<Read, Stored>();

  for (const isSame of [hasSameReference, cannotBeToldApart]) {
    for (const line of lines.filter((each) => !known.has(each))) {
      const candidates = unused.get(keyOf(line)) ?? [];
      const charge = candidates.find((candidate) => isSame(line, candidate));
      if (!charge) continue;
      known.set(line, charge);
      candidates.splice(candidates.indexOf(charge), 1);
    }
  }
  return known;
}
