import type { ExtraTime } from "@hr/rules/attendance/extra-time";
import { EXTRA_TIME_OUTCOMES } from "@hr/rules/attendance/extra-time-decision";

const PARTS = ["undecided", ...EXTRA_TIME_OUTCOMES] as const;

export interface Part {
  name: (typeof PARTS)[number];
  minutes: number;
}

/** Those that have any minutes. */
export function partsOf(extraTime: ExtraTime): Part[] {
  return PARTS.map((name) => ({ name, minutes: extraTime[`${name}Minutes`] })).filter(({ minutes }) => minutes > 0);
}
