import type { CalendarDate } from "@hr/rules/calendar/dates";
import { nextWeekStatus, type WeekEvent } from "@hr/rules/timesheets/week-lifecycle";
import type { Db } from "../../database/database.ts";

/** Moves a person's week along its lifecycle, creating it on first use. The caller holds the member's lock. */
export async function moveWeek(
  db: Db,
  week: { memberId: string; weekStart: CalendarDate },
  event: WeekEvent,
): Promise<string> {
  const stored = await db
    .selectFrom("timesheetWeeks")
    .select(["id", "status"])
    .where((eb) => eb.and(week))
    .executeTakeFirst();
  const status = nextWeekStatus(stored?.status ?? "draft", event);
  if (stored?.status === status) return stored.id;

  const { id } = await db
    .insertInto("timesheetWeeks")
    .values({ ...week, status })
    .onConflict((conflict) => conflict.columns(["memberId", "weekStart"]).doUpdateSet({ status }))
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}
