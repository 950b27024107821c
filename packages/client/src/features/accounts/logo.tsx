import type { ReactNode } from "react";
import { Circle, Path, Rect, Svg } from "react-native-svg";
import { useColours } from "../../ui/theme.ts";

/** A clock whose hands make a tick. */
export function Logo(): ReactNode {
  const { accent, onAccent } = useColours();
  return (
    <Svg width={56} height={56} viewBox="0 0 64 64" fill="none" aria-hidden>
      <Rect width={64} height={64} rx={15} fill={accent} />
      <Circle cx={32} cy={32} r={19} stroke={onAccent} strokeWidth={4} />
      <Path d="M24 31l7 6 11-13" stroke={onAccent} strokeWidth={4} strokeLinecap="round" strokeLinejoin="round" />
    </Svg>
  );
}
