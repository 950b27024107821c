import { useWindowDimensions } from "react-native";
import { useDevice } from "../../device/device-context.ts";
import { radius, TARGET, themedStyles } from "../theme.ts";

const HEIGHT_WITH_MOUSE = 28;

/** It grows with the text. */
export function useRowHeight(): number {
  const { fontScale } = useWindowDimensions();
  return Math.max(useDevice().page?.hasMouse ? 0 : TARGET, Math.round(HEIGHT_WITH_MOUSE * fontScale));
}

export const useGridFrame = themedStyles((colours) => ({
  grid: {
    flexShrink: 1,
    overflow: "hidden",
    userSelect: "none",
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.group,
    backgroundColor: colours.surface,
  },
}));
