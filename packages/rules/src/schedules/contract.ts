import { z } from "zod";
import type { Dated } from "../calendar/dated.ts";
import { MINUTES_IN_A_DAY } from "../calendar/instants.ts";
import { dateField, idField, nameField, requiredText } from "../input/fields.ts";
import { allowanceField } from "../leave/category.ts";
import { Refusal } from "../refusals/refusal.ts";
import { isPaidExtraTime, isPremium, type PayItem } from "./pay-items.ts";
import { clockRange } from "./shift.ts";

export const COUNTING_PERIODS = ["day", "week"] as const;

/** What becomes of extra time that nobody has decided. */
export const EXTRA_TIME_POLICIES = ["wait", "pay", "bank", "refuse"] as const;

/** What a part of a month earns of its leave: its share by days, or all of it with at least or more than 15 days. */
export const PART_MONTH_RULES = ["byDays", "fromFifteenDays", "overFifteenDays"] as const;

/** `extra` is supplementary time and overtime alike. */
export const BAND_TIMES = ["ordinary", "supplementary", "overtime", "extra"] as const;

/**
 * The first four test a minute's own date, and the others its work day.
 * `dayOff` is any work day with nothing planned: a free day, the weekly rest, or a holiday that is not worked.
 */
export const BAND_DAYS = ["weekday", "saturday", "sunday", "holiday", "free", "rest", "dayOff"] as const;
export type BandDay = (typeof BAND_DAYS)[number];

export const NIGHT = { start: 22 * 60, end: 30 * 60 };

/** For the rules that are typed in hours. */
export const MAX_HOURS = {
  fullTimeWeekMinutes: 84,
  fullTimeDayMinutes: 24,
  dailyRestMinutes: 24,
  weeklyRestMinutes: 48,
  averageWeekMinutes: 168,
  yearlyOvertimeMinutes: 2000,
  afterMinutes: 168,
};

function minutesUpTo(hours: number): z.ZodInt {
  return z
    .int()
    .min(0)
    .max(hours * 60);
}

/** Tests a minute. The first band that fits gives an extra minute its pay item, and an ordinary one its premium. */
export const payBand = z.object({
  time: z.enum(BAND_TIMES),
  /** Any one of them must fit. With none, every day does. */
  days: z.array(z.enum(BAND_DAYS)).max(BAND_DAYS.length).default([]),
  clock: clockRange.nullable().default(null),
  /** It fits only once the day or week has had this much paid time of the minute's own kind. */
  afterMinutes: minutesUpTo(MAX_HOURS.afterMinutes).default(0),
  within: z.enum(COUNTING_PERIODS).default("day"),
  itemKey: requiredText(60),
});
export type PayBand = z.output<typeof payBand>;

/** The part of a contract that says how punches are counted. A device needs it for the running day. */
const countingRules = z.object({
  /** Up to so many minutes before or after a timed shift count nothing. */
  edgeMinutes: minutesUpTo(2),
  graceMinutes: minutesUpTo(1),
  /** The break from 13:00 that a flexible day with two clock-ins is taken to have. Zero for none. */
  lunchMinutes: minutesUpTo(3),
  /** False credits a trip day only if it has no punches. */
  creditsPunchedTrips: z.boolean(),
  /** False asks for punches on a day of smart working. */
  creditsSmartWorking: z.boolean(),
  lateSmartWorkingNeedsApproval: z.boolean(),
});
export type CountingRules = z.output<typeof countingRules>;

