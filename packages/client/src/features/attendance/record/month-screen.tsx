import { monthOf, type CalendarMonth } from "@hr/rules/calendar/dates";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import { Suspense, type ReactNode } from "react";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useAccessTo } from "../../../session/use-access.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useSlots } from "../../../slots.ts";
import { useFormat } from "../../../text/use-format.ts";
import { MonthStepper } from "../../../ui/fields/stepper.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { List } from "../../../ui/list.tsx";
import { Text } from "../../../ui/text.tsx";
import { useAttendanceText } from "../text.ts";
import { DayBadge } from "./day-badge.tsx";
import { MONTH_RECORD, type ShownDay } from "./documents.ts";
import { MonthSummary } from "./month-summary.tsx";
import { recordedTimes, useDayRemarks } from "./shown-day.ts";
import { useRecordText } from "./text.ts";

export default function MonthScreen(params: { memberId?: string; month?: CalendarMonth }): ReactNode {
  const t = useRecordText();
  const words = useAttendanceText();
  const format = useFormat();
  const navigator = useNavigator();
  const remarksOf = useDayRemarks();
  const { member } = useWorkplace();
  const { SheetButton } = useSlots();
  const today = useToday();
  const { memberId = member.id, month = monthOf(today) } = params;
  const query = useApiQuery(MONTH_RECORD, { memberId, month });
  const record = query.data?.record;
  const mayCorrect = useAccessTo({ memberId }).permissions.includes("attendance.correct");
  const correctionScreen = mayCorrect ? "attendanceCorrection" : "attendanceDay";
  const duration = (minutes: number): string => (minutes > 0 ? format.duration(minutes) : "");

  function balanceOf({ extraTime, shortMinutes }: ShownDay): string {
    return [
      extraTime.minutes > 0 && t("extraOf", { duration: duration(extraTime.minutes) }),
      shortMinutes > 0 && t("shortOf", { duration: duration(shortMinutes) }),
    ]
      .filter(Boolean)
      .join(" · ");
  }

  const header = (
    <>
      {memberId !== member.id && (
        <Text variant="title" align="center">
          {record?.person.name}
        </Text>
      )}
      <MonthStepper month={month} onChange={(other) => navigator.setParams({ month: other })} />
      {record && (
        <MonthSummary record={record} onFix={(date) => navigator.open(correctionScreen, { memberId, date })} />
      )}
    </>
  );

  const footer = (
    <Suspense>
      <Actions>
        <SheetButton memberId={memberId} month={month} />
      </Actions>
    </Suspense>
  );

  return (
    <Screen width="wide" scroll={false} footer={footer}>
      <List
        query={{ ...query, data: record?.days }}
        header={header}
        empty={{ icon: CalendarCheck, title: words("noPunches") }}
        keyOf={({ date }) => date}
        row={(day) => ({
          title: format.date(day.date, "day"),
          subtitle: [recordedTimes(day), balanceOf(day), remarksOf(day)].filter(Boolean).join("\n"),
          value: duration(day.countedMinutes),
          trailing: <DayBadge day={day} />,
          onPress: () => navigator.open("attendanceDay", { memberId, date: day.date }),
        })}
        columns={[
          { heading: t("day"), cell: ({ date }) => format.date(date, "day") },
          { heading: t("punches"), cell: recordedTimes, share: 2 },
          { heading: t("notes"), cell: remarksOf, share: 2 },
          { heading: t("status"), cell: (day) => <DayBadge day={day} />, share: 1.5 },
          { heading: t("expected"), cell: (day) => duration(day.dueMinutes), figure: true, share: 0.8 },
          { heading: words("counted"), cell: (day) => duration(day.countedMinutes), figure: true },
          { heading: t("extra"), cell: (day) => duration(day.extraTime.minutes), figure: true },
          { heading: t("short"), cell: (day) => duration(day.shortMinutes), figure: true },
          { heading: words("clocked"), cell: (day) => duration(day.clockedMinutes), figure: true },
        ]}
      />
    </Screen>
  );
}
