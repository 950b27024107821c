import { addDays, datesOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { useState, type ReactNode } from "react";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { FormScreen } from "../../../forms/form-frames.tsx";
import { Header } from "../../../navigation/header.tsx";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { SelectField } from "../../../ui/fields/select-field.tsx";
import { Inline } from "../../../ui/layout/stack.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { DAY_RECORD, type DayRecord } from "../record/documents.ts";
import { useAttendanceText } from "../text.ts";
import { PunchTimeFields } from "./punch-time-fields.tsx";
import { useCorrectionText } from "./text.ts";
import { useCorrectionForm } from "./use-correction-form.ts";

/** Older days are reached from the month. */
const DAYS_OFFERED = 45;
const USUAL_REASONS = ["forgot", "offSite"] as const;

export default function CorrectionScreen(params: { memberId?: string; date?: CalendarDate }): ReactNode {
  const navigator = useNavigator();
  const today = useToday();
  const { memberId, date = today } = params;
  const query = useApiQuery(DAY_RECORD, { memberId, date }, { fresh: true });
  // Another date has other punches, so its form starts afresh but for the reason.
  const [reason, setReason] = useState("");

  function changeDate(other: CalendarDate, typedReason: string): void {
    setReason(typedReason);
    navigator.setParams({ date: other });
  }

  return (
    <Loaded query={query}>
      {({ record }) => <DayForm key={date} record={record} reason={reason} onChangeDate={changeDate} />}
    </Loaded>
  );
}

interface Props {
  record: DayRecord;
  reason: string;
  onChangeDate: (date: CalendarDate, reason: string) => void;
}

function DayForm({ record, reason, onChangeDate }: Props): ReactNode {
  const t = useCorrectionText();
  const words = useAttendanceText();
  const format = useFormat();
  const { member } = useWorkplace();
  const today = useToday();
  const navigator = useNavigator();
  const { form, isRequest } = useCorrectionForm(record, { reason, onSaved: navigator.back });
  const { person, day } = record;
  const dates = new Set([...datesOf({ start: addDays(today, -DAYS_OFFERED), end: today }).reverse(), day.date]);

  return (
    <FormScreen form={form} action={t(isRequest ? "send" : "save")}>
      {!isRequest && <Header title={words("correct")} />}
      {person.id !== member.id && <Banner message={t("forPerson", { name: person.name })} />}
      <SelectField
        label={t("date")}
        options={[...dates].map((value) => ({ value, label: format.date(value, "longDay") }))}
        value={day.date}
        onChange={(date) => onChangeDate(date, form.values.reason)}
      />
      <PunchTimeFields form={form} day={day} hint={t("timesHint")} />
      <form.Field name="reason">{(field) => <field.Text label={t("reason")} />}</form.Field>
      {form.values.reason === "" && (
        <Inline wrap>
          {USUAL_REASONS.map((usual) => (
            <Button key={usual} kind="secondary" label={t(usual)} onPress={() => form.set("reason", t(usual))} />
          ))}
        </Inline>
      )}
    </FormScreen>
  );
}
