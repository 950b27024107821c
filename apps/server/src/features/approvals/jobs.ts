import type { Job } from "../../jobs/job.ts";

export const approvalsJobs: Job[] = [];
