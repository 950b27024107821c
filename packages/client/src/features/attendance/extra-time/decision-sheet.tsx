import { EXTRA_TIME_OUTCOMES } from "@hr/rules/attendance/extra-time-decision";
import type { ReactNode } from "react";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useFormat } from "../../../text/use-format.ts";
import { Button } from "../../../ui/button.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { Text } from "../../../ui/text.tsx";
import type { ExtraTimeDay } from "./documents.ts";
import { useExtraTimeText, useOutcomeAction } from "./text.ts";
import { useDecisionForm } from "./use-decision-form.ts";
import { useStandingText } from "./use-standing-text.ts";

const CHOICES = [...EXTRA_TIME_OUTCOMES, "split"] as const;

interface Props {
  /** As it was when the sheet opened. */
  day: ExtraTimeDay;
  onOpenDay?: () => void;
  onClose: () => void;
}

export function DecisionSheet({ day, onOpenDay, onClose }: Props): ReactNode {
  const t = useExtraTimeText();
  const actionOf = useOutcomeAction();
  const standingOf = useStandingText();
  const format = useFormat();
  const { form, restMinutes, takeBack } = useDecisionForm(day, onClose);

  return (
    <FormSheet
      form={form}
      title={`${day.name}, ${format.date(day.date, "day")}`}
      otherActions={day.decision && <Button kind="secondary" label={t("takeBack")} onPress={takeBack} />}
      onClose={onClose}
    >
      <Section footnote={standingOf(day)}>
        <Row title={t("extraTime")} subtitle={day.reason} value={format.duration(day.extraTime.minutes)} />
        {onOpenDay && <Row title={t("openDay")} onPress={onOpenDay} />}
      </Section>
      <form.Field name="choice">
        {(field) => (
          <field.Segments label={t("decision")} options={CHOICES.map((value) => ({ value, label: actionOf(value) }))} />
        )}
      </form.Field>
      {form.values.choice === "split" &&
        EXTRA_TIME_OUTCOMES.map((outcome) => (
          <form.Field key={outcome} name={outcome}>
            {(field) => <field.Duration label={t(outcome)} />}
          </form.Field>
        ))}
      {restMinutes > 0 && (
        <Text colour="muted">
          {t("rest", { duration: format.duration(restMinutes), outcome: t(day.contractOutcome ?? "undecided") })}
        </Text>
      )}
    </FormSheet>
  );
}
