import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { ReactNode } from "react";
import { useWorkplace } from "../../../session/session-context.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Row } from "../../../ui/row.tsx";
import { Section } from "../../../ui/section.tsx";
import { useAttendanceText } from "../text.ts";
import { WorkedFigure } from "../worked-figure.tsx";
import { Breakdown } from "./breakdown.tsx";
import { DayBadge } from "./day-badge.tsx";
import type { MonthRecord } from "./documents.ts";
import { recordedTimes } from "./shown-day.ts";
import { useRecordText } from "./text.ts";

interface Props {
  record: MonthRecord;
  onMend: (date: CalendarDate) => void;
}

export function MonthSummary({ record: { totals, smartWorking, days }, onMend }: Props): ReactNode {
  const t = useRecordText();
  const words = useAttendanceText();
  const format = useFormat();
  const { mealVouchersEnabled, smartWorkingEnabled } = useWorkplace().flags;
  const toMend = days.filter((day) => day.completeness === "missingPunches");
  const counts = [
    ...(mealVouchersEnabled ? [{ label: t("vouchers"), value: String(totals.vouchers) }] : []),
    ...(smartWorkingEnabled ? [{ label: words("smartWorking"), value: t("usedOf", smartWorking) }] : []),
  ];

  return (
    <>
      <Section padded>
        <WorkedFigure workedMinutes={totals.workedMinutes} dueMinutes={totals.dueMinutes} />
        <Breakdown minutes={totals} counts={counts} />
      </Section>
      {toMend.length > 0 && (
        <Section title={t("toMend")}>
          {toMend.map((day) => (
            <Row
              key={day.date}
              title={format.date(day.date, "day")}
              subtitle={recordedTimes(day) || words("noPunches")}
              trailing={<DayBadge day={day} />}
              onPress={() => onMend(day.date)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
