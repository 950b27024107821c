import { z } from "zod";
import { defineJob } from "../jobs/job.ts";

/** A job, so that a file goes only once the removal of its row has committed. */
export const removeFilesJob = defineJob({
  name: "removeFiles",
  payload: z.array(z.string()),
  async run({ runtime }, keys) {
    for (const key of keys) await runtime.files.remove(key);
  },
});
