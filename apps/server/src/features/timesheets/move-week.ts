import { nextWeekStatus, type WeekEvent } from "@hr/rules/timesheets/week-lifecycle";
import type { Db } from "../../database/database.ts";
import type { Week } from "./queries.ts";

/** Moves a locked week along its lifecycle, storing it on first use. Gives its id. */
export async function moveWeek(
  db: Db,
  week: Week,
  event: WeekEvent,
  details: Partial<Pick<Week, "everSubmitted" | "returnReason">> = {},
): Promise<string> {
  const status = nextWeekStatus(week.status, event);
  if (week.id !== null && week.status === status) return week.id;

  const change = { ...details, status };
  const { id } = await db
    .insertInto("timesheetWeeks")
    .values({ ...change, memberId: week.memberId, weekStart: week.weekStart })
    .onConflict((conflict) => conflict.columns(["memberId", "weekStart"]).doUpdateSet(change))
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}
