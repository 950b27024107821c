import { createContext } from "react";
import { useProvided } from "../use-provided.ts";
import type { Api } from "./create-api.ts";

export const ApiContext = createContext<Api | null>(null);

export function useApi(): Api {
  return useProvided(ApiContext);
}
