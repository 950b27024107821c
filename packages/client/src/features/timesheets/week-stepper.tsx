import { addDays, weekNumberOf, weekOf, type CalendarDate } from "@hr/rules/calendar/dates";
import type { ReactNode } from "react";
import { useFormat } from "../../text/use-format.ts";
import { Stepper } from "../../ui/fields/stepper.tsx";
import { useTimesheetsText } from "./text.ts";

interface Props {
  weekStart: CalendarDate;
  onChange: (weekStart: CalendarDate) => void;
}

export function WeekStepper({ weekStart, onChange }: Props): ReactNode {
  const t = useTimesheetsText();
  const format = useFormat();
  return (
    <Stepper
      title={t("week", { number: weekNumberOf(weekStart) })}
      subtitle={format.period(weekOf(weekStart))}
      previousLabel={t("previousWeek")}
      nextLabel={t("nextWeek")}
      onStep={(step) => onChange(addDays(weekStart, 7 * step))}
    />
  );
}
