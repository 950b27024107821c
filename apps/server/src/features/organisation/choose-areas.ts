import { AREA_WORDS, AREAS, workingAreas, type Area } from "@hr/rules/organisation/areas";
import type { MemberContext } from "../../context/context.ts";
import { lockOrganisation } from "../../context/lock-organisation.ts";
import { requirePermission } from "../../context/permissions.ts";
import { announceWorkplaceChange } from "../../live/announce.ts";
import { loadFlags } from "../accounts/flags.ts";
import { recordAudit } from "./audit/audit.ts";
import { resumeClocking, stopClocking } from "./clocking-periods.ts";

/** An area that is off is only hidden. Its records stay, and what a phone has queued for it still arrives. */
export async function chooseAreas(context: MemberContext, chosen: Area[]): Promise<boolean> {
  const { db, member, organisation } = context;
  requirePermission(member, "organisation.manage");

  await lockOrganisation(db);
  const { areas: before } = await loadFlags(db);
  const areas = workingAreas(chosen);
  await db.updateTable("organisationFlags").set({ areas }).execute();
  if (before.includes("clocking") && !areas.includes("clocking")) await stopClocking(context);
  if (!before.includes("clocking") && areas.includes("clocking")) await resumeClocking(context);

  await recordAudit(context, {
    topic: "settings",
    summary: { en: "Changed the areas in use", it: "Ha modificato le aree in uso" },
    changes: AREAS.map((area) => ({
      label: AREA_WORDS[area].name,
      before: before.includes(area),
      after: areas.includes(area),
    })),
  });
  await announceWorkplaceChange(db, [organisation.id]);
  return true;
}
