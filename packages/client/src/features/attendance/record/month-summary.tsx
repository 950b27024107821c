import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { ReactNode } from "react";
import { useWorkplace } from "../../../session/session-context.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { CountedFigure } from "../counted-figure.tsx";
import { useAttendanceText } from "../text.ts";
import { Breakdown } from "./breakdown.tsx";
import { DayBadge } from "./day-badge.tsx";
import type { MonthRecord } from "./documents.ts";
import { recordedTimes } from "./shown-day.ts";
import { useRecordText } from "./text.ts";

interface Props {
  record: MonthRecord;
  onFix: (date: CalendarDate) => void;
}

export function MonthSummary({ record: { totals, smartWorking, days }, onFix }: Props): ReactNode {
  const t = useRecordText();
  const words = useAttendanceText();
  const format = useFormat();
  const { mealVouchersEnabled, smartWorkingEnabled } = useWorkplace().flags;
  const toFix = days.filter((day) => day.completeness === "missingPunches");
  const counts = [
    ...(mealVouchersEnabled ? [{ label: t("vouchers"), value: String(totals.vouchers) }] : []),
    ...(smartWorkingEnabled ? [{ label: words("smartWorking"), value: t("usedOf", smartWorking) }] : []),
  ];

  return (
    <>
      <Section padded>
        <CountedFigure countedMinutes={totals.countedMinutes} dueMinutes={totals.dueMinutes} />
        <Breakdown minutes={totals} counts={counts} />
      </Section>
      {toFix.length > 0 && (
        <Section title={t("toFix")}>
          {toFix.map((day) => (
            <Row
              key={day.date}
              title={format.date(day.date, "day")}
              subtitle={recordedTimes(day) || words("noPunches")}
              trailing={<DayBadge day={day} />}
              onPress={() => onFix(day.date)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
