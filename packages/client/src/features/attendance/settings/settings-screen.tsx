import { attendanceSettingsInput, parseTolerance, type AttendanceSettings } from "@hr/rules/attendance/settings";
import { parseInput } from "@hr/rules/input/parse-input";
import { parseDuration, toTypedDuration } from "@hr/rules/input/typed-duration";
import { parseTypedNumber } from "@hr/rules/input/typed-number";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { FormScreen } from "../../../forms/form-frames.tsx";
import { useEditForm } from "../../../forms/use-edit-form.ts";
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
      tripsEarnVouchers
      overtimeToleranceMinutes
      smartWorkingDays
      trackedFrom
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
  const { areas, mealVouchersEnabled, smartWorkingEnabled } = useWorkplace().flags;
  const saveSettings = useApiMutation(SAVE_SETTINGS);
  const form = useEditForm({
    initial: {
      voucherHours: toTypedDuration(Math.round(settings.voucherHours * 60)),
      overtimeToleranceMinutes: toTypedDuration(settings.overtimeToleranceMinutes),
      tripsEarnVouchers: settings.tripsEarnVouchers,
      smartWorkingDays: String(settings.smartWorkingDays),
      trackedFrom: settings.trackedFrom ?? "",
    },
    async save(values, revision) {
      const days = parseTypedNumber(values.smartWorkingDays, { field: "smartWorkingDays", locale, maxDecimals: 0 });
      const input = parseInput(attendanceSettingsInput, {
        voucherHours: parseDuration(values.voucherHours, "voucherHours") / 60,
        overtimeToleranceMinutes: parseTolerance(values.overtimeToleranceMinutes),
        tripsEarnVouchers: values.tripsEarnVouchers,
        smartWorkingDays: Number(days),
        trackedFrom: values.trackedFrom || null,
      });
      await saveSettings({ input }, revision);
      showToast(common("saved"));
      navigator.back();
    },
  });

  return (
    <FormScreen form={form}>
      <Banner tone="muted" message={t("reach")} />
      {mealVouchersEnabled && (
        <>
          <form.Field name="voucherHours">
            {(field) => <field.Duration label={t("voucherHours")} hint={t("voucherHint")} />}
          </form.Field>
          <form.Field name="tripsEarnVouchers">
            {(field) => <field.Switch label={t("tripsEarnVouchers")} hint={t("tripsEarnVouchersHint")} />}
          </form.Field>
        </>
      )}
      {areas.includes("clocking") && (
        <form.Field name="overtimeToleranceMinutes">
          {(field) => <field.Duration label={t("tolerance")} hint={t("toleranceHint")} />}
        </form.Field>
      )}
      <form.Field name="trackedFrom">
        {(field) => <field.Date optional label={t("trackedFrom")} hint={t("trackedFromHint")} />}
      </form.Field>
      <Section>
        <Row
          title={t("importPunches")}
          subtitle={t("importPunchesHint")}
          onPress={() => navigator.open("punchFiles")}
        />
      </Section>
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
