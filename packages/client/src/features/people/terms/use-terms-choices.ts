import { inForceOn } from "@hr/rules/calendar/dated";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import { rotates, type ScheduleEntry } from "@hr/rules/schedules/schedule";
import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery, type Loading } from "../../../api/use-api-query.ts";
import type { Option } from "../../../ui/fields/option-sheet.tsx";

const CHOICES = graphql(`
  query TermsChoices {
    shifts {
      id
      name
    }
    schedules {
      id
      name
      active
      versions {
        validFrom
        days
      }
    }
    contracts {
      id
      name
      active
    }
  }
`);

export type TermsChoices = ResultOf<typeof CHOICES>;

export function useTermsChoices(): Loading<TermsChoices> {
  return useApiQuery(CHOICES, {}, { fresh: true });
}

/** The records in use, and the one that is chosen even if it is archived. */
export function optionsOf(
  records: { id: string; name: string; active: boolean }[],
  chosenId?: string | null,
): Option<string>[] {
  return records
    .filter(({ id, active }) => active || id === chosenId)
    .map(({ id, name }) => ({ value: id, label: name }));
}

/** The days of a schedule's cycle on a date. Null if there is no schedule, or if it is a plain week. */
export function rotationOn(
  { schedules }: TermsChoices,
  scheduleId: string | null | undefined,
  date: CalendarDate,
): ScheduleEntry[] | null {
  const schedule = schedules.find(({ id }) => id === scheduleId);
  const cycle = schedule && inForceOn(schedule.versions, date);
  return cycle && rotates(cycle) ? cycle.days : null;
}
