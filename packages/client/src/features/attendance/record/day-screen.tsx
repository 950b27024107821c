import { addDays, type CalendarDate } from "@hr/rules/calendar/dates";
import Pencil from "lucide-react-native/icons/pencil";
import { Suspense, type ReactNode } from "react";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useAccessTo } from "../../../session/use-access.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useSlots } from "../../../slots.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Badge } from "../../../ui/badge.tsx";
import { Button } from "../../../ui/button.tsx";
import { Stepper } from "../../../ui/fields/stepper.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { Row } from "../../../ui/row.tsx";
import { DayChanges } from "../batches/day-changes.tsx";
import { ExtraTimeSection } from "../extra-time/extra-time-section.tsx";
import { PunchRow, PunchState } from "../punch-row.tsx";
import { readPunch } from "../shown-punch.ts";
import { SmartWorkingSwitch } from "../smart-working-switch.tsx";
import { useAttendanceText } from "../text.ts";
import { DayExplanation } from "./day-explanation.tsx";
import { DayFigures } from "./day-figures.tsx";
import { DAY_RECORD, type ShownDay } from "./documents.ts";
import { isCorrectionWaiting, isSmartWorkingWaiting, isTakingBackWaiting } from "./shown-day.ts";
import { useRecordText } from "./text.ts";

const TONES = {
  submitted: "warning",
  approved: "good",
  rejected: "bad",
  withdrawn: "muted",
  replaced: "muted",
} as const;

export default function DayScreen(params: { memberId?: string; date?: CalendarDate }): ReactNode {
  const t = useRecordText();
  const words = useAttendanceText();
  const format = useFormat();
  const navigator = useNavigator();
  const { member } = useWorkplace();
  const { ChangedFilePunches, DayPayLines } = useSlots();
  const today = useToday();
  const { memberId = member.id, date = today } = params;
  const query = useApiQuery(DAY_RECORD, { memberId, date });
  const record = query.data?.record;
  const mayChange = useAccessTo({ memberId }).permissions.includes("attendance.correct");

  const footer = record && mayChange && date <= today && (
    <Actions>
      <Button
        icon={Pencil}
        label={words(isCorrectionWaiting(record.day) ? "changeRequest" : "correct")}
        onPress={() => navigator.open("attendanceCorrection", { memberId, date })}
      />
    </Actions>
  );

  return (
    <Screen footer={footer}>
      <Stepper
        title={format.date(date, "longDay")}
        subtitle={memberId === member.id ? undefined : record?.person.name}
        previousLabel={t("previousDay")}
        nextLabel={t("nextDay")}
        onStep={(step) => navigator.setParams({ date: addDays(date, step) })}
      />
      <Loaded query={query}>
        {({ record: { day, smartWorking } }) => (
          <>
            <DayFigures day={day} />
            <Section title={t("punches")}>
              {day.punches.length === 0 && <Row title={words("noPunches")} />}
              {day.punches.map(readPunch).map((punch) => (
                <PunchRow key={punch.id} punch={punch} badge={<PunchState punch={punch} />} />
              ))}
            </Section>
            <Suspense>
              <ChangedFilePunches memberId={memberId} date={date} />
            </Suspense>
            <DayExplanation day={day} />
            <ExtraTimeSection memberId={memberId} date={date} />
            {day.requests.length > 0 && <Requests day={day} />}
            <DayChanges memberId={memberId} date={date} />
            {mayChange && (
              <SmartWorkingSwitch
                key={date}
                memberId={memberId}
                date={date}
                isWorkDue={day.dueMinutes > 0 || day.completeness === "notTracked"}
                declared={day.smartWorking}
                waiting={isSmartWorkingWaiting(day)}
                takingBack={isTakingBackWaiting(day)}
                balance={smartWorking}
              />
            )}
            <DayPayLines memberId={memberId} date={date} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Requests({ day }: { day: ShownDay }): ReactNode {
  const t = useRecordText();
  const words = useAttendanceText();
  const navigator = useNavigator();
  return (
    <Section title={t("requests")}>
      {day.requests.map(({ id, cause, reason, status }) => (
        <Row
          key={id}
          title={reason || words(cause)}
          trailing={<Badge tone={TONES[status]} label={t(status)} />}
          onPress={() => navigator.open("request", { subject: "attendance", id })}
        />
      ))}
    </Section>
  );
}
