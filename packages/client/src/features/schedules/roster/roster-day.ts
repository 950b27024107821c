import { graphql } from "../../../api/graphql.ts";

export const ROSTER_DAY = graphql(`
  fragment RosterDay on RosterDay {
    date
    employed
    kind
    shift {
      id
      name
      label
      colour
    }
    times {
      start
      end
    }
    expectedMinutes
    holiday
    absence
    state
    shortRestMinutes
  }
`);
