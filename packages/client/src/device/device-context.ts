import { createContext } from "react";
import { useProvided } from "../use-provided.ts";
import type { Device } from "./device.ts";

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  return useProvided(DeviceContext);
}
