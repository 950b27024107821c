import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { ReactNode } from "react";
import { COMPANY_WIDE_TIMEOUT_MS } from "../../../api/create-api.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { ActiveSwitch } from "../../../forms/active-switch.tsx";
import { FormScreen } from "../../../forms/form-frames.tsx";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import type { StoredShift } from "../shifts/documents.ts";
import { useShiftSettingsText } from "../shifts/text.ts";
import { useVersionsText } from "../versions/text.ts";
import { isRemovable, RemoveVersionButton, ValidFromField, VersionList } from "../versions/version-parts.tsx";
import { withRecord } from "../versions/versioned-form.ts";
import { DaysField } from "./days-field.tsx";
import { REMOVE_SCHEDULE_VERSION, STORED_SCHEDULES, type StoredSchedule } from "./documents.ts";
import { useCycleSummary, useCycleText } from "./text.ts";
import { useScheduleForm } from "./use-schedule-form.ts";

/** With `from`, it corrects the version that starts on that date. */
export default function ScheduleScreen({ id, from }: { id?: string; from?: string }): ReactNode {
  const query = withRecord(useApiQuery(STORED_SCHEDULES, {}, { fresh: true }), ({ schedules }) => schedules, id);
  return (
    <Loaded query={query}>
      {({ record, shifts }) => <ScheduleForm schedule={record} shifts={shifts} from={from} />}
    </Loaded>
  );
}

interface Props {
  schedule: StoredSchedule | null;
  shifts: StoredShift[];
  from: CalendarDate | undefined;
}

function ScheduleForm({ schedule, shifts, from }: Props): ReactNode {
  const t = useCycleText();
  const shiftText = useShiftSettingsText();
  const words = useVersionsText();
  const summaryOf = useCycleSummary();
  const navigator = useNavigator();
  const removeVersion = useApiMutation(REMOVE_SCHEDULE_VERSION, COMPANY_WIDE_TIMEOUT_MS);
  const { form, dated, previewSheet } = useScheduleForm(schedule, from);

  const removeButton = schedule && isRemovable(dated) && (
    <RemoveVersionButton form={form} remove={() => removeVersion({ id: schedule.id, validFrom: dated.validFrom })} />
  );

  return (
    <FormScreen form={form} otherActions={removeButton}>
      {!shifts.some(({ active }) => active) && (
        <Banner message={t("noShifts")} action={{ label: shiftText("add"), onPress: () => navigator.open("shift") }} />
      )}
      <form.Field name="name">{(field) => <field.Text label={words("name")} />}</form.Field>
      {schedule && (
        <form.Field
          name="validFrom"
          listeners={{ onChange: ({ value }) => form.set("cycle", dated.moveTo(value, form.values.cycle)) }}
        >
          {() => <ValidFromField corrects={dated.corrects} />}
        </form.Field>
      )}
      <form.Field name="cycle.days">{() => <DaysField shifts={shifts} />}</form.Field>
      <form.Field name="cycle.worksHolidays">{(field) => <field.Switch label={t("worksHolidays")} />}</form.Field>
      <form.Field name="isDefault">{(field) => <field.Switch label={words("isDefault")} />}</form.Field>
      {schedule && <form.Field name="active">{() => <ActiveSwitch />}</form.Field>}
      {schedule && (
        <VersionList
          screen="schedule"
          record={schedule}
          opened={dated}
          summaryOf={({ days }) => summaryOf(days, shifts)}
        />
      )}
      {previewSheet}
    </FormScreen>
  );
}
