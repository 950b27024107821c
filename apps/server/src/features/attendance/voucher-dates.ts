import type { CalendarDate, Period } from "@hr/rules/calendar/dates";
import type { OrganisationContext } from "../../context/context.ts";
import { loadAttendanceDays } from "./attendance-days.ts";

export async function loadVoucherDates(
  context: OrganisationContext,
  memberId: string,
  period: Period,
): Promise<CalendarDate[]> {
  const days = (await loadAttendanceDays(context, [memberId], period)).get(memberId) ?? [];
  return days.filter(({ voucher }) => voucher).map(({ date }) => date);
}
