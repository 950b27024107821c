import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { SHOWN_PUNCH } from "../shown-punch.ts";

const MINUTES = graphql(`
  fragment AttendanceMinutes on AttendanceMinutes {
    dueMinutes
    clockedMinutes
    countedMinutes
    ordinaryMinutes
    extraTime {
      minutes
      bankedMinutes
      refusedMinutes
      undecidedMinutes
    }
    shortMinutes
    unexplainedMinutes
    creditedMinutes
    leaveMinutes
    nightMinutes
  }
`);

const SHOWN_DAY = graphql(
  `
    fragment ShownAttendanceDay on AttendanceDay {
      date
      completeness
      holiday
      leave {
        categoryName
      }
      trip
      smartWorking
      voucher
      findings {
        kind
        minutes
      }
      ...AttendanceMinutes
      punches {
        ...ShownPunch
      }
      requests {
        id
        cause
        reason
        smartWorking
        endsSmartWorking
        status
      }
    }
  `,
  [MINUTES, SHOWN_PUNCH],
);

export const MONTH_RECORD = graphql(
  `
    query AttendanceMonth($memberId: Id, $month: Month!) {
      record: attendanceMonth(memberId: $memberId, month: $month) {
        person {
          name
        }
        smartWorking {
          allowedDays
          usedDays
        }
        totals {
          ...AttendanceMinutes
          vouchers
        }
        days {
          ...ShownAttendanceDay
        }
      }
    }
  `,
  [MINUTES, SHOWN_DAY],
);

export const DAY_RECORD = graphql(
  `
    query AttendanceDay($memberId: Id, $date: Date!) {
      record: attendanceDay(memberId: $memberId, date: $date) {
        person {
          id
          name
        }
        smartWorking {
          month
          allowedDays
          usedDays
        }
        day {
          ...ShownAttendanceDay
          revision
          plan {
            kind
            shift {
              name
              label
              colour
            }
            hours {
              morning
              afternoon
              intervals {
                start
                end
              }
              entryWindow {
                start
                end
              }
              clocksPerDay
            }
            holidayMinutes
          }
          explanation {
            kind
            minutes
            from
            to
            date
          }
        }
      }
    }
  `,
  [SHOWN_DAY],
);

export type AttendanceMinutes = ResultOf<typeof MINUTES>;
export type ShownDay = ResultOf<typeof SHOWN_DAY>;
export type MonthRecord = ResultOf<typeof MONTH_RECORD>["record"];
export type DayRecord = ResultOf<typeof DAY_RECORD>["record"];
export type ExplainedDay = DayRecord["day"];
