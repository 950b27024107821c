import { datesOf, weekOf } from "@hr/rules/calendar/dates";
import { minutesOn, totalMinutes } from "@hr/rules/timesheets/time-entry";
import { weekWarnings } from "@hr/rules/timesheets/week-warnings";
import type { ReactNode } from "react";
import { useFormat } from "../../text/use-format.ts";
import { Banner } from "../../ui/banner.tsx";
import { Section } from "../../ui/layout/section.tsx";
import { Row } from "../../ui/row.tsx";
import { DayEntries } from "./day-entries.tsx";
import { useLabels } from "./labels.tsx";
import { distinctLines, keyOf } from "./lines.ts";
import { useTimesheetsText } from "./text.ts";
import type { Review } from "./use-week-review.ts";

/** Someone's week for reading: what looks odd, the total of each project, and every entry. */
export function WeekReview({ week, days }: Review): ReactNode {
  const t = useTimesheetsText();
  const format = useFormat();
  const labels = useLabels();
  const dueDates = days.filter((day) => day.expectedMinutes > 0 || day.holiday !== null).map(({ date }) => date);
  const shownDates = datesOf(weekOf(week.weekStart)).filter(
    (date) => dueDates.includes(date) || minutesOn(date, week.entries) > 0,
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
      {shownDates.map((date) => (
        <DayEntries key={date} date={date} week={week} days={days} />
      ))}
    </>
  );
}
