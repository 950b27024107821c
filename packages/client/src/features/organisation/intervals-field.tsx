import type { TimeRange } from "@hr/rules/calendar/site-clock";
import { MAX_INTERVALS } from "@hr/rules/organisation/inputs";
import { Refusal } from "@hr/rules/refusals/refusal";
import { useContext, type ReactNode } from "react";
import { FailureContext, useBinding, useFieldContext } from "../../forms/bound-fields.tsx";
import { useFailureText } from "../../refusals/use-failure-text.ts";
import { defineText } from "../../text/define-text.ts";
import { Button } from "../../ui/button.tsx";
import { MomentField } from "../../ui/fields/moment-field.tsx";
import { Inline, Stack } from "../../ui/layout/stack.tsx";

export const OFFICE_HOURS: TimeRange[] = [
  { start: "09:00", end: "13:00" },
  { start: "14:00", end: "18:00" },
];

const ENDS = ["start", "end"] as const;

const useText = defineText("intervals", {
  start: { en: "From", it: "Dalle" },
  end: { en: "To", it: "Alle" },
  laterStart: { en: "Then from", it: "Poi dalle" },
  laterEnd: { en: "Until", it: "Fino alle" },
  add: { en: "Add hours after a break", it: "Aggiungi una fascia dopo la pausa" },
  remove: { en: "Remove the last hours", it: "Rimuovi l'ultima fascia" },
});

/** The control of a form's field that holds the parts of a working day. */
export function IntervalsField(): ReactNode {
  const t = useText();
  const { name } = useFieldContext();
  const { value: intervals, onChange } = useBinding<TimeRange[]>();
  const failure = useContext(FailureContext);
  const failureText = useFailureText();
  const laterLabels = { start: t("laterStart"), end: t("laterEnd") };

  function errorOf(field: string): string | undefined {
    return failure instanceof Refusal && failure.field === field ? failureText(failure) : undefined;
  }

  return (
    <Stack>
      {intervals.map((interval, index) => (
        <Inline key={index} align="flex-start">
          {ENDS.map((end) => (
            <Stack key={end} grow>
              <MomentField
                mode="time"
                label={index === 0 ? t(end) : laterLabels[end]}
                value={interval[end]}
                error={errorOf(`${name}[${index}].${end}`)}
                onChange={(time) =>
                  onChange(intervals.map((each) => (each === interval ? { ...each, [end]: time } : each)))
                }
              />
            </Stack>
          ))}
        </Inline>
      ))}
      <Inline gap="none" wrap>
        {intervals.length < MAX_INTERVALS && (
          <Button kind="plain" label={t("add")} onPress={() => onChange([...intervals, { start: "", end: "" }])} />
        )}
        {intervals.length > 1 && (
          <Button kind="plain" label={t("remove")} onPress={() => onChange(intervals.slice(0, -1))} />
        )}
      </Inline>
    </Stack>
  );
}
