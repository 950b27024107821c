import { addMinutes } from "@hr/rules/calendar/instants";
import { z } from "zod";
import { inOrganisation } from "../../context/context.ts";
import { defineJob, type Job } from "../../jobs/job.ts";
import { loadFlags } from "../accounts/flags.ts";
import { findTracker } from "./tracker/connection.ts";
import { pullJob } from "./tracker/pull-job.ts";
import { pullRecentWeeks } from "./tracker/start-pull.ts";

const READINGS_KEPT_MINUTES = 60;

export const nightlyImportJob = defineJob({
  name: "importTrackedTime",
  schedule: "20 1 * * *",
  payload: z.null(),
  run: ({ runtime, orgId }) =>
    inOrganisation(runtime, orgId, async (context) => {
      const { db, now } = context;
      const { areas } = await loadFlags(db);
      if (areas.includes("timesheets") && (await findTracker(db))?.nightly) await pullRecentWeeks(context, null);
      await db.deleteFrom("trackerPulls").where("requestedAt", "<", addMinutes(now, -READINGS_KEPT_MINUTES)).execute();
    }),
});

export const timesheetsJobs: Job[] = [pullJob, nightlyImportJob];
