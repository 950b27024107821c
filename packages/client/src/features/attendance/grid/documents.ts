import type { CalendarMonth } from "@hr/rules/calendar/dates";
import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";

const GRID_DAY = graphql(`
  fragment GridDay on GridDay {
    memberId
    name
    date
    revision
    isDayOff
    times
    countedMinutes
    undecidedMinutes
    leave {
      categoryName
      payCode
    }
    findings {
      kind
      minutes
    }
    request {
      subject
      id
    }
    problems
    isAccepted
    suggestion {
      in
      out
    }
    actions
  }
`);

export const MONTH_GRID = graphql(
  `
    query MonthGrid($view: MonthGridView!, $page: PageInput) {
      page: monthGrid(view: $view, page: $page) {
        items {
          id
          name
          days {
            ...GridDay
          }
          totals {
            countedMinutes
            extraTime {
              minutes
            }
            shortMinutes
            unexplainedMinutes
            leaveMinutes
          }
        }
        count
      }
    }
  `,
  [GRID_DAY],
);

export const MONTH_PROBLEMS = graphql(
  `
    query MonthProblems($view: MonthGridView!, $offer: FixOfferKind, $page: PageInput) {
      page: monthProblems(view: $view, offer: $offer, page: $page) {
        items {
          ...GridDay
        }
        nextOffset
        count
        offers {
          kind
          count
        }
        firstOfRows {
          row
          date
        }
      }
    }
  `,
  [GRID_DAY],
);

export const GRID_DAYS = graphql(
  `
    query GridDays($memberId: Id!, $month: Month!) {
      days: gridDays(memberId: $memberId, month: $month) {
        ...GridDay
      }
    }
  `,
  [GRID_DAY],
);

export interface GridView {
  month: CalendarMonth;
  search: string;
  siteId: string | null;
  department?: string;
  managerId?: string;
}

export type GridDay = ResultOf<typeof GRID_DAY>;
export type GridPerson = ResultOf<typeof MONTH_GRID>["page"]["items"][number];
export type MonthProblems = ResultOf<typeof MONTH_PROBLEMS>["page"];
