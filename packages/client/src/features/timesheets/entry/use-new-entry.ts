import type { CalendarDate } from "@hr/rules/calendar/dates";
import { unallocatedTime } from "@hr/rules/timesheets/fill-week";
import { isOrdinaryWork, minutesOn } from "@hr/rules/timesheets/time-entry";
import { useState } from "react";
import { graphql } from "../../../api/graphql.ts";
import { Outage } from "../../../api/outage.ts";
import { useApiQuery, type Loading } from "../../../api/use-api-query.ts";
import { useDevice } from "../../../device/device-context.ts";
import { lineOf } from "../lines.ts";
import { useWeekHints } from "../use-week-hints.ts";
import type { EntryDraft } from "../use-week.ts";
import { takesHours, type Week } from "../week.ts";

const TRIP_FOR_HOURS = graphql(`
  query TripForHours($tripId: Id!) {
    tripForHours(id: $tripId) {
      tripDestination: destination
      projectId
      projectName
      projectCustomerId
    }
  }
`);

/** What a new entry starts from: the trip's project or else the last one used, and the time clocked but not allocated. */
export function useNewEntry(week: Week, date: CalendarDate, tripId: string | null): Loading<EntryDraft> {
  const [id] = useState(useDevice().newId);
  const { days, usualLines } = useWeekHints(date);
  const trip = useApiQuery(TRIP_FOR_HOURS, { tripId: tripId ?? "" }, { enabled: tripId !== null });
  const blank = { id, date, note: "", minutes: minutesOn(date, unallocatedTime(days, week.entries)) };

  if (tripId === null) {
    const lastUsed = [...usualLines.map(lineOf), ...week.entries].findLast(
      (line) => isOrdinaryWork(line) && takesHours(line, week),
    );
    return { ...trip, data: { ...blank, ...lineOf(lastUsed) } };
  }
  // Without a connection the project stays empty here, and the server fills it in.
  const ready = trip.data !== undefined || trip.isPaused || trip.error instanceof Outage;
  const facts = trip.data?.tripForHours;
  const line = lineOf({ ...facts, tripId, billable: Boolean(facts?.projectCustomerId) });
  return { ...trip, data: ready ? { ...blank, ...line } : undefined };
}
