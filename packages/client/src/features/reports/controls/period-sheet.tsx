import { parseInput } from "@hr/rules/input/parse-input";
import { periodOn, ROLLING_PERIODS } from "@hr/rules/reports/periods";
import { checkReportPeriod, reportPeriod } from "@hr/rules/reports/query";
import { useState, type ReactNode } from "react";
import { ScrollView } from "react-native";
import { FailureContext } from "../../../forms/bound-fields.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Button } from "../../../ui/button.tsx";
import { ChoiceRow } from "../../../ui/fields/choice-row.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import type { ReportSetup } from "../address.ts";
import { useReportsText } from "../text.ts";

interface Props {
  setup: ReportSetup;
  onChange: (change: Partial<ReportSetup>) => void;
  onClose: () => void;
}

/** The dates take the place of the list in the same sheet: iOS shows one modal at a time. */
export function PeriodSheet({ setup, onChange, onClose }: Props): ReactNode {
  const t = useReportsText();
  const format = useFormat();
  const today = useToday();
  const [byDates, setByDates] = useState(false);

  function choose(change: Partial<ReportSetup>): void {
    onClose();
    onChange(change);
  }

  return (
    <Sheet title={t("period")} scroll={byDates} onClose={onClose}>
      {byDates ? (
        <DatesForm setup={setup} onChange={choose} />
      ) : (
        <ScrollView>
          {ROLLING_PERIODS.map((rolling) => (
            <ChoiceRow
              key={rolling}
              role="radio"
              title={t(rolling)}
              subtitle={format.period(periodOn(rolling, today))}
              checked={rolling === setup.rolling}
              onPress={() => choose({ rolling })}
            />
          ))}
          <ChoiceRow role="radio" title={t("otherDates")} checked={!setup.rolling} onPress={() => setByDates(true)} />
        </ScrollView>
      )}
    </Sheet>
  );
}

function DatesForm({ setup, onChange }: Omit<Props, "onClose">): ReactNode {
  const t = useReportsText();
  const form = useForm({
    initial: { start: setup.start, end: setup.end },
    async save(dates) {
      const period = parseInput(reportPeriod, dates);
      checkReportPeriod(period);
      onChange({ ...period, rolling: null });
    },
  });
  return (
    <FailureContext value={form.failure}>
      <form.Field name="start">{(field) => <field.Date label={t("from")} />}</form.Field>
      <form.Field name="end">{(field) => <field.Date label={t("to")} />}</form.Field>
      <Actions>
        <Button label={t("show")} onPress={form.submit} />
      </Actions>
    </FailureContext>
  );
}
