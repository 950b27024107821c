import { minutesOn, totalMinutes } from "@hr/rules/timesheets/time-entry";
import { weekWarnings } from "@hr/rules/timesheets/week-warnings";
import type { ResultOf } from "gql.tada";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiQuery, type Loading } from "../../api/use-api-query.ts";
import { useFormat } from "../../text/use-format.ts";
import { Banner } from "../../ui/banner.tsx";
import { Row } from "../../ui/row.tsx";
import { Section } from "../../ui/section.tsx";
import { DayEntries } from "./day-entries.tsx";
import { useLabels } from "./labels.tsx";
import { distinctLines, keyOf } from "./lines.ts";
import { useTimesheetsText } from "./text.ts";
import { TIMESHEET_DAY, WEEK } from "./week.ts";

const TIMESHEET_REVIEW = graphql(
  `
    query TimesheetReview($id: Id!) {
      review: timesheetReview(id: $id) {
        memberId
        memberName
        week {
          ...Week
        }
        days {
          ...TimesheetDay
        }
      }
    }
  `,
  [WEEK, TIMESHEET_DAY],
);

export type Review = ResultOf<typeof TIMESHEET_REVIEW>["review"];

export function useWeekReview(id: string): Loading<{ review: Review }> {
  return useApiQuery(TIMESHEET_REVIEW, { id });
}

/** Someone's week for reading: what looks odd, the total of each project, and every entry. */
export function WeekReview({ week, days }: Review): ReactNode {
  const t = useTimesheetsText();
  const format = useFormat();
  const labels = useLabels();
  const shownDays = days.filter(
    ({ date, expectedMinutes, holiday }) =>
      expectedMinutes > 0 || holiday !== null || minutesOn(date, week.entries) > 0,
  );

  return (
    <>
      {weekWarnings(days, week.entries).map(({ date, reason }) => (
        <Banner key={date} tone="warning" message={t(reason, { day: format.date(date, "longDay") })} />
      ))}
      {week.entries.length > 0 && (
        <Section title={t("byProject")}>
          {distinctLines(week.entries).map((line) => (
            <Row
              key={keyOf(line)}
              title={labels.project(line)}
              subtitle={labels.traits(line)}
              value={format.duration(totalMinutes(week.entries.filter((entry) => keyOf(entry) === keyOf(line))))}
            />
          ))}
        </Section>
      )}
      {shownDays.map(({ date }) => (
        <DayEntries key={date} date={date} week={week} days={days} />
      ))}
    </>
  );
}
