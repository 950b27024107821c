import { clockRangeOf, timeRangeOf, type TimeRange } from "@hr/rules/calendar/site-clock";
import { parseInput } from "@hr/rules/input/parse-input";
import { toTypedDuration } from "@hr/rules/input/typed-duration";
import { timeRange } from "@hr/rules/organisation/inputs";
import { parseHoursUpTo } from "@hr/rules/people/hours";
import {
  band,
  BAND_DAYS,
  BAND_TIMES,
  COUNTING_PERIODS,
  itemsFor,
  MAX_HOURS,
  NIGHT,
  payBand,
  type BandDay,
  type PayBand,
} from "@hr/rules/schedules/contract";
import type { PayItem } from "@hr/rules/schedules/pay-items";
import type { ReactNode } from "react";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { capitalised } from "../../../text/capitalised.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { useLocale } from "../../../text/locale.ts";
import { Button } from "../../../ui/button.tsx";
import { ChoiceRow } from "../../../ui/fields/choice-row.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { useBandText } from "./band-text.ts";
import { useContractText } from "./text.ts";

interface Props {
  /** Null for a new one. */
  stored: PayBand | null;
  items: PayItem[];
  onDone: (edited: PayBand) => void;
  onRemove: () => void;
  onClose: () => void;
}

interface BandValues extends Omit<PayBand, "clock" | "afterMinutes">, TimeRange {
  hasClock: boolean;
  afterMinutes: string;
}

function valuesOf({ clock, afterMinutes, ...rest }: PayBand): BandValues {
  return {
    ...rest,
    ...timeRangeOf(clock ?? NIGHT),
    hasClock: clock !== null,
    afterMinutes: afterMinutes === 0 ? "" : toTypedDuration(afterMinutes),
  };
}

function bandOf(values: BandValues, items: PayItem[]): PayBand {
  const clock = values.hasClock ? parseInput(timeRange, values) : null;
  return parseInput(payBand, {
    ...values,
    clock: clock && clockRangeOf(clock.start, clock.end),
    afterMinutes: parseHoursUpTo(MAX_HOURS.afterMinutes, values.afterMinutes.trim() || "0", "afterMinutes"),
    within: values.time === "ordinary" ? "day" : values.within,
    itemKey: itemsFor(values.time, items).find(({ key }) => key === values.itemKey)?.key,
  });
}

export function BandSheet({ stored, items, onDone, onRemove, onClose }: Props): ReactNode {
  const t = useBandText();
  const words = useContractText();
  const common = useCommonText();
  const { language } = useLocale();
  const form = useForm({
    initial: valuesOf(stored ?? band("overtime", "")),
    save: async (values) => onDone(bandOf(values, items)),
  });
  const { time, days, hasClock, afterMinutes } = form.values;
  const times = BAND_TIMES.map((value) => ({ value, label: t(value) }));
  const periods = COUNTING_PERIODS.map((value) => ({ value, label: words(value) }));
  const choices = itemsFor(time, items).map(({ key, name, code }) => ({
    value: key,
    label: name[language],
    detail: code,
  }));

  function toggle(day: BandDay): void {
    form.set(
      "days",
      BAND_DAYS.filter((each) => days.includes(each) !== (each === day)),
    );
  }

  return (
    <FormSheet
      form={form}
      title={t("title")}
      action={common("done")}
      otherActions={stored && <Button kind="danger" label={common("remove")} onPress={onRemove} />}
      onClose={onClose}
    >
      <form.Field name="time">{(field) => <field.Select label={t("time")} options={times} />}</form.Field>
      <form.Field name="itemKey">
        {(field) => <field.Select label={t("item")} hint={t("itemHint")} options={choices} />}
      </form.Field>
      <form.Field name="hasClock">{(field) => <field.Switch label={t("hasClock")} />}</form.Field>
      {hasClock && (
        <Inline align="flex-start">
          <Stack grow>
            <form.Field name="start">{(field) => <field.Time label={t("start")} />}</form.Field>
          </Stack>
          <Stack grow>
            <form.Field name="end">{(field) => <field.Time label={t("end")} />}</form.Field>
          </Stack>
        </Inline>
      )}
      <form.Field name="afterMinutes">
        {(field) => <field.Duration label={t("after")} placeholder={t("fromTheFirst")} />}
      </form.Field>
      {afterMinutes !== "" && time !== "ordinary" && (
        <form.Field name="within">{(field) => <field.Segments label={t("within")} options={periods} />}</form.Field>
      )}
      <Section title={t("days")} footnote={t("daysHint")}>
        {BAND_DAYS.map((day) => (
          <ChoiceRow
            key={day}
            role="checkbox"
            title={capitalised(t(day))}
            checked={days.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </Section>
    </FormSheet>
  );
}
