import { usesAttendance } from "@hr/rules/organisation/areas";
import { CLOCKS_PER_DAY } from "@hr/rules/organisation/inputs";
import { ROUNDING_STEPS, SHIFT_COLOURS } from "@hr/rules/schedules/shift";
import type { ReactNode } from "react";
import { COMPANY_WIDE_TIMEOUT_MS } from "../../../api/create-api.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { ActiveSwitch } from "../../../forms/active-switch.tsx";
import { Fold } from "../../../forms/fold.tsx";
import { FormScreen } from "../../../forms/form-frames.tsx";
import type { Form } from "../../../forms/use-form.ts";
import { Header } from "../../../navigation/header.tsx";
import { useWorkplace } from "../../../session/session-context.ts";
import { useArea } from "../../../session/use-access.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { IntervalsField } from "../../organisation/intervals-field.tsx";
import { useCycleText } from "../cycles/text.ts";
import { useVersionsText } from "../versions/text.ts";
import { isRemovable, RemoveVersionButton, ValidFromField, VersionList } from "../versions/version-parts.tsx";
import { withRecord } from "../versions/versioned-form.ts";
import { REMOVE_SHIFT_VERSION, STORED_SHIFTS } from "./documents.ts";
import { useHoursSummary, useShiftSettingsText } from "./text.ts";
import { useShiftForm, type ShiftFormProps, type ShiftValues } from "./use-shift-form.ts";

/** With `from`, it corrects the version that starts on that date. */
export default function ShiftScreen({ id, from }: { id?: string; from?: string }): ReactNode {
  const query = withRecord(useApiQuery(STORED_SHIFTS, {}, { fresh: true }), ({ shifts }) => shifts, id);
  return <Loaded query={query}>{({ record, shifts }) => <ShiftForm shift={record} all={shifts} from={from} />}</Loaded>;
}

function ShiftForm(props: ShiftFormProps): ReactNode {
  const t = useShiftSettingsText();
  const words = useVersionsText();
  const cycleText = useCycleText();
  const hasShifts = useArea("shifts");
  const summaryOf = useHoursSummary();
  const removeVersion = useApiMutation(REMOVE_SHIFT_VERSION, COMPANY_WIDE_TIMEOUT_MS);
  const { form, dated, previewSheet } = useShiftForm(props);
  const { shift } = props;
  const colours = SHIFT_COLOURS.map((value) => ({ value, label: t(value) }));

  const removeButton = shift && isRemovable(dated) && (
    <RemoveVersionButton form={form} remove={() => removeVersion({ id: shift.id, validFrom: dated.validFrom })} />
  );

  return (
    <FormScreen form={form} otherActions={removeButton}>
      {!hasShifts && <Header title={cycleText("dailyHours")} />}
      <form.Field name="name">{(field) => <field.Text label={words("name")} />}</form.Field>
      <Inline align="flex-start">
        <Stack grow>
          <form.Field name="label">
            {(field) => <field.Text kind="code" label={t("label")} hint={t("labelHint")} />}
          </form.Field>
        </Stack>
        <Stack grow>
          <form.Field name="colour">{(field) => <field.Select label={t("colour")} options={colours} />}</form.Field>
        </Stack>
      </Inline>
      {shift && (
        <form.Field
          name="validFrom"
          listeners={{ onChange: ({ value }) => form.set("hours", dated.moveTo(value, form.values.hours)) }}
        >
          {() => <ValidFromField corrects={dated.corrects} />}
        </form.Field>
      )}
      <HoursFields form={form} />
      <RareFields form={form} />
      {shift && <form.Field name="active">{() => <ActiveSwitch />}</form.Field>}
      {shift && (
        <VersionList screen="shift" record={shift} opened={dated} summaryOf={({ hours }) => summaryOf(hours)} />
      )}
      {previewSheet}
    </FormScreen>
  );
}

function HoursFields({ form }: { form: Form<ShiftValues> }): ReactNode {
  const t = useShiftSettingsText();
  const kinds = [
    { value: true, label: t("timed") },
    { value: false, label: t("flexible") },
  ];

  return (
    <Section padded>
      <form.Field name="hours.isTimed">{(field) => <field.Segments label={t("kind")} options={kinds} />}</form.Field>
      {form.values.hours.isTimed ? (
        <form.Field name="hours.intervals">{() => <IntervalsField />}</form.Field>
      ) : (
        <Stack>
          <form.Field name="hours.morning">{(field) => <field.Duration label={t("morning")} />}</form.Field>
          <form.Field name="hours.afternoon">{(field) => <field.Duration label={t("afternoon")} />}</form.Field>
        </Stack>
      )}
    </Section>
  );
}

function RareFields({ form }: { form: Form<ShiftValues> }): ReactNode {
  const t = useShiftSettingsText();
  const common = useCommonText();
  const { flags } = useWorkplace();
  const { isTimed, hasEntryWindow } = form.values.hours;
  const steps = ROUNDING_STEPS.map((value) => ({ value, label: value === 0 ? common("none") : String(value) }));
  const clocks = [null, ...CLOCKS_PER_DAY].map((value) => ({ value, label: String(value ?? t("asOrganisation")) }));

  if (!usesAttendance(flags)) return null;

  return (
    <Fold
      title={t("more")}
      summary={t(isTimed ? "moreTimed" : "moreFlexible")}
      fields={["hours.entryWindow", "hours.graceMinutes", "hours.paidBreakMinutes"]}
    >
      {isTimed && (
        <>
          <form.Field name="hours.hasEntryWindow">
            {(field) => <field.Switch label={t("entryWindow")} hint={t("entryWindowHint")} />}
          </form.Field>
          {hasEntryWindow && (
            <Inline align="flex-start">
              <Stack grow>
                <form.Field name="hours.entryWindow.start">
                  {(field) => <field.Time label={t("earliestIn")} />}
                </form.Field>
              </Stack>
              <Stack grow>
                <form.Field name="hours.entryWindow.end">{(field) => <field.Time label={t("latestIn")} />}</form.Field>
              </Stack>
            </Inline>
          )}
          <form.Field name="hours.graceMinutes">
            {(field) => <field.Text kind="whole" label={t("graceMinutes")} placeholder={t("asContract")} />}
          </form.Field>
          <form.Field name="hours.paidBreakMinutes">
            {(field) => <field.Text kind="whole" label={t("paidBreakMinutes")} hint={t("paidBreakHint")} />}
          </form.Field>
        </>
      )}
      <form.Field name="hours.roundingMinutes">
        {(field) => <field.Select label={t("roundingMinutes")} hint={t("roundingHint")} options={steps} />}
      </form.Field>
      <form.Field name="hours.clocksPerDay">
        {(field) => <field.Segments label={t("clocksPerDay")} options={clocks} />}
      </form.Field>
    </Fold>
  );
}
