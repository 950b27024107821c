import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { Badge } from "../../../ui/badge.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { useAttendanceText } from "../../attendance/text.ts";
import { useOutcomeText, usePunchFilesText } from "./text.ts";

const CHANGED_PUNCHES = graphql(`
  query ChangedFilePunches($memberId: Id!, $date: Date!) {
    punches: changedFilePunches(memberId: $memberId, date: $date) {
      time
      pressed
      outcome
      isWaiting
    }
  }
`);

export default function ChangedFilePunches(day: { memberId: string; date: CalendarDate }): ReactNode {
  const t = usePunchFilesText();
  const words = useAttendanceText();
  const outcomeText = useOutcomeText();
  const punches = useApiQuery(CHANGED_PUNCHES, day).data?.punches ?? [];
  if (punches.length === 0) return null;

  return (
    <Section title={t("asInFile")}>
      {punches.map(({ time, pressed, outcome, isWaiting }, index) => (
        <Row
          key={index}
          title={pressed ? words(pressed) : t("punch")}
          subtitle={outcomeText(outcome)}
          value={time}
          trailing={isWaiting && <Badge tone="warning" label={t("waitsForHr")} />}
        />
      ))}
    </Section>
  );
}
