import { createContext } from "react";
import { useProvided } from "../use-provided.ts";
import type { Session } from "./create-session.ts";
import type { Viewer, Workplace } from "./viewer.ts";

export const SessionContext = createContext<Session | null>(null);
export const ViewerContext = createContext<Viewer | null>(null);
export const WorkplaceContext = createContext<Workplace | null>(null);

export function useSession(): Session {
  return useProvided(SessionContext);
}

export function useViewer(): Viewer {
  return useProvided(ViewerContext);
}

/** The signed-in member, their organisation and its flags. After changing any of them, call `session.refresh`. */
export function useWorkplace(): Workplace {
  return useProvided(WorkplaceContext);
}
