import { sql } from "kysely";
import { z } from "zod";
import { inOrganisation, type MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import type { Db } from "../../../database/database.ts";
import { jsonb } from "../../../database/sql.ts";
import { defineJob } from "../../../jobs/job.ts";
import { announceChange } from "../../../live/announce.ts";
import type { Quote } from "./rate-feed.ts";
import { repriceDrafts } from "./reprice-drafts.ts";

async function isFeedEnabled(db: Db): Promise<boolean> {
  const settings = await db.selectFrom("expenseSettings").select("rateFeedEnabled").executeTakeFirst();
  return settings?.rateFeedEnabled ?? true;
}

/** The bank does not list the euro, which cross rates need. */
async function storeQuotes(db: Db, quotes: Quote[]): Promise<void> {
  await sql`
    with quotes as (select * from jsonb_to_recordset(${jsonb(quotes)}) as quote (date date, currency text, "perEuro" numeric))
    insert into central_bank_rates (date, currency, per_euro)
    select * from quotes union select date, 'EUR', 1 from quotes
    on conflict do nothing
  `.execute(db);
}

export const fetchRatesJob = defineJob({
  name: "fetchRates",
  // The bank publishes at about 16:00 in Frankfurt.
  schedule: "45 15 * * *",
  payload: z.null(),
  async run({ runtime, orgId }) {
    if (!(await inOrganisation(runtime, orgId, ({ db }) => isFeedEnabled(db)))) return;
    const quotes = await runtime.rateFeed.recentQuotes();
    await inOrganisation(runtime, orgId, async (context) => {
      await storeQuotes(context.db, quotes);
      await repriceDrafts(context);
      await announceChange(context.db, [orgId]);
    });
  },
});

export function loadFeedEnabled({ db, member }: MemberContext): Promise<boolean> {
  requirePermission(member, "organisation.manage");
  return isFeedEnabled(db);
}
