import { monthOf } from "@hr/rules/calendar/dates";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import { useState, type ReactNode } from "react";
import { Header } from "../../../navigation/header.tsx";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useCan } from "../../../session/use-access.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { Segments } from "../../../ui/fields/segments.tsx";
import { MonthStepper } from "../../../ui/fields/stepper.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { useIsWide } from "../../../ui/theme.ts";
import { AbsentList } from "./absent-list.tsx";
import { CalendarGrid } from "./calendar-grid.tsx";
import { Legend } from "./day-cell.tsx";
import { useTeamCalendarText } from "./text.ts";

export default function TeamCalendarScreen(params: { month?: string }): ReactNode {
  const t = useTeamCalendarText();
  const navigator = useNavigator();
  const wide = useIsWide();
  const today = useToday();
  const { month = monthOf(today) } = params;
  const [everyone, setEveryone] = useState(useCan("leave.manage"));

  const options = [
    { value: false, label: t("myTeam") },
    { value: true, label: t("everyone") },
  ];
  const scopes = <Segments label={t("scope")} options={options} value={everyone} onChange={setEveryone} />;
  const stepper = <MonthStepper month={month} onChange={(next) => navigator.setParams({ month: next })} />;

  return (
    <Screen width="wide" scroll={false} footer={wide && <Legend />}>
      <Header actions={[{ icon: CalendarSync, label: t("feed"), onPress: () => navigator.open("calendarFeed") }]} />
      {wide ? (
        <CalendarGrid month={month} everyone={everyone}>
          {stepper}
          {scopes}
        </CalendarGrid>
      ) : (
        <AbsentList month={month} everyone={everyone} scopes={scopes} stepper={stepper} />
      )}
    </Screen>
  );
}
