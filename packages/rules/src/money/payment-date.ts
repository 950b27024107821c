import { daysBetween, type CalendarDate } from "../calendar/dates.ts";
import { Refusal } from "../refusals/refusal.ts";

const LIKELY_WITHIN_DAYS = 60;

/** For the day on which money has changed hands. */
export function checkPaidOn(
  date: CalendarDate,
  { earliest, today }: { earliest: CalendarDate; today: CalendarDate },
): void {
  if (date > today) throw new Refusal("PAYMENT_DATE_AHEAD", { field: "date" });
  if (date < earliest) throw new Refusal("PAYMENT_DATE_TOO_EARLY", { field: "date", values: { day: earliest } });
}

/** Far enough from today to be a slip of the month or the year. */
export function isUnlikelyPaymentDate(date: CalendarDate, today: CalendarDate): boolean {
  return Math.abs(daysBetween(date, today)) > LIKELY_WITHIN_DAYS;
}
