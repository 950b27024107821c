import { topicsOverlap, type Topics } from "@hr/rules/change-topics";
import { notifyManager, QueryClient, type Query } from "@tanstack/react-query";
import { backoffMs } from "./backoff.ts";
import { Outage } from "./outage.ts";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: {
      /** The changes that can alter its answer, beside those that name no topic. By default, any can. */
      topics?: Topics;
    };
  }
}

const RETRIES = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // What was last loaded stays readable offline, however long ago that was.
        gcTime: Infinity,
        retry: (failures, failure) => failure instanceof Outage && failures < RETRIES,
        retryDelay: backoffMs,
      },
    },
  });
}

function follows({ meta }: Query, topics: Topics): boolean {
  return topicsOverlap(meta?.topics ?? null, topics);
}

/** Loads again what is on screen. A load that began before the write would miss it, so it starts over. */
export async function reloadAfterWrite(queryClient: QueryClient, topics: Topics = null): Promise<void> {
  const outdated = queryClient.getQueryCache().findAll({
    predicate: (query) => follows(query, topics) || query.state.fetchStatus !== "idle" || query.state.error !== null,
  });
  const filters = { predicate: (query: Query) => outdated.includes(query) };
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** The same for somebody else's change. A first load finishes before it is repeated, so no screen is kept blank. */
export async function reloadAfterChange(queryClient: QueryClient, topics: Topics = null): Promise<void> {
  const firstLoads = queryClient.getQueryCache().findAll({
    fetchStatus: "fetching",
    predicate: (query) => query.state.data === undefined && follows(query, topics),
  });
  await queryClient.invalidateQueries({ predicate: (query) => follows(query, topics) });
  await queryClient.invalidateQueries({ predicate: (query) => firstLoads.includes(query) });
}

/** A list that began to load before the saved cache was read knows nothing of its saved pages, so it starts over. */
export function reloadAfterRestore(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries({
    predicate: ({ state }) => state.fetchStatus !== "idle" && state.data !== undefined,
  });
}

/** Loads again all that is on screen, and resolves once the screens have it. In an outage it fails. */
export async function reloadNow(queryClient: QueryClient): Promise<void> {
  await reloadAfterWrite(queryClient);
  if (isCutOff(queryClient)) throw new Outage("unreachable");
  await untilUpToDate(queryClient);
}

function isCutOff(queryClient: QueryClient): boolean {
  return queryClient
    .getQueryCache()
    .findAll({ type: "active" })
    .some(({ state }) => state.fetchStatus === "paused" || state.error instanceof Outage);
}

/** Resolves once all that is on screen has been answered by the server, however long an outage delays that. */
export function untilUpToDate(queryClient: QueryClient): Promise<void> {
  const cache = queryClient.getQueryCache();
  return new Promise((resolve) => {
    const unsubscribe = cache.subscribe(check);
    function check(): void {
      if (queryClient.isFetching({ type: "active" }) > 0 || isCutOff(queryClient)) return;
      unsubscribe();
      // Screens hear of new data through this scheduler, so by then they have it.
      notifyManager.schedule(resolve);
    }
    check();
  });
}
