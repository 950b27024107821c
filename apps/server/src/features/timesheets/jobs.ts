import type { Job } from "../../jobs/job.ts";

export const timesheetsJobs: Job[] = [];
