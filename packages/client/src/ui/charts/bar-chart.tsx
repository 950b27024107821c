import { scaleLinear } from "d3-scale";
import type { ReactNode } from "react";
import Svg, { Rect } from "react-native-svg";
import { Inline, Stack } from "../layout/stack.tsx";
import { Text } from "../text.tsx";
import { useColours } from "../theme.ts";
import { ChartFrame } from "./chart-frame.tsx";
import { extentOf, figureText, piecesOf, useSeriesColours, type ChartProps } from "./chart.ts";

const THICKNESS = 12;

/** Horizontal bars, for a few named things. A name stands above its bar, so a long one fits a phone. */
export function BarChart(chart: ChartProps): ReactNode {
  const { surface } = useColours();
  const colours = useSeriesColours(chart.series);
  return (
    <ChartFrame chart={chart}>
      {(width) => {
        const x = scaleLinear(extentOf(chart.bars), [0, width]);
        return chart.bars.map((bar, index) => (
          <Stack key={index} gap="none">
            <Inline gap="m">
              <Stack grow>
                <Text variant="small" lines={1}>
                  {bar.label}
                </Text>
              </Stack>
              <Text variant="small" colour="muted">
                {figureText(chart, bar)}
              </Text>
            </Inline>
            <Svg width={width} height={THICKNESS}>
              {piecesOf(bar).map(({ series, from, to }) => (
                <Rect
                  key={series}
                  x={x(from)}
                  width={x(to) - x(from)}
                  height={THICKNESS}
                  rx={2}
                  fill={colours[series]}
                  stroke={surface}
                />
              ))}
            </Svg>
          </Stack>
        ));
      }}
    </ChartFrame>
  );
}
