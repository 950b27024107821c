import { monthOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { isCountedInDays } from "@hr/rules/payroll/pay-codes";
import { payLinesOf, payTotalsOf } from "@hr/rules/payroll/pay-lines";
import { isPremium } from "@hr/rules/schedules/pay-items";
import type { MemberContext } from "../../../context/context.ts";
import { loadAttendanceDays } from "../../attendance/attendance-days.ts";
import { loadVisiblePerson } from "../../attendance/visible-people.ts";
import { loadOpenHeader } from "../month/open-month.ts";

interface DayPayLine {
  key: string;
  code: string;
  name: string;
  minutes: number | null;
  premium: boolean;
}

/** What payroll gets for one work day as it stands now. Whoever may see the day may see this. */
export async function loadDayPayLines(
  context: MemberContext,
  memberId: string,
  date: CalendarDate,
): Promise<DayPayLine[]> {
  const { id } = await loadVisiblePerson(context, memberId);
  const days = (await loadAttendanceDays(context, [id], { start: date, end: date })).get(id) ?? [];
  const { codes } = await loadOpenHeader(context, monthOf(date));

  return payTotalsOf(days.flatMap(payLinesOf), codes).map(({ key, item, code, name, minutes }) => ({
    key,
    code,
    name: name[context.member.language],
    minutes: isCountedInDays(item) ? null : minutes,
    premium: isPremium(item),
  }));
}
