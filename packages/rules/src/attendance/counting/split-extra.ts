import {
  allAfter,
  allBefore,
  gapsBetween,
  intersect,
  merge,
  minutesIn,
  spanOf,
  splitAfter,
  subtract,
  type Stretch,
} from "../../calendar/stretches.ts";
import { expectedMinutes } from "../../schedules/planned-day.ts";
import { dueMinutes, type DayFacts } from "../day-facts.ts";
import type { Count, ExplanationLine } from "./explanation.ts";

export interface Split {
  ordinary: Stretch[];
  extra: Stretch[];
  /** A flexible day's minutes within the tolerance. They are not counted, but help to earn a voucher. */
  tolerated: Stretch[];
  explanation: ExplanationLine[];
}

/** Minutes outside the shift first make up what is short within it. A few more at either edge count nothing. */
export function splitTimedDay({ stretches, explanation }: Count, day: DayFacts, due: Stretch[]): Split {
  const shift = spanOf(due);
  if (!shift) return { ordinary: [], extra: stretches, tolerated: [], explanation };

  const [ordinary, extra] = splitAfter(intersect(stretches, due), dueMinutes(day));
  const lines = [...explanation];
  const between = subtract(merge([...gapsBetween(due), ...gapsBetween(day.intervals)]), due);
  const before = subtract([allBefore(shift)], between);
  const after = subtract([allAfter(shift)], between);
  const leadsToWork = ({ end }: Stretch): boolean => due.some(({ start }) => start === end);

  for (const side of [between, before, after]) {
    const outside = intersect(stretches, side);
    const short = dueMinutes(day) - minutesIn(ordinary);
    // The minutes next to the shift are the ones that make up.
    const [earlier, later] = splitAfter(outside, side === before ? minutesIn(outside) - short : short);
    const [madeUp, beyond] = side === before ? [later, earlier] : [earlier, later];

    ordinary.push(...madeUp);
    if (minutesIn(beyond) > day.counting.edgeMinutes) extra.push(...beyond);
    else lines.push(...beyond.map((stretch) => edgeLine(stretch, side === before || leadsToWork(stretch))));
  }
  return { ordinary: merge(ordinary), extra: merge(extra), tolerated: [], explanation: lines };
}

function edgeLine({ start, end }: Stretch, isEarlyIn: boolean): ExplanationLine {
  const minutes = start - end;
  return isEarlyIn
    ? { kind: "edgeIn", minutes, from: start, to: end }
    : { kind: "edgeOut", minutes, from: end, to: start };
}

/** The last minutes are the extra ones. A working day has none unless they pass the tolerance. */
export function splitFlexibleDay({ stretches, explanation }: Count, day: DayFacts): Split {
  const [ordinary, beyond] = splitAfter(stretches, dueMinutes(day));
  const minutes = minutesIn(beyond);
  if (minutes === 0 || expectedMinutes(day) === 0 || minutes > day.rules.overtimeToleranceMinutes) {
    return { ordinary, extra: beyond, tolerated: [], explanation };
  }
  return {
    ordinary,
    extra: [],
    tolerated: beyond,
    explanation: [...explanation, { kind: "tolerance", minutes: -minutes }],
  };
}
