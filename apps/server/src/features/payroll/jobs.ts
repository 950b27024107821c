import type { Job } from "../../jobs/job.ts";
import { attendanceExport } from "./export-attendance.ts";

export const payrollJobs: Job[] = [attendanceExport];
