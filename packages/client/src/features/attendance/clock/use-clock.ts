import type { AttendanceRules, DayFacts } from "@hr/rules/attendance/day-facts";
import {
  isClockedIn,
  isLapsedIn,
  workDateOf,
  type PunchKind,
  type PunchPlan,
  type SiteTime,
} from "@hr/rules/attendance/punch";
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
import { useDevice } from "../../../device/device-context.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useMinute, useSiteOffset } from "../../../session/use-site-clock.ts";
import { zoneOf } from "../../../session/viewer.ts";
import { useQueuedWrites } from "../../../sync/queue-context.ts";
import { punchCommand } from "../commands.ts";
import { readPunch, SHOWN_PUNCH, type ShownPunch } from "../shown-punch.ts";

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
        cause
      }
      datesToCorrect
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
  plan: PunchPlan;
  /** Missing on a device that has only its cached session. */
  loaded: LoadedClock | undefined;
  /** The server cannot be asked about punches from other devices. */
  isUnreachable: boolean;
}

/**
 * The running work day, from what was last loaded and what is still in the queue.
 * While a larger query fills the cache of `CLOCK`, name it as `loadedBy`, and no request is made here.
 */
export function useClock({ loadedBy }: { loadedBy?: Loading<unknown> } = {}): Clock {
  const { organisation } = useWorkplace();
  const offsetOf = useSiteOffset();
  const minute = useMinute();
  const online = useOnline();
  const query = useApiQuery(CLOCK, {}, { enabled: !loadedBy });

  const loaded = query.data?.clock;
  const rules = loaded?.rules ?? {
    clocksPerDay: organisation.clocksPerDay,
    voucherMinutes: null,
    overtimeToleranceMinutes: 0,
  };
  const days = (loaded?.days ?? []).map((day) => ({ ...day, zone: zoneOf(day) }));
  const plan = { clocksPerDay: rules.clocksPerDay, days };
  const recent = useRecentPunches(loaded, plan);

  const last = recent.at(-1) ?? null;
  const now = { at: minute, offsetMinutes: offsetOf(minute) };
  const expected = isClockedIn(last, now, plan) ? "out" : "in";
  const workDate = workDateOf(last, { ...now, kind: expected }, plan);
  const punches = recent.filter((punch) => punch.workDate === workDate);
  const day = { ...(days.find(({ date }) => date === workDate) ?? usualDay(workDate, now, rules)), punches };

  return {
    ...runningDay(day, { now: minute, today: dateAtOffset(minute, now.offsetMinutes) }),
    day,
    punches,
    last,
    expected,
    plan,
    loaded,
    isUnreachable: !online || (loadedBy ?? query).error !== null,
  };
}

/** The loaded punches, followed by those still in the queue. */
function useRecentPunches(loaded: LoadedClock | undefined, plan: PunchPlan): ShownPunch[] {
  const { client } = useDevice().installation;
  const offsetOf = useSiteOffset();
  const punches = (loaded?.punches ?? []).map(readPunch);

  for (const { id, state, payload } of useQueuedWrites(punchCommand)) {
    if (state === "refused" || punches.some((punch) => punch.id === id)) continue;
    const at = new Date(payload.at);
    const tap = { kind: payload.kind, at, offsetMinutes: offsetOf(at) };
    const last = punches.at(-1) ?? null;
    const workDate = workDateOf(last, tap, plan);
    const isHeld = tap.kind === "out" && isLapsedIn(last, at);
    punches.push({
      ...tap,
      id,
      workDate,
      source: client,
      state: isHeld ? "requested" : "recorded",
      toBeVoided: false,
      queued: true,
    });
  }
  return punches;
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
