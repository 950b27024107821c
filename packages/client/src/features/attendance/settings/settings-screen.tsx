import { attendanceSettingsInput, type AttendanceSettings } from "@hr/rules/attendance/settings";
import { parseInput } from "@hr/rules/input/parse-input";
import { parseTypedNumber, toTypedNumber } from "@hr/rules/input/typed-number";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { FormScreen } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { useLocale } from "../../../text/locale.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { Row } from "../../../ui/row.tsx";
import { useSettingsText } from "./text.ts";

const SETTINGS = graphql(`
  query AttendanceSettings {
    settings: attendanceSettings {
      voucherHours
      overtimeToleranceMinutes
      smartWorkingDays
    }
  }
`);

const SAVE_SETTINGS = graphql(`
  mutation SaveAttendanceSettings($input: AttendanceSettingsInput!) {
    saveAttendanceSettings(input: $input)
  }
`);

export default function SettingsScreen(): ReactNode {
  const query = useApiQuery(SETTINGS, {}, { fresh: true });
  return <Loaded query={query}>{({ settings }) => <SettingsForm settings={settings} />}</Loaded>;
}

function SettingsForm({ settings }: { settings: AttendanceSettings }): ReactNode {
  const t = useSettingsText();
  const common = useCommonText();
  const navigator = useNavigator();
  const locale = useLocale().tag;
  const { mealVouchersEnabled, smartWorkingEnabled } = useWorkplace().flags;
  const saveSettings = useApiMutation(SAVE_SETTINGS);
  const form = useForm({
    initial: {
      voucherHours: toTypedNumber(settings.voucherHours, locale),
      overtimeToleranceMinutes: String(settings.overtimeToleranceMinutes),
      smartWorkingDays: String(settings.smartWorkingDays),
    },
    async save(values) {
      const read = (field: keyof typeof values, maxDecimals: number): number =>
        Number(parseTypedNumber(values[field], { field, locale, maxDecimals }));
      const input = parseInput(attendanceSettingsInput, {
        voucherHours: read("voucherHours", 2),
        overtimeToleranceMinutes: read("overtimeToleranceMinutes", 0),
        smartWorkingDays: read("smartWorkingDays", 0),
      });
      await saveSettings({ input });
      showToast(common("saved"));
    },
  });

  return (
    <FormScreen form={form}>
      <Banner tone="muted" message={t("reach")} />
      {mealVouchersEnabled && (
        <form.Field name="voucherHours">
          {(field) => <field.Text kind="decimal" label={t("voucherHours")} hint={t("voucherHint")} />}
        </form.Field>
      )}
      <form.Field name="overtimeToleranceMinutes">
        {(field) => <field.Text kind="whole" label={t("tolerance")} hint={t("toleranceHint")} />}
      </form.Field>
      {smartWorkingEnabled && (
        <>
          <form.Field name="smartWorkingDays">
            {(field) => <field.Text kind="whole" label={t("smartWorkingDays")} />}
          </form.Field>
          <Section>
            <Row
              title={t("byPerson")}
              subtitle={t("byPersonHint")}
              onPress={() => navigator.open("smartWorkingAllowances")}
            />
          </Section>
        </>
      )}
    </FormScreen>
  );
}
