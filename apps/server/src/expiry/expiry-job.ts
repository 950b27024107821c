import { addMinutes } from "@hr/rules/calendar/instants";
import { z } from "zod";
import { inOrganisation } from "../context/context.ts";
import { exportsFolder } from "../exports/define-export.ts";
import { defineJob } from "../jobs/job.ts";
import { forgetUnusedAddresses } from "../mail/unsent-mail.ts";
import { removeOrphanedFiles } from "./orphaned-files.ts";

const EXPORT_MINUTES = 24 * 60;
const ATTEMPT_MINUTES = 7 * 24 * 60;
const NOTICE_MINUTES = 365 * 24 * 60;

/** The ids of applied writes never expire: a phone may repeat a write after any time in a drawer. */
export const expiryJob = defineJob({
  name: "removeExpired",
  schedule: "30 2 * * *",
  payload: z.null(),
  async run({ runtime, orgId }) {
    const oldestExport = addMinutes(runtime.clock(), -EXPORT_MINUTES);
    await inOrganisation(runtime, orgId, async ({ db, now }) => {
      await db.deleteFrom("exports").where("requestedAt", "<", oldestExport).execute();
      await db.deleteFrom("attempts").where("madeAt", "<", addMinutes(now, -ATTEMPT_MINUTES)).execute();
      await db.deleteFrom("notices").where("createdAt", "<", addMinutes(now, -NOTICE_MINUTES)).execute();
      await forgetUnusedAddresses(db);
    });
    await runtime.files.removeOlderThan(exportsFolder(orgId), oldestExport);
    await removeOrphanedFiles(runtime, orgId);
  },
});