export const contractRules = countingRules.extend({
  fullTimeWeekMinutes: minutesUpTo(MAX_HOURS.fullTimeWeekMinutes).min(1),
  fullTimeDayMinutes: minutesUpTo(MAX_HOURS.fullTimeDayMinutes).min(1),
  countedBy: z.enum(COUNTING_PERIODS),
  extraTime: z.enum(EXTRA_TIME_POLICIES),
  bands: z.array(payBand).max(50),
  /** For bands whose overtime has no night of its own: its minutes carry the premiums too. */
  premiumsOnExtraTime: z.boolean(),
  /** A declared day still counts once it has become a holiday or a free day. */
  smartWorkingOnDaysOff: z.boolean(),
  // The legal limits. One that is null is not watched.
  dailyRestMinutes: minutesUpTo(MAX_HOURS.dailyRestMinutes).nullable().default(null),
  weeklyRestMinutes: minutesUpTo(MAX_HOURS.weeklyRestMinutes).nullable().default(null),
  averageWeekMinutes: minutesUpTo(MAX_HOURS.averageWeekMinutes).nullable().default(null),
  averagedWeeks: z.int().min(1).max(52),
  yearlyOvertimeMinutes: minutesUpTo(MAX_HOURS.yearlyOvertimeMinutes).nullable().default(null),
  /** In place of these categories' own allowances. */
  allowances: z.array(z.object({ categoryId: idField, allowance: allowanceField })).max(50),
  leavePartMonth: z.enum(PART_MONTH_RULES),
  /** A week off costs six days of a yearly allowance, also for those who work five. */
  sixDayLeaveWeek: z.boolean(),
});
export type ContractRules = z.output<typeof contractRules>;

export const contractInput = z.object({
  id: idField.nullish(),
  name: nameField,
  active: z.boolean(),
  /** Newcomers get it. */
  isDefault: z.boolean(),
  /** A new contract's rules hold from the start. */
  validFrom: dateField,
  /** See `carriedForward`. */
  carryForward: z.boolean().optional(),
  /** Left out, the versions stay as they are. */
  rules: contractRules.nullish(),
});
export type ContractInput = z.output<typeof contractInput>;

export interface Contract extends Pick<ContractInput, "name" | "active" | "isDefault"> {
  id: string;
  versions: Dated<ContractRules>[];
}

export function band(time: PayBand["time"], itemKey: string, tests: Partial<PayBand> = {}): PayBand {
  return { time, days: [], clock: null, afterMinutes: 0, within: "day", itemKey, ...tests };
}

export const STANDARD_CONTRACT_NAME = { en: "Standard rules", it: "Regole standard" };

/** The rules where no collective contract applies. */
export const STANDARD_RULES: ContractRules = {
  edgeMinutes: 15,
  graceMinutes: 5,
  lunchMinutes: 60,
  creditsPunchedTrips: true,
  creditsSmartWorking: true,
  lateSmartWorkingNeedsApproval: true,
  fullTimeWeekMinutes: 40 * 60,
  fullTimeDayMinutes: 8 * 60,
  countedBy: "day",
  extraTime: "wait",
  bands: [
    band("extra", "restDayOvertime", { days: ["dayOff"] }),
    band("supplementary", "supplementary"),
    band("overtime", "overtime"),
    band("ordinary", "holidayNight", { days: ["holiday"], clock: NIGHT }),
    band("ordinary", "night", { clock: NIGHT }),
    band("ordinary", "holidayWork", { days: ["holiday"] }),
  ],
  premiumsOnExtraTime: true,
  smartWorkingOnDaysOff: false,
  dailyRestMinutes: 11 * 60,
  weeklyRestMinutes: 24 * 60,
  averageWeekMinutes: 48 * 60,
  averagedWeeks: 17,
  yearlyOvertimeMinutes: 250 * 60,
  allowances: [],
  leavePartMonth: "byDays",
  sixDayLeaveWeek: false,
};

/** An ordinary minute can only gain a premium, and an extra one needs an item that pays it. */
export function itemsFor(time: PayBand["time"], items: PayItem[]): PayItem[] {
  return items.filter(({ item }) => (time === "ordinary" ? isPremium(item) : isPaidExtraTime(item)));
}

export function checkBands(bands: PayBand[], items: PayItem[]): void {
  for (const [index, { time, clock, itemKey, afterMinutes, within }] of bands.entries()) {
    const field = `rules.bands[${index}]`;
    if (!itemsFor(time, items).some(({ key }) => key === itemKey)) {
      throw new Refusal("BAND_ITEM_DOES_NOT_FIT", { field: `${field}.itemKey` });
    }
    // Ordinary minutes are placed within their day only.
    if (time === "ordinary" && afterMinutes > 0 && within === "week") {
      throw new Refusal("INVALID_VALUE", { field: `${field}.within` });
    }
    if (clock && (clock.end <= clock.start || clock.start >= MINUTES_IN_A_DAY)) {
      throw new Refusal("END_BEFORE_START", { field: `${field}.clock.end` });
    }
  }
}
