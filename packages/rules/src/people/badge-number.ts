import { requiredText } from "../input/fields.ts";

export const badgeNumberField = requiredText(40);

/** Terminals pad a number with zeros, so `0101` and `101` are one badge. The database's constraint says the same. */
export function badgeKey(badgeNumber: string): string {
  return badgeNumber.replace(/^0+(?=.)/, "").toUpperCase();
}
