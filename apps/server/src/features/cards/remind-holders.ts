import { addDays } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { sql } from "kysely";
import { z } from "zod";
import { inOrganisation, type OrganisationContext } from "../../context/context.ts";
import { anyOf } from "../../database/sql.ts";
import { defineJob } from "../../jobs/job.ts";
import { notify } from "../notifications/notify.ts";
import { fromCharges, IS_UNEXPLAINED } from "./charge-queries.ts";

const DAYS_BETWEEN_REMINDERS = 7;

/** Tells the holders of these cards, if they have charges to explain. */
export async function remindHolders(context: OrganisationContext, cardIds: string[]): Promise<void> {
  const { db, now, organisation } = context;
  const cards = await db
    .updateTable("companyCards")
    .set({ remindedOn: dateInZone(now, organisation.timeZone) })
    .where("id", "in", fromCharges(db).select("cardId").where("cardId", "=", anyOf(cardIds)).where(IS_UNEXPLAINED))
    .returning("memberId")
    .execute();

  await notify(
    context,
    cards.map(({ memberId }) => memberId),
    {
      topic: "reminders",
      text: {
        en: "Your company card has charges to explain: add their receipts and submit them",
        it: "La tua carta aziendale ha movimenti da giustificare: aggiungi le ricevute e inviali",
      },
      path: "/card-charges",
    },
  );
}

export const remindHoldersJob = defineJob({
  name: "remindCardHolders",
  schedule: "20 8 * * 1-5",
  payload: z.null(),
  run: ({ runtime, orgId }) =>
    inOrganisation(runtime, orgId, async (context) => {
      const { db, now, organisation } = context;
      const latest = addDays(dateInZone(now, organisation.timeZone), -DAYS_BETWEEN_REMINDERS);
      const due = await db
        .selectFrom("companyCards")
        .select("id")
        .where((eb) => eb("remindedOn", "is", null).or("remindedOn", "<=", latest))
        .where(sql<boolean>`exists (select from organisation_flags where 'cards' = any(areas))`)
        .execute();
      await remindHolders(
        context,
        due.map(({ id }) => id),
      );
    }),
});
