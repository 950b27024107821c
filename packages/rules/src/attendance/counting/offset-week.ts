import { monthOf } from "../../calendar/dates.ts";
import { merge, minutesIn, splitAfter } from "../../calendar/stretches.ts";
import { contractOn, type WorkCalendar } from "../../schedules/work-calendar.ts";
import { sumOf } from "../../sum.ts";
import { dueMinutes } from "../day-facts.ts";
import { type CountedDay, workedOn } from "./count-day.ts";
import type { ExplanationLine } from "./explanation.ts";

/** Where a contract counts by the week, its long and short days offset. Takes a week's days in order. */
export function offsetWeek(week: CountedDay[], calendar: WorkCalendar): CountedDay[] {
  const byWeek = week.filter(({ facts }) => facts.employed && contractOn(calendar, facts.date).countedBy === "week");
  if (byWeek.length === 0) return week;

  // Work on a holiday that is not worked is extra, however short the week.
  const pooled = byWeek.filter(
    ({ facts, completeness }) => completeness !== "notTracked" && facts.holidayMinutes === 0,
  );
  const isOver = byWeek.every((day) => day.isOver);
  const offset = replaceDays(byWeek, makeUpShortDays(fillOrdinaryTime(pooled), isOver));
  return replaceDays(week, settleInLastMonth(offset));
}

function replaceDays(days: CountedDay[], changed: CountedDay[]): CountedDay[] {
  return days.map((day) => changed.find(({ facts }) => facts === day.facts) ?? day);
}

/** Above zero for a long day, and below for a short one. */
function balanceOf({ facts, ordinary, creditedMinutes }: CountedDay): number {
  return minutesIn(ordinary) + creditedMinutes - dueMinutes(facts);
}

function explained({ explanation }: Pick<CountedDay, "explanation">, ...lines: ExplanationLine[]): ExplanationLine[] {
  return [...explanation, ...lines.filter(({ minutes }) => minutes !== 0)];
}

/**
 * Time is ordinary until the week's due is reached, so its last minutes are the extra ones.
 * Minutes within a day's tolerance help to reach it, but never make the week's extra time larger.
 */
function fillOrdinaryTime(days: CountedDay[]): CountedDay[] {
  let stillDue = sumOf(days, ({ facts, creditedMinutes }) => dueMinutes(facts) - creditedMinutes);
  let stillTolerated = sumOf(days, ({ tolerated }) => minutesIn(tolerated));

  return days.map((day) => {
    const [ordinary, beyond] = splitAfter(merge([...day.ordinary, ...day.tolerated, ...day.extra]), stillDue);
    const [tolerated, extra] = splitAfter(beyond, stillTolerated);
    stillDue -= minutesIn(ordinary);
    stillTolerated -= minutesIn(tolerated);

    return {
      ...day,
      ordinary,
      tolerated,
      extra: workedOn(day.facts, extra),
      countedMinutes: minutesIn(ordinary) + minutesIn(extra) + day.creditedMinutes,
      explanation: explained(
        { explanation: day.explanation.filter(({ kind }) => kind !== "tolerance") },
        { kind: "tolerance", minutes: -minutesIn(tolerated) },
        { kind: "weekExtra", minutes: minutesIn(extra) },
      ),
    };
  });
}

/** Long days make up for short ones first, and then for those that lack punches. Nothing is short until the week is over. */
function makeUpShortDays(days: CountedDay[], isWeekOver: boolean): CountedDay[] {
  const lacksPunches = ({ completeness }: CountedDay): boolean => completeness === "missingPunches";
  let spare = sumOf(days, (day) => Math.max(0, balanceOf(day)));

  return [...days.filter((day) => !lacksPunches(day)), ...days.filter(lacksPunches)].map((day) => {
    const unworked = day.isOver ? Math.max(0, -balanceOf(day)) : 0;
    const madeUp = Math.min(unworked, spare);
    spare -= madeUp;

    return {
      ...day,
      shortMinutes: isWeekOver && !lacksPunches(day) ? unworked - madeUp : 0,
      unexplainedMinutes: lacksPunches(day) ? unworked - madeUp : 0,
      explanation: explained(
        day,
        { kind: "weekOrdinary", minutes: Math.max(0, balanceOf(day)) },
        { kind: "weekMadeUp", minutes: madeUp },
      ),
    };
  });
}

/** A week's extra and short time belong to the month of its last day, so those of an earlier month pass to that day. */
function settleInLastMonth(days: CountedDay[]): CountedDay[] {
  const last = days.at(-1);
  if (!last) return days;

  const earlier = days.filter(({ facts }) => monthOf(facts.date) !== monthOf(last.facts.date));
  const moves = (day: CountedDay, sign: number, { facts: { date } }: CountedDay): ExplanationLine[] => [
    { kind: "extraMoved", minutes: sign * minutesIn(day.extra), date },
    { kind: "shortMoved", minutes: sign * day.shortMinutes, date },
  ];

  return replaceDays(days, [
    ...earlier.map((day) => ({
      ...day,
      extra: [],
      shortMinutes: 0,
      explanation: explained(day, ...moves(day, -1, last)),
    })),
    {
      ...last,
      extra: [...earlier, last].flatMap(({ extra }) => extra),
      shortMinutes: sumOf([...earlier, last], ({ shortMinutes }) => shortMinutes),
      explanation: explained(last, ...earlier.flatMap((day) => moves(day, 1, day))),
    },
  ]);
}
