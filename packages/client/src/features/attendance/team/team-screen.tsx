import { monthOf, type CalendarMonth } from "@hr/rules/calendar/dates";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { Segments } from "../../../ui/fields/segments.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { TeamMonth } from "./team-month.tsx";
import { TeamToday } from "./team-today.tsx";
import { useTeamText } from "./text.ts";

/** With no month, it shows where everyone is today. */
export default function TeamScreen({ month }: { month?: CalendarMonth }): ReactNode {
  const t = useTeamText();
  const navigator = useNavigator();
  const today = useToday();
  const views = (
    <Segments
      label={t("view")}
      options={[
        { value: undefined, label: t("today") },
        { value: month ?? monthOf(today), label: t("month") },
      ]}
      value={month}
      onChange={(chosen) => navigator.setParams({ month: chosen })}
    />
  );

  return (
    <Screen width="wide" scroll={false}>
      {month ? <TeamMonth month={month} views={views} /> : <TeamToday views={views} />}
    </Screen>
  );
}
