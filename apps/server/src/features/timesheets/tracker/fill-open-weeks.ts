import { weekOf, type Period } from "@hr/rules/calendar/dates";
import { weekKey, type ImportedWeek } from "@hr/rules/timesheets/imported-weeks";
import { matchNames, type Matching } from "@hr/rules/timesheets/match-names";
import { inOrganisation } from "../../../context/context.ts";
import { lockMembers } from "../../../context/lock-member.ts";
import { batchesOf } from "../../../database/batches.ts";
import type { Db } from "../../../database/database.ts";
import { anyOf } from "../../../database/sql.ts";
import type { JobContext } from "../../../jobs/job.ts";
import { loadNameIndex } from "../import/names.ts";
import { planWeeks, writeWeeks } from "../import/weeks.ts";

/**
 * Fills each person's week wholly or not at all: one that is locked or has an unknown project stays as it is.
 * So do the weeks of someone who has no hours in any of the night's readings, since the token may no longer see them.
 */
export async function fillOpenWeeks({ runtime, orgId }: JobContext): Promise<void> {
  const night = await inOrganisation(runtime, orgId, ({ db }) => loadNightReadings(db));
  if (!night) return;
  const { period, matched, unknown } = night;
  const timesByMember = Map.groupBy(matched, ({ memberId }) => memberId);
  const heldBack = new Set(unknown.map(({ memberId, time }) => weekKey(memberId ?? "", time.date)));

  // In batches, so that nobody's punch waits for the whole company.
  for (const memberIds of batchesOf([...timesByMember.keys()])) {
    await inOrganisation(runtime, orgId, async ({ db }) => {
      await lockMembers(db, memberIds);
      const times = memberIds.flatMap((id) => timesByMember.get(id) ?? []);
      const weeks = await planWeeks(db, times, { memberIds, period, by: "nightly" });
      await writeWeeks(
        db,
        weeks.filter((week) => mayWriteUnseen(week) && !heldBack.has(weekKey(week.memberId, week.weekStart))),
      );
    });
  }
}

/** The weeks that the latest night has read so far. They are taken together, since hours can move between them. */
async function loadNightReadings(db: Db): Promise<(Matching & { period: Period }) | null> {
  const nightly = db.selectFrom("trackerPulls").where("requestedBy", "is", null);
  const pulls = await nightly
    .select(["id", "weekStart"])
    .where("requestedAt", "=", nightly.select("requestedAt").orderBy("requestedAt", "desc").limit(1))
    .where("state", "=", "ready")
    .orderBy("weekStart")
    // A new reading must not take these entries away half-way, or their week would look empty.
    .forKeyShare()
    .execute();
  const [first, last] = [pulls[0], pulls.at(-1)];
  if (!first || !last) return null;

  const times = await db
    .selectFrom("trackedTimes")
    .selectAll()
    .where("pullId", "=", anyOf(pulls.map(({ id }) => id)))
    .execute();
  const period = { start: first.weekStart, end: weekOf(last.weekStart).end };
  return { ...matchNames(times, await loadNameIndex(db, times)), period };
}

/** A week is emptied only of hours that are known to come from this tracker. */
function mayWriteUnseen({ refusal, lines, replaced }: ImportedWeek): boolean {
  return !refusal && (lines.length > 0 || replaced.every(({ importedFrom }) => importedFrom === "tracker"));
}
