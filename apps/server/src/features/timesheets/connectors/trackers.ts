import type { Period } from "@hr/rules/calendar/dates";
import type { TrackedTime } from "@hr/rules/timesheets/tracked-time";
import type { TrackerInput } from "@hr/rules/timesheets/tracker";

export type TrackerConnection = Omit<TrackerInput, "nightly">;

export interface TrackerQuery {
  period: Period;
  /** The organisation's, for a service that wants to be told one. */
  timeZone: string;
  signal: AbortSignal;
}

export interface Trackers {
  /** Everyone's finished work in the period, a page at a time. A failure is a `Refusal` that names its cause. */
  read: (connection: TrackerConnection, query: TrackerQuery) => AsyncIterable<TrackedTime[]>;
}
