import { inForceOn, type Dated } from "@hr/rules/calendar/dated";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import { useRef } from "react";
import { useToday } from "../session/use-site-clock.ts";
import { isSame } from "./merge-edits.ts";

export interface DatedValues<Values> {
  /** The date of the version that is being corrected, or else today. */
  validFrom: CalendarDate;
  corrects: boolean;
  initial: Values;
  /** The form carries them unseen, so that it notices somebody else's change to any of them. */
  versions: Dated[];
  /** The values for another date: what holds on it, with whatever has been edited on top. */
  moveTo: (date: CalendarDate, typed: Values) => Values;
  isChanged: (date: CalendarDate, typed: Values) => boolean;
}

/** For a form that corrects the version that starts on `from`, or without one makes a change from a date. */
export function useDatedValues<Version extends Dated, Values extends object>(
  versions: Version[],
  from: CalendarDate | undefined,
  valuesOf: (version: Version) => Values,
): DatedValues<Values> {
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
    versions,
    moveTo,
    isChanged: (date, typed) => !isSame(typed, valuesOn(date)),
  };
}
