import { Refusal } from "../refusals/refusal.ts";

export const QUARTER_HOUR = 15;

export function checkQuarterHours(minutes: number): void {
  if (minutes % QUARTER_HOUR !== 0) throw new Refusal("NOT_QUARTER_HOURS", { field: "hours" });
}

export function roundToQuarterHour(minutes: number): number {
  return Math.round(minutes / QUARTER_HOUR) * QUARTER_HOUR;
}
