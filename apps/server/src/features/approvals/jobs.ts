import { z } from "zod";
import { inOrganisation } from "../../context/context.ts";
import { defineJob, type Job } from "../../jobs/job.ts";
import { remindApprovers } from "./remind-approvers.ts";
import { rerouteStalledSteps } from "./routing/reroute-steps.ts";

/** Hourly, because each site has its own morning, and its own midnight at which a delegation starts. */
export const approvalRemindersJob = defineJob({
  name: "chaseApprovals",
  schedule: "5 * * * *",
  payload: z.null(),
  run: ({ runtime, orgId }) =>
    inOrganisation(runtime, orgId, async (context) => {
      await rerouteStalledSteps(context);
      await remindApprovers(context);
    }),
});

export const approvalsJobs: Job[] = [approvalRemindersJob];
