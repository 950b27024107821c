import { periodOfYear, yearOf, type CalendarDate } from "@hr/rules/calendar/dates";
import type { MinorUnits } from "@hr/rules/money/currency";
import { useState, type ReactNode } from "react";
import { useBinding } from "../../../forms/bound-fields.tsx";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { Field } from "../../../ui/fields/field.tsx";
import { Segments } from "../../../ui/fields/segments.tsx";
import { TextField } from "../../../ui/fields/text-field.tsx";
import type { HourlyRate } from "./rate-list.tsx";
import { useRatesText } from "./text.ts";

/** The values that the form of every hourly rate has. */
interface RateValues {
  perHour: string;
  validFrom: CalendarDate;
}

interface RateChange<Rate> {
  stored: Rate | null;
  /** Null if saving adds a rate. */
  corrected: Rate | null;
  setCorrects: (corrects: boolean) => void;
  initial: RateValues;
  parse: (values: RateValues) => { id: string | undefined; perHour: MinorUnits; validFrom: CalendarDate };
}

/** A stored rate is either corrected, or followed by a new one. Without the choice, a new price would rewrite the past. */
export function useRateChange<Rate extends HourlyRate>(stored: Rate | null): RateChange<Rate> {
  const money = useAccountingMoney();
  const startOfYear = periodOfYear(yearOf(useToday())).start;
  const [corrects, setCorrects] = useState(true);
  const corrected = corrects ? stored : null;
  return {
    stored,
    corrected,
    setCorrects,
    initial: { perHour: money.toTyped(stored?.perHour), validFrom: stored?.validFrom ?? startOfYear },
    parse: ({ perHour, validFrom }) => ({ id: corrected?.id, perHour: money.parse(perHour, "perHour"), validFrom }),
  };
}

interface Props {
  change: RateChange<HourlyRate>;
  /** Gives the form the first day that suits the choice. */
  onValidFrom: (date: CalendarDate) => void;
}

/** Draws nothing for a new rate. */
export function KindOfChange({ change: { stored, corrected, setCorrects }, onValidFrom }: Props): ReactNode {
  const t = useRatesText();
  const today = useToday();
  if (!stored) return null;

  const options = [
    { value: true, label: t("correct") },
    { value: false, label: t("follow") },
  ];
  const choose = (corrects: boolean): void => {
    setCorrects(corrects);
    onValidFrom(corrects ? stored.validFrom : today);
  };
  return (
    <Field label={t("change")} hint={t(corrected ? "correctHint" : "followHint")}>
      <Segments wrap label={t("change")} options={options} value={corrected !== null} onChange={choose} />
    </Field>
  );
}

/** The control of a form's `perHour` field. */
export function PerHourField(): ReactNode {
  const t = useRatesText();
  const money = useAccountingMoney();
  return <TextField kind="decimal" label={money.label(t("perHour"))} {...useBinding<string>()} />;
}
