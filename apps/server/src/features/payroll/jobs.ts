import type { Job } from "../../jobs/job.ts";
import { clientsExport } from "./clients/export-clients.ts";
import { watchClosedMonths } from "./closing/watch-closed-months.ts";
import { monthExport } from "./files/export-month.ts";
import { sheetExport } from "./files/export-sheet.ts";

export const payrollJobs: Job[] = [monthExport, sheetExport, clientsExport, watchClosedMonths];
