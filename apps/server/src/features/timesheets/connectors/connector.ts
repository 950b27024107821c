import { addDays, type Period } from "@hr/rules/calendar/dates";
import { dateField } from "@hr/rules/input/fields";
import type { TrackedTime } from "@hr/rules/timesheets/tracked-time";
import { z } from "zod";
import type { TrackerHttp } from "./tracker-http.ts";
import type { TrackerConnection, TrackerQuery } from "./trackers.ts";

export type TrackerEntry = TrackedTime & { id: string | number };

/** Reads one service. It may give entries outside the period, or an entry twice. */
export type Connector = (
  http: TrackerHttp,
  connection: TrackerConnection,
  query: TrackerQuery,
) => AsyncIterable<TrackerEntry[]>;

const SECONDS_IN_A_YEAR = 366 * 24 * 3600;

export const trackedSeconds = z.number().min(-SECONDS_IN_A_YEAR).max(SECONDS_IN_A_YEAR).transform(Math.round);

/** Text that may be missing. PostgreSQL cannot store the NUL character. */
export const trackedText = z
  .string()
  .nullish()
  .transform((text) => (text ?? "").replaceAll("\0", "").normalize().trim());

/** The date of a local time such as `2026-10-05T09:00:00+0200`. */
export const localDate = z
  .string()
  .transform((time) => time.slice(0, 10))
  .pipe(dateField);

/** A service may read the bounds in another zone than an entry's author works in. */
export function withDayEitherSide({ start, end }: Period): Period {
  return { start: addDays(start, -1), end: addDays(end, 1) };
}
