import { z } from "zod";
import { inOrganisation, type OrganisationContext } from "../../context/context.ts";
import { findLeavers } from "../../context/leavers.ts";
import { lockOrganisation } from "../../context/lock-organisation.ts";
import { anyOf } from "../../database/sql.ts";
import { defineJob } from "../../jobs/job.ts";
import { announceChange } from "../../live/announce.ts";
import { recordAudits } from "../organisation/audit/audit.ts";
import { handOver } from "./hand-over.ts";
import { selectPeople } from "./queries.ts";

/** Hourly, because each site has its own midnight. A leaver's requests are refused even before it has run. */
export const deactivateLeaversJob = defineJob({
  name: "deactivateLeavers",
  schedule: "0 * * * *",
  payload: z.null(),
  run: ({ runtime, orgId }) => inOrganisation(runtime, orgId, deactivateLeavers),
});

/** Their sessions stay, so that their devices can still deliver queued writes. */
async function deactivateLeavers(context: OrganisationContext): Promise<void> {
  const { db, now, organisation, runtime } = context;
  await lockOrganisation(db);
  const ids = await findLeavers(db, now);
  if (ids.length === 0) return;

  // All are deactivated first, so that nobody takes over who leaves on the same day.
  const members = db.updateTable("members").where("id", "=", anyOf(ids));
  await members.set({ active: false, autoDeactivated: true }).execute();
  const leavers = await selectPeople(context)
    .select("members.successorSiteIds")
    .where("members.id", "=", anyOf(ids))
    .execute();
  await members.set({ successorId: null }).execute();

  await runtime.effects.peopleLeft(context, ids);
  await handOver(
    context,
    leavers.map(({ id, successorId, successorSiteIds }) => ({ leaverId: id, successorId, siteIds: successorSiteIds })),
  );
  await recordAudits(
    context,
    leavers.map(({ id, name }) => ({
      topic: "people",
      memberId: id,
      summary: { en: `Deactivated ${name} after their last day`, it: `Ha disattivato ${name} dopo l'ultimo giorno` },
    })),
  );
  await announceChange(db, [organisation.id, ...ids]);
}
