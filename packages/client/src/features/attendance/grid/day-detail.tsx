import { needsFix } from "@hr/rules/attendance/grid/problems";
import { monthOf } from "@hr/rules/calendar/dates";
import { usesAttendance } from "@hr/rules/organisation/areas";
import { useState, type ReactNode } from "react";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { FailureContext } from "../../../forms/bound-fields.tsx";
import { FormFailure } from "../../../forms/form-frames.tsx";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useAccessTo } from "../../../session/use-access.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { Row } from "../../../ui/row.tsx";
import { DayChanges } from "../batches/day-changes.tsx";
import { PunchTimeFields } from "../correction/punch-time-fields.tsx";
import { useCorrectionText } from "../correction/text.ts";
import { useCorrectionForm } from "../correction/use-correction-form.ts";
import { ExtraTimeSection } from "../extra-time/extra-time-section.tsx";
import { DayExplanation } from "../record/day-explanation.tsx";
import { DayFigures, Plan } from "../record/day-figures.tsx";
import { DAY_RECORD, type DayRecord } from "../record/documents.ts";
import { useAttendanceText } from "../text.ts";
import { DayActions } from "./day-actions.tsx";
import type { GridDay } from "./documents.ts";
import { useGridText } from "./text.ts";
import { useGridDayWords } from "./use-grid-day-words.ts";

interface Props {
  day: GridDay;
  onCorrected: () => void;
  /** Before another screen opens. A sheet would stay on top of it. */
  onLeave?: () => void;
}

/** A day's problems, its plan, its likely fix and how it was counted. */
export function DayDetail({ day, onCorrected, onLeave }: Props): ReactNode {
  const t = useGridText();
  const attendance = useAttendanceText();
  const words = useGridDayWords();
  const navigator = useNavigator();
  const today = useToday();
  const { memberId, date, problems } = day;
  const query = useApiQuery(DAY_RECORD, { memberId, date }, { fresh: true });
  const { flags } = useWorkplace();
  const { permissions } = useAccessTo({ memberId });
  // A day from before clocking was switched off may still have punches, or lack them.
  const showsPunches = flags.areas.includes("clocking") || Boolean(day.times) || problems.includes("absence");
  const mayCorrect = showsPunches && permissions.includes("attendance.correct") && date <= today;
  const [wantsToCorrect, setWantsToCorrect] = useState(false);
  const isCorrecting = mayCorrect && (wantsToCorrect || problems.includes("missingPunch"));

  function leaveFor(open: () => void): void {
    onLeave?.();
    open();
  }

  function finishCorrection(): void {
    setWantsToCorrect(false);
    onCorrected();
  }

  return (
    <Loaded query={query}>
      {({ record }) => (
        <>
          <Plan plan={record.day.plan} />
          {showsPunches && (
            <Banner
              tone={problems.some(needsFix) ? "warning" : "muted"}
              title={words.problems(day).join("\n")}
              message={day.times || attendance("noPunches")}
            />
          )}
          {isCorrecting && (
            <Correction key={record.day.revision + day.revision} record={record} day={day} onSaved={finishCorrection} />
          )}
          <DayActions
            day={day}
            leaveFor={leaveFor}
            onCorrect={mayCorrect && !isCorrecting ? () => setWantsToCorrect(true) : undefined}
          />
          <ExtraTimeSection memberId={memberId} date={date} />
          <DayFigures day={record.day} withPlan={false} />
          <DayExplanation day={record.day} />
          <DayChanges memberId={memberId} date={date} />
          {usesAttendance(flags) && (
            <Section>
              <Row
                title={t("openDay")}
                onPress={() => leaveFor(() => navigator.open("attendanceDay", { memberId, date }))}
              />
              <Row
                title={t("openMonth")}
                onPress={() => leaveFor(() => navigator.open("personAttendance", { memberId, month: monthOf(date) }))}
              />
            </Section>
          )}
        </>
      )}
    </Loaded>
  );
}

function Correction({ record, day, onSaved }: { record: DayRecord; day: GridDay; onSaved: () => void }): ReactNode {
  const t = useCorrectionText();
  // The two are loaded separately, and a suggestion holds only for the day that it was made for.
  const suggestion = day.revision === record.day.revision ? day.suggestion : [];
  const reason = day.problems.includes("missingPunch") || day.problems.includes("absence") ? t("forgot") : "";
  const { form, isRequest } = useCorrectionForm(record, { reason, suggestion, onSaved });
  return (
    <FailureContext value={form.failure}>
      <PunchTimeFields form={form} day={record.day} />
      <form.Field name="reason">{(field) => <field.Text label={t("reason")} />}</form.Field>
      <FormFailure form={form} />
      <Button label={t(isRequest ? "send" : "save")} busy={form.busy} onPress={form.submit} />
    </FailureContext>
  );
}
