import { changeOf, type Compared } from "./compare.ts";
import { isTime, OUTLINES, type Grouping, type Measure, type ReportType } from "./report-types.ts";
import { billableShareOf, headlineOf, type ReportPart } from "./report.ts";

export type FigureColumn = Measure | "billableShare" | "utilisation" | "previous" | "change";

export interface Order {
  by: FigureColumn | "name";
  descending: boolean;
}

interface Sorting {
  type: ReportType;
  grouping: Grouping;
  /** Without one, weeks and months run in order and anything else starts with the largest. */
  order?: Order | null;
}

const collator = new Intl.Collator(undefined, { numeric: true });

/** The column of `headlineOf`. */
export function headlineColumn(type: ReportType): Measure | "utilisation" {
  return type === "utilisation" ? "utilisation" : OUTLINES[type].measures[0];
}

export function usualOrder(type: ReportType, grouping: Grouping): Order {
  return isTime(grouping) ? { by: "name", descending: false } : { by: headlineColumn(type), descending: true };
}

export function figureIn(type: ReportType, column: FigureColumn, line: Compared): number | null {
  if (column === headlineColumn(type)) return headlineOf(type, line);
  if (column === "billableShare") return billableShareOf(line);
  if (column === "previous") return line.previous ?? null;
  // A change in percent of a percentage would be misread.
  if (column === "change") return type === "utilisation" || headlineOf(type, line) === null ? null : changeOf(line);
  return line.figures[OUTLINES[type].measures.findIndex((measure) => measure === column)] ?? null;
}

/** A group that has no value in the column comes last, either way round. */
export function sortGroups<Group extends ReportPart & Compared>(
  groups: Group[],
  { type, grouping, order }: Sorting,
): Group[] {
  const { by, descending } = order ?? usualOrder(type, grouping);
  const nameOf = (group: Group): string | null => (isTime(grouping) ? group.key : group.name);
  const valueOf = (group: Group): string | number | null => (by === "name" ? nameOf(group) : figureIn(type, by, group));
  return [...groups].sort(
    (a, b) => compare(valueOf(a), valueOf(b), descending) || compare(nameOf(a), nameOf(b), false),
  );
}

function compare(a: string | number | null, b: string | number | null, descending: boolean): number {
  if (a === null || b === null) return Number(a === null) - Number(b === null);
  const ascending = typeof a === "number" && typeof b === "number" ? a - b : collator.compare(String(a), String(b));
  return descending ? -ascending : ascending;
}
