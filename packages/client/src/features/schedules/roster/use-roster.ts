import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { DayCover } from "@hr/rules/schedules/roster/cover";
import type { RosterDay } from "@hr/rules/schedules/roster/roster-days";
import type { RosterView } from "@hr/rules/schedules/roster/view";
import { useMemo } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { usePagedQuery, type Paged } from "../../../api/use-paged-query.ts";
import { ROSTER_DAY } from "./roster-day.ts";
import { usePainting, withStrokes, type Stroke } from "./use-painting.ts";

const ROSTER = graphql(
  `
    query Roster($view: RosterViewInput!, $page: PageInput) {
      page: roster(view: $view, page: $page) {
        items {
          id
          name
          days {
            ...RosterDay
          }
        }
        nextOffset
      }
    }
  `,
  [ROSTER_DAY],
);

const COVER = graphql(`
  query RosterCover($view: RosterViewInput!) {
    rosterCover(view: $view) {
      date
      holidays
      shifts {
        shift {
          id
          name
          label
          colour
        }
        people
      }
      away
      shortRests
    }
  }
`);

export interface RosterPerson {
  id: string;
  name: string;
  days: RosterDay[];
}

export interface Roster {
  people: Paged<RosterPerson>;
  coverOn: (date: CalendarDate) => DayCover | undefined;
  paint: (stroke: Stroke) => void;
  isSaving: boolean;
}

export function useRoster(view: RosterView): Roster {
  const loaded = usePagedQuery(ROSTER, { view });
  // Someone who searches for a person to fill a gap must still see the gap.
  const cover = useApiQuery(COVER, { view: { ...view, search: "" } }).data?.rosterCover;
  const { unsaved, paint } = usePainting();
  const data = useMemo(() => loaded.data?.map((person) => withStrokes(person, unsaved)), [loaded.data, unsaved]);
  return {
    people: { ...loaded, data },
    coverOn: (date) => cover?.find((day) => day.date === date),
    paint,
    isSaving: unsaved.length > 0,
  };
}
