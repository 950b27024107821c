import type { CalendarDate } from "@hr/rules/calendar/dates";
import { dateAtOffset, offsetAt } from "@hr/rules/calendar/instants";
import { useSyncExternalStore } from "react";
import { useWorkplace } from "./session-context.ts";
import { zoneOf } from "./viewer.ts";

const MINUTE_MS = 60_000;

function everySecond(listener: () => void): () => void {
  const timer = setInterval(listener, 1000);
  return () => clearInterval(timer);
}

/** Gives the UTC offset of the member's site at an instant, whatever zone the device is in. */
export function useSiteOffset(): (at: Date) => number {
  const zone = zoneOf(useWorkplace());
  return (at) => offsetAt(zone, at);
}

/** The start of the current minute. The component draws again when it changes. */
export function useMinute(): Date {
  return new Date(useSyncExternalStore(everySecond, () => Math.floor(Date.now() / MINUTE_MS)) * MINUTE_MS);
}

export function useHasPassed(instant: string | undefined): boolean {
  return useSyncExternalStore(everySecond, () => instant !== undefined && Date.now() > Date.parse(instant));
}

/** Today at the member's site. */
export function useToday(): CalendarDate {
  const offsetOf = useSiteOffset();
  return useSyncExternalStore(everySecond, () => dateAtOffset(new Date(), offsetOf(new Date())));
}
