import type { ReactNode } from "react";
import { Circle, G, Path, Rect, Svg } from "react-native-svg";
import { useColours } from "../../ui/theme.ts";
import { LOGO } from "./logo-shape.ts";

export function Logo(): ReactNode {
  const { accent, onAccent } = useColours();
  const { side, corner, dialRadius, hands, strokeWidth } = LOGO;
  return (
    <Svg width={56} height={56} viewBox={`0 0 ${side} ${side}`} aria-hidden>
      <Rect width={side} height={side} rx={corner} fill={accent} />
      <G fill="none" stroke={onAccent} strokeWidth={strokeWidth} strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={side / 2} cy={side / 2} r={dialRadius} />
        <Path d={hands} />
      </G>
    </Svg>
  );
}
