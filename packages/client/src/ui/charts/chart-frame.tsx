import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Inline } from "../layout/stack.tsx";
import { Text } from "../text.tsx";
import { space } from "../theme.ts";
import { figureText, useSeriesColours, type ChartProps, type Series } from "./chart.ts";

/** Measures the room for a drawing, and gives it a legend and a text alternative. */
export function ChartFrame({
  chart,
  children,
}: {
  chart: ChartProps;
  children: (width: number) => ReactNode;
}): ReactNode {
  const { title, series, bars } = chart;
  const [width, setWidth] = useState(0);
  const figures = bars
    .filter(({ values }) => values.some((value) => value !== 0))
    .map((bar) => `${bar.label}: ${figureText(chart, bar)}`);
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}. ${figures.join("; ")}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.frame}
    >
      {children(width)}
      {series.length > 1 && <Legend series={series} />}
    </View>
  );
}

function Legend({ series }: { series: Series[] }): ReactNode {
  const colours = useSeriesColours(series);
  return (
    <View style={styles.legend}>
      {series.map(({ label }, index) => (
        <View key={index} style={styles.entry}>
          <Inline gap="xs">
            <View style={[styles.swatch, { backgroundColor: colours[index] }]} />
            <Text variant="small" colour="muted">
              {label}
            </Text>
          </Inline>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.m },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: space.l, rowGap: space.xs },
  entry: { flexShrink: 1 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
