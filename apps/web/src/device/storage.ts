import type { DurableStore } from "@hr/client/device/device.ts";
import { openStore } from "./database.ts";

export const storage: DurableStore = openStore<string>("records");
