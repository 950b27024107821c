import type { Topics } from "@hr/rules/change-topics";
import { keepPreviousData, useQuery, type QueryClient, type QueryKey } from "@tanstack/react-query";
import type { TadaDocumentNode } from "gql.tada";
import { useContext } from "react";
import { useApi } from "./api-context.ts";
import { KEEP, keepingTime } from "./keeping.ts";
import { RestingTabContext } from "./resting-tab-context.ts";
import { useIsOutdated } from "./use-is-outdated.ts";

/** As much of a query's state as a screen needs. */
export interface Loading<Data> {
  data: Data | undefined;
  error: Error | null;
  /** Waiting for a connection. */
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

export interface QueryOptions {
  enabled?: boolean;
  /** Goes on showing the last answer while the next loads. */
  keepPrevious?: boolean;
  /** The same, for an answer that follows typing. It is not kept for use offline. */
  preview?: boolean;
  /** Keeps no copy. For a form's first values, which must not be older than the record. */
  fresh?: boolean;
  /** Shows its saved copy only offline. For a verdict, such as that a month is in order. */
  current?: boolean;
  /** Loads again every few seconds, for what changes too often to be announced. */
  polled?: boolean;
  /** For an answer that is costly, or always on screen: the only topics that can change it. */
  topics?: Topics;
  /** A larger query keeps it filled through `cacheAnswer`, so by itself it loads only after a change. */
  filled?: boolean;
  /** Many parts of the app show it all the time, so one that appears need not load it again. */
  shared?: boolean;
}

export const POLL_MS = 5000;

export function operationName({ definitions }: Pick<TadaDocumentNode, "definitions">): string {
  const [operation] = definitions;
  if (!operation || !("name" in operation) || !operation.name)
    throw new Error("Every operation needs a name of its own.");
  return operation.name.value;
}

function cacheKey(document: Pick<TadaDocumentNode, "definitions">, variables: object, fresh = false): QueryKey {
  return [operationName(document), variables, { fresh }];
}

/** Keeps a part of a larger answer as this query's own. */
export function cacheAnswer<Result, Variables extends object>(
  queryClient: QueryClient,
  document: TadaDocumentNode<Result, Variables>,
  variables: NoInfer<Variables>,
  answer: NoInfer<Result>,
): void {
  queryClient.setQueryData(cacheKey(document, variables), answer);
}

export function useApiQuery<Result, Variables extends object>(
  document: TadaDocumentNode<Result, Variables>,
  variables: NoInfer<Variables>,
  {
    enabled = true,
    keepPrevious = false,
    preview = false,
    fresh = false,
    current = false,
    polled = false,
    topics,
    filled = false,
    shared = false,
  }: QueryOptions = {},
): Loading<Result> {
  const api = useApi();
  const inRestingTab = useContext(RestingTabContext);
  const keptFor = preview ? KEEP.briefly : keepingTime(variables);
  const query = useQuery({
    queryKey: cacheKey(document, variables, fresh),
    queryFn: ({ signal }) => api.load(document, variables, signal),
    meta: { topics },
    staleTime: filled ? Infinity : 0,
    enabled: enabled && !inRestingTab,
    gcTime: fresh ? KEEP.notAtAll : keptFor,
    refetchOnMount: (cached) => !shared || cached.getObserversCount() <= 1,
    refetchInterval: polled && POLL_MS,
    placeholderData: keepPrevious || preview ? keepPreviousData : undefined,
  });
  const { data, error, isPaused, refetch, isFetchedAfterMount } = query;
  const isOutdated = useIsOutdated(query, current);
  const isWithheld = (fresh && !isFetchedAfterMount) || isOutdated;
  return { data: isWithheld ? undefined : data, error, isPaused, refetch };
}
