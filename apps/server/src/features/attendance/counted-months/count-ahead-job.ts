import { addMonths, monthOf, periodOfMonth, type CalendarDate } from "@hr/rules/calendar/dates";
import { dateAtOffset } from "@hr/rules/calendar/instants";
import { sql } from "kysely";
import { z } from "zod";
import { inOrganisation, type OrganisationTask } from "../../../context/context.ts";
import type { Db } from "../../../database/database.ts";
import { defineJob } from "../../../jobs/job.ts";
import { employedIn } from "../../people/employments.ts";
import { TRACKED_FROM } from "../tracked-from.ts";
import { updateCountedMonths } from "./update-months.ts";

/** Readers count what is stale themselves. This spares the first of the morning, or after an upgrade, the wait. */
export const countAheadJob = defineJob({
  name: "countMonthsAhead",
  schedule: "10 3 * * *",
  runsAtStart: true,
  payload: z.null(),
  async run({ runtime, orgId }) {
    const task: OrganisationTask = { runtime, inTransaction: (work) => inOrganisation(runtime, orgId, work) };
    await task.inTransaction(({ db }) => mergeDayChanges(db));

    const today = dateAtOffset(runtime.clock(), 0);
    const { since } = await task.inTransaction(({ db }) =>
      db
        .selectFrom("members")
        .select(sql<CalendarDate>`min(${TRACKED_FROM})`.as("since"))
        .executeTakeFirstOrThrow(),
    );
    for (let month = monthOf(today); month >= monthOf(since); month = addMonths(month, -1)) {
      const period = periodOfMonth(month);
      const people = await task.inTransaction(({ db }) =>
        db.selectFrom("members").select("id").where(employedIn(period)).execute(),
      );
      await updateCountedMonths(
        task,
        people.map(({ id }) => id),
        period,
      );
    }
  },
});

/** Leaves one row for each person and month. The sums stay the same, and so do the revisions. */
async function mergeDayChanges(db: Db): Promise<void> {
  await sql`
    with merged as (delete from day_changes returning *)
    insert into day_changes (member_id, month, times)
    select member_id, month, sum(times) from merged group by member_id, month
  `.execute(db);
}
