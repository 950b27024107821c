import { addDays } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { trackedKey } from "@hr/rules/timesheets/tracked-time";
import type { TrackerInput } from "@hr/rules/timesheets/tracker";
import { requirePermission } from "../../../context/permissions.ts";
import { asMember } from "../../../graphql/as-member.ts";
import type { ApiRequest } from "../../../graphql/request.ts";
import { connectionOf } from "./connection.ts";

// The app gives up on a request after ten seconds.
const PATIENCE_MS = 8000;
const DAYS_READ = 14;

/** Reads the first page of recent entries, outside any transaction, and counts what the token can see. */
export async function tryTracker(
  request: ApiRequest,
  input: TrackerInput,
): Promise<{ entries: number; people: number }> {
  const { trackers, clock } = request.runtime;
  const { connection, timeZone } = await asMember(request, async (context) => {
    requirePermission(context.member, "organisation.manage");
    return { connection: await connectionOf(context, input), timeZone: context.organisation.timeZone };
  });

  const today = dateInZone(clock(), timeZone);
  const period = { start: addDays(today, -DAYS_READ), end: today };
  for await (const page of trackers.read(connection, { period, timeZone, signal: AbortSignal.timeout(PATIENCE_MS) })) {
    return { entries: page.length, people: new Set(page.map((time) => trackedKey("person", time))).size };
  }
  return { entries: 0, people: 0 };
}
