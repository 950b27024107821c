import type { Job } from "../../jobs/job.ts";
import { watchClosedMonths } from "./closing/watch-closed-months.ts";
import { monthExport } from "./files/export-month.ts";

export const payrollJobs: Job[] = [monthExport, watchClosedMonths];
