import type { Job } from "../../jobs/job.ts";
import { printExport } from "./export-for-print.ts";
import { pageExport } from "./export-page.ts";
import { splitJob } from "./split/split-job.ts";

export const payslipsJobs: Job[] = [splitJob, pageExport, printExport];
