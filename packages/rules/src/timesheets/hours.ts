import { Refusal } from "../refusals/refusal.ts";

export const QUARTER_HOUR = 15;

const DECIMAL_HOURS = /^(\d{1,4}[.,]?\d{0,4}|[.,]\d{1,4}) ?h?$/i;
const HOURS_AND_MINUTES = /^(\d{0,4}) ?[:h] ?([0-5]\d)$/i;

/** The minutes in hours typed as `7.5`, `7,5`, `7:30` or `7h30`. Nothing typed is no time. */
export function parseHours(typed: string): number {
  const text = typed.trim();
  if (text === "") return 0;

  const clock = HOURS_AND_MINUTES.exec(text);
  if (!clock && !DECIMAL_HOURS.test(text)) throw new Refusal("HOURS_UNREADABLE", { field: "hours" });

  const minutes = clock ? Number(clock[1]) * 60 + Number(clock[2]) : Number.parseFloat(text.replace(",", ".")) * 60;
  checkQuarterHours(minutes);
  return minutes;
}

export function checkQuarterHours(minutes: number): void {
  if (minutes % QUARTER_HOUR !== 0) throw new Refusal("NOT_QUARTER_HOURS", { field: "hours" });
}

export function roundToQuarterHour(minutes: number): number {
  return Math.round(minutes / QUARTER_HOUR) * QUARTER_HOUR;
}
