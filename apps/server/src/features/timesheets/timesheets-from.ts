import type { CalendarDate } from "@hr/rules/calendar/dates";
import { sql, type RawBuilder } from "kysely";
import { TRACKED_FROM } from "../attendance/tracked-from.ts";

/** For a row of `members`: the first day for which hours can be expected, since nothing was recorded here before it. */
export const TIMESHEETS_FROM: RawBuilder<CalendarDate> = sql`least(
  members.added_on,
  ${TRACKED_FROM},
  (select min(date) from time_entries where member_id = members.id)
)`;
