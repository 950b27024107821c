import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import type { TadaDocumentNode } from "gql.tada";
import { useMemo } from "react";
import { useApi } from "./api-context.ts";
import { operationName, type Loading } from "./use-api-query.ts";

const PAGE_SIZE = 50;

export interface Paged<Item> extends Loading<Item[]> {
  loadMore?: () => void;
}

/** For a document that takes `$page` and gives its paged field the alias `page`. Totals are in `firstAnswer`. */
export function usePagedQuery<Item, Variables extends object, Answer>(
  document: TadaDocumentNode<Answer & { page: { items: Item[]; nextOffset: number | null } }, Variables>,
  variables: NoInfer<Variables>,
): Paged<Item> & { firstAnswer: Answer | undefined } {
  const api = useApi();
  const { data, error, isPaused, isPlaceholderData, refetch, hasNextPage, isFetching, fetchNextPage } =
    useInfiniteQuery({
      queryKey: [operationName(document), variables],
      queryFn: ({ pageParam }) =>
        api.request(document, { ...variables, page: { offset: pageParam, limit: PAGE_SIZE } }),
      initialPageParam: 0,
      getNextPageParam: ({ page }) => page.nextOffset,
      placeholderData: keepPreviousData,
    });
  const items = useMemo(() => data?.pages.flatMap(({ page }) => page.items), [data]);

  function loadMore(): void {
    if (hasNextPage && !isFetching) void fetchNextPage();
  }

  // The last filter's rows may bridge a moment's loading, but not a time offline.
  const shown = isPlaceholderData && isPaused ? undefined : items;
  return { data: shown, firstAnswer: data?.pages[0], error, isPaused, refetch, loadMore };
}
