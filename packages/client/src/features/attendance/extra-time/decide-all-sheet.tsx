import { withRestAs, type ExtraTimeOutcome } from "@hr/rules/attendance/extra-time-decision";
import { sumOf } from "@hr/rules/sum";
import { useState, type ReactNode } from "react";
import { useFormat } from "../../../text/use-format.ts";
import { Button } from "../../../ui/button.tsx";
import { ChoiceRow } from "../../../ui/fields/choice-row.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import type { ExtraTimeDay } from "./documents.ts";
import { useExtraTimeText, useOutcomeAction } from "./text.ts";
import { useDecide } from "./use-decide.ts";

const BUTTONS: ExtraTimeOutcome[] = ["refused", "banked", "paid"];

/** Lists the days that wait, all ticked, and gives their undecided minutes one outcome. */
export function DecideAllSheet({ days, onClose }: { days: ExtraTimeDay[]; onClose: () => void }): ReactNode {
  const t = useExtraTimeText();
  const actionOf = useOutcomeAction();
  const format = useFormat();
  const decide = useDecide();
  const [chosen, setChosen] = useState(days);
  const minutes = sumOf(chosen, ({ extraTime }) => extraTime.undecidedMinutes);

  function toggle(day: ExtraTimeDay): void {
    setChosen(chosen.includes(day) ? chosen.filter((other) => other !== day) : [...chosen, day]);
  }

  async function decideAs(outcome: ExtraTimeOutcome): Promise<void> {
    await decide(chosen, (extraTime) => withRestAs(outcome, extraTime));
    onClose();
  }

  const footer = (
    <Actions>
      {BUTTONS.map((outcome) => (
        <Button
          key={outcome}
          kind={outcome === "paid" ? "primary" : "secondary"}
          label={actionOf(outcome)}
          disabled={chosen.length === 0}
          onPress={() => decideAs(outcome)}
        />
      ))}
    </Actions>
  );

  return (
    <Sheet title={t("toDecide", { duration: format.duration(minutes) })} onClose={onClose} footer={footer}>
      <Section>
        {days.map((day) => (
          <ChoiceRow
            key={day.memberId + day.date}
            role="checkbox"
            title={day.name}
            subtitle={[format.date(day.date, "day"), day.reason].filter(Boolean).join(" · ")}
            value={format.duration(day.extraTime.undecidedMinutes)}
            checked={chosen.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </Section>
    </Sheet>
  );
}
