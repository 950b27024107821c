import type { CalendarDate } from "./dates.ts";

export const MINUTES_IN_A_DAY = 24 * 60;
export const MINUTE_MS = 60_000;

/** What a device needs to read a site's clock without knowing the zone's name. */
export interface ZoneOffsets {
  offsetMinutes: number;
  nextChange: { at: Date; offsetMinutes: number } | null;
}

export function offsetAt({ offsetMinutes, nextChange }: ZoneOffsets, instant: Date): number {
  return nextChange && instant >= nextChange.at ? nextChange.offsetMinutes : offsetMinutes;
}

export function addMinutes(instant: Date, minutes: number): Date {
  return new Date(instant.getTime() + minutes * MINUTE_MS);
}

/** Seconds are dropped from both ends first, so the result agrees with the two times as they are shown. */
export function minutesBetween(start: Date, end: Date): number {
  return Math.floor(end.getTime() / MINUTE_MS) - Math.floor(start.getTime() / MINUTE_MS);
}

export function dateAtOffset(instant: Date, offsetMinutes: number): CalendarDate {
  return addMinutes(instant, offsetMinutes).toISOString().slice(0, 10);
}

/** `HH:MM` on a 24-hour clock. */
export function timeAtOffset(instant: Date, offsetMinutes: number): string {
  const shown = addMinutes(instant, offsetMinutes);
  return `${twoDigits(shown.getUTCHours())}:${twoDigits(shown.getUTCMinutes())}`;
}

function twoDigits(number: number): string {
  return String(number).padStart(2, "0");
}
