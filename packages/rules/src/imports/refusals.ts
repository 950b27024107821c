export type ImportsRefusal =
  | "FILE_NOT_UTF8"
  | "FILE_NOT_A_TABLE"
  | "TABLE_EMPTY"
  | "TABLE_TOO_LARGE"
  | "QUOTE_NOT_CLOSED"
  | "ROW_TOO_LONG"
  | "ROW_REPEATED"
  | "NOT_A_DATE"
  | "NOT_A_CHOICE";
