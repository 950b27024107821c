import { datesOfTypedPunches, OCCURRENCES, type TypedPunch } from "@hr/rules/attendance/correction";
import { countsIfApproved } from "@hr/rules/attendance/stored-punch";
import { Refusal } from "@hr/rules/refusals/refusal";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useFormat } from "../../../text/use-format.ts";
import { Button } from "../../../ui/button.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { space } from "../../../ui/theme.ts";
import type { ExplainedDay } from "../record/documents.ts";
import { readPunch } from "../shown-punch.ts";
import { useAttendanceText } from "../text.ts";
import { useCorrectionText } from "./text.ts";
import { typedPair, type CorrectionForm } from "./use-correction-form.ts";

interface Props {
  form: CorrectionForm;
  day: ExplainedDay;
  hint?: string;
}

export function PunchTimeFields({ form, day, hint }: Props): ReactNode {
  const t = useCorrectionText();
  const words = useAttendanceText();
  const format = useFormat();
  const { punches } = form.values;
  const { date, plan } = day;
  const stored = day.punches.filter(countsIfApproved).map(readPunch);
  const dates = datesOfTypedPunches({ date, intervals: plan.hours.intervals, punches: stored }, punches);

  function otherDay(other = date): string | undefined {
    if (other === date) return undefined;
    return t(other < date ? "dayBefore" : "nextDay", { day: format.date(other, "longDay") });
  }

  return (
    <Section padded title={t("times")} footnote={hint}>
      <View style={styles.fields}>
        {punches.map((punch, index) => {
          const pair = Math.floor(index / 2) + 1;
          const label = pair === 1 ? words(punch.kind) : `${words(punch.kind)} ${pair}`;
          return (
            <View key={label} style={styles.field}>
              <form.Field name={`punches[${index}].time`}>
                {(field) => <field.Time optional label={label} hint={otherDay(dates[index])} />}
              </form.Field>
              <OccurrenceField form={form} punch={punch} index={index} />
            </View>
          );
        })}
      </View>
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

const styles = StyleSheet.create({
  fields: { flexDirection: "row", flexWrap: "wrap", gap: space.m },
  // An In and its Out share a line where there is room for both.
  field: { flexGrow: 1, flexBasis: 240, flexShrink: 1, gap: space.s },
});
