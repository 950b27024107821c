import type { ReportType } from "./report-types.ts";

export interface Figures {
  /** One for each of the report type's measures, in their order. */
  figures: number[];
}

export interface GroupName {
  /** An id, or the first day of a week or month. Null gathers the records that name nothing. */
  key: string | null;
  name: string | null;
}

export interface ReportPart extends GroupName, Figures {}

export interface ReportGroup extends ReportPart {
  /** By the second grouping. */
  parts: ReportPart[];
}

export interface Report extends Figures {
  groups: ReportGroup[];
}

export function mainFigureOf({ figures: [main = 0] }: Figures): number {
  return main;
}

/** For the figures of an hours report. */
export function billableShareOf({ figures: [logged = 0, billable = 0] }: Figures): number | null {
  return logged === 0 ? null : billable / logged;
}

/**
 * The figure that a report is read for, and that is compared with the previous period. There is no utilisation where no
 * hours were available, and no revenue where none of the hours has a rate.
 */
export function headlineOf(type: ReportType, line: Figures): number | null {
  if (type === "utilisation") {
    const [billable = 0, available = 0] = line.figures;
    return available === 0 ? null : billable / available;
  }
  if (type === "revenue" && isWithoutRate(line)) return null;
  return mainFigureOf(line);
}

/** For the figures of a revenue report. */
export function isWithoutRate({ figures: [revenue = 0, billable = 0, unpriced = 0] }: Figures): boolean {
  return revenue === 0 && unpriced !== 0 && unpriced === billable;
}
