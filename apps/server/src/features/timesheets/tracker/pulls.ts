import type { CalendarDate } from "@hr/rules/calendar/dates";
import { addMinutes } from "@hr/rules/calendar/instants";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { Selectable } from "kysely";
import type { OrganisationContext } from "../../../context/context.ts";
import type { TrackerPulls } from "../../../database/tables.generated.ts";

export const LONGEST_PULL_MINUTES = 10;

export type Pull = Selectable<TrackerPulls>;

/** A refusal as it is stored, and sent to the app inside an answer. */
export function refusalAsJson({ code, values }: Refusal): string {
  return JSON.stringify({ code, values });
}

/** The reading of a week, or without one the latest of any. One whose worker has died counts as failed. */
export async function findPull({ db, now }: OrganisationContext, weekStart?: CalendarDate): Promise<Pull | undefined> {
  const all = db.selectFrom("trackerPulls").selectAll().orderBy("requestedAt", "desc").orderBy("weekStart", "desc");
  const pull = await (weekStart ? all.where("weekStart", "=", weekStart) : all).limit(1).executeTakeFirst();
  const isOverdue = pull?.state === "running" && addMinutes(pull.requestedAt, LONGEST_PULL_MINUTES) < now;
  return isOverdue ? { ...pull, state: "failed", refusal: refusalAsJson(new Refusal("TRACKER_SLOW")) } : pull;
}
