import type { DayCover } from "@hr/rules/schedules/roster/cover";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Inline } from "../../../ui/layout/stack.tsx";
import { Text } from "../../../ui/text.tsx";
import { space, useColours } from "../../../ui/theme.ts";
import { useRosterText } from "./text.ts";

/** How many work each shift of a day, how many are away, and how many rest too little. */
export function CoverFigures({ cover, compact }: { cover: DayCover | undefined; compact?: boolean }): ReactNode {
  const t = useRosterText();
  const colours = useColours();
  if (!cover) return null;

  const { shifts, away, shortRests } = cover;
  const variant = compact ? "caption" : "label";
  return (
    <Inline gap={compact ? "xs" : "s"} wrap>
      {shifts.map(({ shift, people }) => (
        <View
          key={shift.id}
          accessible
          role="img"
          aria-label={`${shift.name}: ${people}`}
          style={[
            styles.shift,
            !compact && styles.roomy,
            { backgroundColor: people > 0 ? colours[`${shift.colour}Shift`] : undefined },
          ]}
        >
          <Text variant={variant} colour={people > 0 ? "ink" : "muted"}>
            {compact ? shift.label : shift.name} {people}
          </Text>
        </View>
      ))}
      {away > 0 && (
        <Text variant={variant} colour="muted">
          {t("away", { count: away })}
        </Text>
      )}
      {shortRests > 0 && (
        <Text variant={variant} colour="bad">
          {t("shortRests", { count: shortRests })}
        </Text>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  shift: { paddingHorizontal: space.xs, paddingVertical: 2, borderRadius: 6 },
  roomy: { paddingHorizontal: space.s, paddingVertical: space.xs },
});
