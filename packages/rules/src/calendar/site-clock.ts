// Working time is counted on two scales. An epoch minute is an instant, in whole minutes since 1970.
// A clock minute is what a site's clock shows, in minutes from a date's midnight: 1500 is 01:00 on the next day.
import type { CalendarDate } from "./dates.ts";
import { MINUTE_MS, MINUTES_IN_A_DAY, type ZoneOffsets } from "./instants.ts";
import type { Stretch } from "./stretches.ts";

/** A date at a site. The offsets hold from the day before it. */
export interface SiteDate {
  date: CalendarDate;
  zone: ZoneOffsets;
}

export function epochMinuteOf(instant: Date): number {
  return Math.floor(instant.getTime() / MINUTE_MS);
}

export function instantOf(epochMinute: number): Date {
  return new Date(epochMinute * MINUTE_MS);
}

/** A time that the clocks show twice means the first. One that they skip means the moment of the change. */
export function toEpochMinute({ date, zone }: SiteDate, clockMinute: number): number {
  const shown = Date.parse(date) / MINUTE_MS + clockMinute;
  const { offsetMinutes, nextChange } = zone;
  if (!nextChange || shown - offsetMinutes < epochMinuteOf(nextChange.at)) return shown - offsetMinutes;
  return Math.max(shown - nextChange.offsetMinutes, epochMinuteOf(nextChange.at));
}

export function toEpochStretch(day: SiteDate, { start, end }: Stretch): Stretch {
  return { start: toEpochMinute(day, start), end: toEpochMinute(day, end) };
}

export function toClockMinute({ date, zone }: SiteDate, epochMinute: number): number {
  const { offsetMinutes } =
    zone.nextChange && epochMinute >= epochMinuteOf(zone.nextChange.at) ? zone.nextChange : zone;
  return epochMinute + offsetMinutes - Date.parse(date) / MINUTE_MS;
}

/** Reads `HH:MM`. */
export function clockMinuteOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** From one `HH:MM` to another. An end that is not after the start is on the next day. */
export function clockRangeOf(startTime: string, endTime: string): Stretch {
  const start = clockMinuteOf(startTime);
  const end = clockMinuteOf(endTime);
  return { start, end: end > start ? end : end + MINUTES_IN_A_DAY };
}

/** From one `HH:MM` to another. */
export interface TimeRange {
  start: string;
  end: string;
}

/** The parts of one working day. A part that starts earlier than the first is on the next day. */
export function intervalsOf(times: TimeRange[]): Stretch[] {
  return times.map((range) => {
    const { start, end } = clockRangeOf(range.start, range.end);
    const later = range.start < (times[0]?.start ?? "") ? MINUTES_IN_A_DAY : 0;
    return { start: start + later, end: end + later };
  });
}

export function timeRangeOf({ start, end }: Stretch): TimeRange {
  return { start: clockTimeOf(start), end: clockTimeOf(end) };
}

/** `HH:MM`, on whichever day the minute falls. */
export function clockTimeOf(clockMinute: number): string {
  return instantOf(clockMinute).toISOString().slice(11, 16);
}

/** As in `09:00–13:00, 14:00–18:00`. */
export function formatClockRanges(ranges: readonly Stretch[]): string {
  return ranges.map(({ start, end }) => `${clockTimeOf(start)}–${clockTimeOf(end)}`).join(", ");
}
