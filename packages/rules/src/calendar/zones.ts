// For the server only: iOS rejects some zone names, so devices are sent offsets instead.
import { Temporal } from "temporal-polyfill";
import { yearsOf, type CalendarDate, type Period } from "./dates.ts";
import { dateAtOffset, type ZoneOffsets } from "./instants.ts";

const MINUTE_NS = 60e9;

function inZone(instant: Date, timeZone: string): Temporal.ZonedDateTime {
  return Temporal.Instant.fromEpochMilliseconds(instant.getTime()).toZonedDateTimeISO(timeZone);
}

export function offsetInZone(instant: Date, timeZone: string): number {
  return inZone(instant, timeZone).offsetNanoseconds / MINUTE_NS;
}

export function dateInZone(instant: Date, timeZone: string): CalendarDate {
  return dateAtOffset(instant, offsetInZone(instant, timeZone));
}

/** `dateInZone` for one instant and many people. Reading a zone is slow, and thousands of people share a few. */
export function datesAt(instant: Date): (timeZone: string) => CalendarDate {
  const dates = new Map<string, CalendarDate>();
  return (timeZone) => {
    const date = dates.get(timeZone) ?? dateInZone(instant, timeZone);
    dates.set(timeZone, date);
    return date;
  };
}

export function startOfDayInZone(date: CalendarDate, timeZone: string): Date {
  return new Date(Temporal.PlainDate.from(date).toZonedDateTime(timeZone).epochMilliseconds);
}

export function zoneOffsets(now: Date, timeZone: string): ZoneOffsets {
  const change = inZone(now, timeZone).getTimeZoneTransition("next");
  return {
    offsetMinutes: offsetInZone(now, timeZone),
    nextChange: change && {
      at: new Date(change.epochMilliseconds),
      offsetMinutes: change.offsetNanoseconds / MINUTE_NS,
    },
  };
}

/** When a zone's clocks show `HH:MM` on a date: once as a rule, twice as they go back, never as they go forward. */
export function instantsShowing(date: CalendarDate, time: string, timeZone: string): Date[] {
  const shown = Temporal.PlainDateTime.from(`${date}T${time}`);
  const earlier = shown.toZonedDateTime(timeZone, { disambiguation: "earlier" });
  const later = shown.toZonedDateTime(timeZone, { disambiguation: "later" });
  if (!earlier.toPlainDateTime().equals(shown)) return [];
  return (earlier.equals(later) ? [earlier] : [earlier, later]).map(
    ({ epochMilliseconds }) => new Date(epochMilliseconds),
  );
}

// Finding a change of offset takes milliseconds, and every calendar asks for the same few years.
const offsetsByYear = new Map<string, ZoneOffsets[]>();

/** Each offset that holds in the years of a period, in order, with the change that ends it. */
export function offsetsDuring(period: Period, timeZone: string): ZoneOffsets[] {
  return yearsOf(period).flatMap((year) => {
    const key = `${timeZone} ${year}`;
    const offsets = offsetsByYear.get(key) ?? offsetsFrom(new Date(`${year - 1}-12-30`), year, timeZone);
    offsetsByYear.set(key, offsets);
    return offsets;
  });
}

function offsetsFrom(instant: Date, lastYear: number, timeZone: string): ZoneOffsets[] {
  const offsets = zoneOffsets(instant, timeZone);
  const next = offsets.nextChange?.at;
  return next && next.getUTCFullYear() <= lastYear ? [offsets, ...offsetsFrom(next, lastYear, timeZone)] : [offsets];
}
