import { datesOfTypedPunches, OCCURRENCES, type TypedPunch } from "@hr/rules/attendance/correction";
import { PUNCH_KINDS } from "@hr/rules/attendance/punch";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import { Refusal } from "@hr/rules/refusals/refusal";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { Button } from "../../../ui/button.tsx";
import { Section } from "../../../ui/section.tsx";
import { Inline, Stack } from "../../../ui/stack.tsx";
import { useAttendanceText } from "../text.ts";
import { useCorrectionText } from "./text.ts";
import { typedPair, type CorrectionForm } from "./use-correction-form.ts";

export function PunchTimeFields({ form, date }: { form: CorrectionForm; date: CalendarDate }): ReactNode {
  const t = useCorrectionText();
  const shared = useAttendanceText();
  const { punches } = form.values;
  const dates = datesOfTypedPunches(date, punches);
  const pairs = Array.from({ length: punches.length / 2 }, (_, pair) => pair);

  return (
    <Section padded title={t("times")} footnote={t("timesHint")}>
      {pairs.map((pair) => (
        <Inline key={pair} align="flex-start">
          {PUNCH_KINDS.map((kind, side) => {
            const index = 2 * pair + side;
            const label = pair === 0 ? shared(kind) : `${shared(kind)} ${pair + 1}`;
            const hint = dates[index] === date ? undefined : t("nextDay");
            return (
              <Stack key={kind} grow>
                <form.Field name={`punches[${index}].time`}>
                  {(field) => <field.Time optional label={label} hint={hint} />}
                </form.Field>
              </Stack>
            );
          })}
        </Inline>
      ))}
      {punches.map((punch, index) => (
        <OccurrenceField key={index} form={form} punch={punch} index={index} />
      ))}
      <Button
        kind="plain"
        icon={Plus}
        label={t("addPair")}
        onPress={() => form.set("punches", [...punches, ...typedPair()])}
      />
    </Section>
  );
}

/** Asks which of two equal times is meant, once the server has said that the clocks went back that night. */
function OccurrenceField({
  form,
  punch,
  index,
}: {
  form: CorrectionForm;
  punch: TypedPunch;
  index: number;
}): ReactNode {
  const t = useCorrectionText();
  const { failure } = form;
  const asked =
    failure instanceof Refusal && failure.code === "PUNCH_TIME_REPEATED" && failure.field === `punches[${index}].time`;
  if (!asked && !punch.occurrence) return null;

  const options = OCCURRENCES.map((value) => ({ value, label: t(value) }));
  return (
    <form.Field name={`punches[${index}].occurrence`}>
      {(field) => <field.Segments label={t("which", { time: punch.time })} options={options} />}
    </form.Field>
  );
}
