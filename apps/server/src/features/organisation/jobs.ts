import { addMinutes } from "@hr/rules/calendar/instants";
import { z } from "zod";
import { uploadsFolder } from "../../files/uploads.ts";
import { defineJob, type Job } from "../../jobs/job.ts";

const UPLOAD_MINUTES = 24 * 60;

/** An imported staff list must not lie on the server for ever, nor one that was only previewed. */
const removeOldUploads = defineJob({
  name: "removeOldUploads",
  schedule: "40 2 * * *",
  payload: z.null(),
  run: ({ runtime, orgId }) =>
    runtime.files.removeOlderThan(uploadsFolder(orgId), addMinutes(runtime.clock(), -UPLOAD_MINUTES)),
});

export const organisationJobs: Job[] = [removeOldUploads];
