import ArrowRight from "lucide-react-native/icons/arrow-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Outage } from "../../../../api/outage.ts";
import { useDevice } from "../../../../device/device-context.ts";
import { useFailureText } from "../../../../refusals/use-failure-text.ts";
import { useCommonText } from "../../../../text/common-text.ts";
import { Banner } from "../../../../ui/banner.tsx";
import { Chip } from "../../../../ui/chip.tsx";
import { Inline } from "../../../../ui/layout/stack.tsx";
import { Text } from "../../../../ui/text.tsx";
import { useGridText } from "../text.ts";
import { Legend } from "./legend.tsx";
import type { MonthGrid } from "./use-month-grid.ts";

interface Props {
  grid: MonthGrid;
  problemCount: number;
  /** The screen's actions. */
  children: ReactNode;
}

export function GridFooter({ grid, problemCount, children }: Props): ReactNode {
  const t = useGridText();
  const common = useCommonText();
  const failureText = useFailureText();
  const hasMouse = useDevice().page?.hasMouse;
  const { stalled } = grid;
  return (
    <>
      {stalled && (
        <Banner
          tone="warning"
          message={failureText(stalled.error ?? new Outage("offline"))}
          action={{ label: common("tryAgain"), onPress: stalled.refetch }}
        />
      )}
      <Legend />
      <Inline wrap justify="flex-end">
        {problemCount > 0 && (
          <Chip text={t("next", { number: problemCount })} icon={ArrowRight} onPress={grid.goToNextProblem} />
        )}
        <View style={styles.keys}>
          {hasMouse && (
            <Text variant="caption" colour="muted">
              {t("keys")}
            </Text>
          )}
        </View>
        {children}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ keys: { flexGrow: 1, flexShrink: 1, flexBasis: 200 } });
