import type { CalendarDate } from "@hr/rules/calendar/dates";
import { dateField } from "@hr/rules/input/fields";
import { useToday } from "../../session/use-site-clock.ts";

/** The date in a screen's address, or today if it has none that can be read. */
export function useDateOrToday(parameter: string | undefined): CalendarDate {
  const today = useToday();
  return dateField.safeParse(parameter).data ?? today;
}
