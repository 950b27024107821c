import type { Period } from "@hr/rules/calendar/dates";
import type { Matching } from "@hr/rules/timesheets/match-names";
import { inOrganisation } from "../../../context/context.ts";
import { lockMembers } from "../../../context/lock-member.ts";
import { batchesOf } from "../../../database/batches.ts";
import type { JobContext } from "../../../jobs/job.ts";
import { planWeeks, writeWeeks } from "../import/weeks.ts";

/** Fills each person's week wholly or not at all: one that is locked or has an unknown project stays as it is. */
export async function fillOpenWeeks(
  { runtime, orgId }: JobContext,
  period: Period,
  { matched, unknown }: Matching,
): Promise<void> {
  const timesByMember = Map.groupBy(matched, ({ memberId }) => memberId);
  for (const { memberId } of unknown) timesByMember.delete(memberId ?? "");

  // In batches, so that nobody's punch waits for the whole company.
  for (const memberIds of batchesOf([...timesByMember.keys()])) {
    await inOrganisation(runtime, orgId, async ({ db }) => {
      await lockMembers(db, memberIds);
      const times = memberIds.flatMap((id) => timesByMember.get(id) ?? []);
      const weeks = await planWeeks(db, times, { memberIds, period, by: "nightly" });
      await writeWeeks(
        db,
        weeks.filter(({ refusal }) => refusal === null),
      );
    });
  }
}
