export type TimesheetsRefusal =
  | "DAY_OVER_24_HOURS"
  | "NOT_QUARTER_HOURS"
  | "BILLABLE_NEEDS_PROJECT"
  | "WEEK_LOCKED"
  | "WEEK_EMPTY";
