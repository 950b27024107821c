import type { Job } from "../../../jobs/job.ts";
import { checkWaitingJob } from "./check-waiting.ts";
import { importPunchesJob } from "./import-file.ts";
import { undoImportJob } from "./undo-import.ts";

export const punchFileJobs: Job[] = [importPunchesJob, undoImportJob, checkWaitingJob];
