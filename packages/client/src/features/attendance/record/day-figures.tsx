import { formatClockRanges } from "@hr/rules/calendar/site-clock";
import type { ReactNode } from "react";
import { useFormat } from "../../../text/use-format.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { Text } from "../../../ui/text.tsx";
import { ShiftLabel } from "../../schedules/shift-label.tsx";
import { CountedFigure } from "../counted-figure.tsx";
import { Breakdown } from "./breakdown.tsx";
import { DayBadge } from "./day-badge.tsx";
import type { ExplainedDay } from "./documents.ts";
import { useDayRemarks } from "./shown-day.ts";
import { useRecordText } from "./text.ts";

export function DayFigures({ day, withPlan = true }: { day: ExplainedDay; withPlan?: boolean }): ReactNode {
  const remarksOf = useDayRemarks();
  const remarks = remarksOf(day);
  return (
    <Section padded>
      <DayBadge day={day} />
      {withPlan && <Plan plan={day.plan} />}
      <CountedFigure countedMinutes={day.countedMinutes} dueMinutes={day.dueMinutes} />
      <Breakdown minutes={day} />
      {remarks ? <Text colour="muted">{remarks}</Text> : null}
    </Section>
  );
}

export function Plan({ plan: { kind, shift, hours, holidayMinutes } }: Pick<ExplainedDay, "plan">): ReactNode {
  const t = useRecordText();
  const format = useFormat();
  if (kind !== "work") return <Text colour="muted">{t(kind)}</Text>;
  if (holidayMinutes > 0) return <Text colour="muted">{t("holiday")}</Text>;

  const { intervals, entryWindow, morning, afternoon } = hours;
  const parts = [
    shift?.name,
    formatClockRanges(intervals) || t("flexible", { duration: format.duration(morning + afternoon) }),
    entryWindow && t("entryWindow", { times: formatClockRanges([entryWindow]) }),
  ];
  return (
    <Inline>
      {shift && <ShiftLabel shift={shift} />}
      <Stack grow>
        <Text colour="muted">{parts.filter(Boolean).join(" · ")}</Text>
      </Stack>
    </Inline>
  );
}
