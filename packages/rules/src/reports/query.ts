import { z } from "zod";
import { checkPeriod, daysBetween, type Period } from "../calendar/dates.ts";
import { dateField, idField, nameField } from "../input/fields.ts";
import { Refusal } from "../refusals/refusal.ts";
import { ROLLING_PERIODS, spanOf } from "./periods.ts";
import { DIMENSIONS, GROUPINGS, groupingsOf, isTime, REPORT_TYPES, type Grouping } from "./report-types.ts";

const MAX_YEARS = 5;
const MAX_FILTERS = 50;

export const reportPeriod = z.object({ start: dateField, end: dateField });

export const reportQuery = reportPeriod.extend({
  type: z.enum(REPORT_TYPES),
  groupBy: z.enum(GROUPINGS),
  thenBy: z.enum(GROUPINGS).nullable().default(null),
  /** A record must match one filter of each dimension. A filter with no id matches the records that name nothing. */
  filters: z.array(z.object({ dimension: z.enum(DIMENSIONS), id: idField.nullable().default(null) })).max(MAX_FILTERS),
  approvedOnly: z.boolean(),
  billableOnly: z.boolean(),
});
export type ReportQuery = z.output<typeof reportQuery>;
export type ReportFilter = ReportQuery["filters"][number];

export const savedReportInput = z.object({
  id: idField.nullish(),
  name: nameField,
  /** Replaces the query's dates each time that the report is opened. */
  rolling: z.enum(ROLLING_PERIODS).nullable().default(null),
  query: reportQuery,
});
export type SavedReportInput = z.output<typeof savedReportInput>;

export function checkReportPeriod(period: Period): void {
  checkPeriod(period);
  if (daysBetween(period.start, period.end) >= MAX_YEARS * 366) {
    throw new Refusal("REPORT_PERIOD_TOO_LONG", { field: "end", values: { limit: MAX_YEARS } });
  }
}

export function checkReportQuery(query: ReportQuery): void {
  checkReportPeriod(query);
  const offered = groupingsOf(query.type);
  if (query.thenBy === query.groupBy || usedBy(query).some((grouping) => !offered.includes(grouping))) {
    throw new Refusal("INVALID_VALUE");
  }
}

export function groupingsIn({ groupBy, thenBy }: ReportQuery): Grouping[] {
  return thenBy ? [groupBy, thenBy] : [groupBy];
}

/** All that the query groups or filters by. */
export function usedBy(query: ReportQuery): Grouping[] {
  return [...groupingsIn(query), ...query.filters.map(({ dimension }) => dimension)];
}

/** The query whose records are those behind one group's figure. */
export function narrowTo(query: ReportQuery, grouping: Grouping, key: string | null): ReportQuery {
  if (isTime(grouping)) {
    const { start, end } = spanOf(grouping, key ?? query.start);
    return { ...query, start: start > query.start ? start : query.start, end: end < query.end ? end : query.end };
  }
  const others = query.filters.filter(({ dimension }) => dimension !== grouping);
  return { ...query, filters: [...others, { dimension: grouping, id: key }] };
}
