import type { AttendanceRules, DayFacts } from "@hr/rules/attendance/day-facts";
import { forgottenOutOf, type ForgottenOut } from "@hr/rules/attendance/forgotten-out";
import { isClockedIn, workDateOf, type PunchKind, type PunchPlan, type SiteTime } from "@hr/rules/attendance/punch";
import { runningDay, type RunningDay } from "@hr/rules/attendance/running-day";
import { weekdayOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { dateAtOffset } from "@hr/rules/calendar/instants";
import { DEFAULT_PATTERN, REST_DAY } from "@hr/rules/people/terms";
import { STANDARD_RULES } from "@hr/rules/schedules/contract";
import { flexibleHours } from "@hr/rules/schedules/shift";
import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery, type Loading } from "../../../api/use-api-query.ts";
import { useOnline } from "../../../api/use-online.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useMinute, useSiteOffset } from "../../../session/use-site-clock.ts";
import { zoneOf } from "../../../session/viewer.ts";
import { readPunch, SHOWN_PUNCH, type ShownPunch } from "../shown-punch.ts";
import { useRecentPunches } from "./use-recent-punches.ts";

export const LOADED_CLOCK = graphql(
  `
    fragment LoadedClock on Clock {
      rules {
        clocksPerDay
        voucherMinutes
        overtimeToleranceMinutes
      }
      punches {
        ...ShownPunch
      }
      days {
        date
        siteId
        employed
        tracked
        zone {
          offsetMinutes
          nextChange {
            at
            offsetMinutes
          }
        }
        kind
        shift {
          id
          name
          label
          colour
        }
        hours {
          morning
          afternoon
          intervals {
            start
            end
          }
          entryWindow {
            start
            end
          }
          graceMinutes
          roundingMinutes
          paidBreakMinutes
          clocksPerDay
        }
        intervals {
          start
          end
        }
        leaveIntervals {
          start
          end
        }
        rules {
          clocksPerDay
          voucherMinutes
          overtimeToleranceMinutes
        }
        counting {
          edgeMinutes
          graceMinutes
          lunchMinutes
          creditsPunchedTrips
          creditsSmartWorking
          lateSmartWorkingNeedsApproval
        }
        expected {
          morning
          afternoon
        }
        exemptFromClocking
        holiday
        holidayMinutes
        leave {
          categoryId
          categoryName
          payCode
          minutes
        }
        trip
        smartWorking
      }
      smartWorking {
        month
        allowedDays
        usedDays
      }
      waitingRequests {
        id
        date
        cause
        smartWorking
      }
      datesToCorrect
      vouchers
    }
  `,
  [SHOWN_PUNCH],
);

export const CLOCK = graphql(
  `
    query Clock {
      clock {
        ...LoadedClock
      }
    }
  `,
  [LOADED_CLOCK],
);

export type LoadedClock = ResultOf<typeof LOADED_CLOCK>;

export interface Clock extends RunningDay {
  day: DayFacts;
  punches: ShownPunch[];
  /** Of any day. */
  last: ShownPunch | null;
  expected: PunchKind;
  /** While there is one, a tap asks about it. */
  forgotten: ForgottenOut | null;
  plan: PunchPlan;
  /** Missing on a device that has only its cached session. */
  loaded: LoadedClock | undefined;
  /** The server cannot be asked about punches from other devices. */
  isUnreachable: boolean;
}

/**
 * The running work day, from what was last loaded and what is still in the queue.
 * While a larger query fills the cache of `CLOCK`, name it as `loadedBy`. The clock then loads by itself only after a change.
 */
export function useClock({ loadedBy }: { loadedBy?: Loading<unknown> } = {}): Clock {
  const { organisation } = useWorkplace();
  const offsetOf = useSiteOffset();
  const minute = useMinute();
  const online = useOnline();
  const query = useApiQuery(
    CLOCK,
    {},
    { enabled: !loadedBy || loadedBy.data !== undefined, filled: loadedBy !== undefined },
  );

  const loaded = query.data?.clock;
  const rules = loaded?.rules ?? {
    clocksPerDay: organisation.clocksPerDay,
    voucherMinutes: null,
    overtimeToleranceMinutes: 0,
  };
  const days = (loaded?.days ?? []).map((day) => ({ ...day, zone: zoneOf(day) }));
  const plan = { clocksPerDay: rules.clocksPerDay, days };
  const recent = useRecentPunches((loaded?.punches ?? []).map(readPunch), plan);

  const last = recent.at(-1) ?? null;
  const now = { at: minute, offsetMinutes: offsetOf(minute) };
  const forgotten = last && forgottenOutOf(dayOn(last.workDate), now);
  const expected = isClockedIn(last, now, plan) && !forgotten ? "out" : "in";
  const day = dayOn(workDateOf(last, { ...now, kind: expected }, plan));

  function dayOn(date: CalendarDate): DayFacts & { punches: ShownPunch[] } {
    const planned = days.find((each) => each.date === date) ?? usualDay(date, now, rules);
    return { ...planned, punches: recent.filter(({ workDate }) => workDate === date) };
  }

  return {
    ...runningDay(day, { now: minute, today: dateAtOffset(minute, now.offsetMinutes) }),
    day,
    punches: day.punches,
    last,
    expected,
    forgotten,
    plan,
    loaded,
    isUnreachable: !online || (loadedBy ?? query).error !== null,
  };
}

/** Stands in for a day that has not been loaded. */
function usualDay(date: CalendarDate, { offsetMinutes }: SiteTime, rules: AttendanceRules): Omit<DayFacts, "punches"> {
  const expected = DEFAULT_PATTERN[weekdayOf(date)] ?? REST_DAY;
  return {
    date,
    zone: { offsetMinutes, nextChange: null },
    kind: "work",
    shift: null,
    hours: flexibleHours(expected),
    intervals: [],
    leaveIntervals: [],
    rules,
    counting: STANDARD_RULES,
    siteId: "",
    employed: true,
    tracked: true,
    expected,
    exemptFromClocking: false,
    holiday: null,
    holidayMinutes: 0,
    leave: [],
    trip: false,
    smartWorking: false,
  };
}
