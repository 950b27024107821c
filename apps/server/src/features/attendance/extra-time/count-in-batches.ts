import type { AttendanceDay } from "@hr/rules/attendance/attendance-day";
import { attendanceDays } from "@hr/rules/attendance/attendance-days";
import type { PersonFacts } from "@hr/rules/attendance/attendance-facts";
import { daysBetween, type Period } from "@hr/rules/calendar/dates";
import type { OrganisationContext } from "../../../context/context.ts";
import { batchesOf } from "../../../database/batches.ts";
import { loadAttendanceFacts } from "../attendance-days.ts";
import { personFacts } from "../attendance-facts.ts";

const PERSON_DAYS_AT_ONCE = 5000;

export interface CountedPerson {
  id: string;
  facts: PersonFacts;
  days: AttendanceDay[];
}

/** Each person's days, a batch at a time, so that a long period neither fills the memory nor holds up other requests. */
export async function* countInBatches(
  context: OrganisationContext,
  memberIds: string[],
  period: Period,
): AsyncGenerator<CountedPerson> {
  const size = Math.ceil(PERSON_DAYS_AT_ONCE / (daysBetween(period.start, period.end) + 1));
  for (const batch of batchesOf(memberIds, size)) {
    const loaded = await loadAttendanceFacts(context, batch, period);
    for (const id of batch) {
      const facts = personFacts(loaded, id);
      yield { id, facts, days: attendanceDays(loaded, facts) };
    }
  }
}
