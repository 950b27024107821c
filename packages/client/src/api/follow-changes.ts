import { createClient } from "graphql-ws/client";
import type { Device } from "../device/device.ts";
import { backoffMs } from "./backoff.ts";

interface Follower {
  headers: () => Record<string, string>;
  onChange: () => void;
  /** The server ended the subscription, as it does when the session or the role has changed. */
  onEnd: () => void;
}

/** Hears of changes, and subscribes again whenever that breaks off. Returns the function that stops it. */
export function followChanges(
  { installation, network }: Pick<Device, "installation" | "network">,
  follower: Follower,
): () => void {
  const client = createClient({
    url: `${installation.serverUrl.replace(/^http/, "ws")}/graphql`,
    webSocketImpl: network.WebSocket,
    connectionParams: follower.headers,
    retryAttempts: 0,
  });
  let following = true;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = subscribe();

  function subscribe(): () => void {
    return client.subscribe(
      { query: "subscription Changes { changes }" },
      {
        next({ errors }) {
          if (errors) return;
          failures = 0;
          follower.onChange();
        },
        error: subscribeLater,
        complete() {
          if (following) follower.onEnd();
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
