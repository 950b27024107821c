import { inForceOn } from "@hr/rules/calendar/dated";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import { formatClockRanges } from "@hr/rules/calendar/site-clock";
import { USUAL, type RosterEntry } from "@hr/rules/schedules/roster/changes";
import { inOrderOfStart } from "@hr/rules/schedules/roster/cover";
import { DAY_NAMES, type RosterDay } from "@hr/rules/schedules/roster/roster-days";
import { flexibleHours, halvesOf, type Shift } from "@hr/rules/schedules/shift";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery, type Loading } from "../../../api/use-api-query.ts";
import { useLocale } from "../../../text/locale.ts";
import { useFormat } from "../../../text/use-format.ts";
import { useRosterText } from "./text.ts";

const SHIFTS = graphql(`
  query RosterShifts {
    shifts {
      id
      name
      label
      colour
      active
      versions {
        validFrom
        hours {
          morning
          afternoon
          intervals {
            start
            end
          }
        }
      }
    }
  }
`);

/** Something that a day can be changed to. */
export interface Brush {
  entry: RosterEntry;
  name: string;
  detail?: string;
  /** What it makes of a day. Missing for a person's schedule, which only the server knows. */
  plan?: Pick<RosterDay, "kind" | "shift" | "times" | "expectedMinutes">;
}

/** The active shifts with their hours on a date, the two kinds of day off, and the person's schedule. */
export function useBrushes(date: CalendarDate): Loading<Brush[]> {
  const t = useRosterText();
  const format = useFormat();
  const { language } = useLocale();
  const query = useApiQuery(SHIFTS, {});

  function shiftBrush(shift: Shift): Brush {
    const hours = inForceOn(shift.versions, date);
    const { morning, afternoon } = halvesOf(hours);
    return {
      entry: shift.id,
      name: shift.name,
      detail: formatClockRanges(hours.intervals) || format.duration(morning + afternoon),
      plan: { kind: "work", shift, times: hours.intervals, expectedMinutes: morning + afternoon },
    };
  }

  function dayOffBrush(kind: "free" | "rest"): Brush {
    return { entry: kind, name: DAY_NAMES[kind][language], plan: { kind, shift: null, times: [], expectedMinutes: 0 } };
  }

  const shifts = query.data?.shifts
    .filter(({ active }) => active)
    .map((shift) => ({
      ...shift,
      versions: shift.versions.map(({ validFrom, hours }) => ({ ...flexibleHours(hours), ...hours, validFrom })),
    }));
  const others = [dayOffBrush("free"), dayOffBrush("rest"), { entry: USUAL, name: t("usual"), detail: t("usualHint") }];
  return { ...query, data: shifts && [...inOrderOfStart(shifts, date).map(shiftBrush), ...others] };
}
