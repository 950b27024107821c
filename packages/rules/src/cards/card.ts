import { z } from "zod";
import { personKey } from "../imports/find-person.ts";
import { theOnly } from "../imports/finders.ts";
import { idField, optionalText } from "../input/fields.ts";
import { Refusal } from "../refusals/refusal.ts";

export const cardInput = z.object({
  id: idField.nullish(),
  memberId: idField,
  lastFour: z.string().trim(),
  label: optionalText(60),
  active: z.boolean(),
});
export type CardInput = z.output<typeof cardInput>;

export function checkCard({ lastFour }: CardInput): void {
  if (!/^\d{4}$/.test(lastFour)) throw new Refusal("NOT_FOUR_DIGITS", { field: "lastFour" });
}

/** Empty for a text with no digits. A spreadsheet drops the leading zeros of `0001`. */
export function lastFourOf(number: string): string {
  const digits = number.replace(/\D/g, "").slice(-4);
  return digits && digits.padStart(4, "0");
}

export function withoutCardNumbers(text: string): string {
  return text.replace(/\b(?:\d[ -]?){14,18}\d\b/g, (number) => `•••• ${lastFourOf(number)}`);
}

export function cardName({ label = "", lastFour }: { label?: string; lastFour: string }): string {
  return `${label} •••• ${lastFour}`.trim();
}

/** Which of the cards with a row's digits it means. Two people may share digits, and a card may have changed hands. */
export function chooseCard<Card extends { legalName: string; active: boolean }>(cards: Card[], holder: string): Card {
  if (cards.length === 0) throw new Refusal("CARD_UNKNOWN", { field: "card" });

  const card =
    theOnly(cards) ??
    theOnly(cards.filter(({ legalName }) => personKey(legalName) === personKey(holder))) ??
    theOnly(cards.filter(({ active }) => active));
  if (!card) throw new Refusal("CARD_AMBIGUOUS", { field: "card" });
  return card;
}
