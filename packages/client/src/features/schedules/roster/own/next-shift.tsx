import { addDays, type CalendarDate } from "@hr/rules/calendar/dates";
import { currentAndNextShift } from "@hr/rules/schedules/roster/next-shift";
import type { RosterDay } from "@hr/rules/schedules/roster/roster-days";
import type { ReactNode } from "react";
import { useNavigator } from "../../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../../session/session-context.ts";
import { useMinute, useToday } from "../../../../session/use-site-clock.ts";
import { zoneOf } from "../../../../session/viewer.ts";
import { useFormat } from "../../../../text/use-format.ts";
import { Section } from "../../../../ui/layout/section.tsx";
import { Row } from "../../../../ui/row.tsx";
import { useDayRow } from "../use-day-row.tsx";
import { useMyShiftsText } from "./text.ts";

export function NextShift({ days }: { days: RosterDay[] }): ReactNode {
  const t = useMyShiftsText();
  const format = useFormat();
  const navigator = useNavigator();
  const rowOf = useDayRow();
  const today = useToday();
  const { current, next } = currentAndNextShift(days, zoneOf(useWorkplace()), useMinute());
  if (!current && !next) return null;

  function nameOf(date: CalendarDate): string {
    if (date === today) return t("today");
    return date === addDays(today, 1) ? t("tomorrow") : format.date(date, "day");
  }

  const open = ({ date }: RosterDay): void => navigator.open("myShifts", { date });
  return (
    <Section>
      {current && <Row {...rowOf(current)} title={t("current")} onPress={() => open(current)} />}
      {next && <Row {...rowOf(next)} title={t("next", { day: nameOf(next.date) })} onPress={() => open(next)} />}
    </Section>
  );
}
