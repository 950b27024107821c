import type { Topics } from "@hr/rules/change-topics";
import type { QueryClient } from "@tanstack/react-query";
import type { PersistQueryClientProviderProps } from "@tanstack/react-query-persist-client";
import { createApi, type Api } from "../api/create-api.ts";
import { followChanges } from "../api/follow-changes.ts";
import { createQueryClient, reloadAfterChange, reloadAfterWrite, untilUpToDate } from "../api/query-client.ts";
import { savedCache } from "../api/saved-cache.ts";
import type { Device } from "../device/device.ts";
import type { Session } from "../session/create-session.ts";
import { createQueue, type Queue } from "../sync/create-queue.ts";
import { commands } from "./commands.ts";

/** All that belongs to one member on this device. Nothing in it is shared with the next person to sign in. */
export interface Workspace {
  api: Api;
  queryClient: QueryClient;
  persistOptions: PersistQueryClientProviderProps["persistOptions"];
  queue: Queue;
  /** Returns the function that stops it. */
  followChanges: () => () => void;
}

export function createWorkspace(device: Device, session: Session, memberId: string): Workspace {
  const headers = (): Record<string, string> => ({ ...session.headers(), "x-member-id": memberId });
  const checkSession = (): void => void session.refresh();
  const api = createApi(device, { headers, onSessionRefused: checkSession });
  const queryClient = createQueryClient();
  const showResults = (topics: Topics): Promise<void> =>
    reloadAfterWrite(queryClient, topics).then(() => untilUpToDate(queryClient));

  function isSignedIn(): boolean {
    const workplace = session.get().signedIn?.viewer.workplace;
    return workplace?.member.id === memberId && !workplace.hasLeft;
  }

  return {
    api,
    queryClient,
    persistOptions: savedCache(device, memberId, isSignedIn),
    queue: createQueue({ device, api, memberId, commands, showResults }),
    followChanges: () =>
      followChanges(device, {
        headers,
        onChange: (topics) => reloadAfterChange(queryClient, topics),
        onEnd: checkSession,
      }),
  };
}
