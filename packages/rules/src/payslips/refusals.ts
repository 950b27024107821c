/** Why a delivery's PDF could not be split. */
export const SPLIT_FAILURES = [
  "PDF_BROKEN",
  "PDF_LOCKED",
  "PDF_WITHOUT_TEXT",
  "PDF_TOO_MANY_PAGES",
  "PDF_TOO_COMPLEX",
  "SPLIT_INTERRUPTED",
] as const;

export type SplitFailure = (typeof SPLIT_FAILURES)[number];

export type PayslipsRefusal =
  | SplitFailure
  | "NOT_A_PDF"
  | "DELIVERY_CHANGED"
  | "DELIVERY_OUTDATED"
  | "NOTHING_TO_DELIVER"
  | "NOTHING_TO_PRINT"
  | "PAGE_NAMES_COLLEAGUE";
