import { AREA_WORDS, AREAS, type Area } from "@hr/rules/organisation/areas";
import type { MemberContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";
import { announceChange } from "../../live/announce.ts";
import { recordAudit } from "./audit/audit.ts";

/** An area that is off is only hidden. Its records stay, and what a phone has queued for it still arrives. */
export async function chooseAreas(context: MemberContext, chosen: Area[]): Promise<boolean> {
  const { db, member, organisation } = context;
  requirePermission(member, "organisation.manage");

  const { areas: before } = await db.selectFrom("organisationFlags").select("areas").executeTakeFirstOrThrow();
  await db
    .updateTable("organisationFlags")
    .set({ areas: AREAS.filter((area) => chosen.includes(area)) })
    .execute();
  await recordAudit(context, {
    topic: "settings",
    summary: { en: "Changed the areas in use", it: "Ha modificato le aree in uso" },
    changes: AREAS.map((area) => ({
      label: AREA_WORDS[area].name,
      before: before.includes(area),
      after: chosen.includes(area),
    })),
  });
  await announceChange(db, [organisation.id]);
  return true;
}
