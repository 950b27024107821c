import type { ReactNode } from "react";
import { View } from "react-native";
import { Path, Rect, Svg } from "react-native-svg";
import { useColours } from "../../../ui/theme.ts";

const SQUARE_SIZE = 4;

/** Each row has a 1 for a dark square. It is black on white in dark mode too, as scanners expect. */
export function QrCode({ rows, label }: { rows: string[]; label: string }): ReactNode {
  const { paper } = useColours();
  const side = rows.length;
  const squares = rows.flatMap((row, y) => row.split("").map((sign, x) => (sign === "1" ? `M${x} ${y}h1v1h-1z` : "")));
  return (
    <View accessible role="img" aria-label={label} style={{ alignSelf: "center" }}>
      <Svg width={side * SQUARE_SIZE} height={side * SQUARE_SIZE} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} fill={paper} />
        <Path d={squares.join("")} />
      </Svg>
    </View>
  );
}
