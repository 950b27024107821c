import { weekOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { addMinutes } from "@hr/rules/calendar/instants";
import type { MemberContext } from "../../../context/context.ts";
import { requirePermissionFor } from "../../../context/permissions.ts";
import { batchesOf } from "../../../database/batches.ts";
import { anyOf } from "../../../database/sql.ts";
import { translatedPeriod } from "../../../translated.ts";
import { notify } from "../../notifications/notify.ts";
import { loadDueMinutes, NOT_SUBMITTED, selectTeamWeeks } from "./queries.ts";

const MINUTES_BETWEEN_REMINDERS = 12 * 60;

/** Reminds one person, several, or all who owe the week. Nobody is reminded for a week off. Gives how many were told. */
export async function remindToSubmit(
  context: MemberContext,
  date: CalendarDate,
  { memberId, memberIds }: { memberId?: string | null; memberIds?: string[] | null },
): Promise<number> {
  const { member } = context;
  const week = weekOf(date);
  const team = selectTeamWeeks(context, week)
    .select("members.id")
    .where(NOT_SUBMITTED)
    .where("members.id", "!=", member.id);
  if (memberId) await requirePermissionFor(context, "timesheets.view", memberId);

  const chosen = memberId ? [memberId] : memberIds;
  const late = (await (chosen ? team.where("members.id", "=", anyOf(chosen)) : team).execute()).map(({ id }) => id);
  const due = await loadDueMinutes(context, late, week);
  const reminded = await markReminded(
    context,
    late.filter((id) => due.get(id) !== 0),
    week.start,
  );

  const dates = translatedPeriod(week);
  await notify(context, reminded, {
    topic: "reminders",
    text: {
      en: `${member.name} asks you to submit your timesheet (${dates.en}).`,
      it: `${member.name} ti chiede di inviare il foglio ore (${dates.it}).`,
    },
    path: `/timesheet?weekStart=${week.start}`,
  });
  return reminded.length;
}

/** Gives those who had not been reminded lately. */
async function markReminded(
  { db, now }: MemberContext,
  memberIds: string[],
  weekStart: CalendarDate,
): Promise<string[]> {
  const longAgo = addMinutes(now, -MINUTES_BETWEEN_REMINDERS);
  const marked: string[] = [];
  for (const batch of batchesOf(memberIds.toSorted())) {
    const weeks = await db
      .insertInto("timesheetWeeks")
      .values(batch.map((memberId) => ({ memberId, weekStart, remindedAt: now })))
      .onConflict((conflict) =>
        conflict
          .columns(["memberId", "weekStart"])
          .doUpdateSet({ remindedAt: now })
          .where((eb) => eb("timesheetWeeks.remindedAt", "is", null).or("timesheetWeeks.remindedAt", "<", longAgo)),
      )
      .returning("memberId")
      .execute();
    marked.push(...weeks.map(({ memberId }) => memberId));
  }
  return marked;
}
