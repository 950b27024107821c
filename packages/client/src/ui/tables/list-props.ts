import type { Cell } from "@hr/rules/tables/cells";
import type { ReactNode } from "react";
import type { Paged } from "../../api/use-paged-query.ts";
import type { EmptyStateProps } from "../empty-state.tsx";
import type { RowProps } from "../row.tsx";

export interface Sorting {
  active: boolean;
  descending: boolean;
  onPress: () => void;
}

export interface Column<Item> {
  heading: string;
  cell: (item: Item) => ReactNode;
  /** Its share of the width. The default is 1. */
  share?: number;
  /** If these add up to more than fits, the table scrolls sideways under its first column. */
  minWidth?: number;
  /** Figures keep to the right. */
  figure?: boolean;
  /** Makes the heading a button. */
  sorting?: Sorting;
  /** For the totals row. It counts every page, not only those that are loaded. */
  total?: string;
  /** What an export gets, where the cell is not plain text. */
  exported?: (item: Item) => Cell;
  /** An export's numbers have no unit, so its heading names it. */
  exportedUnit?: "hours" | "days";
  /** For a day of a grid. It stands in for the heading, and the column's cells then touch their neighbours. */
  gridHeading?: ReactNode;
}

export interface ListGroup {
  key: string;
  title: string;
  /** Beside the title: a total. */
  value?: string;
}

export interface RowSelection<Item> {
  /** They stay selected when a search or a filter hides their rows. */
  keys: ReadonlySet<string>;
  onChange: (keys: Set<string>) => void;
  canSelect: (item: Item) => boolean;
  loadAll: () => Promise<Item[]>;
  /** Buttons, shown while anything is selected. */
  actions: ReactNode;
}

export interface ListProps<Item> {
  query: Paged<Item>;
  keyOf: (item: Item) => string;
  row: (item: Item) => RowProps;
  /** With these, a wide window shows a table in place of the rows. */
  columns?: Column<Item>[];
  /** Puts a heading above each run of items with the same key. */
  groupOf?: (item: Item) => ListGroup;
  empty: EmptyStateProps;
  /** Above the rows: a banner, a figure. */
  header?: ReactNode;
  /** Under the header: a search box, segments, chips. A table has them in one line. */
  filters?: ReactNode;
  selection?: RowSelection<Item>;
  /** Over all pages. It gives a table its totals row. */
  rowCount?: number;
  /** Gives a table its Export button, and the file its name. */
  exported?: { name: string; loadAll: () => Promise<Item[]> };
}

export interface TableProps<Item> extends ListProps<Item> {
  columns: Column<Item>[];
}
