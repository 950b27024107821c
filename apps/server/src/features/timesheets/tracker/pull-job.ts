import { weekOf } from "@hr/rules/calendar/dates";
import { addMinutes, minutesBetween } from "@hr/rules/calendar/instants";
import type { Translated } from "@hr/rules/language";
import { Refusal } from "@hr/rules/refusals/refusal";
import { matchNames } from "@hr/rules/timesheets/match-names";
import { trackedKey, type TrackedTime } from "@hr/rules/timesheets/tracked-time";
import { z } from "zod";
import { inOrganisation, type OrganisationContext } from "../../../context/context.ts";
import { batchesOf } from "../../../database/batches.ts";
import { defineJob, type JobContext } from "../../../jobs/job.ts";
import { announceChange } from "../../../live/announce.ts";
import { notifyHolders } from "../../notifications/notify-holders.ts";
import { loadNameIndex, noteUnknownNames } from "../import/names.ts";
import { findTracker, openConnection } from "./connection.ts";
import { fillOpenWeeks } from "./fill-open-weeks.ts";
import { findPull, LONGEST_PULL_MINUTES, refusalAsJson } from "./pulls.ts";

const pullPayload = z.object({ id: z.string(), weekStart: z.string(), nightly: z.boolean() });
type PullPayload = z.output<typeof pullPayload>;

/** Reads one week from the tracker. A large workspace takes longer than a request may. */
export const pullJob = defineJob({
  name: "pullTrackerWeek",
  payload: pullPayload,
  async run(job, pull) {
    const { runtime, orgId } = job;
    const latest = await inOrganisation(runtime, orgId, (context) => findPull(context, pull.weekStart));
    // A newer reading has taken its place, or the tracker was disconnected.
    if (latest?.id !== pull.id) return;

    try {
      const times = await readWeek(job, pull);
      await inOrganisation(runtime, orgId, (context) => storeTimes(context, pull, times));
      if (pull.nightly) await fillOpenWeeks(job);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      await inOrganisation(runtime, orgId, (context) => storeFailure(context, pull, error));
    }
  },
});

async function readWeek({ runtime, orgId }: JobContext, { weekStart }: PullPayload): Promise<TrackedTime[]> {
  const { connection, timeZone } = await inOrganisation(runtime, orgId, async (context) => {
    const tracker = await findTracker(context.db);
    if (!tracker) throw new Refusal("TRACKER_NOT_READ");
    const minutes = minutesBetween(context.now, tracker.quotaResetsAt ?? context.now);
    if (minutes > 0) throw new Refusal("TRACKER_QUOTA_SPENT", { values: { minutes } });
    return { connection: await openConnection(context, tracker), timeZone: context.organisation.timeZone };
  });

  const signal = AbortSignal.timeout(LONGEST_PULL_MINUTES * 60_000);
  const pages = await Array.fromAsync(
    runtime.trackers.read(connection, { period: weekOf(weekStart), timeZone, signal }),
  );
  return pages.flat();
}

async function storeTimes(context: OrganisationContext, { id }: PullPayload, times: TrackedTime[]): Promise<void> {
  const { db, organisation } = context;
  const stillWanted = await db
    .updateTable("trackerPulls")
    .set({ state: "ready" })
    .where("id", "=", id)
    .where("state", "=", "running")
    .returning("id")
    .executeTakeFirst();
  if (stillWanted) {
    const rows = times.map((time) => ({ ...time, pullId: id, personKey: trackedKey("person", time) }));
    for (const batch of batchesOf(rows)) await db.insertInto("trackedTimes").values(batch).execute();
  }

  const names = matchNames(times, await loadNameIndex(db, times));
  const newNames = await noteUnknownNames(db, names);
  if (newNames > 0) await tellHr(context, NAMES_TO_MATCH);
  await announceChange(db, [organisation.id]);
}

async function storeFailure(
  context: OrganisationContext,
  { id, nightly }: PullPayload,
  refusal: Refusal,
): Promise<void> {
  const { db, now, organisation } = context;
  const quotaResetsAt = refusal.code === "TRACKER_QUOTA_SPENT" ? addMinutes(now, Number(refusal.values.minutes)) : null;
  await db.updateTable("timeTrackers").set({ quotaResetsAt }).execute();

  const failed = await db
    .updateTable("trackerPulls")
    .set({ state: "failed", refusal: refusalAsJson(refusal) })
    .where("id", "=", id)
    .returning("requestedAt")
    .executeTakeFirst();
  await announceChange(db, [organisation.id]);
  if (!failed || !nightly) return;

  // A night reads two weeks, and HR hears of it once.
  const tonight = await db
    .selectFrom("trackerPulls")
    .select("id")
    .where("requestedAt", "=", failed.requestedAt)
    .where("state", "=", "failed")
    .execute();
  if (tonight.length === 1) await tellHr(context, NIGHTLY_IMPORT_FAILED);
}

const NAMES_TO_MATCH: Translated = {
  en: "The time tracker has people or projects that need matching before their hours can be imported.",
  it: "Nel time tracker ci sono persone o progetti da abbinare prima di poterne importare le ore.",
};

const NIGHTLY_IMPORT_FAILED: Translated = {
  en: "The nightly import from the time tracker did not succeed.",
  it: "L'importazione notturna dal time tracker non è riuscita.",
};

function tellHr(context: OrganisationContext, text: Translated): Promise<void> {
  return notifyHolders(context, "organisation.manage", { topic: "reminders", text, path: "/settings/time-tracker" });
}
