import { dueMinutes } from "@hr/rules/attendance/day-facts";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { isAmong, useScreens } from "../../../navigation/screens-context.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Spinner } from "../../../ui/loaded.tsx";
import { Row } from "../../../ui/row.tsx";
import { Text } from "../../../ui/text.tsx";
import { PunchRow, PunchState } from "../punch-row.tsx";
import { SmartWorkingSwitch } from "../smart-working-switch.tsx";
import { useAttendanceText } from "../text.ts";
import { ClockAlerts } from "./clock-alerts.tsx";
import { PunchButtons } from "./punch-buttons.tsx";
import { useClockText } from "./text.ts";
import { TodayFigures } from "./today-figures.tsx";
import { useClock, type Clock } from "./use-clock.ts";

export default function ClockScreen(): ReactNode {
  const t = useClockText();
  const words = useAttendanceText();
  const navigator = useNavigator();
  const clock = useClock();
  const { day, loaded, isUnreachable } = clock;
  const { date } = day;
  const isExempt = clock.phase === "exempt";
  // A lapsed session may clock, and open nothing else.
  const clockingOnly = !isAmong(useScreens().allowed, "attendance");

  return (
    <Screen pinFooter footer={!isExempt && <PunchButtons clock={clock} />}>
      {!loaded && isUnreachable && <Banner tone="muted" message={t("notLoaded")} />}
      {loaded && !clockingOnly && <ClockAlerts clock={loaded} />}
      <Section padded footnote={isExempt ? t("noNeedToClock") : undefined}>
        <TodayFigures clock={clock} />
      </Section>
      {!isExempt && <TodaysPunches clock={clock} />}
      {loaded && !clockingOnly && (
        <>
          <SmartWorkingSwitch
            key={date}
            date={date}
            isWorkDue={dueMinutes(day) > 0}
            declared={day.smartWorking}
            waiting={loaded.waitingRequests.some((request) => request.date === date && request.smartWorking)}
            balance={loaded.smartWorking}
          />
          <Section>
            <Row
              icon={Pencil}
              title={isExempt ? t("recordExtra") : words("correct")}
              onPress={() => navigator.open("attendanceCorrection", { date })}
            />
            <Row icon={CalendarCheck} title={t("month")} onPress={() => navigator.open("attendance")} />
          </Section>
        </>
      )}
    </Screen>
  );
}

function TodaysPunches({ clock }: { clock: Clock }): ReactNode {
  const t = useClockText();
  const { punches, day, loaded, isUnreachable } = clock;
  const count = (
    <Text variant="small" colour="muted">
      {t("punchCount", { made: punches.length, expected: day.rules.clocksPerDay })}
    </Text>
  );
  return (
    <Section title={t("punches")} aside={count}>
      {punches.length === 0 && (loaded || isUnreachable ? <Row title={t("noPunches")} /> : <Spinner />)}
      {punches.map((punch) => (
        <PunchRow key={punch.id} punch={punch} badge={<PunchState punch={punch} />} />
      ))}
    </Section>
  );
}
