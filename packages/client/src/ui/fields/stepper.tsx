import { addMonths, type CalendarMonth } from "@hr/rules/calendar/dates";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { capitalised } from "../../text/capitalised.ts";
import { useCommonText } from "../../text/common-text.ts";
import { useFormat } from "../../text/use-format.ts";
import { IconButton } from "../button.tsx";
import { Inline } from "../layout/stack.tsx";
import { useToolbarStyle } from "../layout/toolbar.tsx";
import { Text } from "../text.tsx";
import { space } from "../theme.ts";

interface Props {
  title: string;
  subtitle?: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (step: -1 | 1) => void;
}

/** Steps through periods. */
export function Stepper({ title, subtitle, previousLabel, nextLabel, onStep }: Props): ReactNode {
  const inToolbar = useToolbarStyle();
  return (
    <Inline gap={inToolbar ? "none" : "s"}>
      <IconButton icon={ChevronLeft} label={previousLabel} onPress={() => onStep(-1)} />
      <View style={inToolbar ? [styles.inLine, Boolean(subtitle) && styles.withSubtitle] : styles.stacked}>
        <Text variant="strong" role="heading" align="center">
          {capitalised(title)}
        </Text>
        {subtitle ? (
          <Text variant="small" colour="muted" align="center">
            {subtitle}
          </Text>
        ) : null}
      </View>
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

const styles = StyleSheet.create({
  stacked: { flex: 1, alignItems: "center" },
  // Wide enough for any period, so that the arrow stays under the pointer.
  inLine: { minWidth: 150, flexDirection: "row", alignItems: "baseline", justifyContent: "center", gap: space.s },
  withSubtitle: { minWidth: 260 },
});
