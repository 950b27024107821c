import type { Job } from "../../jobs/job.ts";
import { readReceiptJob } from "../receipts/read-receipt.ts";
import { followNewAmountsJob } from "./charges/follow-new-amounts.ts";
import { expenseReportExport } from "./export/export-report.ts";
import { fetchRatesJob } from "./rates/fetch-rates.ts";

export const expensesJobs: Job[] = [expenseReportExport, fetchRatesJob, readReceiptJob, followNewAmountsJob];
