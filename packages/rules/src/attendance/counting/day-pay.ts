import { minutesIn, splitAfter } from "../../calendar/stretches.ts";
import { groupBy } from "../../group-by.ts";
import { band, type ContractRules, type PayBand } from "../../schedules/contract.ts";
import { expectedMinutes } from "../../schedules/planned-day.ts";
import { contractOn, usualWeekMinutes, type WorkCalendar } from "../../schedules/work-calendar.ts";
import { sumOf } from "../../sum.ts";
import type { PersonFacts } from "../attendance-facts.ts";
import { type ExtraTime, extraTimeOf } from "../extra-time.ts";
import { applyBands, type ItemMinutes } from "./bands.ts";
import { type CountedDay, workedOn, type WorkedStretch } from "./count-day.ts";

export interface DayPay {
  extraTime: ExtraTime;
  /** The part of the paid time that only brings a part-timer up to full time. */
  supplementaryMinutes: number;
  paidExtra: ItemMinutes[];
  premiums: ItemMinutes[];
}

/** Applies the decision and the contract's bands to a day. Takes the earlier days of its week. */
export function payOf(day: CountedDay, earlier: DayPay[], { calendar, decisions }: PersonFacts): DayPay {
  const { date } = day.facts;
  const contract = contractOn(calendar, date);
  const extraTime = extraTimeOf(minutesIn(day.extra), decisions.get(date), contract);
  const paid = takeLongest(day.extra, extraTime.paidMinutes);
  const authorised = takeLongest(day.extra, extraTime.paidMinutes + extraTime.bankedMinutes);
  const premiums = premiumsOf(day, authorised, contract, calendar);
  if (paid.length === 0) return { extraTime, supplementaryMinutes: 0, paidExtra: [], premiums };

  const { holidays } = calendar;
  const earlierSupplementary = sumOf(earlier, ({ supplementaryMinutes }) => supplementaryMinutes);
  const earlierOvertime = sumOf(earlier, (pay) => pay.extraTime.paidMinutes) - earlierSupplementary;
  const weekRoom = contract.fullTimeWeekMinutes - usualWeekMinutes(calendar, date) - earlierSupplementary;
  const dayRoom = contract.countedBy === "day" ? contract.fullTimeDayMinutes - expectedMinutes(day.facts) : Infinity;
  const [supplementary, overtime] = splitAfter(paid, Math.min(weekRoom, dayRoom));

  const paidExtra = byItem([
    ...applyBands(supplementary, extraBands(contract, "supplementary"), {
      holidays,
      earlierInWeek: earlierSupplementary,
    }),
    ...applyBands(overtime, extraBands(contract, "overtime"), { holidays, earlierInWeek: earlierOvertime }),
  ]);
  return { extraTime, supplementaryMinutes: minutesIn(supplementary), paidExtra, premiums };
}

/** Whoever authorises a part means the two hours after the shift, and not the twenty minutes before it. */
function takeLongest(stretches: WorkedStretch[], minutes: number): WorkedStretch[] {
  if (minutes === 0) return [];

  const longestFirst = [...stretches].sort((one, other) => minutesIn([other]) - minutesIn([one]));
  const [taken] = splitAfter(longestFirst, minutes);
  return taken.sort((one, other) => one.start - other.start);
}

/** A paid minute that no band fits goes to the built-in item, so that none is lost. */
function extraBands({ bands }: ContractRules, time: "supplementary" | "overtime"): PayBand[] {
  return [...bands.filter((each) => each.time === time || each.time === "extra"), band(time, time)];
}

/** Extra time has bands of its own for the kind of day, so it takes only the premiums for a time of day. */
function premiumsOf(
  { facts, ordinary, credited, tolerated }: CountedDay,
  authorised: WorkedStretch[],
  contract: ContractRules,
  calendar: WorkCalendar,
): ItemMinutes[] {
  const bands = contract.bands.filter(({ time }) => time === "ordinary");
  const beyond = contract.premiumsOnExtraTime ? [...workedOn(facts, tolerated), ...authorised] : [];
  return byItem([
    ...applyBands(workedOn(facts, [...ordinary, ...credited]), bands, calendar),
    ...applyBands(
      beyond,
      bands.filter(({ clock }) => clock !== null),
      calendar,
    ),
  ]);
}

function byItem(found: ItemMinutes[]): ItemMinutes[] {
  if (found.length < 2) return found;
  return [...groupBy(found, ({ key }) => key)].map(([key, parts]) => ({
    key,
    minutes: sumOf(parts, ({ minutes }) => minutes),
  }));
}
