import Big from "big.js";
import { Refusal } from "../refusals/refusal.ts";

/** An exact number as text, with a dot and no grouping: `1234.56`. */
export type Decimal = string;

export interface TypedField {
  /** The form field that a refusal stands beside. */
  field: string;
  locale: string;
}

const UNGROUPED = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_BY_DOTS = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
const GROUPED_BY_COMMAS = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

function decimalMarkOf(locale: string): string {
  return new Intl.NumberFormat(locale).format(0.5).includes(",") ? "," : ".";
}

function withoutGrouping(text: string): string | null {
  if (UNGROUPED.test(text)) return text.replace(",", ".");
  if (GROUPED_BY_DOTS.test(text)) return text.replaceAll(".", "").replace(",", ".");
  return GROUPED_BY_COMMAS.test(text) ? text.replaceAll(",", "") : null;
}

/**
 * Reads a number with either decimal mark, since a keypad may offer only one. `1.234` could be thousands
 * or decimals: it is refused with a question, unless both the field and the locale take it as decimals.
 */
export function parseTypedNumber(
  typed: string,
  { field, locale, maxDecimals }: TypedField & { maxDecimals: number },
): Decimal {
  const signed = typed.replace(/[\s'’]/g, "");
  if (signed === "") throw new Refusal("REQUIRED", { field });
  const text = signed.replace(/^[-−+]/, "");

  const digits = withoutGrouping(text);
  if (digits === null) throw new Refusal(maxDecimals === 0 ? "NOT_A_WHOLE_NUMBER" : "NOT_A_NUMBER", { field });

  if (THOUSANDS_OR_DECIMALS.test(text) && (maxDecimals < 3 || !text.includes(decimalMarkOf(locale)))) {
    // A fourth decimal settles it with whichever mark the keypad has.
    const small = maxDecimals < 3 ? toTypedNumber(Big(digits).round(maxDecimals).toFixed(), locale) : `${text}0`;
    throw new Refusal("AMBIGUOUS_NUMBER", { field, values: { large: digits.replace(".", ""), small } });
  }

  const number = Big(digits).times(/^[-−]/.test(signed) ? -1 : 1);
  if (!number.round(maxDecimals).eq(number)) {
    const code = maxDecimals === 0 ? "NOT_A_WHOLE_NUMBER" : "TOO_MANY_DECIMALS";
    throw new Refusal(code, { field, values: { limit: maxDecimals } });
  }
  return number.toFixed();
}

/** A stored number as the text of a field. It has no grouping, so it reads back unchanged. */
export function toTypedNumber(value: Decimal | number, locale: string): string {
  return String(value).replace(".", decimalMarkOf(locale));
}
