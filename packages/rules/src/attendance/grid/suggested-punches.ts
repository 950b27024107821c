import { MINUTES_IN_A_DAY } from "../../calendar/instants.ts";
import { clockTimeOf, epochMinuteOf, toClockMinute, toEpochMinute, toEpochStretch } from "../../calendar/site-clock.ts";
import { gapsBetween, minutesIn, spanOf, subtract, type Stretch } from "../../calendar/stretches.ts";
import { MIDDAY } from "../../schedules/shift.ts";
import { dueIntervals } from "../counting/due-intervals.ts";
import { areBothHalvesDue, dueMinutes, type DayFacts } from "../day-facts.ts";
import { clockedMinutes, clockedStretches } from "../pairs.ts";
import type { Span } from "../punch-times.ts";
import { alternates } from "../request.ts";

const USUAL_LUNCH_MINUTES = 60;

/** A day that lacks punches, with the planned times in their place. It moves no punch. Empty if there is no likely answer. */
export function suggestedPunches(day: DayFacts): Span[] {
  const timeOf = (minute: number): string => clockTimeOf(toClockMinute(day, minute));
  const stretches = day.punches.length === 0 ? asPlanned(day) : withPlannedBreak(day, withPlannedOut(day));
  return stretches.map(({ start, end }) => ({ in: timeOf(start), out: timeOf(end) }));
}

/** With two clock-ins a day, nobody punches a break. */
function asPlanned(day: DayFacts): Stretch[] {
  const planned = plannedStretches(day);
  const span = spanOf(planned);
  return span && day.rules.clocksPerDay === 2 && day.leave.length === 0 ? [span] : planned;
}

/** Flexible hours have no times, so their halves are put on either side of lunch. */
function plannedStretches(day: DayFacts): Stretch[] {
  if (day.intervals.length > 0) return dueIntervals(day).stretches;
  if (day.leave.length > 0) return [];

  const lunch = lunchOf(day);
  const halves = [
    { start: lunch.start - day.expected.morning, end: lunch.start },
    { start: lunch.end, end: lunch.end + day.expected.afternoon },
  ];
  return halves.filter(({ start, end }) => start < end);
}

/** A lunch that is not punched must be as long as the one that the contract takes off. */
function lunchOf(day: DayFacts): Stretch {
  const { lunchMinutes } = day.counting;
  const minutes = day.rules.clocksPerDay === 2 ? lunchMinutes : lunchMinutes || USUAL_LUNCH_MINUTES;
  return toEpochStretch(day, { start: MIDDAY, end: MIDDAY + minutes });
}

function withPlannedOut(day: DayFacts): Stretch[] {
  const last = day.punches.at(-1);
  if (!alternates(day.punches)) return [];
  if (last?.kind !== "in") return clockedStretches(day.punches);

  const start = epochMinuteOf(last.at);
  const end = day.intervals.length > 0 ? endOfShift(day, start) : endOfFlexibleDay(day, start);
  return end !== null && start < end ? [...clockedStretches(day.punches), { start, end }] : [];
}

/** A lone In that comes late in the day may well have been meant as the Out, so it gets no end. */
function endOfShift(day: DayFacts, lastIn: number): number | null {
  const shift = spanOf(plannedStretches(day));
  if (!shift) return null;
  return day.punches.length === 1 && lastIn > (shift.start + shift.end) / 2 ? null : shift.end;
}

/** When the hours that are due have been worked. */
function endOfFlexibleDay(day: DayFacts, lastIn: number): number | null {
  const lunch = lunchOf(day);
  const isLunchToCome = day.punches.length === 1 && areBothHalvesDue(day);
  if (isLunchToCome && lastIn >= lunch.start) return null;

  const withoutLunch = lastIn + dueMinutes(day) - clockedMinutes(day.punches);
  const end = isLunchToCome && withoutLunch > lunch.start ? withoutLunch + minutesIn([lunch]) : withoutLunch;
  return end < toEpochMinute(day, MINUTES_IN_A_DAY) ? end : null;
}

/** With four clock-ins a day, a single pair still lacks its break. */
function withPlannedBreak(day: DayFacts, worked: Stretch[]): Stretch[] {
  const [pair] = worked;
  const isBreakPunched = day.rules.clocksPerDay === 4 && areBothHalvesDue(day) && day.intervals.length !== 1;
  if (!pair || worked.length > 1 || !isBreakPunched) return worked;
  // Someone with flexible hours who stayed no longer than was due may have taken no break.
  if (day.intervals.length === 0 && minutesIn(worked) <= dueMinutes(day)) return [];

  const breaks = gapsBetween(plannedStretches(day)).filter(({ start, end }) => pair.start < start && end < pair.end);
  return breaks.length > 0 ? subtract(worked, breaks) : [];
}
