import type { StoredPunch } from "@hr/rules/attendance/stored-punch";
import type { ResultOf } from "gql.tada";
import { graphql } from "../../api/graphql.ts";

export const SHOWN_PUNCH = graphql(`
  fragment ShownPunch on Punch {
    id
    kind
    at
    offsetMinutes
    workDate
    source
    state
    toBeVoided
    clocksPerDay
    syncedLate
    deviceAt
  }
`);

export interface ShownPunch extends StoredPunch {
  syncedLate?: boolean;
  deviceAt?: string | null;
  /** Set until the server's word on the punch has been loaded. */
  queued?: boolean;
}

export function readPunch(punch: ResultOf<typeof SHOWN_PUNCH>): ShownPunch {
  return { ...punch, at: new Date(punch.at) };
}
