import { createContext } from "react";
import { useProvided } from "../use-provided.ts";
import type { ScreenDefinition } from "./define-screen.ts";

export interface NamedScreen extends ScreenDefinition {
  name: string;
}

export interface MemberScreens {
  /** All that the member may open now. */
  allowed: NamedScreen[];
  /** Those of them that have a tab. The first is where the app opens. */
  tabs: NamedScreen[];
}

export const ScreensContext = createContext<MemberScreens | null>(null);

export function useScreens(): MemberScreens {
  return useProvided(ScreensContext);
}

export function isAmong(screens: NamedScreen[], name: string): boolean {
  return screens.some((screen) => screen.name === name);
}
