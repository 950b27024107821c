import type { BatchKind } from "@hr/rules/attendance/grid/batches";
import type { ReactNode } from "react";
import { useFormat } from "../../../text/use-format.ts";
import { ChoiceRow } from "../../../ui/fields/choice-row.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import type { GridDay } from "../grid/documents.ts";
import { suggestionText, useGridDayWords } from "../grid/use-grid-day-words.ts";
import { useBatchText } from "./text.ts";

interface Props {
  kind: BatchKind;
  days: GridDay[];
  unticked: GridDay[];
  onChange: (unticked: GridDay[]) => void;
}

export function TickedDays({ kind, days, unticked, onChange }: Props): ReactNode {
  const t = useBatchText();
  const format = useFormat();
  const words = useGridDayWords();
  const areAllTicked = days.every((day) => !unticked.includes(day));

  function toggle(day: GridDay): void {
    onChange(unticked.includes(day) ? unticked.filter((other) => other !== day) : [...unticked, day]);
  }

  return (
    <Section>
      {days.length > 2 && (
        <ChoiceRow
          role="checkbox"
          title={t("all")}
          checked={areAllTicked}
          onPress={() => onChange(areAllTicked ? days : [])}
        />
      )}
      {days.map((day) => (
        <ChoiceRow
          key={day.memberId + day.date}
          role="checkbox"
          title={`${day.name}, ${format.date(day.date, "day")}`}
          subtitle={kind === "punches" ? suggestionText(day) : words.summary(day)}
          checked={!unticked.includes(day)}
          onPress={() => toggle(day)}
        />
      ))}
    </Section>
  );
}
