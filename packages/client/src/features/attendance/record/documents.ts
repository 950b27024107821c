import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { SHOWN_PUNCH } from "../shown-punch.ts";

const MINUTES = graphql(`
  fragment AttendanceMinutes on AttendanceMinutes {
    dueMinutes
    workedMinutes
    creditedMinutes
    leaveMinutes
    overtimeMinutes
    restDayOvertimeMinutes
    nightMinutes
  }
`);

const SHOWN_DAY = graphql(
  `
    fragment ShownAttendanceDay on AttendanceDay {
      date
      completeness
      plan {
        hours {
          intervals {
            start
            end
          }
        }
      }
      holiday
      leave {
        categoryName
      }
      trip
      smartWorking
      voucher
      ...AttendanceMinutes
      punches {
        ...ShownPunch
      }
      requests {
        id
        cause
        reason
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
