import { z } from "zod";
import type { CalendarDate } from "../calendar/dates.ts";
import { dateField, idField } from "../input/fields.ts";
import type { MinorUnits } from "../money/currency.ts";
import { amountField } from "../money/typed-money.ts";
import { Refusal } from "../refusals/refusal.ts";
import { MAX_TRIP_DAYS } from "./trip-request.ts";

/** What the company or a host has paid for on a day. */
export const COVERS = ["nothing", "meals", "lodging", "both"] as const;
export type Cover = (typeof COVERS)[number];

const THIRDS_PAID: Record<Cover, number> = { nothing: 3, meals: 2, lodging: 2, both: 1 };

export const allowanceRateInput = z.object({
  id: idField.nullish(),
  validFrom: dateField,
  home: amountField,
  abroad: amountField,
});
export type AllowanceRateInput = z.output<typeof allowanceRateInput>;

export const allowanceClaimInput = z.object({
  tripId: idField,
  days: z.array(z.object({ date: dateField, cover: z.enum(COVERS) })).max(MAX_TRIP_DAYS),
});
export type AllowanceClaimInput = z.output<typeof allowanceClaimInput>;

export interface Allowance {
  date: CalendarDate;
  cover: Cover;
  amount: MinorUnits;
}

/** The full rate in force on a date, from rates in order of date. Zero means that none is paid. */
export function allowanceRateOn(rates: AllowanceRateInput[], date: CalendarDate, abroad: boolean): MinorUnits {
  const rate = rates.findLast(({ validFrom }) => validFrom <= date);
  if (!rate) return 0;
  return abroad ? rate.abroad : rate.home;
}

export function allowanceAmount(fullRate: MinorUnits, cover: Cover): MinorUnits {
  return Math.round((fullRate * THIRDS_PAID[cover]) / 3);
}

/** Prices each claimed day once, from the days that can be claimed. */
export function priceAllowances(
  claimed: AllowanceClaimInput["days"],
  days: { date: CalendarDate; fullRate: MinorUnits }[],
): Allowance[] {
  const covers = new Map(claimed.map(({ date, cover }) => [date, cover]));
  return Array.from(covers, ([date, cover]) => {
    const day = days.find((candidate) => candidate.date === date);
    if (!day) throw new Refusal("NO_ALLOWANCE_THAT_DAY", { values: { day: date } });
    return { date, cover, amount: allowanceAmount(day.fullRate, cover) };
  });
}
