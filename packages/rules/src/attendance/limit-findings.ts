import { addDays, type CalendarDate, type Period, periodOfYear, weekOf, yearOf } from "../calendar/dates.ts";
import { contractOn, type WorkCalendar } from "../schedules/work-calendar.ts";
import { sumOf } from "../sum.ts";
import type { AttendanceDay } from "./attendance-day.ts";
import type { PersonFacts } from "./attendance-facts.ts";
import type { Finding } from "./findings.ts";

export interface DatedFinding extends Finding {
  date: CalendarDate;
}

type Person = Pick<PersonFacts, "calendar" | "today" | "trackedFrom">;

interface Week {
  sunday: CalendarDate;
  days: AttendanceDay[];
}

export function wholeWeeksOf({ start, end }: Period): Period {
  return { start: weekOf(start).start, end: weekOf(end).end };
}

export function inPeriod<Item extends { date: CalendarDate }>(items: Item[], { start, end }: Period): Item[] {
  return items.filter(({ date }) => start <= date && date <= end);
}

/** Where the average week and the year's overtime are above the contract's limits. Takes the days of whole weeks. */
export function limitFindingsOf(history: AttendanceDay[], person: Person): DatedFinding[] {
  return [...overAverageWeek(weeksOf(history), person), ...overYearlyOvertime(history, person)];
}

/** What a period's own days tell about its long-term findings. */
export interface LimitRisk {
  /** If it has a long week, the date from which that is averaged. */
  averagedFrom: CalendarDate | null;
  /** If it has overtime, the lowest yearly limit that applies to it. */
  overtimeLimit: number | null;
  authorisesByItself: boolean;
}

/** Takes the days of the period's whole weeks. */
export function limitRiskOf(days: AttendanceDay[], person: Person, period: Period): LimitRisk {
  const { calendar } = person;
  const [averagedFrom = null] = weeksOf(days)
    .filter((week) => week.sunday <= period.end && isLongWeek(week, person))
    .map(({ sunday }) => addDays(period.start, -7 * (contractOn(calendar, sunday).averagedWeeks - 1)))
    .sort();
  const limits = inPeriod(days, period)
    .filter((day) => overtimeOf(day) > 0)
    .flatMap(({ date }) => contractOn(calendar, date).yearlyOvertimeMinutes ?? []);
  if (limits.length === 0) return { averagedFrom, overtimeLimit: null, authorisesByItself: false };
  return {
    averagedFrom,
    overtimeLimit: Math.min(...limits),
    authorisesByItself: authorisesByItself(calendar, yearUpTo(period)),
  };
}

export function yearUpTo({ start, end }: Period): Period {
  return { start: periodOfYear(yearOf(start)).start, end };
}

/** Takes what stored decisions pay or bank from the start of the year. */
export function mayBeOverYear({ overtimeLimit, authorisesByItself }: LimitRisk, decidedMinutes = 0): boolean {
  return overtimeLimit !== null && (authorisesByItself || decidedMinutes > overtimeLimit);
}

/** The Monday from which `limitFindingsOf` needs a person's days to tell a period's findings. Null if they can have none. */
export function historyStartOf({ averagedFrom }: LimitRisk, period: Period, mayBeOver: boolean): CalendarDate | null {
  const [earliest] = [averagedFrom, mayBeOver ? yearUpTo(period).start : null].filter((date) => date !== null).sort();
  return earliest ? weekOf(earliest).start : null;
}

function weeksOf(days: AttendanceDay[]): Week[] {
  return days.flatMap(({ date }, index) =>
    index % 7 === 6 ? { sunday: date, days: days.slice(index - 6, index + 1) } : [],
  );
}

function weekLimitOf({ sunday }: Week, { calendar }: Person): number {
  return contractOn(calendar, sunday).averageWeekMinutes ?? Infinity;
}

function isLongWeek(week: Week, person: Person): boolean {
  return week.sunday <= person.today && sumOf(week.days, (day) => day.countedMinutes) > weekLimitOf(week, person);
}

/** Only a long week is a finding, on its Sunday. A shorter one is already bringing the average down. */
function overAverageWeek(weeks: Week[], person: Person): DatedFinding[] {
  return weeks.flatMap((week, index): DatedFinding[] => {
    if (!isLongWeek(week, person)) return [];

    const { averagedWeeks } = contractOn(person.calendar, week.sunday);
    const minutes = averageOf(weeks.slice(0, index + 1).slice(-averagedWeeks), person);
    return minutes > weekLimitOf(week, person) ? [{ kind: "overAverageWeek", minutes, date: week.sunday }] : [];
  });
}

function averageOf(weeks: Week[], { trackedFrom }: Person): number {
  const tracked = weeks.filter(({ days }) => days.every(({ employed, date }) => employed && date >= trackedFrom));
  const minutes = sumOf(tracked, ({ days }) => sumOf(days.filter(isKnown), (day) => day.countedMinutes));
  const weeksAtWork = sumOf(tracked, shareAtWork);
  return weeksAtWork === 0 ? 0 : Math.round(minutes / weeksAtWork);
}

function isKnown({ completeness }: AttendanceDay): boolean {
  return completeness !== "missingPunches" && completeness !== "notOver";
}

/** Leave, holidays and days that lack punches are left out: with one of five days off, it is four fifths of a week. */
function shareAtWork({ days }: Week): number {
  const planned = sumOf(days, (day) => day.expectedMinutes + day.holidayMinutes);
  return planned === 0 ? 1 : sumOf(days.filter(isKnown), (day) => day.dueMinutes) / planned;
}

/** Each day that adds overtime beyond the limit is a finding. */
function overYearlyOvertime(days: AttendanceDay[], { calendar }: Person): DatedFinding[] {
  const totals = new Map<number, number>();
  const findings: DatedFinding[] = [];
  for (const day of days.filter((each) => overtimeOf(each) > 0)) {
    const { date } = day;
    const minutes = (totals.get(yearOf(date)) ?? 0) + overtimeOf(day);
    totals.set(yearOf(date), minutes);

    const limit = contractOn(calendar, date).yearlyOvertimeMinutes ?? Infinity;
    if (minutes > limit) findings.push({ kind: "overYearlyOvertime", minutes, date });
  }
  return findings;
}

function overtimeOf({ extraTime, supplementaryMinutes }: AttendanceDay): number {
  return extraTime.paidMinutes + extraTime.bankedMinutes - supplementaryMinutes;
}

/** Whether the person's contract pays or banks without a decision, at any time in the period. */
function authorisesByItself(calendar: WorkCalendar, { start, end }: Period): boolean {
  const versions = calendar.terms.flatMap(({ contractId }) => calendar.contracts.get(contractId)?.versions ?? []);
  const changes = [...calendar.terms, ...versions].map(({ validFrom }) => validFrom);
  return [start, ...changes.filter((date) => start < date && date <= end)]
    .map((date) => contractOn(calendar, date))
    .some(({ extraTime }) => extraTime === "pay" || extraTime === "bank");
}
