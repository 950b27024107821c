import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { MemberContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";
import { moveWeek } from "./move-week.ts";
import { lockWeek } from "./queries.ts";

/** Makes a rejected week a draft again, as any edit to it does. */
export async function reopenWeek({ db, member }: MemberContext, date: CalendarDate): Promise<string> {
  requirePermission(member, "timesheets.enter");
  return moveWeek(db, await lockWeek(db, member.id, date), "edit");
}
