import type { Permission } from "@hr/rules/accounts/permissions";
import type { ImportLayout } from "@hr/rules/imports/layout";
import type { TableRow } from "@hr/rules/imports/table-row";
import type { Translated } from "@hr/rules/language";
import type { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../context/context.ts";

/** In the order in which a preview lists them. */
export const IMPORT_OUTCOMES = ["changed", "added", "unchanged"] as const;
export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];

/** One record as the preview shows it. */
export interface ImportItem {
  title: string;
  detail: string;
  outcome: ImportOutcome;
}

/** Something that one kind of import asks about a file. While it is open, nothing is previewed or applied. */
export interface ImportQuestion {
  name: string;
  /** The heading or cell that raised it. */
  example: string;
  isOpen: boolean;
}

/** The file's column that was taken for one of the layout's. */
export interface MatchedColumn {
  heading: string;
  byHand: boolean;
}

export interface ImportPlan {
  items: ImportItem[];
  questions?: ImportQuestion[];
  /** What else the person should know before they import. */
  notes?: Translated[];
  /** Called only when no row was refused, in the same transaction as the plan. */
  apply: () => Promise<void>;
}

/** Marks a row as wrong. The refusal's field is a column's key. */
export type RefuseRow<Row> = (row: Row, refusal: Refusal) => void;

export interface TableImport<Key extends string, Row extends object> {
  permission: Permission;
  layout: ImportLayout<Key>;
  /** Reads one row by itself. It throws a refusal for a wrong row, and returns null for one to skip. */
  readRow: (row: TableRow<Key>) => Row | null;
  /** Compares the rows with each other and with what is stored. It writes nothing until `apply`. */
  plan: (
    context: MemberContext,
    rows: Row[],
    refuse: RefuseRow<Row>,
    columnOf: (key: Key) => MatchedColumn,
  ) => Promise<ImportPlan>;
}

export function defineImport<Key extends string, Row extends object>(
  definition: TableImport<Key, Row>,
): TableImport<Key, Row> {
  return definition;
}
