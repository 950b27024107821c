import { sumOf } from "@hr/rules/sum";
import { stack, stackOffsetDiverging } from "d3-shape";
import { useColours } from "../theme.ts";

const SERIES_TOKENS = ["chart1", "chart2", "chart3", "chart4", "chart5"] as const;

export interface Series {
  label: string;
  /** A remainder, such as "All others", which is drawn in grey. */
  muted: boolean;
}

interface Bar {
  label: string;
  /** One for each series. */
  values: number[];
}

export interface ChartProps {
  /** What the chart shows, for a screen reader. */
  title: string;
  series: Series[];
  bars: Bar[];
  format: (value: number) => string;
  /** The figure that a bar is read for. By default it is the sum of the bar's values. */
  figureOf?: (values: number[]) => number;
}

export function figureText({ format, figureOf }: ChartProps, { values }: Bar): string {
  return format(figureOf?.(values) ?? sumOf(values, Number));
}

interface Piece {
  series: number;
  from: number;
  to: number;
}

/** Lays a bar's values end to end from zero, the negative ones on the other side. */
export function piecesOf({ values }: Bar): Piece[] {
  const layers = stack<number[], number>()
    .keys(values.keys())
    .value((all, series) => all[series] ?? 0)
    .offset(stackOffsetDiverging)([values]);
  return layers
    .flatMap((layer) => layer.map(([from, to]) => ({ series: layer.key, from, to })))
    .filter(({ from, to }) => from !== to);
}

export function extentOf(bars: Bar[]): [number, number] {
  const pieces = bars.flatMap(piecesOf);
  return [Math.min(0, ...pieces.map(({ from }) => from)), Math.max(1, ...pieces.map(({ to }) => to))];
}

export function useSeriesColours(series: Series[]): string[] {
  const colours = useColours();
  return series.map(({ muted }, index) => colours[muted ? "chartRest" : (SERIES_TOKENS[index] ?? "chartRest")]);
}
