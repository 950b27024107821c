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
