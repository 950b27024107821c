import type { ReactNode } from "react";
import { useDevice } from "../../../../device/device-context.ts";
import { Icon } from "../../../../ui/icon.tsx";
import { Inline } from "../../../../ui/layout/stack.tsx";
import { Text } from "../../../../ui/text.tsx";
import { useRosterText } from "../text.ts";
import { useRosterDayText } from "../use-day-words.ts";
import { useIsRoomy } from "./columns.ts";
import { STATE_ICONS } from "./day-tile.tsx";

const STATES = ["draft", "changed"] as const;

export function Legend(): ReactNode {
  const t = useRosterText();
  const words = useRosterDayText();
  const hasMouse = useDevice().page?.hasMouse;
  const roomy = useIsRoomy();
  return (
    <Inline gap="m">
      {STATES.map((state) => (
        <Inline key={state} gap="xs">
          <Icon icon={STATE_ICONS[state]} colour="ink" size={12} />
          <Text variant="caption">{words(state)}</Text>
        </Inline>
      ))}
      {hasMouse && roomy && (
        <Text variant="caption" colour="muted">
          {t("keys")}
        </Text>
      )}
    </Inline>
  );
}
