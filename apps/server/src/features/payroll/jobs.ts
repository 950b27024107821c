import type { Job } from "../../jobs/job.ts";
import { monthExport } from "./files/export-month.ts";

export const payrollJobs: Job[] = [monthExport];
