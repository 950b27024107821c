import { Refusal } from "@hr/rules/refusals/refusal";
import { compareGroups, previousQuery, type Compared } from "@hr/rules/reports/compare";
import { sortGroups, type Order } from "@hr/rules/reports/order";
import { narrowTo, type ReportQuery } from "@hr/rules/reports/query";
import { headlineOf, type GroupName, type Report } from "@hr/rules/reports/report";
import type { Grouping } from "@hr/rules/reports/report-types";
import type { Loading } from "../../../api/use-api-query.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useReport } from "../use-report.ts";

/** A row of the table. */
export interface Line extends Compared, GroupName {
  id: string;
  /** Null for the total. */
  grouping: Grouping | null;
  /** Gives the records behind its figures. */
  behind: ReportQuery;
}

interface Result {
  lines: Loading<Line[]>;
  /** Once there is something to show. */
  whole?: { report: Report; total: Line };
}

/** The previous period loads by itself, so the report never waits for it. */
export function useLines(query: ReportQuery, order: Order | null): Result {
  const { data: report, ...state } = useReport(query);
  const today = useToday();
  const previous = useReport(previousQuery(query)).data;
  if (!report || state.error instanceof Refusal) return { lines: { ...state, data: undefined } };
  if (report.groups.length === 0) return { lines: { ...state, data: [] } };

  const total: Line = {
    id: "total",
    key: null,
    name: null,
    grouping: null,
    behind: query,
    figures: report.figures,
    previous: previous && (headlineOf(query.type, previous) ?? undefined),
    isFuture: query.start > today,
  };
  const groups = previous ? compareGroups(query, report, previous, today) : report.groups;
  return { lines: { ...state, data: [...linesOf(query, groups, order), total] }, whole: { report, total } };
}

function linesOf(query: ReportQuery, groups: Report["groups"], order: Order | null): Line[] {
  const { type, groupBy, thenBy } = query;
  return sortGroups(groups, { type, grouping: groupBy, order }).flatMap(({ parts, ...group }) => {
    const line: Line = {
      ...group,
      id: String(group.key),
      grouping: groupBy,
      behind: narrowTo(query, groupBy, group.key),
    };
    if (!thenBy) return line;
    const partLines = sortGroups(parts, { type, grouping: thenBy, order }).map((part) => ({
      ...part,
      id: `${group.key} ${part.key}`,
      grouping: thenBy,
      behind: narrowTo(line.behind, thenBy, part.key),
    }));
    return [line, ...partLines];
  });
}
