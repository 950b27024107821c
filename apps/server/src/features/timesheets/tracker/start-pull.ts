import { addDays, weekOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { addMinutes } from "@hr/rules/calendar/instants";
import { dateInZone } from "@hr/rules/calendar/zones";
import { Refusal } from "@hr/rules/refusals/refusal";
import { checkWeekIsOpen } from "@hr/rules/timesheets/week-lifecycle";
import type { MemberContext, OrganisationContext } from "../../../context/context.ts";
import { loadOwnWeek } from "../queries.ts";
import { pullJob } from "./pull-job.ts";
import { findPull, LONGEST_PULL_MINUTES } from "./pulls.ts";

const SHARED_FOR_MINUTES = 2;
const MOST_PULLS_AT_ONCE = 2;

/** Has the week read from the tracker, unless a colleague has just done so. False if there is no tracker. */
export async function requestPull(context: MemberContext, date: CalendarDate, again: boolean): Promise<boolean> {
  const { member, now } = context;
  const { weekStart, status, entries } = await loadOwnWeek(context, date);
  checkWeekIsOpen(status);
  if (!(await lockTracker(context))) return false;

  const pull = await findPull(context, weekStart);
  const isRecent = pull?.state === "ready" && addMinutes(pull.requestedAt, SHARED_FOR_MINUTES) > now;
  // Whoever comes back for the same week has probably just corrected something in the tracker.
  const comesBack = again || pull?.requestedBy === member.id || entries.some(({ source }) => source === "import");
  const serves = pull?.state === "running" || (isRecent && !comesBack);
  if (serves) return true;

  await checkTrackerIsFree(context);
  await startPull(context, weekStart, member.id);
  return true;
}

/** One company's slow tracker must not occupy every job worker. */
async function checkTrackerIsFree({ db, now }: OrganisationContext): Promise<void> {
  const running = await db
    .selectFrom("trackerPulls")
    .select("id")
    .where("state", "=", "running")
    .where("requestedAt", ">", addMinutes(now, -LONGEST_PULL_MINUTES))
    .execute();
  if (running.length >= MOST_PULLS_AT_ONCE) throw new Refusal("TRACKER_BUSY");
}

/** Reads last week and this one. When nobody asked, it is the nightly run, which also fills the weeks in. */
export async function pullRecentWeeks(context: OrganisationContext, requestedBy: string | null): Promise<void> {
  const thisWeek = weekOf(dateInZone(context.now, context.organisation.timeZone)).start;
  await lockTracker(context);
  await startPull(context, addDays(thisWeek, -7), requestedBy);
  await startPull(context, thisWeek, requestedBy);
}

/** Two people who ask at once must start one reading. */
async function lockTracker({ db }: OrganisationContext): Promise<boolean> {
  return (await db.selectFrom("timeTrackers").select("orgId").forNoKeyUpdate().executeTakeFirst()) !== undefined;
}

async function startPull(
  context: OrganisationContext,
  weekStart: CalendarDate,
  requestedBy: string | null,
): Promise<void> {
  const { db, now } = context;
  await db.deleteFrom("trackerPulls").where("weekStart", "=", weekStart).execute();
  const { id } = await db
    .insertInto("trackerPulls")
    .values({ weekStart, requestedBy, requestedAt: now })
    .returning("id")
    .executeTakeFirstOrThrow();
  await pullJob.enqueue(context, { id, weekStart, nightly: requestedBy === null });
}
