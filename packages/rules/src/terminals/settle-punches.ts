import { workDateOf, type Punch, type PunchKind, type PunchPlan, type SiteTime } from "../attendance/punch.ts";
import { isRecorded, type StoredPunch } from "../attendance/stored-punch.ts";
import { addDays, type CalendarDate } from "../calendar/dates.ts";
import { addMinutes, dateAtOffset, minutesBetween, offsetAt, type ZoneOffsets } from "../calendar/instants.ts";
import { groupBy } from "../group-by.ts";
import { memoize } from "../memoize.ts";
import { employmentOn } from "../people/employment.ts";
import { plannedDay } from "../schedules/planned-day.ts";
import type { WorkCalendar } from "../schedules/work-calendar.ts";
import { areClose, burstsOf, meantTaps } from "./double-taps.ts";
import { shownDateOf, type FilePunch, type FilePunchOutcome } from "./file-punch.ts";
import { plannedPunchAt } from "./planned-punch.ts";
import { canFollow, mayBePair, settleDirection, type PlannedTap } from "./settle-direction.ts";

const FAST_CLOCK_MINUTES = 5;

interface ImportedPunch extends FilePunch {
  id: string;
  importedAt: Date;
  /** What HR has left out stays out. */
  outcome?: FilePunchOutcome;
}

export interface Settlement {
  outcome: FilePunchOutcome;
  workDate: CalendarDate;
  /** Only if it counts. */
  punch?: Punch;
}

interface SettlingFacts {
  calendar: WorkCalendar;
  clocksPerDay: number;
  /** The person's other punches around these, in every state. They stay as they are. */
  others: StoredPunch[];
}

type TimedPunch = ImportedPunch & SiteTime & { date: CalendarDate };
type CountedPunch = Punch & { id: string; state: string; pressed?: PunchKind | null };

/** The work days that someone has corrected, or has asked to correct. No file changes them. */
export function correctedDatesOf(punches: StoredPunch[]): Set<CalendarDate> {
  return new Set(punches.filter(showsCorrection).map(({ workDate }) => workDate));
}

function showsCorrection({ state, source, toBeVoided }: StoredPunch): boolean {
  switch (state) {
    case "recorded":
      return source === "correction" || toBeVoided;
    case "corrected":
      // A correction that was undone leaves the punches that it had added in this state.
      return source !== "correction";
    case "requested":
      return true;
    case "declined":
      return false;
  }
}

/** Decides what becomes of each of one person's punches from files, by id. Their order does not matter. */
export function settlePunches(punches: ImportedPunch[], facts: SettlingFacts): Map<string, Settlement> {
  const dayOn = memoize((date: CalendarDate) => plannedDay(facts.calendar, date));
  const planAround = memoize((date: CalendarDate) => ({
    clocksPerDay: facts.clocksPerDay,
    days: [addDays(date, -1), date, addDays(date, 1)].map(dayOn),
  }));

  const { timed, untimed } = readClock(punches, (date) => dayOn(date).zone);
  const bursts = burstsOf(timed);
  const meant = meantTaps(bursts);
  const byDate = groupBy(meant, ({ date }) => date);
  const taps = meant.map((tap) => {
    const plan = planAround(tap.date);
    return { ...tap, plan, planned: plannedPunchAt(tap, byDate.get(tap.date) ?? [], plan) };
  });

  const settled = settleInTurn(taps, facts, planAround);
  for (const burst of bursts) {
    const workDate = burst.map(({ id }) => settled.get(id)).find(Boolean)?.workDate ?? burst[0].date;
    for (const { id } of burst) settled.set(id, settled.get(id) ?? { outcome: "doubleTap", workDate });
  }
  return new Map([...untimed, ...settled]);
}

/** Gives each punch its instant, in order of time. Where the terminal's clock leaves that in doubt, the punch waits. */
function readClock(
  punches: ImportedPunch[],
  zoneOn: (date: CalendarDate) => ZoneOffsets,
): { timed: TimedPunch[]; untimed: Map<string, Settlement> } {
  const timed: TimedPunch[] = [];
  const untimed = new Map<string, Settlement>();
  for (const punch of punches) {
    const date = shownDateOf(punch);
    const time = onlyTimeShowing(punch, zoneOn(date));
    if (time && minutesBetween(punch.importedAt, time.at) <= FAST_CLOCK_MINUTES)
      timed.push({ ...punch, ...time, date: dateAtOffset(time.at, time.offsetMinutes) });
    else if (punch.outcome === "leftOut") untimed.set(punch.id, { outcome: "leftOut", workDate: date });
    else untimed.set(punch.id, { outcome: time ? "future" : "clockChange", workDate: date });
  }

  const outsFirst = ({ pressed }: FilePunch): number => (pressed === "out" ? 0 : 1);
  timed.sort((one, other) => one.at.getTime() - other.at.getTime() || outsFirst(one) - outsFirst(other));
  return { timed, untimed };
}

