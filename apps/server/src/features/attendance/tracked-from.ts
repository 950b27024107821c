import type { CalendarDate } from "@hr/rules/calendar/dates";
import { sql, type RawBuilder } from "kysely";

/** A member's first tracked day. Planned hours need no punches, so without clocking their first month is a whole one. */
export const TRACKED_FROM: RawBuilder<CalendarDate> = sql`coalesce(
  (select tracked_from from attendance_settings),
  (
    select min(greatest(start_date, date_trunc('month', members.added_on)::date)) from periods_without_clocking
    where members.added_on between start_date and coalesce(end_date, 'infinity')
  ),
  members.added_on
)`;
