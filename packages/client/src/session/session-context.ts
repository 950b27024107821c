import { createContext } from "react";
import { useProvided } from "../use-provided.ts";
import type { Session } from "./create-session.ts";
import type { Viewer, Workplace } from "./viewer.ts";
import type { WaitingLink } from "./waiting-link.ts";

export interface ServerChoice {
  defaultUrl: string;
  choose: (serverUrl: string) => Promise<void>;
}

/** Null in a browser. */
export const ServerChoiceContext = createContext<ServerChoice | null>(null);
export const WaitingLinkContext = createContext<WaitingLink | null>(null);
export const SessionContext = createContext<Session | null>(null);
export const ViewerContext = createContext<Viewer | null>(null);
export const WorkplaceContext = createContext<Workplace | null>(null);

export function useSession(): Session {
  return useProvided(SessionContext);
}

export function useWaitingLink(): WaitingLink {
  return useProvided(WaitingLinkContext);
}

export function useViewer(): Viewer {
  return useProvided(ViewerContext);
}

/** The signed-in member, their organisation and its flags. After changing any of them, call `session.refresh`. */
export function useWorkplace(): Workplace {
  return useProvided(WorkplaceContext);
}
