import { KEY_WARNING_DAYS } from "@hr/rules/api-keys/inputs";
import { addDays } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { z } from "zod";
import { KEY_LAST_DAY } from "../../context/api-key.ts";
import { inOrganisation, type OrganisationContext } from "../../context/context.ts";
import { defineJob } from "../../jobs/job.ts";
import { translatedDate } from "../../translated.ts";
import { notifyHolders } from "../notifications/notify-holders.ts";
import { KEYS_PATH } from "./create-key.ts";
import { selectActiveKeys } from "./queries.ts";

/** Nobody watches a gate's log, so HR hears before its key stops. */
export const warnOfEndingKeysJob = defineJob({
  name: "warnOfEndingKeys",
  schedule: "10 6 * * *",
  payload: z.null(),
  run: ({ runtime, orgId }) => inOrganisation(runtime, orgId, warnOfEndingKeys),
});

async function warnOfEndingKeys(context: OrganisationContext): Promise<void> {
  const { db, now, organisation } = context;
  const ending = await selectActiveKeys(context)
    .select(["id", "name", KEY_LAST_DAY.as("lastDay")])
    .where(KEY_LAST_DAY, "<=", addDays(dateInZone(now, organisation.timeZone), KEY_WARNING_DAYS))
    .where("warnedOf", "is distinct from", KEY_LAST_DAY)
    .forNoKeyUpdate()
    .execute();

  for (const { id, name, lastDay } of ending) {
    await db.updateTable("apiKeys").set({ warnedOf: lastDay }).where("id", "=", id).execute();
    const day = translatedDate(lastDay);
    await notifyHolders(context, "apiKeys.manage", {
      topic: "reminders",
      text: {
        en: `The API key ${name} stops working after ${day.en}. Give its program a new one.`,
        it: `La chiave API ${name} sta per scadere (ultimo giorno: ${day.it}). Creane una nuova per il programma che la usa.`,
      },
      path: KEYS_PATH,
    });
  }
}
