import { Refusal } from "@hr/rules/refusals/refusal";
import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  usePrefetchInfiniteQuery,
} from "@tanstack/react-query";
import type { TadaDocumentNode } from "gql.tada";
import { useContext, useMemo } from "react";
import { useApi } from "./api-context.ts";
import { keepingTime } from "./keeping.ts";
import { RestingTabContext } from "./resting-tab-context.ts";
import { operationName, POLL_MS, type Loading, type QueryOptions } from "./use-api-query.ts";
import { useIsOutdated } from "./use-is-outdated.ts";

const FIRST_PAGE_SIZE = 50;
// A list loads again one page after another, so a long one is quicker in few pages.
const LATER_PAGE_SIZE = 200;
const MAX_ROWS_AT_ONCE = 20_000;

export interface Paged<Item> extends Loading<Item[]> {
  loadMore?: () => void;
  /** Changes with the list's filters and order. */
  variablesKey?: string;
}

export interface PagedQuery<Item, Answer> extends Paged<Item> {
  firstAnswer: Answer | undefined;
  hasMore: boolean;
  /** Gives the rows of every page. Those that it has to load are not kept. */
  loadAll: () => Promise<Item[]>;
}

/** For a document that takes `$page` and gives its paged field the alias `page`. Totals are in `firstAnswer`. */
export function usePagedQuery<Item, Variables extends object, Answer>(
  document: TadaDocumentNode<Answer & { page: { items: Item[]; nextOffset: number | null } }, Variables>,
  variables: NoInfer<Variables>,
  { current = false, polled = false, topics }: Pick<QueryOptions, "current" | "polled" | "topics"> = {},
): PagedQuery<Item, Answer> {
  const api = useApi();
  const inRestingTab = useContext(RestingTabContext);
  const options = infiniteQueryOptions({
    queryKey: [operationName(document), variables],
    queryFn: ({ pageParam: offset, signal }) =>
      api.load(document, { ...variables, page: { offset, limit: offset ? LATER_PAGE_SIZE : FIRST_PAGE_SIZE } }, signal),
    meta: { topics },
    gcTime: keepingTime(variables),
    initialPageParam: 0,
    getNextPageParam: ({ page }) => page.nextOffset,
  });
  // The first page sets off while the screen is being drawn, and not after.
  usePrefetchInfiniteQuery(options);
  const query = useInfiniteQuery({
    ...options,
    enabled: !inRestingTab,
    refetchInterval: polled && POLL_MS,
    placeholderData: keepPreviousData,
  });
  const { error, isPaused, isPlaceholderData, refetch, hasNextPage, isFetching, fetchNextPage } = query;
  const data = useIsOutdated(query, current) ? undefined : query.data;
  const items = useMemo(() => data?.pages.flatMap(({ page }) => page.items), [data]);

  function loadMore(): void {
    if (hasNextPage && !isFetching) void fetchNextPage();
  }

  async function loadFrom(offset: number): Promise<Item[]> {
    if (offset >= MAX_ROWS_AT_ONCE) throw new Refusal("TOO_MANY_ROWS_AT_ONCE", { values: { limit: MAX_ROWS_AT_ONCE } });
    const { page } = await api.request(document, { ...variables, page: { offset, limit: LATER_PAGE_SIZE } });
    return page.nextOffset === null ? page.items : [...page.items, ...(await loadFrom(page.nextOffset))];
  }

  // The last filter's rows may bridge a moment's loading, but not a time offline.
  const shown = isPlaceholderData && isPaused ? undefined : items;
  return {
    data: shown,
    firstAnswer: data?.pages[0],
    error,
    isPaused,
    refetch,
    loadMore,
    loadAll: async () => (items && !hasNextPage && !isPlaceholderData ? items : loadFrom(0)),
    variablesKey: JSON.stringify(variables),
    hasMore: hasNextPage,
  };
}
