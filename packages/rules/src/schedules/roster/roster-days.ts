import { datesOf, withNeighbours, type CalendarDate, type Period } from "../../calendar/dates.ts";
import { spanOf, type Stretch } from "../../calendar/stretches.ts";
import type { Translated } from "../../language.ts";
import { coveredMinutes, coveredStretch } from "../../leave/cover.ts";
import type { LeaveSpan } from "../../leave/span.ts";
import { sumOf } from "../../sum.ts";
import { DAY_OFF_NAMES } from "../labels.ts";
import { expectedMinutes, plannedDay, type PlannedDay } from "../planned-day.ts";
import { contractOn, type WorkCalendar } from "../work-calendar.ts";
import { withChanges, type DayChange } from "./changes.ts";

export const ROSTER_ABSENCES = ["leave", "trip", "partLeave", "requestedLeave"] as const;
type RosterAbsence = (typeof ROSTER_ABSENCES)[number];

/** `changed` is a published change. */
export const ROSTER_STATES = ["usual", "changed", "draft"] as const;
type RosterState = (typeof ROSTER_STATES)[number];

/** What a day without a shift is called. */
export const DAY_NAMES: Record<PlannedDay["kind"], Translated> = {
  work: { en: "Own hours", it: "Orario personale" },
  ...DAY_OFF_NAMES,
};

export interface RosterFacts {
  calendar: WorkCalendar;
  drafts: DayChange[];
  leave: (LeaveSpan & { approved: boolean })[];
  trips: Period[];
}

export interface RosterDay extends Pick<PlannedDay, "date" | "employed" | "kind" | "shift" | "holiday"> {
  /** A timed shift's intervals, in clock minutes. */
  times: Stretch[];
  expectedMinutes: number;
  absence: RosterAbsence | null;
  state: RosterState;
  /** The rest before or after this shift, if it is shorter than the contract allows. */
  shortRestMinutes: number | null;
}

/** One person's days, as they will be once their drafts are published. */
export function rosterDays(facts: RosterFacts, period: Period): RosterDay[] {
  const calendar = withChanges(facts.calendar, facts.drafts);
  const days = datesOf(withNeighbours(period)).map((date) => {
    const day = plannedDay(calendar, date);
    return Object.assign(day, { expectedMinutes: expectedMinutes(day), absence: absenceOn(day, facts) });
  });
  const worked = days.map((day) => (isAtWork(day) ? spanOf(day.intervals) : null));

  return days
    .map((day, index) => {
      const rest = Math.min(
        restBetween(worked[index - 1], worked[index]),
        restBetween(worked[index], worked[index + 1]),
      );
      const isShort = rest < (contractOn(calendar, day.date).dailyRestMinutes ?? 0);
      return {
        ...day,
        times: day.hours.intervals,
        state: stateOn(day.date, facts),
        shortRestMinutes: isShort ? rest : null,
      };
    })
    .slice(1, -1);
}

export function isAway({ absence }: Pick<RosterDay, "absence">): boolean {
  return absence === "leave" || absence === "trip";
}

export function isAtWork(day: Pick<RosterDay, "expectedMinutes" | "absence">): boolean {
  return day.expectedMinutes > 0 && !isAway(day);
}

/** Leave shows on the days off within it too, so that nobody is given a shift there by mistake. */
function absenceOn(day: PlannedDay, { leave, trips }: RosterFacts): RosterAbsence | null {
  const onDay = leave.filter((span) => coveredStretch(span, day));
  const approved = onDay.filter((span) => span.approved);
  const minutes = sumOf(approved, (span) => coveredMinutes(span, day));

  if (approved.length > 0 && minutes >= expectedMinutes(day)) return "leave";
  if (trips.some(({ start, end }) => start <= day.date && day.date <= end)) return "trip";
  if (minutes > 0) return "partLeave";
  return onDay.length > approved.length ? "requestedLeave" : null;
}

function restBetween(earlier: Stretch | null | undefined, later: Stretch | null | undefined): number {
  return earlier && later ? Math.max(0, later.start - earlier.end) : Infinity;
}

function stateOn(date: CalendarDate, { calendar, drafts }: RosterFacts): RosterState {
  if (drafts.some((draft) => draft.date === date)) return "draft";
  return calendar.roster.has(date) ? "changed" : "usual";
}
