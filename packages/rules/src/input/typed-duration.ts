import { Refusal } from "../refusals/refusal.ts";

const HOURS_AND_MINUTES = /^(\d{0,4})[:h]([0-5]\d)$|^(\d{1,4})h([0-5]?\d)(?:m|min)$/;
const MINUTES = /^(\d{1,5})(?:m|min)$/;
const DECIMAL_HOURS = /^(?=[.,]?\d)(\d{0,4})(?:[.,](\d{0,4}))?h?$/;

/**
 * The minutes in a length of time typed as `6`, `6:30`, `6h30`, `6.5`, `6,5` or `45 min`, with or without a sign.
 * Two digits after a dot are read so that they make a quarter of an hour: `6.30` and `6.50` are both 6 h 30 min.
 * Where they could be either minutes or decimals, as in `6.20`, the text is refused with a question.
 */
export function parseDuration(typed: string, field: string): number {
  const signed = typed.replace(/\s/g, "").toLowerCase();
  if (signed === "") throw new Refusal("REQUIRED", { field });

  const minutes = parseUnsigned(signed.replace(/^[-−+]/, ""), field);
  return /^[-−]/.test(signed) && minutes > 0 ? -minutes : minutes;
}

function parseUnsigned(text: string, field: string): number {
  const clock = HOURS_AND_MINUTES.exec(text);
  if (clock) return Number(clock[1] ?? clock[3]) * 60 + Number(clock[2] ?? clock[4]);
  if (MINUTES.test(text)) return Number.parseInt(text);

  const decimal = DECIMAL_HOURS.exec(text);
  if (!decimal) throw new Refusal("HOURS_UNREADABLE", { field });

  const [, whole, fraction = ""] = decimal;
  const hours = Number(whole);
  const asDecimals = Math.round(Number(`${hours}.${fraction}`) * 60);
  const asMinutes = hours * 60 + Number(fraction);
  if (!/^[0-5]\d$/.test(fraction) || Number(fraction) % 25 === 0) return asDecimals;
  if (Number(fraction) % 15 === 0) return asMinutes;
  throw new Refusal("AMBIGUOUS_DURATION", {
    field,
    values: { minutes: toTypedDuration(asMinutes), decimals: toTypedDuration(asDecimals) },
  });
}

/** Minutes as the text of a field: `4` or `3:30`. */
export function toTypedDuration(minutes: number): string {
  if (minutes < 0) return `-${toTypedDuration(-minutes)}`;
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return rest === 0 ? String(hours) : `${hours}:${String(rest).padStart(2, "0")}`;
}
