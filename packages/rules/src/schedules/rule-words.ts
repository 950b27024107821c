import { formatDuration } from "../calendar/format-dates.ts";
import { formatClockRanges } from "../calendar/site-clock.ts";
import { toTypedNumber } from "../input/typed-number.ts";
import { DEFAULT_LOCALES, type Language, type Translated } from "../language.ts";
import type { ContractRules, PayBand } from "./contract.ts";
import { BAND_DAY_NAMES, BAND_TIME_NAMES, PART_MONTH_NAMES, PERIOD_NAMES, POLICY_NAMES } from "./labels.ts";
import type { PayItem } from "./pay-items.ts";

/** What gives names to the keys and ids in a contract's rules. */
export interface RuleNames {
  items: PayItem[];
  categories: { id: string; name: string }[];
}

const OR = { en: " or ", it: " o " };
const NO_LIMIT = { en: "No limit", it: "Nessun limite" };

function inBothLanguages(write: (language: Language) => string): Translated {
  return { en: write("en"), it: write("it") };
}

/** As in "Overtime on Sundays or on public holidays, 22:00–06:00, after 2 h in the day". */
export function describeBand({ time, days, clock, afterMinutes, within }: PayBand, language: Language): string {
  const when = days.map((day) => BAND_DAY_NAMES[day][language]).join(OR[language]);
  const parts = [`${BAND_TIME_NAMES[time][language]} ${when}`.trim()];
  if (clock) parts.push(formatClockRanges([clock]));
  if (afterMinutes > 0) {
    const length = formatDuration(afterMinutes);
    const period = within === "day" ? "nel giorno" : "nella settimana";
    parts.push({ en: `after ${length} in the ${within}`, it: `oltre ${length} ${period}` }[language]);
  }
  return parts.join(", ");
}

function describeBands(bands: PayBand[], { items }: RuleNames): Translated | null {
  if (bands.length === 0) return null;
  const nameOf = ({ itemKey }: PayBand): Translated | undefined => items.find(({ key }) => key === itemKey)?.name;
  return inBothLanguages((language) =>
    bands.map((band) => `${describeBand(band, language)}: ${nameOf(band)?.[language]}`).join("\n"),
  );
}

function describeAllowances(allowances: ContractRules["allowances"], { categories }: RuleNames): Translated | null {
  if (allowances.length === 0) return null;
  return inBothLanguages((language) =>
    allowances
      .map(({ categoryId, allowance }) => {
        const name = categories.find(({ id }) => id === categoryId)?.name;
        return `${name}: ${toTypedNumber(allowance, DEFAULT_LOCALES[language])}`;
      })
      .join("\n"),
  );
}

function describeLimit(minutes: number | null): Translated | string {
  return minutes === null ? NO_LIMIT : formatDuration(minutes);
}

export type DescribedRules = Record<keyof ContractRules, Translated | string | number | boolean | null>;

/** Each rule as a person reads it. */
export function describeRules(rules: ContractRules, names: RuleNames): DescribedRules {
  return {
    ...rules,
    extraTime: POLICY_NAMES[rules.extraTime],
    countedBy: PERIOD_NAMES[rules.countedBy],
    fullTimeWeekMinutes: formatDuration(rules.fullTimeWeekMinutes),
    fullTimeDayMinutes: formatDuration(rules.fullTimeDayMinutes),
    bands: describeBands(rules.bands, names),
    dailyRestMinutes: describeLimit(rules.dailyRestMinutes),
    weeklyRestMinutes: describeLimit(rules.weeklyRestMinutes),
    averageWeekMinutes: describeLimit(rules.averageWeekMinutes),
    yearlyOvertimeMinutes: describeLimit(rules.yearlyOvertimeMinutes),
    allowances: describeAllowances(rules.allowances, names),
    leavePartMonth: PART_MONTH_NAMES[rules.leavePartMonth],
  };
}
