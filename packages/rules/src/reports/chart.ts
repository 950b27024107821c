import { formatDate } from "../calendar/format-dates.ts";
import { groupBy } from "../group-by.ts";
import { sumOf } from "../sum.ts";
import { spanStartsOf } from "./periods.ts";
import { groupingsIn, type ReportQuery } from "./query.ts";
import { isTime, OUTLINES, type Dimension, type Grouping, type TimeGrouping } from "./report-types.ts";
import { isWithoutRate, mainFigureOf, type Figures, type GroupName, type Report } from "./report.ts";
import { labelOf, REPORT_WORDS, type Wording } from "./words.ts";

const MAX_BARS = 8;
const MAX_SERIES = 5;
const UNNAMED: GroupName = { key: null, name: null };

interface ReportChart {
  overTime: boolean;
  /** A muted series is a remainder, such as "All others". */
  series: { label: string; muted: boolean }[];
  /** Each has a value for every series. */
  bars: { label: string; values: number[] }[];
  /** How many smaller groups have no bar. One bar for them all would dwarf the others. */
  groupsLeftOut: number;
}

/** One of the report's finest figures, with its group under each grouping. */
type Cell = Figures & Partial<Record<Grouping, GroupName>>;

interface Slice {
  label: string;
  muted: boolean;
  holds: (cell: Cell) => boolean;
}

interface Series extends Omit<Slice, "holds"> {
  valueOf: (cell: Cell) => number;
}

/** Time runs along the axis if the report has it, and the other grouping is stacked. */
export function chartOf(query: ReportQuery, report: Report, wording: Wording): ReportChart {
  // A bar for hours without a rate would say that they are worth nothing.
  const cells = cellsOf(query, report).filter((cell) => query.type !== "revenue" || !isWithoutRate(cell));
  const axis = groupingsIn(query).find(isTime) ?? query.groupBy;
  const stacked = groupingsIn(query).find((grouping) => grouping !== axis);
  const slices = isTime(axis) ? everySpan(axis, query, wording) : largestFirst(axis, cells, wording);
  const bars = isTime(axis) ? slices : slices.slice(0, MAX_BARS);
  const series =
    stacked && !isTime(stacked)
      ? withRemainder(largestFirst(stacked, cells, wording), wording).map(seriesOf)
      : seriesOfMeasures(query, wording);

  return {
    overTime: isTime(axis),
    series: series.map(({ label, muted }) => ({ label, muted })),
    bars: bars.map(({ label, holds }) => {
      const own = cells.filter(holds);
      return { label, values: series.map(({ valueOf }) => sumOf(own, valueOf)) };
    }),
    groupsLeftOut: slices.length - bars.length,
  };
}

function cellsOf({ groupBy: first, thenBy: second }: ReportQuery, { groups }: Report): Cell[] {
  if (!second) return groups.map((group) => ({ [first]: group, figures: group.figures }));
  return groups.flatMap((group) =>
    group.parts.map((part) => ({ [first]: group, [second]: part, figures: part.figures })),
  );
}

/** Empty weeks and months too, so that the axis is even. */
function everySpan(grouping: TimeGrouping, query: ReportQuery, { tag }: Wording): Slice[] {
  return spanStartsOf(grouping, query).map((start) => ({
    label: formatDate(start, tag, grouping === "week" ? "dayAndMonth" : "shortMonth"),
    muted: false,
    holds: (cell) => cell[grouping]?.key === start,
  }));
}

function largestFirst(dimension: Dimension, cells: Cell[], wording: Wording): Slice[] {
  const groupOf = (cell: Cell): GroupName => cell[dimension] ?? UNNAMED;
  const ranked = [...groupBy(cells, (cell) => groupOf(cell).key).values()]
    .map((own) => ({ ...groupOf(own[0]), total: sumOf(own, mainFigureOf) }))
    .sort((a, b) => b.total - a.total);
  return ranked.map((group): Slice => ({
    label: labelOf(dimension, group, wording),
    muted: false,
    holds: (cell) => groupOf(cell).key === group.key,
  }));
}

/** The first groups, and one more for all the others. */
function withRemainder(slices: Slice[], wording: Wording): Slice[] {
  if (slices.length <= MAX_SERIES) return slices;
  const shown = slices.slice(0, MAX_SERIES);
  const isOther = (cell: Cell): boolean => !shown.some(({ holds }) => holds(cell));
  return [...shown, { label: REPORT_WORDS.other[wording.language], muted: true, holds: isOther }];
}

function seriesOf({ label, muted, holds }: Slice): Series {
  return { label, muted, valueOf: (cell) => (holds(cell) ? mainFigureOf(cell) : 0) };
}

function seriesOfMeasures({ type }: ReportQuery, { language }: Wording): Series[] {
  if (type === "utilisation") {
    const unused = ({ figures: [billed = 0, available = 0] }: Cell): number => Math.max(0, available - billed);
    return [
      { label: REPORT_WORDS.billable[language], muted: false, valueOf: mainFigureOf },
      { label: REPORT_WORDS.otherAvailable[language], muted: true, valueOf: unused },
    ];
  }
  if (type !== "hours") {
    return [{ label: REPORT_WORDS[OUTLINES[type].measures[0]][language], muted: false, valueOf: mainFigureOf }];
  }
  const billable = ({ figures: [, minutes = 0] }: Cell): number => minutes;
  return [
    { label: REPORT_WORDS.billable[language], muted: false, valueOf: billable },
    { label: REPORT_WORDS.notBillable[language], muted: true, valueOf: (cell) => mainFigureOf(cell) - billable(cell) },
  ];
}
