import type { CalendarDate } from "../calendar/dates.ts";
import { isWhole, previousPeriod, spanStartsOf } from "./periods.ts";
import type { ReportQuery } from "./query.ts";
import { isTime } from "./report-types.ts";
import { headlineOf, mainFigureOf, type Figures, type Report, type ReportGroup } from "./report.ts";

export interface Compared extends Figures {
  /** The headline figure of the previous period, where there is one to compare. */
  previous?: number;
  /** Its days have not begun, so it has not changed yet. */
  isFuture?: boolean;
}

export function previousQuery(query: ReportQuery): ReportQuery {
  return { ...query, ...previousPeriod(query), thenBy: null };
}

/** A group that only the previous period has is listed too, so that both columns add up to their totals. */
export function compareGroups(
  query: ReportQuery,
  report: Report,
  previous: Report,
  today: CalendarDate,
): (ReportGroup & Compared)[] {
  const earlier = underCurrentKeys(query, previous.groups);
  if (!earlier) return report.groups;

  const figures = new Map(earlier.map((group) => [group.key, group.figures]));
  const keys = new Set(report.groups.map(({ key }) => key));
  const ended = earlier
    .filter(({ key }) => !keys.has(key))
    .map((group) => ({ ...group, figures: group.figures.map(() => 0), parts: [] }));
  const startOf = ({ key }: ReportGroup): CalendarDate => (isTime(query.groupBy) && key ? key : query.start);
  return [...report.groups, ...ended].map((group) => ({
    ...group,
    previous: headlineOf(query.type, { figures: figures.get(group.key) ?? [] }) ?? undefined,
    isFuture: startOf(group) > today,
  }));
}

/** Weeks and months pair off in order. Where a period cuts one short, they cannot be compared. */
function underCurrentKeys(query: ReportQuery, groups: ReportGroup[]): ReportGroup[] | null {
  const { groupBy } = query;
  if (!isTime(groupBy)) return groups;
  const before = previousPeriod(query);
  if (!isWhole(groupBy, query) || !isWhole(groupBy, before)) return null;

  const starts = spanStartsOf(groupBy, query);
  const earlierStarts = spanStartsOf(groupBy, before);
  return groups.map((group) => ({ ...group, key: starts[earlierStarts.indexOf(group.key ?? "")] ?? null }));
}

/** As a share of the previous figure. Nothing is a share of zero. */
export function changeOf(line: Compared): number | null {
  return line.previous && !line.isFuture ? (mainFigureOf(line) - line.previous) / Math.abs(line.previous) : null;
}
