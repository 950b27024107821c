import { inForceOn } from "../calendar/dated.ts";
import { yearOf, type CalendarDate } from "../calendar/dates.ts";
import { personalAllowanceIn, type LeaveAccount } from "./account.ts";
import { policyIn, type AbsenceCategory } from "./category.ts";
import { FULL_WEEK_DAYS, type UsualWeek } from "./usual-week.ts";

/** For a year, or for a month if it lapses monthly. One that HR set for the person is not scaled. */
export function allowanceOn(account: LeaveAccount, date: CalendarDate): number {
  return personalAllowanceIn(account, yearOf(date)) ?? usualAllowanceOn(account, date);
}

export function usualAllowanceOn({ category, weeks }: LeaveAccount, date: CalendarDate): number {
  return usualAllowanceFor(inForceOn(weeks, date), category, yearOf(date));
}

/** The contract's allowance, or else the category's, in proportion to the working week. */
export function usualAllowanceFor(week: UsualWeek, category: AbsenceCategory, year: number): number {
  const { days, minutes, contract } = week;
  const policy = policyIn(category.policies, year);
  if (year < category.followsTermsFrom) return policy.allowance;

  const { allowance } = contract.allowances.find(({ categoryId }) => categoryId === category.id) ?? policy;
  if (category.unit === "hours") return allowance * shareOf(minutes, contract.fullTimeWeekMinutes);
  // The monthly days of L.104 are due in full to whoever works more than half time.
  if (policy.accrual === "lapsesMonthly" && minutes > contract.fullTimeWeekMinutes / 2) return allowance;
  return allowance * shareOf(days, FULL_WEEK_DAYS);
}

function shareOf(worked: number, fullTime: number): number {
  return worked >= fullTime ? 1 : worked / fullTime;
}
