import { DAY_TOPICS } from "@hr/rules/change-topics";
import { queryOptions, useQueries, useQuery } from "@tanstack/react-query";
import { useApi } from "../../../../api/api-context.ts";
import { KEEP } from "../../../../api/keeping.ts";
import { operationName, type Loading } from "../../../../api/use-api-query.ts";
import { MONTH_GRID, type GridPerson, type GridView } from "../documents.ts";

const ROWS_OF_A_PAGE = 50;

/** A page is too large to be saved on the device. */
function usePageOptions(view: GridView) {
  const api = useApi();
  return (page: number) =>
    queryOptions({
      queryKey: [operationName(MONTH_GRID), view, page],
      queryFn: ({ signal }) =>
        api.load(MONTH_GRID, { view, page: { offset: page * ROWS_OF_A_PAGE, limit: ROWS_OF_A_PAGE } }, signal),
      meta: { topics: DAY_TOPICS },
      gcTime: KEEP.briefly,
      // The count has just loaded the first page.
      refetchOnMount: (query) => query.getObserversCount() <= 1,
    });
}

export function usePeopleCount(view: GridView): Loading<number> {
  const optionsOf = usePageOptions(view);
  const { data, error, isPaused, refetch } = useQuery(optionsOf(0));
  return { data: data?.page.count, error, isPaused, refetch };
}

export interface GridPeople {
  personAt: (row: number) => GridPerson | undefined;
  /** A page that is wanted and cannot be loaded. */
  stalled: Loading<unknown> | undefined;
}

/** Loads only the pages that hold these rows, so a write loads no more again in a large company than in a small one. */
export function useGridPeople(view: GridView, rows: number[]): GridPeople {
  const optionsOf = usePageOptions(view);
  const pageOf = (row: number): number => Math.floor(row / ROWS_OF_A_PAGE);
  const pages = [...new Set(rows.map(pageOf))];
  const answers = useQueries({ queries: pages.map(optionsOf) });
  return {
    personAt: (row) => answers[pages.indexOf(pageOf(row))]?.data?.page.items[row % ROWS_OF_A_PAGE],
    stalled: answers.find(({ data, error, isPaused }) => !data && (error || isPaused)),
  };
}
