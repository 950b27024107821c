import { toTypedDuration } from "../input/typed-duration.ts";
import { Refusal } from "../refusals/refusal.ts";
import { textOf, type Cell } from "./cells.ts";

/** What follows the dot or comma in `6.30`. */
export const HOUR_FRACTIONS = ["minutes", "decimals"] as const;
export type HourFraction = (typeof HOUR_FRACTIONS)[number];

const WITH_FRACTION = /^(-?)(\d*)[.,](\d+) ?h?$/i;

// People type these for quarters of an hour, also beside `6.30`, so they show nothing about a file.
const QUARTERS = ["00", "25", "50", "75"];

// Only Harvest, Kimai and Clockify write these, and their hours are always decimal.
const HEADINGS_OF_TRACKERS = ["Invoiced?", "Employee?", "VAT-ID", "Prezzo fisso", "Duration (decimal)"];

/** Excel drops the zero of a typed `6.30`, so `6.3` counts as that. */
function fractionOf(cell: Cell): string {
  return (WITH_FRACTION.exec(textOf(cell))?.[3] ?? "").padEnd(2, "0");
}

function couldBeMinutes(cell: Cell): boolean {
  return /^[0-5]\d$/.test(fractionOf(cell));
}

/** A cell that reads two ways, and how to read it if the headings or a cell such as `0.83` show that. */
export function findHourFraction(
  cells: Cell[],
  headings: string[],
): { doubt: string | null; convention: HourFraction | null } {
  const telling = [...new Set(cells)].filter((cell) => !QUARTERS.includes(fractionOf(cell)));
  const twoWayCell = telling.find(couldBeMinutes);
  if (twoWayCell === undefined) return { doubt: null, convention: "decimals" };
  const isDecimal = !telling.every(couldBeMinutes) || headings.some((text) => HEADINGS_OF_TRACKERS.includes(text));
  return { doubt: textOf(twoWayCell), convention: isDecimal ? "decimals" : null };
}

/** The minutes in a cell such as `6.30`, for each way of reading it. Null if it has only one. */
export function readingsOfHours(cell: Cell): Record<HourFraction, number> | null {
  const [, minus, whole] = WITH_FRACTION.exec(textOf(cell)) ?? [];
  if (whole === undefined || !couldBeMinutes(cell)) return null;
  const [sign, minutes, fraction] = [minus ? -1 : 1, Number(whole) * 60, Number(fractionOf(cell))];
  return { minutes: sign * (minutes + fraction), decimals: sign * (minutes + Math.round(fraction * 0.6)) };
}

/** For a file in which minutes follow the dot. There `7.5` may be half past, or `7.50` without its zero. */
export function parseMinutesCell(cell: Cell, field: string): number | null {
  const readings = readingsOfHours(cell);
  if (!readings) return null;
  if (!/[.,]5(?!\d)/.test(textOf(cell))) return readings.minutes;
  const values = { minutes: toTypedDuration(readings.minutes), decimals: toTypedDuration(readings.decimals) };
  throw new Refusal("AMBIGUOUS_DURATION", { field, values });
}
