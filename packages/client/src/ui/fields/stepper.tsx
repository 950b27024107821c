import { addMonths, type CalendarMonth } from "@hr/rules/calendar/dates";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { capitalised } from "../../text/capitalised.ts";
import { useCommonText } from "../../text/common-text.ts";
import { useFormat } from "../../text/use-format.ts";
import { IconButton } from "../button.tsx";
import { Inline, Stack } from "../layout/stack.tsx";
import { Text } from "../text.tsx";

interface Props {
  title: string;
  subtitle?: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (step: -1 | 1) => void;
}

/** Steps through periods. */
export function Stepper({ title, subtitle, previousLabel, nextLabel, onStep }: Props): ReactNode {
  return (
    <Inline>
      <IconButton icon={ChevronLeft} label={previousLabel} onPress={() => onStep(-1)} />
      <Stack gap="none" align="center" grow>
        <Text variant="strong" role="heading" align="center">
          {capitalised(title)}
        </Text>
        {subtitle ? (
          <Text variant="small" colour="muted" align="center">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <IconButton icon={ChevronRight} label={nextLabel} onPress={() => onStep(1)} />
    </Inline>
  );
}

export function MonthStepper({
  month,
  onChange,
}: {
  month: CalendarMonth;
  onChange: (month: CalendarMonth) => void;
}): ReactNode {
  const t = useCommonText();
  const format = useFormat();
  return (
    <Stepper
      title={format.month(month)}
      previousLabel={t("previousMonth")}
      nextLabel={t("nextMonth")}
      onStep={(step) => onChange(addMonths(month, step))}
    />
  );
}

export function YearStepper({ year, onChange }: { year: number; onChange: (year: number) => void }): ReactNode {
  const t = useCommonText();
  return (
    <Stepper
      title={String(year)}
      previousLabel={t("previousYear")}
      nextLabel={t("nextYear")}
      onStep={(step) => onChange(year + step)}
    />
  );
}
