import { inForceOn, type Dated } from "@hr/rules/calendar/dated";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import { useRef, useState } from "react";
import { useToday } from "../session/use-site-clock.ts";

export interface DatedValues<Values> {
  /** The date of the version that is being corrected, or else today. */
  validFrom: CalendarDate;
  corrects: boolean;
  initial: Values;
  /** The values for another date: what holds on it, with whatever has been edited on top. */
  moveTo: (date: CalendarDate, typed: Values) => Values;
  isChanged: (date: CalendarDate, typed: Values) => boolean;
}

function isSame(one: unknown, other: unknown): boolean {
  return JSON.stringify(one) === JSON.stringify(other);
}

/** For a form that corrects the version that starts on `from`, or without one makes a change from a date. */
export function useDatedValues<Version extends Dated, Values extends object>(
  loaded: Version[],
  from: CalendarDate | undefined,
  valuesOf: (version: Version) => Values,
): DatedValues<Values> {
  // Somebody else's change, loaded meanwhile, must not look like an edit made here.
  const [versions] = useState(loaded);
  const today = useToday();
  const validFrom = versions.find((version) => version.validFrom === from)?.validFrom;
  const valuesOn = (date: CalendarDate): Values => valuesOf(inForceOn(versions, date));
  const initial = valuesOn(validFrom ?? today);
  const lastGiven = useRef(initial);
  const edited = useRef(new Set<keyof Values>());

  function moveTo(date: CalendarDate, typed: Values): Values {
    const values = { ...valuesOn(date) };
    for (const field in typed) {
      if (!isSame(typed[field], lastGiven.current[field])) edited.current.add(field);
      if (edited.current.has(field)) values[field] = typed[field];
    }
    lastGiven.current = values;
    return values;
  }

  return {
    validFrom: validFrom ?? today,
    corrects: validFrom !== undefined,
    initial,
    moveTo,
    isChanged: (date, typed) => !isSame(typed, valuesOn(date)),
  };
}
