import { countOverdue, reminderPeriod } from "@hr/rules/approvals/reminder";
import { addDays, type CalendarDate } from "@hr/rules/calendar/dates";
import { timeAtOffset } from "@hr/rules/calendar/instants";
import { dateInZone, datesAt, offsetInZone } from "@hr/rules/calendar/zones";
import { termsAt } from "@hr/rules/people/terms";
import type { WorkCalendar } from "@hr/rules/schedules/work-calendar";
import { sql, type NotNull } from "kysely";
import type { OrganisationContext } from "../../context/context.ts";
import type { Db } from "../../database/database.ts";
import { jsonb } from "../../database/sql.ts";
import { notifyEach } from "../notifications/notify.ts";
import { selectDeciders, WAITING } from "./deciders.ts";
import { overdueNotice } from "./notices.ts";
import { selectDelegationsInForce } from "./routing/candidates.ts";

const REMINDER_TIME = "08:00";

/** The most by which the date at a site can differ from the organisation's. */
const ZONE_SPREAD_DAYS = 2;

interface Reminder {
  memberId: string;
  today: CalendarDate;
  count: number;
}

/** Sends each approver at most one reminder a day, from the morning at their own site. */
export async function remindApprovers(context: OrganisationContext): Promise<void> {
  const { db, now, organisation, runtime } = context;
  const waiting = Map.groupBy(await loadWaiting(context), ({ memberId }) => memberId);
  const today = dateInZone(now, organisation.timeZone);
  const period = reminderPeriod(addDays(today, ZONE_SPREAD_DAYS));
  const calendars = await runtime.effects.loadWorkCalendars(db, [...waiting.keys()], period);

  const due = [...calendars].flatMap(([memberId, calendar]) => {
    const reminder = reminderDue(waiting.get(memberId) ?? [], calendar, now);
    return reminder ? [{ ...reminder, memberId }] : [];
  });
  const unsent = await recordAsSent(db, due);
  await notifyEach(
    context,
    unsent.map(({ memberId, count }) => ({ ...overdueNotice(count), memberId })),
  );
}

/** Someone who has a delegate today is away, and is left in peace. */
function loadWaiting(context: OrganisationContext): Promise<{ memberId: string; reachedAt: Date }[]> {
  return selectDeciders(context)
    .select(["step.id", "step.reachedAt", "decider.memberId"])
    .distinct()
    .where("step.status", "=", WAITING)
    .where("decider.memberId", "not in", selectDelegationsInForce(context).clearSelect().select("approverId"))
    .$narrowType<{ reachedAt: NotNull }>()
    .execute();
}

function reminderDue(
  steps: { reachedAt: Date }[],
  calendar: WorkCalendar,
  now: Date,
): Omit<Reminder, "memberId"> | null {
  const { timeZone } = termsAt(calendar.terms, datesAt(now));
  if (timeAtOffset(now, offsetInZone(now, timeZone)) < REMINDER_TIME) return null;

  const today = dateInZone(now, timeZone);
  const arrivals = steps.map(({ reachedAt }) => dateInZone(reachedAt, timeZone));
  const count = countOverdue(arrivals, calendar, today);
  return count > 0 ? { today, count } : null;
}

/** Gives those that had not been sent yet. */
async function recordAsSent(db: Db, reminders: Reminder[]): Promise<Reminder[]> {
  const { rows } = await sql<{ memberId: string }>`
    insert into approval_reminders (member_id, sent_on)
    select "memberId", today from jsonb_to_recordset(${jsonb(reminders)}) as due ("memberId" uuid, today date)
    on conflict (member_id) do update set sent_on = excluded.sent_on where approval_reminders.sent_on < excluded.sent_on
    returning member_id
  `.execute(db);
  const recorded = new Set(rows.map(({ memberId }) => memberId));
  return reminders.filter(({ memberId }) => recorded.has(memberId));
}
