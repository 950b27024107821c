import type { CalendarMonth } from "@hr/rules/calendar/dates";
import { z } from "zod";
import { inOrganisation, type OrganisationContext } from "../../../context/context.ts";
import { defineJob } from "../../../jobs/job.ts";
import { notifyHolders } from "../../notifications/notify-holders.ts";
import { draftVersionInThread } from "../counting.ts";
import { loadMonthAndVersion } from "../month/source.ts";
import { differenceNotice } from "./notices.ts";

const MONTHS_WATCHED = 3;

/** Nobody looks at the board of an old month, so HR is told, once per version, when its days have changed. */
export const watchClosedMonths = defineJob({
  name: "watchClosedMonths",
  schedule: "20 4 * * *",
  payload: z.null(),
  async run({ runtime, orgId }) {
    for (const { id, month } of await inOrganisation(runtime, orgId, loadWatchedVersions)) {
      const loaded = await inOrganisation(runtime, orgId, (context) => loadMonthAndVersion(context, month));
      const { differences } = await draftVersionInThread(runtime, loaded);
      if (differences.every(({ date }) => date === null)) continue;
      await inOrganisation(runtime, orgId, (context) => tellOfDifferences(context, id, month));
    }
  },
});

async function loadWatchedVersions({ db }: OrganisationContext): Promise<{ id: string; month: CalendarMonth }[]> {
  const newest = await db
    .selectFrom("monthVersions")
    .leftJoin("outdatedVersions as told", "told.versionId", "monthVersions.id")
    .distinctOn("month")
    .select(["id", "month", "told.versionId as toldId"])
    .orderBy("month", "desc")
    .orderBy("version", "desc")
    .limit(MONTHS_WATCHED)
    .execute();
  return newest.filter(({ toldId }) => toldId === null);
}

async function tellOfDifferences(context: OrganisationContext, versionId: string, month: CalendarMonth): Promise<void> {
  await context.db.insertInto("outdatedVersions").values({ versionId }).execute();
  await notifyHolders(context, "payroll.manage", differenceNotice(month));
}
