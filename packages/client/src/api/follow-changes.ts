import type { Topics } from "@hr/rules/change-topics";
import { createClient } from "graphql-ws/client";
import { backoffMs } from "./backoff.ts";
import { mergeBursts } from "./merge-bursts.ts";

const CHANGES = "subscription Changes { change: changesByTopic { topics ageMs } }";

/** As much of the device as a subscription needs. */
interface Line {
  installation: { serverUrl: string };
  network: { WebSocket: unknown };
}

interface Follower {
  headers: () => Record<string, string>;
  /** Loads again. Changes that come meanwhile, or soon after, are joined into its next call. */
  onChange: (topics: Topics) => Promise<unknown>;
  /** The server ended the subscription, as it does when the session or the role has changed. */
  onEnd: () => void;
}

/** Hears of changes, and subscribes again whenever that breaks off. Returns the function that stops it. */
export function followChanges({ installation, network }: Line, follower: Follower): () => void {
  const client = createClient({
    url: `${installation.serverUrl.replace(/^http/, "ws")}/graphql`,
    webSocketImpl: network.WebSocket,
    connectionParams: follower.headers,
    retryAttempts: 0,
  });
  const startedAt = Date.now();
  const reload = mergeBursts(follower.onChange);
  let following = true;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = subscribe();

  function subscribe(): () => void {
    let mayHaveNewSession = true;
    return client.subscribe<{ change: { topics: Topics; ageMs: number } }>(
      { query: CHANGES },
      {
        next({ data, errors }) {
          mayHaveNewSession = errors?.[0]?.extensions?.code !== "SERVER_FAULT";
          if (!data) return;
          failures = 0;
          // The screens began to load after the start, so they show whatever is older.
          if (Date.now() - data.change.ageMs >= startedAt) reload(data.change.topics);
        },
        error: subscribeLater,
        complete() {
          if (following && mayHaveNewSession) follower.onEnd();
          subscribeLater();
        },
      },
    );
  }

  function subscribeLater(): void {
    if (following) retry = setTimeout(() => (unsubscribe = subscribe()), backoffMs(failures++));
  }

  return () => {
    following = false;
    clearTimeout(retry);
    unsubscribe();
  };
}
