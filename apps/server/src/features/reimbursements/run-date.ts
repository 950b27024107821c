import type { CalendarDate } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { checkPaidOn } from "@hr/rules/money/payment-date";
import type { MemberContext } from "../../context/context.ts";
import type { Run } from "./run-queries.ts";

/** A run may record a transfer that was made by hand before it began, but not before the newest thing that it settles. */
export async function checkRunDate(
  { db, now, organisation }: MemberContext,
  run: Run,
  date: CalendarDate,
): Promise<void> {
  const { newest } = await db
    .selectFrom("paymentLines")
    .select(({ fn }) => fn.max<CalendarDate | null>("date").as("newest"))
    .where("runId", "=", run.id)
    .executeTakeFirstOrThrow();
  const earliest = newest !== null && newest < run.startedOn ? newest : run.startedOn;
  checkPaidOn(date, { earliest, today: dateInZone(now, organisation.timeZone) });
}