/** Null for a time that the clocks skip, or show twice, unless its offset is known. */
function onlyTimeShowing({ shownAt, shownOffset }: FilePunch, zone: ZoneOffsets): SiteTime | null {
  if (typeof shownOffset === "number") {
    const at = addMinutes(new Date(shownAt), -shownOffset);
    return { at, offsetMinutes: offsetAt(zone, at) };
  }

  const offsets = new Set([zone.offsetMinutes, (zone.nextChange ?? zone).offsetMinutes]);
  const [time = null, second] = [...offsets]
    .map((offsetMinutes) => ({ at: addMinutes(new Date(shownAt), -offsetMinutes), offsetMinutes }))
    .filter(({ at, offsetMinutes }) => offsetAt(zone, at) === offsetMinutes);
  return second ? null : time;
}

function settleInTurn(
  taps: (TimedPunch & PlannedTap)[],
  facts: SettlingFacts,
  planAround: (date: CalendarDate) => PunchPlan,
): Map<string, Settlement> {
  const others = facts.others.filter(isRecorded);
  const limits = { ...facts, others, correctedDates: correctedDatesOf(facts.others) };
  const timeline = [...others, ...taps].sort((one, other) => one.at.getTime() - other.at.getTime());
  const settled = new Map<string, Settlement>();
  const counted: CountedPunch[] = [];

  /** A punch from a file gives way to one that is already there. */
  function makeRoomFor(other: StoredPunch): void {
    const last = counted.at(-1);
    if (!last || !settled.has(last.id)) return;
    const keepsItsDay = other.kind === "in" || other.workDate === last.workDate;
    if (keepsItsDay && canFollow(last, other, planAround(other.workDate))) return;

    settled.set(last.id, { outcome: areClose(last, other) ? "doubleTap" : "outOfTurn", workDate: last.workDate });
    counted.pop();
    makeRoomFor(other);
  }

  for (const [index, entry] of timeline.entries()) {
    if ("state" in entry) {
      makeRoomFor(entry);
      counted.push(entry);
      continue;
    }
    const last = counted.at(-1);
    const settlement = settleTap(entry, last && mayBePair(last, entry) ? last : null, timeline[index + 1]);
    const allowed = unlessBarred(entry, settlement, limits);
    settled.set(entry.id, allowed);
    if (allowed.punch) counted.push({ ...allowed.punch, id: entry.id, state: "recorded", pressed: entry.pressed });
  }
  return settled;
}

function settleTap(tap: PlannedTap, last: CountedPunch | null, next: PlannedTap | Punch | undefined): Settlement {
  const { at, offsetMinutes, pressed, planned, plan } = tap;
  const kind = settleDirection(tap, last, next);
  if (kind === "in" || kind === "out") {
    const workDate = workDateOf(last, { kind, at, offsetMinutes }, plan);
    const outcome = pressed && pressed !== kind ? "reversed" : "recorded";
    return { outcome, workDate, punch: { kind, at, offsetMinutes, workDate } };
  }
  const near = kind === "doubleTap" ? last : planned;
  return { outcome: kind, workDate: near?.workDate ?? workDateOf(last, { kind: "in", at, offsetMinutes }, plan) };
}

function unlessBarred(
  tap: TimedPunch,
  settlement: Settlement,
  { calendar, others, correctedDates }: SettlingFacts & { correctedDates: Set<CalendarDate> },
): Settlement {
  const { workDate } = settlement;
  if (tap.outcome === "leftOut") return { outcome: "leftOut", workDate };
  if (!employmentOn(calendar.employments, workDate)) return { outcome: "outsideEmployment", workDate };
  if (!correctedDates.has(workDate)) return settlement;
  return { outcome: others.some((other) => areClose(other, tap)) ? "doubleTap" : "dayCorrected", workDate };
}
