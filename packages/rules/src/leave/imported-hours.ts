import type { TableRow } from "../imports/table-row.ts";
import { parseDuration } from "../input/typed-duration.ts";

/** What follows the decimal mark in a file's hours: 3.30 is either 3 h 30 min or 3 h 18 min. */
export const HOUR_FRACTIONS = ["minutes", "hundredths"] as const;
export type HourFraction = (typeof HOUR_FRACTIONS)[number];

const NAMES_ITS_MINUTES = /[:hm]/i;
// Excel writes a duration as `6:30:00`.
const WITH_SECONDS = /(:\d\d):\d\d$/;

export function readHours<Key extends string>(row: TableRow<Key>, key: Key, fraction: HourFraction): number {
  const text = row.text(key);
  if (NAMES_ITS_MINUTES.test(text)) return parseDuration(text.replace(WITH_SECONDS, "$1"), key) / 60;
  return hoursOf(row.number(key), fraction);
}

export function hoursOf(number: number, fraction: HourFraction): number {
  const minutes = fraction === "minutes" ? decimalsAsMinutes(number) : null;
  return minutes === null ? number : Math.trunc(number) + (Math.sign(number) * minutes) / 60;
}

/** As in a form, 3.25 and 3.5 raise no question. */
export function readsTwoWays<Key extends string>(row: TableRow<Key>, key: Key): boolean {
  if (!row.has(key) || NAMES_ITS_MINUTES.test(row.text(key))) return false;
  const minutes = decimalsAsMinutes(row.number(key));
  return minutes !== null && minutes % 25 !== 0;
}

/** Null where they cannot be minutes. A spreadsheet drops the zero of 3.30, so 3.3 gives 30 too. */
function decimalsAsMinutes(number: number): number | null {
  const [, decimals = ""] = String(number).split(".");
  const minutes = decimals.padEnd(2, "0");
  return /^[0-5]\d$/.test(minutes) ? Number(minutes) : null;
}
