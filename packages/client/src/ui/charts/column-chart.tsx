import { scaleBand, scaleLinear } from "d3-scale";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";
import { Text } from "../text.tsx";
import { space, useColours } from "../theme.ts";
import { ChartFrame } from "./chart-frame.tsx";
import { extentOf, piecesOf, useSeriesColours, type ChartProps } from "./chart.ts";

const PLOT_HEIGHT = 180;
const MAX_THICKNESS = 56;
const GRID_LINES = 3;

// The size of a caption's letters, before the reader's text size.
const LETTER = { width: 7.5, height: 16 };

interface Props extends ChartProps {
  /** Grid lines fall on round multiples of this: 60 for minutes that are shown as hours. */
  unit: number;
  /** The label of a grid line. By default it is written like any other value. */
  formatTick?: (value: number) => string;
  /** Drawn as a dashed line across the columns. */
  limit?: number;
}

/** Upright columns, for a run of weeks or months. */
export function ColumnChart(chart: Props): ReactNode {
  return <ChartFrame chart={chart}>{(width) => <Plot {...chart} width={width} />}</ChartFrame>;
}

function useLayout({ bars, format, formatTick = format, unit, limit = 0, width }: Props & { width: number }) {
  const { fontScale } = useWindowDimensions();
  const lineHeight = LETTER.height * fontScale;
  const roomFor = (labels: string[]): number =>
    Math.max(...labels.map(({ length }) => length)) * LETTER.width * fontScale + space.s;

  const [lowest, highest] = extentOf(bars);
  const inUnits = [lowest, Math.max(highest, limit)].map((value) => value / unit);
  const scale = scaleLinear(inUnits, [PLOT_HEIGHT - 1, lineHeight / 2]).nice(GRID_LINES);
  const ticks = scale.ticks(GRID_LINES).map((tick) => tick * unit);
  const left = roomFor(ticks.map(formatTick));
  const band = scaleBand(bars.keys(), [left, Math.max(left + 1, width)]).padding(0.2);
  const labelWidth = roomFor(bars.map(({ label }) => label));
  const labelEvery = Math.ceil(labelWidth / band.step());
  const middleOf = (index: number): number => (band(index) ?? 0) + band.bandwidth() / 2;

  return {
    ticks,
    left,
    lineHeight,
    labelWidth,
    middleOf,
    thickness: Math.min(MAX_THICKNESS, band.bandwidth()),
    y: (value: number) => scale(value / unit),
    hasLabel: (index: number) => index % labelEvery === 0 && middleOf(index) + labelWidth / 2 <= width + space.m,
  };
}

function Plot(plot: Props & { width: number }): ReactNode {
  const { bars, format, formatTick = format, limit, width } = plot;
  const { ink, line, surface } = useColours();
  const colours = useSeriesColours(plot.series);
  const { ticks, left, lineHeight, labelWidth, thickness, middleOf, y, hasLabel } = useLayout(plot);
  return (
    <View style={{ paddingBottom: lineHeight + space.xs }}>
      <Svg width={width} height={PLOT_HEIGHT}>
        {ticks.map((tick) => (
          <Line key={tick} x1={left} x2={width} y1={y(tick)} y2={y(tick)} stroke={line} />
        ))}
        {bars.flatMap((bar, index) =>
          piecesOf(bar).map(({ series, from, to }) => (
            <Rect
              key={`${index} ${series}`}
              x={middleOf(index) - thickness / 2}
              y={y(to)}
              width={thickness}
              height={y(from) - y(to)}
              fill={colours[series]}
              stroke={surface}
              strokeWidth={Math.min(1, thickness / 8)}
            />
          )),
        )}
        {limit !== undefined && (
          <Line x1={left} x2={width} y1={y(limit)} y2={y(limit)} stroke={ink} strokeDasharray="6 4" />
        )}
      </Svg>
      {ticks.map((tick) => (
        <View key={tick} style={[styles.label, { top: y(tick) - lineHeight / 2, width: left - space.xs }]}>
          <Text variant="caption" colour="muted" align="right" lines={1}>
            {formatTick(tick)}
          </Text>
        </View>
      ))}
      {bars.map(
        ({ label }, index) =>
          hasLabel(index) && (
            <View
              key={index}
              style={[styles.label, { bottom: 0, left: middleOf(index) - labelWidth / 2, width: labelWidth }]}
            >
              <Text variant="caption" colour="muted" align="center" lines={1}>
                {label}
              </Text>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({ label: { position: "absolute" } });
