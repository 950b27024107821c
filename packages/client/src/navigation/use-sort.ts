import type { SortKeys } from "@hr/rules/tables/sort-keys";
import type { Sorting } from "../ui/tables/list-props.ts";
import { useIsWide } from "../ui/theme.ts";
import { useAddressText } from "./use-address.ts";

export interface TableVariable {
  sortBy: string | undefined;
  descending: boolean;
  withTotals: boolean;
}

export interface Sort<Table extends keyof SortKeys> {
  /** For the query's `$table`. */
  table: TableVariable;
  /** For a column's `sorting`. */
  by: (key: SortKeys[Table]) => Sorting;
  /** The same for figures and dates, where the first press puts the largest on top. */
  byLargest: (key: SortKeys[Table]) => Sorting;
}

/** A table's order, which the address keeps as `sort=name` or, descending, `sort=-name`. */
export function useSort<Table extends keyof SortKeys>(usual?: SortKeys[Table] | `-${SortKeys[Table]}`): Sort<Table> {
  const [chosen, choose] = useAddressText("sort");
  const sort: string | undefined = chosen ?? usual;
  const descending = sort?.startsWith("-") ?? false;
  const sortBy = sort?.replace(/^-/, "");

  function sortingOf(key: string, descendsFirst: boolean): Sorting {
    const active = key === sortBy;
    const descendsNext = active ? !descending : descendsFirst;
    return { active, descending, onPress: () => choose(descendsNext ? `-${key}` : key) };
  }

  return {
    // A phone shows no totals row, so it does not wait for one.
    table: { sortBy, descending, withTotals: useIsWide() },
    by: (key) => sortingOf(key, false),
    byLargest: (key) => sortingOf(key, true),
  };
}
