import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";

const DAY = graphql(`
  fragment ExtraDay on ExtraTimeDay {
    memberId
    name
    date
    extraTime {
      minutes
      paidMinutes
      bankedMinutes
      refusedMinutes
      undecidedMinutes
    }
    findings {
      kind
      minutes
    }
    reason
    decision {
      id
      decidedByName
      decidedAt
    }
    contractOutcome
    minutesByContract
    deciderNames
    mayDecide
    mayViewDay
  }
`);

export type ExtraTimeDay = ResultOf<typeof DAY>;

export const EXTRA_TIME_DAY = graphql(
  `
    query ExtraTimeDay($memberId: Id!, $date: Date!) {
      day: extraTimeDay(memberId: $memberId, date: $date) {
        ...ExtraDay
      }
    }
  `,
  [DAY],
);

export const EXTRA_TIME_MONTH = graphql(
  `
    query ExtraTimeMonth($memberId: Id!, $month: Month!) {
      days: extraTimeMonth(memberId: $memberId, month: $month) {
        ...ExtraDay
      }
    }
  `,
  [DAY],
);

export const EXTRA_TIME_WEEK = graphql(
  `
    query ExtraTimeWeek($weekStart: Date!, $everyone: Boolean!, $page: PageInput) {
      page: extraTimeWeek(weekStart: $weekStart, everyone: $everyone, page: $page) {
        items {
          days {
            ...ExtraDay
          }
        }
        nextOffset
      }
    }
  `,
  [DAY],
);
